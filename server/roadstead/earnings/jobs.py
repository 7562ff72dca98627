from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from roadstead.core.context import Context, Runtime
from roadstead.core.jobs import Job, process_due_rows
from roadstead.earnings.settlement import apply_payout_status, lock_payout
from roadstead.models.payout import Payout
from roadstead.payments.service import guard_gateway_call


def select_due_payout_ids(now: datetime) -> Select[UUID]:
    return select(Payout.id).where(Payout.poll_at <= now).order_by(Payout.poll_at)


async def poll_payout(context: Context, payout_id: UUID) -> None:
    payout = await lock_payout(context, payout_id)
    if payout.provider_ref is None or payout.poll_at is None:
        return
    async with guard_gateway_call(context):
        status = await context.adapters.gateway.get_payout_status(payout.provider_ref)
    await apply_payout_status(context, payout, status)


async def poll_payouts(runtime: Runtime) -> None:
    await process_due_rows(runtime, select_due_payout_ids, poll_payout)


JOBS = [Job("poll_payouts", poll_payouts)]
