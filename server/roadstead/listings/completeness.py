"""What a listing needs before it can be reviewed."""

from roadstead.core.errors import InvalidInputError
from roadstead.models.listing import Listing, ListingKind

MIN_PHOTO_COUNT = 4
MAX_PHOTO_COUNT = 20


def find_missing_fields(listing: Listing) -> dict[str, str]:
    """Return a message for each missing field, by its camelCase name, in the wizard's order."""
    is_boat = listing.kind == ListingKind.BOAT
    photo_count = len(listing.photo_ids)
    requirements = [
        ("title", bool(listing.title), "Add a title."),
        ("make", bool(listing.make), "Add the make."),
        ("model", bool(listing.model), "Add the model."),
        ("year", listing.year is not None, "Add the year."),
        ("seats", listing.seats is not None, "Add the number of seats."),
        ("transmission", is_boat or listing.transmission is not None, "Choose the transmission."),
        ("lengthFt", not is_boat or listing.length_ft is not None, "Add the length."),
        (
            "needsSkipper",
            not is_boat or listing.needs_skipper is not None,
            "Say whether a skipper is included.",
        ),
        ("description", bool(listing.description), "Add a description."),
        (
            "photoIds",
            photo_count >= MIN_PHOTO_COUNT,
            f"Add at least {MIN_PHOTO_COUNT} photos. You have {photo_count} so far.",
        ),
        ("lat", listing.lat is not None, "Set the pick-up point on the map."),
        ("addressText", bool(listing.address_text), "Add the street address."),
        ("dailyPrice", listing.daily_price > 0, "Set a daily price."),
    ]
    return {field: message for field, is_met, message in requirements if not is_met}


def require_complete_listing(listing: Listing) -> None:
    missing_fields = find_missing_fields(listing)
    if missing_fields:
        first_message = next(iter(missing_fields.values()))
        raise InvalidInputError("listing_incomplete", first_message, missing_fields)
