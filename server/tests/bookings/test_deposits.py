from datetime import timedelta

import pytest

from dev.gateway import Fault
from roadstead.bookings.lifecycle import mark_disputed
from tests.factories.bookings import (
    CARD,
    DECLINED_CARD,
    create_confirmed_booking,
    get_gateway_amounts,
    list_ledger_amounts,
    list_notification_titles,
    move_clock_to,
)
from tests.support.lifecycle import change_booking, finish_trip, start_trip

LEAD_TIME = timedelta(hours=48)
TWO_WEEKS = {"start_date": "2027-03-02", "end_date": "2027-03-16"}


def get_held_amount(server, booking):
    return server.gateway.get_payment_record(booking.id).deposit_hold_amount


async def advance_days(server, day_count):
    for _ in range(day_count):
        await server.advance_clock(days=1)


async def create_booking_with_declined_deposit(server):
    booking = await create_confirmed_booking(server)
    server.gateway.decline_booking(booking.id)
    await move_clock_to(server, booking.starts_at - LEAD_TIME)
    return booking


async def replace_card(booking, card):
    return await booking.renter.client.put(f"{booking.url}/deposit-card", json={"card": card})


async def test_hold_that_outlasts_start_is_kept_at_confirmation(server):
    booking = await create_confirmed_booking(server, start_date="2027-03-07")

    assert get_held_amount(server, booking) == 20000


@pytest.mark.parametrize(
    ("seconds", "state", "held_amount"), [(-1, "scheduled", 0), (0, "held", 20000)]
)
async def test_deferred_hold_is_placed_48_hours_before_start(server, seconds, state, held_amount):
    booking = await create_confirmed_booking(server)

    await move_clock_to(server, booking.starts_at - LEAD_TIME + timedelta(seconds=seconds))

    assert (await booking.fetch())["depositState"] == state
    assert get_held_amount(server, booking) == held_amount


async def test_long_trip_has_exactly_one_hold_on_every_day(server):
    booking = await start_trip(server, **TWO_WEEKS)

    for _ in range(13):
        await server.advance_clock(days=1)
        assert get_held_amount(server, booking) == 20000


async def test_declined_renewal_is_not_shown_as_held(server):
    booking = await start_trip(server, **TWO_WEEKS)
    server.gateway.decline_booking(booking.id)

    await advance_days(server, 7)

    trip = await booking.fetch()
    assert (trip["state"], trip["depositState"]) == ("active", "declined")
    assert "replace_card" in trip["allowedActions"]


async def test_lapsed_hold_is_not_shown_as_held_before_the_job_runs(server):
    booking = await start_trip(server, **TWO_WEEKS)

    server.clock.advance(timedelta(days=7))

    assert (await booking.fetch())["depositState"] == "scheduled"


async def test_declined_hold_notifies_both_once(server):
    booking = await create_booking_with_declined_deposit(server)

    await server.advance_clock(hours=12)

    renter_titles = await list_notification_titles(server, booking.renter)
    owner_titles = await list_notification_titles(server, booking.owner)
    assert renter_titles.count("We need another card for your deposit") == 1
    assert owner_titles.count("Sofia’s deposit couldn’t be held") == 1


async def test_check_in_waits_for_hold(server):
    booking = await create_booking_with_declined_deposit(server)

    await move_clock_to(server, booking.starts_at - timedelta(hours=1))

    assert "check_in" not in (await booking.fetch())["allowedActions"]


async def test_replacement_card_opens_check_in(server):
    booking = await create_booking_with_declined_deposit(server)
    await move_clock_to(server, booking.starts_at - timedelta(hours=1))

    response = await replace_card(booking, CARD)

    assert "check_in" in response.json()["allowedActions"]


async def test_replacement_card_restores_hold(server):
    booking = await create_booking_with_declined_deposit(server)
    await move_clock_to(server, booking.starts_at - timedelta(hours=1))

    await replace_card(booking, CARD)

    assert get_held_amount(server, booking) == 20000


async def test_declined_replacement_card_is_refused(server):
    booking = await create_booking_with_declined_deposit(server)

    assert (await replace_card(booking, DECLINED_CARD)).status_code == 402


async def test_no_hold_at_start_is_late_cancellation_by_renter(server):
    booking = await create_booking_with_declined_deposit(server)

    await move_clock_to(server, booking.starts_at)

    trip = await booking.fetch()
    assert (trip["state"], trip["cancelledBy"]) == ("cancelled", "renter")
    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 9000}
    assert await list_ledger_amounts(server, booking) == [7500]


async def test_gateway_outage_at_start_cancels_nothing(server):
    booking = await create_confirmed_booking(server)
    server.gateway.inject_fault("authorize_deposit", Fault.ERROR_AFTER_EFFECT)
    await move_clock_to(server, booking.starts_at)

    await server.advance_clock(minutes=1)

    assert (await booking.fetch())["state"] == "confirmed"
    assert get_held_amount(server, booking) == 20000


@pytest.mark.parametrize(("seconds", "held_amount"), [(-1, 20000), (0, 0)])
async def test_hold_is_released_24_hours_after_completion(server, seconds, held_amount):
    booking = await finish_trip(server)

    await server.advance_clock(hours=24, seconds=seconds)

    assert get_held_amount(server, booking) == held_amount


async def test_dispute_keeps_hold_renewed(server):
    booking = await finish_trip(server)
    await change_booking(server, booking, mark_disputed)

    await advance_days(server, 8)

    assert get_held_amount(server, booking) == 20000


async def test_card_can_be_replaced_when_the_hold_lapses_between_start_and_check_in(server):
    # The first hold lapses on 8 March at 12:00 UTC, 21 hours after the start.
    booking = await create_confirmed_booking(server, start_date="2027-03-07")
    server.gateway.decline_booking(booking.id)
    await move_clock_to(server, booking.starts_at + timedelta(hours=22))

    response = await replace_card(booking, CARD)

    assert "check_in" in response.raise_for_status().json()["allowedActions"]


async def test_declined_hold_is_reported_in_the_trips_category(server):
    booking = await create_booking_with_declined_deposit(server)

    latest, *_ = (await booking.renter.client.get("/notifications")).json()["items"]

    assert latest["category"] == "trips"
