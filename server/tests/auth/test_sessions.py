from datetime import timedelta

import pytest
from jose import jwt

from tests.factories.sign_in import sign_in
from tests.factories.users import create_user


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (90, 401)])
async def test_session_lasts_90_days(server, days, expected_status):
    client = server.create_client((await sign_in(server))["token"])
    server.clock.advance(timedelta(days=days))

    assert (await client.get("/me")).status_code == expected_status


async def test_sign_out_revokes_the_session(server):
    user = await create_user(server)

    await user.client.delete("/auth/sessions/current")

    assert (await user.client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(server):
    user = await create_user(server)
    second_client = server.create_client((await sign_in(server, user.email))["token"])

    await user.client.delete("/auth/sessions/current")

    assert (await second_client.get("/me")).status_code == 200


async def test_token_signed_with_another_key_is_refused(server):
    user = await create_user(server)
    token = jwt.encode(jwt.get_unverified_claims(user.token), "another-key", "HS256")

    assert (await server.create_client(token).get("/me")).status_code == 401


@pytest.mark.parametrize("missing_claim", ["exp", "aud"])
async def test_token_without_a_required_claim_is_refused(server, missing_claim):
    user = await create_user(server)
    claims = jwt.get_unverified_claims(user.token)
    del claims[missing_claim]
    token = jwt.encode(claims, server.runtime.settings.secret_key.get_secret_value(), "HS256")

    assert (await server.create_client(token).get("/me")).status_code == 401
