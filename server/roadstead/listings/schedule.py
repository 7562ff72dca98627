"""The length of a trip, and the instants at which it starts and is due back."""

from datetime import UTC, date, datetime, timedelta

from roadstead.core.dates import get_zone
from roadstead.core.errors import InvalidFieldError
from roadstead.models.listing import Listing

MAX_TRIP_DAYS = 30
MAX_DAYS_AHEAD = 365
SAME_DAY_TRIP_DURATION = timedelta(hours=8)
# Bounds date arithmetic: asyncpg sends `date.min` and `date.max` to PostgreSQL as infinities.
SUPPORTED_YEARS = range(2000, 3000)


def count_trip_days(start_date: date, end_date: date) -> int:
    return max(1, (end_date - start_date).days)


def get_local_date(listing: Listing, instant: datetime) -> date:
    return instant.astimezone(get_zone(listing.time_zone)).date()


def get_trip_start(listing: Listing, start_date: date) -> datetime:
    """Return the handover instant on `start_date`, in UTC."""
    local_time = datetime.combine(start_date, listing.handover_time, get_zone(listing.time_zone))
    # A local time that a DST change skips or repeats has two readings. PostgreSQL, which evaluates
    # availability, takes the later one.
    return max(local_time.replace(fold=fold).astimezone(UTC) for fold in (0, 1))


def get_trip_due_time(listing: Listing, start_date: date, end_date: date) -> datetime:
    if start_date == end_date:
        return get_trip_start(listing, start_date) + SAME_DAY_TRIP_DURATION
    return get_trip_start(listing, end_date)


def validate_date_order(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise InvalidFieldError(
            "end_before_start", "The last day can’t be before the first.", "endDate"
        )


def validate_trip_dates(start_date: date, end_date: date) -> None:
    """Check the limits that hold for every listing."""
    validate_date_order(start_date, end_date)
    if start_date.year not in SUPPORTED_YEARS:
        raise InvalidFieldError(
            "start_out_of_range", "Choose a day within the next year.", "startDate"
        )
    if count_trip_days(start_date, end_date) > MAX_TRIP_DAYS:
        raise InvalidFieldError(
            "trip_too_long", f"A trip can last {MAX_TRIP_DAYS} days at most.", "endDate"
        )
