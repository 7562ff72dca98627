"""Reviews as listings, profiles and trips show them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from roadstead.bookings.deadlines import get_review_deadline
from roadstead.core.context import Context
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.images.service import build_optional_image_url
from roadstead.models.booking import Booking
from roadstead.models.listing import Listing
from roadstead.models.review import Review
from roadstead.models.user import Role, User
from roadstead.reviews.schemas import (
    ListingReviewSummary,
    ReviewItem,
    ReviewPage,
    TripReviews,
    UserProfile,
)
from roadstead.users.schemas import build_public_user

SUMMARY_REVIEW_COUNT = 3
IS_PUBLISHED = Review.published_at.is_not(None)
REVIEWS_WITH_AUTHORS = select(Review, User).join(User, User.id == Review.author_id)


def build_listing_predicate(listing_id: UUID) -> ColumnElement[bool]:
    return and_(Review.listing_id == listing_id, Review.target_role == Role.OWNER)


def build_target_predicate(user_id: UUID, role: Role) -> ColumnElement[bool]:
    return and_(Review.target_user_id == user_id, Review.target_role == role)


def build_review_item(review: Review, author: User) -> ReviewItem:
    author_role = Role.RENTER if review.target_role == Role.OWNER else Role.OWNER
    return ReviewItem(
        id=review.id,
        booking_id=review.booking_id,
        author_id=author.id,
        author_role=author_role,
        author_name=author.first_name,
        author_avatar_url=build_optional_image_url(author.avatar_image_id),
        target_user_id=review.target_user_id,
        stars=review.stars,
        text=review.text,
        created_at=review.created_at,
        published_at=review.published_at,
    )


async def list_published_reviews(
    context: Context, predicate: ColumnElement[bool], page: PageParameters
) -> ReviewPage:
    statement = REVIEWS_WITH_AUTHORS.where(predicate, IS_PUBLISHED)
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, Review.published_at, Review.id, page
    )
    items = [build_review_item(review, author) for review, author in rows]
    return ReviewPage(items=items, next_cursor=next_cursor)


async def summarize_listing_reviews(context: Context, listing: Listing) -> ListingReviewSummary:
    predicate = build_listing_predicate(listing.id)
    rows = await context.session.execute(
        select(Review.stars, func.count()).where(predicate, IS_PUBLISHED).group_by(Review.stars)
    )
    counts_by_stars = dict(rows.all())
    latest = await list_published_reviews(
        context, predicate, PageParameters(limit=SUMMARY_REVIEW_COUNT)
    )
    return ListingReviewSummary(
        rating_avg=listing.rating_avg,
        rating_count=listing.rating_count,
        star_counts=[counts_by_stars.get(stars, 0) for stars in range(1, 6)],
        latest_reviews=latest.items,
    )


async def build_trip_reviews(context: Context, booking: Booking, viewer_id: UUID) -> TripReviews:
    rows = await context.session.execute(
        REVIEWS_WITH_AUTHORS.where(Review.booking_id == booking.id)
    )
    items_by_author = {author.id: build_review_item(review, author) for review, author in rows}
    received = items_by_author.get(booking.get_other_party_id(viewer_id))
    return TripReviews(
        own_review=items_by_author.get(viewer_id),
        received_review=received if received and received.published_at else None,
        has_other_party_reviewed=received is not None,
        deadline=get_review_deadline(booking),
    )


def build_user_profile(user: User) -> UserProfile:
    return UserProfile(
        id=user.id,
        is_owner=user.is_owner,
        is_closed=user.closed_at is not None,
        as_owner=build_public_user(user, Role.OWNER),
        as_renter=build_public_user(user, Role.RENTER),
    )
