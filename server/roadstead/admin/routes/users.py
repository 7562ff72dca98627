from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from roadstead.admin.audit import list_recent_actions, record_action
from roadstead.admin.records import ReasonField, get_record
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.search import SearchQuery, match_users
from roadstead.admin.security import CurrentAdmin, require_not_own_case
from roadstead.core.context import Context, RequestContext
from roadstead.core.errors import ConflictError
from roadstead.core.pagination import fetch_page_by_time
from roadstead.earnings.balances import list_balances
from roadstead.models.audit import AuditAction, AuditSubject
from roadstead.models.user import User
from roadstead.users.licences import get_licences
from roadstead.users.service import set_suspended

router = APIRouter(prefix="/users")


async def change_suspension(
    context: Context, admin: User, user_id: UUID, *, is_suspended: bool, reason: str = ""
) -> Response:
    require_not_own_case(admin, user_id)
    user = await get_record(context, User, user_id)
    if user.closed_at or is_suspended == (user.suspended_at is not None):
        raise ConflictError("account_changed", "This account has changed. Open its page again.")
    await set_suspended(context, user_id, is_suspended)
    action = AuditAction.USER_SUSPENDED if is_suspended else AuditAction.USER_REINSTATED
    record_action(context, admin, action, AuditSubject.USER, user_id, reason)
    return redirect_to(f"/users/{user_id}", action)


@router.get("")
async def show_users(request: Request, context: RequestContext, search: SearchQuery) -> Response:
    statement = select(User).where(await match_users(context, search.query))
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, User.created_at, User.id, search
    )
    users = [user for (user,) in rows]
    return render_page(
        request, "users.html", users=users, query=search.query, next_cursor=next_cursor
    )


@router.get("/{user_id}")
async def show_user(
    request: Request, context: RequestContext, admin: CurrentAdmin, user_id: UUID
) -> Response:
    return render_page(
        request,
        "user.html",
        user=await get_record(context, User, user_id),
        licences=(await get_licences(context, user_id)).values(),
        balances=await list_balances(context, user_id),
        is_own_case=admin.id == user_id,
        audit_rows=await list_recent_actions(context, user_id),
    )


@router.post("/{user_id}/suspend")
async def suspend_user(
    context: RequestContext, admin: CurrentAdmin, user_id: UUID, reason: ReasonField
) -> Response:
    return await change_suspension(context, admin, user_id, is_suspended=True, reason=reason)


@router.post("/{user_id}/reinstate")
async def reinstate_user(context: RequestContext, admin: CurrentAdmin, user_id: UUID) -> Response:
    return await change_suspension(context, admin, user_id, is_suspended=False)
