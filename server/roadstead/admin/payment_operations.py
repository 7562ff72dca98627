"""Outbox tasks that move money and have failed at least once."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel

from roadstead.admin.records import get_record
from roadstead.bookings.answers import ResumeAcceptance
from roadstead.bookings.deposit_award import CaptureDeposit
from roadstead.core.context import Context
from roadstead.core.sql import inline_constant
from roadstead.earnings.tasks import SendPayout
from roadstead.models.audit import AuditSubject
from roadstead.models.booking import Booking
from roadstead.models.outbox import OutboxTask
from roadstead.models.payout import Payout
from roadstead.payments.tasks import RefundPayment, ReleaseAuthorization

OPERATION_LABELS = {
    RefundPayment.__name__: "Refund",
    ReleaseAuthorization.__name__: "Release of a card hold",
    CaptureDeposit.__name__: "Capture of a deposit",
    ResumeAcceptance.__name__: "Charge for an accepted request",
    SendPayout.__name__: "Payout",
}
IS_FAILED_PAYMENT_TASK = OutboxTask.name.in_(OPERATION_LABELS) & (
    OutboxTask.attempt_count > inline_constant(0)
)


class PaymentPayload(BaseModel):
    """The fields of interest in the payloads of OPERATION_LABELS."""

    booking_id: UUID | None = None
    payout_id: UUID | None = None
    amount: int | None = None


@dataclass(frozen=True)
class PaymentOperation:
    task: OutboxTask
    label: str
    amount: int | None
    currency: str
    subject_type: AuditSubject
    subject_id: UUID
    party_ids: tuple[UUID, ...]


async def find_payment_operation(context: Context, task_id: UUID) -> PaymentOperation | None:
    """Return None once the task has succeeded, which deletes it."""
    task = await context.session.get(OutboxTask, task_id)
    if task is None or task.name not in OPERATION_LABELS:
        return None
    payload = PaymentPayload.model_validate(task.payload)
    label = OPERATION_LABELS[task.name]
    if payload.payout_id:
        payout = await get_record(context, Payout, payload.payout_id)
        owner_id = payout.owner_id
        return PaymentOperation(
            task, label, payout.amount, payout.currency, AuditSubject.USER, owner_id, (owner_id,)
        )
    booking = await context.session.get_one(Booking, payload.booking_id)
    party_ids = (booking.owner_id, booking.renter_id)
    return PaymentOperation(
        task, label, payload.amount, booking.currency, AuditSubject.BOOKING, booking.id, party_ids
    )
