"""Payout accounts and past payouts. owner@example.com is left with 300.00 available."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from dev.gateway import StandInGateway
from dev.seed.context import SeedContext
from roadstead.earnings.jobs import poll_payouts
from roadstead.earnings.payout_accounts import sync_account
from roadstead.earnings.payouts import start_payout
from roadstead.models.ledger import LedgerEntry
from roadstead.users.service import get_user

KEPT_BALANCE = 30000
SETTLEMENT_TIME = timedelta(hours=25)
PAYOUT_AGES = [timedelta(days=96), timedelta(days=47), timedelta(days=2)]
ACCOUNT_DIGITS = {"daniel": "4821", "marta": "7310", "ivan": "5562"}


async def pay_out_earnings(seed: SeedContext, owner_id: UUID) -> None:
    """Withdraw all but KEPT_BALANCE of what was available at the seed clock's time."""
    async with seed.runtime.begin() as context:
        # Not `list_balances`, whose monthly sums already hold the later trips.
        balances = await context.session.execute(
            select(LedgerEntry.currency, func.sum(LedgerEntry.amount))
            .where(LedgerEntry.owner_id == owner_id, LedgerEntry.available_at <= context.now)
            .group_by(LedgerEntry.currency)
        )
        currency, available = balances.first() or ("", 0)
        if available > KEPT_BALANCE:
            owner = await get_user(context, owner_id)
            await start_payout(context, owner, int(available) - KEPT_BALANCE, currency)


async def seed_earnings(seed: SeedContext) -> None:
    gateway = seed.runtime.adapters.gateway
    assert isinstance(gateway, StandInGateway)
    for name, last_digits in ACCOUNT_DIGITS.items():
        gateway.link_payout_account(seed.user_ids[name], last_digits)
        async with seed.runtime.begin() as context:
            await sync_account(context, await get_user(context, seed.user_ids[name]))
    for age in PAYOUT_AGES:
        seed.clock.set_time(seed.started_at - age)
        for name in ACCOUNT_DIGITS:
            await pay_out_earnings(seed, seed.user_ids[name])
        seed.clock.advance(SETTLEMENT_TIME)
        await poll_payouts(seed.runtime)
