from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, ProfiledUser
from roadstead.core.context import RequestContext
from roadstead.core.fees import OWNER_FEE_PERCENT, calculate_owner_earning, calculate_owner_fee
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.core.schemas import Amount
from roadstead.listings import editing, publishing
from roadstead.listings.owner_views import build_owned_listing, list_owned_listings
from roadstead.listings.schemas import (
    EarningEstimate,
    ListingChanges,
    OwnedListing,
    OwnedListingPage,
    OwnedListingParameters,
)
from roadstead.listings.service import get_owned_listing, lock_owned_listing

DRAFT_RATE_LIMIT = RateLimit("create_listing", max_count=100, window=timedelta(hours=1))

router = APIRouter(tags=["Listings"])


@router.get("/me/listings")
async def list_my_listings(
    context: RequestContext,
    user: CurrentUser,
    parameters: Annotated[OwnedListingParameters, Query()],
) -> OwnedListingPage:
    return await list_owned_listings(context, user, parameters)


@router.get("/me/listings/{listing_id}")
async def get_my_listing(
    context: RequestContext, user: CurrentUser, listing_id: UUID
) -> OwnedListing:
    return build_owned_listing(await get_owned_listing(context, user, listing_id))


@router.get("/earning-estimate")
async def get_earning_estimate(
    _user: CurrentUser, daily_price: Annotated[Amount, Query(alias="dailyPrice")]
) -> EarningEstimate:
    """What an owner earns from a one-day trip at this price."""
    return EarningEstimate(
        owner_fee_percent=OWNER_FEE_PERCENT,
        owner_fee=calculate_owner_fee(daily_price),
        earning=calculate_owner_earning(daily_price),
    )


@router.post("/listings", status_code=201)
async def create_listing(
    context: RequestContext, user: ProfiledUser, changes: ListingChanges
) -> OwnedListing:
    await check_rate_limit(context, DRAFT_RATE_LIMIT, user.id)
    return build_owned_listing(await editing.create_draft(context, user, changes))


@router.patch("/listings/{listing_id}")
async def update_listing(
    context: RequestContext, user: ProfiledUser, listing_id: UUID, changes: ListingChanges
) -> OwnedListing:
    listing = await lock_owned_listing(context, user, listing_id)
    await editing.update_listing(context, listing, changes)
    return build_owned_listing(listing)


@router.post("/listings/{listing_id}/submit")
async def submit_listing(
    context: RequestContext, user: ProfiledUser, listing_id: UUID
) -> OwnedListing:
    listing = await lock_owned_listing(context, user, listing_id)
    await publishing.submit_listing(context, user, listing)
    return build_owned_listing(listing)


@router.post("/listings/{listing_id}/pause")
async def pause_listing(
    context: RequestContext, user: CurrentUser, listing_id: UUID
) -> OwnedListing:
    listing = await lock_owned_listing(context, user, listing_id)
    await publishing.pause_listing(context, listing)
    return build_owned_listing(listing)


@router.post("/listings/{listing_id}/resume")
async def resume_listing(
    context: RequestContext, user: ProfiledUser, listing_id: UUID
) -> OwnedListing:
    listing = await lock_owned_listing(context, user, listing_id)
    await publishing.resume_listing(context, user, listing)
    return build_owned_listing(listing)
