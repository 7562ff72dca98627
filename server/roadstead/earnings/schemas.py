from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from roadstead.core.pagination import Page
from roadstead.core.schemas import Amount, ApiModel, Currency
from roadstead.models.listing import ListingKind
from roadstead.models.payout import PayoutState


class PayoutInput(ApiModel):
    amount: Amount
    currency: Currency | None = Field(
        default=None, description="Required when more than one balance has money available."
    )


class PayoutSummary(ApiModel):
    id: UUID
    owner_id: UUID
    amount: int
    currency: str
    state: PayoutState
    provider_ref: str | None = Field(description="Null until the gateway has accepted the payout.")
    account_last_digits: str | None
    created_at: datetime
    settled_at: datetime | None


class PayoutPage(Page[PayoutSummary]):
    pass


class PayoutAccountSummary(ApiModel):
    last_digits: str | None


class PayoutAccountStatus(ApiModel):
    payout_account: PayoutAccountSummary | None


class PayoutAccountLink(ApiModel):
    url: str


class MonthlyEarning(ApiModel):
    month: date = Field(description="The first day of the UTC month.")
    currency: str
    amount: int


class MonthlyEarningList(ApiModel):
    items: list[MonthlyEarning]


class EarningsBalance(ApiModel):
    currency: str
    available: int
    pending: int
    disputed: int
    next_available_at: datetime | None
    last_available_at: datetime | None
    minimum_withdrawal: int
    months: list[MonthlyEarning] = Field(description="The last six months, oldest first.")
    months_total: int


class EarningsOverview(PayoutAccountStatus):
    balances: list[EarningsBalance]
    pending_payout: PayoutSummary | None
    payouts: list[PayoutSummary] = Field(description="The latest three, newest first.")


class TripEarningStatus(StrEnum):
    PENDING = "pending"
    AVAILABLE = "available"
    DISPUTED = "disputed"


class TripEarning(ApiModel):
    id: UUID = Field(description="The booking's id.")
    listing_title: str
    listing_kind: ListingKind
    photo_url: str | None
    start_date: date
    end_date: date
    is_cancelled: bool
    currency: str
    gross: int
    fee: int
    deposit_award: int
    net: int = Field(description="gross − fee + depositAward")
    status: TripEarningStatus
    available_at: datetime


class TripEarningPage(Page[TripEarning]):
    pass


class StatementParameters(ApiModel):
    year: int = Field(ge=2000, le=2999)
    month: int | None = Field(default=None, ge=1, le=12, description="Omit it for the whole year.")
    decimal_separator: Literal[".", ","] = Field(
        default=".", description="With a decimal comma, columns are separated by semicolons."
    )
