from datetime import timedelta

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError, IntegrityError

from roadstead.earnings.ledger import append_earning
from roadstead.models.ledger import LedgerEntry
from tests.factories.earnings import (
    create_earning,
    create_owner_with_balance,
    get_balance,
    get_earnings,
    post_payout,
)
from tests.factories.handovers import (
    answer_dispute,
    create_active_booking,
    create_completed_booking,
    create_disputed_booking,
    decide_case,
    report_problem,
)
from tests.factories.users import create_user


async def get_amounts(owner):
    balance = await get_balance(owner)
    return balance["available"], balance["pending"], balance["disputed"]


async def test_new_owner_has_no_balances(server):
    owner = await create_user(server)

    assert await get_earnings(owner) == {
        "balances": [],
        "payouts": [],
        "pendingPayout": None,
        "payoutAccount": None,
    }


async def test_earning_is_pending_until_48_hours_after_completion(server):
    booking = await create_completed_booking(server)

    await server.advance_clock(hours=48, seconds=-1)

    assert await get_amounts(booking.owner) == (0, 12750, 0)


async def test_earning_is_available_48_hours_after_completion(server):
    booking = await create_completed_booking(server)

    server.clock.advance(timedelta(hours=48))

    assert await get_amounts(booking.owner) == (12750, 0, 0)


async def test_balance_says_when_pending_earnings_become_available(server):
    owner = await create_user(server)
    await create_earning(server, owner, 1000, delay=timedelta(hours=5))
    await create_earning(server, owner, 2000, delay=timedelta(hours=48))

    balance = await get_balance(owner)

    assert balance["nextAvailableAt"] == "2027-03-01T17:00:00Z"
    assert balance["lastAvailableAt"] == "2027-03-03T12:00:00Z"


async def test_currencies_have_separate_balances(server):
    owner = await create_owner_with_balance(server, 30000)
    await create_earning(server, owner, 8500, currency="JPY")

    balances = (await get_earnings(owner))["balances"]

    assert [(item["currency"], item["available"]) for item in balances] == [
        ("JPY", 8500),
        ("USD", 30000),
    ]


async def test_disputed_earning_is_shown_apart(server):
    booking = await create_disputed_booking(server)

    assert await get_amounts(booking.owner) == (0, 0, 12750)
    assert (await get_balance(booking.owner))["nextAvailableAt"] is None


async def test_disputed_earning_does_not_become_available(server):
    booking = await create_disputed_booking(server)

    await server.advance_clock(hours=49)

    assert await get_amounts(booking.owner) == (0, 0, 12750)


async def test_trip_disputed_before_completion_is_shown_apart(server):
    booking = await create_active_booking(server)

    await report_problem(booking)

    assert await get_amounts(booking.owner) == (0, 0, 12750)


async def test_decision_credits_the_final_share(server):
    booking = await create_disputed_booking(server)
    await answer_dispute(booking)

    await decide_case(server, booking, refund_subtotal=5000)
    await server.advance_clock(hours=48)

    assert await get_amounts(booking.owner) == (8500, 0, 0)


async def test_monthly_totals_cover_the_last_six_months(server):
    owner = await create_user(server)
    for amount, days_until_next in [(111, 31), (222, 122), (333, 31), (444, 0)]:
        await create_earning(server, owner, amount)
        server.clock.advance(timedelta(days=days_until_next))

    balance = await get_balance(owner)

    assert [(item["month"], item["amount"]) for item in balance["months"]] == [
        ("2027-04-01", 222),
        ("2027-05-01", 0),
        ("2027-06-01", 0),
        ("2027-07-01", 0),
        ("2027-08-01", 333),
        ("2027-09-01", 444),
    ]
    assert (balance["monthsTotal"], balance["available"]) == (999, 1110)


async def test_withdrawal_leaves_the_monthly_total(server):
    owner = await create_owner_with_balance(server, 30000)

    await post_payout(owner, 12000)

    assert (await get_balance(owner))["monthsTotal"] == 30000


async def test_trip_is_credited_only_once(server):
    booking = await create_earning(server, await create_user(server), 1000)

    with pytest.raises(IntegrityError):
        async with server.runtime.begin() as context:
            await append_earning(context, booking, 1000, context.now)


@pytest.mark.parametrize("statement", [update(LedgerEntry).values(amount=1), delete(LedgerEntry)])
async def test_ledger_is_append_only(server, statement):
    await create_owner_with_balance(server)

    with pytest.raises(DBAPIError, match="is not allowed"):
        await server.execute(statement)
