import pytest

from tests.factories.listings import create_listing
from tests.factories.users import create_user


@pytest.fixture
async def owner(server):
    return await create_user(server, is_owner=True)


@pytest.fixture
async def listing(server, owner):
    return await create_listing(server, owner, instant_book=True)
