import pytest
from sqlalchemy import select

from roadstead.core.errors import ConflictError, InvalidFieldError
from roadstead.listings.moderation import approve_listing, reject_listing, unlist_listing
from roadstead.listings.service import pause_listings_of_owner
from roadstead.models.notification import Notification
from tests.factories.listings import create_listing


async def apply_decision(server, decision, listing, *arguments):
    async with server.runtime.begin() as context:
        return await decision(context, listing.id, *arguments)


async def test_approval_makes_the_listing_live(server, owner):
    listing = await create_listing(server, owner, state="pending_review")

    approved = await apply_decision(server, approve_listing, listing)

    assert approved.state == "live"


async def test_approval_notifies_the_owner(server, owner):
    listing = await create_listing(server, owner, state="pending_review")

    await apply_decision(server, approve_listing, listing)

    assert await server.fetch_one(select(Notification.title)) == "Your listing is live"


async def test_approval_of_an_edit_keeps_a_paused_listing_paused(server, owner):
    listing = await create_listing(server, owner, state="paused")
    await owner.client.patch(f"/listings/{listing.id}", json={"title": "New title"})

    approved = await apply_decision(server, approve_listing, listing)

    assert approved.state == "paused"


async def test_approval_does_not_publish_for_an_owner_whose_listings_were_paused(server, owner):
    listing = await create_listing(server, owner, state="pending_review")
    async with server.runtime.begin() as context:
        await pause_listings_of_owner(context, owner.id)

    approved = await apply_decision(server, approve_listing, listing)

    assert approved.state == "paused"


async def test_approval_of_a_version_edited_since_is_a_conflict(server, owner):
    listing = await create_listing(server, owner, state="pending_review")
    await server.advance_clock(minutes=5)
    await owner.client.patch(f"/listings/{listing.id}", json={"title": "New title"})

    with pytest.raises(ConflictError):
        await apply_decision(server, approve_listing, listing, listing.submitted_at)


async def test_draft_cannot_be_approved(server, owner):
    listing = await create_listing(server, owner, state="draft")

    with pytest.raises(ConflictError):
        await apply_decision(server, approve_listing, listing)


async def test_owner_sees_the_rejection_reason(server, owner):
    listing = await create_listing(server, owner, state="pending_review")

    await apply_decision(server, reject_listing, listing, "The photos are blurry.")

    saved = (await owner.client.get(f"/me/listings/{listing.id}")).json()
    assert (saved["state"], saved["rejectionReason"]) == ("rejected", "The photos are blurry.")


async def test_rejection_needs_a_reason(server, owner):
    listing = await create_listing(server, owner, state="pending_review")

    with pytest.raises(InvalidFieldError):
        await apply_decision(server, reject_listing, listing, "  ")


async def test_unlisting_sets_a_live_listing_to_rejected(server, owner):
    listing = await create_listing(server, owner)

    unlisted = await apply_decision(server, unlist_listing, listing, "Reported as unsafe.")

    assert unlisted.state == "rejected"
