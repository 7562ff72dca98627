"""The booking state machine. No other module assigns `Booking.state`."""

from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto

from roadstead.core.errors import ConflictError
from roadstead.models.booking import Booking, EndReason
from roadstead.models.booking import BookingState as State
from roadstead.models.booking import RequestOutcome as Outcome
from roadstead.models.user import Role


class Event(Enum):
    ACCEPT = auto()
    BOOK_INSTANTLY = auto()
    DECLINE = auto()
    LOSE_DATES = auto()
    REMOVE_LISTING = auto()
    EXPIRE_UNPAID = auto()
    EXPIRE_UNANSWERED = auto()
    WITHDRAW = auto()
    REFUSE_CAPTURE = auto()
    CANCEL_AS_RENTER = auto()
    CANCEL_AS_OWNER = auto()
    CANCEL_FOR_WEATHER = auto()
    MISS_DEPOSIT = auto()
    CHECK_IN = auto()
    CHECK_OUT = auto()
    AUTO_COMPLETE = auto()
    DISPUTE = auto()
    DECIDE_STARTED = auto()
    DECIDE_UNSTARTED = auto()


@dataclass(frozen=True)
class Transition:
    sources: set[State]
    target: State
    # Set exactly when `target` ends the booking.
    end_reason: EndReason | None = None


REQUESTED = {State.REQUESTED}
CONFIRMED = {State.CONFIRMED}
ACTIVE = {State.ACTIVE}
COMPLETED = {State.COMPLETED}
DISPUTED = {State.DISPUTED}

# fmt: off
TRANSITIONS = {
    Event.ACCEPT:             Transition(REQUESTED, State.CONFIRMED),
    Event.BOOK_INSTANTLY:     Transition(REQUESTED, State.CONFIRMED),
    Event.DECLINE:            Transition(REQUESTED, State.DECLINED,  EndReason.OWNER_DECLINED),
    Event.LOSE_DATES:         Transition(REQUESTED, State.DECLINED,  EndReason.DATES_TAKEN),
    Event.REMOVE_LISTING:     Transition(REQUESTED, State.DECLINED,  EndReason.LISTING_REMOVED),
    Event.EXPIRE_UNPAID:      Transition(REQUESTED, State.EXPIRED,   EndReason.UNPAID),
    Event.EXPIRE_UNANSWERED:  Transition(REQUESTED, State.EXPIRED,   EndReason.UNANSWERED),
    Event.WITHDRAW:           Transition(REQUESTED, State.CANCELLED, EndReason.WITHDRAWN),
    Event.REFUSE_CAPTURE:     Transition(REQUESTED, State.CANCELLED, EndReason.CAPTURE_REFUSED),
    Event.CANCEL_AS_RENTER:   Transition(CONFIRMED, State.CANCELLED, EndReason.RENTER_CANCELLED),
    Event.CANCEL_AS_OWNER:    Transition(CONFIRMED, State.CANCELLED, EndReason.OWNER_CANCELLED),
    Event.CANCEL_FOR_WEATHER: Transition(CONFIRMED, State.CANCELLED, EndReason.WEATHER),
    Event.MISS_DEPOSIT:       Transition(CONFIRMED, State.CANCELLED, EndReason.DEPOSIT_MISSING),
    Event.CHECK_IN:           Transition(CONFIRMED, State.ACTIVE),
    Event.CHECK_OUT:          Transition(ACTIVE,    State.COMPLETED, EndReason.CHECKED_OUT),
    Event.AUTO_COMPLETE:      Transition(ACTIVE,    State.COMPLETED, EndReason.AUTO_COMPLETED),
    Event.DISPUTE:            Transition(CONFIRMED | ACTIVE | COMPLETED, State.DISPUTED),
    Event.DECIDE_STARTED:     Transition(DISPUTED,  State.COMPLETED, EndReason.DISPUTE_DECIDED),
    Event.DECIDE_UNSTARTED:   Transition(DISPUTED,  State.CANCELLED, EndReason.DISPUTE_DECIDED),
}
# fmt: on

# A refused capture keeps the outcome of the answer or instant booking that preceded it.
REQUEST_OUTCOMES = {
    Event.ACCEPT: Outcome.ANSWERED,
    Event.DECLINE: Outcome.ANSWERED,
    Event.EXPIRE_UNANSWERED: Outcome.UNANSWERED,
    Event.BOOK_INSTANTLY: Outcome.INSTANT,
    Event.EXPIRE_UNPAID: Outcome.UNPAID,
    Event.WITHDRAW: Outcome.WITHDRAWN,
    Event.LOSE_DATES: Outcome.AUTO_DECLINED,
    Event.REMOVE_LISTING: Outcome.AUTO_DECLINED,
}

CANCELLING_ROLES = {
    Event.WITHDRAW: Role.RENTER,
    Event.CANCEL_AS_RENTER: Role.RENTER,
    Event.MISS_DEPOSIT: Role.RENTER,
    Event.CANCEL_AS_OWNER: Role.OWNER,
}

STATE_MESSAGES = {
    State.REQUESTED: "This request hasn’t been accepted yet.",
    State.CONFIRMED: "This trip is already confirmed.",
    State.DECLINED: "This request has been declined.",
    State.EXPIRED: "This request has expired.",
    State.CANCELLED: "This booking has been cancelled.",
    State.ACTIVE: "This trip has already begun.",
    State.COMPLETED: "This trip has ended.",
    State.DISPUTED: "A problem has been reported on this trip, and we’re looking into it.",
}


def build_state_error(booking: Booking) -> ConflictError:
    if booking.end_reason == EndReason.DATES_TAKEN:
        return ConflictError("dates_unavailable", "Those dates have gone to another booking.")
    return ConflictError("wrong_state", STATE_MESSAGES[booking.state])


def record_request_outcome(booking: Booking, event: Event, now: datetime) -> None:
    booking.request_outcome = REQUEST_OUTCOMES[event]
    if booking.request_outcome in (Outcome.ANSWERED, Outcome.INSTANT):
        booking.responded_at = now


def apply_event(booking: Booking, event: Event, now: datetime) -> None:
    """Change the state of the locked `booking`, or raise a 409 if the table has no such change."""
    transition = TRANSITIONS[event]
    if booking.state not in transition.sources:
        raise build_state_error(booking)
    if event in REQUEST_OUTCOMES:
        record_request_outcome(booking, event, now)
    booking.state = transition.target
    booking.end_reason = transition.end_reason
    booking.ended_at = now if transition.end_reason else None
    booking.cancelled_by = CANCELLING_ROLES.get(event)
    booking.expires_at = booking.reminder_at = booking.weather_proposed_by = None
