import logging
import traceback

import structlog
from structlog.typing import ExcInfo


def format_exception(exc_info: ExcInfo) -> str:
    """Render the stack and the types, without messages: those quote addresses and row values."""
    _, error, stack = exc_info
    chain: list[str] = []
    cause: BaseException | None = error
    while cause:
        error_code = getattr(cause, "sqlstate", None) or getattr(cause, "errno", None) or ""
        chain.append(f"{type(cause).__name__} {error_code}".strip())
        cause = cause.__cause__
    return "".join(traceback.format_tb(stack)) + " from ".join(chain)


def configure_logging() -> None:
    """Write one JSON object per line to standard output."""
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(format_exception),
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
    )
