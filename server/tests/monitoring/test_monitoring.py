import json
from unittest.mock import AsyncMock

import pytest
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from roadstead.monitoring.logs import configure_logging


@pytest.fixture
def read_log_lines(capsys):
    configure_logging()
    return lambda: capsys.readouterr().out.splitlines()


async def test_log_line_carries_the_request_id(server, read_log_lines):
    response = await server.client.get("/health")

    assert json.loads(read_log_lines()[0])["request_id"] == response.headers["X-Request-Id"]


async def test_log_holds_no_url(server, read_log_lines):
    await server.client.get("/open/secret-path?query=secret-street")

    assert "secret" not in read_log_lines()[0]


async def test_logged_exception_holds_its_type_but_not_its_message(server, read_log_lines):
    email = "sam@example.com"
    server.mail.failure = ConnectionError(f"{email} was refused")

    await server.client.post("/auth/codes", json={"email": email})

    log = "".join(read_log_lines())
    assert "ConnectionError" in log
    assert email not in log


async def test_readiness_fails_without_the_database(server, monkeypatch):
    monkeypatch.setattr(AsyncSession, "execute", AsyncMock(side_effect=ConnectionRefusedError))

    assert (await server.client.get("/ready")).status_code == 503


@pytest.mark.parametrize(
    ("configured", "presented"),
    [(None, "guess"), (SecretStr("token"), None), (SecretStr("token"), "guess")],
)
async def test_metrics_are_not_public(server, configured, presented):
    server.runtime.settings.metrics_token = configured

    assert (await server.create_client(presented).get("/metrics")).status_code == 404


async def test_metrics_count_requests_by_route(server):
    server.runtime.settings.metrics_token = SecretStr("token")
    await server.client.get("/health")

    response = await server.create_client("token").get("/metrics")

    assert 'route="get_health",status="200"' in response.text
