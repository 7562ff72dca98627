from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity


class ImagePurpose(StrEnum):
    LISTING = "listing"
    LICENCE = "licence"
    AVATAR = "avatar"
    CHAT = "chat"
    INSPECTION = "inspection"


class Image(Entity):
    __tablename__ = "images"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[ImagePurpose]
    # The other party to the chat or booking that a private image is attached to.
    shared_with_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]
