"""The error hierarchy. Clients branch on `code`; `message` and `fields` are shown to users."""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        """`fields` maps the camelCase name of each invalid input to its message."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class PaymentRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The resource does not exist, or is not the caller's."""

    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    def __init__(self, code: str, message: str, field: str) -> None:
        super().__init__(code, message, {field: message})


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    """An outside service failed, and the same request may succeed later."""

    status_code = 503
