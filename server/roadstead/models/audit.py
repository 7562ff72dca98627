from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity


class AuditAction(StrEnum):
    LISTING_APPROVED = "listing_approved"
    LISTING_REJECTED = "listing_rejected"
    LISTING_UNLISTED = "listing_unlisted"
    LICENCE_VIEWED = "licence_viewed"
    LICENCE_APPROVED = "licence_approved"
    LICENCE_REJECTED = "licence_rejected"
    USER_SUSPENDED = "user_suspended"
    USER_REINSTATED = "user_reinstated"
    DISPUTE_DECIDED = "dispute_decided"
    REPORT_CLOSED = "report_closed"
    PAYMENT_RETRIED = "payment_retried"
    SUPER_OWNER_JOB_RUN = "super_owner_job_run"


# The `detail` of these is an administrator's own text, which closing the subject's account erases.
ACTIONS_WITH_REASON = (
    AuditAction.LISTING_REJECTED,
    AuditAction.LISTING_UNLISTED,
    AuditAction.LICENCE_REJECTED,
    AuditAction.USER_SUSPENDED,
)


class AuditSubject(StrEnum):
    USER = "user"
    LISTING = "listing"
    BOOKING = "booking"


class AuditEntry(Entity):
    """What an administrator did. A trigger refuses every change but the erasure of `detail`."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "subject_id", "created_at", "id"),
    )

    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    subject_type: Mapped[AuditSubject | None]
    subject_id: Mapped[UUID | None]
    # The administrator's reason, or the decided amounts.
    detail: Mapped[str]
    created_at: Mapped[datetime]
