"""Card operations that stay correct when the process or the gateway fails halfway."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

import structlog

from roadstead.core.context import Context
from roadstead.core.errors import UnavailableError
from roadstead.core.payment_gateway import (
    AuthorizationPurpose,
    AuthorizationRequest,
    Card,
    CardDeclinedError,
    PayoutRefusedError,
)
from roadstead.models.booking import Booking
from roadstead.outbox.service import enqueue_task, enqueue_unless_committed
from roadstead.payments.tasks import RefundPayment, ReleaseAuthorization

logger = structlog.get_logger()


@dataclass(frozen=True)
class Hold:
    reference: UUID
    lapses_at: datetime


@asynccontextmanager
async def guard_gateway_call(context: Context) -> AsyncIterator[None]:
    """Limit the duration of a gateway call, and turn an unknown result into a 503."""
    try:
        async with asyncio.timeout(context.settings.gateway_timeout_seconds):
            yield
    except (CardDeclinedError, PayoutRefusedError):
        raise
    except Exception as error:
        # Neither logged nor chained, because a provider's exception may quote card data.
        logger.warning("gateway_call_failed", error_type=type(error).__name__)
        raise UnavailableError(
            "gateway_unavailable", "We couldn’t reach the payment provider. Try again in a moment."
        ) from None


async def create_payment_method(context: Context, card: Card) -> str:
    async with guard_gateway_call(context):
        return await context.adapters.gateway.create_payment_method(card)


async def place_hold(
    context: Context,
    booking: Booking,
    purpose: AuthorizationPurpose,
    amount: int,
    payment_method_id: str,
) -> Hold:
    """Authorise `amount`, or raise CardDeclinedError. The hold lasts only if the caller commits."""
    reference = uuid4()
    await enqueue_unless_committed(
        context, ReleaseAuthorization(booking_id=booking.id, reference=reference)
    )
    request = AuthorizationRequest(
        reference, booking.id, purpose, payment_method_id, amount, booking.currency
    )
    async with guard_gateway_call(context):
        return Hold(reference, await context.adapters.gateway.authorize(request))


async def capture_hold(context: Context, reference: UUID | None, amount: int) -> bool:
    """Charge `amount` of the hold, and return whether the gateway approved."""
    if reference is None:
        return False
    try:
        async with guard_gateway_call(context):
            await context.adapters.gateway.capture(reference, amount)
    except CardDeclinedError:
        return False
    return True


async def release_hold(context: Context, booking: Booking, reference: UUID | None) -> None:
    if reference:
        payload = ReleaseAuthorization(booking_id=booking.id, reference=reference)
        await enqueue_task(context, payload, ordering_key=booking.id)


async def refund_payment(context: Context, booking: Booking, amount: int) -> None:
    if amount and booking.payment_intent_id:
        payload = RefundPayment(
            booking_id=booking.id, reference=booking.payment_intent_id, amount=amount
        )
        await enqueue_task(context, payload, ordering_key=booking.id)
