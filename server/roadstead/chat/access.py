"""Who may read a conversation and send to it."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from roadstead.auth.dependencies import require_not_suspended
from roadstead.bookings.access import build_address_visible_predicate
from roadstead.core.context import Context
from roadstead.core.errors import NotFoundError
from roadstead.models.booking import Booking
from roadstead.models.conversation import Conversation
from roadstead.models.user import User

IS_PAIR_BOOKING = (Booking.listing_id == Conversation.listing_id) & (
    Booking.renter_id == Conversation.renter_id
)
# Takes the parameter `now`. An open trip lifts masking, and keeps the chat open in a suspension.
HAS_OPEN_TRIP = (
    exists()
    .where(IS_PAIR_BOOKING, build_address_visible_predicate(bindparam("now")))
    .correlate(Conversation)
)

SELECT_CONVERSATION = select(Conversation, HAS_OPEN_TRIP).where(
    Conversation.id == bindparam("conversation_id"),
    bindparam("user_id").in_([Conversation.renter_id, Conversation.owner_id]),
)
LOCK_CONVERSATION = SELECT_CONVERSATION.with_for_update(of=Conversation, key_share=True)


def build_not_found_error() -> NotFoundError:
    return NotFoundError("conversation_not_found", "This conversation is no longer available.")


def can_receive_messages(user: User, has_open_trip: bool) -> bool:
    return user.closed_at is None and (user.suspended_at is None or has_open_trip)


async def get_conversation_for_party(
    context: Context, user: User, conversation_id: UUID, *, lock: bool = False
) -> tuple[Conversation, bool]:
    """Return the conversation and whether its parties have an open trip on its listing."""
    parameters = {"conversation_id": conversation_id, "user_id": user.id, "now": context.now}
    statement = LOCK_CONVERSATION if lock else SELECT_CONVERSATION
    row = (await context.session.execute(statement, parameters)).first()
    if row is None:
        raise build_not_found_error()
    conversation, has_open_trip = row
    if not has_open_trip:
        require_not_suspended(user)
    return conversation, has_open_trip
