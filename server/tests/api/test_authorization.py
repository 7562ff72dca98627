"""Each test walks the route table, so a new route is private until it is listed here."""

from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.factories.bookings import CARD, create_renter
from tests.factories.calendars import FEED_URL

PUBLIC_OPERATIONS = {
    "get_health",
    "get_readiness",
    "get_sign_in_options",
    "request_code",
    "sign_in",
}
# These take an id, and any member may call them.
MEMBER_OPERATIONS = {
    "get_listing",
    "get_unavailability",
    "get_quote",
    "get_alternative_dates",
    "create_availability_alert",
    "save_listing",
    "unsave_listing",
    "get_listing_review_summary",
    "list_listing_reviews",
    "get_user_profile",
    "list_user_reviews",
    "block_user",
    "unblock_user",
    "update_notification_settings",
}
# Each has access tests in its feature's directory.
PATHS_OUTSIDE_OPENAPI = {
    "/openapi.json",
    "/metrics",
    "/open/{link:path}",
    "/calendars/{secret}.ics",
    "/admin",
}

# Valid for every route that a stranger tries, so that no 422 hides the access check.
QUERY = {"localDate": "2027-03-10", "localTime": "12:00"}
BODY = {
    "startDate": "2027-08-01",
    "endDate": "2027-08-02",
    "card": CARD,
    "url": FEED_URL,
    "imageIds": [str(uuid4()) for _ in range(4)],
    "isRepaired": True,
    "isArchived": True,
    "stars": 5,
    "text": "Some text",
    "reason": "damage",
    "sequence": 1,
}


def list_operations(api):
    return [
        (method, path, operation)
        for path, operations in api.openapi()["paths"].items()
        for method, operation in operations.items()
    ]


async def collect_statuses(client, operations, marketplace):
    statuses = {}
    for method, path, operation in operations:
        is_upload = "multipart/form-data" in operation.get("requestBody", {}).get("content", {})
        body = {"files": {"file": b"content"}} if is_upload else {"json": BODY}
        url = path.format(**marketplace.path_values)
        response = await client.request(method, url, params=QUERY, **body)
        statuses[operation["operationId"]] = response.status_code
    return statuses


@pytest.fixture
def private_operations(api):
    return [
        entry for entry in list_operations(api) if entry[2]["operationId"] not in PUBLIC_OPERATIONS
    ]


async def test_anonymous_caller_gets_401_everywhere(server, marketplace, private_operations):
    statuses = await collect_statuses(server.client, private_operations, marketplace)

    assert statuses == dict.fromkeys(statuses, 401)


async def test_revoked_session_gets_401_everywhere(marketplace, private_operations):
    client = marketplace.booking.owner.client
    await client.delete("/auth/sessions/current")

    statuses = await collect_statuses(client, private_operations, marketplace)

    assert statuses == dict.fromkeys(statuses, 401)


async def test_stranger_gets_404_for_every_record_of_others(
    server, marketplace, private_operations
):
    stranger = await create_renter(server)
    operations = [
        (method, path, operation)
        for method, path, operation in private_operations
        if "{" in path and operation["operationId"] not in MEMBER_OPERATIONS
    ]

    statuses = await collect_statuses(stranger.client, operations, marketplace)

    assert statuses == dict.fromkeys(statuses, 404)


async def test_stranger_finds_no_record_of_others_in_their_lists(
    server, marketplace, private_operations
):
    stranger = await create_renter(server)
    paths = [path for method, path, _ in private_operations if method == "get" and "{" not in path]
    private_ids = [
        marketplace.path_values[name]
        for name in ("booking_id", "conversation_id", "notification_id", "alert_id")
    ]

    bodies = [
        (await stranger.client.get(path, params={"role": role})).text
        for path in paths
        for role in ("renter", "owner")
    ]

    assert [private_id for private_id in private_ids if private_id in "".join(bodies)] == []


def test_every_route_is_in_the_openapi_document_or_listed_here(api):
    paths = {route.path for route in iter_route_contexts(api.routes)}

    assert paths - set(api.openapi()["paths"]) == PATHS_OUTSIDE_OPENAPI
