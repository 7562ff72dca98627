from asyncpg import Record
from sqlalchemy import RowMapping, select

from roadstead.bookings.pricing import calculate_price
from roadstead.core.ratings import calculate_average_rating
from roadstead.images.service import build_image_url
from roadstead.models.listing import Listing
from roadstead.models.user import User
from roadstead.places.geometry import calculate_distance_km
from roadstead.search.filters import IS_INSTANT_BOOKABLE
from roadstead.search.schemas import ListingCard

CARD_PHOTO_COUNT = 5

FactRow = Record | RowMapping

# The exact point and the address are never among these. Execute with `now`.
FACT_COLUMNS = (
    Listing.id,
    Listing.kind,
    Listing.title,
    Listing.seats,
    Listing.transmission,
    Listing.length_ft,
    Listing.needs_skipper,
    Listing.daily_price,
    Listing.currency,
    IS_INSTANT_BOOKABLE.label("instant_book"),
    Listing.rating_sum,
    Listing.rating_count,
    Listing.photo_ids,
    Listing.place_label,
    Listing.public_lat.label("lat"),
    Listing.public_lng.label("lng"),
    User.super_owner,
)
SELECT_FACTS = select(*FACT_COLUMNS).join_from(Listing, User, User.id == Listing.owner_id)


def collect_facts(row: FactRow, photo_count: int | None = None) -> dict[str, object]:
    """Return the columns of `row`, and the fields of `ListingFacts` that follow from them."""
    return {
        **row,
        "rating_avg": calculate_average_rating(row["rating_sum"], row["rating_count"]),
        "photos": [build_image_url(photo_id) for photo_id in row["photo_ids"][:photo_count]],
    }


def build_card(
    row: FactRow, center: tuple[float, float] | None = None, trip_days: int | None = None
) -> ListingCard:
    fields = collect_facts(row, CARD_PHOTO_COUNT)
    fields["distance_km"] = center and round(
        calculate_distance_km(center, (row["lat"], row["lng"])), 1
    )
    fields["trip_total"] = trip_days and calculate_price(row["daily_price"], trip_days).total
    return ListingCard.model_validate(fields)
