from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, Entity

CLOSED_ACCOUNT_NAME = "Former member"


class Role(StrEnum):
    RENTER = "renter"
    OWNER = "owner"


class LicenceKind(StrEnum):
    DRIVING = "driving"
    BOATING = "boating"


class LicenceStatus(StrEnum):
    MISSING = "missing"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


def get_first_name(full_name: str | None, closed_at: datetime | None) -> str:
    """Return the name that other users see."""
    if closed_at:
        return CLOSED_ACCOUNT_NAME
    return full_name.split()[0] if full_name else "New member"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_deletion_requested_at",
            "deletion_requested_at",
            "id",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
        ),
        Index(None, "created_at", "id"),
    )

    # The sign-in identity is one of these two. `phone` is contact data and signs nobody in.
    email: Mapped[str | None] = mapped_column(unique=True)
    sign_in_phone: Mapped[str | None] = mapped_column(unique=True)

    full_name: Mapped[str | None]
    phone: Mapped[str | None]
    birth_date: Mapped[date | None]
    # No foreign key: images refer to users, and the two tables would form a cycle.
    avatar_image_id: Mapped[UUID | None] = mapped_column(index=True)
    # A copy of the driving licence's status, which every public profile shows.
    licence_status: Mapped[LicenceStatus] = mapped_column(default=LicenceStatus.MISSING)
    is_owner: Mapped[bool] = mapped_column(default=False)
    is_admin: Mapped[bool] = mapped_column(default=False)

    super_owner: Mapped[bool] = mapped_column(default=False)
    # The share of requests answered within 24 hours, from 0 to 1; null without requests.
    answer_rate: Mapped[float | None]
    owner_rating_sum: Mapped[int] = mapped_column(default=0)
    owner_rating_count: Mapped[int] = mapped_column(default=0)
    owner_trip_count: Mapped[int] = mapped_column(default=0)
    renter_rating_sum: Mapped[int] = mapped_column(default=0)
    renter_rating_count: Mapped[int] = mapped_column(default=0)
    renter_trip_count: Mapped[int] = mapped_column(default=0)

    payout_account_id: Mapped[str | None]
    payout_account_last_digits: Mapped[str | None]
    push_token: Mapped[str | None] = mapped_column(index=True)

    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    # Later than `closed_at` if a trip or a balance was still open then.
    erased_at: Mapped[datetime | None]

    @property
    def first_name(self) -> str:
        return get_first_name(self.full_name, self.closed_at)

    @property
    def is_profile_complete(self) -> bool:
        has_details = bool(self.full_name and self.phone and self.birth_date)
        return has_details and self.licence_status != LicenceStatus.MISSING


class Licence(Entity):
    __tablename__ = "licences"
    __table_args__ = (
        Index(None, "user_id", "kind", unique=True),
        Index(None, "submitted_at", "id", postgresql_where=text("status = 'pending'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[LicenceKind]
    image_id: Mapped[UUID] = mapped_column(ForeignKey("images.id"), index=True)
    status: Mapped[LicenceStatus]
    rejection_reason: Mapped[str | None]
    submitted_at: Mapped[datetime]


class UserBlock(Base):
    __tablename__ = "user_blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="different_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]
