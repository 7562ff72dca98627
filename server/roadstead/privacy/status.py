"""What a deletion request does, and what delays the account's closure."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    bindparam,
    exists,
    func,
    or_,
    select,
)

from roadstead.bookings.access import build_party_predicate, build_unsettled_predicate
from roadstead.bookings.closure import list_open_bookings, list_trips_ending_after
from roadstead.bookings.pricing import calculate_cancellation
from roadstead.core.context import Context
from roadstead.earnings.balances import list_balances
from roadstead.models.booking import Booking, BookingState, DepositState
from roadstead.models.ledger import LedgerMonth
from roadstead.models.listing import Listing, ListingState
from roadstead.models.payout import Payout, PayoutState
from roadstead.models.user import User
from roadstead.privacy.schemas import AffectedTrip, ClosureBlocker, DeletionStatus, OwedAmount
from roadstead.users.blocks import UserId

# These three count from the request.
UNDO_PERIOD = timedelta(days=14)
LAST_TRIP_END = timedelta(days=25)
CLOSURE_DEADLINE = timedelta(days=30)

IS_DELETION_PENDING = User.deletion_requested_at.is_not(None) & User.erased_at.is_(None)
IS_IN_DISPUTE = or_(
    Booking.state == BookingState.DISPUTED, Booking.deposit_state == DepositState.AWARDED
)

Instant = ColumnElement[datetime] | datetime


def select_unsettled_booking_ids(user_id: UserId, now: Instant) -> Select[UUID]:
    return select(Booking.id).where(build_party_predicate(user_id), build_unsettled_predicate(now))


async def list_owed_amounts(context: Context, user_id: UUID) -> list[OwedAmount]:
    return [
        OwedAmount(currency=balance.currency, amount=balance.available + balance.pending)
        for balance in await list_balances(context, user_id)
        if balance.available + balance.pending > 0
    ]


def build_blocker_conditions(now: Instant) -> dict[ClosureBlocker, ColumnElement[bool]]:
    """Return the SQL condition on `User` under which each blocker applies."""
    bookings = select_unsettled_booking_ids(User.id, now)
    is_accepted = Booking.state != BookingState.REQUESTED
    is_owed = (
        select(LedgerMonth.currency)
        .where(LedgerMonth.owner_id == User.id)
        .group_by(LedgerMonth.currency)
        .having(func.sum(LedgerMonth.earned - LedgerMonth.withdrawn) > 0)
        .exists()
    )
    return {
        ClosureBlocker.OPEN_DISPUTE: bookings.where(IS_IN_DISPUTE).exists(),
        ClosureBlocker.OPEN_TRIP: bookings.where(~IS_IN_DISPUTE, is_accepted).exists(),
        ClosureBlocker.PENDING_PAYOUT: exists().where(
            Payout.owner_id == User.id, Payout.state == PayoutState.PENDING
        ),
        ClosureBlocker.UNPAID_BALANCE: is_owed & User.payout_account_id.is_not(None),
        ClosureBlocker.MISSING_PAYOUT_ACCOUNT: is_owed & User.payout_account_id.is_(None),
    }


BLOCKER_CONDITIONS = build_blocker_conditions(bindparam("now", type_=DateTime(timezone=True)))


async def list_blockers(context: Context, user: User) -> list[ClosureBlocker]:
    statement = select(*BLOCKER_CONDITIONS.values()).where(User.id == user.id)
    row = (await context.session.execute(statement, {"now": context.now})).one()
    return [blocker for blocker, applies in zip(BLOCKER_CONDITIONS, row, strict=True) if applies]


def build_affected_trip(
    booking: Booking, user_id: UUID, cancelled_at: datetime | None
) -> AffectedTrip:
    role = booking.get_role(user_id)
    return AffectedTrip(
        booking_id=booking.id,
        title=booking.listing_title,
        role=role,
        start_date=booking.start_date,
        end_date=booking.end_date,
        currency=booking.currency,
        refund=calculate_cancellation(booking, role, cancelled_at).refund if cancelled_at else None,
    )


async def count_live_listings(context: Context, owner_id: UUID) -> int:
    statement = select(func.count()).where(
        Listing.owner_id == owner_id, Listing.state == ListingState.LIVE
    )
    return (await context.session.scalars(statement)).one()


async def build_deletion_status(context: Context, user: User) -> DeletionStatus:
    requested_at = user.deletion_requested_at or context.now
    bookings = await list_open_bookings(context, user.id, Booking.paid_at.is_not(None))
    trips = [booking for booking in bookings if booking.state != BookingState.REQUESTED]
    late_trips = await list_trips_ending_after(context, user.id, requested_at + LAST_TRIP_END)
    return DeletionStatus(
        requested_at=user.deletion_requested_at,
        earliest_closure_at=requested_at + UNDO_PERIOD,
        deadline=requested_at + CLOSURE_DEADLINE,
        active_listing_count=await count_live_listings(context, user.id),
        open_request_count=len(bookings) - len(trips),
        cancelled_trips=[build_affected_trip(trip, user.id, context.now) for trip in late_trips],
        remaining_trips=[
            build_affected_trip(trip, user.id, None) for trip in trips if trip not in late_trips
        ],
        owed_amounts=await list_owed_amounts(context, user.id),
        blockers=await list_blockers(context, user),
    )
