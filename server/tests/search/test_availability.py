import asyncio
from datetime import date, time, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories.bookings import (
    create_confirmed_booking,
    create_renter,
    create_requested_booking,
    post_booking,
)
from tests.factories.listings import block_dates
from tests.factories.search import search
from tests.support.database import clear_tables
from tests.support.server import START_TIME

TODAY = START_TIME.date()


async def search_ids(user, start_date, end_date):
    page = await search(user, startDate=str(start_date), endDate=str(end_date))
    return [card["id"] for card in page["items"]]


@pytest.mark.parametrize(("start_day", "end_day", "expected_count"), [(11, 13, 0), (20, 22, 1)])
async def test_confirmed_booking_hides_the_listing_for_overlapping_dates_only(
    server, renter, start_day, end_day, expected_count
):
    await create_confirmed_booking(server, start_date=date(2027, 7, 10), end_date=date(2027, 7, 12))

    listing_ids = await search_ids(renter, date(2027, 7, start_day), date(2027, 7, end_day))

    assert len(listing_ids) == expected_count


async def test_pending_request_does_not_hide_the_listing(server, renter):
    booking = await create_requested_booking(
        server, start_date=date(2027, 7, 10), end_date=date(2027, 7, 12)
    )

    listing_ids = await search_ids(renter, date(2027, 7, 10), date(2027, 7, 12))

    assert listing_ids == [str(booking.listing.id)]


def build_date_ranges(start_offsets):
    return st.builds(
        lambda offset, length: (TODAY + timedelta(offset), TODAY + timedelta(offset + length)),
        start_offsets,
        st.integers(0, 4),
    )


LISTING_SETTINGS = st.fixed_dictionaries(
    {
        "advance_notice_hours": st.sampled_from([0, 3, 48]),
        "minimum_days": st.integers(1, 3),
        "same_day_turnaround": st.booleans(),
        "handover_time": st.sampled_from([time(6), time(10), time(23)]),
        "time_zone": st.sampled_from(["America/New_York", "Pacific/Auckland", "Pacific/Honolulu"]),
    }
)
# Around today, the booking of 7–10 March, the block, and the limit of a year.
SEARCHED_RANGES = build_date_ranges(st.integers(-1, 14) | st.integers(364, 367))


async def can_book(renter, listing, start_date, end_date):
    """The booking is left unpaid, so that it occupies nothing."""
    total = 5500 * max(1, (end_date - start_date).days)
    response = await post_booking(renter, listing, start_date, end_date, total)
    assert response.status_code in (201, 409, 422)
    return response.status_code == 201


async def compare_search_with_booking(server, listing_settings, blocked_range, ranges):
    await clear_tables(server.runtime.engine)
    booking = await create_confirmed_booking(
        server, start_date=date(2027, 3, 7), end_date=date(2027, 3, 10), **listing_settings
    )
    await block_dates(server, booking.listing, *blocked_range)
    renter = await create_renter(server)

    for dates in ranges:
        is_listed = await search_ids(renter, *dates) == [str(booking.listing.id)]
        assert is_listed == await can_book(renter, booking.listing, *dates), dates


async def test_listing_appears_in_a_dated_search_exactly_when_the_dates_can_be_booked(server):
    event_loop = asyncio.get_running_loop()

    @settings(max_examples=15, deadline=None, database=None, derandomize=True)
    @given(
        LISTING_SETTINGS,
        build_date_ranges(st.integers(11, 14)),
        st.lists(SEARCHED_RANGES, min_size=10, max_size=10, unique=True),
    )
    def check_example(listing_settings, blocked_range, ranges):
        comparison = compare_search_with_booking(server, listing_settings, blocked_range, ranges)
        asyncio.run_coroutine_threadsafe(comparison, event_loop).result()

    # Hypothesis is synchronous, and the server's connections belong to this event loop.
    await asyncio.to_thread(check_example)
