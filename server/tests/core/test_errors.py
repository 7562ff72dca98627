from unittest.mock import AsyncMock

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from tests.factories.users import create_user

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_has_the_error_shape(server):
    assert (await server.client.get("/missing")).json() == {
        "code": "not_found",
        "message": "Not Found",
    }


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b'{"email": "\\ud800"}'],
    ids=["cut", "binary", "nested", "surrogate"],
)
async def test_malformed_body_is_a_422(server, content):
    response = await server.client.post("/auth/codes", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_oversized_body_is_a_413(server):
    response = await server.client.post("/auth/codes", json={"email": "x" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


async def test_oversized_body_without_a_declared_length_is_a_413(server):
    async def generate_chunks():
        for _ in range(30):
            yield b" " * 10_000

    response = await server.client.post(
        "/auth/codes", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert response.status_code == 413


async def test_failed_commit_is_not_reported_as_success(server, monkeypatch):
    user = await create_user(server)
    monkeypatch.setattr(AsyncSession, "commit", AsyncMock(side_effect=ConnectionResetError))

    response = await user.client.patch("/me", json={"fullName": "New Name"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
