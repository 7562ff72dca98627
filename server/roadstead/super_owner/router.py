from fastapi import APIRouter

from roadstead.auth.dependencies import SessionUser
from roadstead.core.context import RequestContext
from roadstead.super_owner.schemas import SuperOwnerProgress
from roadstead.super_owner.service import list_progress

router = APIRouter(tags=["SuperOwner"])


@router.get("/me/super-owner-progress")
async def get_super_owner_progress(
    context: RequestContext, user: SessionUser
) -> SuperOwnerProgress:
    [progress] = await list_progress(context, [user])
    return progress
