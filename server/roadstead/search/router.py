from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from roadstead.auth.dependencies import CurrentUser
from roadstead.auth.read_context import RequestReadContext
from roadstead.core.context import RequestContext
from roadstead.core.pagination import PageQuery
from roadstead.core.query_strings import describe_query, parse_query
from roadstead.search import alerts, alternative_dates, detail, map_markers, saved_listings, service
from roadstead.search.schemas import (
    AlternativeDates,
    AvailabilityAlertPage,
    AvailabilityAlertResponse,
    ListingCardPage,
    ListingDetail,
    MapMarkers,
    MapParameters,
    SavedListingIds,
    SearchedDates,
    SearchPage,
    SearchParameters,
)

router = APIRouter()


@router.get("/listings", tags=["Search"], openapi_extra=describe_query(SearchParameters))
async def search_listings(context: RequestReadContext, request: Request) -> SearchPage:
    """List live listings within 50 km of a point or, without one, the best rated anywhere."""
    return await service.search_listings(context, parse_query(SearchParameters, request))


@router.get("/map-markers", tags=["Search"])
async def get_map_markers(
    context: RequestReadContext, search: Annotated[MapParameters, Query()]
) -> MapMarkers:
    """Group the matches in an area. `lat` and `lng` only choose the price filter's currency."""
    return await map_markers.find_map_markers(context, search)


@router.get("/listings/{listing_id}", tags=["Listings"])
async def get_listing(context: RequestReadContext, listing_id: UUID) -> ListingDetail:
    """Show a live listing as renters see it. Its owner may preview it in any state."""
    return await detail.get_listing_detail(context, listing_id)


@router.get("/me/saved-listings", tags=["SavedListings"])
async def list_saved_listings(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> ListingCardPage:
    return await saved_listings.list_saved_cards(context, user, page)


@router.get("/me/saved-listing-ids", tags=["SavedListings"])
async def get_saved_listing_ids(context: RequestContext, user: CurrentUser) -> SavedListingIds:
    return SavedListingIds(listing_ids=await saved_listings.list_saved_listing_ids(context, user))


@router.put("/me/saved-listings/{listing_id}", status_code=204, tags=["SavedListings"])
async def save_listing(context: RequestContext, user: CurrentUser, listing_id: UUID) -> None:
    await saved_listings.add_saved_listing(context, user, listing_id)


@router.delete("/me/saved-listings/{listing_id}", status_code=204, tags=["SavedListings"])
async def unsave_listing(context: RequestContext, user: CurrentUser, listing_id: UUID) -> None:
    await saved_listings.remove_saved_listing(context, user, listing_id)


@router.get("/listings/{listing_id}/alternative-dates", tags=["Availability", "Alerts"])
async def get_alternative_dates(
    context: RequestContext,
    user: CurrentUser,
    listing_id: UUID,
    dates: Annotated[SearchedDates, Query()],
) -> AlternativeDates:
    return await alternative_dates.find_alternative_dates(context, user, listing_id, dates)


@router.post("/listings/{listing_id}/availability-alerts", status_code=201, tags=["Alerts"])
async def create_availability_alert(
    context: RequestContext, user: CurrentUser, listing_id: UUID, dates: SearchedDates
) -> AvailabilityAlertResponse:
    return await alerts.add_alert(context, user, listing_id, dates)


@router.get("/me/availability-alerts", tags=["Alerts"])
async def list_availability_alerts(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> AvailabilityAlertPage:
    return await alerts.list_alerts(context, user, page)


@router.delete("/me/availability-alerts/{alert_id}", status_code=204, tags=["Alerts"])
async def delete_availability_alert(
    context: RequestContext, user: CurrentUser, alert_id: UUID
) -> None:
    await alerts.remove_alert(context, user, alert_id)
