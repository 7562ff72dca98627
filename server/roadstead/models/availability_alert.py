from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity


class AvailabilityAlert(Entity):
    """A renter's wish to be told when taken dates become free. Notifying deletes the row."""

    __tablename__ = "availability_alerts"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="ordered_dates"),
        UniqueConstraint("user_id", "listing_id", "start_date", "end_date"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    start_date: Mapped[date] = mapped_column(index=True)
    end_date: Mapped[date]
    created_at: Mapped[datetime]
