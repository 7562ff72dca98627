from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roadstead.auth.sessions import AuthenticatedSession, authenticate_token
from roadstead.core.context import RequestContext
from roadstead.core.errors import ConflictError, ForbiddenError
from roadstead.models.user import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    return credentials.credentials if credentials else ""


def build_suspended_error() -> ForbiddenError:
    return ForbiddenError(
        "account_suspended",
        "Your account is suspended. You can still reach your open trips, earnings and data.",
    )


def require_not_suspended(user: User) -> None:
    if user.suspended_at:
        raise build_suspended_error()


def require_complete_profile(user: User) -> None:
    if not user.is_profile_complete:
        raise ForbiddenError("profile_incomplete", "Complete your profile first.")


def require_no_deletion_request(user: User) -> None:
    if user.deletion_requested_at:
        raise ConflictError(
            "deletion_requested",
            "You asked us to delete your data. Withdraw that request in Profile first.",
        )


async def get_current_session(
    context: RequestContext, credentials: BearerCredentials
) -> AuthenticatedSession:
    return await authenticate_token(context, get_token(credentials))


CurrentSession = Annotated[AuthenticatedSession, Depends(get_current_session)]


async def get_session_user(session: CurrentSession) -> User:
    return session.user


async def get_current_user(session: CurrentSession) -> User:
    require_not_suspended(session.user)
    return session.user


async def get_profiled_user(session: CurrentSession) -> User:
    require_not_suspended(session.user)
    require_complete_profile(session.user)
    return session.user


# Any signed-in user, for what stays open during a suspension.
SessionUser = Annotated[User, Depends(get_session_user)]
CurrentUser = Annotated[User, Depends(get_current_user)]
# A user who may book, list and chat.
ProfiledUser = Annotated[User, Depends(get_profiled_user)]
