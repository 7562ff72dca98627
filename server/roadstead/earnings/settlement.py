"""Moves a pending payout to `paid` or `failed`."""

from datetime import timedelta
from uuid import UUID

from roadstead.core.context import Context
from roadstead.core.money import format_money
from roadstead.core.payment_gateway import PayoutStatus
from roadstead.earnings.ledger import append_payout_entry
from roadstead.models.ledger import LedgerReason
from roadstead.models.notification import NotificationCategory
from roadstead.models.payout import Payout, PayoutState
from roadstead.notifications.service import NotificationContent, create_notification
from roadstead.realtime.schemas import EarningsChanged
from roadstead.realtime.service import publish_event

POLL_INTERVAL = timedelta(minutes=5)


async def lock_payout(context: Context, payout_id: UUID) -> Payout:
    return await context.session.get_one(
        Payout, payout_id, with_for_update={"key_share": True}, populate_existing=True
    )


def build_result_notification(payout: Payout) -> NotificationContent:
    amount = format_money(payout.amount, payout.currency)
    if payout.state == PayoutState.PAID:
        title, body = f"{amount} has been paid out", "The money has reached your payout account."
    else:
        title = f"Your payout of {amount} didn’t go through"
        body = "The money is back in your balance. Check your payout account and try again."
    return NotificationContent(NotificationCategory.PAYOUTS, title, body, "earnings")


async def apply_payout_status(context: Context, payout: Payout, status: PayoutStatus) -> None:
    """Record the gateway's `status` on the locked `payout`. A repeated result changes nothing."""
    if payout.state != PayoutState.PENDING:
        return
    if status == PayoutStatus.PENDING:
        payout.poll_at = context.now + POLL_INTERVAL
        return
    payout.poll_at = None
    payout.settled_at = context.now
    if status == PayoutStatus.FAILED:
        payout.state = PayoutState.FAILED
        await append_payout_entry(context, payout, LedgerReason.PAYOUT_REVERSAL)
    else:
        payout.state = PayoutState.PAID
        await publish_event(context, [payout.owner_id], EarningsChanged())
    await create_notification(context, payout.owner_id, build_result_notification(payout))
