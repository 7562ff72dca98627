from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity
from roadstead.models.user import Role


class Review(Entity):
    """Hidden from everyone but its author, and from every rating, until `published_at` is set."""

    __tablename__ = "reviews"
    __table_args__ = (
        Index(None, "booking_id", "author_id", unique=True),
        Index(None, "listing_id", "target_role", "published_at", "id"),
        Index(None, "target_user_id", "target_role", "published_at", "id"),
        Index(None, "publish_deadline", postgresql_where=text("published_at IS NULL")),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # A review of the owner rates the listing too.
    target_role: Mapped[Role]
    stars: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[datetime]
    publish_deadline: Mapped[datetime]
    published_at: Mapped[datetime | None]
