from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from roadstead.core.pagination import MAX_PAGE_SIZE, Page, PageParameters
from roadstead.core.schemas import ApiModel
from roadstead.models.booking import BookingState
from roadstead.users.schemas import PublicUser

MESSAGE_PAGE_SIZE = 50

SequenceNumber = Annotated[int, Field(ge=0, le=2**53)]


class SentMessage(ApiModel):
    """The fields of a message that are fixed when it is sent."""

    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="Counts from 1 in each conversation, without gaps.")
    sender_id: UUID
    client_id: str
    body: str = Field(description="Empty beside an image, and once the sender's account is closed.")
    is_masked: bool
    image_url: str | None
    sent_at: datetime


class ChatMessage(SentMessage):
    read_at: datetime | None


class ChatMessagePage(Page[ChatMessage]):
    pass


class MessagePageParameters(ApiModel):
    after_sequence: SequenceNumber | None = Field(
        default=None, description="Lists the later messages, oldest first, instead of newest first."
    )
    cursor: SequenceNumber | None = Field(
        default=None, description="The sequence number of the previous page's last message."
    )
    limit: int = Field(default=MESSAGE_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ChatRestriction(StrEnum):
    BLOCKED_BY_YOU = "blocked_by_you"
    # The other party has blocked the caller, is suspended or has closed their account.
    UNAVAILABLE = "unavailable"


class ConversationListing(ApiModel):
    title: str
    cover_url: str | None
    daily_price: int
    currency: str
    is_live: bool


class ConversationBooking(ApiModel):
    state: BookingState
    start_date: date
    end_date: date


class ConversationSummary(ApiModel):
    """A conversation as the caller sees it."""

    id: UUID
    listing_id: UUID
    renter_id: UUID
    owner_id: UUID
    booking_id: UUID | None = Field(description="The next open booking, or else the latest one.")
    booking: ConversationBooking | None
    listing: ConversationListing
    other_user: PublicUser
    last_message: ChatMessage | None
    last_message_at: datetime | None
    archived_by_renter: bool
    archived_by_owner: bool
    is_archived: bool = Field(description="By the caller.")
    unread_count: int
    other_read_sequence: int = Field(description="The other party has read up to this message.")
    masks_contacts: bool
    restriction: ChatRestriction | None = Field(description="Why the caller cannot send.")


class ConversationPage(Page[ConversationSummary]):
    pass


class InboxParameters(PageParameters):
    archived: bool = False


class UnreadMessageCounts(ApiModel):
    active: int
    archived: int


class ConversationTarget(ApiModel):
    listing_id: UUID | None = None
    booking_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_id(self) -> Self:
        if (self.listing_id is None) == (self.booking_id is None):
            raise ValueError("Give either listingId or bookingId.")
        return self


class ConversationUpdate(ApiModel):
    is_archived: bool


class ReadMark(ApiModel):
    sequence: SequenceNumber
