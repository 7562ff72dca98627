"""The dates that an owner blocks. The caller holds the listing's lock."""

from datetime import date

from sqlalchemy import delete, select

from roadstead.core.context import Context
from roadstead.core.dates import ONE_DAY
from roadstead.core.errors import ConflictError, InvalidFieldError
from roadstead.listings.schedule import get_local_date, validate_date_order
from roadstead.listings.service import publish_listing_change
from roadstead.listings.trip_options import CALENDAR_LENGTH
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability, UnavailabilityReason


def validate_block_dates(
    context: Context, listing: Listing, start_date: date, end_date: date
) -> None:
    validate_date_order(start_date, end_date)
    today = get_local_date(listing, context.now)
    if start_date < today:
        raise InvalidFieldError("start_passed", "That day has passed.", "startDate")
    if end_date > today + CALENDAR_LENGTH:
        raise InvalidFieldError(
            "end_too_far", "Renters can’t book that far ahead. Choose an earlier day.", "endDate"
        )


async def require_no_booking(
    context: Context, listing: Listing, start_date: date, end_date: date
) -> None:
    bookings = select(Unavailability).where(
        Unavailability.listing_id == listing.id,
        Unavailability.reason == UnavailabilityReason.BOOKING,
        Unavailability.end_date >= start_date,
        Unavailability.start_date <= end_date,
    )
    if await context.session.scalar(select(bookings.exists())):
        raise ConflictError("dates_booked", "A trip is booked on those dates. Block other days.")


async def delete_blocks(
    context: Context, listing: Listing, start_date: date, end_date: date
) -> list[tuple[date, date]]:
    """Delete the owner's own blocks that overlap the dates, and return their ranges."""
    result = await context.session.execute(
        delete(Unavailability)
        .where(
            Unavailability.listing_id == listing.id,
            Unavailability.reason == UnavailabilityReason.OWNER_BLOCK,
            Unavailability.calendar_feed_id.is_(None),
            Unavailability.end_date >= start_date,
            Unavailability.start_date <= end_date,
        )
        .returning(Unavailability.start_date, Unavailability.end_date)
    )
    return [(row.start_date, row.end_date) for row in result]


def add_block(context: Context, listing: Listing, start_date: date, end_date: date) -> None:
    context.session.add(
        Unavailability(
            listing_id=listing.id,
            start_date=start_date,
            end_date=end_date,
            reason=UnavailabilityReason.OWNER_BLOCK,
        )
    )


async def block_dates(context: Context, listing: Listing, start_date: date, end_date: date) -> None:
    """Merge the range with the blocks that it touches, which bounds a listing's row count."""
    validate_block_dates(context, listing, start_date, end_date)
    await require_no_booking(context, listing, start_date, end_date)
    ranges = await delete_blocks(context, listing, start_date - ONE_DAY, end_date + ONE_DAY)
    start_dates, end_dates = zip((start_date, end_date), *ranges, strict=True)
    add_block(context, listing, min(start_dates), max(end_dates))
    await publish_listing_change(context, listing)


async def unblock_dates(
    context: Context, listing: Listing, start_date: date, end_date: date
) -> None:
    """Cut the range out of the owner's blocks. Imported blocks follow their calendar alone."""
    validate_block_dates(context, listing, start_date, end_date)
    for block_start, block_end in await delete_blocks(context, listing, start_date, end_date):
        if block_start < start_date:
            add_block(context, listing, block_start, start_date - ONE_DAY)
        if block_end > end_date:
            add_block(context, listing, end_date + ONE_DAY, block_end)
    await publish_listing_change(context, listing)
