"""Who can see a booking and its exact address, and how a booking is locked."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, or_, select

from roadstead.bookings.actions import build_not_found_error
from roadstead.bookings.deadlines import REPORT_WINDOW, get_report_deadline
from roadstead.core.context import Context
from roadstead.listings.service import lock_listing
from roadstead.models.booking import Booking, BookingState, DepositState

# The states in which a booking's dates are taken and its trip is not settled.
COMMITTED_STATES = (BookingState.CONFIRMED, BookingState.ACTIVE, BookingState.DISPUTED)
LOCK_BOOKING = (
    select(Booking)
    .where(Booking.id == bindparam("booking_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def get_booking(context: Context, booking_id: UUID) -> Booking:
    booking = await context.session.get(Booking, booking_id)
    if booking is None:
        raise build_not_found_error()
    return booking


async def get_booking_for_party(context: Context, user_id: UUID, booking_id: UUID) -> Booking:
    """Return the booking to its renter, and to its owner once it is paid; otherwise raise a 404."""
    booking = await get_booking(context, booking_id)
    if user_id == booking.renter_id or (user_id == booking.owner_id and booking.paid_at):
        return booking
    raise build_not_found_error()


async def lock_booking(context: Context, booking_id: UUID) -> Booking:
    """Lock the booking's listing, then lock and reload the booking."""
    booking = await get_booking(context, booking_id)
    await lock_listing(context, booking.listing_id)
    return (await context.session.scalars(LOCK_BOOKING, {"booking_id": booking_id})).one()


async def lock_booking_for_party(context: Context, user_id: UUID, booking_id: UUID) -> Booking:
    booking = await get_booking_for_party(context, user_id, booking_id)
    return await lock_booking(context, booking.id)


def build_party_predicate(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return or_(Booking.renter_id == user_id, Booking.owner_id == user_id)


def build_unsettled_predicate(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Return whether `Booking` is open, can still be reported, or has an uncollected award."""
    return or_(
        Booking.ended_at.is_(None),
        Booking.completed_at > now - REPORT_WINDOW,
        Booking.deposit_state == DepositState.AWARDED,
    )


def is_address_visible(booking: Booking, now: datetime) -> bool:
    """Return whether the parties see the exact address and each other's contact details."""
    if booking.state == BookingState.COMPLETED:
        return now < get_report_deadline(booking)
    return booking.state in COMMITTED_STATES


def build_address_visible_predicate(
    now: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    """Return `is_address_visible` as SQL."""
    return or_(
        Booking.state.in_(COMMITTED_STATES),
        and_(Booking.state == BookingState.COMPLETED, Booking.completed_at + REPORT_WINDOW > now),
    )
