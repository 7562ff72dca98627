"""Creating a draft and changing a listing."""

from roadstead.core.context import Context
from roadstead.core.errors import InvalidFieldError
from roadstead.core.masking import mask_contacts
from roadstead.core.schemas import MAX_TEXT_LENGTH
from roadstead.images.service import claim_images
from roadstead.listings.completeness import require_complete_listing
from roadstead.listings.location import set_location
from roadstead.listings.occupancy import free_return_dates
from roadstead.listings.publishing import UNSUBMITTED_STATES, send_to_review
from roadstead.listings.schemas import MAX_NAME_LENGTH, MAX_TITLE_LENGTH, ListingChanges
from roadstead.listings.service import publish_listing_change
from roadstead.models.image import ImagePurpose
from roadstead.models.listing import Listing, ListingKind
from roadstead.models.user import User

REVIEWED_FIELDS = ("title", "description", "photo_ids", "lat", "lng", "address_text")
# The text that renters read, and its length limit, which a mask must not exceed.
PUBLIC_TEXT_LIMITS = {
    "title": MAX_TITLE_LENGTH,
    "make": MAX_NAME_LENGTH,
    "model": MAX_NAME_LENGTH,
    "description": MAX_TEXT_LENGTH,
    "rules": MAX_TEXT_LENGTH,
}


def build_masked_values(changes: ListingChanges) -> dict[str, object]:
    values = changes.model_dump(exclude_unset=True, by_alias=False)
    for name in values.keys() & PUBLIC_TEXT_LIMITS.keys():
        values[name] = mask_contacts(values[name])[: PUBLIC_TEXT_LIMITS[name]]
    return values


def validate_changes(context: Context, listing: Listing, changes: ListingChanges) -> None:
    # Makers sell next year's models.
    latest_year = context.now.year + 1
    if changes.year and changes.year > latest_year:
        raise InvalidFieldError("invalid_year", f"Enter a year up to {latest_year}.", "year")
    changes_kind = "kind" in changes.model_fields_set and changes.kind != listing.kind
    if changes_kind and listing.state not in UNSUBMITTED_STATES:
        raise InvalidFieldError(
            "kind_locked", "The type can’t change now. Create a new listing instead.", "kind"
        )


def clear_fields_of_other_kind(listing: Listing) -> None:
    if listing.kind == ListingKind.BOAT:
        listing.transmission = None
    else:
        listing.length_ft = None
        listing.needs_skipper = None


async def apply_changes(context: Context, listing: Listing, changes: ListingChanges) -> set[str]:
    """Write `changes` to `listing`, and return the names of the fields that differ."""
    validate_changes(context, listing, changes)
    values = build_masked_values(changes)
    changed_fields = {name for name, value in values.items() if value != getattr(listing, name)}
    if "photo_ids" in changed_fields:
        await claim_images(
            context, listing.owner_id, changes.photo_ids, ImagePurpose.LISTING, field="photoIds"
        )
    if changes.lat is not None and changes.lng is not None:
        await set_location(context, listing, changes.lat, changes.lng)
    for name, value in values.items():
        setattr(listing, name, value)
    clear_fields_of_other_kind(listing)
    return changed_fields


async def create_draft(context: Context, owner: User, changes: ListingChanges) -> Listing:
    listing = Listing(owner_id=owner.id, created_at=context.now)
    context.session.add(listing)
    # Applies the column defaults.
    await context.session.flush()
    await update_listing(context, listing, changes)
    return listing


async def update_listing(context: Context, listing: Listing, changes: ListingChanges) -> None:
    """Change the locked `listing`. A submitted one must stay complete."""
    changed_fields = await apply_changes(context, listing, changes)
    if listing.state not in UNSUBMITTED_STATES:
        require_complete_listing(listing)
        if not changed_fields.isdisjoint(REVIEWED_FIELDS):
            send_to_review(context, listing)
    if "same_day_turnaround" in changed_fields and listing.same_day_turnaround:
        await free_return_dates(context, listing)
    await publish_listing_change(context, listing)
