"""Confirms a request, after its acceptance or with instant book."""

from sqlalchemy import ColumnElement, select

from roadstead.bookings.deposits import defer_early_deposit
from roadstead.bookings.notifications import announce_change
from roadstead.bookings.settlement import close_request
from roadstead.bookings.transitions import Event, apply_event, record_request_outcome
from roadstead.core.context import Context
from roadstead.listings.availability import build_conflict_predicate
from roadstead.listings.occupancy import release_dates
from roadstead.models.booking import Booking, BookingState
from roadstead.models.listing import Listing
from roadstead.payments.service import capture_hold

# With same-day turnaround, sharing a date is not always a conflict.
HAS_CONFLICT = build_conflict_predicate(Booking.start_date, Booking.end_date)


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
