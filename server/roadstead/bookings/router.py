"""Routes that only read a trip or end it take SessionUser, so that a suspended user keeps them."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse, JSONResponse, Response

from roadstead.auth.dependencies import CurrentUser, ProfiledUser, SessionUser
from roadstead.bookings import weather
from roadstead.bookings.access import get_booking_for_party
from roadstead.bookings.answers import accept_request, decline_request
from roadstead.bookings.cancellation import preview_cancellation, withdraw_or_cancel
from roadstead.bookings.closure import delete_owned_listing
from roadstead.bookings.creation import create_request
from roadstead.bookings.lists import count_bookings, load_booking_page
from roadstead.bookings.payment import find_payment_refusal, pay_request, replace_card
from roadstead.bookings.quotes import build_quote
from roadstead.bookings.receipts import build_receipt, render_receipt
from roadstead.bookings.schemas import (
    BookingCounts,
    BookingDetail,
    BookingInput,
    BookingListParameters,
    BookingPage,
    CancellationInput,
    CancellationPreview,
    PaymentInput,
    Quote,
    Receipt,
    TripDates,
)
from roadstead.bookings.views import build_booking_detail
from roadstead.core.context import RequestContext
from roadstead.core.error_responses import build_error_response
from roadstead.core.errors import PaymentRequiredError
from roadstead.core.schemas import IdempotencyKey
from roadstead.models.booking import EndReason
from roadstead.models.user import Role
from roadstead.payments.dependencies import GATEWAY_REQUEST_LIMIT

router = APIRouter()
booking_router = APIRouter(tags=["Bookings"])


@router.get("/listings/{listing_id}/quote", tags=["Quotes"])
async def get_quote(
    context: RequestContext,
    user: CurrentUser,
    listing_id: UUID,
    dates: Annotated[TripDates, Query()],
) -> Quote:
    return await build_quote(context, user, listing_id, dates)


@router.delete("/listings/{listing_id}", status_code=204, tags=["Listings", "Bookings"])
async def delete_listing(context: RequestContext, user: CurrentUser, listing_id: UUID) -> None:
    await delete_owned_listing(context, user, listing_id)


@booking_router.post("/bookings", status_code=201)
async def create_booking(
    context: RequestContext,
    user: ProfiledUser,
    body: BookingInput,
    idempotency_key: IdempotencyKey = None,
) -> BookingDetail:
    booking = await create_request(context, user, body, idempotency_key)
    return await build_booking_detail(context, booking, user.id)


@booking_router.get("/bookings")
async def list_bookings(
    context: RequestContext,
    user: SessionUser,
    parameters: Annotated[BookingListParameters, Query()],
) -> BookingPage:
    return await load_booking_page(context, user, parameters)


@booking_router.get("/me/booking-counts")
async def get_booking_counts(
    context: RequestContext, user: SessionUser, role: Role
) -> BookingCounts:
    return await count_bookings(context, user.id, role)


@booking_router.get("/bookings/{booking_id}")
async def get_booking(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> BookingDetail:
    booking = await get_booking_for_party(context, user.id, booking_id)
    return await build_booking_detail(context, booking, user.id)


@booking_router.post(
    "/bookings/{booking_id}/pay", response_model=BookingDetail, dependencies=[GATEWAY_REQUEST_LIMIT]
)
async def pay_booking(
    context: RequestContext,
    user: ProfiledUser,
    booking_id: UUID,
    body: PaymentInput,
    idempotency_key: IdempotencyKey = None,
) -> BookingDetail | JSONResponse:
    booking = await pay_request(context, user, booking_id, body.card, idempotency_key)
    if refusal := find_payment_refusal(booking):
        # Returned rather than raised, so that the release of the holds is committed.
        return build_error_response(refusal)
    return await build_booking_detail(context, booking, user.id)


@booking_router.post(
    "/bookings/{booking_id}/accept",
    response_model=BookingDetail,
    dependencies=[GATEWAY_REQUEST_LIMIT],
)
async def accept_booking(
    context: RequestContext, user: CurrentUser, booking_id: UUID
) -> BookingDetail | JSONResponse:
    booking = await accept_request(context, user, booking_id)
    if booking.end_reason == EndReason.CAPTURE_REFUSED:
        # Returned rather than raised, so that the cancellation is committed.
        message = "The renter’s card was declined, so the request is cancelled."
        return build_error_response(PaymentRequiredError("capture_refused", message))
    return await build_booking_detail(context, booking, user.id)


@booking_router.post("/bookings/{booking_id}/decline")
async def decline_booking(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> BookingDetail:
    booking = await decline_request(context, user, booking_id)
    return await build_booking_detail(context, booking, user.id)


@router.get("/bookings/{booking_id}/cancellation-preview", tags=["Quotes"])
async def get_cancellation_preview(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> CancellationPreview:
    booking = await get_booking_for_party(context, user.id, booking_id)
    return preview_cancellation(booking, user.id, context.now)


@booking_router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    context: RequestContext,
    user: SessionUser,
    booking_id: UUID,
    body: CancellationInput | None = None,
) -> BookingDetail:
    """Withdraw a request, or cancel a confirmed trip."""
    expected_refund = body.expected_refund if body else None
    booking = await withdraw_or_cancel(context, user.id, booking_id, expected_refund)
    return await build_booking_detail(context, booking, user.id)


@booking_router.post("/bookings/{booking_id}/weather-cancellation")
async def propose_weather_cancellation(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> BookingDetail:
    booking = await weather.create_proposal(context, user.id, booking_id)
    return await build_booking_detail(context, booking, user.id)


@booking_router.post("/bookings/{booking_id}/weather-cancellation/accept")
async def accept_weather_cancellation(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> BookingDetail:
    booking = await weather.accept_proposal(context, user.id, booking_id)
    return await build_booking_detail(context, booking, user.id)


@booking_router.delete("/bookings/{booking_id}/weather-cancellation")
async def dismiss_weather_cancellation(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> BookingDetail:
    booking = await weather.dismiss_proposal(context, user.id, booking_id)
    return await build_booking_detail(context, booking, user.id)


@booking_router.put("/bookings/{booking_id}/deposit-card", dependencies=[GATEWAY_REQUEST_LIMIT])
async def replace_deposit_card(
    context: RequestContext, user: SessionUser, booking_id: UUID, body: PaymentInput
) -> BookingDetail:
    booking = await replace_card(context, user, booking_id, body.card)
    return await build_booking_detail(context, booking, user.id)


@booking_router.get("/bookings/{booking_id}/receipt")
async def get_receipt(context: RequestContext, user: SessionUser, booking_id: UUID) -> Receipt:
    return await build_receipt(context, user, booking_id)


@booking_router.get(
    "/bookings/{booking_id}/receipt.html",
    response_class=Response,
    responses={200: {"content": {"text/html": {}}}},
)
async def download_receipt(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> Response:
    return HTMLResponse(render_receipt(await build_receipt(context, user, booking_id)))


router.include_router(booking_router)
