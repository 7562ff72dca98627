from unittest.mock import AsyncMock

from asyncpg import InternalClientError
from asyncpg.transaction import Transaction
from sqlalchemy import func, select, text


async def test_request_skips_a_pooled_connection_that_the_database_has_closed(server):
    backend_pid = await server.fetch_one(select(func.pg_backend_pid()))
    async with server.runtime.autocommit_engine.connect() as connection:
        await connection.execute(select(func.pg_terminate_backend(backend_pid, 10_000)))

    response = await server.client.get("/ready")

    assert response.status_code == 200


async def test_database_probes_a_silent_connection_after_30_seconds(server):
    # `setting` is always 0 on a Unix socket.
    statement = text("SELECT reset_val FROM pg_settings WHERE name = 'tcp_keepalives_idle'")

    assert await server.fetch_one(statement) == "30"


async def test_commit_during_a_database_shutdown_is_a_503(server, monkeypatch):
    # asyncpg raises this between PostgreSQL's shutdown message and the socket's closure.
    error = InternalClientError("another operation is in progress")
    monkeypatch.setattr(Transaction, "commit", AsyncMock(side_effect=error))

    response = await server.client.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
