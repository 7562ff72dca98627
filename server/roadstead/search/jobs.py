from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, Select, delete, literal, select

from roadstead.core.context import Context, Runtime
from roadstead.core.dates import format_date_range
from roadstead.core.jobs import Job, process_due_rows
from roadstead.listings.availability import build_availability_predicate
from roadstead.models.availability_alert import AvailabilityAlert
from roadstead.models.listing import Listing
from roadstead.models.notification import NotificationCategory
from roadstead.notifications.service import NotificationContent, create_notification
from roadstead.search.visibility import build_public_predicate


def select_due_alert_ids(now: datetime) -> Select[UUID]:
    is_available = build_availability_predicate(
        AvailabilityAlert.start_date,
        AvailabilityAlert.end_date,
        literal(now, DateTime(timezone=True)),
    )
    return (
        select(AvailabilityAlert.id)
        .join(Listing)
        .where(is_available, build_public_predicate(AvailabilityAlert.user_id))
    )


async def send_alert(context: Context, alert_id: UUID) -> None:
    """Notify and delete in one transaction, so that the alert fires once on any process."""
    statement = (
        select_due_alert_ids(context.now)
        .add_columns(AvailabilityAlert, Listing)
        .where(AvailabilityAlert.id == alert_id)
        .with_for_update(of=AvailabilityAlert, skip_locked=True)
    )
    row = (await context.session.execute(statement)).first()
    if row is None:
        return
    _, alert, listing = row
    dates = format_date_range(alert.start_date, alert.end_date)
    content = NotificationContent(
        category=NotificationCategory.ALERTS,
        title="Your dates are free",
        body=f"{listing.title} is now available for {dates}.",
        link=f"listings/{listing.id}?startDate={alert.start_date}&endDate={alert.end_date}",
        actor_id=listing.owner_id,
    )
    await create_notification(context, alert.user_id, content)
    await context.session.delete(alert)


async def send_due_alerts(runtime: Runtime) -> None:
    await process_due_rows(runtime, select_due_alert_ids, send_alert)


async def delete_expired_alerts(runtime: Runtime) -> None:
    async with runtime.begin() as context:
        # A day of margin, because a listing's local date can be one behind the UTC date.
        last_open_date = context.now.date() - timedelta(days=1)
        await context.session.execute(
            delete(AvailabilityAlert).where(AvailabilityAlert.start_date < last_open_date)
        )


JOBS = [
    Job("send_availability_alerts", send_due_alerts),
    Job("delete_expired_availability_alerts", delete_expired_alerts, period=timedelta(days=1)),
]
