import asyncio
from datetime import timedelta

import pytest

from dev.gateway import Fault
from roadstead.bookings.jobs import JOBS
from tests.factories.bookings import (
    create_requested_booking,
    create_unpaid_booking,
    get_gateway_amounts,
    list_notification_titles,
)


@pytest.mark.parametrize(("seconds", "state"), [(1799, "requested"), (1800, "expired")])
async def test_unpaid_request_expires_after_30_minutes(server, seconds, state):
    booking = await create_unpaid_booking(server)

    await server.advance_clock(seconds=seconds)

    assert (await booking.fetch())["state"] == state
    assert await list_notification_titles(server, booking.owner) == []


@pytest.mark.parametrize(("seconds", "state"), [(-1, "requested"), (0, "expired")])
async def test_request_expires_24_hours_after_payment(server, seconds, state):
    booking = await create_unpaid_booking(server)
    await server.advance_clock(minutes=20)
    await booking.pay()

    await server.advance_clock(hours=24, seconds=seconds)

    assert (await booking.fetch())["state"] == state


async def test_expiry_releases_holds(server):
    booking = await create_requested_booking(server)

    await server.advance_clock(hours=24)

    assert get_gateway_amounts(server, booking) == {}


async def test_failed_release_is_retried(server):
    booking = await create_requested_booking(server)
    server.gateway.inject_fault("release", Fault.ERROR)
    await server.advance_clock(hours=24)
    assert get_gateway_amounts(server, booking) == {"authorized": 16500, "deposit_hold": 20000}

    await server.advance_clock(minutes=1)

    assert get_gateway_amounts(server, booking) == {}


async def test_concurrent_job_runs_notify_once(server):
    booking = await create_requested_booking(server)

    await asyncio.gather(server.advance_clock(hours=24), server.run_jobs())

    assert await list_notification_titles(server, booking.renter) == ["Your request expired"]


@pytest.mark.parametrize(("seconds", "reminder_count"), [(-1, 0), (0, 1)])
async def test_owner_is_reminded_once_4_hours_before_expiry(server, seconds, reminder_count):
    booking = await create_requested_booking(server)

    await server.advance_clock(hours=20, seconds=seconds)
    await server.run_jobs()

    titles = await list_notification_titles(server, booking.owner)
    assert titles.count("Sofia is still waiting") == reminder_count


async def test_owner_is_not_reminded_of_a_request_past_its_deadline(server):
    booking = await create_requested_booking(server)
    server.clock.advance(timedelta(hours=24))

    (reminder_job,) = (job for job in JOBS if job.name == "remind_owners")
    await reminder_job.run(server.runtime)

    assert await list_notification_titles(server, booking.owner) == ["Sofia wants to book"]
