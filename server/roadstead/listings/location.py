"""What a listing derives from its pick-up point."""

from roadstead.core.context import Context
from roadstead.core.errors import InvalidFieldError
from roadstead.listings.public_grid import snap_to_grid
from roadstead.listings.publishing import UNSUBMITTED_STATES
from roadstead.models.listing import Listing
from roadstead.places.currencies import get_country_currency
from roadstead.places.service import find_nearest_place
from roadstead.places.time_zones import find_time_zone


def clear_amounts(listing: Listing, new_currency: str) -> None:
    """Nothing converts currencies, and 50.00 dollars must not turn into 5,000 yen."""
    if listing.state not in UNSUBMITTED_STATES:
        raise InvalidFieldError(
            "currency_changed",
            f"Prices there are in {new_currency}, not {listing.currency}. "
            "Create a new listing for that place.",
            "lat",
        )
    listing.daily_price = 0
    listing.deposit_amount = 0


async def set_location(context: Context, listing: Listing, lat: float, lng: float) -> None:
    """Derive from the public point alone, so that no public value reveals the exact one."""
    public_lat, public_lng = snap_to_grid(lat, lng)
    place = await find_nearest_place(context, public_lat, public_lng)
    currency = get_country_currency(place.country_code)
    if listing.lat is not None and currency != listing.currency:
        clear_amounts(listing, currency)
    listing.lat, listing.lng = lat, lng
    listing.public_lat, listing.public_lng = public_lat, public_lng
    listing.place_label = place.label
    listing.time_zone = find_time_zone(public_lat, public_lng)
    listing.currency = currency
