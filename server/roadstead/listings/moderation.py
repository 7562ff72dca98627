"""An administrator's decisions on a listing. Each one notifies the owner."""

from datetime import datetime
from uuid import UUID

from roadstead.core.context import Context
from roadstead.core.errors import InvalidFieldError
from roadstead.listings.publishing import APPROVED_STATES
from roadstead.listings.service import (
    build_changed_error,
    lock_listing,
    publish_listing_change,
    require_listing_state,
)
from roadstead.models.listing import Listing, ListingState
from roadstead.models.notification import NotificationCategory
from roadstead.notifications.service import NotificationContent, create_notification


async def notify_owner(context: Context, listing: Listing, title: str, body: str) -> None:
    content = NotificationContent(
        category=NotificationCategory.LISTINGS, title=title, body=body, link="my-listings"
    )
    await create_notification(context, listing.owner_id, content)
    await publish_listing_change(context, listing)


def mark_rejected(listing: Listing, reason: str) -> None:
    if not reason.strip():
        raise InvalidFieldError("reason_required", "Tell the owner what to change.", "reason")
    listing.state = ListingState.REJECTED
    listing.rejection_reason = reason.strip()


async def approve_listing(
    context: Context, listing_id: UUID, submitted_at: datetime | None = None
) -> Listing:
    """`submitted_at` is that of the version that was reviewed; an edit since then is a 409."""
    listing = await lock_listing(context, listing_id)
    require_listing_state(listing, ListingState.PENDING_REVIEW)
    if submitted_at and submitted_at != listing.submitted_at:
        raise build_changed_error()
    if listing.pauses_after_review:
        listing.state = ListingState.PAUSED
        title = "Your listing is approved"
        body = f"“{listing.title}” stays paused until you resume it."
    else:
        listing.state = ListingState.LIVE
        title = "Your listing is live"
        body = f"Renters can now find and book “{listing.title}”."
    listing.pauses_after_review = False
    listing.rejection_reason = None
    await notify_owner(context, listing, title, body)
    return listing


async def reject_listing(context: Context, listing_id: UUID, reason: str) -> Listing:
    listing = await lock_listing(context, listing_id)
    require_listing_state(listing, ListingState.PENDING_REVIEW)
    mark_rejected(listing, reason)
    body = f"“{listing.title}” can’t go live yet: {listing.rejection_reason}"
    await notify_owner(context, listing, "Your listing needs changes", body)
    return listing


async def unlist_listing(context: Context, listing_id: UUID, reason: str) -> Listing:
    """Take a listing out of search. Its requests and trips stay."""
    listing = await lock_listing(context, listing_id)
    require_listing_state(listing, *APPROVED_STATES)
    mark_rejected(listing, reason)
    body = f"“{listing.title}” is hidden from renters: {listing.rejection_reason}"
    await notify_owner(context, listing, "We unlisted your listing", body)
    return listing
