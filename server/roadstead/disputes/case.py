"""A dispute as its parties and the back office read it."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from roadstead.bookings.pricing import calculate_settlement
from roadstead.core.context import Context
from roadstead.disputes.decision import is_decidable
from roadstead.disputes.schemas import (
    DisputeCase,
    DisputeDecision,
    DisputeStatementItem,
    DisputeStatementPhoto,
    TripDispute,
)
from roadstead.disputes.service import get_booking_dispute
from roadstead.images.service import build_image_url
from roadstead.models.booking import Booking
from roadstead.models.dispute import Dispute, DisputePhoto, DisputeStatement
from roadstead.models.user import User


async def list_statements(
    context: Context, booking: Booking, dispute: Dispute
) -> list[DisputeStatementItem]:
    photos = await context.session.scalars(
        select(DisputePhoto)
        .join(DisputeStatement)
        .where(DisputeStatement.dispute_id == dispute.id)
        .order_by(DisputePhoto.position)
    )
    photos_by_statement: dict[UUID, list[DisputeStatementPhoto]] = defaultdict(list)
    for photo in photos:
        photos_by_statement[photo.statement_id].append(
            DisputeStatementPhoto(image_id=photo.image_id, url=build_image_url(photo.image_id))
        )
    rows = await context.session.execute(
        select(DisputeStatement, User)
        .join(User, User.id == DisputeStatement.author_id)
        .where(DisputeStatement.dispute_id == dispute.id)
        .order_by(DisputeStatement.author_id != dispute.reporter_id, DisputeStatement.created_at)
    )
    return [
        DisputeStatementItem(
            author_role=booking.get_role(author.id),
            author_name=author.first_name,
            text=statement.text,
            photos=photos_by_statement[statement.id],
            created_at=statement.created_at,
        )
        for statement, author in rows
    ]


def build_decision(booking: Booking, dispute: Dispute) -> DisputeDecision | None:
    if dispute.decided_at is None:
        return None
    refund_subtotal = dispute.refund_subtotal or 0
    settlement = calculate_settlement(booking, refund_subtotal)
    return DisputeDecision(
        decided_at=dispute.decided_at,
        note=dispute.decision_note or "",
        refund_subtotal=refund_subtotal,
        deposit_award=dispute.deposit_award or 0,
        renter_refund=settlement.refund,
        owner_share=settlement.owner_share,
    )


async def build_dispute_case(context: Context, booking: Booking) -> DisputeCase:
    dispute = await get_booking_dispute(context, booking)
    return DisputeCase(
        id=dispute.id,
        reason=dispute.reason,
        reporter_role=booking.get_role(dispute.reporter_id) if dispute.reporter_id else None,
        claimed_amount=dispute.claimed_amount,
        created_at=dispute.created_at,
        answer_deadline=dispute.answer_deadline,
        is_decidable=is_decidable(dispute, context.now),
        statements=await list_statements(context, booking, dispute),
        decision=build_decision(booking, dispute),
    )


async def build_trip_dispute(context: Context, booking: Booking, viewer_id: UUID) -> TripDispute:
    case = await build_dispute_case(context, booking)
    viewer_role = booking.get_role(viewer_id)
    has_statement = any(statement.author_role == viewer_role for statement in case.statements)
    return TripDispute(**dict(case), can_answer=case.decision is None and not has_statement)
