import pytest

from tests.factories.bookings import create_confirmed_booking
from tests.factories.handovers import create_completed_booking, report_problem
from tests.factories.users import create_user, suspend_user


async def list_past_trip_ids(user):
    response = await user.client.get("/bookings", params={"role": "renter", "segment": "past"})
    return [trip["id"] for trip in response.json()["items"]]


@pytest.fixture
async def booking(server):
    """A booking that has just completed, and whose renter is suspended."""
    booking = await create_completed_booking(server)
    await suspend_user(server, booking.renter)
    return booking


@pytest.mark.parametrize("path", ["", "/receipt", "/handovers", "/reviews"])
async def test_past_trip_stays_readable(server, booking, path):
    await server.advance_clock(days=2)

    response = await booking.renter.client.get(booking.url + path)

    assert response.status_code == 200


async def test_past_trip_stays_in_the_list(server, booking):
    await server.advance_clock(days=2)

    assert await list_past_trip_ids(booking.renter) == [str(booking.id)]


async def test_trip_can_be_reported_during_its_report_window(booking):
    assert (await report_problem(booking, booking.renter)).is_success


async def test_trip_stays_readable_after_its_cancellation(server):
    booking = await create_confirmed_booking(server)
    await suspend_user(server, booking.renter)

    await booking.renter.client.post(f"{booking.url}/cancel")

    assert (await booking.fetch())["state"] == "cancelled"


async def test_blocking_is_allowed(server):
    user, other_user = await create_user(server), await create_user(server)
    await suspend_user(server, user)

    response = await user.client.put(f"/me/blocks/{other_user.id}")

    assert response.is_success


async def test_abuse_report_is_allowed(server):
    user, other_user = await create_user(server), await create_user(server)
    await suspend_user(server, user)

    response = await user.client.post(
        "/reports", json={"userId": str(other_user.id), "reason": "other", "details": "Rude"}
    )

    assert response.is_success
