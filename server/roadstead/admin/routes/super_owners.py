from typing import Annotated, Literal

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import func, select

from roadstead.admin.audit import record_action
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.search import SearchParameters, match_users
from roadstead.admin.security import CurrentAdmin
from roadstead.core.context import RequestContext
from roadstead.core.pagination import fetch_page_by_time
from roadstead.models.audit import AuditAction
from roadstead.models.outbox import JobRun
from roadstead.models.user import User
from roadstead.super_owner.figures import IS_OWNER
from roadstead.super_owner.jobs import SUPER_OWNER_JOB
from roadstead.super_owner.service import list_progress, recalculate_super_owners

router = APIRouter(prefix="/super-owners")

SELECT_LAST_DAILY_RUN = select(func.max(JobRun.finished_at)).where(
    JobRun.job_name == SUPER_OWNER_JOB.name
)


class OwnerListParameters(SearchParameters):
    status: Literal["granted"] | None = None


@router.get("")
async def show_super_owners(
    request: Request, context: RequestContext, search: Annotated[OwnerListParameters, Query()]
) -> Response:
    statement = select(User).where(IS_OWNER, await match_users(context, search.query))
    if search.status:
        statement = statement.where(User.super_owner)
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, User.created_at, User.id, search
    )
    owners = [owner for (owner,) in rows]
    return render_page(
        request,
        "super_owners.html",
        rows=list(zip(owners, await list_progress(context, owners), strict=True)),
        query=search.query,
        last_run_at=await context.session.scalar(SELECT_LAST_DAILY_RUN),
        next_cursor=next_cursor,
    )


@router.post("/recalculate")
async def run_super_owner_job(context: RequestContext, admin: CurrentAdmin) -> Response:
    await recalculate_super_owners(context.runtime)
    record_action(context, admin, AuditAction.SUPER_OWNER_JOB_RUN)
    return redirect_to("/super-owners", AuditAction.SUPER_OWNER_JOB_RUN)
