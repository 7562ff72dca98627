from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity


class PayoutState(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class Payout(Entity):
    __tablename__ = "payouts"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(
            "ix_payouts_one_pending",
            "owner_id",
            unique=True,
            postgresql_where=text("state = 'pending'"),
        ),
        Index(None, "owner_id", "idempotency_key", unique=True),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "poll_at", postgresql_where=text("poll_at IS NOT NULL")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    amount: Mapped[int]
    currency: Mapped[str]
    state: Mapped[PayoutState]
    # The payout account as it was when the payout was created.
    account_id: Mapped[str]
    account_last_digits: Mapped[str | None]
    # Null until the gateway has accepted the payout.
    provider_ref: Mapped[str | None]
    created_at: Mapped[datetime]
    # When the job next asks the gateway for the result. Null unless the payout is in transit.
    poll_at: Mapped[datetime | None]
    settled_at: Mapped[datetime | None]
