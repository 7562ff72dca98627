"""A dispute is addressed by its booking's id."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request, Response
from sqlalchemy import select

from roadstead.admin.audit import record_action
from roadstead.admin.decision_form import DecisionForm, DecisionPreview, build_preview
from roadstead.admin.records import get_record
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.security import CurrentAdmin
from roadstead.core.context import Context, RequestContext
from roadstead.core.errors import InvalidFieldError
from roadstead.core.money import format_money
from roadstead.disputes.case import build_dispute_case
from roadstead.disputes.decision import decide_dispute
from roadstead.handovers.comparison import build_handover_comparison
from roadstead.models.audit import AuditAction, AuditSubject
from roadstead.models.booking import Booking
from roadstead.models.conversation import Conversation, Message
from roadstead.models.user import User

router = APIRouter(prefix="/disputes")

MESSAGE_PAGE_SIZE = 100
DecisionFields = Annotated[DecisionForm, Form()]


async def list_messages(context: Context, booking: Booking, before: int | None) -> list[Message]:
    """Return the parties' latest messages below the sequence number `before`, oldest first."""
    statement = (
        select(Message)
        .join(Conversation)
        .where(
            Conversation.listing_id == booking.listing_id,
            Conversation.renter_id == booking.renter_id,
        )
        .order_by(Message.sequence.desc())
        .limit(MESSAGE_PAGE_SIZE)
    )
    if before:
        statement = statement.where(Message.sequence < before)
    return list(await context.session.scalars(statement))[::-1]


async def render_case(
    request: Request,
    context: Context,
    admin: User,
    booking: Booking,
    form: DecisionForm,
    *,
    preview: DecisionPreview | None = None,
    errors: dict[str, str] | None = None,
    messages_before: int | None = None,
) -> Response:
    return render_page(
        request,
        "dispute.html",
        status_code=422 if errors else 200,
        booking=booking,
        case=await build_dispute_case(context, booking),
        owner=await get_record(context, User, booking.owner_id),
        renter=await get_record(context, User, booking.renter_id),
        handovers=await build_handover_comparison(context, booking),
        messages=await list_messages(context, booking, messages_before),
        is_own_case=admin.id in (booking.owner_id, booking.renter_id),
        form=form,
        preview=preview,
        errors=errors or {},
    )


@router.get("/{booking_id}")
async def show_dispute(
    request: Request,
    context: RequestContext,
    admin: CurrentAdmin,
    booking_id: UUID,
    before: Annotated[int | None, Query(ge=1, lt=2**63)] = None,
) -> Response:
    booking = await get_record(context, Booking, booking_id)
    return await render_case(
        request, context, admin, booking, DecisionForm(), messages_before=before
    )


@router.post("/{booking_id}")
async def edit_dispute_decision(
    request: Request,
    context: RequestContext,
    admin: CurrentAdmin,
    booking_id: UUID,
    form: DecisionFields,
    preview: bool = False,
) -> Response:
    """Show the form with its values again or, with `preview`, each party's amounts."""
    booking = await get_record(context, Booking, booking_id)
    try:
        decision_preview = build_preview(booking, form) if preview else None
    except InvalidFieldError as error:
        return await render_case(request, context, admin, booking, form, errors=error.fields)
    return await render_case(request, context, admin, booking, form, preview=decision_preview)


@router.post("/{booking_id}/decide")
async def confirm_dispute_decision(
    context: RequestContext, admin: CurrentAdmin, booking_id: UUID, form: DecisionFields
) -> Response:
    booking = await get_record(context, Booking, booking_id)
    preview = build_preview(booking, form)
    await decide_dispute(context, booking_id, admin, preview.decision)
    refund = format_money(preview.decided.refund, booking.currency)
    award = format_money(preview.decision.deposit_award, booking.currency)
    detail = f"{refund} refunded, {award} of the deposit awarded"
    action = AuditAction.DISPUTE_DECIDED
    record_action(context, admin, action, AuditSubject.BOOKING, booking_id, detail)
    return redirect_to(f"/disputes/{booking_id}", action)
