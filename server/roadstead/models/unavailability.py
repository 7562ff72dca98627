from datetime import date, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity


class UnavailabilityReason(StrEnum):
    OWNER_BLOCK = "owner_block"
    BOOKING = "booking"


class Unavailability(Entity):
    """Dates of a listing, from `start_date` through `end_date`, that are booked or blocked."""

    __tablename__ = "unavailabilities"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="ordered_dates"),
        CheckConstraint("(reason = 'booking') = (booking_id IS NOT NULL)", name="booking_reason"),
        # An empty range overlaps nothing, so it would escape the exclusion constraint.
        CheckConstraint("start_date < end_date OR NOT frees_end_date", name="non_empty_range"),
        ExcludeConstraint(
            ("listing_id", "="),
            (text("daterange(start_date, end_date + (NOT frees_end_date)::integer)"), "&&"),
            where=text("booking_id IS NOT NULL"),
            name="ex_unavailabilities_booked_dates",
        ),
        # Holds every column of the availability rule, so a search never reads the table.
        Index(None, "listing_id", "end_date", "start_date", postgresql_include=["handover_time"]),
    )

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    start_date: Mapped[date]
    end_date: Mapped[date]
    reason: Mapped[UnavailabilityReason]

    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), unique=True)
    # The booking's local handover time. Two trips share a date only if they agree on it.
    handover_time: Mapped[time | None]
    # Whether the exclusion constraint lets another booking start on `end_date`.
    frees_end_date: Mapped[bool] = mapped_column(default=False)

    # Set for a block that comes from an imported calendar.
    calendar_feed_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("calendar_feeds.id", ondelete="CASCADE"), index=True
    )
