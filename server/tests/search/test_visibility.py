import pytest

from roadstead.users.blocks import create_block
from tests.factories.listings import create_listing
from tests.factories.search import MIAMI_BOUNDS, search
from tests.factories.users import create_user
from tests.support.server import START_TIME

HIDDEN = {"card_count": 0, "pin_count": 0, "detail_status": 404}


async def get_visibility(user, listing):
    markers = await user.client.get("/map-markers", params={"bounds": MIAMI_BOUNDS})
    return {
        "card_count": len((await search(user))["items"]),
        "pin_count": len(markers.json()["pins"]),
        "detail_status": (await user.client.get(f"/listings/{listing.id}")).status_code,
    }


async def block_user(server, blocker, blocked):
    async with server.runtime.begin() as context:
        await create_block(context, blocker.id, blocked.id)


@pytest.mark.parametrize("state", ["draft", "pending_review", "paused", "rejected"])
async def test_listing_that_is_not_live_is_hidden(server, owner, renter, state):
    listing = await create_listing(server, owner, state=state)

    assert await get_visibility(renter, listing) == HIDDEN


async def test_listing_of_a_suspended_owner_is_hidden(server, renter):
    listing = await create_listing(server, await create_user(server, suspended_at=START_TIME))

    assert await get_visibility(renter, listing) == HIDDEN


async def test_listing_of_an_owner_whom_the_viewer_blocked_is_hidden(server, owner, renter):
    listing = await create_listing(server, owner)
    await block_user(server, blocker=renter, blocked=owner)

    assert await get_visibility(renter, listing) == HIDDEN


async def test_listing_of_an_owner_who_blocked_the_viewer_is_hidden(server, owner, renter):
    listing = await create_listing(server, owner)
    await block_user(server, blocker=owner, blocked=renter)

    assert await get_visibility(renter, listing) == HIDDEN


async def test_block_between_other_users_hides_nothing(server, owner, renter):
    listing = await create_listing(server, owner)
    await block_user(server, blocker=owner, blocked=await create_user(server))

    visibility = await get_visibility(renter, listing)

    assert visibility == {"card_count": 1, "pin_count": 1, "detail_status": 200}
