from fastapi import APIRouter, Response

from roadstead.admin.rendering import redirect_to
from roadstead.admin.security import set_cookie
from roadstead.auth.addresses import SignInAddress
from roadstead.auth.sessions import ADMIN_SESSION, create_session
from roadstead.core.context import RequestContext
from roadstead.users.service import find_or_create_user

TEST_ADMIN = SignInAddress(email="admin@example.com")

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/admin")
async def open_back_office_without_code(context: RequestContext) -> Response:
    """Sign in as the test administrator, which the limits on codes would soon refuse."""
    admin = await find_or_create_user(context, TEST_ADMIN)
    response = redirect_to("/")
    set_cookie(response, context.settings, await create_session(context, admin, ADMIN_SESSION))
    return response
