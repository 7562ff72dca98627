import asyncio
import shutil

from dev.app import API_HOST, API_PORT, build_dev_settings, create_dev_app, get_state_directory
from dev.database import DatabaseSetupError, create_database, drop_database, migrate_database
from dev.logs import configure_dev_logging
from dev.seed.runner import get_progress_marker, seed_once
from roadstead.core.server import run_server
from roadstead.core.settings import Settings


async def prepare_database(settings: Settings, reset: bool) -> None:
    url = settings.database_url
    if reset or get_progress_marker(settings).exists():
        await drop_database(url)
    if await create_database(url):
        shutil.rmtree(get_state_directory(url), ignore_errors=True)
    await migrate_database(url)
    await seed_once(settings)


def serve(reset: bool) -> None:
    configure_dev_logging()
    try:
        asyncio.run(prepare_database(build_dev_settings(), reset))
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from None
    print(f"API:         http://localhost:{API_PORT}")
    print(f"Back office: http://localhost:{API_PORT}/admin", flush=True)
    run_server(create_dev_app(), API_HOST, API_PORT, date_header=False)
