"""Answers the frames that a client sends. A refusal is an error frame; the socket stays open."""

import json
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog
from pydantic import ValidationError

from roadstead.auth.sessions import authenticate_token
from roadstead.chat.frame_schemas import (
    ErrorFrame,
    FrameHeader,
    MessageAckFrame,
    PongFrame,
    SendMessageFrame,
)
from roadstead.chat.history import build_chat_message
from roadstead.chat.sending import send_message
from roadstead.core.context import Runtime
from roadstead.core.error_responses import describe_validation_error, is_transient_failure
from roadstead.core.errors import (
    ApiError,
    InvalidInputError,
    RateLimitError,
    TooLargeError,
    UnauthorizedError,
    UnavailableError,
)
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.realtime.schemas import Frame

logger = structlog.get_logger()

# The longest message, 2,000 emoji written as JSON escapes, takes 24,000 characters.
MAX_FRAME_LENGTH = 32_768
MESSAGE_RATE_LIMIT = RateLimit("messages", max_count=600, window=timedelta(minutes=1))
RETRYABLE_ERRORS = (RateLimitError, UnavailableError, UnauthorizedError)


def parse_frame(text: str | None) -> object:
    """Parse a text frame; `text` is None for a binary frame."""
    if text and len(text) > MAX_FRAME_LENGTH:
        raise TooLargeError("too_large", "This message is too long.")
    # Unlike Pydantic's parser, this one accepts lone surrogates, so the refusal has a client id.
    with suppress(ValueError, RecursionError):
        return json.loads(text or "")
    raise InvalidInputError("invalid_input", "The frame is not valid JSON text.")


def build_error_frame(error: Exception, client_id: str | None) -> ErrorFrame:
    if isinstance(error, ValidationError):
        error = InvalidInputError("invalid_input", describe_validation_error(error.errors()[0]))
    if isinstance(error, ApiError):
        code, message, is_retryable = error.code, error.message, isinstance(error, RETRYABLE_ERRORS)
    else:
        logger.error("socket_frame_failed", exc_info=error)
        is_retryable = is_transient_failure(error)
        code = "unavailable" if is_retryable else "internal_error"
        message = "Something went wrong on our side. Try again."
    return ErrorFrame(client_id=client_id, code=code, message=message, is_retryable=is_retryable)


async def acknowledge_message(
    runtime: Runtime, user_id: UUID, token: str, payload: object
) -> MessageAckFrame:
    async with runtime.begin() as context:
        await check_rate_limit(context, MESSAGE_RATE_LIMIT, user_id)
        frame = SendMessageFrame.model_validate(payload)
        # The user may have been suspended or signed out since the handshake.
        session = await authenticate_token(context, token)
        message = await send_message(context, session.user, frame)
    return MessageAckFrame.model_validate(build_chat_message(message))


async def answer_frame(runtime: Runtime, user_id: UUID, token: str, text: str | None) -> Frame:
    client_id = None
    try:
        payload = parse_frame(text)
        header = FrameHeader.model_validate(payload)
        client_id = header.client_id
        if header.type == "ping":
            return PongFrame()
        return await acknowledge_message(runtime, user_id, token, payload)
    except Exception as error:
        return build_error_frame(error, client_id)
