from datetime import datetime, time
from enum import StrEnum
from types import MappingProxyType
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Integer, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.core.ratings import calculate_average_rating
from roadstead.models.base import Entity
from roadstead.models.cube import Cube

DEFAULT_HANDOVER_TIME = time(10)
ERASED_LISTING_TITLE = "Former listing"


class ListingKind(StrEnum):
    VEHICLE = "vehicle"
    BOAT = "boat"


class ListingState(StrEnum):
    DRAFT = "draft"
    PENDING_REVIEW = "pending_review"
    LIVE = "live"
    PAUSED = "paused"
    REJECTED = "rejected"


class Transmission(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"


class Listing(Entity):
    """In a draft, text that is not entered yet is empty and `daily_price` is 0."""

    __tablename__ = "listings"
    __table_args__ = (
        CheckConstraint("daily_price >= 0 AND deposit_amount >= 0", name="non_negative_amounts"),
        CheckConstraint(
            "state <> 'live' OR "
            "(daily_price > 0 AND public_lat IS NOT NULL AND deleted_at IS NULL)",
            name="live_is_bookable",
        ),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "submitted_at", "id", postgresql_where=text("state = 'pending_review'")),
        Index(None, "photo_ids", postgresql_using="gin"),
    )
    # Reads the generated columns back after an UPDATE; an async session cannot load them lazily.
    __mapper_args__ = MappingProxyType({"eager_defaults": True})

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    state: Mapped[ListingState] = mapped_column(default=ListingState.DRAFT)
    rejection_reason: Mapped[str | None]
    # Set for a listing that was paused when it went to review, so that approval leaves it hidden.
    pauses_after_review: Mapped[bool] = mapped_column(default=False)

    kind: Mapped[ListingKind] = mapped_column(default=ListingKind.VEHICLE)
    title: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    make: Mapped[str] = mapped_column(default="")
    model: Mapped[str] = mapped_column(default="")
    year: Mapped[int | None] = mapped_column(Integer)
    seats: Mapped[int | None] = mapped_column(Integer)
    transmission: Mapped[Transmission | None]
    length_ft: Mapped[float | None]
    needs_skipper: Mapped[bool | None]
    # In display order; the first is the cover.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    daily_price: Mapped[int] = mapped_column(default=0)
    deposit_amount: Mapped[int] = mapped_column(default=0)
    # `currency` and `time_zone` follow the location; their defaults hold until it is set.
    currency: Mapped[str] = mapped_column(default="USD")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    instant_book: Mapped[bool] = mapped_column(default=False)
    rules: Mapped[str] = mapped_column(default="")

    handover_time: Mapped[time] = mapped_column(default=DEFAULT_HANDOVER_TIME)
    advance_notice_hours: Mapped[int] = mapped_column(Integer, default=0)
    minimum_days: Mapped[int] = mapped_column(Integer, default=1)
    same_day_turnaround: Mapped[bool] = mapped_column(default=False)
    # The instant from which a subscribed calendar feed counts as stale; null without a feed.
    calendar_stale_at: Mapped[datetime | None]

    # Private. Every public response, filter and sort uses the `public_` columns instead.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    address_text: Mapped[str] = mapped_column(default="")

    place_label: Mapped[str] = mapped_column(default="")
    public_lat: Mapped[float | None]
    public_lng: Mapped[float | None]
    # The public point on the unit sphere, where chord length orders like great-circle distance.
    public_point: Mapped[str | None] = mapped_column(
        Cube,
        Computed(
            "CASE WHEN public_lat IS NOT NULL THEN cube(ARRAY["
            "cos(radians(public_lat)) * cos(radians(public_lng)), "
            "cos(radians(public_lat)) * sin(radians(public_lng)), "
            "sin(radians(public_lat))]) END",
            persisted=True,
        ),
    )
    # The row-major index of the 0.5° cell that holds the public point.
    cell: Mapped[int | None] = mapped_column(
        Integer,
        Computed(
            "floor((public_lat + 90) * 2) * 720 + floor((public_lng + 180) * 2)", persisted=True
        ),
    )

    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    # The average rating in thousandths of a star, and 0 without reviews: an exact sort key.
    rating_key: Mapped[int] = mapped_column(
        Integer, Computed("rating_sum * 1000 / greatest(rating_count, 1)", persisted=True)
    )
    trip_count: Mapped[int] = mapped_column(default=0)

    created_at: Mapped[datetime]
    submitted_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def cover_image_id(self) -> UUID | None:
        return self.photo_ids[0] if self.photo_ids else None

    @property
    def rating_avg(self) -> float | None:
        return calculate_average_rating(self.rating_sum, self.rating_count)
