"""Each test walks the OpenAPI document, and puts one bad value in each field of its type."""

import base64
import json

import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


def resolve_schemas(document, schema):
    """Return the alternatives of `schema`, with references resolved."""
    if "$ref" in schema:
        return [document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]]
    if "anyOf" in schema:
        return [
            resolved for option in schema["anyOf"] for resolved in resolve_schemas(document, option)
        ]
    return [schema]


def list_fields(document, json_type):
    """Yield (method, path, location, name) for each query parameter and body field of that type."""
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            fields = [
                ("query", parameter["name"], parameter["schema"])
                for parameter in operation.get("parameters", [])
                if parameter["in"] == "query"
            ]
            if (
                content := operation.get("requestBody", {})
                .get("content", {})
                .get("application/json")
            ):
                properties = resolve_schemas(document, content["schema"])[0]["properties"]
                fields += [("body", name, schema) for name, schema in properties.items()]
            for location, name, schema in fields:
                if any(
                    option.get("type") == json_type for option in resolve_schemas(document, schema)
                ):
                    yield method, path, location, name


async def list_accepting_fields(marketplace, fields, value):
    """Return the fields for which `value` does not get a 422 that names the field."""
    accepting_fields = []
    for method, path, location, name in fields:
        options = (
            {"params": {name: value}}
            if location == "query"
            else {"content": json.dumps({name: value}), "headers": JSON_HEADERS}
        )
        response = await marketplace.booking.owner.client.request(
            method, path.format(**marketplace.path_values), **options
        )
        if response.status_code != 422 or name not in response.json().get("fields", {}):
            accepting_fields.append((method, path, name, response.status_code))
    return accepting_fields


async def test_nul_is_refused_in_every_text_field(server, marketplace):
    fields = [
        field for field in list_fields(server.app.openapi(), "string") if field[3] != "cursor"
    ]

    assert await list_accepting_fields(marketplace, fields, "ab\x00c") == []


async def test_lone_surrogate_is_refused_in_every_text_field(server, marketplace):
    fields = [field for field in list_fields(server.app.openapi(), "string") if field[2] == "body"]

    assert await list_accepting_fields(marketplace, fields, "ab\ud800c") == []


@pytest.mark.parametrize("value", [2**63, -(2**63) - 1])
async def test_huge_integer_is_refused_in_every_integer_field(server, marketplace, value):
    fields = list_fields(server.app.openapi(), "integer")

    assert await list_accepting_fields(marketplace, fields, value) == []


@pytest.mark.parametrize(
    "cursor", ["\x00", "not base64", base64.urlsafe_b64encode(b'[1e999, "x"]').decode()]
)
async def test_forged_cursor_is_refused_by_every_list(server, marketplace, cursor):
    paths = [
        path for _, path, _, name in list_fields(server.app.openapi(), "string") if name == "cursor"
    ]
    client = marketplace.booking.owner.client

    statuses = {
        path: (
            await client.get(path.format(**marketplace.path_values), params={"cursor": cursor})
        ).status_code
        for path in paths
    }

    assert statuses == dict.fromkeys(paths, 422)
