from datetime import timedelta

import pytest

from tests.factories.bookings import (
    create_confirmed_booking,
    get_gateway_amounts,
    list_notification_titles,
    move_clock_to,
)


@pytest.fixture
async def booking(server):
    """A boat trip that starts in an hour, which the renter has proposed to cancel."""
    booking = await create_confirmed_booking(server, kind="boat")
    await move_clock_to(server, booking.starts_at - timedelta(hours=1))
    (await booking.renter.client.post(f"{booking.url}/weather-cancellation")).raise_for_status()
    return booking


async def agree(booking, user):
    return await user.client.post(f"{booking.url}/weather-cancellation/accept")


async def test_proposal_cancels_nothing(server, booking):
    trip = await booking.fetch(booking.owner)

    assert (trip["state"], trip["weatherProposedBy"]) == ("confirmed", "renter")


async def test_proposal_notifies_other_party(server, booking):
    titles = await list_notification_titles(server, booking.owner)

    assert "Sofia proposes cancelling for weather" in titles


async def test_agreement_refunds_all(server, booking):
    await agree(booking, booking.owner)

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 16500}


async def test_agreement_counts_against_nobody(server, booking):
    trip = (await agree(booking, booking.owner)).json()

    assert (trip["state"], trip["endReason"], trip["cancelledBy"]) == ("cancelled", "weather", None)


async def test_proposer_cannot_agree(booking):
    assert (await agree(booking, booking.renter)).json()["code"] == "own_proposal"


async def test_refusal_keeps_trip(server, booking):
    response = await booking.owner.client.delete(f"{booking.url}/weather-cancellation")

    assert (response.json()["state"], response.json()["weatherProposedBy"]) == ("confirmed", None)


async def test_refusal_notifies_proposer(server, booking):
    await booking.owner.client.delete(f"{booking.url}/weather-cancellation")

    assert "Daniel wants to go ahead" in await list_notification_titles(server, booking.renter)


async def test_withdrawn_proposal_cannot_be_accepted(booking):
    await booking.renter.client.delete(f"{booking.url}/weather-cancellation")

    assert (await agree(booking, booking.owner)).json()["code"] == "not_proposed"


async def test_vehicle_trip_has_no_weather_cancellation(server):
    booking = await create_confirmed_booking(server)

    response = await booking.renter.client.post(f"{booking.url}/weather-cancellation")

    assert (response.status_code, response.json()["code"]) == (409, "not_a_boat")
