"""Reads conversations as one party sees them, with one query for any number of rows."""

from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, func, select
from sqlalchemy.orm import aliased

from roadstead.auth.dependencies import require_not_suspended
from roadstead.chat.access import (
    HAS_OPEN_TRIP,
    IS_PAIR_BOOKING,
    build_not_found_error,
    can_receive_messages,
)
from roadstead.chat.history import build_chat_message
from roadstead.chat.schemas import (
    ChatRestriction,
    ConversationBooking,
    ConversationListing,
    ConversationPage,
    ConversationSummary,
    InboxParameters,
    UnreadMessageCounts,
)
from roadstead.core.context import Context
from roadstead.core.pagination import fetch_page_by_time
from roadstead.core.sql import inline_constant
from roadstead.images.service import build_optional_image_url
from roadstead.models.booking import Booking
from roadstead.models.conversation import Conversation, ConversationMember, Message
from roadstead.models.listing import Listing, ListingState
from roadstead.models.user import Role, User, UserBlock
from roadstead.users.blocks import build_block_predicate
from roadstead.users.schemas import build_public_user

OtherMember = aliased(ConversationMember)

# The owner cannot see an unpaid booking, so the conversation shows none to either party.
BOOKING_ID = (
    select(Booking.id)
    .where(IS_PAIR_BOOKING, Booking.paid_at.is_not(None))
    .order_by(case((Booking.ended_at.is_(None), Booking.starts_at)), Booking.ended_at.desc())
    .limit(inline_constant(1))
    .correlate(Conversation)
    .scalar_subquery()
)
BLOCK_RESTRICTION = case(
    (
        exists().where(
            UserBlock.blocker_id == ConversationMember.user_id, UserBlock.blocked_id == User.id
        ),
        ChatRestriction.BLOCKED_BY_YOU,
    ),
    (build_block_predicate(ConversationMember.user_id, User.id), ChatRestriction.UNAVAILABLE),
)
SELECT_SUMMARIES = (
    select(
        ConversationMember,
        Conversation,
        Listing,
        User,
        Message,
        Booking,
        OtherMember,
        HAS_OPEN_TRIP,
        BLOCK_RESTRICTION,
    )
    .select_from(ConversationMember)
    .join(Conversation, Conversation.id == ConversationMember.conversation_id)
    .join(Listing, Listing.id == Conversation.listing_id)
    .join(
        OtherMember,
        and_(
            OtherMember.conversation_id == Conversation.id,
            OtherMember.user_id != ConversationMember.user_id,
        ),
    )
    .join(User, User.id == OtherMember.user_id)
    .outerjoin(
        Message,
        and_(
            Message.conversation_id == Conversation.id,
            Message.sequence == Conversation.last_sequence,
        ),
    )
    .outerjoin(Booking, Booking.id == BOOKING_ID)
    .where(ConversationMember.user_id == bindparam("user_id"))
)
SELECT_SUMMARY = SELECT_SUMMARIES.where(Conversation.id == bindparam("conversation_id"))
SELECT_UNREAD_COUNTS = (
    select(ConversationMember.is_archived, func.sum(ConversationMember.unread_count))
    .where(
        ConversationMember.user_id == bindparam("user_id"),
        ConversationMember.unread_count > inline_constant(0),
    )
    .group_by(ConversationMember.is_archived)
)


def build_conversation_listing(listing: Listing) -> ConversationListing:
    return ConversationListing(
        title=listing.title,
        cover_url=build_optional_image_url(listing.cover_image_id),
        daily_price=listing.daily_price,
        currency=listing.currency,
        is_live=listing.state == ListingState.LIVE,
    )


def build_summary(
    member: ConversationMember,
    conversation: Conversation,
    listing: Listing,
    other_user: User,
    last_message: Message | None,
    booking: Booking | None,
    other_member: ConversationMember,
    has_open_trip: bool,
    restriction: ChatRestriction | None,
) -> ConversationSummary:
    other_role = Role.OWNER if other_user.id == conversation.owner_id else Role.RENTER
    if not can_receive_messages(other_user, has_open_trip):
        restriction = ChatRestriction.UNAVAILABLE
    is_archived_by = {item.user_id: item.is_archived for item in (member, other_member)}
    return ConversationSummary(
        id=conversation.id,
        listing_id=conversation.listing_id,
        renter_id=conversation.renter_id,
        owner_id=conversation.owner_id,
        booking_id=booking.id if booking else None,
        booking=ConversationBooking.model_validate(booking) if booking else None,
        listing=build_conversation_listing(listing),
        other_user=build_public_user(other_user, other_role),
        last_message=build_chat_message(last_message) if last_message else None,
        last_message_at=member.last_message_at,
        archived_by_renter=is_archived_by[conversation.renter_id],
        archived_by_owner=is_archived_by[conversation.owner_id],
        is_archived=member.is_archived,
        unread_count=member.unread_count,
        other_read_sequence=other_member.read_sequence,
        masks_contacts=not has_open_trip,
        restriction=restriction,
    )


async def load_summary(context: Context, user: User, conversation_id: UUID) -> ConversationSummary:
    parameters = {"user_id": user.id, "conversation_id": conversation_id, "now": context.now}
    row = (await context.session.execute(SELECT_SUMMARY, parameters)).first()
    if row is None:
        raise build_not_found_error()
    summary = build_summary(*row)
    if summary.masks_contacts:
        require_not_suspended(user)
    return summary


async def load_inbox_page(context: Context, user: User, page: InboxParameters) -> ConversationPage:
    statement = SELECT_SUMMARIES.where(
        ConversationMember.is_archived == page.archived,
        ConversationMember.last_message_at.is_not(None),
    )
    if user.suspended_at:
        statement = statement.where(HAS_OPEN_TRIP)
    rows, next_cursor = await fetch_page_by_time(
        context.session,
        statement.params(user_id=user.id, now=context.now),
        ConversationMember.last_message_at,
        ConversationMember.conversation_id,
        page,
    )
    return ConversationPage(items=[build_summary(*row) for row in rows], next_cursor=next_cursor)


async def count_unread_messages(context: Context, user: User) -> UnreadMessageCounts:
    statement = SELECT_UNREAD_COUNTS
    if user.suspended_at:
        statement = statement.join(Conversation).where(HAS_OPEN_TRIP)
    rows = await context.session.execute(statement, {"user_id": user.id, "now": context.now})
    counts = {is_archived: int(count) for is_archived, count in rows}
    return UnreadMessageCounts(active=counts.get(False, 0), archived=counts.get(True, 0))
