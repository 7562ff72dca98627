from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, SessionUser
from roadstead.bookings.access import get_booking_for_party
from roadstead.core.context import RequestContext
from roadstead.core.pagination import PageQuery
from roadstead.listings.service import get_visible_listing
from roadstead.reviews.schemas import (
    ListingReviewSummary,
    ReviewInput,
    ReviewPage,
    TripReviews,
    UserProfile,
    UserReviewParameters,
)
from roadstead.reviews.service import submit_review
from roadstead.reviews.views import (
    build_listing_predicate,
    build_target_predicate,
    build_trip_reviews,
    build_user_profile,
    list_published_reviews,
    summarize_listing_reviews,
)
from roadstead.users.service import get_user

router = APIRouter(tags=["Reviews"])


@router.post("/bookings/{booking_id}/reviews", status_code=201)
async def create_review(
    context: RequestContext, user: CurrentUser, booking_id: UUID, body: ReviewInput
) -> TripReviews:
    booking = await submit_review(context, user, booking_id, body)
    return await build_trip_reviews(context, booking, user.id)


@router.get("/bookings/{booking_id}/reviews")
async def get_trip_reviews(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> TripReviews:
    booking = await get_booking_for_party(context, user.id, booking_id)
    return await build_trip_reviews(context, booking, user.id)


@router.get("/listings/{listing_id}/review-summary")
async def get_listing_review_summary(
    context: RequestContext, user: CurrentUser, listing_id: UUID
) -> ListingReviewSummary:
    listing = await get_visible_listing(context, listing_id, user.id)
    return await summarize_listing_reviews(context, listing)


@router.get("/listings/{listing_id}/reviews")
async def list_listing_reviews(
    context: RequestContext, user: CurrentUser, listing_id: UUID, page: PageQuery
) -> ReviewPage:
    listing = await get_visible_listing(context, listing_id, user.id)
    return await list_published_reviews(context, build_listing_predicate(listing.id), page)


@router.get("/users/{user_id}")
async def get_user_profile(
    context: RequestContext, _viewer: CurrentUser, user_id: UUID
) -> UserProfile:
    return build_user_profile(await get_user(context, user_id))


@router.get("/users/{user_id}/reviews")
async def list_user_reviews(
    context: RequestContext,
    _viewer: CurrentUser,
    user_id: UUID,
    parameters: Annotated[UserReviewParameters, Query()],
) -> ReviewPage:
    user = await get_user(context, user_id)
    predicate = build_target_predicate(user.id, parameters.role)
    return await list_published_reviews(context, predicate, parameters)
