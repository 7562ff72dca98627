import pytest

from tests.factories.users import create_user
from tests.support.server import START_TIME

pytestmark = pytest.mark.parametrize(
    "path",
    [
        "/listings",
        "/listings/00000000-0000-0000-0000-000000000000",
        "/map-markers?bounds=-81,25,-80,26",
        "/places?query=Mia",
    ],
)


async def test_request_without_a_token_is_a_401(server, path):
    response = await server.client.get(path)

    assert response.status_code == 401


async def test_request_after_signing_out_is_a_401(server, path):
    user = await create_user(server)
    await user.client.delete("/auth/sessions/current")

    response = await user.client.get(path)

    assert response.status_code == 401


async def test_request_of_a_suspended_user_is_a_403(server, path):
    user = await create_user(server, suspended_at=START_TIME)

    response = await user.client.get(path)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
