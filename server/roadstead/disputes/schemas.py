from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roadstead.core.schemas import MAX_TEXT_LENGTH, Amount, ApiModel, limit_text
from roadstead.models.dispute import DisputeReason
from roadstead.models.user import Role

MAX_STATEMENT_PHOTO_COUNT = 10

RequiredText = Annotated[str, limit_text(MAX_TEXT_LENGTH, min_length=1)]


class DisputeStatementInput(ApiModel):
    text: RequiredText
    image_ids: list[UUID] = Field(default_factory=list, max_length=MAX_STATEMENT_PHOTO_COUNT)


class ProblemReportInput(DisputeStatementInput):
    reason: DisputeReason
    claimed_amount: Amount | None = Field(
        default=None, description="At most the deposit (owner) or the subtotal (renter)."
    )


class DisputeDecisionInput(ApiModel):
    refund_subtotal: Amount
    deposit_award: Amount
    note: RequiredText


class DisputeStatementPhoto(ApiModel):
    image_id: UUID
    url: str


class DisputeStatementItem(ApiModel):
    author_role: Role
    author_name: str
    text: str
    photos: list[DisputeStatementPhoto]
    created_at: datetime


class DisputeDecision(ApiModel):
    decided_at: datetime
    note: str
    refund_subtotal: int
    deposit_award: int
    renter_refund: int = Field(description="`refundSubtotal` with its service fee.")
    owner_share: int = Field(description="The owner's earning, without `depositAward`.")


class DisputeCase(ApiModel):
    id: UUID
    reason: DisputeReason
    reporter_role: Role | None = Field(description="Null for an automatic no-show.")
    claimed_amount: int | None
    created_at: datetime
    answer_deadline: datetime
    is_decidable: bool = Field(description="Open, with both statements in or past the deadline.")
    statements: list[DisputeStatementItem]
    decision: DisputeDecision | None


class TripDispute(DisputeCase):
    can_answer: bool
