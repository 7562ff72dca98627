"""The deadlines that pass without a request."""

from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select

from roadstead.bookings.access import lock_booking
from roadstead.bookings.actions import has_missed_deposit
from roadstead.bookings.deadlines import HANDOVER_GRACE_PERIOD, get_report_deadline
from roadstead.bookings.deposit_award import retry_award_capture
from roadstead.bookings.deposits import hold_deposit, release_deposit, schedule_deposit
from roadstead.bookings.lifecycle import auto_complete_booking
from roadstead.bookings.messages import Update
from roadstead.bookings.notifications import announce_change, publish_booking_change
from roadstead.bookings.pricing import calculate_late_cancellation
from roadstead.bookings.settlement import close_request, close_trip
from roadstead.bookings.transitions import Event
from roadstead.core.context import Context, Runtime
from roadstead.core.jobs import Job, process_due_rows
from roadstead.models.booking import Booking, BookingState, DepositState


def create_booking_job(
    name: str,
    build_due_predicate: Callable[[datetime], ColumnElement[bool]],
    process: Callable[[Context, Booking], Awaitable[None]],
) -> Job:
    """Create a job that calls `process` with each booking that is still due once it is locked."""

    def select_due_ids(now: datetime) -> Select[UUID]:
        return select(Booking.id).where(build_due_predicate(now))

    async def process_if_due(context: Context, booking_id: UUID) -> None:
        booking = await lock_booking(context, booking_id)
        if await context.session.scalar(
            select_due_ids(context.now).where(Booking.id == booking_id)
        ):
            await process(context, booking)

    async def run(runtime: Runtime) -> None:
        await process_due_rows(runtime, select_due_ids, process_if_due)

    return Job(name, run)


async def expire_request(context: Context, booking: Booking) -> None:
    event = Event.EXPIRE_UNANSWERED if booking.paid_at else Event.EXPIRE_UNPAID
    await close_request(context, booking, event)


def build_reminder_predicate(now: datetime) -> ColumnElement[bool]:
    return and_(Booking.reminder_at <= now, Booking.expires_at > now)


async def remind_owner(context: Context, booking: Booking) -> None:
    booking.reminder_at = None
    await announce_change(context, booking, Update.ANSWER_DUE)


def build_overdue_predicate(now: datetime) -> ColumnElement[bool]:
    return and_(
        Booking.ended_at.is_(None),
        Booking.due_back_at <= now - HANDOVER_GRACE_PERIOD,
        Booking.state == BookingState.ACTIVE,
    )


async def renew_deposit(context: Context, booking: Booking) -> None:
    """Place the next hold. The parties hear of the first decline, and of the recovery."""
    was_declined = booking.deposit_state == DepositState.DECLINED
    is_held = await hold_deposit(context, booking, booking.payment_method_id)
    if not is_held and has_missed_deposit(booking, context.now):
        await close_trip(context, booking, Event.MISS_DEPOSIT, calculate_late_cancellation(booking))
        return
    if not is_held:
        booking.deposit_state = DepositState.DECLINED
    schedule_deposit(booking, context.now)
    if is_held and was_declined:
        await announce_change(context, booking, Update.DEPOSIT_RESTORED)
    elif is_held:
        await publish_booking_change(context, booking)
    elif not was_declined:
        await announce_change(context, booking, Update.DEPOSIT_DECLINED)


async def maintain_deposit(context: Context, booking: Booking) -> None:
    if booking.deposit_state == DepositState.AWARDED:
        await retry_award_capture(context, booking)
    elif booking.state == BookingState.COMPLETED and context.now >= get_report_deadline(booking):
        await release_deposit(context, booking)
        await announce_change(context, booking, Update.DEPOSIT_RELEASED)
    else:
        await renew_deposit(context, booking)


JOBS = [
    create_booking_job("expire_requests", lambda now: Booking.expires_at <= now, expire_request),
    create_booking_job("remind_owners", build_reminder_predicate, remind_owner),
    create_booking_job("complete_overdue_trips", build_overdue_predicate, auto_complete_booking),
    create_booking_job(
        "maintain_deposits", lambda now: Booking.deposit_due_at <= now, maintain_deposit
    ),
]
