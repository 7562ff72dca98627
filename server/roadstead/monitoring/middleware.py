import secrets
import time

import structlog
from prometheus_client import Histogram
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roadstead.core.error_responses import build_failure_response

logger = structlog.get_logger()

REQUEST_DURATION = Histogram(
    "roadstead_request_duration_seconds",
    "Time from the start of a request to its response headers.",
    ["method", "route", "status"],
)


def record_request(scope: Scope, status: int, duration: float) -> None:
    """Record the route's name, never its URL, which may hold search terms or a secret."""
    route = scope.get("route")
    is_matched = route is not None and status != 405
    route_name = getattr(route, "name", "unmatched") if is_matched else "unmatched"
    # Clients choose the method, and each label value costs memory.
    method = scope["method"] if is_matched else "OTHER"
    REQUEST_DURATION.labels(method, route_name, status).observe(duration)
    logger.info(
        "request",
        method=method,
        route=route_name,
        status=status,
        duration_ms=round(duration * 1000, 1),
    )


class MonitoringMiddleware:
    """Gives each request an id, a log line and a metric, and answers unhandled exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        started_at = time.perf_counter()
        has_responded = False

        async def send_with_record(message: Message) -> None:
            nonlocal has_responded
            if message["type"] == "http.response.start":
                has_responded = True
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
                record_request(scope, message["status"], time.perf_counter() - started_at)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_record)
            except Exception as error:
                response = build_failure_response(error)
                if not has_responded:
                    await response(scope, receive, send_with_record)
