from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select

from roadstead.auth.tokens import decode_token, encode_token
from roadstead.core.context import Context
from roadstead.core.errors import UnauthorizedError
from roadstead.models.auth import UserSession
from roadstead.models.user import User
from roadstead.realtime.schemas import SessionsRevoked
from roadstead.realtime.service import publish_event


@dataclass(frozen=True)
class SessionKind:
    """A token is valid only for its `audience`, so an app token never opens the back office."""

    audience: str
    lifetime: timedelta


APP_SESSION = SessionKind("app", timedelta(days=90))
ADMIN_SESSION = SessionKind("admin", timedelta(hours=12))

SELECT_SESSION_USER = (
    select(User, UserSession.expires_at)
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class AuthenticatedSession:
    id: UUID
    user: User
    expires_at: datetime


def build_unauthorized_error() -> UnauthorizedError:
    return UnauthorizedError("unauthorized", "Your session has ended. Sign in again.")


async def create_session(context: Context, user: User, kind: SessionKind = APP_SESSION) -> str:
    """Start a session and return its token."""
    session = UserSession(
        id=uuid4(), user_id=user.id, created_at=context.now, expires_at=context.now + kind.lifetime
    )
    context.session.add(session)
    return encode_token(context.settings, session.id, kind.audience, kind.lifetime)


async def authenticate_token(
    context: Context, token: str, kind: SessionKind = APP_SESSION
) -> AuthenticatedSession:
    if session_id := decode_token(context.settings, token, kind.audience):
        parameters = {"session_id": session_id, "now": context.now}
        if row := (await context.session.execute(SELECT_SESSION_USER, parameters)).first():
            user, expires_at = row
            return AuthenticatedSession(session_id, user, expires_at)
    raise build_unauthorized_error()


async def revoke_session(context: Context, session: AuthenticatedSession) -> None:
    await context.session.execute(delete(UserSession).where(UserSession.id == session.id))
    await publish_event(context, [session.user.id], SessionsRevoked(session_id=session.id))


async def revoke_all_sessions(context: Context, user_id: UUID) -> None:
    await context.session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    await publish_event(context, [user_id], SessionsRevoked())
