from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roadstead.bookings.actions import BookingAction
from roadstead.core.pagination import Page, PageParameters
from roadstead.core.schemas import ApiModel
from roadstead.models.booking import BookingState, DepositState, EndReason
from roadstead.models.listing import ListingKind
from roadstead.models.user import LicenceKind, Role
from roadstead.payments.cards import CardInput
from roadstead.users.schemas import PublicUser

# A total covers up to 30 days, so it can exceed the limit of an `Amount`.
ExpectedAmount = Annotated[int, Field(ge=0, le=2**53)]


class TripDates(ApiModel):
    start_date: date
    end_date: date


class TripTerms(TripDates):
    starts_at: datetime
    due_back_at: datetime
    time_zone: str = Field(description="The listing's IANA zone, in which instants are shown.")
    days: int
    currency: str
    daily_price: int
    subtotal: int
    service_fee: int
    total: int
    deposit_amount: int


class BookedListing(ApiModel):
    id: UUID
    title: str
    kind: ListingKind
    photo_url: str | None
    place_label: str


class QuotedListing(BookedListing):
    rules: str
    rating_avg: float | None
    rating_count: int
    owner_first_name: str


class MoneyTimeline(ApiModel):
    answer_deadline: datetime | None = Field(description="Null when the card is charged at once.")
    full_refund_deadline: datetime | None = Field(description="Null when it has passed.")
    late_refund: int = Field(description="The refund from that deadline until the start.")
    deposit_hold_at: datetime | None = Field(description="Null when the first hold lasts.")
    deposit_release_at: datetime | None = Field(description="Assumes a return on time.")


class Quote(TripTerms):
    listing: QuotedListing
    instant_book: bool
    missing_licence: LicenceKind | None
    timeline: MoneyTimeline


class BookingInput(TripDates):
    listing_id: UUID
    expected_total: ExpectedAmount


class PaymentInput(ApiModel):
    card: CardInput


class CancellationInput(ApiModel):
    expected_refund: ExpectedAmount | None = Field(
        default=None, description="The preview's refund. A different one is refused with a 409."
    )


class CancellationPreview(ApiModel):
    currency: str
    charged_amount: int
    refund: int
    owner_share: int
    counts_against_owner: bool


class BookingSummary(TripTerms):
    id: UUID
    listing_id: UUID
    renter_id: UUID
    owner_id: UUID
    state: BookingState
    end_reason: EndReason | None
    role: Role = Field(description="The caller's role in this booking.")
    allowed_actions: list[BookingAction]
    listing: BookedListing
    other_party: PublicUser
    address_text: str | None = Field(description="Null while the exact address is hidden.")
    owner_fee: int
    owner_earning: int = Field(description="Expected while the booking is open, then final.")
    deposit_state: DepositState
    weather_proposed_by: Role | None
    paid_at: datetime | None
    expires_at: datetime | None


class PickupPoint(ApiModel):
    lat: float
    lng: float


class PartyContact(ApiModel):
    full_name: str | None
    phone: str | None
    display_phone: str | None = Field(description="`phone` with its digits grouped.")


class BookingDeadlines(ApiModel):
    """A deadline is null when it does not apply, or no longer does."""

    full_refund_until: datetime | None
    check_in_from: datetime
    deposit_hold_at: datetime | None
    report_until: datetime | None
    review_until: datetime | None
    earning_available_at: datetime | None


class BookingDetail(BookingSummary):
    rules: str
    pickup_point: PickupPoint | None
    other_party_contact: PartyContact | None
    deadlines: BookingDeadlines
    is_instant: bool
    cancelled_by: Role | None
    requested_at: datetime
    responded_at: datetime | None
    confirmed_at: datetime | None
    checked_in_at: datetime | None
    completed_at: datetime | None
    disputed_at: datetime | None
    ended_at: datetime | None
    payment_intent_id: UUID | None
    deposit_hold_id: UUID | None
    card_last_digits: str | None = Field(description="For the renter only.")
    captured_amount: int
    refunded_amount: int
    late_refund: int
    deposit_award: int


class BookingSegment(StrEnum):
    PENDING = "pending"
    UPCOMING = "upcoming"
    ACTIVE = "active"
    PAST = "past"


class BookingListParameters(PageParameters):
    role: Role = Role.RENTER
    segment: BookingSegment = Field(
        default=BookingSegment.UPCOMING, description="A renter's upcoming trips include requests."
    )


class BookingPage(Page[BookingSummary]):
    pass


class BookingCounts(ApiModel):
    pending: int
    confirmed: int
    active: int
    next_starts_at: datetime | None = Field(description="Of the next confirmed trip.")
    has_past: bool


class Receipt(TripTerms):
    number: str
    renter_name: str
    owner_name: str
    listing: BookedListing
    card_last_digits: str | None
    charged_at: datetime | None
    refunded_amount: int
    refunded_at: datetime | None
    deposit_charge: int
    net_amount: int
