"""Whether a renter may rent a listing. Checked at creation, at payment and at acceptance."""

from roadstead.auth.dependencies import require_no_deletion_request
from roadstead.bookings.offers import Offer
from roadstead.core.context import Context
from roadstead.core.errors import ConflictError, InvalidInputError
from roadstead.listings.availability import build_availability_error
from roadstead.models.listing import Listing, ListingKind, ListingState
from roadstead.models.user import LicenceKind, User
from roadstead.users.blocks import build_blocked_error, require_not_blocked
from roadstead.users.licences import LICENCE_NAMES, has_usable_licence


def is_active_member(user: User) -> bool:
    return not (user.suspended_at or user.deletion_requested_at or user.closed_at)


async def find_missing_licence(
    context: Context, renter: User, listing: Listing
) -> LicenceKind | None:
    required_kinds = [LicenceKind.DRIVING]
    if listing.kind == ListingKind.BOAT and not listing.needs_skipper:
        required_kinds.append(LicenceKind.BOATING)
    for kind in required_kinds:
        if not await has_usable_licence(context, renter, kind):
            return kind
    return None


async def require_eligible_renter(context: Context, renter: User, offer: Offer) -> None:
    """Raise an error addressed to `renter` unless they may book the listing."""
    listing = offer.listing
    if renter.id == listing.owner_id:
        raise ConflictError("own_listing", "You can’t book your own listing.")
    require_no_deletion_request(renter)
    if listing.state != ListingState.LIVE or not is_active_member(offer.owner):
        raise build_availability_error("listing_unavailable", listing)
    if offer.is_blocked:
        raise build_blocked_error()
    if kind := await find_missing_licence(context, renter, listing):
        raise InvalidInputError(
            f"{kind}_licence_required", f"Add a valid {LICENCE_NAMES[kind]} to book this trip."
        )


async def require_acceptable_renter(
    context: Context, owner: User, renter: User, listing: Listing
) -> None:
    """Raise an error addressed to `owner` unless they may accept `renter`'s request."""
    require_no_deletion_request(owner)
    # Only an approval clears the reason, so resubmitting does not undo an unlisting.
    if listing.rejection_reason:
        raise ConflictError("listing_unavailable", "This listing must be approved again first.")
    if not is_active_member(renter):
        raise ConflictError("renter_unavailable", f"{renter.first_name} can’t book right now.")
    await require_not_blocked(context, renter.id, owner.id)
    if kind := await find_missing_licence(context, renter, listing):
        raise ConflictError(
            "renter_licence_missing",
            f"{renter.first_name} has no valid {LICENCE_NAMES[kind]} on file right now.",
        )
