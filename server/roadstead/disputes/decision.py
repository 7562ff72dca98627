"""An administrator's decision, and its preview."""

from datetime import datetime
from uuid import UUID

from roadstead.bookings.access import lock_booking
from roadstead.bookings.lifecycle import settle_dispute
from roadstead.bookings.pricing import Settlement, calculate_settlement
from roadstead.core.context import Context
from roadstead.core.dates import format_local_time
from roadstead.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from roadstead.core.money import format_money
from roadstead.disputes.notifications import notify_decision
from roadstead.disputes.schemas import DisputeDecisionInput
from roadstead.disputes.service import get_booking_dispute, require_undecided
from roadstead.models.booking import Booking
from roadstead.models.dispute import Dispute
from roadstead.models.user import User


def is_decidable(dispute: Dispute, now: datetime) -> bool:
    """Return whether `dispute` is open, and both statements are in or the deadline has passed."""
    is_answer_period_over = dispute.answered_at is not None or now >= dispute.answer_deadline
    return dispute.decided_at is None and is_answer_period_over


def preview_decision(booking: Booking, refund_subtotal: int, deposit_award: int) -> Settlement:
    """Return how the total would be divided. `deposit_award` comes on top of the owner's share."""
    if not 0 <= refund_subtotal <= booking.subtotal:
        message = f"Refund up to {format_money(booking.subtotal, booking.currency)}, the subtotal."
        raise InvalidFieldError("refund_too_high", message, "refundSubtotal")
    if not 0 <= deposit_award <= booking.deposit_amount:
        limit = format_money(booking.deposit_amount, booking.currency)
        raise InvalidFieldError(
            "award_too_high", f"Award up to {limit}, the deposit.", "depositAward"
        )
    return calculate_settlement(booking, refund_subtotal)


async def decide_dispute(
    context: Context, booking_id: UUID, admin: User, decision: DisputeDecisionInput
) -> Dispute:
    booking = await lock_booking(context, booking_id)
    if admin.id in (booking.owner_id, booking.renter_id):
        raise ForbiddenError("own_case", "Another administrator has to decide your own trip.")
    dispute = await get_booking_dispute(context, booking)
    require_undecided(dispute)
    if not is_decidable(dispute, context.now):
        deadline = format_local_time(dispute.answer_deadline, booking.time_zone)
        raise ConflictError("answer_pending", f"An answer can still come until {deadline}.")
    settlement = preview_decision(booking, decision.refund_subtotal, decision.deposit_award)

    dispute.decided_at = context.now
    dispute.decided_by_id = admin.id
    dispute.refund_subtotal = decision.refund_subtotal
    dispute.deposit_award = decision.deposit_award
    dispute.decision_note = decision.note
    await settle_dispute(context, booking, decision.refund_subtotal, decision.deposit_award)
    await notify_decision(context, booking, settlement, decision.deposit_award)
    return dispute
