import asyncio
from datetime import timedelta
from unittest.mock import ANY

import pytest
from sqlalchemy import update

from roadstead.earnings.payouts import pay_out_balance
from roadstead.models.user import User
from tests.factories.earnings import (
    create_earning,
    create_owner_with_balance,
    get_balance,
    get_earnings,
    post_payout,
)
from tests.factories.users import create_user


def get_refusal(response):
    return response.status_code, response.json()["code"]


async def test_partial_withdrawal_creates_a_pending_payout(server):
    owner = await create_owner_with_balance(server, 30000)

    response = await post_payout(owner, 12000)

    earnings = await get_earnings(owner)
    assert response.status_code == 201
    assert (response.json()["amount"], response.json()["state"]) == (12000, "pending")
    assert earnings["pendingPayout"] == {**response.json(), "providerRef": ANY}


async def test_partial_withdrawal_is_debited_at_once(server):
    owner = await create_owner_with_balance(server, 30000)

    await post_payout(owner, 12000)

    earnings = await get_earnings(owner)
    assert earnings["balances"][0]["available"] == 18000


@pytest.mark.parametrize(("currency", "amount"), [("USD", 2000), ("JPY", 20), ("KWD", 20000)])
async def test_20_currency_units_can_be_withdrawn(server, currency, amount):
    owner = await create_owner_with_balance(server, 30000, currency)

    assert (await post_payout(owner, amount)).status_code == 201


@pytest.mark.parametrize(("currency", "amount"), [("USD", 1999), ("JPY", 19), ("KWD", 19999)])
async def test_less_than_20_currency_units_is_refused(server, currency, amount):
    owner = await create_owner_with_balance(server, 30000, currency)

    assert get_refusal(await post_payout(owner, amount)) == (422, "below_minimum")


async def test_whole_balance_can_be_withdrawn(server):
    owner = await create_owner_with_balance(server, 30000)

    await post_payout(owner, 30000)

    assert (await get_balance(owner))["available"] == 0


async def test_one_cent_above_the_available_balance_is_refused(server):
    owner = await create_owner_with_balance(server, 30000)
    await create_earning(server, owner, 5000, delay=timedelta(hours=1))

    response = await post_payout(owner, 30001)

    assert get_refusal(response) == (422, "insufficient_balance")
    assert response.json()["fields"] == {"amount": "You can withdraw up to $300.00."}


@pytest.mark.parametrize("amount", [-2000, 2000.5, "20,00", None, 10**19])
async def test_malformed_amount_is_refused(server, amount):
    owner = await create_owner_with_balance(server)

    assert get_refusal(await post_payout(owner, amount)) == (422, "invalid_input")


async def test_pending_payout_blocks_a_withdrawal_in_any_currency(server):
    owner = await create_owner_with_balance(server, 30000)
    await create_earning(server, owner, 30000, currency="EUR")
    await post_payout(owner, 12000, currency="USD")

    assert get_refusal(await post_payout(owner, 2000, currency="EUR")) == (409, "payout_pending")


async def test_currency_is_required_with_two_balances(server):
    owner = await create_owner_with_balance(server, 30000)
    await create_earning(server, owner, 30000, currency="EUR")

    assert get_refusal(await post_payout(owner, 2000)) == (422, "currency_required")


async def test_balance_in_one_currency_does_not_cover_another(server):
    owner = await create_owner_with_balance(server, 30000)

    response = await post_payout(owner, 2000, currency="EUR")

    assert get_refusal(response) == (422, "insufficient_balance")


async def test_withdrawal_needs_a_payout_account(server):
    owner = await create_user(server)
    await create_earning(server, owner, 30000)

    assert get_refusal(await post_payout(owner, 12000)) == (409, "payout_account_missing")


async def test_withdrawal_finds_an_account_that_was_linked_but_not_synced(server):
    owner = await create_user(server)
    await create_earning(server, owner, 30000)
    server.gateway.link_payout_account(owner.id, "7788")

    response = await post_payout(owner, 12000)

    assert response.json()["accountLastDigits"] == "7788"


async def test_parallel_withdrawals_create_one_payout_per_owner(server):
    owners = [await create_owner_with_balance(server, 30000) for _ in range(4)]

    responses = await asyncio.gather(*(post_payout(owner, 20000) for owner in owners * 2))

    assert sorted(response.status_code for response in responses) == [201] * 4 + [409] * 4
    assert [(await get_balance(owner))["available"] for owner in owners] == [10000] * 4
    assert len(server.gateway.list_payouts()) == 4


async def test_parallel_replays_return_the_same_payout(server):
    owner = await create_owner_with_balance(server, 30000)

    responses = await asyncio.gather(*(post_payout(owner, 12000, "key-1") for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert (await get_balance(owner))["available"] == 18000


async def test_replay_after_settlement_pays_nothing_more(server):
    owner = await create_owner_with_balance(server, 30000)
    await post_payout(owner, 12000, "key-1")
    await server.advance_clock(hours=24)

    response = await post_payout(owner, 12000, "key-1")

    assert response.json()["state"] == "paid"
    assert (await get_balance(owner))["available"] == 18000


async def test_idempotency_keys_are_separate_per_owner(server):
    first_owner, second_owner = [await create_owner_with_balance(server) for _ in range(2)]
    await post_payout(first_owner, 12000, "key-1")

    assert (await post_payout(second_owner, 5000, "key-1")).json()["amount"] == 5000


async def test_suspended_owner_can_withdraw(server):
    owner = await create_owner_with_balance(server)
    await server.execute(update(User).values(suspended_at=server.clock.get_current_time()))

    assert (await post_payout(owner, 12000)).status_code == 201


async def test_pay_out_balance_waives_the_minimum(server):
    owner = await create_owner_with_balance(server, 500)

    async with server.runtime.begin() as context:
        await pay_out_balance(context, owner.id)

    assert [payout.amount for payout in server.gateway.list_payouts()] == [500]


async def test_pay_out_balance_waits_for_a_pending_payout(server):
    owner = await create_owner_with_balance(server, 30000)
    await post_payout(owner, 12000)

    async with server.runtime.begin() as context:
        assert await pay_out_balance(context, owner.id) is None
