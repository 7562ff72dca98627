from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Entity
from roadstead.models.listing import ListingKind
from roadstead.models.user import Role


class BookingState(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    ACTIVE = "active"
    COMPLETED = "completed"
    DISPUTED = "disputed"


class RequestOutcome(StrEnum):
    """How a request was resolved. The super owner rule counts ANSWERED and UNANSWERED only."""

    ANSWERED = "answered"
    UNANSWERED = "unanswered"
    INSTANT = "instant"
    UNPAID = "unpaid"
    WITHDRAWN = "withdrawn"
    AUTO_DECLINED = "auto_declined"


class EndReason(StrEnum):
    UNPAID = "unpaid"
    UNANSWERED = "unanswered"
    WITHDRAWN = "withdrawn"
    OWNER_DECLINED = "owner_declined"
    DATES_TAKEN = "dates_taken"
    LISTING_REMOVED = "listing_removed"
    CAPTURE_REFUSED = "capture_refused"
    RENTER_CANCELLED = "renter_cancelled"
    OWNER_CANCELLED = "owner_cancelled"
    WEATHER = "weather"
    DEPOSIT_MISSING = "deposit_missing"
    CHECKED_OUT = "checked_out"
    AUTO_COMPLETED = "auto_completed"
    DISPUTE_DECIDED = "dispute_decided"


class DepositState(StrEnum):
    NONE = "none"
    SCHEDULED = "scheduled"
    HELD = "held"
    DECLINED = "declined"
    RELEASED = "released"
    # Awarded to the owner in a dispute, and not captured yet.
    AWARDED = "awarded"
    CAPTURED = "captured"


def create_partial_index(name: str, *columns: str, where: str) -> Index:
    return Index(f"ix_bookings_{name}", *columns, postgresql_where=text(where))


OPEN = "ended_at IS NULL"
PAST = "ended_at IS NOT NULL AND paid_at IS NOT NULL"


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint("renter_id <> owner_id", name="different_parties"),
        CheckConstraint("start_date <= end_date AND days >= 1", name="ordered_dates"),
        CheckConstraint(
            "subtotal = days * daily_price AND total = subtotal + service_fee", name="price_adds_up"
        ),
        CheckConstraint(
            "least(subtotal, service_fee, owner_fee, deposit_amount, captured_amount,"
            " refunded_amount, owner_share, platform_share, deposit_award) >= 0",
            name="non_negative_amounts",
        ),
        CheckConstraint("deposit_award <= deposit_amount", name="award_within_deposit"),
        CheckConstraint(
            "ended_at IS NULL OR captured_amount = refunded_amount + owner_share + platform_share",
            name="shares_add_up",
        ),
        Index(None, "renter_id", "idempotency_key", unique=True),
        Index(None, "listing_id", "renter_id"),
        # Holds every column of the super owner figures, so that counting them reads no table row.
        Index(
            "ix_bookings_owner_figures",
            "owner_id",
            "paid_at",
            postgresql_include=["confirmed_at", "completed_at", "cancelled_by", "request_outcome"],
        ),
        create_partial_index("renter_open", "renter_id", "starts_at", "id", where=OPEN),
        create_partial_index("owner_open", "owner_id", "starts_at", "id", where=OPEN),
        create_partial_index("renter_past", "renter_id", "ended_at", "id", where=PAST),
        create_partial_index("owner_past", "owner_id", "ended_at", "id", where=PAST),
        create_partial_index(
            "owner_pending", "owner_id", "expires_at", "id", where="expires_at IS NOT NULL"
        ),
        create_partial_index("expires_at", "expires_at", where="expires_at IS NOT NULL"),
        create_partial_index("reminder_at", "reminder_at", where="reminder_at IS NOT NULL"),
        create_partial_index("due_back_at", "due_back_at", where=OPEN),
        create_partial_index(
            "deposit_due_at", "deposit_due_at", where="deposit_due_at IS NOT NULL"
        ),
    )

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    renter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]

    start_date: Mapped[date]
    end_date: Mapped[date]
    starts_at: Mapped[datetime]
    due_back_at: Mapped[datetime]

    # The listing as it was when the booking was made.
    listing_title: Mapped[str]
    listing_kind: Mapped[ListingKind]
    cover_image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL"), index=True
    )
    place_label: Mapped[str]
    time_zone: Mapped[str]
    rules: Mapped[str]
    address_text: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    currency: Mapped[str]
    daily_price: Mapped[int]
    days: Mapped[int] = mapped_column(Integer)
    subtotal: Mapped[int]
    service_fee: Mapped[int]
    owner_fee: Mapped[int]
    total: Mapped[int]

    state: Mapped[BookingState]
    request_outcome: Mapped[RequestOutcome | None]
    end_reason: Mapped[EndReason | None]
    # OWNER exactly when the cancellation counts on the owner's record.
    cancelled_by: Mapped[Role | None]
    weather_proposed_by: Mapped[Role | None]

    requested_at: Mapped[datetime]
    # The owner sees the booking from this instant on.
    paid_at: Mapped[datetime | None]
    # Both deadlines are null once the booking is no longer `requested`.
    expires_at: Mapped[datetime | None]
    reminder_at: Mapped[datetime | None]
    responded_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    checked_in_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    disputed_at: Mapped[datetime | None]
    # Null exactly while the state is requested, confirmed, active or disputed.
    ended_at: Mapped[datetime | None]

    payment_method_id: Mapped[str | None]
    # Of the card that pays the total. `payment_method_id` may be a later card, for the deposit.
    card_last_digits: Mapped[str | None]
    # The key of the last payment attempt that was approved or declined.
    payment_idempotency_key: Mapped[str | None]
    # The gateway reference of the total's authorisation.
    payment_intent_id: Mapped[UUID | None]
    # These four divide the total. A deposit award is not part of them.
    captured_amount: Mapped[int] = mapped_column(default=0)
    refunded_amount: Mapped[int] = mapped_column(default=0)
    owner_share: Mapped[int] = mapped_column(default=0)
    platform_share: Mapped[int] = mapped_column(default=0)

    deposit_amount: Mapped[int]
    deposit_state: Mapped[DepositState] = mapped_column(default=DepositState.NONE)
    # The gateway reference of the current hold, which outlives a declined renewal until it lapses.
    deposit_hold_id: Mapped[UUID | None]
    deposit_lapses_at: Mapped[datetime | None]
    # When the job next places, renews or releases the hold.
    deposit_due_at: Mapped[datetime | None]
    deposit_award: Mapped[int] = mapped_column(default=0)

    def get_role(self, user_id: UUID) -> Role:
        """Return the role of the party `user_id`."""
        return Role.OWNER if user_id == self.owner_id else Role.RENTER

    def get_party_id(self, role: Role) -> UUID:
        return self.owner_id if role == Role.OWNER else self.renter_id

    def get_other_party_id(self, user_id: UUID) -> UUID:
        return self.renter_id if user_id == self.owner_id else self.owner_id
