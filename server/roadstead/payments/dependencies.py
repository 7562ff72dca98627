from collections.abc import AsyncIterator

from fastapi import Depends, Request

from roadstead.core.concurrency import SemaphoreTimeoutError, hold_semaphore
from roadstead.core.context import get_runtime
from roadstead.core.errors import UnavailableError


async def limit_gateway_requests(request: Request) -> AsyncIterator[None]:
    """Queue the request before it takes a database connection.

    A request keeps its connection and locks while the gateway answers. Without this limit, a slow
    gateway would take the whole pool and stall every other route.
    """
    runtime = get_runtime(request)
    timeout_seconds = runtime.settings.database_pool_timeout_seconds
    try:
        async with hold_semaphore(runtime.gateway_request_semaphore, timeout_seconds):
            yield
    except SemaphoreTimeoutError:
        message = "Payments are busy right now. Try again in a moment."
        raise UnavailableError("gateway_unavailable", message) from None


# For a route's `dependencies`, which are resolved before its parameters.
GATEWAY_REQUEST_LIMIT = Depends(limit_gateway_requests, scope="function")
