import pytest
from sqlalchemy import select

from roadstead.core.errors import ConflictError
from roadstead.models.user import Licence
from roadstead.users.licences import decide_licence
from tests.factories.images import create_image
from tests.factories.users import create_user


async def decide_only_licence(server, rejection_reason=None):
    licence_id = await server.fetch_one(select(Licence.id))
    async with server.runtime.begin() as context:
        await decide_licence(context, licence_id, rejection_reason)


async def replace_licence(server, user):
    image_id = await create_image(server, user, "licence")
    return await user.client.patch("/me", json={"licenceImageId": image_id})


async def test_approval_verifies_the_user(server):
    user = await create_user(server)

    await decide_only_licence(server)

    assert (await user.client.get("/me")).json()["verified"] is True


async def test_rejection_gives_its_reason(server):
    user = await create_user(server)

    await decide_only_licence(server, "The photo is blurred.")

    me = (await user.client.get("/me")).json()
    assert (me["licenceStatus"], me["licenceRejectionReason"]) == (
        "rejected",
        "The photo is blurred.",
    )


async def test_new_photo_needs_a_new_review(server):
    user = await create_user(server)
    await decide_only_licence(server)

    assert (await replace_licence(server, user)).json()["licenceStatus"] == "pending"


async def test_new_name_needs_a_new_review(server):
    user = await create_user(server)
    await decide_only_licence(server)

    response = await user.client.patch("/me", json={"fullName": "Someone Else"})

    assert response.json()["licenceStatus"] == "pending"


async def test_decision_on_a_replaced_photo_is_refused(server):
    user = await create_user(server)
    replaced_id = await server.fetch_one(select(Licence.id))
    await replace_licence(server, user)

    with pytest.raises(ConflictError):
        async with server.runtime.begin() as context:
            await decide_licence(context, replaced_id, None)
