import asyncio
from datetime import date

import pytest
from sqlalchemy import select, update

from roadstead.models.booking import Booking
from roadstead.models.listing import Listing
from roadstead.models.user import User
from tests.factories.bookings import (
    CARD,
    create_confirmed_booking,
    create_renter,
    create_requested_booking,
    create_unpaid_booking,
    post_booking,
)
from tests.factories.listings import create_listing
from tests.factories.users import create_user, suspend_user
from tests.support.server import START_TIME


@pytest.fixture
async def owner(server):
    return await create_user(server, is_owner=True)


@pytest.fixture
async def listing(server, owner):
    return await create_listing(server, owner)


def get_refusal(response):
    return response.status_code, response.json()["code"]


async def test_booking_is_requested_from_creation(server, listing):
    response = await post_booking(await create_user(server), listing)

    booking = response.json()
    assert (response.status_code, booking["state"]) == (201, "requested")
    assert (booking["subtotal"], booking["serviceFee"], booking["total"]) == (15000, 1500, 16500)
    assert booking["allowedActions"] == ["pay", "withdraw"]


async def test_stale_expected_total_creates_nothing(server, listing):
    response = await post_booking(await create_user(server), listing, expected_total=100)

    assert get_refusal(response) == (409, "price_changed")
    assert await server.fetch_all(select(Booking)) == []


async def test_concurrent_replays_create_one_booking(server, listing):
    renter = await create_user(server)
    headers = {"Idempotency-Key": "first"}

    responses = await asyncio.gather(
        *(post_booking(renter, listing, headers=headers) for _ in range(5))
    )

    stored_id = await server.fetch_one(select(Booking.id))
    assert {response.json()["id"] for response in responses} == {str(stored_id)}


async def test_replay_returns_booking_that_has_taken_the_dates(server, owner):
    listing = await create_listing(server, owner, instant_book=True)
    renter = await create_user(server)
    headers = {"Idempotency-Key": "first"}
    booking_id = (await post_booking(renter, listing, headers=headers)).json()["id"]
    await renter.client.post(f"/bookings/{booking_id}/pay", json={"card": CARD})

    replayed = (await post_booking(renter, listing, headers=headers)).json()

    assert (replayed["id"], replayed["state"]) == (booking_id, "confirmed")


async def test_one_day_booking_blocks_trip_around_it_only(server):
    day = date(2027, 5, 15)
    booking = await create_confirmed_booking(server, start_date=day, end_date=day)
    renter = await create_user(server)

    around = await post_booking(renter, booking.listing, "2027-05-14", "2027-05-17")
    after = await post_booking(renter, booking.listing, "2027-05-16", "2027-05-17", 5500)

    assert get_refusal(around) == (409, "dates_unavailable")
    assert after.status_code == 201


async def test_request_occupies_no_dates(server):
    booking = await create_requested_booking(server)

    response = await post_booking(await create_user(server), booking.listing)

    assert response.status_code == 201


async def test_owner_cannot_book_own_listing(owner, listing):
    assert get_refusal(await post_booking(owner, listing)) == (409, "own_listing")


async def test_boat_without_skipper_needs_boating_licence(server, owner):
    boat = await create_listing(server, owner, kind="boat")

    response = await post_booking(await create_user(server), boat)

    assert get_refusal(response) == (422, "boating_licence_required")


async def test_boat_with_skipper_needs_no_boating_licence(server, owner):
    boat = await create_listing(server, owner, kind="boat", needs_skipper=True)

    response = await post_booking(await create_user(server), boat)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("columns", "refusal"),
    [
        ({"licence_status": "rejected"}, (422, "driving_licence_required")),
        ({"birth_date": None}, (403, "profile_incomplete")),
        ({"suspended_at": START_TIME}, (403, "account_suspended")),
        ({"deletion_requested_at": START_TIME}, (409, "deletion_requested")),
    ],
)
async def test_ineligible_renter_is_refused(server, listing, columns, refusal):
    renter = await create_renter(server)
    await server.execute(update(User).where(User.id == renter.id).values(**columns))

    assert get_refusal(await post_booking(renter, listing)) == refusal


async def test_suspended_owner_takes_no_bookings(server, owner, listing):
    await suspend_user(server, owner)

    response = await post_booking(await create_user(server), listing)

    assert get_refusal(response) == (409, "listing_unavailable")


async def test_blocked_renter_is_refused(server, owner, listing):
    renter = await create_user(server)
    await owner.client.put(f"/me/blocks/{renter.id}")

    assert get_refusal(await post_booking(renter, listing)) == (403, "user_blocked")


async def test_booking_keeps_snapshot_of_listing(server):
    booking = await create_confirmed_booking(server)

    await server.execute(
        update(Listing).values(daily_price=9900, deposit_amount=1, rules="New", address_text="New")
    )

    trip = await booking.fetch()
    assert (trip["dailyPrice"], trip["depositAmount"]) == (5000, 20000)
    assert (trip["rules"], trip["addressText"]) == ("No smoking.", "100 Biscayne Boulevard, Miami")


async def test_owner_cannot_see_unpaid_request(server):
    booking = await create_unpaid_booking(server)

    detail = await booking.owner.client.get(booking.url)
    page = await booking.owner.client.get("/bookings?role=owner&segment=pending")

    assert (detail.status_code, page.json()["items"]) == (404, [])
