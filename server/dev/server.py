import asyncio
import logging
import shutil

import structlog
import uvicorn

from dev.app import API_HOST, API_PORT, build_dev_settings, create_dev_app, get_state_directory
from dev.database import DatabaseSetupError, create_database, drop_database, migrate_database
from dev.seed.runner import seed_once
from roadstead.core.settings import Settings


async def prepare_database(settings: Settings, reset: bool) -> None:
    url = settings.database_url
    if reset:
        await drop_database(url)
    if await create_database(url):
        shutil.rmtree(get_state_directory(url), ignore_errors=True)
    await migrate_database(url)
    await seed_once(settings)


def serve(reset: bool) -> None:
    # Without a line for each request, sign-in codes stay visible in the terminal.
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.format_exc_info,
            structlog.dev.ConsoleRenderer(
                colors=False, exception_formatter=structlog.dev.plain_traceback
            ),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )
    try:
        asyncio.run(prepare_database(build_dev_settings(), reset))
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from None
    print(f"API:         http://localhost:{API_PORT}")
    print(f"Back office: http://localhost:{API_PORT}/admin", flush=True)
    uvicorn.run(
        create_dev_app(),
        host=API_HOST,
        port=API_PORT,
        log_level="warning",
        timeout_graceful_shutdown=5,
    )
