"""The dates that confirmed bookings occupy. The caller holds the listing's lock."""

from datetime import date, time
from uuid import UUID

from sqlalchemy import Date, Time, bindparam, delete, select, update

from roadstead.core.context import Context
from roadstead.core.dates import get_zone
from roadstead.listings.availability import build_availability_error, build_conflict_predicate
from roadstead.models.booking import Booking
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability, UnavailabilityReason

SELECT_HAS_CONFLICT = select(
    build_conflict_predicate(
        bindparam("trip_start_date", type_=Date),
        bindparam("trip_end_date", type_=Date),
        bindparam("trip_handover_time", type_=Time),
    )
).where(Listing.id == bindparam("listing_id"))


async def require_no_conflict(
    context: Context,
    listing: Listing,
    start_date: date,
    end_date: date,
    handover_time: time | None = None,
) -> None:
    """`handover_time` defaults to the listing's."""
    parameters = {
        "listing_id": listing.id,
        "trip_start_date": start_date,
        "trip_end_date": end_date,
        "trip_handover_time": handover_time or listing.handover_time,
    }
    if await context.session.scalar(SELECT_HAS_CONFLICT, parameters):
        raise build_availability_error("dates_unavailable", listing)


async def occupy_dates(context: Context, listing: Listing, booking: Booking) -> None:
    """Check conflicts alone: pausing and later settings do not affect an existing request."""
    start_date, end_date = booking.start_date, booking.end_date
    # The request keeps its handover time, even if the listing's has changed since.
    handover_time = booking.starts_at.astimezone(get_zone(listing.time_zone)).time()
    await require_no_conflict(context, listing, start_date, end_date, handover_time)
    context.session.add(
        Unavailability(
            listing_id=listing.id,
            start_date=start_date,
            end_date=end_date,
            reason=UnavailabilityReason.BOOKING,
            booking_id=booking.id,
            handover_time=handover_time,
            frees_end_date=listing.same_day_turnaround and start_date < end_date,
        )
    )
    await context.session.flush()


async def release_dates(context: Context, booking_id: UUID) -> None:
    await context.session.execute(
        delete(Unavailability).where(Unavailability.booking_id == booking_id)
    )


async def free_return_dates(context: Context, listing: Listing) -> None:
    """Relax the exclusion constraint for existing bookings, when turnaround is switched on.

    Switching it off has no inverse, because two bookings may share a date by then.
    """
    await context.session.execute(
        update(Unavailability)
        .where(
            Unavailability.listing_id == listing.id,
            Unavailability.reason == UnavailabilityReason.BOOKING,
            Unavailability.start_date < Unavailability.end_date,
        )
        .values(frees_end_date=True)
    )
