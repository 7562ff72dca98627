"""A user's bookings in one role, by segment."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select

from roadstead.bookings.schemas import (
    BookingCounts,
    BookingListParameters,
    BookingPage,
    BookingSegment,
)
from roadstead.bookings.views import build_booking_summary, build_reviewed_predicate
from roadstead.core.context import Context
from roadstead.core.pagination import fetch_page_by_time
from roadstead.models.booking import Booking, BookingState
from roadstead.models.user import Role, User

# Each of these three is the predicate of a partial index.
IS_OPEN = Booking.ended_at.is_(None)
IS_PENDING = Booking.expires_at.is_not(None)
IS_PAST = and_(Booking.ended_at.is_not(None), Booking.paid_at.is_not(None))

IS_CONFIRMED = Booking.state == BookingState.CONFIRMED
IS_ACTIVE = Booking.state.in_([BookingState.ACTIVE, BookingState.DISPUTED])

SORT_COLUMNS = {
    BookingSegment.PENDING: Booking.expires_at,
    BookingSegment.UPCOMING: Booking.starts_at,
    BookingSegment.ACTIVE: Booking.starts_at,
    BookingSegment.PAST: Booking.ended_at,
}


def build_role_predicate(user_id: UUID, role: Role) -> ColumnElement[bool]:
    if role == Role.OWNER:
        return and_(Booking.owner_id == user_id, Booking.paid_at.is_not(None))
    return Booking.renter_id == user_id


def build_segment_predicate(segment: BookingSegment, role: Role) -> ColumnElement[bool]:
    is_upcoming = IS_CONFIRMED if role == Role.OWNER else IS_CONFIRMED | IS_PENDING
    return {
        BookingSegment.PENDING: IS_OPEN & IS_PENDING,
        BookingSegment.UPCOMING: IS_OPEN & is_upcoming,
        BookingSegment.ACTIVE: IS_OPEN & IS_ACTIVE,
        BookingSegment.PAST: IS_PAST,
    }[segment]


async def load_booking_page(
    context: Context, user: User, parameters: BookingListParameters
) -> BookingPage:
    """List open bookings soonest first, and past ones latest first."""
    role, segment = parameters.role, parameters.segment
    other_party_id = Booking.renter_id if role == Role.OWNER else Booking.owner_id
    statement = (
        select(Booking, User, build_reviewed_predicate(user.id))
        .join(User, User.id == other_party_id)
        .where(build_role_predicate(user.id, role), build_segment_predicate(segment, role))
    )
    rows, next_cursor = await fetch_page_by_time(
        context.session,
        statement,
        SORT_COLUMNS[segment],
        Booking.id,
        parameters,
        ascending=segment != BookingSegment.PAST,
    )
    items = [
        build_booking_summary(booking, user, other_party, context.now, has_reviewed=has_reviewed)
        for booking, other_party, has_reviewed in rows
    ]
    return BookingPage(items=items, next_cursor=next_cursor)


async def count_bookings(context: Context, user_id: UUID, role: Role) -> BookingCounts:
    is_party = build_role_predicate(user_id, role)
    result = await context.session.execute(
        select(
            func.count().filter(IS_PENDING).label("pending"),
            func.count().filter(IS_CONFIRMED).label("confirmed"),
            func.count().filter(IS_ACTIVE).label("active"),
            func.min(Booking.starts_at).filter(IS_CONFIRMED).label("next_starts_at"),
            exists().where(is_party, IS_PAST).correlate(None).label("has_past"),
        ).where(is_party, IS_OPEN)
    )
    return BookingCounts.model_validate(result.one())
