import pytest

from tests.factories.conversations import create_conversation
from tests.support.sockets import serve_sockets


@pytest.fixture
async def sockets(server):
    async with serve_sockets(server) as socket_server:
        yield socket_server


@pytest.fixture
async def chat(server):
    """An empty conversation between the renter Sofia and the owner Marta."""
    return await create_conversation(server)
