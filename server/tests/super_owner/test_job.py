import asyncio
from datetime import timedelta

import pytest

from roadstead.super_owner import service
from tests.factories.bookings import (
    create_confirmed_booking,
    create_requested_booking,
    list_notification_titles,
)
from tests.factories.earnings import insert_bookings
from tests.factories.super_owners import create_qualifying_owner, get_progress
from tests.factories.users import create_user

NEVER_CONFIRMED = {"state": "expired", "confirmed_at": None, "completed_at": None}


async def has_badge(owner):
    return (await get_progress(owner))["superOwner"]


async def test_job_puts_the_badge_on_the_owners_listing(server):
    owner, listing = await create_qualifying_owner(server)

    await server.run_jobs()

    detail = (await owner.client.get(f"/listings/{listing.id}")).json()
    assert (detail["owner"]["superOwner"], detail["owner"]["answerRate"]) == (True, 1)


async def test_nine_trips_get_no_badge(server):
    owner, _ = await create_qualifying_owner(server, trip_count=9)

    await server.run_jobs()

    assert not await has_badge(owner)


async def test_badge_waits_for_the_next_daily_run(server):
    await server.run_jobs()
    owner, _ = await create_qualifying_owner(server)

    await server.advance_clock(hours=1)

    progress = await get_progress(owner)
    assert (progress["qualifies"], progress["superOwner"]) == (True, False)


@pytest.mark.parametrize(("days", "expected"), [(365, True), (366, False)])
async def test_trips_count_for_twelve_months(server, days, expected):
    owner, _ = await create_qualifying_owner(server, super_owner=True)

    await server.advance_clock(days=days)

    assert await has_badge(owner) is expected


async def test_revocation_is_announced(server):
    owner, _ = await create_qualifying_owner(server, trip_count=9, super_owner=True)

    await server.run_jobs()

    assert await list_notification_titles(server, owner) == [
        "Your super owner badge has been removed"
    ]


async def test_overlapping_runs_announce_a_grant_once(server):
    owner, _ = await create_qualifying_owner(server)

    await asyncio.gather(*(service.recalculate_super_owners(server.runtime) for _ in range(3)))
    await server.run_jobs()

    assert await list_notification_titles(server, owner) == ["You’re a super owner"]


async def test_job_reaches_every_batch(server, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    owners = [(await create_qualifying_owner(server))[0] for _ in range(3)]

    await server.run_jobs()

    assert [await has_badge(owner) for owner in owners] == [True, True, True]


@pytest.mark.parametrize(("party", "expected"), [("owner", 0.1), ("renter", 0)])
async def test_only_the_owners_cancellations_count(server, party, expected):
    owner, listing = await create_qualifying_owner(server, trip_count=9)
    booking = await create_confirmed_booking(server, owner=owner, listing=listing)

    await getattr(booking, party).client.post(f"{booking.url}/cancel")

    assert (await get_progress(owner))["cancellationRate"]["value"] == expected


async def test_expired_request_counts_as_unanswered(server):
    owner, listing = await create_qualifying_owner(server, trip_count=9)
    await create_requested_booking(server, owner=owner, listing=listing)

    await server.advance_clock(hours=24)

    assert (await get_progress(owner))["answerRate"]["value"] == 0.9


async def test_decline_counts_as_an_answer(server):
    booking = await create_requested_booking(server)

    await booking.owner.client.post(f"{booking.url}/decline")

    assert (await get_progress(booking.owner))["answerRate"]["value"] == 1


@pytest.mark.parametrize("outcome", ["instant", "unpaid", "withdrawn", "auto_declined", None])
async def test_other_requests_are_not_counted(server, outcome):
    owner, listing = await create_qualifying_owner(server)

    await insert_bookings(server, listing, 5, request_outcome=outcome, **NEVER_CONFIRMED)

    assert (await get_progress(owner))["answerRate"]["value"] == 1


async def test_requests_older_than_twelve_months_are_not_counted(server):
    owner, listing = await create_qualifying_owner(server)
    paid_at = server.clock.get_current_time() - timedelta(days=366)

    await insert_bookings(
        server, listing, 5, request_outcome="unanswered", paid_at=paid_at, **NEVER_CONFIRMED
    )

    assert (await get_progress(owner))["answerRate"]["value"] == 1


async def test_progress_of_a_new_owner(server):
    owner = await create_user(server)

    assert await get_progress(owner) == {
        "superOwner": False,
        "qualifies": False,
        "trips": {"value": 0, "threshold": 10, "isMet": False},
        "rating": {"value": None, "threshold": 4.8, "isMet": False},
        "cancellationRate": {"value": None, "threshold": 0.01, "isMet": True},
        "answerRate": {"value": None, "threshold": 0.9, "isMet": True},
    }
