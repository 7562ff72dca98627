"""What `RequestContext` and `CurrentUser` are to other routes, for those that use `DirectPool`."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from roadstead.auth.dependencies import BearerCredentials, build_suspended_error, get_token
from roadstead.auth.sessions import APP_SESSION, SELECT_SESSION_USER, build_unauthorized_error
from roadstead.auth.tokens import decode_token
from roadstead.core.context import get_runtime
from roadstead.core.direct_pool import CompiledStatement, DirectPool
from roadstead.models.user import User

SELECT_VIEWER = CompiledStatement(SELECT_SESSION_USER.with_only_columns(User.id, User.suspended_at))


@dataclass(frozen=True)
class ReadContext:
    pool: DirectPool
    now: datetime
    # A signed-in user who is not suspended.
    viewer_id: UUID


async def open_read_context(request: Request, credentials: BearerCredentials) -> ReadContext:
    runtime = get_runtime(request)
    now = runtime.adapters.clock.get_current_time()
    session_id = decode_token(runtime.settings, get_token(credentials), APP_SESSION.audience)
    if session_id is None:
        raise build_unauthorized_error()
    parameters = {"session_id": session_id, "now": now}
    viewer = await runtime.direct_pool.fetch_first(SELECT_VIEWER, parameters)
    if viewer is None:
        raise build_unauthorized_error()
    if viewer["suspended_at"]:
        raise build_suspended_error()
    return ReadContext(runtime.direct_pool, now, viewer["id"])


RequestReadContext = Annotated[ReadContext, Depends(open_read_context)]
