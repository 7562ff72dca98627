from uuid import UUID

from roadstead.core.context import Context
from roadstead.outbox.service import OutboxHandler, OutboxPayload


class ReleaseAuthorization(OutboxPayload):
    booking_id: UUID
    reference: UUID


class RefundPayment(OutboxPayload):
    booking_id: UUID
    reference: UUID
    amount: int


async def send_release(context: Context, payload: ReleaseAuthorization, _key: str) -> None:
    await context.adapters.gateway.release(payload.reference)


async def send_refund(context: Context, payload: RefundPayment, idempotency_key: str) -> None:
    await context.adapters.gateway.refund(payload.reference, payload.amount, idempotency_key)


OUTBOX_HANDLERS = [
    OutboxHandler(ReleaseAuthorization, send_release),
    OutboxHandler(RefundPayment, send_refund),
]
