from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import DateTime, and_, bindparam, case, or_, select, update

from roadstead.auth.dependencies import require_complete_profile
from roadstead.chat.access import can_receive_messages, get_conversation_for_party
from roadstead.chat.frame_schemas import SendMessageFrame
from roadstead.core.context import Context
from roadstead.core.errors import ForbiddenError
from roadstead.core.masking import mask_contacts
from roadstead.images.service import URL_PREFIX, claim_images
from roadstead.models.conversation import ConversationMember, Message
from roadstead.models.image import ImagePurpose
from roadstead.models.user import User
from roadstead.realtime.schemas import MessageCreated
from roadstead.realtime.service import publish_event
from roadstead.users.blocks import build_block_predicate, build_blocked_error

NOTIFICATION_DELAY = timedelta(minutes=1)
# Messages that follow each other more closely than this share one notification.
NOTIFICATION_GAP = timedelta(hours=1)

IS_SENT_MESSAGE = and_(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)
SELECT_RECIPIENT = (
    select(User, build_block_predicate(User.id, bindparam("sender_id")), Message)
    .outerjoin(Message, IS_SENT_MESSAGE)
    .where(User.id == bindparam("recipient_id"))
)

NOW = bindparam("now", type_=DateTime(timezone=True))
IS_RECIPIENT = ConversationMember.user_id == bindparam("recipient_id")
NEEDS_NOTIFICATION = and_(
    IS_RECIPIENT,
    ConversationMember.notify_at.is_(None),
    or_(
        ConversationMember.unread_count == 0,
        ConversationMember.last_message_at <= NOW - NOTIFICATION_GAP,
    ),
)
# Moves the conversation to the top of both inboxes.
UPDATE_INBOXES = (
    update(ConversationMember)
    .where(ConversationMember.conversation_id == bindparam("updated_conversation_id"))
    .values(
        last_message_at=NOW,
        unread_count=ConversationMember.unread_count + case((IS_RECIPIENT, 1), else_=0),
        notify_at=case(
            (NEEDS_NOTIFICATION, NOW + NOTIFICATION_DELAY), else_=ConversationMember.notify_at
        ),
    )
    .execution_options(dml_strategy="core_only")
)


async def claim_chat_image(
    context: Context, sender_id: UUID, recipient_id: UUID, image_url: str | None
) -> UUID | None:
    if image_url is None:
        return None
    image_id = UUID(image_url.removeprefix(URL_PREFIX))
    await claim_images(context, sender_id, [image_id], ImagePurpose.CHAT, recipient_id, "imageUrl")
    return image_id


async def send_message(context: Context, sender: User, frame: SendMessageFrame) -> Message:
    """Store and announce the message, or return the one already stored for its client id."""
    require_complete_profile(sender)
    conversation, has_open_trip = await get_conversation_for_party(
        context, sender, frame.conversation_id, lock=True
    )
    recipient_id = conversation.get_other_user_id(sender.id)
    # A query of its own, because the one that waited for the lock cannot see newer messages.
    result = await context.session.execute(
        SELECT_RECIPIENT,
        {"recipient_id": recipient_id, "sender_id": sender.id, "client_id": frame.client_id},
    )
    recipient, is_blocked, sent_message = result.one()
    if sent_message:
        return sent_message
    if is_blocked:
        raise build_blocked_error()
    if not all(can_receive_messages(user, has_open_trip) for user in (sender, recipient)):
        raise ForbiddenError("recipient_unavailable", "This member can’t receive messages.")

    await context.session.execute(
        UPDATE_INBOXES,
        {
            "updated_conversation_id": conversation.id,
            "recipient_id": recipient_id,
            "now": context.now,
        },
    )
    image_id = await claim_chat_image(context, sender.id, recipient_id, frame.image_url)
    body = frame.body if has_open_trip else mask_contacts(frame.body)
    conversation.last_sequence += 1
    message = Message(
        id=uuid4(),
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=sender.id,
        client_id=frame.client_id,
        body=body,
        is_masked=body != frame.body,
        image_id=image_id,
        sent_at=context.now,
        read_at=None,
    )
    context.session.add(message)
    await publish_event(context, [sender.id, recipient_id], MessageCreated(message_id=message.id))
    return message
