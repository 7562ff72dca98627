"""Creates payouts. The owner's row is locked from reading the balance until the debit commits."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from roadstead.core.context import Context
from roadstead.core.errors import ConflictError, InvalidFieldError
from roadstead.core.money import convert_to_minor_units, format_money
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.earnings.balances import Balance, list_balances
from roadstead.earnings.ledger import append_payout_entry
from roadstead.earnings.payout_accounts import sync_account
from roadstead.earnings.schemas import PayoutInput
from roadstead.earnings.tasks import SendPayout
from roadstead.models.ledger import LedgerReason
from roadstead.models.payout import Payout, PayoutState
from roadstead.models.user import User
from roadstead.outbox.service import enqueue_task
from roadstead.users.service import lock_user

MINIMUM_WITHDRAWAL_MAJOR_UNITS = 20
WITHDRAWAL_LIMIT = RateLimit("withdrawal", 60, timedelta(hours=1))


def get_minimum_withdrawal(currency: str) -> int:
    return convert_to_minor_units(MINIMUM_WITHDRAWAL_MAJOR_UNITS, currency)


async def find_pending_payout(context: Context, owner_id: UUID) -> Payout | None:
    return await context.session.scalar(
        select(Payout).where(Payout.owner_id == owner_id, Payout.state == PayoutState.PENDING)
    )


async def find_replayed_payout(
    context: Context, owner_id: UUID, idempotency_key: str | None
) -> Payout | None:
    if idempotency_key is None:
        return None
    return await context.session.scalar(
        select(Payout).where(Payout.owner_id == owner_id, Payout.idempotency_key == idempotency_key)
    )


def choose_balance(balances: list[Balance], currency: str | None) -> Balance:
    """Return the balance in `currency`, which may be omitted when only one balance has money."""
    candidates = [
        balance
        for balance in balances
        if balance.available > 0 and currency in (None, balance.currency)
    ]
    if not candidates:
        message = "You have nothing available to withdraw yet."
        raise InvalidFieldError("insufficient_balance", message, "amount")
    if len(candidates) > 1:
        raise InvalidFieldError("currency_required", "Choose a currency to withdraw.", "currency")
    return candidates[0]


def validate_amount(amount: int, balance: Balance) -> None:
    minimum = get_minimum_withdrawal(balance.currency)
    if amount < minimum:
        message = f"The smallest withdrawal is {format_money(minimum, balance.currency)}."
        raise InvalidFieldError("below_minimum", message, "amount")
    if amount > balance.available:
        message = f"You can withdraw up to {format_money(balance.available, balance.currency)}."
        raise InvalidFieldError("insufficient_balance", message, "amount")


async def start_payout(
    context: Context, owner: User, amount: int, currency: str, idempotency_key: str | None = None
) -> Payout:
    payout = Payout(
        id=uuid4(),
        owner_id=owner.id,
        idempotency_key=idempotency_key,
        amount=amount,
        currency=currency,
        state=PayoutState.PENDING,
        account_id=owner.payout_account_id,
        account_last_digits=owner.payout_account_last_digits,
        created_at=context.now,
    )
    context.session.add(payout)
    await append_payout_entry(context, payout, LedgerReason.WITHDRAWAL)
    await enqueue_task(context, SendPayout(payout_id=payout.id))
    return payout


async def withdraw_amount(
    context: Context, owner: User, withdrawal: PayoutInput, idempotency_key: str | None
) -> Payout:
    await check_rate_limit(context, WITHDRAWAL_LIMIT, owner.id)
    if owner.payout_account_id is None:
        await sync_account(context, owner)
    await lock_user(context, owner.id)
    if replayed := await find_replayed_payout(context, owner.id, idempotency_key):
        return replayed
    if owner.payout_account_id is None:
        raise ConflictError("payout_account_missing", "Link a payout account before you withdraw.")
    if pending := await find_pending_payout(context, owner.id):
        amount = format_money(pending.amount, pending.currency)
        message = f"Your payout of {amount} is still on its way. Withdraw again once it arrives."
        raise ConflictError("payout_pending", message)
    balance = choose_balance(await list_balances(context, owner.id), withdrawal.currency)
    validate_amount(withdrawal.amount, balance)
    return await start_payout(context, owner, withdrawal.amount, balance.currency, idempotency_key)


async def pay_out_balance(context: Context, owner_id: UUID) -> Payout | None:
    """Pay the whole available balance of one currency, with the minimum waived.

    Return None if the owner has no payout account, has a pending payout or has nothing available.
    """
    owner = await lock_user(context, owner_id)
    if owner.payout_account_id is None or await find_pending_payout(context, owner_id):
        return None
    for balance in await list_balances(context, owner_id):
        if balance.available > 0:
            return await start_payout(context, owner, balance.available, balance.currency)
    return None
