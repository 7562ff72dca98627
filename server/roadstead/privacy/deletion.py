"""A deletion request, from the tap to the account's closure."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from roadstead.bookings.access import lock_booking
from roadstead.bookings.cancellation import cancel_trip
from roadstead.bookings.closure import close_requests_of_user, list_trips_ending_after
from roadstead.core.context import Context
from roadstead.earnings.payouts import pay_out_balance
from roadstead.listings.service import pause_listings_of_owner
from roadstead.models.booking import BookingState
from roadstead.models.listing import Listing
from roadstead.models.notification import NotificationCategory
from roadstead.models.payout import Payout, PayoutState
from roadstead.models.user import User
from roadstead.notifications.service import NotificationContent, create_notification
from roadstead.privacy.erasure import erase_personal_data
from roadstead.privacy.status import CLOSURE_DEADLINE, LAST_TRIP_END, UNDO_PERIOD, list_blockers
from roadstead.users.service import lock_user

CLOSURE_JOB_PERIOD = timedelta(hours=1)
# Early enough for a run of the job to fall before the deadline.
FORCED_CLOSURE_DELAY = CLOSURE_DEADLINE - 2 * CLOSURE_JOB_PERIOD
PAYOUT_RETRY_DELAY = timedelta(days=3)


async def close_listings_and_bookings(
    context: Context, user_id: UUID, requested_at: datetime
) -> None:
    await pause_listings_of_owner(context, user_id)
    await close_requests_of_user(context, user_id)
    for trip in await list_trips_ending_after(context, user_id, requested_at + LAST_TRIP_END):
        booking = await lock_booking(context, trip.id)
        if booking.state == BookingState.CONFIRMED:
            await cancel_trip(context, booking, booking.get_role(user_id))


async def request_deletion(context: Context, user: User) -> None:
    if user.deletion_requested_at:
        return
    await close_listings_and_bookings(context, user.id, context.now)
    # Locking reloads the row, which a simultaneous request may have changed.
    if (await lock_user(context, user.id)).deletion_requested_at:
        return
    user.deletion_requested_at = context.now
    body = (
        f"Your account closes within {CLOSURE_DEADLINE.days} days, and we pay out what you have"
        " earned first. Until it closes, you can undo this in the app."
    )
    content = NotificationContent(
        NotificationCategory.ACCOUNT, "We have your deletion request", body, "delete-data"
    )
    await create_notification(context, user.id, content)


async def withdraw_deletion(context: Context, user: User) -> None:
    """Listings stay paused and cancelled trips stay cancelled."""
    await lock_user(context, user.id)
    if user.closed_at is None:
        user.deletion_requested_at = None


async def pay_out_remaining_balance(context: Context, owner_id: UUID) -> None:
    has_recent_failure = exists().where(
        Payout.owner_id == owner_id,
        Payout.state == PayoutState.FAILED,
        Payout.created_at > context.now - PAYOUT_RETRY_DELAY,
    )
    if not await context.session.scalar(select(has_recent_failure)):
        await pay_out_balance(context, owner_id)


async def advance_deletion(context: Context, user_id: UUID) -> None:
    """Pay out, close the account when it is time, and erase what had to wait for a settlement."""
    # Listings are locked before their owner.
    await context.session.execute(
        select(Listing.id)
        .where(Listing.owner_id == user_id)
        .order_by(Listing.id)
        .with_for_update(key_share=True)
    )
    user = await lock_user(context, user_id)
    if user.deletion_requested_at is None:
        return
    await pay_out_remaining_balance(context, user_id)
    blockers = await list_blockers(context, user)
    closure_delay = FORCED_CLOSURE_DELAY if blockers else UNDO_PERIOD
    if context.now < user.deletion_requested_at + closure_delay:
        return
    await close_listings_and_bookings(context, user_id, user.deletion_requested_at)
    user.closed_at = user.closed_at or context.now
    await erase_personal_data(context, user)
    if not await list_blockers(context, user):
        user.payout_account_id = None
        user.erased_at = context.now
