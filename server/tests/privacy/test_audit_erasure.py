import pytest

from tests.factories.admins import list_audit_entries, sign_in_admin
from tests.factories.listings import create_listing
from tests.factories.users import close_account, create_user


@pytest.fixture
async def admin(server):
    return await sign_in_admin(server)


@pytest.fixture
async def suspended_user(server, admin):
    user = await create_user(server)
    await admin.submit(f"/users/{user.id}/suspend", reason="Fraud")
    return user


async def test_closure_erases_the_reason_for_a_suspension(server, suspended_user):
    await close_account(server, suspended_user)

    assert await list_audit_entries(server) == [("user_suspended", suspended_user.id, "")]


async def test_closure_erases_the_reason_for_an_unlisting(server, admin):
    owner = await create_user(server)
    listing = await create_listing(server, owner)
    await admin.submit(f"/listings/{listing.id}/unlist", reason="Not Alex’s own car")

    await close_account(server, owner)

    assert await list_audit_entries(server) == [("listing_unlisted", listing.id, "")]


async def test_closure_keeps_the_reasons_about_other_users(server, suspended_user):
    await close_account(server, await create_user(server))

    assert await list_audit_entries(server) == [("user_suspended", suspended_user.id, "Fraud")]
