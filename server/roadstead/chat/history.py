from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from roadstead.chat.access import get_conversation_for_party
from roadstead.chat.frame_schemas import NewMessageFrame
from roadstead.chat.schemas import (
    ChatMessage,
    ChatMessagePage,
    MessagePageParameters,
)
from roadstead.core.context import Context
from roadstead.core.direct_pool import CompiledStatement, DirectPool
from roadstead.images.service import build_optional_image_url
from roadstead.models.conversation import Message
from roadstead.models.user import User

SELECT_MESSAGES_BY_ID = CompiledStatement(
    select(Message).where(Message.id == any_(bindparam("message_ids", type_=ARRAY(Uuid))))
)


def build_chat_message(message: Message) -> ChatMessage:
    return ChatMessage(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        client_id=message.client_id,
        body=message.body,
        is_masked=message.is_masked,
        image_url=build_optional_image_url(message.image_id),
        sent_at=message.sent_at,
        read_at=message.read_at,
    )


async def load_message_page(
    context: Context, user: User, conversation_id: UUID, page: MessagePageParameters
) -> ChatMessagePage:
    await get_conversation_for_party(context, user, conversation_id)
    statement = select(Message).where(Message.conversation_id == conversation_id)
    if page.after_sequence is not None:
        last_sequence = max(page.after_sequence, page.cursor or 0)
        statement = statement.where(Message.sequence > last_sequence).order_by(Message.sequence)
    else:
        if page.cursor is not None:
            statement = statement.where(Message.sequence < page.cursor)
        statement = statement.order_by(Message.sequence.desc())
    messages = list(await context.session.scalars(statement.limit(page.limit + 1)))
    items = [build_chat_message(message) for message in messages[: page.limit]]
    next_cursor = str(items[-1].sequence) if len(messages) > page.limit else None
    return ChatMessagePage(items=items, next_cursor=next_cursor)


async def load_message_frames(
    pool: DirectPool, message_ids: Sequence[UUID]
) -> dict[UUID, NewMessageFrame]:
    rows = await pool.fetch_all(SELECT_MESSAGES_BY_ID, {"message_ids": message_ids})
    return {
        row["id"]: NewMessageFrame.model_validate(build_chat_message(Message(**row)))
        for row in rows
    }
