from uuid import UUID

from fastapi import APIRouter, Request, Response

from roadstead.admin.records import get_record
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.core.context import RequestContext
from roadstead.models.user import User
from roadstead.privacy.status import build_deletion_status

router = APIRouter(prefix="/deletions")


@router.get("/{user_id}")
async def show_deletion(request: Request, context: RequestContext, user_id: UUID) -> Response:
    user = await get_record(context, User, user_id)
    if user.deletion_requested_at is None:
        return redirect_to(f"/users/{user_id}")
    status = await build_deletion_status(context, user)
    return render_page(request, "deletion.html", user=user, deletion=status)
