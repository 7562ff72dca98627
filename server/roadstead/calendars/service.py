"""Imported calendars. Fetching and parsing happen before the listing is locked."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select

from roadstead.calendars.fetching import fetch_calendar, parse_feed_url
from roadstead.calendars.parsing import CalendarError, ParsedCalendar
from roadstead.calendars.views import STALE_AFTER, is_stale, list_conflicts
from roadstead.calendars.worker import parse_in_worker
from roadstead.core.context import Context
from roadstead.core.errors import ConflictError, InvalidFieldError, NotFoundError
from roadstead.listings.imported_blocks import replace_imported_blocks, set_calendar_stale_time
from roadstead.listings.schedule import get_local_date
from roadstead.listings.service import lock_listing
from roadstead.models.calendar_feed import CalendarExport, CalendarFeed
from roadstead.models.listing import Listing
from roadstead.models.notification import NotificationCategory
from roadstead.notifications.service import NotificationContent, create_notification

MAX_CALENDARS_PER_LISTING = 10
MAX_NAME_LENGTH = 80
SYNC_INTERVAL = timedelta(hours=1)


async def read_calendar(context: Context, listing: Listing, source: bytes | str) -> ParsedCalendar:
    """Parse a file's content or a URL's. Call it before any write: it ends the transaction."""
    # This can take seconds, during which other requests need the connection.
    await context.session.close()
    content = (
        source
        if isinstance(source, bytes)
        else await fetch_calendar(context.adapters.network, source)
    )
    return await parse_in_worker(content, listing.time_zone, get_local_date(listing, context.now))


async def notify_owner(context: Context, listing: Listing, title: str, body: str) -> None:
    link = f"listings/{listing.id}/calendar-sync"
    content = NotificationContent(NotificationCategory.LISTINGS, title, body, link)
    await create_notification(context, listing.owner_id, content)


async def update_stale_time(context: Context, listing: Listing) -> None:
    oldest_sync = await context.session.scalar(
        select(func.min(CalendarFeed.synced_at)).where(
            CalendarFeed.listing_id == listing.id, CalendarFeed.url.is_not(None)
        )
    )
    await set_calendar_stale_time(
        context, listing, oldest_sync + STALE_AFTER if oldest_sync else None
    )


async def apply_calendar(
    context: Context, listing: Listing, feed: CalendarFeed, calendar: ParsedCalendar
) -> None:
    known_ids = {conflict.booking_id for conflict in await list_conflicts(context, listing)}
    await replace_imported_blocks(context, listing, feed.id, calendar.ranges)
    feed.synced_at, feed.last_error, feed.has_reported_staleness = context.now, None, False
    feed.next_sync_at = context.now + SYNC_INTERVAL if feed.url else None
    await update_stale_time(context, listing)
    if {conflict.booking_id for conflict in await list_conflicts(context, listing)} - known_ids:
        body = (
            f"{feed.name} blocks dates on which {listing.title} has a trip. We cancelled nothing."
        )
        await notify_owner(context, listing, "Two calendars overlap", body)


async def find_or_create_feed(
    context: Context, listing: Listing, *, url: str | None = None, source_key: str | None = None
) -> CalendarFeed:
    statement = select(CalendarFeed).where(CalendarFeed.listing_id == listing.id)
    feeds = list(await context.session.scalars(statement))
    for feed in feeds:
        if (feed.url, feed.source_key) == (url, source_key):
            return feed
    if len(feeds) >= MAX_CALENDARS_PER_LISTING:
        message = f"A listing can have {MAX_CALENDARS_PER_LISTING} calendars. Remove one first."
        raise ConflictError("too_many_calendars", message)
    feed = CalendarFeed(
        id=uuid4(),
        listing_id=listing.id,
        name="",
        url=url,
        source_key=source_key,
        created_at=context.now,
    )
    context.session.add(feed)
    return feed


async def import_file(context: Context, listing: Listing, file_name: str, content: bytes) -> None:
    try:
        calendar = await read_calendar(context, listing, content)
    except CalendarError as error:
        raise InvalidFieldError("invalid_calendar", str(error), "file") from None
    listing = await lock_listing(context, listing.id)
    feed = await find_or_create_feed(context, listing, source_key=calendar.source_key)
    feed.name = "".join(filter(str.isprintable, file_name))[:MAX_NAME_LENGTH] or "Calendar file"
    await apply_calendar(context, listing, feed, calendar)


async def subscribe_to_url(context: Context, listing: Listing, typed_url: str) -> None:
    try:
        url = parse_feed_url(typed_url)
        calendar = await read_calendar(context, listing, str(url))
    except CalendarError as error:
        raise InvalidFieldError("invalid_calendar", str(error), "url") from None
    listing = await lock_listing(context, listing.id)
    feed = await find_or_create_feed(context, listing, url=str(url))
    feed.name = url.host.removeprefix("www.")[:MAX_NAME_LENGTH]
    await apply_calendar(context, listing, feed, calendar)


async def record_failure(
    context: Context, listing: Listing, feed: CalendarFeed, error: CalendarError
) -> None:
    feed.last_error = str(error)
    feed.next_sync_at = context.now + SYNC_INTERVAL
    if is_stale(context, feed) and not feed.has_reported_staleness:
        feed.has_reported_staleness = True
        body = (
            f"{error} Its dates stay blocked on {listing.title},"
            " and each booking needs your answer."
        )
        await notify_owner(context, listing, f"We can’t sync {feed.name}", body)


async def sync_feed(context: Context, listing: Listing, feed: CalendarFeed) -> None:
    """Fetch a subscription again. A failure is recorded, and its blocks stay."""
    if feed.url is None:
        raise ConflictError("not_a_subscription", "Import a newer file to update this calendar.")
    outcome: ParsedCalendar | CalendarError
    try:
        outcome = await read_calendar(context, listing, feed.url)
    except CalendarError as error:
        outcome = error
    listing = await lock_listing(context, listing.id)
    feed = await get_feed(context, listing, feed.id)
    if isinstance(outcome, CalendarError):
        await record_failure(context, listing, feed, outcome)
    else:
        await apply_calendar(context, listing, feed, outcome)


async def get_feed(context: Context, listing: Listing, feed_id: UUID) -> CalendarFeed:
    feed = await context.session.get(CalendarFeed, feed_id)
    if feed is None or feed.listing_id != listing.id:
        raise NotFoundError("calendar_not_found", "This calendar has been removed.")
    return feed


async def remove_feed(context: Context, listing: Listing, feed_id: UUID) -> None:
    await context.session.delete(await get_feed(context, listing, feed_id))
    await update_stale_time(context, listing)


async def erase_calendars_of_owner(context: Context, owner_id: UUID) -> None:
    listing_ids = select(Listing.id).where(Listing.owner_id == owner_id)
    for model in (CalendarFeed, CalendarExport):
        await context.session.execute(delete(model).where(model.listing_id.in_(listing_ids)))
