"""The owner's answer to a request. Instant book takes the path of an acceptance."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from roadstead.bookings.access import get_booking, lock_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.deposits import defer_early_deposit
from roadstead.bookings.eligibility import require_acceptable_renter
from roadstead.bookings.notifications import announce_change
from roadstead.bookings.settlement import close_request
from roadstead.bookings.transitions import Event, apply_event, record_request_outcome
from roadstead.core.context import Context
from roadstead.core.errors import ApiError, ConflictError
from roadstead.listings.availability import build_conflict_predicate
from roadstead.listings.occupancy import occupy_dates, release_dates
from roadstead.models.booking import Booking, BookingState
from roadstead.models.listing import Listing
from roadstead.models.user import User
from roadstead.outbox.service import OutboxPayload, enqueue_unless_committed
from roadstead.payments.service import capture_hold
from roadstead.users.service import get_user

# With same-day turnaround, sharing a date is not always a conflict.
HAS_CONFLICT = build_conflict_predicate(Booking.start_date, Booking.end_date)


class ResumeAcceptance(OutboxPayload):
    booking_id: UUID


async def close_listing_requests(
    context: Context, listing: Listing, event: Event, *conditions: ColumnElement[bool]
) -> None:
    """End the requests of the locked `listing` that meet `conditions`."""
    requests = await context.session.scalars(
        select(Booking)
        .join(Listing)
        .where(Listing.id == listing.id, Booking.state == BookingState.REQUESTED, *conditions)
        .with_for_update(of=Booking, key_share=True)
        .execution_options(populate_existing=True)
    )
    for request in requests.all():
        await close_request(context, request, event)


async def confirm_booking(
    context: Context, booking: Booking, listing: Listing, event: Event
) -> None:
    """Capture the total of a request that occupies its dates, and confirm; a refusal cancels it."""
    if not await capture_hold(context, booking.payment_intent_id, booking.total):
        await release_dates(context, booking.id)
        record_request_outcome(booking, event, context.now)
        await close_request(context, booking, Event.REFUSE_CAPTURE)
        return
    apply_event(booking, event, context.now)
    booking.confirmed_at = context.now
    booking.captured_amount = booking.total
    await defer_early_deposit(context, booking)
    await announce_change(context, booking, event)
    await close_listing_requests(
        context,
        listing,
        Event.LOSE_DATES,
        Booking.start_date <= booking.end_date,
        Booking.end_date >= booking.start_date,
        HAS_CONFLICT,
    )


async def lock_acceptable_request(
    context: Context, owner: User, booking_id: UUID
) -> tuple[Booking, Listing]:
    """Lock the request and its listing, or raise the reason why `owner` cannot accept it."""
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
        # The request is confirmed by now, or its end releases the hold and so refunds the capture.
        return
    await confirm_booking(context, booking, listing, Event.ACCEPT)


async def decline_request(context: Context, owner: User, booking_id: UUID) -> Booking:
    booking = await lock_booking_for_party(context, owner.id, booking_id)
    require_action(booking, owner.id, BookingAction.DECLINE, context.now)
    await close_request(context, booking, Event.DECLINE)
    return booking
