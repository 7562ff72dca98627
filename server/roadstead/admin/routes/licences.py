from uuid import UUID

from fastapi import APIRouter, Request, Response

from roadstead.admin.audit import record_action
from roadstead.admin.labels import get_label
from roadstead.admin.records import ReasonField, get_record
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.security import CurrentAdmin, require_not_own_case
from roadstead.core.context import Context, RequestContext
from roadstead.models.audit import AuditAction, AuditSubject
from roadstead.models.user import Licence, User
from roadstead.users.licences import decide_licence

router = APIRouter(prefix="/licences")


async def apply_decision(
    context: Context, admin: User, licence_id: UUID, rejection_reason: str | None
) -> Response:
    licence = await get_record(context, Licence, licence_id)
    require_not_own_case(admin, licence.user_id)
    await decide_licence(context, licence_id, rejection_reason)
    action = AuditAction.LICENCE_REJECTED if rejection_reason else AuditAction.LICENCE_APPROVED
    detail = ": ".join(filter(None, [get_label(licence.kind), rejection_reason]))
    record_action(context, admin, action, AuditSubject.USER, licence.user_id, detail)
    return redirect_to("/queues/licences", action)


@router.get("/{licence_id}")
async def show_licence(
    request: Request, context: RequestContext, admin: CurrentAdmin, licence_id: UUID
) -> Response:
    licence = await get_record(context, Licence, licence_id)
    user = await get_record(context, User, licence.user_id)
    return render_page(
        request, "licence.html", licence=licence, user=user, is_own_case=admin.id == user.id
    )


@router.post("/{licence_id}/approve")
async def approve_licence(
    context: RequestContext, admin: CurrentAdmin, licence_id: UUID
) -> Response:
    return await apply_decision(context, admin, licence_id, rejection_reason=None)


@router.post("/{licence_id}/reject")
async def reject_licence(
    context: RequestContext, admin: CurrentAdmin, licence_id: UUID, reason: ReasonField
) -> Response:
    return await apply_decision(context, admin, licence_id, reason)
