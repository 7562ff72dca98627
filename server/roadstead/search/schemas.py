from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roadstead.core.pagination import Page
from roadstead.core.schemas import Amount, ApiModel, Latitude, LocalTime, Longitude
from roadstead.models.listing import ListingKind, ListingState, Transmission
from roadstead.users.schemas import PublicUser

BoatLength = Annotated[float, Field(ge=0, le=10_000)]


class SearchSort(StrEnum):
    NEAREST = "nearest"
    PRICE_LOW = "price_low"
    PRICE_HIGH = "price_high"
    RATING = "rating"


class SearchFilters(ApiModel):
    """`lat` comes with `lng`, and `startDate` with `endDate`."""

    lat: Latitude | None = None
    lng: Longitude | None = None
    kind: ListingKind | None = None
    start_date: date | None = None
    end_date: date | None = None
    min_price: Amount | None = None
    max_price: Amount | None = None
    min_seats: int | None = Field(default=None, ge=1, le=1000)
    transmission: Transmission | None = Field(default=None, description="Filters vehicles only.")
    min_length_ft: BoatLength | None = Field(default=None, description="Filters boats only.")
    max_length_ft: BoatLength | None = Field(default=None, description="Filters boats only.")
    instant_book: bool = False

    @property
    def has_price_range(self) -> bool:
        return self.min_price is not None or self.max_price is not None


class SearchParameters(SearchFilters):
    sort: SearchSort = Field(
        default=SearchSort.NEAREST, description="Without a place, the order is always by rating."
    )
    cursor: str | None = Field(default=None, max_length=500)


class MapParameters(SearchFilters):
    bounds: str = Field(
        max_length=120,
        description='"west,south,east,north" in degrees. May cross the antimeridian.',
    )


class ListingFacts(ApiModel):
    id: UUID
    kind: ListingKind
    title: str
    seats: int | None
    transmission: Transmission | None
    length_ft: float | None
    needs_skipper: bool | None
    daily_price: int
    currency: str
    instant_book: bool
    rating_avg: float | None = Field(description="Null without reviews.")
    rating_count: int
    super_owner: bool
    photos: list[str] = Field(description="A card holds the first five.")
    place_label: str
    lat: float | None = Field(description="The approximate point. Null only in a draft.")
    lng: float | None


class ListingCard(ListingFacts):
    distance_km: float | None = Field(description="From the searched place, if there is one.")
    trip_total: int | None = Field(description="With the service fee, if dates are searched.")


class ListingCardPage(Page[ListingCard]):
    pass


class SearchPage(Page[ListingCard]):
    match_count: int | None = Field(description="On the first page only. 100 means 100 or more.")
    sort: SearchSort = Field(description="The order that was applied.")
    price_currency: str | None = Field(description="Set when a price filter or sort applies.")
    hides_other_currencies: bool = Field(
        description="On the first page: whether matches in another currency are left out."
    )


class ListingDetail(ListingFacts):
    owner_id: UUID
    state: ListingState
    is_own: bool
    description: str
    make: str
    model: str
    year: int | None
    rules: str
    deposit_amount: int
    handover_time: LocalTime
    time_zone: str
    minimum_days: int
    advance_notice_hours: int
    trip_count: int
    area_radius_meters: int = Field(description="The exact point lies this close to `lat`, `lng`.")
    owner: PublicUser
    created_at: datetime


class MapBounds(ApiModel):
    west: float
    south: float
    east: float
    north: float


class MapPin(ApiModel):
    listing_id: UUID
    lat: float
    lng: float
    kind: ListingKind
    daily_price: int
    currency: str


class MapCluster(ApiModel):
    id: str
    lat: float
    lng: float
    count: int
    has_more: bool = Field(description="Whether the cluster holds more listings than `count`.")
    bounds: MapBounds = Field(description="The area to zoom to.")
    is_single_point: bool = Field(
        description="Zooming cannot split it. A search at `lat`, `lng` lists its listings first."
    )


class MapMarkers(ApiModel):
    pins: list[MapPin]
    clusters: list[MapCluster]


class SavedListingIds(ApiModel):
    listing_ids: list[UUID]


class SearchedDates(ApiModel):
    start_date: date
    end_date: date


class AlternativeDates(ApiModel):
    is_available: bool
    is_taken: bool = Field(
        description="Only a booking or block is in the way: an alert can be set."
    )
    items: list[SearchedDates] = Field(description="The nearest free ranges of the same length.")
    alert_id: UUID | None = Field(description="The caller's alert for these dates.")


class AvailabilityAlertResponse(SearchedDates):
    id: UUID
    listing_id: UUID
    listing_title: str
    listing_photo: str | None


class AvailabilityAlertPage(Page[AvailabilityAlertResponse]):
    pass
