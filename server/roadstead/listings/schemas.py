from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from roadstead.core.pagination import Page, PageParameters
from roadstead.core.schemas import (
    Amount,
    ApiModel,
    Latitude,
    LocalTime,
    Longitude,
    Text,
    limit_text,
)
from roadstead.listings.completeness import MAX_PHOTO_COUNT
from roadstead.listings.schedule import MAX_TRIP_DAYS
from roadstead.listings.trip_options import TripOption
from roadstead.models.listing import (
    DEFAULT_HANDOVER_TIME,
    ListingKind,
    ListingState,
    Transmission,
)
from roadstead.models.unavailability import UnavailabilityReason

MAX_TITLE_LENGTH = 80
MAX_NAME_LENGTH = 40
MAX_ADVANCE_NOTICE_HOURS = 7 * 24


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def validate_photo_count(photo_ids: list[UUID]) -> list[UUID]:
    if len(photo_ids) > MAX_PHOTO_COUNT:
        raise ValueError(f"A listing can have {MAX_PHOTO_COUNT} photos at most.")
    return photo_ids


def validate_handover_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("Give a local time in hours and minutes, such as 10:00.")
    return value


SingleLine = AfterValidator(collapse_whitespace)
Name = Annotated[str, limit_text(MAX_NAME_LENGTH), SingleLine]


class ListingChanges(ApiModel):
    """The fields to set. An omitted field keeps its value."""

    kind: ListingKind = ListingKind.VEHICLE
    title: Annotated[str, limit_text(MAX_TITLE_LENGTH), SingleLine] = ""
    description: Text = ""
    make: Name = ""
    model: Name = ""
    year: int | None = Field(default=None, ge=1900, le=2100)
    seats: int | None = Field(default=None, ge=1, le=50)
    transmission: Transmission | None = None
    length_ft: float | None = Field(default=None, ge=5, le=300)
    needs_skipper: bool | None = None
    photo_ids: Annotated[list[UUID], AfterValidator(validate_photo_count)] = Field(default=[])
    lat: Latitude | None = None
    lng: Longitude | None = None
    address_text: Annotated[str, limit_text(200), SingleLine] = ""
    daily_price: Amount = 0
    deposit_amount: Amount = 0
    instant_book: bool = False
    rules: Text = ""
    handover_time: Annotated[LocalTime, AfterValidator(validate_handover_time)] = (
        DEFAULT_HANDOVER_TIME
    )
    advance_notice_hours: int = Field(default=0, ge=0, le=MAX_ADVANCE_NOTICE_HOURS)
    minimum_days: int = Field(default=1, ge=1, le=MAX_TRIP_DAYS)
    same_day_turnaround: bool = False

    @model_validator(mode="after")
    def validate_point(self) -> Self:
        is_point_sent = not self.model_fields_set.isdisjoint({"lat", "lng"})
        if is_point_sent and (self.lat is None or self.lng is None):
            raise ValueError("A location needs both a latitude and a longitude.")
        return self


class MissingListingField(ApiModel):
    field: str = Field(description="The name of the field in `ListingChanges`.")
    message: str


class OwnedListing(ApiModel):
    """A listing as its owner sees it, with the exact location."""

    id: UUID
    owner_id: UUID
    state: ListingState
    rejection_reason: str | None
    kind: ListingKind
    title: str
    description: str
    make: str
    model: str
    year: int | None
    seats: int | None
    transmission: Transmission | None
    length_ft: float | None
    needs_skipper: bool | None
    photo_ids: list[UUID]
    photos: list[str] = Field(description="The URL of each of `photoIds`.")
    lat: float | None
    lng: float | None
    address_text: str
    place_label: str
    time_zone: str
    currency: str
    daily_price: int = Field(description="0 in a draft that has no price yet.")
    daily_earning: int
    deposit_amount: int
    instant_book: bool
    rules: str
    handover_time: LocalTime
    advance_notice_hours: int
    minimum_days: int
    same_day_turnaround: bool
    trip_count: int
    missing_fields: list[MissingListingField]
    reviewed_fields: list[str] = Field(
        description="The fields whose change would send the listing back to review."
    )
    created_at: datetime


class OwnedListingParameters(PageParameters):
    state: ListingState | None = None


class ListingStateCount(ApiModel):
    state: ListingState
    count: int


class OwnedListingPage(Page[OwnedListing]):
    state_counts: list[ListingStateCount] = Field(description="States that have a listing.")
    upcoming_trip_count: int


class EarningEstimate(ApiModel):
    owner_fee_percent: int
    owner_fee: int
    earning: int


class BlockDates(ApiModel):
    """An inclusive range of dates."""

    start_date: date
    end_date: date


class UnavailableRange(ApiModel):
    id: UUID
    listing_id: UUID
    start_date: date
    end_date: date
    reason: UnavailabilityReason


class ListingUnavailability(ApiModel):
    items: list[UnavailableRange]
    today: date = Field(description="The current date in the listing's time zone.")
    minimum_days: int
    maximum_days: int
    advance_notice_hours: int
    trip_options: list[TripOption] = Field(description="One for each date a trip can start on.")


class CalendarEntryKind(StrEnum):
    BOOKING = "booking"
    BLOCK = "block"
    IMPORTED_BLOCK = "imported_block"


class OwnerCalendarEntry(ApiModel):
    id: UUID
    kind: CalendarEntryKind
    start_date: date
    end_date: date
    booking_id: UUID | None
    renter_name: str | None


class OwnerCalendar(ApiModel):
    title: str
    today: date = Field(description="The current date in the listing's time zone.")
    last_date: date = Field(description="The last date that can be blocked.")
    items: list[OwnerCalendarEntry]
