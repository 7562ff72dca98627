from dataclasses import asdict
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from roadstead.core.context import Context
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.core.sql import inline_constant
from roadstead.earnings.balances import Balance, list_balances
from roadstead.earnings.ledger import add_months, get_ledger_month
from roadstead.earnings.payouts import get_minimum_withdrawal
from roadstead.earnings.schemas import (
    EarningsBalance,
    EarningsOverview,
    MonthlyEarning,
    PayoutAccountSummary,
    PayoutPage,
    PayoutSummary,
)
from roadstead.models.ledger import LedgerMonth
from roadstead.models.payout import Payout, PayoutState
from roadstead.models.user import User

RECENT_MONTH_COUNT = 6
RECENT_PAYOUT_COUNT = 3

SELECT_MONTHLY_EARNINGS = (
    select(LedgerMonth.month, LedgerMonth.currency, LedgerMonth.earned.label("amount"))
    .where(LedgerMonth.owner_id == bindparam("owner_id"), LedgerMonth.month >= bindparam("since"))
    .order_by(LedgerMonth.month.desc(), LedgerMonth.currency)
)
SELECT_RECENT_PAYOUTS = (
    select(Payout)
    .where(Payout.owner_id == bindparam("owner_id"))
    # A pending payout is the newest, since none can be created until it settles.
    .order_by(Payout.created_at.desc(), Payout.settled_at.desc().nulls_first())
    .limit(inline_constant(RECENT_PAYOUT_COUNT))
)


async def list_monthly_earnings(
    context: Context, owner_id: UUID, since: date = date.min
) -> list[MonthlyEarning]:
    """Return the months that have ledger entries, newest first."""
    parameters = {"owner_id": owner_id, "since": since}
    rows = await context.session.execute(SELECT_MONTHLY_EARNINGS, parameters)
    return [MonthlyEarning.model_validate(row) for row in rows]


def build_balance(
    balance: Balance, months: list[date], earnings: list[MonthlyEarning]
) -> EarningsBalance:
    currency = balance.currency
    amounts = {item.month: item.amount for item in earnings if item.currency == currency}
    return EarningsBalance(
        **asdict(balance),
        minimum_withdrawal=get_minimum_withdrawal(currency),
        months=[
            MonthlyEarning(month=month, currency=currency, amount=amounts.get(month, 0))
            for month in months
        ],
        months_total=sum(amounts.values()),
    )


def build_payout_account(owner: User) -> PayoutAccountSummary | None:
    if owner.payout_account_id is None:
        return None
    return PayoutAccountSummary(last_digits=owner.payout_account_last_digits)


async def build_overview(context: Context, owner: User) -> EarningsOverview:
    first_month = add_months(get_ledger_month(context.now), 1 - RECENT_MONTH_COUNT)
    months = [add_months(first_month, offset) for offset in range(RECENT_MONTH_COUNT)]
    earnings = await list_monthly_earnings(context, owner.id, since=first_month)
    balances = await list_balances(context, owner.id)
    recent_payouts = await context.session.scalars(SELECT_RECENT_PAYOUTS, {"owner_id": owner.id})
    payouts = [PayoutSummary.model_validate(payout) for payout in recent_payouts]
    return EarningsOverview(
        balances=[build_balance(balance, months, earnings) for balance in balances],
        pending_payout=next((item for item in payouts if item.state == PayoutState.PENDING), None),
        payouts=payouts,
        payout_account=build_payout_account(owner),
    )


async def build_payout_page(context: Context, owner_id: UUID, page: PageParameters) -> PayoutPage:
    statement = select(Payout).where(Payout.owner_id == owner_id)
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, Payout.created_at, Payout.id, page
    )
    items = [PayoutSummary.model_validate(payout) for (payout,) in rows]
    return PayoutPage(items=items, next_cursor=next_cursor)
