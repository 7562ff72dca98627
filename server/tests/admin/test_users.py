import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import DBAPIError

from roadstead.models.audit import AuditEntry
from roadstead.models.user import Licence
from tests.factories.admins import list_audit_entries, sign_in_admin
from tests.factories.earnings import create_owner_with_balance
from tests.factories.users import create_user


@pytest.fixture
async def member(server):
    return await create_user(server, full_name="Sofia Lopez")


@pytest.fixture
async def licence(server, member):
    return await server.fetch_one(select(Licence))


async def get_me(user):
    return (await user.client.get("/me")).json()


async def test_pending_licence_is_in_the_queue(admin, licence):
    assert "Sofia Lopez Driver’s licence" in await admin.read_page("/queues/licences")


async def test_licence_page_shows_what_to_compare(admin, licence):
    page = await admin.read_page(f"/licences/{licence.id}")

    assert "Name Sofia Lopez Born May 17, 1990" in page


async def test_approving_the_licence_verifies_the_member(admin, member, licence):
    await admin.submit(f"/licences/{licence.id}/approve")

    assert (await get_me(member))["verified"] is True


async def test_rejecting_the_licence_gives_the_reason(admin, member, licence):
    await admin.submit(f"/licences/{licence.id}/reject", reason="It has expired.")

    me = await get_me(member)
    assert (me["licenceStatus"], me["licenceRejectionReason"]) == ("rejected", "It has expired.")


async def test_licence_is_decided_once(admin, licence):
    await admin.submit(f"/licences/{licence.id}/approve")

    assert (await admin.submit(f"/licences/{licence.id}/reject", reason="No")).status_code == 409


async def test_administrator_cannot_approve_their_own_licence(server, member, licence):
    admin = await sign_in_admin(server, member)

    assert (await admin.submit(f"/licences/{licence.id}/approve")).status_code == 403


async def test_viewing_a_licence_photo_is_logged(server, admin, member, licence):
    response = await admin.get(f"/images/{licence.image_id}")

    assert response.headers["cache-control"] == "no-store"
    assert await list_audit_entries(server) == [("licence_viewed", member.id, "")]


async def test_suspension_is_applied(server, admin, member):
    await admin.submit(f"/users/{member.id}/suspend", reason="Fraud")

    assert (await get_me(member))["suspended"] is True


async def test_suspension_is_logged(server, admin, member):
    await admin.submit(f"/users/{member.id}/suspend", reason="Fraud")

    assert await list_audit_entries(server) == [("user_suspended", member.id, "Fraud")]


async def test_suspension_can_be_lifted(admin, member):
    await admin.submit(f"/users/{member.id}/suspend", reason="Fraud")

    await admin.submit(f"/users/{member.id}/reinstate")

    assert (await get_me(member))["suspended"] is False


async def test_administrator_cannot_suspend_themselves(admin):
    assert (await admin.submit(f"/users/{admin.id}/suspend", reason="Test")).status_code == 403


async def test_user_page_shows_balances(server, admin):
    owner = await create_owner_with_balance(server, 30000)

    assert "USD $300.00 $0.00 $0.00" in await admin.read_page(f"/users/{owner.id}")


async def test_closed_account_has_a_page(server, admin):
    erased = dict.fromkeys(("email", "full_name", "phone", "birth_date"))
    closed_at = server.clock.get_current_time()
    user = await create_user(server, licences=(), closed_at=closed_at, **erased)

    assert "Former member Closed" in await admin.read_page(f"/users/{user.id}")


async def test_audit_log_can_be_limited_to_one_record(admin, member, owner):
    await admin.submit(f"/users/{member.id}/suspend", reason="Fraud")
    await admin.submit(f"/users/{owner.id}/suspend", reason="Spam")

    page = await admin.read_page("/audit-log", subject=str(owner.id))

    assert ("Spam" in page, "Fraud" in page) == (True, False)


@pytest.mark.parametrize(
    "statement",
    [
        update(AuditEntry).values(detail="Spam"),
        update(AuditEntry).values(detail="", subject_id=None),
        delete(AuditEntry),
    ],
)
async def test_audit_log_is_append_only(server, admin, member, statement):
    await admin.submit(f"/users/{member.id}/suspend", reason="Fraud")

    with pytest.raises(DBAPIError, match="is not allowed"):
        await server.execute(statement)
