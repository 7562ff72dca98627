"""A boat trip's weather cancellation: one party proposes it, and the other agrees."""

from datetime import timedelta
from uuid import UUID

from roadstead.bookings.access import lock_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.messages import Update
from roadstead.bookings.notifications import announce_change
from roadstead.bookings.pricing import calculate_full_refund
from roadstead.bookings.settlement import close_trip
from roadstead.bookings.transitions import Event
from roadstead.core.context import Context
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.models.booking import Booking

# Each proposal sends the other party a mail.
PROPOSAL_LIMIT = RateLimit("weather_proposals", 5, timedelta(days=1))


async def announce_to_other_party(
    context: Context, booking: Booking, user_id: UUID, update: Update
) -> None:
    other_role = booking.get_role(booking.get_other_party_id(user_id))
    await announce_change(context, booking, update, [other_role])


async def create_proposal(context: Context, user_id: UUID, booking_id: UUID) -> Booking:
    booking = await lock_booking_for_party(context, user_id, booking_id)
    require_action(booking, user_id, BookingAction.PROPOSE_WEATHER_CANCELLATION, context.now)
    await check_rate_limit(context, PROPOSAL_LIMIT, f"{booking.id}:{user_id}")
    booking.weather_proposed_by = booking.get_role(user_id)
    await announce_to_other_party(context, booking, user_id, Update.WEATHER_PROPOSED)
    return booking


async def accept_proposal(context: Context, user_id: UUID, booking_id: UUID) -> Booking:
    booking = await lock_booking_for_party(context, user_id, booking_id)
    require_action(booking, user_id, BookingAction.ACCEPT_WEATHER_CANCELLATION, context.now)
    await close_trip(context, booking, Event.CANCEL_FOR_WEATHER, calculate_full_refund(booking))
    return booking


async def dismiss_proposal(context: Context, user_id: UUID, booking_id: UUID) -> Booking:
    """Withdraw the user's own proposal, or refuse the other party's."""
    booking = await lock_booking_for_party(context, user_id, booking_id)
    require_action(booking, user_id, BookingAction.DISMISS_WEATHER_CANCELLATION, context.now)
    is_proposer = booking.weather_proposed_by == booking.get_role(user_id)
    booking.weather_proposed_by = None
    update = Update.WEATHER_WITHDRAWN if is_proposer else Update.WEATHER_REFUSED
    await announce_to_other_party(context, booking, user_id, update)
    return booking
