"""The stand-in gateway's record and injected faults, in a SQLite file that processes share."""

import asyncio
import sqlite3
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum
from pathlib import Path
from typing import Literal

from roadstead.core.payment_gateway import CardDeclinedError, PayoutRefusedError

SCHEMA = """
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = OFF;
    CREATE TABLE IF NOT EXISTS authorizations (
        reference TEXT PRIMARY KEY,
        booking_id TEXT,
        purpose TEXT,
        amount INTEGER NOT NULL DEFAULT 0,
        currency TEXT,
        lapses_at REAL NOT NULL DEFAULT 0,
        captured_amount INTEGER NOT NULL DEFAULT 0,
        refunded_amount INTEGER NOT NULL DEFAULT 0,
        is_released INTEGER NOT NULL DEFAULT 0
    );
    CREATE INDEX IF NOT EXISTS authorizations_booking_id ON authorizations (booking_id);
    CREATE TABLE IF NOT EXISTS refunds (idempotency_key TEXT PRIMARY KEY);
    CREATE TABLE IF NOT EXISTS declined_bookings (booking_id TEXT PRIMARY KEY, cutoff INTEGER);
    CREATE TABLE IF NOT EXISTS payment_methods (number INTEGER PRIMARY KEY, id TEXT UNIQUE);
    CREATE TABLE IF NOT EXISTS payout_accounts (
        id TEXT PRIMARY KEY, user_id TEXT NOT NULL, last_digits TEXT NOT NULL
    );
    CREATE TABLE IF NOT EXISTS payout_links (token TEXT PRIMARY KEY, user_id TEXT NOT NULL);
    CREATE TABLE IF NOT EXISTS payouts (
        reference TEXT PRIMARY KEY,
        idempotency_key TEXT NOT NULL UNIQUE,
        account_id TEXT NOT NULL,
        amount INTEGER NOT NULL,
        currency TEXT NOT NULL,
        settles_at REAL NOT NULL,
        final_status TEXT NOT NULL
    );
    CREATE TABLE IF NOT EXISTS faults (operation TEXT PRIMARY KEY, fault TEXT, count INTEGER);
"""

Operation = Literal[
    "authorize_rental",
    "authorize_deposit",
    "capture",
    "release",
    "refund",
    "create_payout",
    "get_payout_status",
]


class Fault(StrEnum):
    # The operation has no effect.
    REFUSE = "refuse"
    ERROR = "error"
    # The operation takes effect, and its response is lost.
    ERROR_AFTER_EFFECT = "error_after_effect"
    TIMEOUT = "timeout"


class GatewayStore:
    def __init__(self, database_path: Path | str) -> None:
        if database_path != ":memory:":
            Path(database_path).parent.mkdir(parents=True, exist_ok=True)
        self.database = sqlite3.connect(
            database_path, isolation_level=None, check_same_thread=False, timeout=10
        )
        self.database.row_factory = sqlite3.Row
        self.database.executescript(SCHEMA)

    def execute(self, statement: str, *parameters: object) -> list[sqlite3.Row]:
        return self.database.execute(statement, parameters).fetchall()

    def inject_fault(self, operation: Operation, fault: Fault, count: int = 1) -> None:
        """Make the next `count` calls of `operation` fail."""
        self.execute("INSERT OR REPLACE INTO faults VALUES (?, ?, ?)", operation, fault, count)

    def clear_faults(self) -> None:
        self.execute("DELETE FROM faults")

    @asynccontextmanager
    async def perform_operation(self, operation: Operation) -> AsyncIterator[None]:
        """Run the block as one transaction, subject to the fault injected for `operation`."""
        rows = self.execute(
            "UPDATE faults SET count = count - 1 WHERE operation = ? AND count > 0 RETURNING fault",
            operation,
        )
        fault = Fault(rows[0]["fault"]) if rows else None
        if fault == Fault.REFUSE:
            raise PayoutRefusedError if operation == "create_payout" else CardDeclinedError
        if fault == Fault.ERROR:
            raise ConnectionError(f"Injected failure before {operation}")
        with self.database:
            self.execute("BEGIN IMMEDIATE")
            yield
        if fault == Fault.ERROR_AFTER_EFFECT:
            raise ConnectionError(f"Injected failure after {operation}")
        if fault == Fault.TIMEOUT:
            await asyncio.Event().wait()
