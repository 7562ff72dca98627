from uuid import UUID

from fastapi import APIRouter

from roadstead.auth.codes import consume_code
from roadstead.auth.dependencies import CurrentSession, SessionUser, require_not_suspended
from roadstead.auth.sessions import create_session, revoke_session
from roadstead.core.context import RequestContext
from roadstead.core.pagination import PageQuery
from roadstead.users import blocks, service
from roadstead.users.schemas import BlockedUserPage, Me, ProfileUpdate, SignInRequest, SignInResult

router = APIRouter()


@router.post("/auth/sessions", tags=["Auth"], status_code=201)
async def sign_in(context: RequestContext, body: SignInRequest) -> SignInResult:
    """Trade a code for a session token. The first sign-in creates the account."""
    await consume_code(context, body.address, body.code)
    user = await service.find_or_create_user(context, body)
    token = await create_session(context, user)
    return SignInResult(token=token, user=await service.build_me(context, user))


@router.delete("/auth/sessions/current", tags=["Auth"], status_code=204)
async def sign_out(context: RequestContext, session: CurrentSession) -> None:
    await service.set_push_token(context, session.user, None)
    await revoke_session(context, session)


@router.get("/me", tags=["Me"])
async def get_me(context: RequestContext, user: SessionUser) -> Me:
    return await service.build_me(context, user)


@router.patch("/me", tags=["Me"])
async def update_me(context: RequestContext, user: SessionUser, body: ProfileUpdate) -> Me:
    # A suspended user still needs notifications about their open trips.
    if body.model_fields_set != {"push_token"}:
        require_not_suspended(user)
    await service.update_profile(context, user, body)
    return await service.build_me(context, user)


@router.get("/me/blocks", tags=["Blocks"])
async def list_blocked_users(
    context: RequestContext, user: SessionUser, page: PageQuery
) -> BlockedUserPage:
    return await blocks.load_blocked_users(context, user.id, page)


@router.put("/me/blocks/{user_id}", tags=["Blocks"], status_code=204)
async def block_user(context: RequestContext, user: SessionUser, user_id: UUID) -> None:
    await blocks.create_block(context, user.id, user_id)


@router.delete("/me/blocks/{user_id}", tags=["Blocks"], status_code=204)
async def unblock_user(context: RequestContext, user: SessionUser, user_id: UUID) -> None:
    await blocks.delete_block(context, user.id, user_id)
