from uuid import UUID

from fastapi import APIRouter

from roadstead.auth.dependencies import CurrentUser
from roadstead.core.context import RequestContext
from roadstead.listings import blocks
from roadstead.listings.calendar_views import build_owner_calendar, build_unavailability
from roadstead.listings.schemas import BlockDates, ListingUnavailability, OwnerCalendar
from roadstead.listings.service import get_owned_listing, get_visible_listing, lock_owned_listing

router = APIRouter(tags=["Availability"])


@router.get("/listings/{listing_id}/unavailability")
async def get_unavailability(
    context: RequestContext, user: CurrentUser, listing_id: UUID
) -> ListingUnavailability:
    listing = await get_visible_listing(context, listing_id, user.id)
    return await build_unavailability(context, listing)


@router.get("/me/listings/{listing_id}/calendar")
async def get_owner_calendar(
    context: RequestContext, user: CurrentUser, listing_id: UUID
) -> OwnerCalendar:
    return await build_owner_calendar(context, await get_owned_listing(context, user, listing_id))


@router.post("/listings/{listing_id}/block")
async def block_dates(
    context: RequestContext, user: CurrentUser, listing_id: UUID, dates: BlockDates
) -> OwnerCalendar:
    listing = await lock_owned_listing(context, user, listing_id)
    await blocks.block_dates(context, listing, dates.start_date, dates.end_date)
    return await build_owner_calendar(context, listing)


@router.post("/listings/{listing_id}/unblock")
async def unblock_dates(
    context: RequestContext, user: CurrentUser, listing_id: UUID, dates: BlockDates
) -> OwnerCalendar:
    listing = await lock_owned_listing(context, user, listing_id)
    await blocks.unblock_dates(context, listing, dates.start_date, dates.end_date)
    return await build_owner_calendar(context, listing)
