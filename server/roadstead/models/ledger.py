from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, Entity


class LedgerEntryKind(StrEnum):
    EARNING = "earning"
    PAYOUT = "payout"
    REFUND_ADJUST = "refund_adjust"


class LedgerReason(StrEnum):
    """Why an entry was appended. Each reason occurs at most once per booking or payout."""

    TRIP = "trip"
    LATE_CANCELLATION = "late_cancellation"
    DISPUTE_OFFSET = "dispute_offset"
    DISPUTE_DECISION = "dispute_decision"
    DEPOSIT_AWARD = "deposit_award"
    WITHDRAWAL = "withdrawal"
    PAYOUT_REVERSAL = "payout_reversal"


class LedgerEntry(Entity):
    """A signed change to an owner's balance. A trigger refuses updates and deletes."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        CheckConstraint("amount <> 0", name="non_zero_amount"),
        CheckConstraint("(booking_id IS NULL) <> (payout_id IS NULL)", name="one_source"),
        Index(None, "booking_id", "reason", unique=True),
        Index(None, "payout_id", "reason", unique=True),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "owner_id", "available_at", postgresql_where=text("booking_id IS NOT NULL")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
    payout_id: Mapped[UUID | None] = mapped_column(ForeignKey("payouts.id"))
    # Orders the entries that share a `created_at`.
    sequence_number: Mapped[int] = mapped_column(Identity())
    kind: Mapped[LedgerEntryKind]
    reason: Mapped[LedgerReason]
    currency: Mapped[str]
    amount: Mapped[int]
    # The owner fee that was already deducted from `amount`, with the same sign.
    fee: Mapped[int] = mapped_column(default=0)
    available_at: Mapped[datetime]
    created_at: Mapped[datetime]


class LedgerMonth(Base):
    """The sums of an owner's entries in one UTC month, updated with each entry.

    Balances add up these rows, so their cost does not grow with the number of entries.
    """

    __tablename__ = "ledger_months"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    currency: Mapped[str] = mapped_column(primary_key=True)
    # The first day of the month.
    month: Mapped[date] = mapped_column(primary_key=True)
    earned: Mapped[int]
    withdrawn: Mapped[int]
