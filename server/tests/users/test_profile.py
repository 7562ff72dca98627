import pytest

from tests.factories.images import create_image
from tests.factories.users import create_user
from tests.support.server import START_TIME


async def patch_me(user, **body):
    return await user.client.patch("/me", json=body)


async def test_profile_is_complete_with_details_and_a_licence(server):
    user = await create_user(server, licences=(), full_name=None, phone=None, birth_date=None)
    image_id = await create_image(server, user, "licence")

    response = await patch_me(
        user,
        fullName="Zoë Ng",
        phone="+44 7700 900123",
        birthDate="1990-08-27",
        licenceImageId=image_id,
    )

    assert response.json()["profileComplete"] is True


async def test_profile_is_incomplete_without_a_licence(server):
    user = await create_user(server, licences=())

    assert (await user.client.get("/me")).json()["profileComplete"] is False


async def test_user_under_18_is_refused(server):
    user = await create_user(server)

    response = await patch_me(user, birthDate="2009-03-02")

    assert response.json()["fields"] == {"birthDate": "You must be 18 or older to use Roadstead."}


async def test_user_is_accepted_on_their_18th_birthday(server):
    user = await create_user(server)

    assert (await patch_me(user, birthDate="2009-03-01")).json()["birthDate"] == "2009-03-01"


async def test_name_loses_extra_spaces(server):
    user = await create_user(server)

    assert (await patch_me(user, fullName="  José   O’Neil ")).json()["fullName"] == "José O’Neil"


@pytest.mark.parametrize("full_name", ["", "  ", "sam@example.com", "3055550142 Sam", "Sam\x00"])
async def test_invalid_name_is_refused(server, full_name):
    user = await create_user(server)

    assert list((await patch_me(user, fullName=full_name)).json()["fields"]) == ["fullName"]


async def test_owner_role_stays_after_switching_back(server):
    user = await create_user(server)
    await patch_me(user, roles=["owner"])

    assert (await patch_me(user, roles=["renter"])).json()["roles"] == ["renter", "owner"]


async def test_user_cannot_verify_themselves(server):
    user = await create_user(server)

    assert (await patch_me(user, verified=True)).json()["verified"] is False


async def test_null_removes_the_avatar(server):
    user = await create_user(server)
    await patch_me(user, avatarImageId=await create_image(server, user, "avatar"))

    assert (await patch_me(user, avatarImageId=None)).json()["avatarUrl"] is None


async def test_another_users_upload_cannot_be_attached(server):
    user, stranger = await create_user(server), await create_user(server)

    response = await patch_me(user, licenceImageId=await create_image(server, stranger, "licence"))

    assert response.json()["code"] == "unknown_image"


async def test_upload_made_for_another_purpose_cannot_be_attached(server):
    user = await create_user(server)

    response = await patch_me(user, avatarImageId=await create_image(server, user, "licence"))

    assert response.json()["code"] == "unknown_image"


async def test_push_token_moves_to_the_latest_user_of_a_device(server):
    previous_user = await create_user(server, push_token="device-1")

    await patch_me(await create_user(server), pushToken="device-1")

    assert (await previous_user.client.get("/me")).json()["pushToken"] is None


async def test_suspended_user_cannot_edit_their_profile(server):
    user = await create_user(server, suspended_at=START_TIME)

    assert (await patch_me(user, fullName="New Name")).json()["code"] == "account_suspended"
