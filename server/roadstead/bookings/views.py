"""A booking as one of its parties sees it."""

from datetime import datetime
from uuid import UUID

import phonenumbers
from sqlalchemy import ColumnElement, exists, select

from roadstead.bookings import deadlines
from roadstead.bookings.access import is_address_visible
from roadstead.bookings.actions import BookingAction, is_deposit_secured, list_allowed_actions
from roadstead.bookings.pricing import calculate_late_cancellation
from roadstead.bookings.schemas import (
    BookedListing,
    BookingDeadlines,
    BookingDetail,
    BookingSummary,
    PartyContact,
    PickupPoint,
    TripTerms,
)
from roadstead.bookings.settlement import get_earning_time
from roadstead.core.context import Context
from roadstead.images.service import build_optional_image_url
from roadstead.models.booking import Booking, DepositState, RequestOutcome
from roadstead.models.review import Review
from roadstead.models.user import Role, User
from roadstead.users.schemas import build_public_user
from roadstead.users.service import get_user

# Their routes refuse a suspended user.
SUSPENDED_ACTIONS = (BookingAction.PAY, BookingAction.ACCEPT, BookingAction.REVIEW)


def build_reviewed_predicate(author_id: UUID) -> ColumnElement[bool]:
    return exists().where(Review.booking_id == Booking.id, Review.author_id == author_id)


def build_booked_listing(booking: Booking) -> BookedListing:
    return BookedListing(
        id=booking.listing_id,
        title=booking.listing_title,
        kind=booking.listing_kind,
        photo_url=build_optional_image_url(booking.cover_image_id),
        place_label=booking.place_label,
    )


def get_deposit_charge(booking: Booking) -> int:
    return booking.deposit_award if booking.deposit_state == DepositState.CAPTURED else 0


def get_owner_earning(booking: Booking) -> int:
    if booking.ended_at is None:
        return booking.subtotal - booking.owner_fee
    return booking.owner_share + get_deposit_charge(booking)


def get_current_deposit_state(booking: Booking, now: datetime) -> DepositState:
    """A hold that lapsed before the job could renew it is not shown as held."""
    if booking.deposit_state == DepositState.HELD and not is_deposit_secured(booking, now):
        return DepositState.SCHEDULED
    return booking.deposit_state


def list_viewer_actions(
    booking: Booking, viewer: User, now: datetime, *, has_reviewed: bool
) -> list[BookingAction]:
    actions = list_allowed_actions(booking, viewer.id, now, has_reviewed=has_reviewed)
    refused_actions = SUSPENDED_ACTIONS if viewer.suspended_at else ()
    return [action for action in actions if action not in refused_actions]


def build_booking_summary(
    booking: Booking, viewer: User, other_party: User, now: datetime, *, has_reviewed: bool
) -> BookingSummary:
    return BookingSummary(
        **vars(TripTerms.model_validate(booking)),
        id=booking.id,
        listing_id=booking.listing_id,
        renter_id=booking.renter_id,
        owner_id=booking.owner_id,
        state=booking.state,
        end_reason=booking.end_reason,
        role=booking.get_role(viewer.id),
        allowed_actions=list_viewer_actions(booking, viewer, now, has_reviewed=has_reviewed),
        listing=build_booked_listing(booking),
        other_party=build_public_user(other_party, booking.get_role(other_party.id)),
        address_text=booking.address_text if is_address_visible(booking, now) else None,
        owner_fee=booking.owner_fee,
        owner_earning=get_owner_earning(booking),
        deposit_state=get_current_deposit_state(booking, now),
        weather_proposed_by=booking.weather_proposed_by,
        paid_at=booking.paid_at,
        expires_at=booking.expires_at,
    )


def build_deadlines(booking: Booking, summary: BookingSummary, now: datetime) -> BookingDeadlines:
    full_refund_until = deadlines.get_free_cancellation_deadline(booking.starts_at)
    is_refundable = booking.ended_at is None and now < full_refund_until
    is_deposit_deferred = booking.deposit_state == DepositState.SCHEDULED
    can_report = bool(booking.completed_at) and BookingAction.REPORT in summary.allowed_actions
    can_review = BookingAction.REVIEW in summary.allowed_actions
    return BookingDeadlines(
        full_refund_until=full_refund_until if is_refundable else None,
        check_in_from=deadlines.get_check_in_opening(booking),
        deposit_hold_at=booking.deposit_due_at if is_deposit_deferred else None,
        report_until=deadlines.get_report_deadline(booking) if can_report else None,
        review_until=deadlines.get_review_deadline(booking) if can_review else None,
        earning_available_at=get_earning_time(booking) if summary.owner_earning else None,
    )


def build_pickup_point(booking: Booking) -> PickupPoint | None:
    if booking.lat is None or booking.lng is None:
        return None
    return PickupPoint(lat=booking.lat, lng=booking.lng)


def format_phone(phone: str) -> str:
    number = phonenumbers.parse(phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def build_contact(user: User) -> PartyContact:
    display_phone = format_phone(user.phone) if user.phone else None
    return PartyContact(full_name=user.full_name, phone=user.phone, display_phone=display_phone)


async def has_user_reviewed(context: Context, booking: Booking, user_id: UUID) -> bool:
    if booking.completed_at is None:
        return False
    statement = select(build_reviewed_predicate(user_id)).where(Booking.id == booking.id)
    return bool(await context.session.scalar(statement))


async def build_booking_detail(
    context: Context, booking: Booking, viewer_id: UUID
) -> BookingDetail:
    viewer = await get_user(context, viewer_id)
    other_party = await get_user(context, booking.get_other_party_id(viewer_id))
    has_reviewed = await has_user_reviewed(context, booking, viewer_id)
    summary = build_booking_summary(
        booking, viewer, other_party, context.now, has_reviewed=has_reviewed
    )
    is_disclosed = is_address_visible(booking, context.now)
    return BookingDetail(
        **vars(summary),
        rules=booking.rules,
        pickup_point=build_pickup_point(booking) if is_disclosed else None,
        other_party_contact=build_contact(other_party) if is_disclosed else None,
        deadlines=build_deadlines(booking, summary, context.now),
        is_instant=booking.request_outcome == RequestOutcome.INSTANT,
        cancelled_by=booking.cancelled_by,
        requested_at=booking.requested_at,
        responded_at=booking.responded_at,
        confirmed_at=booking.confirmed_at,
        checked_in_at=booking.checked_in_at,
        completed_at=booking.completed_at,
        disputed_at=booking.disputed_at,
        ended_at=booking.ended_at,
        payment_intent_id=booking.payment_intent_id,
        deposit_hold_id=booking.deposit_hold_id,
        card_last_digits=booking.card_last_digits if summary.role == Role.RENTER else None,
        captured_amount=booking.captured_amount,
        refunded_amount=booking.refunded_amount,
        late_refund=calculate_late_cancellation(booking).refund,
        deposit_award=booking.deposit_award,
    )
