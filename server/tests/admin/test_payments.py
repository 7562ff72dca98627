import pytest
from sqlalchemy import select

from dev.gateway import Fault
from roadstead.models.outbox import OutboxTask
from tests.factories.admins import extract_text, list_audit_entries, sign_in_admin
from tests.factories.bookings import create_confirmed_booking, get_gateway_amounts
from tests.factories.earnings import create_owner_with_balance, post_payout
from tests.factories.notifications import notify_user


@pytest.fixture
async def owner(server):
    return await create_owner_with_balance(server)


async def get_failed_task_path(server):
    task_id = await server.fetch_one(select(OutboxTask.id).where(OutboxTask.attempt_count > 0))
    return f"/payments/{task_id}"


async def fail_payout_request(server, owner, failure_count=1):
    server.gateway.inject_fault("create_payout", Fault.ERROR, failure_count)
    await post_payout(owner, 12000)
    return await get_failed_task_path(server)


@pytest.mark.parametrize(("state", "is_listed"), [("pending", True), ("failed", False)])
async def test_payouts_are_filtered_by_state(admin, owner, state, is_listed):
    await post_payout(owner, 12000)

    assert ("$120.00" in await admin.read_page("/payouts", state=state)) is is_listed


async def test_failed_operation_is_in_the_queue(server, admin, owner):
    await fail_payout_request(server, owner)

    assert "Payout Failed attempts: 1" in await admin.read_page("/queues/payments")


async def test_failed_mail_is_not_a_payment_operation(server, admin, owner):
    server.mail.failure = OSError()
    await notify_user(server, owner)

    assert "No payment operations have failed." in await admin.read_page("/queues/payments")


async def test_retry_sends_the_payout(server, admin, owner):
    path = await fail_payout_request(server, owner)

    response = await admin.submit(f"{path}/retry")

    assert "Nothing left to retry" in extract_text(response)
    assert [payout.amount for payout in server.gateway.list_payouts()] == [12000]


async def test_retry_is_logged(server, admin, owner):
    path = await fail_payout_request(server, owner)

    await admin.submit(f"{path}/retry")

    assert await list_audit_entries(server) == [("payment_retried", owner.id, "Payout")]


async def test_retry_that_fails_again_says_so(server, admin, owner):
    path = await fail_payout_request(server, owner, failure_count=2)

    response = await admin.submit(f"{path}/retry")

    assert "The gateway still hasn’t completed it." in extract_text(response)


async def test_retry_completes_a_failed_refund(server, admin):
    booking = await create_confirmed_booking(server)
    server.gateway.inject_fault("refund", Fault.ERROR)
    await booking.renter.client.post(f"{booking.url}/cancel")

    await admin.submit(f"{await get_failed_task_path(server)}/retry")

    assert get_gateway_amounts(server, booking) == {"captured": 16500, "refunded": 16500}


async def test_administrator_cannot_retry_their_own_payout(server, owner):
    path = await fail_payout_request(server, owner)
    admin = await sign_in_admin(server, owner)

    assert (await admin.submit(f"{path}/retry")).status_code == 403
