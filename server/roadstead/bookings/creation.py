from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from roadstead.bookings.deadlines import PAYMENT_WINDOW
from roadstead.bookings.eligibility import require_eligible_renter
from roadstead.bookings.offers import load_offer
from roadstead.bookings.pricing import calculate_price
from roadstead.bookings.schemas import BookingInput
from roadstead.core.context import Context
from roadstead.core.errors import ApiError, ConflictError
from roadstead.core.money import format_money
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.listings.schedule import count_trip_days, get_trip_due_time, get_trip_start
from roadstead.models.booking import Booking, BookingState
from roadstead.models.listing import Listing
from roadstead.models.user import User

CREATION_LIMIT = RateLimit("create_booking", 120, timedelta(hours=1))

BOOKINGS = Booking.metadata.tables[Booking.__tablename__]
# The ORM rebuilds an INSERT of a mapped class at each execution, but not one of a table.
INSERT_BOOKING = select(Booking).from_statement(
    insert(BOOKINGS)
    .on_conflict_do_nothing(index_elements=[Booking.renter_id, Booking.idempotency_key])
    .returning(BOOKINGS)
)
SELECT_REPLAYED = select(Booking).where(
    Booking.renter_id == bindparam("renter_id"),
    Booking.idempotency_key == bindparam("idempotency_key"),
)


def build_snapshot(listing: Listing, request: BookingInput, now: datetime) -> dict[str, object]:
    """Return the columns that fix the terms of the trip, whatever the owner edits later."""
    starts_at = get_trip_start(listing, request.start_date)
    return {
        "listing_id": listing.id,
        "owner_id": listing.owner_id,
        "start_date": request.start_date,
        "end_date": request.end_date,
        "starts_at": starts_at,
        "due_back_at": get_trip_due_time(listing, request.start_date, request.end_date),
        "listing_title": listing.title,
        "listing_kind": listing.kind,
        "cover_image_id": listing.cover_image_id,
        "place_label": listing.place_label,
        "time_zone": listing.time_zone,
        "rules": listing.rules,
        "address_text": listing.address_text,
        "lat": listing.lat,
        "lng": listing.lng,
        "currency": listing.currency,
        "daily_price": listing.daily_price,
        "deposit_amount": listing.deposit_amount,
        "state": BookingState.REQUESTED,
        "requested_at": now,
        "expires_at": min(now + PAYMENT_WINDOW, starts_at),
    }


async def insert_request(
    context: Context, renter: User, request: BookingInput, idempotency_key: str | None
) -> Booking | None:
    """Return None if a booking of `renter` already has `idempotency_key`."""
    await check_rate_limit(context, CREATION_LIMIT, renter.id)
    offer = await load_offer(context, renter, request.listing_id, request)
    await require_eligible_renter(context, renter, offer)
    listing = offer.listing
    price = calculate_price(
        listing.daily_price, count_trip_days(request.start_date, request.end_date)
    )
    if price.total != request.expected_total:
        total = format_money(price.total, listing.currency)
        raise ConflictError("price_changed", f"The price has changed. The total is now {total}.")
    values = {
        **build_snapshot(listing, request, context.now),
        **vars(price),
        "renter_id": renter.id,
        "idempotency_key": idempotency_key,
    }
    booking: Booking | None = await context.session.scalar(INSERT_BOOKING, values)
    return booking


async def create_request(
    context: Context, renter: User, request: BookingInput, idempotency_key: str | None = None
) -> Booking:
    """Create an unpaid request, or return the one that `idempotency_key` created before."""
    key = {"renter_id": renter.id, "idempotency_key": idempotency_key}
    try:
        booking = await insert_request(context, renter, request, idempotency_key)
    except ApiError:
        # A replay can fail the checks, as when its own first booking has taken the dates.
        booking = await context.session.scalar(SELECT_REPLAYED, key)
        if booking is None:
            raise
    return booking or (await context.session.scalars(SELECT_REPLAYED, key)).one()
