"""A trip's price, and how its total is divided when it ends. All functions are pure."""

from dataclasses import dataclass
from datetime import datetime

from roadstead.bookings.deadlines import get_free_cancellation_deadline
from roadstead.core.fees import calculate_owner_fee, calculate_service_fee
from roadstead.models.booking import Booking
from roadstead.models.user import Role


@dataclass(frozen=True)
class Price:
    days: int
    subtotal: int
    service_fee: int
    owner_fee: int
    total: int


@dataclass(frozen=True)
class Settlement:
    """The three parts of a captured total."""

    refund: int
    owner_share: int
    platform_share: int
    # The part of `platform_share` that was deducted from the owner's.
    owner_fee: int = 0


def calculate_price(daily_price: int, days: int) -> Price:
    subtotal = daily_price * days
    service_fee = calculate_service_fee(subtotal)
    return Price(days, subtotal, service_fee, calculate_owner_fee(subtotal), subtotal + service_fee)


def calculate_settlement(booking: Booking, refund_subtotal: int = 0) -> Settlement:
    """Refund `refund_subtotal` of the subtotal, and recompute both fees on the rest."""
    remaining_subtotal = booking.subtotal - refund_subtotal
    service_fee = calculate_service_fee(remaining_subtotal)
    owner_fee = calculate_owner_fee(remaining_subtotal)
    return Settlement(
        refund=booking.total - remaining_subtotal - service_fee,
        owner_share=remaining_subtotal - owner_fee,
        platform_share=service_fee + owner_fee,
        owner_fee=owner_fee,
    )


def calculate_full_refund(booking: Booking) -> Settlement:
    return Settlement(refund=booking.captured_amount, owner_share=0, platform_share=0)


def calculate_late_cancellation(price: Price | Booking) -> Settlement:
    owner_share = price.subtotal // 2
    return Settlement(refund=price.total - owner_share, owner_share=owner_share, platform_share=0)


def calculate_cancellation(booking: Booking, role: Role, now: datetime) -> Settlement:
    """Return the settlement of a cancellation by the party `role` at `now`."""
    is_late = now >= get_free_cancellation_deadline(booking.starts_at)
    if booking.captured_amount and role == Role.RENTER and is_late:
        return calculate_late_cancellation(booking)
    return calculate_full_refund(booking)
