from fastapi import APIRouter, Request

from roadstead.auth.addresses import SignInAddress
from roadstead.auth.codes import check_code_limits, send_code
from roadstead.core.context import RequestContext
from roadstead.core.schemas import ApiModel

router = APIRouter(prefix="/auth", tags=["Auth"])


class SignInOptions(ApiModel):
    sms_available: bool


class SentCode(ApiModel):
    resend_after_seconds: int


def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else ""


@router.get("/options")
async def get_sign_in_options(context: RequestContext) -> SignInOptions:
    return SignInOptions(sms_available=context.adapters.sms is not None)


@router.post("/codes")
async def request_code(context: RequestContext, request: Request, body: SignInAddress) -> SentCode:
    """Send a sign-in code. Known and unknown addresses get the same reply."""
    await check_code_limits(context, body.address, get_client_ip(request))
    await send_code(context, body)
    return SentCode(resend_after_seconds=context.settings.code_resend_interval_seconds)
