"""Tells the parties about a booking's changes. Times are those of the listing's time zone."""

from collections.abc import Iterable
from uuid import UUID

from roadstead.bookings.deadlines import get_report_deadline
from roadstead.bookings.messages import DEPOSIT_UPDATES, MESSAGES, Update
from roadstead.bookings.transitions import Event
from roadstead.core.context import Context
from roadstead.core.dates import format_date_range, format_local_time
from roadstead.core.money import format_money
from roadstead.models.booking import Booking, BookingState
from roadstead.models.notification import NotificationCategory
from roadstead.models.user import Role
from roadstead.notifications.service import NotificationContent, create_notification
from roadstead.realtime.schemas import BookingChanged
from roadstead.realtime.service import publish_event
from roadstead.users.service import get_user


def describe_trip(booking: Booking) -> str:
    return f"{booking.listing_title}, {format_date_range(booking.start_date, booking.end_date)}"


def build_message_fields(booking: Booking) -> dict[str, str]:
    amounts = {
        "total": booking.total,
        "earning": booking.subtotal - booking.owner_fee,
        "refund": booking.refunded_amount,
        "owner_share": booking.owner_share,
        "deposit": booking.deposit_amount,
        "award": booking.deposit_award,
    }
    instants = {
        "starts_at": booking.starts_at,
        "expires_at": booking.expires_at,
        "report_deadline": get_report_deadline(booking),
    }
    values = {key: format_money(amount, booking.currency) for key, amount in amounts.items()}
    values |= {key: format_local_time(at, booking.time_zone) for key, at in instants.items() if at}
    compensation = f" You get {values['owner_share']}, available in 48 hours."
    deposit_deadline = f" Add another card before {values['starts_at']} to keep the trip."
    return values | {
        "trip": describe_trip(booking),
        "compensation": compensation if booking.owner_share else "",
        "deposit_deadline": deposit_deadline if booking.state == BookingState.CONFIRMED else "",
    }


async def publish_booking_change(context: Context, booking: Booking) -> None:
    user_ids = [booking.renter_id, booking.owner_id] if booking.paid_at else [booking.renter_id]
    await publish_event(context, user_ids, BookingChanged(booking_id=booking.id))


async def announce_change(
    context: Context, booking: Booking, change: Event | Update, roles: Iterable[Role] = Role
) -> None:
    """Publish the change, and notify those of `roles` for whom it has a message."""
    await publish_booking_change(context, booking)
    messages = MESSAGES.get(change) if booking.paid_at else None
    if not messages:
        return
    values = build_message_fields(booking)
    is_trip_change = booking.checked_in_at is not None or change in DEPOSIT_UPDATES
    category = NotificationCategory.TRIPS if is_trip_change else NotificationCategory.BOOKINGS
    for role in (role for role in roles if role in messages):
        user_id = booking.get_party_id(role)
        other_party = await get_user(context, booking.get_other_party_id(user_id))
        title, body = (
            text.format(name=other_party.first_name, **values) for text in messages[role]
        )
        content = NotificationContent(category, title, body, f"trips/{booking.id}", other_party.id)
        await create_notification(context, user_id, content)


async def notify_party(
    context: Context,
    booking: Booking,
    user_id: UUID,
    category: NotificationCategory,
    title: str,
    message: str,
) -> None:
    """Notify the party `user_id` of `message`, after the trip's title and dates."""
    screen = "/dispute" if category == NotificationCategory.DISPUTES else ""
    content = NotificationContent(
        category,
        title,
        body=f"{describe_trip(booking)}. {message}",
        link=f"trips/{booking.id}{screen}",
        actor_id=booking.get_other_party_id(user_id),
    )
    await create_notification(context, user_id, content)
