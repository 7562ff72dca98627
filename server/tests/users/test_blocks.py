from uuid import uuid4

import pytest

from roadstead.core.errors import ForbiddenError
from roadstead.users.blocks import require_not_blocked
from tests.factories.users import create_user


async def list_blocked_ids(user):
    return [item["id"] for item in (await user.client.get("/me/blocks")).json()["items"]]


async def test_blocking_twice_lists_the_user_once(server):
    user, other = await create_user(server), await create_user(server)

    await user.client.put(f"/me/blocks/{other.id}")
    await user.client.put(f"/me/blocks/{other.id}")

    assert await list_blocked_ids(user) == [str(other.id)]


async def test_unblocking_removes_the_user(server):
    user, other = await create_user(server), await create_user(server)
    await user.client.put(f"/me/blocks/{other.id}")

    await user.client.delete(f"/me/blocks/{other.id}")

    assert await list_blocked_ids(user) == []


async def test_block_applies_in_the_other_direction_too(server):
    user, other = await create_user(server), await create_user(server)
    await user.client.put(f"/me/blocks/{other.id}")

    with pytest.raises(ForbiddenError):
        async with server.runtime.begin() as context:
            await require_not_blocked(context, other.id, user.id)


async def test_user_cannot_block_themselves(server):
    user = await create_user(server)

    assert (await user.client.put(f"/me/blocks/{user.id}")).status_code == 409


async def test_unknown_user_cannot_be_blocked(server):
    user = await create_user(server)

    assert (await user.client.put(f"/me/blocks/{uuid4()}")).status_code == 404
