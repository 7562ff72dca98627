import pytest

from tests.factories.listings import create_listing
from tests.factories.users import create_user


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "New title"},
        {"description": "New description"},
        {"addressText": "1 Brickell Avenue"},
        {"lat": 25.8, "lng": -80.2},
    ],
)
async def test_sensitive_edit_sends_a_live_listing_to_review(server, owner, changes):
    listing = await create_listing(server, owner)

    response = await owner.client.patch(f"/listings/{listing.id}", json=changes)

    assert response.json()["state"] == "pending_review"


async def test_new_cover_sends_a_paused_listing_to_review(server, owner):
    listing = await create_listing(server, owner, state="paused")
    photo_ids = [str(photo_id) for photo_id in reversed(listing.photo_ids)]

    response = await owner.client.patch(f"/listings/{listing.id}", json={"photoIds": photo_ids})

    assert response.json()["state"] == "pending_review"


async def test_price_and_rules_apply_without_review(server, owner):
    listing = await create_listing(server, owner)

    response = await owner.client.patch(
        f"/listings/{listing.id}", json={"dailyPrice": 6000, "rules": "No pets."}
    )

    assert (response.json()["state"], response.json()["dailyEarning"]) == ("live", 5100)


async def test_resending_unchanged_values_needs_no_review(server, owner):
    listing = await create_listing(server, owner)
    current = (await owner.client.get(f"/me/listings/{listing.id}")).json()

    response = await owner.client.patch(f"/listings/{listing.id}", json=current)

    assert response.json()["state"] == "live"


async def test_live_listing_names_the_fields_that_need_review(server, owner):
    listing = await create_listing(server, owner)

    response = await owner.client.get(f"/me/listings/{listing.id}")

    expected = ["title", "description", "photoIds", "lat", "lng", "addressText"]
    assert response.json()["reviewedFields"] == expected


async def test_edit_down_to_three_photos_is_refused_and_changes_nothing(server, owner):
    listing = await create_listing(server, owner)
    photo_ids = [str(photo_id) for photo_id in listing.photo_ids[:3]]

    response = await owner.client.patch(f"/listings/{listing.id}", json={"photoIds": photo_ids})

    saved = (await owner.client.get(f"/me/listings/{listing.id}")).json()
    assert (response.status_code, saved["state"], len(saved["photos"])) == (422, "live", 4)


async def test_live_listing_cannot_lose_its_price(server, owner):
    listing = await create_listing(server, owner)

    response = await owner.client.patch(f"/listings/{listing.id}", json={"dailyPrice": 0})

    assert response.json()["fields"] == {"dailyPrice": "Set a daily price."}


async def test_live_listing_cannot_change_its_kind(server, owner):
    listing = await create_listing(server, owner)

    response = await owner.client.patch(f"/listings/{listing.id}", json={"kind": "boat"})

    assert response.json()["code"] == "kind_locked"


async def test_live_listing_cannot_move_to_another_currency(server, owner):
    listing = await create_listing(server, owner)

    response = await owner.client.patch(f"/listings/{listing.id}", json={"lat": 43.5, "lng": 16.4})

    assert response.json()["code"] == "currency_changed"


async def test_my_listings_counts_every_state_while_filtering_one(server, owner):
    for state in ("live", "live", "draft"):
        await create_listing(server, owner, state=state)
    await create_listing(server, await create_user(server))

    page = (await owner.client.get("/me/listings", params={"state": "draft"})).json()

    assert [item["state"] for item in page["items"]] == ["draft"]
    assert {row["state"]: row["count"] for row in page["stateCounts"]} == {"live": 2, "draft": 1}


async def test_my_listings_omits_deleted_listings(server, owner):
    listing = await create_listing(server, owner)

    await owner.client.delete(f"/listings/{listing.id}")

    page = (await owner.client.get("/me/listings")).json()
    assert (page["items"], page["stateCounts"]) == ([], [])


async def test_my_listings_pages_newest_first(server, owner):
    for title in ("First", "Second", "Third"):
        await create_listing(server, owner, title=title)
        await server.advance_clock(minutes=1)

    first_page = (await owner.client.get("/me/listings", params={"limit": 2})).json()
    parameters = {"limit": 2, "cursor": first_page["nextCursor"]}
    second_page = (await owner.client.get("/me/listings", params=parameters)).json()

    titles = [item["title"] for item in first_page["items"] + second_page["items"]]
    assert titles == ["Third", "Second", "First"]
