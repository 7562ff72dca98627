import pytest
from httpx import ASGITransport, AsyncClient

from dev.gateway import StandInGateway
from roadstead.core.clock import SystemClock
from roadstead.main import create_production_app


def create_gateway():
    return StandInGateway(SystemClock(), ":memory:", "https://gateway.example")


@pytest.fixture
def environment(server, monkeypatch):
    """The required settings of docs/operations.md."""
    variables = {
        "DATABASE_URL": server.runtime.settings.database_url,
        "SECRET_KEY": "k" * 32,
        "PUBLIC_URL": "https://api.example.com",
        "PAYMENT_GATEWAY": f"{__name__}:create_gateway",
        "SMTP_HOST": "127.0.0.1",
        "MAIL_FROM": "Roadstead <hello@example.com>",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.fixture
async def client(environment):
    app = create_production_app()
    async with app.router.lifespan_context(app):
        yield AsyncClient(transport=ASGITransport(app), base_url="https://api.example.com")


async def test_entry_starts_from_the_documented_settings(client):
    assert (await client.get("/ready")).json() == {"status": "ok"}


@pytest.mark.parametrize(
    "path", ["/dev/sent-messages", "/dev/clock", "/dev/sessions", "/dev/payments"]
)
async def test_entry_has_no_dev_route(client, path):
    assert (await client.get(path)).status_code == 404


async def test_sms_is_not_offered_without_an_adapter(client):
    assert (await client.get("/auth/options")).json() == {"smsAvailable": False}


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "PAYMENT_GATEWAY", "SMTP_HOST"]
)
def test_entry_refuses_to_start_and_names_the_missing_setting(environment, name):
    environment.delenv(name)

    with pytest.raises(SystemExit, match=name):
        create_production_app()


def test_entry_refuses_a_short_secret_key(environment):
    environment.setenv("SECRET_KEY", "short")

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        create_production_app()
