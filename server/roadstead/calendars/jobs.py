import asyncio

import structlog
from sqlalchemy import select

from roadstead.calendars.service import sync_feed
from roadstead.core.context import Runtime
from roadstead.core.jobs import Job
from roadstead.models.calendar_feed import CalendarFeed
from roadstead.models.listing import Listing

logger = structlog.get_logger()

MAX_FEEDS_PER_RUN = 200
MAX_CONCURRENT_SYNCS = 4


async def sync_due_feeds(runtime: Runtime) -> None:
    async with runtime.begin() as context:
        due_rows = await context.session.execute(
            select(Listing, CalendarFeed)
            .join(CalendarFeed)
            .where(CalendarFeed.next_sync_at <= context.now, Listing.deleted_at.is_(None))
            .order_by(CalendarFeed.next_sync_at)
            .limit(MAX_FEEDS_PER_RUN)
        )
        subscriptions = due_rows.all()
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_SYNCS)

    async def sync_subscription(listing: Listing, feed: CalendarFeed) -> None:
        try:
            async with semaphore, runtime.begin() as context:
                await sync_feed(context, listing, feed)
        except Exception:
            logger.exception("calendar_sync_failed", feed_id=str(feed.id))

    await asyncio.gather(*(sync_subscription(listing, feed) for listing, feed in subscriptions))


JOBS = [Job("sync_calendar_feeds", sync_due_feeds)]
