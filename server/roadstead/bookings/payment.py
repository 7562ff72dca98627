"""The renter's card: paying for a request, and replacing the card that declined a deposit."""

from datetime import timedelta
from uuid import UUID

from roadstead.bookings.access import lock_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.confirmation import confirm_booking
from roadstead.bookings.deadlines import REMINDER_LEAD_TIME, get_answer_deadline
from roadstead.bookings.deposits import hold_deposit, schedule_deposit
from roadstead.bookings.eligibility import require_eligible_renter
from roadstead.bookings.messages import Update
from roadstead.bookings.notifications import announce_change
from roadstead.bookings.offers import Offer
from roadstead.bookings.transitions import Event
from roadstead.core.context import Context
from roadstead.core.errors import PaymentRequiredError
from roadstead.core.payment_gateway import AuthorizationPurpose, Card, CardDeclinedError
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.listings.occupancy import occupy_dates, require_no_conflict
from roadstead.listings.service import is_instant_bookable
from roadstead.models.booking import Booking, EndReason
from roadstead.models.listing import Listing
from roadstead.models.user import Role, User
from roadstead.payments.cards import CardInput, parse_card
from roadstead.payments.service import create_payment_method, place_hold, release_hold
from roadstead.users.blocks import has_block
from roadstead.users.service import get_user

# Both limit the testing of stolen cards.
BOOKING_ATTEMPT_LIMIT = RateLimit("card_attempts_per_booking", 10, timedelta(hours=1))
USER_ATTEMPT_LIMIT = RateLimit("card_attempts_per_user", 60, timedelta(hours=1))


def build_declined_error() -> PaymentRequiredError:
    return PaymentRequiredError(
        "card_declined", "Your card was declined, and nothing was charged. Try another card."
    )


def find_payment_refusal(booking: Booking) -> PaymentRequiredError | None:
    """Return the 402 that the booking's last payment attempt ended in."""
    if booking.end_reason == EndReason.CAPTURE_REFUSED:
        return PaymentRequiredError("capture_refused", build_declined_error().message)
    return None if booking.paid_at else build_declined_error()


async def count_card_attempt(context: Context, booking: Booking) -> None:
    await check_rate_limit(context, BOOKING_ATTEMPT_LIMIT, booking.id)
    await check_rate_limit(context, USER_ATTEMPT_LIMIT, booking.renter_id)


async def authorize_card(context: Context, booking: Booking, card: Card) -> bool:
    """Hold the total and the deposit, both or neither. Return whether both were approved."""
    try:
        payment_method_id = await create_payment_method(context, card)
        hold = await place_hold(
            context, booking, AuthorizationPurpose.RENTAL, booking.total, payment_method_id
        )
    except CardDeclinedError:
        return False
    if booking.deposit_amount and not await hold_deposit(context, booking, payment_method_id):
        await release_hold(context, booking, hold.reference)
        return False
    booking.payment_intent_id = hold.reference
    booking.payment_method_id = payment_method_id
    booking.card_last_digits = card.number[-4:]
    booking.paid_at = context.now
    return True


async def send_to_owner(context: Context, booking: Booking) -> None:
    booking.expires_at = get_answer_deadline(context.now, booking.starts_at)
    reminder_at = booking.expires_at - REMINDER_LEAD_TIME
    booking.reminder_at = reminder_at if reminder_at > context.now else None
    await announce_change(context, booking, Update.PAID)


async def pay_request(
    context: Context,
    renter: User,
    booking_id: UUID,
    card_input: CardInput,
    idempotency_key: str | None = None,
) -> Booking:
    """Try the card. A refusal is committed too, so read the result with `find_payment_refusal`."""
    booking = await lock_booking_for_party(context, renter.id, booking_id)
    is_replay = idempotency_key is not None and idempotency_key == booking.payment_idempotency_key
    if is_replay and renter.id == booking.renter_id:
        return booking
    require_action(booking, renter.id, BookingAction.PAY, context.now)
    card = parse_card(card_input, context.now)
    listing = await context.session.get_one(Listing, booking.listing_id)
    owner = await get_user(context, listing.owner_id)
    offer = Offer(listing, owner, await has_block(context, renter.id, owner.id))
    await require_eligible_renter(context, renter, offer)
    await require_no_conflict(context, listing, booking.start_date, booking.end_date)
    await count_card_attempt(context, booking)
    booking.payment_idempotency_key = idempotency_key
    if not await authorize_card(context, booking, card):
        return booking
    if is_instant_bookable(listing, context.now):
        await occupy_dates(context, listing, booking)
        await confirm_booking(context, booking, listing, Event.BOOK_INSTANTLY)
    else:
        await send_to_owner(context, booking)
    return booking


async def replace_card(
    context: Context, renter: User, booking_id: UUID, card_input: CardInput
) -> Booking:
    booking = await lock_booking_for_party(context, renter.id, booking_id)
    require_action(booking, renter.id, BookingAction.REPLACE_CARD, context.now)
    card = parse_card(card_input, context.now)
    await count_card_attempt(context, booking)
    try:
        payment_method_id = await create_payment_method(context, card)
    except CardDeclinedError:
        raise build_declined_error() from None
    if not await hold_deposit(context, booking, payment_method_id):
        raise build_declined_error()
    booking.payment_method_id = payment_method_id
    schedule_deposit(booking, context.now)
    await announce_change(context, booking, Update.DEPOSIT_RESTORED, [Role.OWNER])
    return booking
