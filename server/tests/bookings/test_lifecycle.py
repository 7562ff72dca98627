from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.gateway import Fault
from roadstead.bookings.lifecycle import mark_disputed, settle_dispute
from roadstead.models.listing import Listing
from tests.factories.bookings import (
    create_confirmed_booking,
    get_gateway_amounts,
    list_ledger_amounts,
    list_notification_titles,
    move_clock_to,
)
from tests.support.lifecycle import change_booking, finish_trip, start_trip


async def create_dispute(server):
    booking = await finish_trip(server)
    await change_booking(server, booking, mark_disputed)
    return booking


async def test_completion_credits_owner(server):
    booking = await finish_trip(server)

    assert await list_ledger_amounts(server, booking) == [12750]


@pytest.mark.parametrize(("seconds", "state"), [(-1, "active"), (0, "completed")])
async def test_trip_completes_24_hours_after_it_is_due_back(server, seconds, state):
    booking = await start_trip(server)

    await move_clock_to(server, booking.due_back_at + timedelta(hours=24, seconds=seconds))

    assert (await booking.fetch())["state"] == state


async def test_late_job_completes_trip_as_of_deadline(server):
    booking = await start_trip(server)

    await server.advance_clock(days=10)

    assert (await booking.fetch())["completedAt"] == "2027-03-14T15:00:00Z"
    assert get_gateway_amounts(server, booking) == {"captured": 16500}
    assert "Your trip with Sofia is complete" in await list_notification_titles(
        server, booking.owner
    )


@pytest.mark.parametrize(
    ("offset", "actions"),
    [
        (timedelta(hours=-2, seconds=-1), ["cancel"]),
        (timedelta(hours=-2), ["cancel", "check_in"]),
        (timedelta(), ["check_in", "report"]),
    ],
)
async def test_actions_change_around_start(server, offset, actions):
    booking = await create_confirmed_booking(server)

    await move_clock_to(server, booking.starts_at + offset)

    assert (await booking.fetch(booking.owner))["allowedActions"] == actions


@pytest.mark.parametrize(
    ("offset", "actions"),
    [
        (timedelta(hours=24, seconds=-1), ["report", "review"]),
        (timedelta(hours=24), ["review"]),
        (timedelta(days=14), []),
    ],
)
async def test_actions_close_after_completion(server, offset, actions):
    booking = await finish_trip(server)

    server.clock.advance(offset)

    assert (await booking.fetch(booking.owner))["allowedActions"] == actions


async def test_decision_refunds_renter(server):
    booking = await create_dispute(server)

    await change_booking(server, booking, settle_dispute, 5000, 0)

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 5500}


async def test_decision_replaces_earning(server):
    booking = await create_dispute(server)

    await change_booking(server, booking, settle_dispute, 5000, 0)

    assert await list_ledger_amounts(server, booking) == [-12750, 8500, 12750]


async def test_decided_trip_is_counted_once(server):
    booking = await create_dispute(server)

    await change_booking(server, booking, settle_dispute, 0, 0)

    assert await server.fetch_one(select(Listing.trip_count)) == 1


async def test_decision_cancels_trip_that_never_began(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at)
    await change_booking(server, booking, mark_disputed)

    await change_booking(server, booking, settle_dispute, 15000, 0)

    assert (await booking.fetch())["state"] == "cancelled"
    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 16500}


async def test_award_is_credited_only_once_captured(server):
    booking = await create_dispute(server)
    server.gateway.inject_fault("capture", Fault.ERROR_AFTER_EFFECT)
    await change_booking(server, booking, settle_dispute, 0, 15000)
    assert 15000 not in await list_ledger_amounts(server, booking)

    await server.advance_clock(minutes=1)

    assert 15000 in await list_ledger_amounts(server, booking)
    assert get_gateway_amounts(server, booking) == {"captured": 31500}


async def test_award_is_charged_after_hold_lapsed(server):
    booking = await create_dispute(server)
    server.clock.advance(timedelta(days=8))

    await change_booking(server, booking, settle_dispute, 0, 15000)

    assert get_gateway_amounts(server, booking) == {"captured": 31500}


async def test_declined_award_is_given_up_after_14_days(server):
    booking = await create_dispute(server)
    server.gateway.decline_booking(booking.id)
    server.clock.advance(timedelta(days=8))
    await change_booking(server, booking, settle_dispute, 0, 15000)

    await server.advance_clock(days=13)
    assert (await booking.fetch())["depositState"] == "awarded"
    await server.advance_clock(days=1)

    assert (await booking.fetch())["depositState"] == "released"
    assert 15000 not in await list_ledger_amounts(server, booking)
