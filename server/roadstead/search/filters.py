"""The conditions that the list and the map share, as SQL over bind parameters."""

from datetime import date

from sqlalchemy import Boolean, ColumnElement, and_, bindparam, func, or_, true

from roadstead.core.context import Context
from roadstead.core.errors import InvalidFieldError
from roadstead.listings.availability import (
    CURRENT_INSTANT,
    IS_AVAILABLE,
    build_availability_parameters,
)
from roadstead.listings.schedule import validate_trip_dates
from roadstead.listings.service import build_instant_book_predicate
from roadstead.models.listing import Listing
from roadstead.models.user import User
from roadstead.places.currencies import get_country_currency
from roadstead.places.service import find_nearest_place
from roadstead.search.schemas import SearchFilters
from roadstead.search.visibility import IS_PUBLIC

KIND = bindparam("kind", type_=Listing.kind.type)
TRANSMISSION = bindparam("transmission", type_=Listing.transmission.type)
CURRENCY = bindparam("currency", type_=Listing.currency.type)


def build_filter_predicate(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Require that no condition is false. One with a null parameter or column passes.

    So one prepared statement serves every combination of filters, and a boat, which has no
    transmission, passes that filter. COALESCE also hides the conditions from the planner, whose
    choice of index then does not vary with the parameters.
    """
    return func.coalesce(and_(*conditions), true(), type_=Boolean)


MATCHES_ATTRIBUTES = build_filter_predicate(
    Listing.kind == KIND,
    Listing.seats >= bindparam("min_seats"),
    Listing.transmission == TRANSMISSION,
    Listing.length_ft >= bindparam("min_length_ft"),
    Listing.length_ft <= bindparam("max_length_ft"),
    or_(~bindparam("instant_book", type_=Boolean), build_instant_book_predicate(CURRENT_INSTANT)),
)
MATCHES_PRICE = build_filter_predicate(
    Listing.currency == CURRENCY,
    Listing.daily_price >= bindparam("min_price"),
    Listing.daily_price <= bindparam("max_price"),
)


def build_match_predicate(has_dates: bool) -> ColumnElement[bool]:
    """Return every condition but those on location and price."""
    if has_dates:
        return and_(MATCHES_ATTRIBUTES, IS_PUBLIC, IS_AVAILABLE)
    return and_(MATCHES_ATTRIBUTES, IS_PUBLIC)


def get_center(filters: SearchFilters) -> tuple[float, float] | None:
    if filters.lat is not None and filters.lng is not None:
        return filters.lat, filters.lng
    if filters.lat is None and filters.lng is None:
        return None
    field = "lat" if filters.lat is None else "lng"
    raise InvalidFieldError("incomplete_place", "Choose the place again.", field)


def get_trip_dates(filters: SearchFilters) -> tuple[date, date] | None:
    if filters.start_date and filters.end_date:
        validate_trip_dates(filters.start_date, filters.end_date)
        return filters.start_date, filters.end_date
    if filters.start_date is None and filters.end_date is None:
        return None
    field = "endDate" if filters.start_date else "startDate"
    raise InvalidFieldError("incomplete_dates", "Choose a first and a last day.", field)


def validate_range(minimum: float | None, maximum: float | None, maximum_field: str) -> None:
    if minimum is not None and maximum is not None and maximum < minimum:
        message = "The maximum can’t be below the minimum."
        raise InvalidFieldError("reversed_range", message, maximum_field)


async def find_currency(context: Context, center: tuple[float, float] | None) -> str:
    """Return the one currency in which prices are compared: that of the searched place."""
    if center is None:
        raise InvalidFieldError("place_required", "Choose a place to filter by price.", "lat")
    return get_country_currency((await find_nearest_place(context, *center)).country_code)


def build_filter_parameters(
    context: Context, viewer: User, filters: SearchFilters, currency: str | None
) -> dict[str, object]:
    validate_range(filters.min_price, filters.max_price, "maxPrice")
    validate_range(filters.min_length_ft, filters.max_length_ft, "maxLengthFt")
    dates = get_trip_dates(filters)
    return {
        **dict(filters),
        **(build_availability_parameters(*dates, context.now) if dates else {}),
        CURRENT_INSTANT.key: context.now,
        "viewer_id": viewer.id,
        "currency": currency,
    }
