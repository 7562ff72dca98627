"""The state changes that an owner makes to a locked listing."""

from roadstead.auth.dependencies import require_no_deletion_request
from roadstead.core.context import Context
from roadstead.listings.completeness import require_complete_listing
from roadstead.listings.service import publish_listing_change, require_listing_state
from roadstead.models.listing import Listing, ListingState
from roadstead.models.user import User

UNSUBMITTED_STATES = (ListingState.DRAFT, ListingState.REJECTED)
APPROVED_STATES = (ListingState.LIVE, ListingState.PAUSED)


def send_to_review(context: Context, listing: Listing) -> None:
    if listing.state == ListingState.PAUSED:
        listing.pauses_after_review = True
    listing.state = ListingState.PENDING_REVIEW
    listing.submitted_at = context.now


async def submit_listing(context: Context, owner: User, listing: Listing) -> None:
    require_listing_state(listing, *UNSUBMITTED_STATES)
    require_no_deletion_request(owner)
    require_complete_listing(listing)
    listing.pauses_after_review = False
    send_to_review(context, listing)
    await publish_listing_change(context, listing)


async def pause_listing(context: Context, listing: Listing) -> None:
    require_listing_state(listing, *APPROVED_STATES)
    listing.state = ListingState.PAUSED
    await publish_listing_change(context, listing)


async def resume_listing(context: Context, owner: User, listing: Listing) -> None:
    require_listing_state(listing, *APPROVED_STATES)
    require_no_deletion_request(owner)
    listing.state = ListingState.LIVE
    await publish_listing_change(context, listing)
