from datetime import date
from uuid import UUID

from dev.seed.context import SeedContext
from roadstead.bookings.answers import accept_request
from roadstead.bookings.creation import create_request
from roadstead.bookings.payment import pay_request
from roadstead.bookings.quotes import build_quote
from roadstead.bookings.schemas import BookingInput, TripDates
from roadstead.models.booking import BookingState
from roadstead.payments.cards import CardInput
from roadstead.users.service import get_user


async def book_trip(
    seed: SeedContext,
    listing_id: UUID,
    renter_id: UUID,
    start_date: date,
    end_date: date,
    is_accepted: bool = True,
) -> UUID:
    """Request and pay at the seed clock's time, and return the booking's id."""
    card = CardInput.model_validate(
        {
            "number": "4242 4242 4242 4242",
            "expiryMonth": 12,
            "expiryYear": seed.started_at.year + 3,
            "cvc": "123",
        }
    )
    async with seed.runtime.begin() as context:
        renter = await get_user(context, renter_id)
        dates = TripDates(start_date=start_date, end_date=end_date)
        quote = await build_quote(context, renter, listing_id, dates)
        request = BookingInput(
            listing_id=listing_id,
            start_date=start_date,
            end_date=end_date,
            expected_total=quote.total,
        )
        booking = await create_request(context, renter, request)
        await pay_request(context, renter, booking.id, card)
        if is_accepted and booking.state == BookingState.REQUESTED:
            await accept_request(context, await get_user(context, booking.owner_id), booking.id)
    return booking.id
