import pytest

from tests.factories.images import create_images
from tests.factories.listings import create_draft
from tests.factories.users import create_user

SPLIT = {"lat": 43.5081, "lng": 16.4402}


def list_missing_fields(listing):
    return [missing["field"] for missing in listing["missingFields"]]


async def test_draft_needs_no_field(owner):
    response = await owner.client.post("/listings", json={})

    assert (response.status_code, response.json()["state"]) == (201, "draft")


async def test_patch_keeps_the_fields_that_it_omits(owner):
    draft = (await owner.client.post("/listings", json={"kind": "boat", "seats": 8})).json()

    await owner.client.patch(f"/listings/{draft['id']}", json={"title": "Reef 24"})

    saved = (await owner.client.get(f"/me/listings/{draft['id']}")).json()
    assert (saved["kind"], saved["seats"], saved["title"]) == ("boat", 8, "Reef 24")


async def test_boat_needs_a_length_and_a_skipper_choice(server, owner):
    draft = await create_draft(server, owner, kind="boat")

    assert list_missing_fields(draft) == ["lengthFt", "needsSkipper"]


async def test_changing_the_kind_clears_the_fields_of_the_other_kind(server, owner):
    draft = await create_draft(server, owner, kind="boat", lengthFt=24, needsSkipper=True)

    response = await owner.client.patch(f"/listings/{draft['id']}", json={"kind": "vehicle"})

    assert (response.json()["lengthFt"], response.json()["needsSkipper"]) == (None, None)


async def test_title_is_trimmed_to_one_line(server, owner):
    draft = await create_draft(server, owner, title="  Aldren\n  sedan ")

    assert draft["title"] == "Aldren sedan"


@pytest.mark.parametrize("field", ["title", "description", "make", "model", "rules"])
async def test_contact_details_in_public_text_are_masked(server, owner, field):
    draft = await create_draft(server, owner, **{field: "Call 305-555-0142"})

    assert draft[field].startswith("Call ")
    assert "0142" not in draft[field]


async def test_masked_title_stays_within_80_characters(server, owner):
    draft = await create_draft(server, owner, title="a@b.co " * 11)

    assert len(draft["title"]) <= 80


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "x" * 81),
        ("description", "x" * 2001),
        ("rules", "a\x00b"),
        ("year", 2029),
        ("seats", 0),
        ("dailyPrice", -1),
        ("dailyPrice", 50.5),
        ("handoverTime", "10:00+02:00"),
        ("minimumDays", 31),
        ("advanceNoticeHours", -1),
    ],
)
async def test_invalid_value_is_refused_under_its_field(owner, field, value):
    response = await owner.client.post("/listings", json={field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_latitude_without_longitude_is_refused(owner):
    response = await owner.client.post("/listings", json={"lat": 25.77})

    assert response.status_code == 422


async def test_photos_keep_their_order(server, owner):
    draft = await create_draft(server, owner)
    photo_ids = draft["photoIds"][::-1]

    response = await owner.client.patch(f"/listings/{draft['id']}", json={"photoIds": photo_ids})

    assert response.json()["photos"] == [f"/images/{photo_id}" for photo_id in photo_ids]


async def test_21_photos_are_refused(server, owner):
    photo_ids = await create_images(server, owner, "listing", count=21)

    response = await owner.client.post("/listings", json={"photoIds": photo_ids})

    assert response.json()["fields"] == {"photoIds": "A listing can have 20 photos at most."}


async def test_repeated_photo_is_refused(server, owner):
    photo_ids = await create_images(server, owner, "listing", count=1)

    response = await owner.client.post("/listings", json={"photoIds": photo_ids * 4})

    assert response.json()["code"] == "duplicate_image"


async def test_photo_of_another_user_is_refused(server, owner):
    photo_ids = await create_images(server, await create_user(server), "listing")

    response = await owner.client.post("/listings", json={"photoIds": photo_ids})

    assert response.json()["code"] == "unknown_image"


async def test_currency_and_time_zone_follow_the_location(server, owner):
    draft = await create_draft(server, owner, **SPLIT)

    assert (draft["currency"], draft["timeZone"]) == ("EUR", "Europe/Zagreb")


async def test_moving_a_draft_to_another_currency_clears_its_amounts(server, owner):
    draft = await create_draft(server, owner, depositAmount=20000)

    response = await owner.client.patch(f"/listings/{draft['id']}", json=SPLIT)

    assert (response.json()["dailyPrice"], response.json()["depositAmount"]) == (0, 0)


async def test_price_sent_with_a_new_currency_is_kept(server, owner):
    draft = await create_draft(server, owner)

    response = await owner.client.patch(
        f"/listings/{draft['id']}", json={**SPLIT, "dailyPrice": 5000}
    )

    assert (response.json()["dailyPrice"], response.json()["currency"]) == (5000, "EUR")


async def test_incomplete_profile_cannot_create_a_draft(server):
    user = await create_user(server, licences=())

    response = await user.client.post("/listings", json={})

    assert response.json()["code"] == "profile_incomplete"


async def test_earning_estimate_rounds_the_fee_half_up(owner):
    response = await owner.client.get("/earning-estimate", params={"dailyPrice": 3325})

    assert response.json() == {"ownerFeePercent": 15, "ownerFee": 499, "earning": 2826}
