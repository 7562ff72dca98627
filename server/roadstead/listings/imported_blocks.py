"""The writes that calendar sync makes to a listing. The caller holds the listing's lock."""

from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete

from roadstead.core.context import Context
from roadstead.listings.service import publish_listing_change
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability, UnavailabilityReason


async def replace_imported_blocks(
    context: Context, listing: Listing, feed_id: UUID, ranges: Iterable[tuple[date, date]]
) -> None:
    await context.session.execute(
        delete(Unavailability).where(Unavailability.calendar_feed_id == feed_id)
    )
    context.session.add_all(
        Unavailability(
            listing_id=listing.id,
            start_date=start_date,
            end_date=end_date,
            reason=UnavailabilityReason.OWNER_BLOCK,
            calendar_feed_id=feed_id,
        )
        for start_date, end_date in ranges
    )


async def set_calendar_stale_time(
    context: Context, listing: Listing, stale_at: datetime | None
) -> None:
    listing.calendar_stale_at = stale_at
    await publish_listing_change(context, listing)
