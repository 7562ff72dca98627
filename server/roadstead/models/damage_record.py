from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity
from roadstead.models.inspection import InspectionStage, PhotoAngle


class DamageRecord(Entity):
    """Damage noted at a handover. It stays with the listing until `repaired_at` is set."""

    __tablename__ = "damage_records"
    __table_args__ = (Index(None, "listing_id", "created_at", "id"),)

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    stage: Mapped[InspectionStage]
    angle: Mapped[PhotoAngle]
    note: Mapped[str]
    # Null once the author's account is closed.
    image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    repaired_at: Mapped[datetime | None]
