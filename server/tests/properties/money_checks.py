"""What must hold after every step, and once the clock has run out."""

from itertools import combinations

from sqlalchemy import select

from roadstead.models.ledger import LedgerEntry
from roadstead.models.outbox import OutboxTask
from roadstead.models.payout import Payout
from tests.factories.bookings import list_ledger_amounts

OCCUPYING_STATES = ("confirmed", "active", "completed", "disputed")


def assert_no_overlap(marketplace):
    rows = [row for row in marketplace.rows.values() if row.state in OCCUPYING_STATES]
    for first, second in combinations(rows, 2):
        if first.listing_id == second.listing_id:
            assert first.end_date < second.start_date or second.end_date < first.start_date


async def sum_available_entries(marketplace):
    statement = select(LedgerEntry.amount).where(LedgerEntry.available_at <= marketplace.now)
    return sum(await marketplace.server.fetch_all(statement))


def list_uncleared_holds(gateway, booking):
    """Include lapsed holds: after a long wait, they are what a forgotten hold has become."""
    statement = (
        "SELECT purpose FROM authorizations"
        " WHERE booking_id = ? AND NOT is_released AND captured_amount = 0"
    )
    return [row["purpose"] for row in gateway.execute(statement, str(booking.id))]


async def assert_booking_settled(marketplace, booking):
    server, row = marketplace.server, marketplace.rows[booking.id]
    record = server.gateway.get_payment_record(booking.id)
    award = row.deposit_award if row.deposit_state == "captured" else 0
    owner_share = sum(await list_ledger_amounts(server, booking))

    assert row.ended_at is not None
    assert list_uncleared_holds(server.gateway, booking) == []
    assert owner_share == row.owner_share + award
    assert record.captured_amount == record.refunded_amount + owner_share + row.platform_share


async def assert_payouts_settled(marketplace):
    server = marketplace.server
    payouts = await server.fetch_all(select(Payout))
    paid_amount = sum(
        payout.amount
        for payout in server.gateway.list_payouts()
        if payout.account_id == marketplace.payout_account.id and payout.status == "paid"
    )
    debits = select(LedgerEntry.amount).where(LedgerEntry.booking_id.is_(None))

    assert [payout.id for payout in payouts if payout.state == "pending"] == []
    assert sum(await server.fetch_all(debits)) == -paid_amount


async def assert_all_settled(marketplace):
    assert await marketplace.server.fetch_all(select(OutboxTask.name)) == []
    for booking in marketplace.bookings:
        await assert_booking_settled(marketplace, booking)
    await assert_payouts_settled(marketplace)
