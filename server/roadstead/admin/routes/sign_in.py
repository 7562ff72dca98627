import secrets
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from pydantic import ValidationError
from sqlalchemy import select

from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.security import (
    BASE_PATH,
    COOKIE_NAME,
    AdminSession,
    build_csrf_token,
    get_cookie,
    has_admin_access,
    set_cookie,
)
from roadstead.auth.addresses import Email, SignInAddress
from roadstead.auth.codes import check_code_limits, consume_code, send_code
from roadstead.auth.router import get_client_ip
from roadstead.auth.sessions import ADMIN_SESSION, create_session, revoke_session
from roadstead.core.context import RequestContext
from roadstead.core.error_responses import describe_validation_error
from roadstead.core.errors import ApiError, InvalidFieldError
from roadstead.models.user import User

router = APIRouter()


def render_email_form(request: Request, email: str, error: str, status_code: int) -> Response:
    return render_page(request, "sign_in.html", status_code=status_code, email=email, error=error)


@router.get("/sign-in")
async def show_sign_in(request: Request, context: RequestContext) -> Response:
    cookie = get_cookie(request) or secrets.token_urlsafe()
    csrf_token = build_csrf_token(request, cookie)
    response = render_page(request, "sign_in.html", email="", error=None, csrf_token=csrf_token)
    set_cookie(response, context.settings, cookie)
    return response


@router.post("/sign-in")
async def send_sign_in_code(
    request: Request, context: RequestContext, email: Annotated[str, Form()] = ""
) -> Response:
    """Send a code to any address, so that neither the reply nor its delay reveals an admin."""
    try:
        recipient = SignInAddress(email=email)
        await check_code_limits(context, recipient.address, get_client_ip(request))
        await send_code(context, recipient)
    except ValidationError as error:
        return render_email_form(request, email, describe_validation_error(error.errors()[0]), 422)
    except ApiError as error:
        return render_email_form(request, email, error.message, error.status_code)
    return render_page(request, "sign_in_code.html", email=recipient.address, error=None)


@router.post("/sessions")
async def create_admin_session(
    request: Request,
    context: RequestContext,
    email: Annotated[Email, Form()],
    code: Annotated[str, Form()] = "",
) -> Response:
    try:
        await consume_code(context, email, code)
    except InvalidFieldError as error:
        return render_page(
            request, "sign_in_code.html", status_code=422, email=email, error=error.message
        )
    user = await context.session.scalar(select(User).where(User.email == email))
    if user is None or not has_admin_access(user):
        message = "This account has no access to the back office."
        return render_email_form(request, email, message, 403)
    response = redirect_to("/")
    set_cookie(response, context.settings, await create_session(context, user, ADMIN_SESSION))
    return response


@router.post("/sign-out")
async def end_admin_session(context: RequestContext, session: AdminSession) -> Response:
    await revoke_session(context, session)
    response = redirect_to("/sign-in")
    response.delete_cookie(COOKIE_NAME, BASE_PATH)
    return response
