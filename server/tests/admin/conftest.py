import pytest

from tests.factories.admins import sign_in_admin
from tests.factories.users import create_user


@pytest.fixture
async def admin(server):
    return await sign_in_admin(server)


@pytest.fixture
async def owner(server):
    return await create_user(server, full_name="Daniel Kim", licences=())
