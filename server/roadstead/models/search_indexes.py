"""The indexes behind search, one for each order in which it reads live listings.

Each covers every column that a filter or the availability rule reads, so a listing that does not
match costs no table access. `tests/search/test_indexes.py` fails when a column is missing.
"""

from sqlalchemy import ColumnElement, Index, func, text
from sqlalchemy.orm import InstrumentedAttribute

from roadstead.models.listing import Listing
from roadstead.models.user import User

FILTERED_COLUMNS = (
    "id",
    "owner_id",
    "kind",
    "seats",
    "transmission",
    "length_ft",
    "currency",
    "daily_price",
    "instant_book",
    "calendar_stale_at",
    "time_zone",
    "handover_time",
    "advance_notice_hours",
    "minimum_days",
    "same_day_turnaround",
)

MAP_POINT = func.point(Listing.public_lng, Listing.public_lat)


def create_search_index(
    name: str,
    *keys: InstrumentedAttribute[object] | ColumnElement[object],
    using: str = "btree",
    extra_columns: tuple[str, ...] = (),
) -> Index:
    key_names = {key.key for key in keys}
    return Index(
        f"ix_listings_search_{name}",
        *keys,
        postgresql_using=using,
        postgresql_include=[
            column for column in (*FILTERED_COLUMNS, *extra_columns) if column not in key_names
        ],
        postgresql_where=text("state = 'live'"),
    )


create_search_index("distance", Listing.public_point, using="gist")
create_search_index(
    "price",
    Listing.cell,
    Listing.currency,
    Listing.daily_price,
    Listing.id,
    extra_columns=("public_point",),
)
create_search_index(
    "rating", Listing.cell, Listing.rating_key, Listing.id, extra_columns=("public_point",)
)
create_search_index("world_rating", Listing.rating_key, Listing.id)
create_search_index("map", MAP_POINT, using="gist", extra_columns=("public_lat", "public_lng"))

Index("ix_users_suspended", User.id, postgresql_where=text("suspended_at IS NOT NULL"))
