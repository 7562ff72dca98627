from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from roadstead.auth.dependencies import require_complete_profile
from roadstead.chat.access import can_receive_messages, get_conversation_for_party
from roadstead.chat.frame_schemas import SendMessageFrame
from roadstead.core.context import Context
from roadstead.core.errors import ForbiddenError
from roadstead.core.masking import mask_contacts
from roadstead.images.service import URL_PREFIX, claim_images
from roadstead.models.conversation import Conversation, ConversationMember, Message
from roadstead.models.image import ImagePurpose
from roadstead.models.user import User
from roadstead.realtime.schemas import MessageCreated
from roadstead.realtime.service import publish_event
from roadstead.users.blocks import require_not_blocked

NOTIFICATION_DELAY = timedelta(minutes=1)
# Messages that follow each other more closely than this share one notification.
NOTIFICATION_GAP = timedelta(hours=1)

SELECT_SENT_MESSAGE = select(Message).where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)
SELECT_MEMBERS = (
    select(ConversationMember, User)
    .join(User, User.id == ConversationMember.user_id)
    .where(ConversationMember.conversation_id == bindparam("conversation_id"))
)


def record_unread_message(member: ConversationMember, now: datetime) -> None:
    follows_unread_message = (
        member.unread_count > 0
        and member.last_message_at is not None
        and now - member.last_message_at < NOTIFICATION_GAP
    )
    if not follows_unread_message and member.notify_at is None:
        member.notify_at = now + NOTIFICATION_DELAY
    member.unread_count += 1


async def update_inboxes(
    context: Context, conversation: Conversation, sender: User, has_open_trip: bool
) -> None:
    """Move the conversation to the top of both inboxes, or raise 403 if it cannot be sent to."""
    rows = await context.session.execute(SELECT_MEMBERS, {"conversation_id": conversation.id})
    for member, user in rows:
        if not can_receive_messages(user, has_open_trip):
            raise ForbiddenError("recipient_unavailable", "This member can’t receive messages.")
        if user.id != sender.id:
            record_unread_message(member, context.now)
        member.last_message_at = context.now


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
    parameters = {"sender_id": sender.id, "client_id": frame.client_id}
    if sent_message := await context.session.scalar(SELECT_SENT_MESSAGE, parameters):
        return sent_message

    recipient_id = conversation.get_other_user_id(sender.id)
    await require_not_blocked(context, sender.id, recipient_id)
    await update_inboxes(context, conversation, sender, has_open_trip)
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
