from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, Entity


class NotificationCategory(StrEnum):
    BOOKINGS = "bookings"
    TRIPS = "trips"
    DISPUTES = "disputes"
    MESSAGES = "messages"
    REVIEWS = "reviews"
    PAYOUTS = "payouts"
    LISTINGS = "listings"
    ALERTS = "alerts"
    ACCOUNT = "account"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The other user whom the text mentions. Closing that account deletes the notification.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    category: Mapped[NotificationCategory]
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class NotificationPreference(Base):
    """A category without a row uses both channels."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    email: Mapped[bool]
    push: Mapped[bool]
