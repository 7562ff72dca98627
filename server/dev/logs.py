import logging

import structlog


def configure_dev_logging() -> None:
    """Print warnings and errors only, so that sign-in codes stay visible in the terminal."""
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            # The default formatter prints local variables, which hold card data.
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )
