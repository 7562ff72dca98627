"""Opening a dispute, by a report or as a no-show, and answering it."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from roadstead.bookings.access import lock_booking, lock_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.lifecycle import mark_disputed
from roadstead.bookings.notifications import publish_booking_change
from roadstead.core.context import Context
from roadstead.core.errors import ConflictError, InvalidFieldError, NotFoundError
from roadstead.core.money import format_money
from roadstead.disputes.notifications import notify_answer, notify_no_show, notify_report
from roadstead.disputes.schemas import DisputeStatementInput, ProblemReportInput
from roadstead.images.service import claim_images
from roadstead.models.booking import Booking, BookingState
from roadstead.models.dispute import Dispute, DisputePhoto, DisputeReason, DisputeStatement
from roadstead.models.image import ImagePurpose
from roadstead.models.user import Role, User

ANSWER_WINDOW = timedelta(hours=72)


async def get_booking_dispute(context: Context, booking: Booking) -> Dispute:
    """Call it after locking `booking` to change the dispute: that lock covers it."""
    dispute = await context.session.scalar(
        select(Dispute)
        .where(Dispute.booking_id == booking.id)
        .execution_options(populate_existing=True)
    )
    if dispute is None:
        raise NotFoundError("dispute_not_found", "No problem has been reported on this trip.")
    return dispute


def require_undecided(dispute: Dispute) -> None:
    if dispute.decided_at:
        raise ConflictError("already_decided", "This case has already been decided.")


def validate_claim(booking: Booking, role: Role, claimed_amount: int) -> None:
    limit, limit_name = (
        (booking.deposit_amount, "the deposit")
        if role == Role.OWNER
        else (booking.subtotal, "the rental price")
    )
    if claimed_amount > limit:
        message = f"You can ask for up to {format_money(limit, booking.currency)}, {limit_name}."
        raise InvalidFieldError("claim_too_high", message, "claimedAmount")


async def open_dispute(
    context: Context,
    booking: Booking,
    reason: DisputeReason,
    reporter_id: UUID | None = None,
    claimed_amount: int | None = None,
) -> Dispute:
    dispute = Dispute(
        id=uuid4(),
        booking_id=booking.id,
        reason=reason,
        reporter_id=reporter_id,
        claimed_amount=claimed_amount,
        created_at=context.now,
        answer_deadline=context.now + ANSWER_WINDOW,
    )
    context.session.add(dispute)
    await mark_disputed(context, booking)
    return dispute


async def add_statement(
    context: Context, user: User, booking: Booking, dispute: Dispute, content: DisputeStatementInput
) -> None:
    other_party_id = booking.get_other_party_id(user.id)
    await claim_images(context, user.id, content.image_ids, ImagePurpose.INSPECTION, other_party_id)
    statement = DisputeStatement(
        dispute_id=dispute.id, author_id=user.id, text=content.text, created_at=context.now
    )
    context.session.add(statement)
    await context.session.flush()
    context.session.add_all(
        DisputePhoto(statement_id=statement.id, position=position, image_id=image_id)
        for position, image_id in enumerate(content.image_ids)
    )


async def file_report(
    context: Context, user: User, booking_id: UUID, report: ProblemReportInput
) -> Booking:
    booking = await lock_booking_for_party(context, user.id, booking_id)
    require_action(booking, user.id, BookingAction.REPORT, context.now)
    validate_claim(booking, booking.get_role(user.id), report.claimed_amount or 0)
    dispute = await open_dispute(
        context, booking, report.reason, user.id, report.claimed_amount or None
    )
    await add_statement(context, user, booking, dispute, report)
    await notify_report(context, user, booking, dispute)
    return booking


async def file_answer(
    context: Context, user: User, booking_id: UUID, answer: DisputeStatementInput
) -> Booking:
    """A late answer is accepted until the decision."""
    booking = await lock_booking_for_party(context, user.id, booking_id)
    dispute = await get_booking_dispute(context, booking)
    require_undecided(dispute)
    statement = select(DisputeStatement.author_id).where(DisputeStatement.dispute_id == dispute.id)
    author_ids = set(await context.session.scalars(statement))
    if user.id in author_ids:
        raise ConflictError("already_answered", "You have already given your side.")
    await add_statement(context, user, booking, dispute, answer)
    if author_ids:
        dispute.answered_at = context.now
    await notify_answer(context, user, booking)
    await publish_booking_change(context, booking)
    return booking


async def open_no_show_dispute(context: Context, booking_id: UUID) -> None:
    """Dispute a booking past its handover deadline, unless it changed since the job selected it."""
    booking = await lock_booking(context, booking_id)
    if booking.state == BookingState.CONFIRMED:
        dispute = await open_dispute(context, booking, DisputeReason.NO_SHOW)
        await notify_no_show(context, booking, dispute)
