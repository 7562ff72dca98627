"""A stand-in payment provider. It keeps its own record, so tests can compare it with ours."""

import secrets
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from dev.gateway_store import Fault, GatewayStore, Operation
from roadstead.core.clock import Clock
from roadstead.core.payment_gateway import (
    AuthorizationPurpose,
    AuthorizationRequest,
    Card,
    CardDeclinedError,
    PayoutAccount,
    PayoutRefusedError,
    PayoutStatus,
)
from roadstead.core.schemas import ApiModel

__all__ = ["DECLINED_CARD_NUMBER", "Fault", "PaymentRecord", "StandInGateway"]

DECLINED_CARD_NUMBER = "4000000000000002"
FAILING_ACCOUNT_DIGITS = "0002"
PAYOUT_DURATION = timedelta(hours=24)

IS_OPEN = "NOT is_released AND captured_amount = 0 AND lapses_at > ?"
AUTHORIZE_OPERATIONS: dict[AuthorizationPurpose, Operation] = {
    AuthorizationPurpose.RENTAL: "authorize_rental",
    AuthorizationPurpose.DEPOSIT: "authorize_deposit",
}


class PaymentRecord(ApiModel):
    authorized_amount: int
    captured_amount: int
    refunded_amount: int
    deposit_hold_amount: int


class PayoutRecord(NamedTuple):
    reference: str
    account_id: str
    amount: int
    currency: str
    status: PayoutStatus


def create_id(prefix: str) -> str:
    return f"{prefix}_{secrets.token_hex(12)}"


class StandInGateway(GatewayStore):
    hold_lifetime = timedelta(days=7)

    def __init__(self, clock: Clock, database_path: Path | str, public_url: str) -> None:
        super().__init__(database_path)
        self.clock = clock
        self.public_url = public_url

    def get_timestamp(self, delay: timedelta = timedelta()) -> float:
        return (self.clock.get_current_time() + delay).timestamp()

    async def create_payment_method(self, card: Card) -> str:
        if card.number == DECLINED_CARD_NUMBER:
            raise CardDeclinedError
        payment_method_id = create_id("pm")
        self.execute("INSERT INTO payment_methods (id) VALUES (?)", payment_method_id)
        return payment_method_id

    async def authorize(self, request: AuthorizationRequest) -> datetime:
        async with self.perform_operation(AUTHORIZE_OPERATIONS[request.purpose]):
            if self.is_declined(request):
                raise CardDeclinedError
            self.execute(
                "INSERT OR IGNORE INTO authorizations"
                " (reference, booking_id, purpose, amount, currency, lapses_at)"
                " VALUES (?, ?, ?, ?, ?, ?)",
                str(request.reference),
                str(request.booking_id),
                request.purpose,
                request.amount,
                request.currency,
                self.get_timestamp(self.hold_lifetime),
            )
            rows = self.execute(
                "SELECT lapses_at FROM authorizations WHERE reference = ? AND NOT is_released",
                str(request.reference),
            )
            if not rows:
                raise CardDeclinedError
        return datetime.fromtimestamp(rows[0]["lapses_at"], UTC)

    async def capture(self, reference: UUID, amount: int) -> None:
        async with self.perform_operation("capture"):
            self.execute(
                "UPDATE authorizations SET captured_amount = ?"
                f" WHERE reference = ? AND amount >= ? AND {IS_OPEN}",
                amount,
                str(reference),
                amount,
                self.get_timestamp(),
            )
            if not self.execute(
                "SELECT 1 FROM authorizations"
                " WHERE reference = ? AND captured_amount = ? AND NOT is_released",
                str(reference),
                amount,
            ):
                raise CardDeclinedError

    async def release(self, reference: UUID) -> None:
        async with self.perform_operation("release"):
            self.execute(
                "INSERT INTO authorizations (reference, is_released) VALUES (?, 1)"
                " ON CONFLICT DO UPDATE SET is_released = 1, refunded_amount = captured_amount",
                str(reference),
            )

    async def refund(self, reference: UUID, amount: int, idempotency_key: str) -> None:
        async with self.perform_operation("refund"):
            is_new = self.execute(
                "INSERT OR IGNORE INTO refunds VALUES (?) RETURNING 1", idempotency_key
            )
            if is_new and not self.execute(
                "UPDATE authorizations SET refunded_amount = refunded_amount + ?"
                " WHERE reference = ? AND refunded_amount + ? <= captured_amount RETURNING 1",
                amount,
                str(reference),
                amount,
            ):
                raise ValueError(f"amount={amount} exceeds the refundable part of {reference}")

    def decline_booking(self, booking_id: UUID) -> None:
        """Decline this booking's further authorisations, except on a card that is given later."""
        self.execute(
            "INSERT OR REPLACE INTO declined_bookings SELECT ?, max(number) FROM payment_methods",
            str(booking_id),
        )

    def is_declined(self, request: AuthorizationRequest) -> bool:
        rows = self.execute(
            "SELECT 1 FROM declined_bookings, payment_methods"
            " WHERE booking_id = ? AND id = ? AND number <= cutoff",
            str(request.booking_id),
            request.payment_method_id,
        )
        return bool(rows)

    def get_payment_record(self, booking_id: UUID) -> PaymentRecord:
        rows = self.execute(
            f"SELECT *, iif({IS_OPEN}, amount, 0) AS open_amount"
            " FROM authorizations WHERE booking_id = ?",
            self.get_timestamp(),
            str(booking_id),
        )
        open_amounts = dict.fromkeys(AuthorizationPurpose, 0)
        for row in rows:
            open_amounts[row["purpose"]] += row["open_amount"]
        return PaymentRecord(
            authorized_amount=open_amounts[AuthorizationPurpose.RENTAL],
            captured_amount=sum(row["captured_amount"] for row in rows),
            refunded_amount=sum(row["refunded_amount"] for row in rows),
            deposit_hold_amount=open_amounts[AuthorizationPurpose.DEPOSIT],
        )

    async def create_payout_account_link(self, user_id: UUID) -> str:
        token = create_id("link")
        self.execute("INSERT INTO payout_links VALUES (?, ?)", token, str(user_id))
        return f"{self.public_url}/dev/payout-accounts/{token}"

    def find_link_user_id(self, token: str) -> UUID | None:
        rows = self.execute("SELECT user_id FROM payout_links WHERE token = ?", token)
        return UUID(rows[0]["user_id"]) if rows else None

    def link_payout_account(self, user_id: UUID, last_digits: str = "4821") -> PayoutAccount:
        account = PayoutAccount(create_id("acct"), last_digits)
        self.execute(
            "INSERT INTO payout_accounts VALUES (?, ?, ?)", account.id, str(user_id), last_digits
        )
        return account

    async def get_payout_account(self, user_id: UUID) -> PayoutAccount | None:
        rows = self.execute(
            "SELECT id, last_digits FROM payout_accounts WHERE user_id = ? ORDER BY rowid DESC",
            str(user_id),
        )
        return PayoutAccount(*rows[0]) if rows else None

    async def create_payout(
        self, account_id: str, amount: int, currency: str, idempotency_key: str
    ) -> str:
        async with self.perform_operation("create_payout"):
            accounts = self.execute("SELECT * FROM payout_accounts WHERE id = ?", account_id)
            if not accounts:
                raise PayoutRefusedError
            will_fail = accounts[0]["last_digits"] == FAILING_ACCOUNT_DIGITS
            self.execute(
                "INSERT OR IGNORE INTO payouts VALUES (?, ?, ?, ?, ?, ?, ?)",
                create_id("po"),
                idempotency_key,
                account_id,
                amount,
                currency,
                self.get_timestamp(PAYOUT_DURATION),
                PayoutStatus.FAILED if will_fail else PayoutStatus.PAID,
            )
            rows = self.execute("SELECT * FROM payouts WHERE idempotency_key = ?", idempotency_key)
        return str(rows[0]["reference"])

    async def get_payout_status(self, provider_reference: str) -> PayoutStatus:
        async with self.perform_operation("get_payout_status"):
            (payout,) = self.select_payouts("reference = ?", provider_reference)
        return payout.status

    def fail_payout(self, provider_reference: str) -> None:
        self.execute(
            "UPDATE payouts SET final_status = ?, settles_at = 0 WHERE reference = ?",
            PayoutStatus.FAILED,
            provider_reference,
        )

    def list_payouts(self) -> list[PayoutRecord]:
        return self.select_payouts("TRUE")

    def select_payouts(self, condition: str, *parameters: object) -> list[PayoutRecord]:
        rows = self.execute(
            "SELECT reference, account_id, amount, currency, iif(settles_at <= ?, final_status, ?)"
            f" FROM payouts WHERE {condition} ORDER BY rowid",
            self.get_timestamp(),
            PayoutStatus.PENDING,
            *parameters,
        )
        return [
            PayoutRecord(reference, account_id, amount, currency, PayoutStatus(status))
            for reference, account_id, amount, currency, status in rows
        ]
