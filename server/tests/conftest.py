import secrets

import pytest

from dev.clock import MovableClock
from dev.database import (
    create_database,
    drop_database,
    get_database_url,
    migrate_database,
    replace_database_name,
)
from dev.gateway import StandInGateway
from dev.logs import configure_dev_logging
from dev.messages import RecordingSender
from dev.network import StandInNetwork
from roadstead.app import build_api, create_runtime
from roadstead.core.adapters import Adapters
from roadstead.core.settings import Settings
from tests.factories.places import load_test_places
from tests.support.database import clear_tables
from tests.support.server import FrozenClock, Server


@pytest.fixture(autouse=True)
def reset_logging():
    configure_dev_logging()


@pytest.fixture(scope="session")
async def database_url():
    """A migrated database of this test worker's own."""
    name = f"roadstead_test_{secrets.token_hex(4)}"
    url = replace_database_name(get_database_url(), name)
    await create_database(url)
    try:
        await migrate_database(url)
        yield url
    finally:
        await drop_database(url)


@pytest.fixture(scope="session")
def api():
    return build_api()


def create_stand_in_adapters(settings):
    clock = MovableClock(FrozenClock())
    sender = RecordingSender()
    gateway = StandInGateway(clock, ":memory:", settings.public_url)
    return Adapters(
        clock=clock, gateway=gateway, mail=sender, sms=sender, push=sender, network=StandInNetwork()
    )


@pytest.fixture(scope="session")
async def shared_runtime(database_url):
    """One runtime for all tests, which keeps its connections and compiled statements."""
    settings = Settings(
        database_url=database_url,
        secret_key="test-key-" * 4,
        public_url="https://testserver",
        database_pool_size=12,
    )
    runtime = create_runtime(settings, create_stand_in_adapters(settings))
    async with runtime.begin() as context:
        await load_test_places(context)
    yield runtime
    await runtime.close()


@pytest.fixture
async def server(api, shared_runtime, tmp_path, monkeypatch):
    runtime = shared_runtime
    settings = runtime.settings.model_copy(update={"image_directory": tmp_path / "images"})
    adapters = create_stand_in_adapters(settings)
    monkeypatch.setattr(runtime, "settings", settings)
    monkeypatch.setattr(runtime, "adapters", adapters)
    api.state.runtime = runtime
    await clear_tables(runtime.engine)
    return Server(api, runtime, adapters.clock, adapters.gateway, adapters.mail)
