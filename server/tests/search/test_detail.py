from uuid import uuid4

from sqlalchemy import update

from roadstead.listings.location import set_location
from roadstead.models.listing import Listing
from tests.factories.listings import MIAMI, create_listing
from tests.factories.search import MIAMI_BOUNDS
from tests.support.server import START_TIME


async def get_detail(user, listing_id):
    return (await user.client.get(f"/listings/{listing_id}")).raise_for_status().json()


async def test_detail_holds_every_photo_in_order(server, owner, renter):
    photo_ids = [uuid4() for _ in range(8)]
    listing = await create_listing(server, owner, photo_ids=photo_ids)

    detail = await get_detail(renter, listing.id)

    assert detail["photos"] == [f"/images/{photo_id}" for photo_id in photo_ids]


async def test_detail_shows_the_listing_rating(server, owner, renter):
    listing = await create_listing(server, owner, rating_sum=14, rating_count=3)

    detail = await get_detail(renter, listing.id)

    assert (detail["ratingAvg"], detail["ratingCount"]) == (4.67, 3)


async def test_owner_card_shows_the_first_name_only(server, owner, renter):
    listing = await create_listing(server, owner)

    response = await renter.client.get(f"/listings/{listing.id}")

    assert response.json()["owner"]["firstName"] == "Marta"
    assert "Reyes" not in response.text


async def test_owner_previews_an_empty_draft(owner):
    draft = (await owner.client.post("/listings", json={"kind": "boat"})).json()

    detail = await get_detail(owner, draft["id"])

    assert (detail["state"], detail["isOwn"], detail["lat"]) == ("draft", True, None)


async def test_deleted_listing_is_hidden_from_its_owner(server, owner):
    listing = await create_listing(server, owner, state="paused", deleted_at=START_TIME)

    assert (await owner.client.get(f"/listings/{listing.id}")).status_code == 404


async def read_public_responses(user, listing):
    searches = [{**MIAMI, "sort": sort} for sort in ("nearest", "price_low", "rating")]
    requests = [
        *(("/listings", parameters) for parameters in searches),
        ("/map-markers", {"bounds": MIAMI_BOUNDS}),
        ("/map-markers", {"bounds": "-80.2,25.77,-80.19,25.78"}),
        ("/me/saved-listings", {}),
        (f"/listings/{listing.id}", {}),
    ]
    responses = [await user.client.get(path, params=parameters) for path, parameters in requests]
    return [response.raise_for_status().text for response in responses]


async def move_listing(server, listing, lat, lng, address_text):
    async with server.runtime.begin() as context:
        stored_listing = await context.session.get_one(Listing, listing.id)
        await set_location(context, stored_listing, lat, lng)
    await server.execute(update(Listing).values(address_text=address_text))


async def test_moving_the_true_point_within_its_cell_changes_no_response(server, owner, renter):
    listing = await create_listing(server, owner)
    await renter.client.put(f"/me/saved-listings/{listing.id}")
    lat, lng = listing.public_lat, listing.public_lng
    await move_listing(server, listing, lat - 0.004, lng - 0.004, "1 South Street")
    responses_before = await read_public_responses(renter, listing)

    await move_listing(server, listing, lat + 0.004, lng + 0.004, "9 North Avenue")

    assert await read_public_responses(renter, listing) == responses_before
