import asyncio

import pytest

from tests.factories.bookings import create_unpaid_booking


@pytest.fixture
async def stalled_booking(server, monkeypatch):
    """A booking with more payments in flight than the pool has connections."""
    booking = await create_unpaid_booking(server)
    is_called, can_answer = asyncio.Event(), asyncio.Event()

    async def stall_call(_card):
        is_called.set()
        await can_answer.wait()
        raise ConnectionError

    monkeypatch.setattr(server.gateway, "create_payment_method", stall_call)
    server.runtime.settings.gateway_timeout_seconds = 60
    payment_count = server.runtime.settings.database_pool_size + 1
    payments = asyncio.gather(*(booking.pay() for _ in range(payment_count)))
    await is_called.wait()
    yield booking
    can_answer.set()
    await payments


async def test_stalled_gateway_leaves_connections_for_other_requests(stalled_booking):
    booking = await asyncio.wait_for(stalled_booking.fetch(), 5)

    assert booking["state"] == "requested"


async def test_payment_that_waits_too_long_for_the_gateway_is_a_503(server, stalled_booking):
    server.runtime.settings.database_pool_timeout_seconds = 0.01

    response = await stalled_booking.pay()

    assert (response.status_code, response.json()["code"]) == (503, "gateway_unavailable")
