"""The changes that handovers and disputes make to a locked booking."""

from datetime import datetime

from roadstead.bookings.deadlines import get_handover_deadline
from roadstead.bookings.deposit_award import request_award_capture
from roadstead.bookings.deposits import release_deposit, schedule_deposit
from roadstead.bookings.notifications import announce_change, publish_booking_change
from roadstead.bookings.pricing import calculate_settlement
from roadstead.bookings.settlement import distribute_total
from roadstead.bookings.transitions import Event, apply_event
from roadstead.core.context import Context
from roadstead.earnings.ledger import offset_earning
from roadstead.listings.occupancy import release_dates
from roadstead.listings.service import record_listing_trip
from roadstead.models.booking import Booking, BookingState
from roadstead.models.ledger import LedgerReason
from roadstead.users.reputation import record_completed_trip


async def activate_booking(context: Context, booking: Booking) -> None:
    apply_event(booking, Event.CHECK_IN, context.now)
    booking.checked_in_at = context.now
    await announce_change(context, booking, Event.CHECK_IN)


async def record_completion(context: Context, booking: Booking, completed_at: datetime) -> None:
    """Call it before crediting the owner, since it locks both users in a deadlock-free order."""
    await record_listing_trip(context, booking.listing_id)
    await record_completed_trip(context, booking.renter_id, booking.owner_id)
    booking.completed_at = completed_at


async def finish_trip(
    context: Context, booking: Booking, event: Event, completed_at: datetime
) -> None:
    await record_completion(context, booking, completed_at)
    apply_event(booking, event, completed_at)
    await distribute_total(context, booking, calculate_settlement(booking), LedgerReason.TRIP)
    schedule_deposit(booking, context.now)
    await announce_change(context, booking, event)


async def complete_booking(context: Context, booking: Booking) -> None:
    """A disputed booking stays disputed: its money waits for the decision."""
    if booking.state == BookingState.DISPUTED:
        await record_completion(context, booking, context.now)
        await publish_booking_change(context, booking)
    else:
        await finish_trip(context, booking, Event.CHECK_OUT, context.now)


async def auto_complete_booking(context: Context, booking: Booking) -> None:
    """Complete as of the deadline, so that later deadlines do not depend on when the job ran."""
    await finish_trip(context, booking, Event.AUTO_COMPLETE, get_handover_deadline(booking))


async def mark_disputed(context: Context, booking: Booking) -> None:
    """Reopen the booking's money. It keeps its dates and its deposit hold."""
    apply_event(booking, Event.DISPUTE, context.now)
    booking.disputed_at = context.now
    booking.owner_share = booking.platform_share = 0
    await offset_earning(context, booking)
    schedule_deposit(booking, context.now)
    await announce_change(context, booking, Event.DISPUTE)


async def settle_dispute(
    context: Context, booking: Booking, refund_subtotal: int, deposit_award: int
) -> None:
    """The caller keeps `refund_subtotal` within the subtotal and `deposit_award` the deposit."""
    has_begun = booking.checked_in_at is not None
    if has_begun and booking.completed_at is None:
        await record_completion(context, booking, context.now)
    event = Event.DECIDE_STARTED if has_begun else Event.DECIDE_UNSTARTED
    apply_event(booking, event, context.now)
    settlement = calculate_settlement(booking, refund_subtotal)
    await distribute_total(context, booking, settlement, LedgerReason.DISPUTE_DECISION)
    booking.deposit_award = deposit_award
    if deposit_award:
        await request_award_capture(context, booking)
    else:
        await release_deposit(context, booking)
    if not has_begun:
        await release_dates(context, booking.id)
    await announce_change(context, booking, event)
