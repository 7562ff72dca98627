import re
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from roadstead.admin.application import SIGNED_IN_ROUTERS
from roadstead.admin.security import COOKIE_NAME
from roadstead.models.user import User
from tests.factories.admins import BackOfficeClient, extract_field, extract_text, sign_in_admin
from tests.factories.users import create_user
from tests.support.server import START_TIME

EMAIL = "ada@example.com"


@pytest.fixture
def browser(server):
    return BackOfficeClient(server.create_client())


def list_paths(method):
    return [
        re.sub(r"{\w+}", str(uuid4()), route.path)
        for router in SIGNED_IN_ROUTERS
        for route in router.routes
        if method in route.methods
    ]


async def sign_in_with_code(server, browser, typed_email=EMAIL):
    await browser.submit("/sign-in", email=typed_email)
    return await browser.submit("/sessions", email=EMAIL, code=server.mail.find_code(EMAIL))


async def test_administrator_signs_in_with_a_mailed_code(server, browser):
    await create_user(server, email=EMAIL, is_admin=True)

    response = await sign_in_with_code(server, browser, " Ada@Example.com ")

    assert (response.status_code, response.url.path) == (200, "/admin/")


async def test_session_cookie_is_secure_and_hidden_from_scripts(server, browser):
    await create_user(server, email=EMAIL, is_admin=True)

    response = await sign_in_with_code(server, browser)

    attributes = response.history[0].headers["set-cookie"].split("; ")[1:]
    assert set(attributes) == {"HttpOnly", "Secure", "SameSite=lax", "Path=/admin", "Max-Age=43200"}


async def test_member_with_a_valid_code_is_refused(server, browser):
    await create_user(server, email=EMAIL)

    response = await sign_in_with_code(server, browser)

    assert response.status_code == 403
    assert (await browser.get("/")).status_code == 303


async def test_wrong_code_shows_the_form_again(server, browser):
    await create_user(server, email=EMAIL, is_admin=True)
    await browser.submit("/sign-in", email=EMAIL)

    response = await browser.submit("/sessions", email=EMAIL, code="wrong")

    assert "That code isn’t right." in extract_text(response)
    assert extract_field(response, "email") == EMAIL


async def test_malformed_address_is_kept_in_the_form(browser):
    response = await browser.submit("/sign-in", email="ada@")

    assert response.status_code == 422
    assert 'value="ada@"' in response.text


async def test_second_code_within_30_seconds_is_refused(browser):
    await browser.submit("/sign-in", email=EMAIL)

    assert (await browser.submit("/sign-in", email=EMAIL)).status_code == 429


async def test_every_page_needs_a_session(browser):
    locations = {(await browser.get(path)).headers.get("location") for path in list_paths("GET")}

    assert locations == {"/admin/sign-in"}


async def test_every_form_needs_a_session(browser):
    final_paths = {(await browser.submit(path)).url.path for path in list_paths("POST")}

    assert final_paths == {"/admin/sign-in"}


async def test_every_form_needs_a_csrf_token(admin):
    paths = [*list_paths("POST"), "/sign-in", "/sessions", "/sign-out"]

    statuses = {(await admin.client.post(f"/admin{path}")).status_code for path in paths}

    assert statuses == {403}


async def test_csrf_token_of_another_session_is_refused(server, admin):
    other_admin = await sign_in_admin(server)
    fields = {"csrf_token": extract_field(await other_admin.get("/"), "csrf_token")}

    assert (await admin.client.post("/admin/sign-out", data=fields)).status_code == 403


async def test_app_token_does_not_open_the_back_office(server, browser):
    user = await create_user(server, is_admin=True)
    browser.client.cookies.set(COOKIE_NAME, user.token)

    assert (await browser.get("/")).status_code == 303


@pytest.mark.parametrize("change", [{"is_admin": False}, {"suspended_at": START_TIME}])
async def test_losing_access_takes_effect_at_once(server, admin, change):
    await server.execute(update(User).values(change))

    assert (await admin.get("/")).status_code == 303


async def test_session_ends_after_12_hours(server, admin):
    server.clock.advance(timedelta(hours=12))

    assert (await admin.get("/")).status_code == 303


async def test_sign_out_revokes_the_session(admin, browser):
    browser.client.cookies.set(COOKIE_NAME, admin.client.cookies[COOKIE_NAME])

    await admin.submit("/sign-out")

    assert (await browser.get("/")).status_code == 303


@pytest.mark.parametrize("path", ["/", "/sign-in", "/missing", "/static/theme.css"])
async def test_responses_have_a_strict_content_security_policy(admin, path):
    assert (await admin.get(path)).headers["content-security-policy"] == (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )


@pytest.mark.parametrize(
    "path", ["/missing", "/users/42", f"/users/{UUID(int=1)}", "/queues/missing"]
)
async def test_unknown_address_gets_a_not_found_page(admin, path):
    response = await admin.get(path)

    assert response.status_code == 404
    assert "Not found" in extract_text(response)
