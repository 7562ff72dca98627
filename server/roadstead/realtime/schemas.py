"""Events that cross processes. They carry ids only: a NOTIFY payload holds 8,000 bytes at most."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field

from roadstead.core.schemas import ApiModel


class Frame(ApiModel):
    """A JSON text frame. The server always sends `type`, so the schema marks it as required."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class BookingChanged(Frame):
    type: Literal["booking.changed"] = "booking.changed"
    booking_id: UUID


class ListingChanged(Frame):
    type: Literal["listing.changed"] = "listing.changed"
    listing_id: UUID


class EarningsChanged(Frame):
    type: Literal["earnings.changed"] = "earnings.changed"


class NotificationCreated(Frame):
    type: Literal["notification.created"] = "notification.created"
    notification_id: UUID


class ConversationChanged(Frame):
    type: Literal["conversation.changed"] = "conversation.changed"
    conversation_id: UUID


class MessagesRead(Frame):
    """`reader_id` has read the conversation up to and including `sequence`."""

    type: Literal["message.read"] = "message.read"
    conversation_id: UUID
    reader_id: UUID
    sequence: int
    read_at: AwareDatetime


class MessageCreated(ApiModel):
    """Each process that holds a recipient's socket loads the message and sends `message.new`."""

    type: Literal["message.created"] = "message.created"
    message_id: UUID


class SessionsRevoked(ApiModel):
    """Closes the sockets of one session, or with no `session_id` all of the user's sockets."""

    type: Literal["sessions.revoked"] = "sessions.revoked"
    session_id: UUID | None = None


# These reach clients unchanged.
ClientEvent = (
    BookingChanged
    | ListingChanged
    | EarningsChanged
    | NotificationCreated
    | ConversationChanged
    | MessagesRead
)
Event = ClientEvent | MessageCreated | SessionsRevoked


class EventEnvelope(ApiModel):
    user_ids: list[UUID]
    event: Annotated[Event, Field(discriminator="type")]
