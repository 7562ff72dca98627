from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, exists, func, select, true

from roadstead.core.context import Context
from roadstead.models.booking import Booking, RequestOutcome
from roadstead.models.listing import Listing
from roadstead.models.user import Role, User
from roadstead.super_owner.rule import EVALUATION_WINDOW, OwnerFigures

IS_OWNER = User.closed_at.is_(None) & exists().where(Listing.owner_id == User.id)

WINDOW_START = bindparam("window_start", type_=Booking.paid_at.type)
WAS_CONFIRMED = Booking.confirmed_at >= WINDOW_START
WAS_REQUESTED = Booking.paid_at >= WINDOW_START
# A request expires after 24 hours, so every answer was given within them.
WAS_ANSWERED = Booking.request_outcome == RequestOutcome.ANSWERED
WAS_UNANSWERED = Booking.request_outcome == RequestOutcome.UNANSWERED

BOOKING_COUNTS = (
    select(
        func.count().filter(Booking.completed_at >= WINDOW_START).label("trip_count"),
        func.count().filter(WAS_CONFIRMED).label("confirmed_count"),
        func.count()
        .filter(WAS_CONFIRMED, Booking.cancelled_by == Role.OWNER)
        .label("cancelled_count"),
        func.count().filter(WAS_REQUESTED, WAS_ANSWERED | WAS_UNANSWERED).label("request_count"),
        func.count().filter(WAS_REQUESTED, WAS_ANSWERED).label("answered_count"),
    )
    .where(Booking.owner_id == User.id)
    .lateral()
)
# After the id, the columns are the fields of OwnerFigures, in order.
SELECT_FIGURES = (
    select(User.id, User.owner_rating_sum, User.owner_rating_count, BOOKING_COUNTS)
    .join(BOOKING_COUNTS, true())
    .where(User.id == any_(bindparam("owner_ids", type_=ARRAY(Uuid))))
)


async def fetch_owner_figures(
    context: Context, owner_ids: Sequence[UUID]
) -> dict[UUID, OwnerFigures]:
    parameters = {"owner_ids": owner_ids, "window_start": context.now - EVALUATION_WINDOW}
    rows = await context.session.execute(SELECT_FIGURES, parameters)
    return {owner_id: OwnerFigures(*counts) for owner_id, *counts in rows}
