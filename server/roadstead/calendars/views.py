from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from roadstead.calendars.export import get_export_url
from roadstead.calendars.schemas import CalendarConflict, CalendarSync, ImportedCalendar
from roadstead.core.context import Context
from roadstead.listings.schedule import get_local_date
from roadstead.models.calendar_feed import CalendarFeed
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability

STALE_AFTER = timedelta(hours=6)


def is_stale(context: Context, feed: CalendarFeed) -> bool:
    return bool(feed.url and feed.synced_at and feed.synced_at + STALE_AFTER <= context.now)


async def list_conflicts(context: Context, listing: Listing) -> list[CalendarConflict]:
    trip, block = aliased(Unavailability), aliased(Unavailability)
    rows = await context.session.execute(
        select(
            trip.booking_id,
            trip.start_date,
            trip.end_date,
            CalendarFeed.name.label("calendar_name"),
        )
        .distinct()
        .join(block, block.listing_id == trip.listing_id)
        .join(CalendarFeed, CalendarFeed.id == block.calendar_feed_id)
        .where(
            trip.listing_id == listing.id,
            trip.booking_id.is_not(None),
            trip.end_date >= get_local_date(listing, context.now),
            block.start_date <= trip.end_date,
            block.end_date >= trip.start_date,
        )
        .order_by(trip.start_date)
    )
    return [CalendarConflict.model_validate(row) for row in rows]


async def build_calendar_sync(context: Context, listing: Listing) -> CalendarSync:
    count_blocks = select(func.count()).where(Unavailability.calendar_feed_id == CalendarFeed.id)
    rows = await context.session.execute(
        select(CalendarFeed, count_blocks.scalar_subquery())
        .where(CalendarFeed.listing_id == listing.id)
        .order_by(CalendarFeed.created_at, CalendarFeed.name)
    )
    calendars = [
        ImportedCalendar(
            id=feed.id,
            name=feed.name,
            is_subscription=feed.url is not None,
            synced_at=feed.synced_at,
            last_error=feed.last_error,
            is_stale=is_stale(context, feed),
            block_count=block_count,
        )
        for feed, block_count in rows
    ]
    return CalendarSync(
        calendars=calendars,
        conflicts=await list_conflicts(context, listing),
        export_url=await get_export_url(context, listing),
    )
