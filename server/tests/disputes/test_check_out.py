"""Check-out of a trip that was disputed while it was active."""

from datetime import timedelta

import pytest

from tests.factories.bookings import list_ledger_amounts, move_clock_to
from tests.factories.handovers import (
    answer_dispute,
    check_out,
    create_active_booking,
    create_starting_booking,
    decide_case,
    get_handovers,
    report_problem,
)


@pytest.fixture
async def booking(server):
    booking = await create_active_booking(server)
    (await report_problem(booking)).raise_for_status()
    return booking


async def test_check_out_is_offered(booking):
    assert "check_out" in (await booking.fetch())["allowedActions"]


async def test_check_out_records_the_photos(server, booking):
    await check_out(server, booking)

    assert len((await get_handovers(booking))["pairs"][0]["checkOut"]) == 1


async def test_check_out_keeps_the_dispute_open(server, booking):
    assert (await check_out(server, booking)).json()["state"] == "disputed"


async def test_check_out_credits_nothing(server, booking):
    (await check_out(server, booking)).raise_for_status()

    assert await list_ledger_amounts(server, booking) == []


async def test_late_return_can_be_checked_out(server, booking):
    await move_clock_to(server, booking.due_back_at + timedelta(days=3))

    assert (await check_out(server, booking)).status_code == 200


async def test_second_check_out_is_refused(server, booking):
    await check_out(server, booking)

    assert (await check_out(server, booking, booking.owner)).status_code == 409


async def test_decision_after_check_out_counts_the_trip_once(server, booking):
    await check_out(server, booking)
    await answer_dispute(booking)

    await decide_case(server, booking)

    assert (await booking.fetch())["otherParty"]["tripCount"] == 1


async def test_trip_that_never_began_cannot_be_checked_out(server):
    booking = await create_starting_booking(server)
    (await report_problem(booking, reason="no_show")).raise_for_status()

    assert (await check_out(server, booking)).status_code == 409
