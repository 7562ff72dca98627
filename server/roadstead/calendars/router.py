from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, UploadFile

from roadstead.auth.dependencies import CurrentUser
from roadstead.calendars import export, service
from roadstead.calendars.parsing import MAX_CALENDAR_BYTES, TOO_LARGE_MESSAGE
from roadstead.calendars.schemas import CalendarSync, SubscriptionRequest
from roadstead.calendars.views import build_calendar_sync
from roadstead.core.context import RequestContext
from roadstead.core.errors import TooLargeError
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.listings.service import get_owned_listing, lock_owned_listing

router = APIRouter(tags=["Calendars"])

IMPORT_LIMIT = RateLimit("calendar_imports", 120, timedelta(hours=1))


@router.get("/listings/{listing_id}/calendar-sync")
async def get_calendar_sync(
    context: RequestContext, user: CurrentUser, listing_id: UUID
) -> CalendarSync:
    return await build_calendar_sync(context, await get_owned_listing(context, user, listing_id))


@router.post("/listings/{listing_id}/calendar-imports")
async def import_calendar_file(
    context: RequestContext, user: CurrentUser, listing_id: UUID, file: UploadFile
) -> CalendarSync:
    """Block the file's dates, in place of those of an earlier file from the same calendar."""
    listing = await get_owned_listing(context, user, listing_id)
    if file.size and file.size > MAX_CALENDAR_BYTES:
        raise TooLargeError("too_large", TOO_LARGE_MESSAGE)
    await check_rate_limit(context, IMPORT_LIMIT, user.id)
    await service.import_file(context, listing, file.filename or "", await file.read())
    return await build_calendar_sync(context, listing)


@router.post("/listings/{listing_id}/calendar-feeds")
async def subscribe_to_calendar(
    context: RequestContext, user: CurrentUser, listing_id: UUID, body: SubscriptionRequest
) -> CalendarSync:
    listing = await get_owned_listing(context, user, listing_id)
    await check_rate_limit(context, IMPORT_LIMIT, user.id)
    await service.subscribe_to_url(context, listing, body.url)
    return await build_calendar_sync(context, listing)


@router.post("/listings/{listing_id}/calendar-feeds/{feed_id}/sync")
async def sync_calendar(
    context: RequestContext, user: CurrentUser, listing_id: UUID, feed_id: UUID
) -> CalendarSync:
    """Fetch a subscription now. A failed fetch answers 200, with the calendar's `lastError`."""
    listing = await get_owned_listing(context, user, listing_id)
    await check_rate_limit(context, IMPORT_LIMIT, user.id)
    await service.sync_feed(context, listing, await service.get_feed(context, listing, feed_id))
    return await build_calendar_sync(context, listing)


@router.delete("/listings/{listing_id}/calendar-feeds/{feed_id}", status_code=204)
async def remove_calendar(
    context: RequestContext, user: CurrentUser, listing_id: UUID, feed_id: UUID
) -> None:
    await service.remove_feed(context, await lock_owned_listing(context, user, listing_id), feed_id)


@router.post("/listings/{listing_id}/calendar-export")
async def create_calendar_export(
    context: RequestContext, user: CurrentUser, listing_id: UUID
) -> CalendarSync:
    listing = await lock_owned_listing(context, user, listing_id)
    await export.create_export(context, listing)
    return await build_calendar_sync(context, listing)


@router.delete("/listings/{listing_id}/calendar-export", status_code=204)
async def revoke_calendar_export(
    context: RequestContext, user: CurrentUser, listing_id: UUID
) -> None:
    await export.revoke_export(context, await lock_owned_listing(context, user, listing_id))


@router.get("/calendars/{secret}.ics", include_in_schema=False)
async def get_exported_calendar(
    context: RequestContext, secret: Annotated[str, Path(pattern="^[0-9a-f]+$")]
) -> Response:
    return Response(await export.render_export(context, secret), media_type="text/calendar")
