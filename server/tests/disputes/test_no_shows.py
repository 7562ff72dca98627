from datetime import timedelta

import pytest

from tests.factories.bookings import list_notification_titles, load_booking, move_clock_to
from tests.factories.handovers import answer_dispute, create_starting_booking, decide_case


@pytest.fixture
async def no_show(server):
    booking = await create_starting_booking(server)
    await move_clock_to(server, booking.due_back_at + timedelta(hours=24))
    return booking


async def test_booking_stays_confirmed_until_24_hours_after_it_is_due_back(server):
    booking = await create_starting_booking(server)

    await move_clock_to(server, booking.due_back_at + timedelta(hours=24, seconds=-1))

    assert (await load_booking(server, booking.id)).state == "confirmed"


async def test_booking_without_check_in_is_disputed_as_a_no_show(no_show):
    dispute = (await no_show.renter.client.get(f"{no_show.url}/dispute")).json()

    assert (dispute["reason"], dispute["reporterRole"]) == ("no_show", None)


@pytest.mark.parametrize("role", ["renter", "owner"])
async def test_no_show_notifies_each_party(server, no_show, role):
    titles = await list_notification_titles(server, getattr(no_show, role))

    assert "Nobody checked in" in titles


async def test_no_show_waits_for_the_answers_of_both_parties(no_show):
    first = (await answer_dispute(no_show, no_show.renter)).json()
    second = (await answer_dispute(no_show, no_show.owner)).json()

    assert (first["isDecidable"], second["isDecidable"]) == (False, True)


async def test_decided_no_show_ends_as_cancelled(server, no_show):
    await server.advance_clock(hours=72)

    await decide_case(server, no_show, refund_subtotal=15000)

    assert (await load_booking(server, no_show.id)).state == "cancelled"
    assert server.gateway.get_payment_record(no_show.id).refunded_amount == 16500
