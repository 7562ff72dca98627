from datetime import timedelta
from uuid import uuid4

import pytest

from dev.clock import MovableClock
from dev.gateway import StandInGateway
from roadstead.core.payment_gateway import (
    AuthorizationPurpose,
    AuthorizationRequest,
    CardDeclinedError,
)
from tests.support.server import FrozenClock

REQUEST = AuthorizationRequest(uuid4(), uuid4(), AuthorizationPurpose.RENTAL, "pm_1", 16500, "USD")


def create_gateway(database_path=":memory:"):
    return StandInGateway(MovableClock(FrozenClock()), database_path, "https://testserver")


async def test_hold_cannot_be_captured_after_7_days():
    gateway = create_gateway()
    await gateway.authorize(REQUEST)

    gateway.clock.advance(timedelta(days=7))

    with pytest.raises(CardDeclinedError):
        await gateway.capture(REQUEST.reference, 16500)


async def test_authorization_that_arrives_after_its_release_is_declined():
    gateway = create_gateway()
    await gateway.release(REQUEST.reference)

    with pytest.raises(CardDeclinedError):
        await gateway.authorize(REQUEST)


async def test_refund_is_idempotent_per_key():
    gateway = create_gateway()
    await gateway.authorize(REQUEST)
    await gateway.capture(REQUEST.reference, 16500)

    for key in ("first", "first", "second"):
        await gateway.refund(REQUEST.reference, 1000, key)

    assert gateway.get_payment_record(REQUEST.booking_id).refunded_amount == 2000


async def test_record_is_shared_through_its_file(tmp_path):
    await create_gateway(tmp_path / "gateway.db").authorize(REQUEST)

    record = create_gateway(tmp_path / "gateway.db").get_payment_record(REQUEST.booking_id)

    assert record.authorized_amount == 16500


@pytest.mark.parametrize(
    ("last_digits", "seconds", "status"),
    [("4821", -1, "pending"), ("4821", 0, "paid"), ("0002", 0, "failed")],
)
async def test_payout_settles_after_24_hours(last_digits, seconds, status):
    gateway = create_gateway()
    account = gateway.link_payout_account(uuid4(), last_digits)
    reference = await gateway.create_payout(account.id, 12000, "USD", "first")

    gateway.clock.advance(timedelta(hours=24, seconds=seconds))

    assert await gateway.get_payout_status(reference) == status
