from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity


class InspectionStage(StrEnum):
    CHECK_IN = "checkin"
    CHECK_OUT = "checkout"


class PhotoAngle(StrEnum):
    FRONT = "front"
    LEFT = "left"
    REAR = "rear"
    RIGHT = "right"
    INTERIOR = "interior"
    DASHBOARD = "dashboard"
    BOW = "bow"
    PORT = "port"
    STERN = "stern"
    STARBOARD = "starboard"
    DECK = "deck"
    HELM = "helm"
    OTHER = "other"


class MeterUnit(StrEnum):
    KILOMETRES = "km"
    MILES = "mi"
    ENGINE_HOURS = "h"


class Inspection(Entity):
    """A check-in or a check-out, with the readings taken at it."""

    __tablename__ = "inspections"
    __table_args__ = (
        Index(None, "booking_id", "stage", unique=True),
        CheckConstraint("fuel_percent BETWEEN 0 AND 100", name="fuel_percent_range"),
        CheckConstraint("meter_reading >= 0", name="meter_reading_not_negative"),
        CheckConstraint("(meter_reading IS NULL) = (meter_unit IS NULL)", name="meter_has_unit"),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    stage: Mapped[InspectionStage]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    fuel_percent: Mapped[int | None]
    # The odometer of a vehicle, or the engine hours of a boat.
    meter_reading: Mapped[float | None]
    meter_unit: Mapped[MeterUnit | None]
    created_at: Mapped[datetime]


class InspectionPhoto(Entity):
    """Evidence: a row is never updated, and is deleted only with its image."""

    __tablename__ = "inspection_photos"
    __table_args__ = (Index(None, "booking_id", "stage", "image_id", unique=True),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    stage: Mapped[InspectionStage]
    angle: Mapped[PhotoAngle]
    image_id: Mapped[UUID] = mapped_column(ForeignKey("images.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The time of the upload by the server's clock, since a device's clock proves nothing.
    taken_at: Mapped[datetime]
