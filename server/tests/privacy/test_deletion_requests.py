import asyncio
from datetime import date, timedelta

from sqlalchemy import select

from roadstead.models.listing import Listing
from tests.factories.bookings import (
    create_confirmed_booking,
    create_renter,
    create_requested_booking,
    get_gateway_amounts,
    list_notification_titles,
    post_booking,
)
from tests.factories.earnings import create_earning
from tests.factories.listings import create_listing
from tests.factories.users import create_user
from tests.support.server import START_TIME

# The clock starts on 1 March, so day 25 is 26 March.
LATE_DATES = {"start_date": date(2027, 3, 24), "end_date": date(2027, 3, 27)}


async def request_deletion(user):
    return (await user.client.post("/me/deletion")).raise_for_status().json()


async def get_status(user):
    return (await user.client.get("/me/deletion")).raise_for_status().json()


async def test_request_is_recorded_with_a_30_day_deadline(server):
    status = await request_deletion(await create_user(server))

    assert (status["requestedAt"], status["deadline"]) == (
        "2027-03-01T12:00:00Z",
        "2027-03-31T12:00:00Z",
    )


async def test_repeated_request_keeps_the_first_deadline(server):
    user = await create_user(server)
    await request_deletion(user)
    server.clock.advance(timedelta(days=2))

    assert (await request_deletion(user))["deadline"] == "2027-03-31T12:00:00Z"


async def test_suspended_user_can_request_deletion(server):
    user = await create_user(server, suspended_at=START_TIME)

    assert (await request_deletion(user))["requestedAt"] == "2027-03-01T12:00:00Z"


async def test_request_pauses_listings(server):
    owner = await create_user(server)
    await create_listing(server, owner)

    await request_deletion(owner)

    assert await server.fetch_all(select(Listing.state)) == ["paused"]


async def test_request_releases_the_holds_of_open_requests(server):
    booking = await create_requested_booking(server)

    await request_deletion(booking.owner)

    assert get_gateway_amounts(server, booking) == {}


async def test_request_refuses_new_bookings(server):
    listing = await create_listing(server, await create_user(server))
    renter = await create_renter(server)
    await request_deletion(renter)

    assert (await post_booking(renter, listing)).json()["code"] == "deletion_requested"


async def test_preview_names_the_refund_of_a_trip_that_ends_after_day_25(server):
    booking = await create_confirmed_booking(server, **LATE_DATES)

    status = await get_status(booking.renter)

    assert [(trip["bookingId"], trip["refund"]) for trip in status["cancelledTrips"]] == [
        (str(booking.id), 16500)
    ]


async def test_preview_changes_nothing(server):
    booking = await create_confirmed_booking(server, **LATE_DATES)

    await get_status(booking.renter)

    assert (await booking.fetch())["state"] == "confirmed"


async def test_trip_that_ends_after_day_25_is_cancelled_and_refunded(server):
    booking = await create_confirmed_booking(server, **LATE_DATES)

    await request_deletion(booking.owner)

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 16500}


async def test_earlier_trip_goes_ahead_and_delays_the_closure(server):
    booking = await create_confirmed_booking(server)

    status = await request_deletion(booking.renter)

    assert ((await booking.fetch())["state"], status["blockers"]) == ("confirmed", ["open_trip"])


async def test_balance_without_a_payout_account_is_named(server):
    owner = await create_user(server)
    await create_earning(server, owner, 500)
    server.clock.advance(timedelta(days=2))

    status = await get_status(owner)

    assert (status["owedAmounts"], status["blockers"]) == (
        [{"currency": "USD", "amount": 500}],
        ["missing_payout_account"],
    )


async def test_withdrawn_request_closes_nothing(server):
    user = await create_user(server)
    await request_deletion(user)

    await user.client.delete("/me/deletion")
    await server.advance_clock(days=31)

    assert (await user.client.get("/me")).json()["deletionRequestedAt"] is None


async def test_simultaneous_requests_notify_once(server):
    user = await create_user(server)

    await asyncio.gather(*(request_deletion(user) for _ in range(5)))

    assert await list_notification_titles(server, user) == ["We have your deletion request"]
