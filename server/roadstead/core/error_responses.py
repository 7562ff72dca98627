"""Turns every exception into the `{code, message, fields?}` body."""

from http import HTTPStatus

import structlog
from asyncpg import InternalClientError, PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from roadstead.core.errors import ApiError, InvalidInputError, UnavailableError
from roadstead.core.schemas import ApiModel

logger = structlog.get_logger()

# SQLSTATE classes: connection, rollback (deadlock), resources, operator intervention (timeout).
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def describe_validation_error(detail: ErrorDetails) -> str:
    if detail["type"] == "missing":
        return "This is required."
    if detail["type"] == "json_invalid":
        return "The request body is not valid JSON."
    return detail["msg"].removeprefix("Value error, ")


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    """Keep each location and message, and drop the input, which may hold card data."""
    fields = {
        ".".join(map(str, detail["loc"][1:] or detail["loc"])): describe_validation_error(detail)
        for detail in error.errors()
    }
    message = next(iter(fields.values())) if len(fields) == 1 else "Check the marked fields."
    return InvalidInputError("invalid_input", message, fields)


def is_transient_failure(error: BaseException) -> bool:
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    if isinstance(error, PostgresError):
        return error.sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    return isinstance(error, OSError | PoolTimeoutError | InternalClientError)


def build_failure_response(error: Exception) -> JSONResponse:
    """Log an exception that no handler took, and answer 503 if a retry may succeed, else 500."""
    logger.error("request_failed", exc_info=error)
    if is_transient_failure(error):
        message = "Roadstead is busy right now. Try again in a moment."
        return build_error_response(UnavailableError("unavailable", message))
    message = "Something went wrong on our side. Try again."
    return JSONResponse({"code": "internal_error", "message": message}, 500)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        # The cause of a 400 may be a full temporary directory, where uploads are spooled.
        if isinstance(error.__cause__, OSError):
            return build_failure_response(error.__cause__)
        # The framework answers 400 when it cannot parse a body; this API has 422 for all bad input.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return build_error_response(InvalidInputError("invalid_input", error.detail))
        code = "too_large" if error.status_code == 413 else HTTPStatus(error.status_code).name
        body = {"code": code.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)
