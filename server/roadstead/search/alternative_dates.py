from collections.abc import Iterable
from uuid import UUID

from roadstead.core.context import Context
from roadstead.listings.schedule import validate_trip_dates
from roadstead.listings.trip_options import TripOption, build_trip_options, list_unavailabilities
from roadstead.models.user import User
from roadstead.search.alerts import find_alert
from roadstead.search.detail import get_listing_and_owner
from roadstead.search.schemas import AlternativeDates, SearchedDates

MAX_ALTERNATIVE_COUNT = 3


def list_free_ranges(options: Iterable[TripOption], dates: SearchedDates) -> list[SearchedDates]:
    """Return every bookable range that is as long as `dates`."""
    span = dates.end_date - dates.start_date
    return [
        SearchedDates(start_date=option.start_date, end_date=option.start_date + span)
        for option in options
        if option.earliest_end_date <= option.start_date + span <= option.latest_end_date
    ]


async def find_alternative_dates(
    context: Context, user: User, listing_id: UUID, dates: SearchedDates
) -> AlternativeDates:
    validate_trip_dates(dates.start_date, dates.end_date)
    listing, _ = await get_listing_and_owner(context, user, listing_id)
    occupied_dates = await list_unavailabilities(context, listing)
    free_ranges = list_free_ranges(build_trip_options(listing, occupied_dates, context.now), dates)
    if dates in free_ranges:
        return AlternativeDates(is_available=True, is_taken=False, items=[], alert_id=None)

    free_ranges.sort(key=lambda free_range: abs(free_range.start_date - dates.start_date))
    ranges_if_unoccupied = list_free_ranges(build_trip_options(listing, [], context.now), dates)
    alert = await find_alert(context, user, listing_id, dates)
    return AlternativeDates(
        is_available=False,
        is_taken=dates in ranges_if_unoccupied,
        items=sorted(free_ranges[:MAX_ALTERNATIVE_COUNT], key=lambda item: item.start_date),
        alert_id=alert.id if alert else None,
    )
