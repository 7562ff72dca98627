from datetime import UTC, date, datetime

import pytest

from tests.factories.bookings import create_confirmed_booking, move_clock_to
from tests.factories.handovers import (
    check_in,
    check_out,
    create_active_booking,
    create_starting_booking,
    report_problem,
)


async def look_up(booking, local_date, local_time, user=None):
    return await (user or booking.owner).client.get(
        f"/listings/{booking.listing.id}/booking-at-time",
        params={"localDate": local_date, "localTime": local_time},
    )


@pytest.mark.parametrize(
    ("local_date", "local_time", "is_match"),
    [
        ("2027-03-10", "10:00", False),
        ("2027-03-10", "11:29", False),
        ("2027-03-10", "11:30", True),
        ("2027-03-13", "14:05", True),
        ("2027-03-13", "14:06", False),
    ],
)
async def test_lookup_follows_the_actual_handovers_in_local_time(
    server, local_date, local_time, is_match
):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, datetime(2027, 3, 10, 16, 30, 40, tzinfo=UTC))
    await check_in(server, booking)
    await move_clock_to(server, datetime(2027, 3, 13, 19, 5, 20, tzinfo=UTC))
    await check_out(server, booking)
    await server.advance_clock(hours=1)

    result = (await look_up(booking, local_date, local_time)).json()

    assert (result["match"] is not None) == is_match


async def test_lookup_names_the_renter_of_that_time(server):
    first = await create_active_booking(server)
    await check_out(server, first)
    second = await create_active_booking(
        server,
        owner=first.owner,
        listing=first.listing,
        start_date=date(2027, 3, 20),
        end_date=date(2027, 3, 22),
    )
    await server.advance_clock(days=1)

    match = (await look_up(first, "2027-03-20", "18:00")).json()["match"]

    assert (match["bookingId"], match["renter"]["id"]) == (str(second.id), str(second.renter.id))


async def test_booking_that_was_never_checked_in_matches_no_time(server):
    booking = await create_starting_booking(server)
    await server.advance_clock(days=2)

    assert (await look_up(booking, "2027-03-11", "12:00")).json()["match"] is None


async def test_unreturned_trip_matches_after_its_dates(server):
    booking = await create_active_booking(server)
    await report_problem(booking, reason="not_returned")
    await server.advance_clock(days=10)

    match = (await look_up(booking, "2027-03-18", "12:00")).json()["match"]

    assert (match["bookingId"], match["checkedOutAt"]) == (str(booking.id), None)


async def test_future_time_is_refused(server):
    booking = await create_active_booking(server)

    assert (await look_up(booking, "2027-03-11", "12:00")).json()["code"] == "time_in_future"


async def test_only_the_owner_can_look_up(server):
    booking = await create_active_booking(server)

    assert (await look_up(booking, "2027-03-10", "10:00", booking.renter)).status_code == 404
