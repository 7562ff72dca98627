"""Access to listings, and the writes that other features make to them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, or_, select, update

from roadstead.core.context import Context
from roadstead.core.errors import ConflictError, NotFoundError
from roadstead.models.listing import ERASED_LISTING_TITLE, Listing, ListingState
from roadstead.models.user import User
from roadstead.realtime.schemas import ListingChanged
from roadstead.realtime.service import publish_event

LOCK_LISTING = (
    select(Listing)
    .where(Listing.id == bindparam("listing_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def build_not_found_error() -> NotFoundError:
    return NotFoundError("listing_not_found", "This listing is no longer available.")


def is_owned_by(listing: Listing, user_id: UUID | None) -> bool:
    return listing.owner_id == user_id and listing.deleted_at is None


async def lock_listing(context: Context, listing_id: UUID) -> Listing:
    """Lock and reload the row, even of a deleted listing. Lock it before any booking or user."""
    listing = await context.session.scalar(LOCK_LISTING, {"listing_id": listing_id})
    if listing is None:
        raise build_not_found_error()
    context.retain_row(listing)
    return listing


async def get_owned_listing(context: Context, owner: User, listing_id: UUID) -> Listing:
    listing = await context.session.get(Listing, listing_id)
    if listing is None or not is_owned_by(listing, owner.id):
        raise build_not_found_error()
    return listing


async def lock_owned_listing(context: Context, owner: User, listing_id: UUID) -> Listing:
    listing = await lock_listing(context, listing_id)
    if not is_owned_by(listing, owner.id):
        raise build_not_found_error()
    return listing


def require_visible(listing: Listing | None, viewer_id: UUID | None) -> Listing:
    """Return a listing that is live, or that `viewer_id` owns; else 404."""
    if listing is None or not (
        listing.state == ListingState.LIVE or is_owned_by(listing, viewer_id)
    ):
        raise build_not_found_error()
    return listing


async def get_visible_listing(
    context: Context, listing_id: UUID, viewer_id: UUID | None
) -> Listing:
    return require_visible(await context.session.get(Listing, listing_id), viewer_id)


def build_changed_error() -> ConflictError:
    return ConflictError("listing_changed", "This listing has changed since you opened it.")


def require_listing_state(listing: Listing, *states: ListingState) -> None:
    if listing.state not in states or listing.deleted_at:
        raise build_changed_error()


def is_instant_bookable(listing: Listing, now: datetime) -> bool:
    """A stale calendar feed may miss a booking made elsewhere, so the owner must confirm."""
    is_stale = listing.calendar_stale_at is not None and listing.calendar_stale_at <= now
    return listing.instant_book and not is_stale


def build_instant_book_predicate(
    now: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    """Return `is_instant_bookable` as SQL."""
    stale_at = Listing.calendar_stale_at
    return and_(Listing.instant_book, or_(stale_at.is_(None), stale_at > now))


async def publish_listing_change(context: Context, listing: Listing) -> None:
    await publish_event(context, [listing.owner_id], ListingChanged(listing_id=listing.id))


async def record_listing_rating(context: Context, listing_id: UUID, stars: int) -> None:
    listing = await lock_listing(context, listing_id)
    listing.rating_sum += stars
    listing.rating_count += 1


async def record_listing_trip(context: Context, listing_id: UUID) -> None:
    listing = await lock_listing(context, listing_id)
    listing.trip_count += 1


async def mark_listing_deleted(context: Context, listing: Listing) -> None:
    """Hide the locked `listing` from everyone. The row stays, because past trips refer to it."""
    listing.state = ListingState.PAUSED
    listing.deleted_at = context.now
    await publish_listing_change(context, listing)


async def pause_listings_of_owner(context: Context, owner_id: UUID) -> None:
    """Pause the live listings, and keep those in review from going live."""
    update_owned = update(Listing).where(Listing.owner_id == owner_id)
    await context.session.execute(
        update_owned.where(Listing.state == ListingState.PENDING_REVIEW).values(
            pauses_after_review=True
        )
    )
    await context.session.execute(
        update_owned.where(Listing.state == ListingState.LIVE).values(state=ListingState.PAUSED)
    )


async def erase_listings_of_owner(context: Context, owner_id: UUID) -> None:
    """Delete the listings of a closed account, and erase their location, photos and free text."""
    await context.session.execute(
        update(Listing)
        .where(Listing.owner_id == owner_id)
        .values(
            state=ListingState.PAUSED,
            deleted_at=context.now,
            title=ERASED_LISTING_TITLE,
            description="",
            rules="",
            rejection_reason=None,
            photo_ids=[],
            address_text="",
            lat=None,
            lng=None,
            public_lat=None,
            public_lng=None,
        )
    )
