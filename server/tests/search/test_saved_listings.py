from sqlalchemy import update

from roadstead.models.listing import Listing
from roadstead.search import saved_listings
from tests.factories.listings import create_listing
from tests.factories.search import create_listings


async def save(user, listing_id):
    return await user.client.put(f"/me/saved-listings/{listing_id}")


async def get_saved_ids(user):
    return (await user.client.get("/me/saved-listing-ids")).json()["listingIds"]


async def test_saved_list_shows_the_latest_first(server, owner, renter):
    for title in ("First", "Second"):
        await save(renter, (await create_listing(server, owner, title=title)).id)
        await server.advance_clock(seconds=1)

    page = (await renter.client.get("/me/saved-listings")).json()

    assert [card["title"] for card in page["items"]] == ["Second", "First"]


async def test_saving_twice_keeps_one_entry(server, owner, renter):
    listing = await create_listing(server, owner)
    await save(renter, listing.id)

    response = await save(renter, listing.id)

    assert (response.status_code, await get_saved_ids(renter)) == (204, [str(listing.id)])


async def test_unsaving_removes_only_the_callers_entry(server, owner, renter):
    listing = await create_listing(server, owner)
    await save(renter, listing.id)
    await save(owner, listing.id)

    await renter.client.delete(f"/me/saved-listings/{listing.id}")

    assert (await get_saved_ids(renter), await get_saved_ids(owner)) == ([], [str(listing.id)])


async def test_paused_listing_leaves_the_saved_list(server, owner, renter):
    await save(renter, (await create_listing(server, owner)).id)

    await server.execute(update(Listing).values(state="paused"))

    assert (await renter.client.get("/me/saved-listings")).json()["items"] == []


async def test_draft_of_another_owner_cannot_be_saved(server, owner, renter):
    draft = await create_listing(server, owner, state="draft")

    assert (await save(renter, draft.id)).status_code == 404


async def test_saving_beyond_the_limit_is_refused(server, owner, renter, monkeypatch):
    monkeypatch.setattr(saved_listings, "MAX_SAVED_LISTING_COUNT", 1)
    first_id, second_id = await create_listings(server, owner, [{}, {}])
    await save(renter, first_id)

    assert (await save(renter, second_id)).json()["code"] == "too_many_saved_listings"
