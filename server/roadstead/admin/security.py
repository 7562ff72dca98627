"""The session cookie, CSRF protection, response headers and access checks."""

import hmac
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roadstead.auth.sessions import ADMIN_SESSION, AuthenticatedSession, authenticate_token
from roadstead.core.context import RequestContext, get_runtime
from roadstead.core.errors import ForbiddenError, UnauthorizedError
from roadstead.core.settings import Settings
from roadstead.core.signing import sign_text
from roadstead.models.user import User

BASE_PATH = "/admin"
# Holds the session token. Before sign-in it holds a random value, for the CSRF token to bind to.
COOKIE_NAME = "roadstead_admin"
CSRF_FIELD_NAME = "csrf_token"
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "Cross-Origin-Opener-Policy": "same-origin",
    "Cross-Origin-Resource-Policy": "same-origin",
    "X-Robots-Tag": "noindex",
}


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)


def get_cookie(request: Request) -> str:
    return request.cookies.get(COOKIE_NAME, "")


def set_cookie(response: Response, settings: Settings, value: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        value,
        max_age=int(ADMIN_SESSION.lifetime.total_seconds()),
        path=BASE_PATH,
        secure=settings.public_url.startswith("https://"),
        httponly=True,
        samesite="lax",
    )


def build_csrf_token(request: Request, cookie: str) -> str:
    return sign_text(get_runtime(request).settings, f"csrf:{cookie}").hex()


async def verify_csrf_token(request: Request) -> None:
    if request.method == "GET":
        return
    cookie = get_cookie(request)
    submitted_token = str((await request.form()).get(CSRF_FIELD_NAME))
    expected_token = build_csrf_token(request, cookie)
    if not cookie or not hmac.compare_digest(submitted_token.encode(), expected_token.encode()):
        raise ForbiddenError("invalid_csrf_token", "This form has expired. Open the page again.")


def has_admin_access(user: User) -> bool:
    return user.is_admin and user.suspended_at is None and user.closed_at is None


async def get_admin_session(request: Request, context: RequestContext) -> AuthenticatedSession:
    session = await authenticate_token(context, get_cookie(request), ADMIN_SESSION)
    if not has_admin_access(session.user):
        raise UnauthorizedError("unauthorized", "This account has no access to the back office.")
    request.state.admin_email = session.user.email
    return session


AdminSession = Annotated[AuthenticatedSession, Depends(get_admin_session)]


async def get_current_admin(session: AdminSession) -> User:
    return session.user


CurrentAdmin = Annotated[User, Depends(get_current_admin)]


def require_not_own_case(admin: User, *party_ids: UUID) -> None:
    if admin.id in party_ids:
        raise ForbiddenError("own_case", "This concerns you, so another administrator must decide.")
