from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from roadstead.core.schemas import ApiModel, Text
from roadstead.models.report import ReportReason
from roadstead.models.user import Role


class ClosureBlocker(StrEnum):
    OPEN_DISPUTE = "open_dispute"
    OPEN_TRIP = "open_trip"
    PENDING_PAYOUT = "pending_payout"
    UNPAID_BALANCE = "unpaid_balance"
    MISSING_PAYOUT_ACCOUNT = "missing_payout_account"


class AffectedTrip(ApiModel):
    booking_id: UUID
    title: str
    role: Role
    start_date: date
    end_date: date
    currency: str
    refund: int | None = Field(
        description="What the renter gets back; null if the trip goes ahead."
    )


class OwedAmount(ApiModel):
    currency: str
    amount: int = Field(description="The available and the pending balance together.")


class DeletionStatus(ApiModel):
    """Before a request, this previews one made now."""

    requested_at: datetime | None
    earliest_closure_at: datetime = Field(
        description="The request can be undone until at least then."
    )
    deadline: datetime
    active_listing_count: int
    open_request_count: int
    cancelled_trips: list[AffectedTrip]
    remaining_trips: list[AffectedTrip]
    owed_amounts: list[OwedAmount]
    blockers: list[ClosureBlocker]


class ReportRequest(ApiModel):
    user_id: UUID | None = None
    listing_id: UUID | None = None
    reason: ReportReason
    details: Text = ""

    @model_validator(mode="after")
    def require_one_subject(self) -> Self:
        if (self.user_id is None) == (self.listing_id is None):
            raise ValueError("Report either a member or a listing.")
        return self
