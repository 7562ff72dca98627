from datetime import timedelta

import pytest
from sqlalchemy import select

from roadstead.admin import queues
from roadstead.models.listing import Listing
from tests.factories.admins import extract_field, extract_text, list_audit_entries, sign_in_admin
from tests.factories.listings import create_listing
from tests.factories.users import create_user


@pytest.fixture
async def listing(server, owner):
    return await create_listing(server, owner, state="pending_review")


async def get_state(server):
    return await server.fetch_one(select(Listing.state))


async def test_home_page_shows_the_size_and_oldest_item_of_a_queue(server, admin, owner):
    for title in ("Older van", "Newer van"):
        await create_listing(server, owner, state="pending_review", title=title)
        server.clock.advance(timedelta(hours=2))

    assert "Listing review 2 Oldest · waiting 4 hours Older van" in await admin.read_page("/")


async def test_home_page_stops_counting_a_long_queue(server, admin, owner, listing, monkeypatch):
    monkeypatch.setattr(queues, "MAX_COUNTED_ITEMS", 1)
    await create_listing(server, owner, state="pending_review")

    assert "Listing review 1+" in await admin.read_page("/")


async def test_queue_leaves_out_listings_that_are_not_in_review(server, admin, owner):
    await create_listing(server, owner, state="draft")

    assert "No listings are waiting for review." in await admin.read_page("/queues/listings")


async def test_review_page_shows_every_photo(admin, listing):
    page = (await admin.get(f"/listings/{listing.id}")).text

    assert [f"/admin/images/{photo_id}" in page for photo_id in listing.photo_ids] == [True] * 4


async def test_approval_makes_the_listing_live(server, admin, listing):
    submitted_at = extract_field(await admin.get(f"/listings/{listing.id}"), "submitted_at")

    response = await admin.submit(f"/listings/{listing.id}/approve", submitted_at=submitted_at)

    assert "Listing approved." in extract_text(response)
    assert await get_state(server) == "live"


async def test_approval_is_logged(server, admin, listing):
    submitted_at = extract_field(await admin.get(f"/listings/{listing.id}"), "submitted_at")

    await admin.submit(f"/listings/{listing.id}/approve", submitted_at=submitted_at)

    assert await list_audit_entries(server) == [("listing_approved", listing.id, "")]


async def test_approval_of_an_outdated_version_is_refused(server, admin, listing):
    path = f"/listings/{listing.id}/approve"

    response = await admin.submit(path, submitted_at="2027-02-01T00:00:00+00:00")

    assert response.status_code == 409


async def test_refused_approval_is_not_logged(server, admin, listing):
    path = f"/listings/{listing.id}/approve"

    await admin.submit(path, submitted_at="2027-02-01T00:00:00+00:00")

    assert await list_audit_entries(server) == []


async def test_rejection_gives_the_owner_the_reason(server, admin, owner, listing):
    await admin.submit(f"/listings/{listing.id}/reject", reason=" The photos are blurred. ")

    owned_listing = (await owner.client.get(f"/me/listings/{listing.id}")).json()
    assert owned_listing["state"] == "rejected"
    assert owned_listing["rejectionReason"] == "The photos are blurred."


@pytest.mark.parametrize("reason", ["", "   ", "x" * 501, "a\x00b"], ids=len)
async def test_rejection_needs_a_valid_reason(server, admin, listing, reason):
    response = await admin.submit(f"/listings/{listing.id}/reject", reason=reason)

    assert response.status_code == 422
    assert await get_state(server) == "pending_review"


async def test_unlisting_rejects_a_live_listing(server, admin, owner):
    listing = await create_listing(server, owner)

    await admin.submit(f"/listings/{listing.id}/unlist", reason="Not insured")

    assert await get_state(server) == "rejected"
    assert await list_audit_entries(server) == [("listing_unlisted", listing.id, "Not insured")]


@pytest.mark.parametrize("decision", ["approve", "reject", "unlist"])
async def test_administrator_cannot_decide_their_own_listing(server, owner, listing, decision):
    admin = await sign_in_admin(server, owner)

    response = await admin.submit(f"/listings/{listing.id}/{decision}", reason="Mine")

    assert response.status_code == 403
    assert await get_state(server) == "pending_review"


@pytest.mark.parametrize("path", ["/", "/queues/listings", "/listings", "/listings/{id}"])
async def test_markup_in_a_title_is_shown_as_text(server, admin, owner, path):
    title = "<b>Van</b> {{ 7 * 7 }}"
    listing = await create_listing(server, owner, state="pending_review", title=title)

    response = await admin.get(path.format(id=listing.id))

    assert "&lt;b&gt;Van&lt;/b&gt; {{ 7 * 7 }}" in response.text
    assert "<b>" not in response.text


async def test_empty_draft_has_a_page(server, admin):
    owner = await create_user(server)
    draft = (await owner.client.post("/listings", json={"kind": "boat"})).json()

    assert "Untitled listing" in await admin.read_page(f"/listings/{draft['id']}")
    assert "Untitled listing" in await admin.read_page("/listings")
