from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roadstead.core.pagination import Page, PageParameters
from roadstead.core.schemas import ApiModel, LocalTime, limit_text
from roadstead.models.inspection import InspectionStage, MeterUnit, PhotoAngle
from roadstead.models.user import Role
from roadstead.users.schemas import PublicUser

MIN_PHOTO_COUNT = 4
# For each party at each handover, so that one cannot use up the other's allowance.
MAX_PHOTO_COUNT = 24
MAX_DAMAGE_COUNT = 10
MAX_METER_READING = 9_999_999


class DamageInput(ApiModel):
    image_id: UUID
    angle: PhotoAngle
    note: Annotated[str, limit_text(300, min_length=1)]


class HandoverPhotosInput(ApiModel):
    image_ids: list[UUID] = Field(max_length=MAX_PHOTO_COUNT)
    angles: list[PhotoAngle] | None = Field(
        default=None,
        max_length=MAX_PHOTO_COUNT,
        description="The angle of each of `imageIds`. By default, the guided angles in order.",
    )
    damages: list[DamageInput] = Field(default_factory=list, max_length=MAX_DAMAGE_COUNT)


class HandoverInput(HandoverPhotosInput):
    fuel_percent: int | None = Field(default=None, ge=0, le=100)
    meter_reading: float | None = Field(
        default=None, ge=0, le=MAX_METER_READING, description="The odometer or the engine hours."
    )
    meter_unit: MeterUnit | None = Field(
        default=None, description="By default, the first of the handover's `meterUnits`."
    )


class HandoverPhoto(ApiModel):
    id: UUID
    booking_id: UUID
    stage: InspectionStage
    image_id: UUID
    url: str
    author_role: Role
    taken_at: datetime


class HandoverRecord(ApiModel):
    author_role: Role
    created_at: datetime
    fuel_percent: int | None
    meter_reading: float | None
    meter_unit: MeterUnit | None


class HandoverPhotoPair(ApiModel):
    angle: PhotoAngle
    check_in: list[HandoverPhoto]
    check_out: list[HandoverPhoto]


class MeterUsage(ApiModel):
    amount: float
    unit: MeterUnit


class DamageRecordItem(ApiModel):
    id: UUID
    stage: InspectionStage
    angle: PhotoAngle
    note: str
    image_id: UUID | None
    photo_url: str | None
    created_at: datetime
    repaired_at: datetime | None


class TripDamageRecord(DamageRecordItem):
    predates_trip: bool = Field(description="Noted on an earlier trip.")


class ListingDamageRecord(DamageRecordItem):
    booking_id: UUID


class DamageRecordParameters(PageParameters):
    is_repaired: bool = False


class DamageRecordPage(Page[ListingDamageRecord]):
    pass


class DamageRecordUpdate(ApiModel):
    is_repaired: bool


class HandoverComparison(ApiModel):
    check_in: HandoverRecord | None
    check_out: HandoverRecord | None
    pairs: list[HandoverPhotoPair]
    usage: MeterUsage | None
    damage_records: list[TripDamageRecord]
    angles: list[PhotoAngle] = Field(description="The guided angles, in walking order.")
    min_photo_count: int
    meter_units: list[MeterUnit] = Field(description="The units that a reading can have.")
    open_stage: InspectionStage | None = Field(
        description="The handover to which photos can still be added."
    )


class BookingLookupParameters(ApiModel):
    """A wall-clock time in the listing's time zone."""

    local_date: date = Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))
    local_time: LocalTime


class BookingLookupMatch(ApiModel):
    booking_id: UUID
    renter: PublicUser
    checked_in_at: datetime
    checked_out_at: datetime | None = Field(description="Null if nobody checked out.")


class BookingLookupResult(ApiModel):
    instant: datetime
    time_zone: str
    match: BookingLookupMatch | None = Field(description="Null if nobody had it.")
