from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base


class SavedListing(Base):
    __tablename__ = "saved_listings"
    __table_args__ = (Index(None, "user_id", "created_at", "listing_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), primary_key=True)
    created_at: Mapped[datetime]
