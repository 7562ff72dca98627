"""The deposit hold of a locked booking: placing, renewing and releasing it."""

from datetime import datetime, timedelta

from roadstead.bookings.deadlines import DEPOSIT_LEAD_TIME, get_report_deadline
from roadstead.core.context import Context
from roadstead.core.payment_gateway import AuthorizationPurpose, CardDeclinedError
from roadstead.models.booking import Booking, BookingState, DepositState
from roadstead.payments.service import place_hold, release_hold

RENEWAL_LEAD_TIME = timedelta(hours=24)
RETRY_INTERVAL = timedelta(hours=12)


def calculate_deposit_due_time(booking: Booking, now: datetime) -> datetime | None:
    """Return when the deposit of a booking that was confirmed next needs the job."""
    match booking.deposit_state:
        case DepositState.SCHEDULED:
            due_at = booking.starts_at - DEPOSIT_LEAD_TIME
        case DepositState.HELD if booking.deposit_lapses_at:
            due_at = booking.deposit_lapses_at - RENEWAL_LEAD_TIME
        case DepositState.DECLINED if now < booking.starts_at:
            due_at = min(now + RETRY_INTERVAL, booking.starts_at)
        case DepositState.DECLINED:
            due_at = now + RETRY_INTERVAL
        case DepositState.AWARDED:
            return now + RETRY_INTERVAL
        case _:
            return None
    if booking.state == BookingState.COMPLETED:
        return min(due_at, get_report_deadline(booking))
    return due_at


def schedule_deposit(booking: Booking, now: datetime) -> None:
    booking.deposit_due_at = calculate_deposit_due_time(booking, now)


async def drop_deposit_hold(context: Context, booking: Booking) -> None:
    await release_hold(context, booking, booking.deposit_hold_id)
    booking.deposit_hold_id = booking.deposit_lapses_at = None


async def hold_deposit(context: Context, booking: Booking, payment_method_id: str | None) -> bool:
    """Place a new hold, and only then release the previous one. Return whether it was approved."""
    if payment_method_id is None:
        return False
    try:
        hold = await place_hold(
            context,
            booking,
            AuthorizationPurpose.DEPOSIT,
            booking.deposit_amount,
            payment_method_id,
        )
    except CardDeclinedError:
        return False
    await drop_deposit_hold(context, booking)
    booking.deposit_hold_id, booking.deposit_lapses_at = hold.reference, hold.lapses_at
    booking.deposit_state = DepositState.HELD
    return True


async def defer_early_deposit(context: Context, booking: Booking) -> None:
    """At confirmation, release a hold that would lapse before the start, and schedule the next."""
    if booking.deposit_lapses_at and booking.deposit_lapses_at <= booking.starts_at:
        await drop_deposit_hold(context, booking)
        booking.deposit_state = DepositState.SCHEDULED
    schedule_deposit(booking, context.now)


async def release_deposit(context: Context, booking: Booking) -> None:
    await drop_deposit_hold(context, booking)
    booking.deposit_due_at = None
    if booking.deposit_state != DepositState.NONE:
        booking.deposit_state = DepositState.RELEASED
