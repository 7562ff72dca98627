from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Request
from pydantic import Field

from dev.clock import MovableClock
from dev.messages import RecordingSender, SentMessage
from roadstead.app import run_due_jobs
from roadstead.auth.addresses import SignInAddress
from roadstead.auth.sessions import create_session
from roadstead.core.context import RequestContext, get_runtime
from roadstead.core.schemas import ApiModel
from roadstead.users.schemas import SignInResult
from roadstead.users.service import build_me, find_or_create_user

MAX_ADVANCE_SECONDS = 2 * 366 * 24 * 3600
MAX_LISTED_MESSAGES = 100


class SentMessages(ApiModel):
    items: list[SentMessage]


class ClockAdvance(ApiModel):
    advance_seconds: float = Field(ge=0, le=MAX_ADVANCE_SECONDS)


class ClockReading(ApiModel):
    current_time: datetime


def create_dev_router(clock: MovableClock, sender: RecordingSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sent-messages")
    async def list_sent_messages(
        recipient: Annotated[str | None, Query(alias="to")] = None,
    ) -> SentMessages:
        return SentMessages(items=sender.list_messages(recipient)[:MAX_LISTED_MESSAGES])

    @router.get("/clock")
    async def get_clock() -> ClockReading:
        return ClockReading(current_time=clock.get_current_time())

    @router.post("/clock")
    async def advance_clock(request: Request, body: ClockAdvance) -> ClockReading:
        clock.advance(timedelta(seconds=body.advance_seconds))
        await run_due_jobs(get_runtime(request))
        return await get_clock()

    @router.post("/sessions", status_code=201)
    async def sign_in_without_code(context: RequestContext, body: SignInAddress) -> SignInResult:
        """Serve one-tap test logins, which the limits on codes would soon refuse."""
        user = await find_or_create_user(context, body)
        token = await create_session(context, user)
        return SignInResult(token=token, user=await build_me(context, user))

    return router
