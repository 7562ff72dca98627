import pytest

from tests.factories.users import create_user


@pytest.fixture
async def owner(server):
    return await create_user(server, is_owner=True)
