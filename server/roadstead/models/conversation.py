from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, Entity


class Conversation(Entity):
    """Locking this row orders the conversation's messages and read marks."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("listing_id", "renter_id"),
        CheckConstraint("renter_id <> owner_id", name="different_users"),
    )

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    renter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    last_sequence: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.owner_id if user_id == self.renter_id else self.renter_id


class ConversationMember(Base):
    """One party's view of a conversation: a row of their inbox."""

    __tablename__ = "conversation_members"
    __table_args__ = (
        Index(
            "ix_conversation_members_inbox",
            "user_id",
            "is_archived",
            "last_message_at",
            "conversation_id",
        ),
        Index(
            "ix_conversation_members_unread", "user_id", postgresql_where=text("unread_count > 0")
        ),
        Index(None, "notify_at", postgresql_where=text("notify_at IS NOT NULL")),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    is_archived: Mapped[bool] = mapped_column(default=False)
    # Null until the first message, which keeps an empty conversation out of both inboxes.
    last_message_at: Mapped[datetime | None]
    read_sequence: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)
    # When to notify the user, unless they have read their messages by then.
    notify_at: Mapped[datetime | None]


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "image_id", postgresql_where=text("image_id IS NOT NULL")),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Counts from 1 without gaps, in commit order, which timestamps and serial ids do not.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    # Empty beside an image. Empty without an image once the sender's account is closed.
    body: Mapped[str]
    is_masked: Mapped[bool]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id"))
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
