from datetime import timedelta

from tests.factories.bookings import create_confirmed_booking, move_clock_to
from tests.factories.earnings import create_earning, create_owner_with_balance, post_payout
from tests.factories.handovers import (
    answer_dispute,
    create_completed_booking,
    create_disputed_booking,
    decide_case,
)
from tests.factories.users import create_user


async def list_trips(owner, **parameters):
    return (await owner.client.get("/earnings/trips", params=parameters)).raise_for_status().json()


async def list_figures(owner):
    names = ("gross", "fee", "depositAward", "net", "status")
    return [tuple(item[name] for name in names) for item in (await list_trips(owner))["items"]]


async def test_completed_trip_has_gross_fee_and_net(server):
    booking = await create_completed_booking(server)

    assert await list_figures(booking.owner) == [(15000, 2250, 0, 12750, "pending")]


async def test_late_cancellation_has_no_fee(server):
    booking = await create_confirmed_booking(server)
    await move_clock_to(server, booking.starts_at - timedelta(hours=1))

    await booking.renter.client.post(f"{booking.url}/cancel")

    assert await list_figures(booking.owner) == [(7500, 0, 0, 7500, "pending")]


async def test_disputed_trip_shows_the_amount_at_stake(server):
    booking = await create_disputed_booking(server)

    assert await list_figures(booking.owner) == [(15000, 2250, 0, 12750, "disputed")]


async def test_decided_trip_is_one_row_with_the_final_figures(server):
    booking = await create_disputed_booking(server)
    await answer_dispute(booking)

    await decide_case(server, booking, refund_subtotal=5000, deposit_award=3000)
    await server.advance_clock(hours=48)

    assert await list_figures(booking.owner) == [(10000, 1500, 3000, 11500, "available")]


async def test_payouts_are_not_trips(server):
    owner = await create_owner_with_balance(server, 30000)

    await post_payout(owner, 12000)

    assert await list_figures(owner) == [(30000, 0, 0, 30000, "available")]


async def test_trips_are_paged_newest_first(server):
    owner = await create_user(server)
    for amount in (100, 200, 300):
        await create_earning(server, owner, amount)
        server.clock.advance(timedelta(hours=1))

    first_page = await list_trips(owner, limit=2)
    second_page = await list_trips(owner, cursor=first_page["nextCursor"])

    assert [item["net"] for item in first_page["items"]] == [300, 200]
    assert [item["net"] for item in second_page["items"]] == [100]


async def test_renter_does_not_see_the_owners_earning(server):
    booking = await create_completed_booking(server)

    assert await list_figures(booking.renter) == []
