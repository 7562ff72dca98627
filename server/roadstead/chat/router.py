from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import SessionUser, require_complete_profile
from roadstead.chat import history, inbox, service
from roadstead.chat.schemas import (
    ChatMessagePage,
    ConversationPage,
    ConversationSummary,
    ConversationTarget,
    ConversationUpdate,
    InboxParameters,
    MessagePageParameters,
    ReadMark,
    UnreadMessageCounts,
)
from roadstead.chat.socket_router import router as socket_router
from roadstead.core.context import RequestContext

# Routes take `SessionUser`: the services limit a suspended user to the chats of their open trips.
router = APIRouter(tags=["Chat"])
router.include_router(socket_router)


@router.post("/conversations")
async def open_conversation(
    context: RequestContext, user: SessionUser, body: ConversationTarget
) -> ConversationSummary:
    """Return the one conversation of a listing and renter, and create it if it is missing."""
    require_complete_profile(user)
    if body.booking_id:
        conversation_id = await service.open_booking_conversation(context, user, body.booking_id)
    elif body.listing_id:
        conversation_id = await service.open_listing_conversation(context, user, body.listing_id)
    return await inbox.load_summary(context, user, conversation_id)


@router.get("/conversations")
async def list_conversations(
    context: RequestContext, user: SessionUser, page: Annotated[InboxParameters, Query()]
) -> ConversationPage:
    """List the conversations that have a message, the most recent first."""
    return await inbox.load_inbox_page(context, user, page)


@router.get("/me/unread-messages")
async def get_unread_message_counts(
    context: RequestContext, user: SessionUser
) -> UnreadMessageCounts:
    return await inbox.count_unread_messages(context, user)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    context: RequestContext, user: SessionUser, conversation_id: UUID
) -> ConversationSummary:
    return await inbox.load_summary(context, user, conversation_id)


@router.patch("/conversations/{conversation_id}", status_code=204)
async def update_conversation(
    context: RequestContext, user: SessionUser, conversation_id: UUID, body: ConversationUpdate
) -> None:
    """Archive or unarchive the conversation for the caller alone."""
    await service.set_archived(context, user, conversation_id, body.is_archived)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    context: RequestContext,
    user: SessionUser,
    conversation_id: UUID,
    page: Annotated[MessagePageParameters, Query()],
) -> ChatMessagePage:
    return await history.load_message_page(context, user, conversation_id, page)


@router.post("/conversations/{conversation_id}/read", status_code=204)
async def mark_conversation_read(
    context: RequestContext, user: SessionUser, conversation_id: UUID, body: ReadMark
) -> None:
    await service.mark_messages_read(context, user, conversation_id, body.sequence)
