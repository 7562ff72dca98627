from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024
MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
FILE_TOO_LARGE_MESSAGE = f"That file is too large. The limit is {MAX_FILE_MEGABYTES} MB."


class BodyLimitMiddleware:
    """Answers 413 as soon as a body's declared or received length passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            return await self.app(scope, receive, send)

        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_length = MAX_BODY_BYTES + (MAX_FILE_BYTES if is_upload else 0)
        error = HTTPException(
            413, FILE_TOO_LARGE_MESSAGE if is_upload else "That is too much text."
        )
        received_length = 0

        async def receive_within_limit() -> Message:
            nonlocal received_length
            if int(headers.get("content-length", 0)) > max_length:
                raise error
            message = await receive()
            received_length += len(message.get("body", b""))
            if received_length > max_length:
                raise error
            return message

        return await self.app(scope, receive_within_limit, send)
