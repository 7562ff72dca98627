"""What each party is told about a change. `build_message_fields` fills the placeholders."""

from enum import Enum, auto
from typing import NamedTuple

from roadstead.bookings.transitions import Event
from roadstead.models.user import Role


class Update(Enum):
    """A change that leaves the booking's state as it is."""

    PAID = auto()
    ANSWER_DUE = auto()
    WEATHER_PROPOSED = auto()
    WEATHER_REFUSED = auto()
    WEATHER_WITHDRAWN = auto()
    DEPOSIT_DECLINED = auto()
    DEPOSIT_RESTORED = auto()
    DEPOSIT_RELEASED = auto()
    DEPOSIT_CAPTURED = auto()
    DEPOSIT_UNCOLLECTED = auto()


DEPOSIT_UPDATES = {update for update in Update if update.name.startswith("DEPOSIT_")}


class Message(NamedTuple):
    title: str
    body: str


def build_shared_messages(title: str, body: str) -> dict[Role, Message]:
    return dict.fromkeys(Role, Message(title, body))


NOT_CHARGED = "You haven’t been charged, and the hold on your card is released."
CONFIRMATION_BODY = (
    "{trip}. Pick-up is on {starts_at}, local time. We charged {total} to your card."
)

MESSAGES: dict[Event | Update, dict[Role, Message]] = {
    Update.PAID: {
        Role.OWNER: Message(
            "{name} wants to book", "{trip}. You would earn {earning}. Answer by {expires_at}."
        ),
    },
    Update.ANSWER_DUE: {
        Role.OWNER: Message("{name} is still waiting", "{trip}. The request expires {expires_at}."),
    },
    Event.ACCEPT: {Role.RENTER: Message("{name} accepted your request", CONFIRMATION_BODY)},
    Event.BOOK_INSTANTLY: {
        Role.RENTER: Message("Your trip is booked", CONFIRMATION_BODY),
        Role.OWNER: Message(
            "{name} booked a trip", "{trip}. Pick-up is on {starts_at}. You will earn {earning}."
        ),
    },
    Event.DECLINE: {
        Role.RENTER: Message("{name} declined your request", "{trip}. " + NOT_CHARGED),
    },
    Event.LOSE_DATES: {
        Role.RENTER: Message("Those dates went to another booking", "{trip}. " + NOT_CHARGED),
    },
    Event.REMOVE_LISTING: {
        Role.RENTER: Message("This listing is no longer available", "{trip}. " + NOT_CHARGED),
    },
    Event.EXPIRE_UNANSWERED: {
        Role.RENTER: Message("Your request expired", "{trip}. " + NOT_CHARGED),
        Role.OWNER: Message("{name}’s request expired", "{trip}. It wasn’t answered in time."),
    },
    Event.WITHDRAW: {
        Role.OWNER: Message("{name} withdrew their request", "{trip}. There is nothing to do."),
    },
    Event.REFUSE_CAPTURE: {
        Role.RENTER: Message(
            "Your card was declined",
            "{trip}. The request is cancelled and you haven’t been charged. "
            "You can book again with another card.",
        ),
        Role.OWNER: Message(
            "{name}’s card was declined", "{trip}. The request is cancelled and the dates are free."
        ),
    },
    Event.CANCEL_AS_RENTER: {
        Role.RENTER: Message("You cancelled your trip", "{trip}. {refund} goes back to your card."),
        Role.OWNER: Message("{name} cancelled", "{trip}. The dates are free again.{compensation}"),
    },
    Event.CANCEL_AS_OWNER: {
        Role.RENTER: Message(
            "{name} cancelled your trip", "{trip}. The full {refund} goes back to your card."
        ),
    },
    Update.WEATHER_PROPOSED: build_shared_messages(
        "{name} proposes cancelling for weather",
        "{trip}. If you agree, the trip is refunded in full and counts against nobody.",
    ),
    Update.WEATHER_REFUSED: build_shared_messages(
        "{name} wants to go ahead", "{trip} stays booked."
    ),
    Update.WEATHER_WITHDRAWN: build_shared_messages(
        "{name} withdrew the weather proposal", "{trip} stays booked."
    ),
    Event.CANCEL_FOR_WEATHER: build_shared_messages(
        "Cancelled for weather", "{trip}. You both agreed, and {refund} is refunded in full."
    ),
    Update.DEPOSIT_DECLINED: {
        Role.RENTER: Message(
            "We need another card for your deposit",
            "{trip}. Your card declined the {deposit} hold.{deposit_deadline}",
        ),
        Role.OWNER: Message(
            "{name}’s deposit couldn’t be held",
            "{trip}. Their card declined the {deposit} hold, and we asked for another.",
        ),
    },
    Update.DEPOSIT_RESTORED: build_shared_messages(
        "The deposit is held", "{trip}. The {deposit} hold is now in place."
    ),
    Event.MISS_DEPOSIT: {
        Role.RENTER: Message(
            "Your trip was cancelled",
            "{trip}. There was no deposit hold at pick-up time. {refund} goes back to your card.",
        ),
        Role.OWNER: Message(
            "{name}’s trip was cancelled",
            "{trip}. There was no deposit hold at pick-up time.{compensation}",
        ),
    },
    Event.AUTO_COMPLETE: build_shared_messages(
        "Your trip with {name} is complete",
        "{trip}. Nobody checked out, so it ended 24 hours after it was due back. "
        "You can report a problem until {report_deadline}.",
    ),
    Update.DEPOSIT_RELEASED: {
        Role.RENTER: Message("Your deposit is released", "{trip}. The {deposit} hold has ended."),
    },
    Update.DEPOSIT_CAPTURED: {
        Role.RENTER: Message("{award} was taken from your deposit", "{trip}. The hold has ended."),
        Role.OWNER: Message("{award} from the deposit is yours", "{trip}. It’s in your earnings."),
    },
    Update.DEPOSIT_UNCOLLECTED: {
        Role.RENTER: Message(
            "We couldn’t charge your deposit",
            "{trip}. Your card declined the {award} awarded to {name}. We’ll try again.",
        ),
        Role.OWNER: Message(
            "The deposit award is delayed",
            "{trip}. {name}’s card declined the {award}. We’ll keep trying.",
        ),
    },
}
