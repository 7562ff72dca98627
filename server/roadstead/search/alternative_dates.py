from collections.abc import Iterable
from uuid import UUID

from roadstead.core.context import Context
from roadstead.listings.schedule import validate_trip_dates
from roadstead.listings.trip_options import TripOption, list_trip_options
from roadstead.models.user import User
from roadstead.search.alerts import TAKEN_CODE, find_alert, find_refusal
from roadstead.search.schemas import AlternativeDates, SearchedDates
from roadstead.search.visibility import get_viewable_listing

MAX_ALTERNATIVE_COUNT = 3


def list_nearest_ranges(options: Iterable[TripOption], dates: SearchedDates) -> list[SearchedDates]:
    """Return the bookable ranges of the same length that start closest to `dates`, in order."""
    span = dates.end_date - dates.start_date
    start_dates = [
        option.start_date
        for option in options
        if option.earliest_end_date <= option.start_date + span <= option.latest_end_date
    ]
    start_dates.sort(key=lambda start_date: abs(start_date - dates.start_date))
    return [
        SearchedDates(start_date=start_date, end_date=start_date + span)
        for start_date in sorted(start_dates[:MAX_ALTERNATIVE_COUNT])
    ]


async def find_alternative_dates(
    context: Context, user: User, listing_id: UUID, dates: SearchedDates
) -> AlternativeDates:
    validate_trip_dates(dates.start_date, dates.end_date)
    listing = await get_viewable_listing(context, user, listing_id)
    refusal = await find_refusal(context, listing, dates)
    if refusal is None:
        return AlternativeDates(is_available=True, is_taken=False, items=[], alert_id=None)

    alert = await find_alert(context, user, listing_id, dates)
    return AlternativeDates(
        is_available=False,
        is_taken=refusal.code == TAKEN_CODE,
        items=list_nearest_ranges(await list_trip_options(context, listing), dates),
        alert_id=alert.id if alert else None,
    )
