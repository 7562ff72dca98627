"""Notifies users of messages that stay unread."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from roadstead.core.context import Context, Runtime
from roadstead.core.jobs import Job, process_due_rows
from roadstead.models.conversation import Conversation, ConversationMember, Message
from roadstead.models.listing import Listing
from roadstead.models.notification import NotificationCategory
from roadstead.models.user import User
from roadstead.notifications.service import NotificationContent, create_notification

MAX_PREVIEW_LENGTH = 140


def build_message_preview(message: Message) -> str:
    text = " ".join(message.body.split())
    if len(text) > MAX_PREVIEW_LENGTH:
        return text[: MAX_PREVIEW_LENGTH - 1] + "…"
    return text or "Sent you a photo."


async def notify_member(
    context: Context, conversation: Conversation, member: ConversationMember
) -> None:
    sender = await context.session.get_one(User, conversation.get_other_user_id(member.user_id))
    if sender.closed_at:
        return
    listing = await context.session.get_one(Listing, conversation.listing_id)
    latest_messages = await context.session.scalars(
        select(Message)
        .where(Message.conversation_id == conversation.id, Message.sender_id == sender.id)
        .order_by(Message.sequence.desc())
        .limit(1)
    )
    subject = "Message" if member.unread_count == 1 else f"{member.unread_count} messages"
    content = NotificationContent(
        category=NotificationCategory.MESSAGES,
        title=f"{subject} from {sender.first_name} about {listing.title}",
        body=build_message_preview(latest_messages.one()),
        link=f"chat/{conversation.id}",
        actor_id=sender.id,
    )
    await create_notification(context, member.user_id, content)


def select_due_conversation_ids(now: datetime) -> Select[UUID]:
    return select(ConversationMember.conversation_id).where(ConversationMember.notify_at <= now)


async def notify_due_members(context: Context, conversation_id: UUID) -> None:
    conversation = await context.session.get_one(
        Conversation, conversation_id, with_for_update={"key_share": True}
    )
    members = await context.session.scalars(
        select(ConversationMember).where(
            ConversationMember.conversation_id == conversation_id,
            ConversationMember.notify_at <= context.now,
        )
    )
    for member in members:
        member.notify_at = None
        await notify_member(context, conversation, member)


async def notify_of_unread_messages(runtime: Runtime) -> None:
    await process_due_rows(runtime, select_due_conversation_ids, notify_due_members)


JOBS = [Job("notify_of_unread_messages", notify_of_unread_messages)]
