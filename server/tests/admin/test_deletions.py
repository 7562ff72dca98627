import pytest

from tests.factories.admins import sign_in_admin
from tests.factories.earnings import create_earning


@pytest.fixture
async def owed_owner(server, owner):
    """Has asked for deletion, with 300.00 and no payout account."""
    await create_earning(server, owner, 30000)
    await server.advance_clock(days=2)
    (await owner.client.post("/me/deletion")).raise_for_status()
    return owner


async def test_queue_shows_the_deadline_and_what_delays_closure(server, owed_owner):
    page = await (await sign_in_admin(server)).read_page("/queues/deletions")

    assert "Daniel Kim Due Apr 2, 2027 · Money is owed, and no payout account is linked" in page


async def test_unpaid_money_stays_on_record_after_closure(server, owed_owner):
    await server.advance_clock(days=30)
    admin = await sign_in_admin(server)

    assert "Former member Closed · Money is owed" in await admin.read_page("/queues/deletions")
    assert "$300.00 Owed" in await admin.read_page(f"/deletions/{owed_owner.id}")


async def test_withdrawn_request_leaves_the_queue(admin, owner):
    await owner.client.post("/me/deletion")

    await owner.client.delete("/me/deletion")

    assert "No deletion requests are open." in await admin.read_page("/queues/deletions")
