"""Every trip that a listing can take: the conditions of `availability`, solved for the dates."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import select

from roadstead.core.context import Context
from roadstead.core.dates import ONE_DAY
from roadstead.core.schemas import ApiModel
from roadstead.listings.schedule import (
    MAX_DAYS_AHEAD,
    MAX_TRIP_DAYS,
    get_local_date,
    get_trip_start,
)
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability

BOOKING_HORIZON = timedelta(days=MAX_DAYS_AHEAD)
MAX_TRIP_SPAN = timedelta(days=MAX_TRIP_DAYS)
# The last date that a trip can reach, counted from today.
CALENDAR_LENGTH = BOOKING_HORIZON + MAX_TRIP_SPAN


class TripOption(ApiModel):
    """A trip from `startDate` can end on either end date, or on any date between them."""

    start_date: date
    earliest_end_date: date
    latest_end_date: date


async def list_unavailabilities(context: Context, listing: Listing) -> Sequence[Unavailability]:
    """Return the bookings and blocks that a future trip could meet, by start date."""
    today = get_local_date(listing, context.now)
    rows = await context.session.scalars(
        select(Unavailability)
        .where(
            Unavailability.listing_id == listing.id,
            Unavailability.end_date >= today,
            Unavailability.start_date <= today + CALENDAR_LENGTH,
        )
        .order_by(Unavailability.start_date, Unavailability.end_date)
    )
    return rows.all()


def list_dates(first_date: date, last_date: date) -> list[date]:
    ordinals = range(first_date.toordinal(), last_date.toordinal() + 1)
    return [date.fromordinal(ordinal) for ordinal in ordinals]


def allows_turnaround(listing: Listing, row: Unavailability) -> bool:
    return listing.same_day_turnaround and row.handover_time == listing.handover_time


def find_first_start_date(listing: Listing, now: datetime) -> date:
    earliest_start = now + timedelta(hours=listing.advance_notice_hours)
    start_date = get_local_date(listing, earliest_start)
    starts_at = get_trip_start(listing, start_date)
    return start_date if starts_at > now and starts_at >= earliest_start else start_date + ONE_DAY


def find_excluded_dates(
    listing: Listing, rows: Sequence[Unavailability], today: date
) -> tuple[set[date], set[date]]:
    """Return the dates on which no trip can start, and those that no trip can end on or pass."""
    no_start_dates: set[date] = set()
    no_end_dates: set[date] = set()
    for row in rows:
        dates = list_dates(max(row.start_date, today), min(row.end_date, today + CALENDAR_LENGTH))
        if allows_turnaround(listing, row):
            no_start_dates.update(
                day for day in dates if day < row.end_date or day == row.start_date
            )
            no_end_dates.add(row.start_date + ONE_DAY)
        else:
            no_start_dates.update(dates)
            no_end_dates.update(dates)
    return no_start_dates, no_end_dates


def build_trip_options(
    listing: Listing, rows: Sequence[Unavailability], now: datetime
) -> list[TripOption]:
    today = get_local_date(listing, now)
    no_start_dates, no_end_dates = find_excluded_dates(listing, rows, today)
    stop_dates = [*sorted(no_end_dates), date.max]
    # A trip that ends on its start date counts as one day.
    shortest_span = timedelta(days=0 if listing.minimum_days == 1 else listing.minimum_days)
    options = []
    for start_date in list_dates(find_first_start_date(listing, now), today + BOOKING_HORIZON):
        if start_date in no_start_dates:
            continue
        next_stop_date = stop_dates[bisect_right(stop_dates, start_date)]
        latest_end_date = min(start_date + MAX_TRIP_SPAN, next_stop_date - ONE_DAY)
        if latest_end_date >= start_date + shortest_span:
            options.append(
                TripOption(
                    start_date=start_date,
                    earliest_end_date=start_date + shortest_span,
                    latest_end_date=latest_end_date,
                )
            )
    return options


async def list_trip_options(context: Context, listing: Listing) -> list[TripOption]:
    return build_trip_options(listing, await list_unavailabilities(context, listing), context.now)
