"""Moves the money of a locked booking when it ends."""

from datetime import datetime

from roadstead.bookings.deposits import release_deposit
from roadstead.bookings.notifications import announce_change
from roadstead.bookings.pricing import Settlement
from roadstead.bookings.transitions import Event, apply_event
from roadstead.core.context import Context
from roadstead.earnings.ledger import EARNING_DELAY, append_earning
from roadstead.listings.occupancy import release_dates
from roadstead.models.booking import Booking
from roadstead.models.ledger import LedgerReason
from roadstead.payments.service import refund_payment, release_hold


def get_earning_time(booking: Booking) -> datetime | None:
    """Return when the owner's share becomes available, or None while the booking is open."""
    if booking.ended_at is None:
        return None
    return max(booking.ended_at, (booking.completed_at or booking.ended_at) + EARNING_DELAY)


async def credit_owner(
    context: Context, booking: Booking, amount: int, reason: LedgerReason, fee: int = 0
) -> None:
    available_at = get_earning_time(booking) or context.now
    await append_earning(context, booking, amount, available_at, reason, fee=fee)


async def distribute_total(
    context: Context, booking: Booking, settlement: Settlement, reason: LedgerReason
) -> None:
    """Call it straight after the ending event: the row must not be flushed between the two."""
    booking.refunded_amount = settlement.refund
    booking.owner_share = settlement.owner_share
    booking.platform_share = settlement.platform_share
    await refund_payment(context, booking, settlement.refund)
    await credit_owner(context, booking, settlement.owner_share, reason, settlement.owner_fee)


async def close_request(context: Context, booking: Booking, event: Event) -> None:
    """End a request, for which nothing was charged, and release its holds."""
    apply_event(booking, event, context.now)
    await release_hold(context, booking, booking.payment_intent_id)
    await release_deposit(context, booking)
    await announce_change(context, booking, event)


async def close_trip(
    context: Context, booking: Booking, event: Event, settlement: Settlement
) -> None:
    """End a confirmed booking that never began, and free its dates and deposit."""
    apply_event(booking, event, context.now)
    await distribute_total(context, booking, settlement, LedgerReason.LATE_CANCELLATION)
    await release_deposit(context, booking)
    await release_dates(context, booking.id)
    await announce_change(context, booking, event)
