"""What happens to bookings when a listing or an account is deleted."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, exists, select, update

from roadstead.bookings.access import (
    COMMITTED_STATES,
    build_party_predicate,
    build_unsettled_predicate,
    lock_booking,
)
from roadstead.bookings.confirmation import close_listing_requests
from roadstead.bookings.settlement import close_request
from roadstead.bookings.transitions import Event
from roadstead.core.context import Context
from roadstead.core.errors import ConflictError
from roadstead.listings.service import lock_owned_listing, mark_listing_deleted
from roadstead.models.booking import Booking, BookingState
from roadstead.models.listing import ERASED_LISTING_TITLE
from roadstead.models.user import User


async def delete_owned_listing(context: Context, owner: User, listing_id: UUID) -> None:
    listing = await lock_owned_listing(context, owner, listing_id)
    has_trips = exists().where(
        Booking.listing_id == listing.id, Booking.state.in_(COMMITTED_STATES)
    )
    if await context.session.scalar(select(has_trips)):
        raise ConflictError(
            "listing_has_trips", "This listing has trips that aren’t over. Pause it instead."
        )
    await close_listing_requests(context, listing, Event.REMOVE_LISTING)
    await mark_listing_deleted(context, listing)


async def list_open_bookings(
    context: Context, user_id: UUID, *conditions: ColumnElement[bool]
) -> list[Booking]:
    """Return them in the order of their listings, which is the order in which to lock them."""
    bookings = await context.session.scalars(
        select(Booking)
        .where(build_party_predicate(user_id), Booking.ended_at.is_(None), *conditions)
        .order_by(Booking.listing_id, Booking.starts_at)
    )
    return list(bookings)


async def close_requests_of_user(context: Context, user_id: UUID) -> None:
    """Withdraw the requests that the user made, and decline those made to them."""
    is_request = Booking.state == BookingState.REQUESTED
    for request in await list_open_bookings(context, user_id, is_request):
        booking = await lock_booking(context, request.id)
        if booking.state == BookingState.REQUESTED:
            event = Event.WITHDRAW if user_id == booking.renter_id else Event.REMOVE_LISTING
            await close_request(context, booking, event)


async def list_trips_ending_after(
    context: Context, user_id: UUID, instant: datetime
) -> list[Booking]:
    """Return the user's trips that can still be cancelled and are due back after `instant`."""
    return await list_open_bookings(
        context,
        user_id,
        Booking.state == BookingState.CONFIRMED,
        Booking.starts_at > context.now,
        Booking.due_back_at > instant,
    )


async def erase_booking_snapshots(context: Context, user_id: UUID) -> None:
    """Erase the user's listings and cards from their bookings. The amounts stay.

    An unsettled booking keeps its payment method, to renew the deposit hold or collect an award.
    """
    await context.session.execute(
        update(Booking)
        .where(Booking.owner_id == user_id)
        .values(
            listing_title=ERASED_LISTING_TITLE,
            cover_image_id=None,
            rules="",
            address_text="",
            lat=None,
            lng=None,
        )
    )
    is_unsettled = build_unsettled_predicate(context.now)
    await context.session.execute(
        update(Booking)
        .where(Booking.renter_id == user_id)
        .values(
            payment_method_id=case((is_unsettled, Booking.payment_method_id)),
            card_last_digits=None,
        )
    )
