from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity


class CalendarFeed(Entity):
    """An iCal file or subscription whose events block a listing's dates."""

    __tablename__ = "calendar_feeds"

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), index=True)
    name: Mapped[str]
    created_at: Mapped[datetime]
