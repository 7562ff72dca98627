from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.orm import load_only

from roadstead.bookings.pricing import calculate_price
from roadstead.images.service import build_image_url
from roadstead.listings.service import is_instant_bookable
from roadstead.models.listing import Listing
from roadstead.models.user import User
from roadstead.places.geometry import calculate_distance_km
from roadstead.search.schemas import ListingCard

CARD_PHOTO_COUNT = 5

LOAD_CARD_COLUMNS = load_only(
    Listing.kind,
    Listing.title,
    Listing.seats,
    Listing.transmission,
    Listing.length_ft,
    Listing.needs_skipper,
    Listing.daily_price,
    Listing.currency,
    Listing.instant_book,
    Listing.calendar_stale_at,
    Listing.rating_sum,
    Listing.rating_count,
    Listing.photo_ids,
    Listing.place_label,
    Listing.public_lat,
    Listing.public_lng,
    raiseload=True,
)


def select_cards() -> Select[Listing, bool]:
    """Select listings with the columns of a card, and whether each owner is a super owner."""
    return (
        select(Listing, User.super_owner)
        .join(User, User.id == Listing.owner_id)
        .options(LOAD_CARD_COLUMNS)
    )


def collect_facts(
    listing: Listing, super_owner: bool, now: datetime, photo_count: int | None = None
) -> dict[str, object]:
    """Return the fields of `ListingFacts`. The exact point and the address are never among them."""
    return {
        "id": listing.id,
        "kind": listing.kind,
        "title": listing.title,
        "seats": listing.seats,
        "transmission": listing.transmission,
        "length_ft": listing.length_ft,
        "needs_skipper": listing.needs_skipper,
        "daily_price": listing.daily_price,
        "currency": listing.currency,
        "instant_book": is_instant_bookable(listing, now),
        "rating_avg": listing.rating_avg,
        "rating_count": listing.rating_count,
        "super_owner": super_owner,
        "photos": [build_image_url(photo_id) for photo_id in listing.photo_ids[:photo_count]],
        "place_label": listing.place_label,
        "lat": listing.public_lat,
        "lng": listing.public_lng,
    }


def measure_distance_km(listing: Listing, center: tuple[float, float] | None) -> float | None:
    if center is None or listing.public_lat is None or listing.public_lng is None:
        return None
    return round(calculate_distance_km(center, (listing.public_lat, listing.public_lng)), 1)


def build_card(
    listing: Listing,
    super_owner: bool,
    now: datetime,
    center: tuple[float, float] | None = None,
    trip_days: int | None = None,
) -> ListingCard:
    return ListingCard.model_validate(
        {
            **collect_facts(listing, super_owner, now, CARD_PHOTO_COUNT),
            "distance_km": measure_distance_km(listing, center),
            "trip_total": trip_days and calculate_price(listing.daily_price, trip_days).total,
        }
    )
