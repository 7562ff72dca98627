"""The owner's answer to a request."""

from uuid import UUID

from roadstead.auth.dependencies import require_not_suspended
from roadstead.bookings.access import get_booking, lock_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.confirmation import confirm_booking
from roadstead.bookings.eligibility import require_acceptable_renter
from roadstead.bookings.settlement import close_request
from roadstead.bookings.transitions import Event
from roadstead.core.context import Context
from roadstead.core.errors import ApiError, ConflictError
from roadstead.listings.occupancy import occupy_dates
from roadstead.models.booking import Booking
from roadstead.models.listing import Listing
from roadstead.models.user import User
from roadstead.outbox.service import OutboxPayload, enqueue_unless_committed
from roadstead.users.service import get_user


class ResumeAcceptance(OutboxPayload):
    booking_id: UUID


async def lock_acceptable_request(
    context: Context, owner: User, booking_id: UUID
) -> tuple[Booking, Listing]:
    """Lock the request and its listing, or raise the reason why `owner` cannot accept it."""
    require_not_suspended(owner)
    booking = await lock_booking_for_party(context, owner.id, booking_id)
    require_action(booking, owner.id, BookingAction.ACCEPT, context.now)
    listing = await context.session.get_one(Listing, booking.listing_id)
    renter = await get_user(context, booking.renter_id)
    await require_acceptable_renter(context, owner, renter, listing)
    return booking, listing


async def occupy_requested_dates(context: Context, booking: Booking, listing: Listing) -> None:
    try:
        await occupy_dates(context, listing, booking)
    except ConflictError as error:
        message = "Your calendar has these dates blocked. Unblock them, or decline the request."
        raise ConflictError(error.code, message) from error


async def accept_request(context: Context, owner: User, booking_id: UUID) -> Booking:
    """Return the booking confirmed or, after a refused capture, cancelled."""
    booking, listing = await lock_acceptable_request(context, owner, booking_id)
    await occupy_requested_dates(context, booking, listing)
    await enqueue_unless_committed(context, ResumeAcceptance(booking_id=booking.id))
    await confirm_booking(context, booking, listing, Event.ACCEPT)
    return booking


async def resume_acceptance(context: Context, payload: ResumeAcceptance, _key: str) -> None:
    """Repeat an acceptance that did not commit, because its capture may have charged the renter."""
    owner = await get_user(context, (await get_booking(context, payload.booking_id)).owner_id)
    try:
        booking, listing = await lock_acceptable_request(context, owner, payload.booking_id)
        await occupy_dates(context, listing, booking)
    except ApiError:
        # The request is confirmed by now, or cannot be accepted. Its end then refunds any capture.
        return
    await confirm_booking(context, booking, listing, Event.ACCEPT)


async def decline_request(context: Context, owner: User, booking_id: UUID) -> Booking:
    booking = await lock_booking_for_party(context, owner.id, booking_id)
    require_action(booking, owner.id, BookingAction.DECLINE, context.now)
    await close_request(context, booking, Event.DECLINE)
    return booking
