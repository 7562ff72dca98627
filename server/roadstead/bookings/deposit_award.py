"""Collects the part of a deposit that a dispute's decision awarded to the owner."""

from datetime import timedelta
from uuid import UUID

from roadstead.bookings.access import lock_booking
from roadstead.bookings.deposits import drop_deposit_hold, release_deposit, schedule_deposit
from roadstead.bookings.messages import Update
from roadstead.bookings.notifications import announce_change, publish_booking_change
from roadstead.bookings.settlement import credit_owner
from roadstead.core.context import Context
from roadstead.core.payment_gateway import AuthorizationPurpose, CardDeclinedError
from roadstead.models.booking import Booking, DepositState
from roadstead.models.ledger import LedgerReason
from roadstead.outbox.service import OutboxPayload, enqueue_task
from roadstead.payments.service import capture_hold, place_hold, release_hold

# How long after the decision a declined award is retried.
COLLECTION_PERIOD = timedelta(days=14)


class CaptureDeposit(OutboxPayload):
    booking_id: UUID
    is_retry: bool = False


async def request_award_capture(
    context: Context, booking: Booking, *, is_retry: bool = False
) -> None:
    booking.deposit_state = DepositState.AWARDED
    booking.deposit_due_at = None
    payload = CaptureDeposit(booking_id=booking.id, is_retry=is_retry)
    await enqueue_task(context, payload, ordering_key=booking.id)


async def retry_award_capture(context: Context, booking: Booking) -> None:
    """Try the card again, or give the award up once COLLECTION_PERIOD has passed."""
    if booking.ended_at and context.now < booking.ended_at + COLLECTION_PERIOD:
        await request_award_capture(context, booking, is_retry=True)
    else:
        await release_deposit(context, booking)
        await publish_booking_change(context, booking)


async def charge_award(context: Context, booking: Booking) -> bool:
    """Capture the award from the hold or, if that has lapsed, from a new authorisation."""
    amount = booking.deposit_award
    if await capture_hold(context, booking.deposit_hold_id, amount):
        return True
    await drop_deposit_hold(context, booking)
    if booking.payment_method_id is None:
        return False
    try:
        hold = await place_hold(
            context, booking, AuthorizationPurpose.DEPOSIT, amount, booking.payment_method_id
        )
    except CardDeclinedError:
        return False
    if not await capture_hold(context, hold.reference, amount):
        await release_hold(context, booking, hold.reference)
        return False
    booking.deposit_hold_id = hold.reference
    return True


async def capture_deposit(context: Context, payload: CaptureDeposit, _key: str) -> None:
    booking = await lock_booking(context, payload.booking_id)
    if await charge_award(context, booking):
        booking.deposit_state = DepositState.CAPTURED
        booking.deposit_lapses_at = None
        await credit_owner(context, booking, booking.deposit_award, LedgerReason.DEPOSIT_AWARD)
        await announce_change(context, booking, Update.DEPOSIT_CAPTURED)
        return
    schedule_deposit(booking, context.now)
    if not payload.is_retry:
        await announce_change(context, booking, Update.DEPOSIT_UNCOLLECTED)
