import pytest
from sqlalchemy import select

from roadstead.models.report import Report
from tests.factories.admins import extract_text, list_audit_entries, sign_in_admin
from tests.factories.listings import create_listing
from tests.factories.users import create_user


@pytest.fixture
async def reporter(server):
    return await create_user(server, full_name="Ravi Patel", licences=())


async def post_report(server, reporter, **subject):
    body = {"reason": "scam", "details": "Asked for cash.", **subject}
    (await reporter.client.post("/reports", json=body)).raise_for_status()
    return f"/reports/{await server.fetch_one(select(Report.id))}"


@pytest.fixture
async def report_path(server, reporter, owner):
    return await post_report(server, reporter, userId=str(owner.id))


async def test_queue_names_a_reported_member(admin, report_path):
    assert "Daniel Kim Scam" in await admin.read_page("/queues/reports")


async def test_queue_names_a_reported_listing(server, admin, reporter, owner):
    listing = await create_listing(server, owner)
    await post_report(server, reporter, listingId=str(listing.id))

    assert "Aldren Meridian sedan Scam" in await admin.read_page("/queues/reports")


async def test_page_shows_the_reporters_words(admin, report_path):
    page = await admin.read_page(report_path)

    assert "Reported by Ravi Patel Their words Asked for cash." in page


async def test_closing_empties_the_queue(server, admin, owner, report_path):
    response = await admin.submit(f"{report_path}/close")

    assert "No reports are open." in extract_text(response)


async def test_closing_is_logged(server, admin, owner, report_path):
    await admin.submit(f"{report_path}/close")

    assert await list_audit_entries(server) == [("report_closed", owner.id, "Scam")]


async def test_reported_administrator_cannot_read_the_report(server, owner, report_path):
    admin = await sign_in_admin(server, owner)

    assert (await admin.get(report_path)).status_code == 403


async def test_administrator_cannot_close_their_own_report(server, reporter, report_path):
    admin = await sign_in_admin(server, reporter)

    assert (await admin.submit(f"{report_path}/close")).status_code == 403
