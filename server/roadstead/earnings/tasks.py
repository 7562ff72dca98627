from uuid import UUID

from roadstead.core.context import Context
from roadstead.core.payment_gateway import PayoutRefusedError, PayoutStatus
from roadstead.earnings.settlement import apply_payout_status, lock_payout
from roadstead.outbox.service import OutboxHandler, OutboxPayload


class SendPayout(OutboxPayload):
    payout_id: UUID


async def send_payout(context: Context, payload: SendPayout, idempotency_key: str) -> None:
    """Only a refusal fails the payout. After any other error the money may have left, so retry."""
    payout = await lock_payout(context, payload.payout_id)
    try:
        payout.provider_ref = await context.adapters.gateway.create_payout(
            payout.account_id, payout.amount, payout.currency, idempotency_key
        )
    except PayoutRefusedError:
        await apply_payout_status(context, payout, PayoutStatus.FAILED)
    else:
        await apply_payout_status(context, payout, PayoutStatus.PENDING)


OUTBOX_HANDLERS = [OutboxHandler(SendPayout, send_payout)]
