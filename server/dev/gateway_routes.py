"""The stand-in gateway's record, its fault controls and its payout-account page."""

import re
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.templating import Jinja2Templates
from pydantic import Field

from dev.gateway import PaymentRecord, StandInGateway
from dev.gateway_store import Fault, Operation
from roadstead.core.context import get_runtime
from roadstead.core.schemas import ApiModel

router = APIRouter(prefix="/dev", include_in_schema=False)
templates = Jinja2Templates(Path(__file__).parent / "templates")


async def get_gateway(request: Request) -> StandInGateway:
    gateway = get_runtime(request).adapters.gateway
    assert isinstance(gateway, StandInGateway)
    return gateway


Gateway = Annotated[StandInGateway, Depends(get_gateway)]


class FaultInput(ApiModel):
    operation: Operation
    fault: Fault
    count: int = Field(default=1, ge=0, le=1_000_000)


class DeclinedBookingInput(ApiModel):
    booking_id: UUID


@router.get("/payments")
async def get_payment_record(
    gateway: Gateway, booking_id: Annotated[UUID, Query(alias="bookingId")]
) -> PaymentRecord:
    return gateway.get_payment_record(booking_id)


@router.post("/gateway-faults", status_code=204)
async def inject_gateway_fault(gateway: Gateway, body: FaultInput) -> None:
    gateway.inject_fault(body.operation, body.fault, body.count)


@router.post("/declined-bookings", status_code=204)
async def decline_booking_cards(gateway: Gateway, body: DeclinedBookingInput) -> None:
    gateway.decline_booking(body.booking_id)


def render_account_page(request: Request, status_code: int = 200, **values: object) -> Response:
    return templates.TemplateResponse(request, "payout_account.html", values, status_code)


@router.get("/payout-accounts/{token}")
async def show_payout_account_form(request: Request, gateway: Gateway, token: str) -> Response:
    if gateway.find_link_user_id(token) is None:
        return render_account_page(request, 404, is_unknown=True)
    return render_account_page(request)


@router.post("/payout-accounts/{token}")
async def link_payout_account(
    request: Request, gateway: Gateway, token: str, account_number: Annotated[str, Form()] = ""
) -> Response:
    user_id = gateway.find_link_user_id(token)
    if user_id is None:
        return render_account_page(request, 404, is_unknown=True)
    last_digits = re.sub(r"[^0-9]", "", account_number)[-4:]
    if len(last_digits) < 4:
        return render_account_page(request, 422, is_invalid=True)
    gateway.link_payout_account(user_id, last_digits)
    return render_account_page(request, last_digits=last_digits)
