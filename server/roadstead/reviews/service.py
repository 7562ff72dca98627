"""Double-blind reviews: neither party reads the other's until both are in or the window ends."""

from uuid import UUID

from sqlalchemy import select

from roadstead.bookings.access import lock_booking, lock_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.deadlines import get_review_deadline
from roadstead.bookings.notifications import publish_booking_change
from roadstead.core.context import Context
from roadstead.core.errors import ConflictError
from roadstead.core.masking import mask_contacts
from roadstead.listings.service import record_listing_rating
from roadstead.models.booking import Booking
from roadstead.models.review import Review
from roadstead.models.user import Role, User
from roadstead.reviews.notifications import notify_hidden_review, notify_published_review
from roadstead.reviews.schemas import ReviewInput
from roadstead.users.reputation import record_rating
from roadstead.users.service import get_user


async def list_booking_reviews(context: Context, booking: Booking) -> list[Review]:
    statement = select(Review).where(Review.booking_id == booking.id)
    return list(await context.session.scalars(statement))


async def submit_review(
    context: Context, author: User, booking_id: UUID, content: ReviewInput
) -> Booking:
    booking = await lock_booking_for_party(context, author.id, booking_id)
    require_action(booking, author.id, BookingAction.REVIEW, context.now)
    earlier_reviews = await list_booking_reviews(context, booking)
    if any(review.author_id == author.id for review in earlier_reviews):
        raise ConflictError("already_reviewed", "You have already reviewed this trip.")

    target = await get_user(context, booking.get_other_party_id(author.id))
    review = Review(
        booking_id=booking.id,
        listing_id=booking.listing_id,
        author_id=author.id,
        target_user_id=target.id,
        target_role=booking.get_role(target.id),
        stars=content.stars,
        # Closure erases the text of reviews about an account, and may already have finished.
        text="" if target.closed_at else mask_contacts(content.text),
        created_at=context.now,
        publish_deadline=get_review_deadline(booking),
    )
    context.session.add(review)
    if earlier_reviews:
        await publish_reviews(context, booking)
    else:
        await notify_hidden_review(context, booking, review)
    await publish_booking_change(context, booking)
    return booking


async def publish_reviews(context: Context, booking: Booking) -> None:
    """Publish those reviews of the locked `booking` that are still hidden."""
    reviews = await list_booking_reviews(context, booking)
    hidden_reviews = [review for review in reviews if review.published_at is None]
    # In user id order: two users who rent from each other would otherwise deadlock.
    for review in sorted(hidden_reviews, key=lambda review: review.target_user_id):
        review.published_at = context.now
        if review.target_role == Role.OWNER:
            await record_listing_rating(context, review.listing_id, review.stars)
        await record_rating(context, review.target_user_id, review.target_role, review.stars)
        await notify_published_review(context, booking, review)


async def publish_hidden_reviews(context: Context, booking_id: UUID) -> None:
    booking = await lock_booking(context, booking_id)
    await publish_reviews(context, booking)
    await publish_booking_change(context, booking)
