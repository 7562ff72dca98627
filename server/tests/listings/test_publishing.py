import pytest

from roadstead.listings.service import pause_listings_of_owner
from tests.factories.images import create_images
from tests.factories.listings import create_draft, create_listing
from tests.factories.users import create_user


async def test_submit_sends_a_complete_draft_to_review(server, owner):
    draft = await create_draft(server, owner)

    response = await owner.client.post(f"/listings/{draft['id']}/submit")

    assert response.json()["state"] == "pending_review"


async def test_submit_with_three_photos_asks_for_four(server, owner):
    photo_ids = await create_images(server, owner, "listing", count=3)
    draft = await create_draft(server, owner, photoIds=photo_ids)

    response = await owner.client.post(f"/listings/{draft['id']}/submit")

    assert response.status_code == 422
    assert response.json()["fields"] == {"photoIds": "Add at least 4 photos. You have 3 so far."}


async def test_rejected_listing_can_be_submitted_again(server, owner):
    listing = await create_listing(server, owner, state="rejected", rejection_reason="Blurry.")

    response = await owner.client.post(f"/listings/{listing.id}/submit")

    assert response.json()["state"] == "pending_review"


@pytest.mark.parametrize(
    ("state", "action"),
    [
        ("live", "submit"),
        ("pending_review", "submit"),
        ("draft", "resume"),
        ("pending_review", "resume"),
        ("rejected", "resume"),
        ("rejected", "pause"),
    ],
)
async def test_action_in_the_wrong_state_is_a_conflict(server, owner, state, action):
    listing = await create_listing(server, owner, state=state)

    response = await owner.client.post(f"/listings/{listing.id}/{action}")

    assert response.status_code == 409


async def test_pause_hides_the_listing_from_renters(server, owner):
    listing = await create_listing(server, owner)
    renter = await create_user(server)

    await owner.client.post(f"/listings/{listing.id}/pause")

    assert (await renter.client.get(f"/listings/{listing.id}")).status_code == 404


async def test_resume_makes_a_paused_listing_live(server, owner):
    listing = await create_listing(server, owner, state="paused")

    response = await owner.client.post(f"/listings/{listing.id}/resume")

    assert response.json()["state"] == "live"


async def test_resume_is_refused_after_a_deletion_request(server):
    owner = await create_user(server, deletion_requested_at=server.clock.get_current_time())
    listing = await create_listing(server, owner, state="paused")

    response = await owner.client.post(f"/listings/{listing.id}/resume")

    assert response.json()["code"] == "deletion_requested"


async def test_pausing_an_owner_leaves_other_owners_live(server, owner):
    other_owner = await create_user(server)
    await create_listing(server, owner)
    await create_listing(server, other_owner)

    async with server.runtime.begin() as context:
        await pause_listings_of_owner(context, owner.id)

    pages = [(await user.client.get("/me/listings")).json() for user in (owner, other_owner)]
    assert [page["items"][0]["state"] for page in pages] == ["paused", "live"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me/listings/{}"),
        ("GET", "/me/listings/{}/calendar"),
        ("PATCH", "/listings/{}"),
        ("POST", "/listings/{}/submit"),
        ("POST", "/listings/{}/pause"),
        ("POST", "/listings/{}/resume"),
        ("POST", "/listings/{}/block"),
        ("POST", "/listings/{}/unblock"),
    ],
)
async def test_listing_of_another_owner_is_not_found(server, owner, method, path):
    listing = await create_listing(server, await create_user(server))
    body = {"startDate": "2027-03-10", "endDate": "2027-03-12"}

    response = await owner.client.request(method, path.format(listing.id), json=body)

    assert response.status_code == 404
