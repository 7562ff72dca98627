from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import select

from roadstead.admin.rendering import render_page
from roadstead.core.context import RequestContext
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.models.payout import Payout, PayoutState
from roadstead.models.user import User

router = APIRouter()


class PayoutListParameters(PageParameters):
    state: PayoutState | None = None
    owner: UUID | None = None


@router.get("/payouts")
async def show_payouts(
    request: Request, context: RequestContext, page: Annotated[PayoutListParameters, Query()]
) -> Response:
    statement = select(Payout, User).join(User, User.id == Payout.owner_id)
    if page.state:
        statement = statement.where(Payout.state == page.state)
    if page.owner:
        statement = statement.where(Payout.owner_id == page.owner)
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, Payout.created_at, Payout.id, page
    )
    return render_page(
        request,
        "payouts.html",
        rows=rows,
        owner_id=page.owner,
        next_cursor=next_cursor,
    )
