import asyncio
import dataclasses
from datetime import timedelta

import pytest
from sqlalchemy import select

from roadstead.models.auth import SignInCode
from tests.factories.sign_in import post_code, request_code, sign_in
from tests.factories.users import create_user


async def post_email(server, email="sam@example.com"):
    return await server.client.post("/auth/codes", json={"email": email})


async def test_first_sign_in_creates_an_incomplete_profile(server):
    result = await sign_in(server)

    assert (result["user"]["email"], result["user"]["profileComplete"]) == (
        "sam@example.com",
        False,
    )


async def test_email_is_trimmed_and_case_folded(server):
    user = await create_user(server, email="sam@example.com")

    result = await sign_in(server, "  Sam@Example.COM ")

    assert result["user"]["id"] == str(user.id)


@pytest.mark.parametrize("phone", ["+1 (305) 555-0142", "001 305 555 0142", "+1.305.555.0142"])
async def test_phone_is_normalized_to_e164(server, phone):
    await server.client.post("/auth/codes", json={"phone": phone})
    code = server.mail.find_code("+13055550142")

    response = await server.client.post("/auth/sessions", json={"phone": phone, "code": code})

    assert response.json()["user"]["signInPhone"] == "+13055550142"


async def test_phone_without_country_code_names_the_cause(server):
    response = await server.client.post("/auth/codes", json={"phone": "305 555 0142"})

    assert response.json()["fields"] == {
        "phone": "Start with the country code, like +1 305 555 0142."
    }


async def test_profile_phone_signs_nobody_in(server):
    user = await create_user(server, phone="+13055550142")
    await server.client.post("/auth/codes", json={"phone": "+13055550142"})
    body = {"phone": "+13055550142", "code": server.mail.find_code("+13055550142")}

    response = await server.client.post("/auth/sessions", json=body)

    assert response.json()["user"]["id"] != str(user.id)


async def test_phone_is_refused_without_an_sms_adapter(server):
    server.runtime.adapters = dataclasses.replace(server.runtime.adapters, sms=None)

    response = await server.client.post("/auth/codes", json={"phone": "+13055550142"})

    assert (response.status_code, response.json()["code"]) == (422, "sms_unavailable")


async def test_known_and_unknown_addresses_get_the_same_reply(server):
    user = await create_user(server)

    known, unknown = await post_email(server, user.email), await post_email(server)

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


async def test_only_a_hash_of_the_code_is_stored(server):
    code = await request_code(server)

    assert code not in await server.fetch_one(select(SignInCode.code_hash))


async def test_code_typed_with_a_space_is_accepted(server):
    code = await request_code(server)

    assert (await post_code(server, f"{code[:3]} {code[3:]}")).status_code == 201


async def test_code_is_single_use_under_concurrent_attempts(server):
    code = await request_code(server)

    responses = await asyncio.gather(*(post_code(server, code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 201), (600, 422)])
async def test_code_expires_after_ten_minutes(server, seconds, expected_status):
    code = await request_code(server)
    server.clock.advance(timedelta(seconds=seconds))

    assert (await post_code(server, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 422)])
async def test_code_is_invalid_after_five_wrong_attempts(server, failure_count, expected_status):
    code = await request_code(server)
    await asyncio.gather(*(post_code(server, "wrong") for _ in range(failure_count)))

    assert (await post_code(server, code)).status_code == expected_status


async def test_second_code_within_30_seconds_is_refused(server):
    await post_email(server)
    server.clock.advance(timedelta(seconds=29))

    response = await post_email(server)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "1")


async def test_sixth_code_in_an_hour_is_refused(server):
    statuses = []
    for _ in range(6):
        statuses.append((await post_email(server)).status_code)
        server.clock.advance(timedelta(seconds=30))

    assert statuses == [200, 200, 200, 200, 200, 429]


async def test_client_ip_is_limited_across_addresses(server):
    server.runtime.settings.codes_per_ip_per_hour = 2

    responses = [await post_email(server, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_mail_failure_is_reported(server):
    server.mail.failure = ConnectionError()

    response = await post_email(server)

    assert (response.status_code, response.json()["code"]) == (503, "code_not_sent")
