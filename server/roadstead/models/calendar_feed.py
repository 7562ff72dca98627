from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, Entity


class CalendarFeed(Entity):
    """An iCal file or subscription whose events block a listing's dates."""

    __tablename__ = "calendar_feeds"

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), index=True)
    name: Mapped[str]
    # Null for an imported file.
    url: Mapped[str | None]
    # A digest of the file's producer and calendar name: a newer file of that calendar replaces it.
    source_key: Mapped[str | None]
    created_at: Mapped[datetime]
    synced_at: Mapped[datetime | None]
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    # Why the latest fetch failed, in the owner's words; null after a success.
    last_error: Mapped[str | None]
    has_reported_staleness: Mapped[bool] = mapped_column(default=False)


class CalendarExport(Base):
    __tablename__ = "calendar_exports"

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), primary_key=True)
    secret: Mapped[str] = mapped_column(unique=True)
