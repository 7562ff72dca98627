from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, Entity


class DisputeReason(StrEnum):
    DAMAGE = "damage"
    NO_SHOW = "no_show"
    NOT_RETURNED = "not_returned"
    NOT_AS_DESCRIBED = "not_as_described"


class Dispute(Entity):
    __tablename__ = "disputes"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index("ix_disputes_open", "created_at", "id", postgresql_where=text("decided_at IS NULL")),
        CheckConstraint(
            "claimed_amount >= 0 AND refund_subtotal >= 0 AND deposit_award >= 0",
            name="amounts_not_negative",
        ),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    reason: Mapped[DisputeReason]
    # Null when the no-show job opened the dispute. Both parties may then answer.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # What the reporter asks for. No money moves before the decision.
    claimed_amount: Mapped[int | None]
    created_at: Mapped[datetime]
    answer_deadline: Mapped[datetime]
    # Set once both parties have given a statement.
    answered_at: Mapped[datetime | None]

    decided_at: Mapped[datetime | None]
    decided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    refund_subtotal: Mapped[int | None]
    deposit_award: Mapped[int | None]
    decision_note: Mapped[str | None]


class DisputeStatement(Entity):
    """One party's report or answer."""

    __tablename__ = "dispute_statements"
    __table_args__ = (Index(None, "dispute_id", "author_id", unique=True),)

    dispute_id: Mapped[UUID] = mapped_column(ForeignKey("disputes.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    created_at: Mapped[datetime]


class DisputePhoto(Base):
    __tablename__ = "dispute_photos"

    statement_id: Mapped[UUID] = mapped_column(
        ForeignKey("dispute_statements.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    image_id: Mapped[UUID] = mapped_column(ForeignKey("images.id", ondelete="CASCADE"), index=True)
