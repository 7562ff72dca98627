"""Availability alerts: a renter asks to be told, once, when taken dates become free."""

from uuid import UUID

from sqlalchemy import delete, func, select

from roadstead.core.context import Context
from roadstead.core.errors import ApiError, ConflictError, NotFoundError
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.images.service import build_optional_image_url
from roadstead.listings.availability import require_available
from roadstead.models.availability_alert import AvailabilityAlert
from roadstead.models.listing import Listing
from roadstead.models.user import User
from roadstead.search.schemas import AvailabilityAlertPage, AvailabilityAlertResponse, SearchedDates
from roadstead.search.visibility import get_viewable_listing
from roadstead.users.service import lock_user

MAX_ALERT_COUNT = 20
# `require_available` checks this last, so it means that only a booking or block is in the way.
TAKEN_CODE = "dates_unavailable"


def build_alert_response(alert: AvailabilityAlert, listing: Listing) -> AvailabilityAlertResponse:
    return AvailabilityAlertResponse(
        id=alert.id,
        start_date=alert.start_date,
        end_date=alert.end_date,
        listing_id=listing.id,
        listing_title=listing.title,
        listing_photo=build_optional_image_url(listing.cover_image_id),
    )


async def find_alert(
    context: Context, user: User, listing_id: UUID, dates: SearchedDates
) -> AvailabilityAlert | None:
    return await context.session.scalar(
        select(AvailabilityAlert).filter_by(user_id=user.id, listing_id=listing_id, **dict(dates))
    )


async def find_refusal(context: Context, listing: Listing, dates: SearchedDates) -> ApiError | None:
    """Return the error that booking these dates would give."""
    try:
        await require_available(context, listing, dates.start_date, dates.end_date)
    except ApiError as error:
        return error
    return None


async def require_taken(context: Context, listing: Listing, dates: SearchedDates) -> None:
    refusal = await find_refusal(context, listing, dates)
    if refusal is None:
        raise ConflictError("dates_available", "Those dates are free. You can book them now.")
    if refusal.code != TAKEN_CODE:
        raise refusal


async def require_alert_capacity(context: Context, user: User) -> None:
    alert_count = await context.session.scalar(
        select(func.count()).where(AvailabilityAlert.user_id == user.id)
    )
    if alert_count and alert_count >= MAX_ALERT_COUNT:
        raise ConflictError(
            "too_many_alerts", f"You can have up to {MAX_ALERT_COUNT} alerts. Remove one first."
        )


async def add_alert(
    context: Context, user: User, listing_id: UUID, dates: SearchedDates
) -> AvailabilityAlertResponse:
    """Create the alert, or return the one that `user` already has for these dates."""
    listing = await get_viewable_listing(context, user, listing_id)
    if listing.owner_id == user.id:
        raise ConflictError("own_listing", "This is your own listing.")
    await require_taken(context, listing, dates)

    await lock_user(context, user.id)
    alert = await find_alert(context, user, listing_id, dates)
    if alert is None:
        await require_alert_capacity(context, user)
        alert = AvailabilityAlert(
            user_id=user.id, listing_id=listing_id, created_at=context.now, **dict(dates)
        )
        context.session.add(alert)
        await context.session.flush()
    return build_alert_response(alert, listing)


async def list_alerts(context: Context, user: User, page: PageParameters) -> AvailabilityAlertPage:
    rows, next_cursor = await fetch_page_by_time(
        context.session,
        select(AvailabilityAlert, Listing)
        .join(Listing)
        .where(AvailabilityAlert.user_id == user.id),
        AvailabilityAlert.created_at,
        AvailabilityAlert.id,
        page,
    )
    items = [build_alert_response(alert, listing) for alert, listing in rows]
    return AvailabilityAlertPage(items=items, next_cursor=next_cursor)


async def remove_alert(context: Context, user: User, alert_id: UUID) -> None:
    statement = delete(AvailabilityAlert).filter_by(id=alert_id, user_id=user.id)
    if not await context.session.scalar(statement.returning(AvailabilityAlert.id)):
        raise NotFoundError("alert_not_found", "This alert has already been sent or removed.")


async def erase_alerts(context: Context, user_id: UUID) -> None:
    await context.session.execute(delete(AvailabilityAlert).filter_by(user_id=user_id))
