"""The only writer of the ledger.

Each function locks the owner's row, so callers lock the listing and the booking first.
"""

from datetime import UTC, date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from roadstead.core.context import Context
from roadstead.models.booking import Booking
from roadstead.models.ledger import LedgerEntry, LedgerEntryKind, LedgerMonth, LedgerReason
from roadstead.models.payout import Payout
from roadstead.realtime.schemas import EarningsChanged
from roadstead.realtime.service import publish_event
from roadstead.users.service import lock_user

EARNING_DELAY = timedelta(hours=48)


def get_ledger_month(instant: datetime) -> date:
    return instant.astimezone(UTC).date().replace(day=1)


def add_months(month: date, count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + count, 12)
    return date(year, month_index + 1, 1)


async def append_entry(context: Context, entry: LedgerEntry) -> None:
    await lock_user(context, entry.owner_id)
    entry.created_at = context.now
    context.session.add(entry)
    await add_to_month(context, entry)
    await publish_event(context, [entry.owner_id], EarningsChanged())


async def add_to_month(context: Context, entry: LedgerEntry) -> None:
    is_payout = entry.kind == LedgerEntryKind.PAYOUT
    statement = insert(LedgerMonth).values(
        owner_id=entry.owner_id,
        currency=entry.currency,
        month=get_ledger_month(entry.created_at),
        earned=0 if is_payout else entry.amount,
        withdrawn=-entry.amount if is_payout else 0,
    )
    await context.session.execute(
        statement.on_conflict_do_update(
            index_elements=[LedgerMonth.owner_id, LedgerMonth.currency, LedgerMonth.month],
            set_={
                "earned": LedgerMonth.earned + statement.excluded.earned,
                "withdrawn": LedgerMonth.withdrawn + statement.excluded.withdrawn,
            },
        )
    )


async def append_earning(
    context: Context,
    booking: Booking,
    amount: int,
    available_at: datetime,
    reason: LedgerReason = LedgerReason.TRIP,
    *,
    fee: int = 0,
) -> None:
    """Credit the owner with `amount`, which is net of `fee`. An `amount` of 0 appends nothing."""
    if amount == 0:
        return
    entry = LedgerEntry(
        owner_id=booking.owner_id,
        booking_id=booking.id,
        kind=LedgerEntryKind.EARNING,
        reason=reason,
        currency=booking.currency,
        amount=amount,
        fee=fee,
        available_at=available_at,
    )
    await append_entry(context, entry)


async def offset_earning(context: Context, booking: Booking) -> None:
    """Cancel out the trip's earning, if it has one, while the booking is disputed."""
    earning = await context.session.scalar(
        select(LedgerEntry).where(
            LedgerEntry.booking_id == booking.id, LedgerEntry.reason == LedgerReason.TRIP
        )
    )
    if earning is None:
        # No entry is due, but the amount in dispute has changed.
        await publish_event(context, [booking.owner_id], EarningsChanged())
        return
    offset = LedgerEntry(
        owner_id=booking.owner_id,
        booking_id=booking.id,
        kind=LedgerEntryKind.REFUND_ADJUST,
        reason=LedgerReason.DISPUTE_OFFSET,
        currency=booking.currency,
        amount=-earning.amount,
        fee=-earning.fee,
        # With the earning's own instant, the offset never reduces the available balance.
        available_at=earning.available_at,
    )
    await append_entry(context, offset)


async def append_payout_entry(context: Context, payout: Payout, reason: LedgerReason) -> None:
    """Debit `payout` for a WITHDRAWAL, and credit it back for a PAYOUT_REVERSAL."""
    entry = LedgerEntry(
        owner_id=payout.owner_id,
        payout_id=payout.id,
        kind=LedgerEntryKind.PAYOUT,
        reason=reason,
        currency=payout.currency,
        amount=-payout.amount if reason == LedgerReason.WITHDRAWAL else payout.amount,
        available_at=context.now,
    )
    await append_entry(context, entry)
