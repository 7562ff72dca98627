from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity


class ReportReason(StrEnum):
    SCAM = "scam"
    HARASSMENT = "harassment"
    UNSAFE = "unsafe"
    MISLEADING = "misleading"
    OFFENSIVE = "offensive"
    OTHER = "other"


class Report(Entity):
    """A user's complaint about another user, or about one of that user's listings."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    listing_id: Mapped[UUID | None] = mapped_column(ForeignKey("listings.id"))
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
