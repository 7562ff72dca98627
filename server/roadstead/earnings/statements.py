"""An owner's ledger entries of one month or year, as a CSV file for a spreadsheet."""

import calendar
import csv
import io
import re
import unicodedata
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select

from roadstead.core.context import Context
from roadstead.core.money import convert_to_major_units
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.earnings.ledger import add_months
from roadstead.earnings.schemas import StatementParameters
from roadstead.models.booking import Booking
from roadstead.models.ledger import LedgerEntry, LedgerReason

STATEMENT_LIMIT = RateLimit("statement", 60, timedelta(hours=1))
FETCH_SIZE = 500
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"

HEADER = (
    "Date (UTC)",
    "Type",
    "Listing",
    "Trip start",
    "Trip end",
    "Currency",
    "Gross",
    "Fee",
    "Net",
    "Payout",
    "Reference",
)
REASON_LABELS = {
    LedgerReason.TRIP: "Trip",
    LedgerReason.LATE_CANCELLATION: "Late cancellation",
    LedgerReason.DISPUTE_OFFSET: "Held for a dispute",
    LedgerReason.DISPUTE_DECISION: "Dispute decision",
    LedgerReason.DEPOSIT_AWARD: "Deposit award",
    LedgerReason.WITHDRAWAL: "Payout",
    LedgerReason.PAYOUT_REVERSAL: "Payout returned",
}

MONTH_NAMES = calendar.month_name[1:]
FORMULA_PREFIXES = ("=", "+", "-", "@")
# A word of four letters that is no month rules out a number, time or date, such as 1E5 or March 3.
WORD_PATTERN = re.compile(rf"\b(?!{'|'.join(MONTH_NAMES)})[^\W\d_]{{4}}", re.IGNORECASE)
# A reader that splits on another delimiter than ours starts a new cell after these characters.
EMBEDDED_FORMULA_PATTERN = re.compile(r'([,;]["\s]*)(?=[=+\-@])')


def escape_text_cell(text: str) -> str:
    """Add the apostrophes that stop a spreadsheet from evaluating or converting `text`."""
    text = EMBEDDED_FORMULA_PATTERN.sub(r"\1'", " ".join(text.split()))
    is_formula = unicodedata.normalize("NFKC", text).startswith(FORMULA_PREFIXES)
    is_value = any(map(str.isdigit, text)) and not WORD_PATTERN.search(text)
    return f"'{text}" if is_formula or is_value else text


def get_period_bounds(parameters: StatementParameters) -> tuple[datetime, datetime]:
    first_day = date(parameters.year, parameters.month or 1, 1)
    end_day = add_months(first_day, 1 if parameters.month else 12)
    return datetime.combine(first_day, time.min, UTC), datetime.combine(end_day, time.min, UTC)


def build_file_name(parameters: StatementParameters) -> str:
    month = f"-{parameters.month:02d}" if parameters.month else ""
    return f"roadstead-earnings-{parameters.year}{month}.csv"


def build_row(entry: LedgerEntry, booking: Booking | None, decimal_separator: str) -> list[object]:
    """Payouts have a column of their own, so that the sum of Net is the period's earnings."""

    def format_amount(amount: int) -> str:
        return f"{convert_to_major_units(amount, entry.currency):f}".replace(".", decimal_separator)

    leading_cells = [entry.created_at.date(), REASON_LABELS[entry.reason]]
    net = format_amount(entry.amount)
    if booking is None:
        return [*leading_cells, "", "", "", entry.currency, "", "", "", net, entry.payout_id]
    trip = [escape_text_cell(booking.listing_title), booking.start_date, booking.end_date]
    amounts = [format_amount(entry.amount + entry.fee), format_amount(-entry.fee), net, ""]
    return [*leading_cells, *trip, entry.currency, *amounts, booking.id]


async def build_statement(context: Context, owner_id: UUID, parameters: StatementParameters) -> str:
    await check_rate_limit(context, STATEMENT_LIMIT, owner_id)
    start, end = get_period_bounds(parameters)
    rows = await context.session.stream(
        select(LedgerEntry, Booking)
        .outerjoin(Booking, LedgerEntry.booking_id == Booking.id)
        .where(
            LedgerEntry.owner_id == owner_id,
            LedgerEntry.created_at >= start,
            LedgerEntry.created_at < end,
        )
        .order_by(LedgerEntry.created_at, LedgerEntry.sequence_number)
        .execution_options(yield_per=FETCH_SIZE)
    )
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";" if parameters.decimal_separator == "," else ",")
    writer.writerow(HEADER)
    async for entry, booking in rows:
        writer.writerow(build_row(entry, booking, parameters.decimal_separator))
    return BYTE_ORDER_MARK + output.getvalue()
