"""Finds who had a listing at the time printed on a toll or a fine."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, select

from roadstead.core.context import Context
from roadstead.core.dates import get_zone
from roadstead.core.errors import InvalidFieldError
from roadstead.handovers.schemas import (
    BookingLookupMatch,
    BookingLookupParameters,
    BookingLookupResult,
)
from roadstead.listings.service import get_owned_listing
from roadstead.models.booking import Booking
from roadstead.models.inspection import Inspection, InspectionStage
from roadstead.models.user import Role, User
from roadstead.users.schemas import build_public_user

# Tickets give the time to the minute, and handovers are recorded to the microsecond.
PRECISION = timedelta(minutes=1)


async def find_booking_at_time(
    context: Context, listing_id: UUID, instant: datetime
) -> BookingLookupMatch | None:
    """Return the trip last checked in by the minute of `instant`, unless it was over by then.

    A trip without a check-out lasts until it completes or the next trip is checked in.
    """
    is_check_out = and_(
        Inspection.booking_id == Booking.id, Inspection.stage == InspectionStage.CHECK_OUT
    )
    statement = (
        select(Booking, User, Inspection.created_at)
        .join(User, User.id == Booking.renter_id)
        .outerjoin(Inspection, is_check_out)
        .where(Booking.listing_id == listing_id, Booking.checked_in_at < instant + PRECISION)
        .order_by(Booking.checked_in_at.desc())
        .limit(1)
    )
    row = (await context.session.execute(statement)).one_or_none()
    if row is None:
        return None
    booking, renter, checked_out_at = row
    if booking.checked_in_at is None or (booking.completed_at and booking.completed_at < instant):
        return None
    return BookingLookupMatch(
        booking_id=booking.id,
        renter=build_public_user(renter, Role.RENTER),
        checked_in_at=booking.checked_in_at,
        checked_out_at=checked_out_at,
    )


async def look_up_local_time(
    context: Context, owner: User, listing_id: UUID, parameters: BookingLookupParameters
) -> BookingLookupResult:
    listing = await get_owned_listing(context, owner, listing_id)
    local_time = datetime.combine(
        parameters.local_date, parameters.local_time, get_zone(listing.time_zone)
    )
    instant = local_time.astimezone(UTC)
    if instant > context.now:
        raise InvalidFieldError("time_in_future", "Enter a time that has passed.", "localDate")
    match = await find_booking_at_time(context, listing.id, instant)
    return BookingLookupResult(instant=instant, time_zone=listing.time_zone, match=match)
