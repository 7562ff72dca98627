import asyncio

import pytest

from dev.gateway import Fault
from roadstead.core.payment_gateway import PayoutStatus
from roadstead.earnings.settlement import apply_payout_status, lock_payout
from tests.factories.bookings import list_notification_titles
from tests.factories.earnings import (
    create_owner_with_balance,
    get_earnings,
    link_payout_account,
    post_payout,
)
from tests.factories.users import create_user


@pytest.fixture
async def owner(server):
    return await create_owner_with_balance(server, 30000)


async def get_state_and_balance(owner):
    earnings = await get_earnings(owner)
    return earnings["payouts"][0]["state"], earnings["balances"][0]["available"]


async def test_payout_stays_pending_until_the_gateway_settles_it(server, owner):
    await post_payout(owner, 20000)

    await server.advance_clock(hours=23)

    assert await get_state_and_balance(owner) == ("pending", 10000)


async def test_settled_payout_is_paid(server, owner):
    await post_payout(owner, 20000)

    await server.advance_clock(hours=24)

    assert await get_state_and_balance(owner) == ("paid", 10000)


async def test_settled_payout_notifies_the_owner(server, owner):
    await post_payout(owner, 20000)

    await server.advance_clock(hours=24)

    assert await list_notification_titles(server, owner) == ["$200.00 has been paid out"]


async def test_owner_can_withdraw_again_after_settlement(server, owner):
    await post_payout(owner, 20000)
    await server.advance_clock(hours=24)

    await post_payout(owner, 10000)

    assert await get_state_and_balance(owner) == ("pending", 0)


async def test_failed_payout_returns_to_the_balance(server, owner):
    await post_payout(owner, 20000)

    server.gateway.fail_payout(server.gateway.list_payouts()[0].reference)
    await server.advance_clock(minutes=5)

    assert await get_state_and_balance(owner) == ("failed", 30000)
    assert await list_notification_titles(server, owner) == [
        "Your payout of $200.00 didn’t go through"
    ]


async def test_failure_that_arrives_twice_is_reversed_once(server, owner):
    payout_id = (await post_payout(owner, 20000)).json()["id"]

    async def record_failure():
        async with server.runtime.begin() as context:
            payout = await lock_payout(context, payout_id)
            await apply_payout_status(context, payout, PayoutStatus.FAILED)

    await asyncio.gather(record_failure(), record_failure())

    assert await get_state_and_balance(owner) == ("failed", 30000)


async def test_refused_payout_fails_at_once(server, owner):
    server.gateway.inject_fault("create_payout", Fault.REFUSE)

    await post_payout(owner, 20000)

    assert await get_state_and_balance(owner) == ("failed", 30000)


@pytest.mark.parametrize("fault", [Fault.ERROR, Fault.ERROR_AFTER_EFFECT])
async def test_payout_with_an_unknown_result_is_sent_exactly_once(server, owner, fault):
    server.gateway.inject_fault("create_payout", fault)
    await post_payout(owner, 20000)

    await server.advance_clock(minutes=1)

    assert [payout.amount for payout in server.gateway.list_payouts()] == [20000]
    assert await get_state_and_balance(owner) == ("pending", 10000)


async def test_failed_poll_is_repeated(server, owner):
    await post_payout(owner, 20000)
    server.gateway.inject_fault("get_payout_status", Fault.ERROR)
    await server.advance_clock(hours=24)

    await server.run_jobs()

    assert await get_state_and_balance(owner) == ("paid", 10000)


async def test_payout_list_is_paged_newest_first(server, owner):
    for amount in (2001, 2002, 2003):
        await post_payout(owner, amount)
        await server.advance_clock(hours=24)

    first_page = (await owner.client.get("/payouts", params={"limit": 2})).json()
    cursor = {"cursor": first_page["nextCursor"]}
    second_page = (await owner.client.get("/payouts", params=cursor)).json()

    assert [item["amount"] for item in first_page["items"]] == [2003, 2002]
    assert [item["amount"] for item in second_page["items"]] == [2001]


async def test_payout_list_holds_only_own_payouts(server, owner):
    await post_payout(owner, 20000)
    stranger = await create_user(server)

    assert (await stranger.client.get("/payouts")).json()["items"] == []


async def test_setup_link_is_the_gateways_page(server, owner):
    response = await owner.client.post("/payout-account/link")

    token = response.json()["url"].rpartition("/")[2]
    assert server.gateway.find_link_user_id(token) == owner.id


async def test_replacing_the_account_leaves_earlier_payouts(server, owner):
    await post_payout(owner, 20000)

    await link_payout_account(server, owner, "9900")

    earnings = await get_earnings(owner)
    assert earnings["payoutAccount"] == {"lastDigits": "9900"}
    assert earnings["payouts"][0]["accountLastDigits"] == "4821"
