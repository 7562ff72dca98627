"""Schemathesis sends generated valid and invalid requests to every operation."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.sockets import serve_sockets

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
EXAMPLES_PER_MODE = 4
SHARD_COUNT = 4


def check_operation(operation, mode, base_url, marketplace):
    @settings(
        max_examples=EXAMPLES_PER_MODE,
        derandomize=True,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def check_case(case):
        # With random ids, every request would stop at a 404.
        case.path_parameters = {
            name: marketplace.path_values[name] for name in case.path_parameters or {}
        }
        headers = {"Authorization": f"Bearer {marketplace.booking.owner.token}"}
        case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("shard_index", range(SHARD_COUNT))
async def test_generated_requests_get_no_500_and_responses_match_the_schema(
    server, marketplace, shard_index
):
    schema = schemathesis.openapi.from_dict(server.app.openapi())
    operations = [result.ok() for result in schema.get_all_operations()][shard_index::SHARD_COUNT]
    # Last, because it ends the session.
    operations.sort(key=lambda operation: operation.path == "/auth/sessions/current")

    async with serve_sockets(server) as http_server:
        for operation in operations:
            for mode in list_modes(operation):
                await asyncio.to_thread(
                    check_operation,
                    operation,
                    mode,
                    f"http://127.0.0.1:{http_server.port}",
                    marketplace,
                )


def list_modes(operation):
    has_input = bool(list(operation.body) or list(operation.query))
    return (
        list(schemathesis.GenerationMode) if has_input else [schemathesis.GenerationMode.POSITIVE]
    )
