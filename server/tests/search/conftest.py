import pytest

from tests.factories.users import create_user


@pytest.fixture
async def owner(server):
    return await create_user(server, full_name="Marta Reyes", is_owner=True)


@pytest.fixture
async def renter(server):
    return await create_user(server)
