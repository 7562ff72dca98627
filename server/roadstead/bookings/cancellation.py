"""One party ends a booking: the renter withdraws a request, or either cancels a trip."""

from datetime import datetime
from uuid import UUID

from roadstead.bookings.access import lock_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.pricing import calculate_cancellation
from roadstead.bookings.schemas import CancellationPreview
from roadstead.bookings.settlement import close_request, close_trip
from roadstead.bookings.transitions import Event
from roadstead.core.context import Context
from roadstead.core.errors import ConflictError
from roadstead.core.money import format_money
from roadstead.models.booking import Booking, BookingState
from roadstead.models.user import Role


def is_withdrawal(booking: Booking, role: Role) -> bool:
    return role == Role.RENTER and booking.state == BookingState.REQUESTED


def preview_cancellation(booking: Booking, user_id: UUID, now: datetime) -> CancellationPreview:
    """Return what a cancellation by `user_id` would move, or raise the 409 that it would get."""
    role = booking.get_role(user_id)
    action = BookingAction.WITHDRAW if is_withdrawal(booking, role) else BookingAction.CANCEL
    require_action(booking, user_id, action, now)
    settlement = calculate_cancellation(booking, role, now)
    return CancellationPreview(
        currency=booking.currency,
        charged_amount=booking.captured_amount,
        refund=settlement.refund,
        owner_share=settlement.owner_share,
        counts_against_owner=role == Role.OWNER,
    )


async def cancel_trip(context: Context, booking: Booking, role: Role) -> None:
    """Cancel the locked, confirmed `booking` on behalf of the party `role`."""
    event = Event.CANCEL_AS_OWNER if role == Role.OWNER else Event.CANCEL_AS_RENTER
    await close_trip(context, booking, event, calculate_cancellation(booking, role, context.now))


async def withdraw_or_cancel(
    context: Context, user_id: UUID, booking_id: UUID, expected_refund: int | None = None
) -> Booking:
    booking = await lock_booking_for_party(context, user_id, booking_id)
    preview = preview_cancellation(booking, user_id, context.now)
    if expected_refund not in (None, preview.refund):
        refund = format_money(preview.refund, booking.currency)
        raise ConflictError("refund_changed", f"The refund is now {refund}. Check it and confirm.")
    role = booking.get_role(user_id)
    if is_withdrawal(booking, role):
        await close_request(context, booking, Event.WITHDRAW)
    else:
        await cancel_trip(context, booking, role)
    return booking
