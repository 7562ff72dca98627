"""The conditions that the list and the map share, as SQL over bind parameters."""

from datetime import date

from sqlalchemy import Boolean, ColumnElement, Date, DateTime, and_, bindparam, func, or_, true

from roadstead.auth.read_context import ReadContext
from roadstead.core.errors import InvalidFieldError
from roadstead.listings.availability import build_availability_predicate
from roadstead.listings.schedule import validate_trip_dates
from roadstead.listings.service import build_instant_book_predicate
from roadstead.models.listing import Listing
from roadstead.places.currencies import get_country_currency
from roadstead.places.service import find_country_code
from roadstead.search.schemas import SearchFilters
from roadstead.search.visibility import IS_PUBLIC

NOW = bindparam("now", type_=DateTime(timezone=True))
IS_INSTANT_BOOKABLE = build_instant_book_predicate(NOW)
CURRENCY = bindparam("currency", type_=Listing.currency.type)
IS_AVAILABLE = build_availability_predicate(
    bindparam("start_date", type_=Date()), bindparam("end_date", type_=Date()), NOW
)


def build_filter_predicate(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Require that no condition is false. One with a null parameter or column passes.

    So one prepared statement serves every combination of filters, and a boat, which has no
    transmission, passes that filter.
    """
    # PostgreSQL evaluates the cheapest conjunct first, so separate ones reject a listing early.
    return and_(*(func.coalesce(condition, true(), type_=Boolean) for condition in conditions))


MATCHES_ATTRIBUTES = build_filter_predicate(
    Listing.kind == bindparam("kind", type_=Listing.kind.type),
    Listing.seats >= bindparam("min_seats", type_=Listing.seats.type),
    Listing.transmission == bindparam("transmission", type_=Listing.transmission.type),
    Listing.length_ft >= bindparam("min_length_ft", type_=Listing.length_ft.type),
    Listing.length_ft <= bindparam("max_length_ft", type_=Listing.length_ft.type),
    or_(~bindparam("instant_book", type_=Boolean()), IS_INSTANT_BOOKABLE),
)
MATCHES_PRICE = build_filter_predicate(
    Listing.currency == CURRENCY,
    Listing.daily_price >= bindparam("min_price", type_=Listing.daily_price.type),
    Listing.daily_price <= bindparam("max_price", type_=Listing.daily_price.type),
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


async def find_currency(context: ReadContext, center: tuple[float, float] | None) -> str:
    """Return the one currency in which prices are compared: that of the searched place."""
    if center is None:
        raise InvalidFieldError("place_required", "Choose a place to filter by price.", "lat")
    return get_country_currency(await find_country_code(context.pool, *center))


def build_filter_parameters(
    context: ReadContext, filters: SearchFilters, currency: str | None
) -> dict[str, object]:
    validate_range(filters.min_price, filters.max_price, "maxPrice")
    validate_range(filters.min_length_ft, filters.max_length_ft, "maxLengthFt")
    return {
        **vars(filters),
        "now": context.now,
        "viewer_id": context.viewer_id,
        "currency": currency,
    }
