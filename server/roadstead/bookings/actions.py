"""Who may do what to a booking, and when. `allowedActions` and every route read these rules."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from roadstead.bookings import deadlines
from roadstead.bookings.transitions import (
    ACTIVE,
    COMPLETED,
    CONFIRMED,
    DISPUTED,
    REQUESTED,
    STATE_MESSAGES,
    build_state_error,
)
from roadstead.core.errors import ApiError, ConflictError, NotFoundError
from roadstead.models.booking import Booking, BookingState, DepositState
from roadstead.models.listing import ListingKind
from roadstead.models.user import Role


class BookingAction(StrEnum):
    PAY = "pay"
    ACCEPT = "accept"
    DECLINE = "decline"
    WITHDRAW = "withdraw"
    CANCEL = "cancel"
    PROPOSE_WEATHER_CANCELLATION = "propose_weather_cancellation"
    ACCEPT_WEATHER_CANCELLATION = "accept_weather_cancellation"
    DISMISS_WEATHER_CANCELLATION = "dismiss_weather_cancellation"
    REPLACE_CARD = "replace_card"
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    REPORT = "report"
    REVIEW = "review"
    VIEW_RECEIPT = "view_receipt"


@dataclass(frozen=True)
class Attempt:
    booking: Booking
    role: Role
    now: datetime


@dataclass(frozen=True)
class Condition:
    """A predicate, with the code and message of the 409 that its violation causes."""

    is_met: Callable[[Attempt], bool]
    code: str
    message: str


@dataclass(frozen=True)
class Rule:
    roles: set[Role]
    states: set[BookingState]
    conditions: list[Condition]


def is_deposit_secured(booking: Booking, now: datetime) -> bool:
    """Return whether a hold is in force, or the booking needs none."""
    lapses_at = booking.deposit_lapses_at
    return booking.deposit_amount == 0 or (lapses_at is not None and now < lapses_at)


def has_missed_deposit(booking: Booking, now: datetime) -> bool:
    """Return whether the start has passed without a hold. One that lapses later is replaceable."""
    has_started = booking.state == BookingState.CONFIRMED and now >= booking.starts_at
    return has_started and not is_deposit_secured(booking, booking.starts_at)


def is_before(now: datetime, deadline: datetime | None) -> bool:
    return deadline is not None and now < deadline


UNEXPIRED = Condition(
    lambda attempt: is_before(attempt.now, attempt.booking.expires_at),
    "request_expired",
    "This request has expired.",
)
UNPAID = Condition(
    lambda attempt: attempt.booking.paid_at is None,
    "already_paid",
    "Your card is already on this request.",
)
CHARGED = Condition(
    lambda attempt: attempt.booking.captured_amount > 0,
    "not_charged",
    "Nothing was charged for this booking.",
)
BEFORE_START = Condition(
    lambda attempt: attempt.now < attempt.booking.starts_at,
    "trip_started",
    "The pick-up time has passed, so this trip can’t be cancelled. Report a problem instead.",
)
BEFORE_DUE_BACK = Condition(
    lambda attempt: attempt.now < attempt.booking.due_back_at,
    "trip_over",
    "The dates of this trip are over.",
)
BOAT = Condition(
    lambda attempt: attempt.booking.listing_kind == ListingKind.BOAT,
    "not_a_boat",
    "Only boat trips can be cancelled for weather.",
)
NOT_PROPOSED = Condition(
    lambda attempt: attempt.booking.weather_proposed_by is None,
    "already_proposed",
    "A weather cancellation has already been proposed.",
)
PROPOSED = Condition(
    lambda attempt: attempt.booking.weather_proposed_by is not None,
    "not_proposed",
    "There is no weather cancellation to answer.",
)
NOT_PROPOSER = Condition(
    lambda attempt: attempt.booking.weather_proposed_by != attempt.role,
    "own_proposal",
    "The other side has to agree to your proposal.",
)
DEPOSIT_DECLINED = Condition(
    lambda attempt: attempt.booking.deposit_state == DepositState.DECLINED,
    "card_not_needed",
    "This trip doesn’t need another card.",
)
DEPOSIT_NOT_OVERDUE = Condition(
    lambda attempt: not has_missed_deposit(attempt.booking, attempt.now),
    "deposit_overdue",
    "The pick-up time passed without a deposit hold.",
)
DEPOSIT_SECURED = Condition(
    lambda attempt: is_deposit_secured(attempt.booking, attempt.now),
    "deposit_missing",
    "Check-in waits until the deposit is held on the renter’s card.",
)
CHECK_IN_OPEN = Condition(
    lambda attempt: attempt.now >= deadlines.get_check_in_opening(attempt.booking),
    "check_in_not_open",
    "Check-in opens 2 hours before the trip starts.",
)
BEFORE_HANDOVER_DEADLINE = Condition(
    lambda attempt: attempt.now < deadlines.get_handover_deadline(attempt.booking),
    "handover_closed",
    "This trip was due back over 24 hours ago.",
)
IN_USE = Condition(
    lambda attempt: bool(attempt.booking.checked_in_at) and not attempt.booking.completed_at,
    "wrong_state",
    STATE_MESSAGES[BookingState.DISPUTED],
)
# A disputed trip does not complete by itself, and a late return may be what the dispute is about.
CHECK_OUT_OPEN = replace(
    BEFORE_HANDOVER_DEADLINE,
    is_met=lambda attempt: (
        attempt.booking.state == BookingState.DISPUTED or BEFORE_HANDOVER_DEADLINE.is_met(attempt)
    ),
)
BEGUN = Condition(
    lambda attempt: bool(attempt.booking.checked_in_at) or attempt.now >= attempt.booking.starts_at,
    "trip_not_started",
    "You can report a problem once the trip has begun.",
)
NEVER_DISPUTED = Condition(
    lambda attempt: attempt.booking.disputed_at is None,
    "already_disputed",
    "A problem has already been reported on this trip.",
)
REPORT_OPEN = Condition(
    lambda attempt: attempt.now < deadlines.get_report_deadline(attempt.booking),
    "report_closed",
    "Problems can be reported until 24 hours after a trip ends.",
)
REVIEW_OPEN = Condition(
    lambda attempt: is_before(attempt.now, deadlines.get_review_deadline(attempt.booking)),
    "review_closed",
    "Reviews can be written in the 14 days after a trip ends.",
)

RENTER = {Role.RENTER}
OWNER = {Role.OWNER}
EITHER = RENTER | OWNER

RULES = {
    BookingAction.PAY: Rule(RENTER, REQUESTED, [UNPAID, UNEXPIRED]),
    BookingAction.ACCEPT: Rule(OWNER, REQUESTED, [UNEXPIRED]),
    BookingAction.DECLINE: Rule(OWNER, REQUESTED, [UNEXPIRED]),
    BookingAction.WITHDRAW: Rule(RENTER, REQUESTED, [UNEXPIRED]),
    BookingAction.CANCEL: Rule(EITHER, CONFIRMED, [BEFORE_START]),
    BookingAction.PROPOSE_WEATHER_CANCELLATION: Rule(
        EITHER, CONFIRMED, [BOAT, NOT_PROPOSED, BEFORE_DUE_BACK]
    ),
    BookingAction.ACCEPT_WEATHER_CANCELLATION: Rule(
        EITHER, CONFIRMED, [PROPOSED, NOT_PROPOSER, BEFORE_HANDOVER_DEADLINE]
    ),
    BookingAction.DISMISS_WEATHER_CANCELLATION: Rule(EITHER, CONFIRMED, [PROPOSED]),
    BookingAction.REPLACE_CARD: Rule(
        RENTER, CONFIRMED | ACTIVE | COMPLETED | DISPUTED, [DEPOSIT_DECLINED, DEPOSIT_NOT_OVERDUE]
    ),
    BookingAction.CHECK_IN: Rule(
        EITHER, CONFIRMED, [CHECK_IN_OPEN, BEFORE_HANDOVER_DEADLINE, DEPOSIT_SECURED]
    ),
    BookingAction.CHECK_OUT: Rule(EITHER, ACTIVE | DISPUTED, [IN_USE, CHECK_OUT_OPEN]),
    BookingAction.REPORT: Rule(
        EITHER, CONFIRMED | ACTIVE | COMPLETED, [NEVER_DISPUTED, BEGUN, REPORT_OPEN]
    ),
    BookingAction.REVIEW: Rule(EITHER, COMPLETED | DISPUTED, [REVIEW_OPEN]),
    BookingAction.VIEW_RECEIPT: Rule(RENTER, set(BookingState), [CHARGED]),
}


def build_not_found_error() -> NotFoundError:
    return NotFoundError("booking_not_found", "We can’t find this trip.")


def find_refusal(attempt: Attempt, action: BookingAction) -> ApiError | None:
    rule = RULES[action]
    if attempt.role not in rule.roles:
        return build_not_found_error()
    if attempt.booking.state not in rule.states:
        return build_state_error(attempt.booking)
    for condition in rule.conditions:
        if not condition.is_met(attempt):
            return ConflictError(condition.code, condition.message)
    return None


def require_action(booking: Booking, user_id: UUID, action: BookingAction, now: datetime) -> None:
    """Raise a 404 if `action` belongs to the other party, and a 409 if it is not possible now.

    For REVIEW, the caller checks that the user has not reviewed yet.
    """
    if refusal := find_refusal(Attempt(booking, booking.get_role(user_id), now), action):
        raise refusal


def list_allowed_actions(
    booking: Booking, user_id: UUID, now: datetime, *, has_reviewed: bool
) -> list[BookingAction]:
    attempt = Attempt(booking, booking.get_role(user_id), now)
    actions = [action for action in RULES if find_refusal(attempt, action) is None]
    return [action for action in actions if not (action == BookingAction.REVIEW and has_reviewed)]
