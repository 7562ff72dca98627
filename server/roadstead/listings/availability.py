"""The definition of "available". Search and booking evaluate the same SQL conditions."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    cast,
    exists,
    func,
    literal,
    literal_column,
    or_,
    select,
)

from roadstead.core.context import Context
from roadstead.core.errors import ApiError, ConflictError, InvalidFieldError
from roadstead.listings.schedule import MAX_DAYS_AHEAD, validate_trip_dates
from roadstead.models.listing import Listing
from roadstead.models.unavailability import Unavailability

DateExpression = SQLColumnExpression[date]
InstantExpression = SQLColumnExpression[datetime]


def build_conflict_predicate(
    start_date: DateExpression,
    end_date: DateExpression,
    handover_time: SQLColumnExpression[time] = Listing.handover_time,
) -> ColumnElement[bool]:
    """Return whether a booking or block of `Listing` conflicts with a trip on these dates."""
    # Turnaround applies between two trips with one handover time. A block has no such time.
    allows_turnaround = and_(
        Listing.same_day_turnaround,
        Unavailability.handover_time.is_not_distinct_from(handover_time),
    )
    starts_on_return_date = and_(
        Unavailability.end_date == start_date, Unavailability.start_date < start_date
    )
    returns_on_start_date = and_(
        Unavailability.start_date == end_date, Unavailability.start_date > start_date
    )
    return (
        exists()
        .where(
            Unavailability.listing_id == Listing.id,
            Unavailability.end_date >= start_date,
            Unavailability.start_date <= end_date,
            ~and_(allows_turnaround, or_(starts_on_return_date, returns_on_start_date)),
        )
        .correlate_except(Unavailability)
    )


def build_conditions(
    start_date: DateExpression, end_date: DateExpression, now: InstantExpression
) -> dict[str, ColumnElement[bool]]:
    """Return each condition of availability under the error code of its violation."""
    starts_at = func.timezone(Listing.time_zone, start_date.op("+")(Listing.handover_time))
    today = cast(func.timezone(Listing.time_zone, now), Date)
    notice = literal(timedelta(hours=1)).op("*")(Listing.advance_notice_hours)
    days = func.greatest(1, end_date.op("-", return_type=Integer)(start_date))
    # Rendered inline, because a prepared statement can use a partial index only for a constant.
    live = literal_column("'live'", Listing.state.type)
    return {
        "listing_unavailable": Listing.state == live,
        "start_passed": starts_at > now,
        "start_too_soon": starts_at >= now.op("+")(notice.self_group()),
        "start_too_far": start_date.op("-", return_type=Integer)(today) <= MAX_DAYS_AHEAD,
        "trip_too_short": days >= Listing.minimum_days,
        "dates_unavailable": ~build_conflict_predicate(start_date, end_date),
    }


def build_availability_predicate(
    start_date: DateExpression, end_date: DateExpression, now: InstantExpression
) -> ColumnElement[bool]:
    """Return whether `Listing` can be booked for dates that passed `validate_trip_dates`."""
    return and_(*build_conditions(start_date, end_date, now).values())


CONDITIONS = build_conditions(
    bindparam("trip_start_date", type_=Date),
    bindparam("trip_end_date", type_=Date),
    bindparam("now", type_=DateTime(timezone=True)),
)
# The code of the first condition that is violated, or null.
VIOLATION = case(*((~condition, code) for code, condition in CONDITIONS.items()))
SELECT_VIOLATION = select(VIOLATION).where(Listing.id == bindparam("listing_id"))


def describe_notice(hours: int) -> str:
    if hours >= 48 and hours % 24 == 0:
        return f"{hours // 24} days"
    return "1 hour" if hours == 1 else f"{hours} hours"


def build_availability_error(code: str, listing: Listing) -> ApiError:
    notice = describe_notice(listing.advance_notice_hours)
    field_errors = {
        "start_passed": ("That pick-up time has passed. Choose a later day.", "startDate"),
        "start_too_soon": (f"The owner needs {notice} before a trip starts.", "startDate"),
        "start_too_far": ("You can book up to a year ahead.", "startDate"),
        "trip_too_short": (f"The shortest trip is {listing.minimum_days} days.", "endDate"),
    }
    if code in field_errors:
        return InvalidFieldError(code, *field_errors[code])
    conflicts = {
        "listing_unavailable": "This listing isn’t taking bookings right now.",
        "dates_unavailable": "Those dates are taken. Choose others.",
    }
    return ConflictError(code, conflicts[code])


def build_trip_parameters(
    context: Context, listing_id: UUID, start_date: date, end_date: date
) -> dict[str, object]:
    validate_trip_dates(start_date, end_date)
    return {
        "listing_id": listing_id,
        "trip_start_date": start_date,
        "trip_end_date": end_date,
        "now": context.now,
    }


async def require_available(
    context: Context, listing: Listing, start_date: date, end_date: date
) -> None:
    """Raise the 409 or 422 of the first condition that a trip on these dates violates."""
    parameters = build_trip_parameters(context, listing.id, start_date, end_date)
    if code := await context.session.scalar(SELECT_VIOLATION, parameters):
        raise build_availability_error(code, listing)
