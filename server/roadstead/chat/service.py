"""Opens and archives conversations, and marks them as read."""

from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from roadstead.bookings.access import get_booking_for_party
from roadstead.chat.access import get_conversation_for_party
from roadstead.core.context import Context
from roadstead.core.errors import ConflictError
from roadstead.listings.service import get_visible_listing
from roadstead.models.conversation import Conversation, ConversationMember, Message
from roadstead.models.user import User
from roadstead.realtime.schemas import ConversationChanged, MessagesRead
from roadstead.realtime.service import publish_event
from roadstead.users.blocks import require_not_blocked


async def find_conversation_id(context: Context, listing_id: UUID, renter_id: UUID) -> UUID | None:
    return await context.session.scalar(
        select(Conversation.id).where(
            Conversation.listing_id == listing_id, Conversation.renter_id == renter_id
        )
    )


async def find_or_create_conversation(
    context: Context, listing_id: UUID, renter_id: UUID, owner_id: UUID
) -> UUID:
    new_id = uuid4()
    await context.session.execute(
        insert(Conversation)
        .values(
            id=new_id,
            listing_id=listing_id,
            renter_id=renter_id,
            owner_id=owner_id,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
    )
    conversation_id = await find_conversation_id(context, listing_id, renter_id)
    if conversation_id and conversation_id != new_id:
        return conversation_id
    context.session.add_all(
        ConversationMember(conversation_id=new_id, user_id=user_id)
        for user_id in (renter_id, owner_id)
    )
    return new_id


async def open_listing_conversation(context: Context, renter: User, listing_id: UUID) -> UUID:
    """A conversation that exists stays open when its listing is paused or deleted."""
    if conversation_id := await find_conversation_id(context, listing_id, renter.id):
        return conversation_id
    listing = await get_visible_listing(context, listing_id, renter.id)
    if listing.owner_id == renter.id:
        raise ConflictError("own_listing", "This is your own listing.")
    await require_not_blocked(context, renter.id, listing.owner_id)
    return await find_or_create_conversation(context, listing.id, renter.id, listing.owner_id)


async def open_booking_conversation(context: Context, user: User, booking_id: UUID) -> UUID:
    booking = await get_booking_for_party(context, user.id, booking_id)
    return await find_or_create_conversation(
        context, booking.listing_id, booking.renter_id, booking.owner_id
    )


async def set_archived(
    context: Context, user: User, conversation_id: UUID, is_archived: bool
) -> None:
    await get_conversation_for_party(context, user, conversation_id)
    member = await context.session.get_one(ConversationMember, (conversation_id, user.id))
    member.is_archived = is_archived
    await publish_event(context, [user.id], ConversationChanged(conversation_id=conversation_id))


async def mark_messages_read(
    context: Context, reader: User, conversation_id: UUID, sequence: int
) -> None:
    """Mark the other party's messages up to `sequence` as read. The mark never moves back."""
    conversation, _ = await get_conversation_for_party(context, reader, conversation_id, lock=True)
    member = await context.session.get_one(ConversationMember, (conversation_id, reader.id))
    sequence = min(sequence, conversation.last_sequence)
    if sequence <= member.read_sequence:
        return
    read_message_ids = await context.session.scalars(
        update(Message)
        .where(
            Message.conversation_id == conversation_id,
            Message.sequence.between(member.read_sequence + 1, sequence),
            Message.sender_id != reader.id,
        )
        .values(read_at=context.now)
        .returning(Message.id)
    )
    member.read_sequence = sequence
    member.unread_count -= len(read_message_ids.all())
    if member.unread_count == 0:
        member.notify_at = None
    event = MessagesRead(
        conversation_id=conversation_id, reader_id=reader.id, sequence=sequence, read_at=context.now
    )
    await publish_event(context, [conversation.renter_id, conversation.owner_id], event)
