from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, SQLColumnExpression, bindparam, func, null, select, union_all

from roadstead.core.context import Context
from roadstead.core.sql import inline_constant
from roadstead.models.booking import Booking, BookingState
from roadstead.models.ledger import LedgerEntry, LedgerMonth


@dataclass(frozen=True)
class Balance:
    currency: str
    available: int
    pending: int
    # What the owner's disputed bookings would earn. It is in neither balance.
    disputed: int
    # When the first and the last part of `pending` become available.
    next_available_at: datetime | None
    last_available_at: datetime | None


def sum_amounts(amounts: SQLColumnExpression[int]) -> SQLColumnExpression[int]:
    """PostgreSQL sums bigints as numeric, which would arrive as Decimal."""
    return func.sum(amounts).cast(BigInteger)


OWNER_ID = bindparam("owner_id", type_=LedgerEntry.owner_id.type)
ZERO = inline_constant(0)

LEDGER_TOTALS = select(
    LedgerMonth.currency,
    (LedgerMonth.earned - LedgerMonth.withdrawn).label("total"),
    ZERO.label("pending"),
    ZERO.label("disputed"),
    null().cast(LedgerEntry.available_at.type).label("available_at"),
).where(LedgerMonth.owner_id == OWNER_ID)

# A payout's entries are never pending, even if the process that wrote them has a later clock.
PENDING_EARNINGS = (
    select(LedgerEntry.currency, ZERO, func.sum(LedgerEntry.amount), ZERO, LedgerEntry.available_at)
    .where(
        LedgerEntry.owner_id == OWNER_ID,
        LedgerEntry.booking_id.is_not(None),
        LedgerEntry.available_at > bindparam("now"),
    )
    .group_by(LedgerEntry.currency, LedgerEntry.available_at)
    .having(func.sum(LedgerEntry.amount) != ZERO)
)

DISPUTED_EARNINGS = select(
    Booking.currency, ZERO, ZERO, Booking.subtotal - Booking.owner_fee, null()
).where(
    Booking.owner_id == OWNER_ID, Booking.ended_at.is_(None), Booking.state == BookingState.DISPUTED
)

# One statement, so that the three parts come from one snapshot.
PARTS = union_all(LEDGER_TOTALS, PENDING_EARNINGS, DISPUTED_EARNINGS).subquery()
SELECT_BALANCES = (
    select(
        PARTS.c.currency,
        sum_amounts(PARTS.c.total - PARTS.c.pending),
        sum_amounts(PARTS.c.pending),
        sum_amounts(PARTS.c.disputed),
        func.min(PARTS.c.available_at),
        func.max(PARTS.c.available_at),
    )
    .group_by(PARTS.c.currency)
    .order_by(PARTS.c.currency)
)


async def list_balances(context: Context, owner_id: UUID) -> list[Balance]:
    """Return one balance for each currency that the owner has earned or is disputing."""
    await context.session.flush()
    parameters = {"owner_id": owner_id, "now": context.now}
    return [Balance(*row) for row in await context.session.execute(SELECT_BALANCES, parameters)]
