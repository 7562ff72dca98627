"""Runs the app in a process of its own, on the settings and frozen clock of the test server."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager

import uvicorn

from dev.database import SERVER_DIRECTORY
from roadstead.app import create_app
from roadstead.core.settings import Settings
from tests.conftest import create_stand_in_adapters


@asynccontextmanager
async def run_api_process(settings):
    """Yield the port. Connections made before the process is ready wait in the backlog."""
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": "5",
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        descriptor = listening_socket.fileno()
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", __name__, str(descriptor)),
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[descriptor],
        )
        try:
            yield listening_socket.getsockname()[1]
        finally:
            process.kill()
            await process.wait()


if __name__ == "__main__":
    process_settings = Settings()
    app = create_app(process_settings, create_stand_in_adapters(process_settings))
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
    server.run([socket.socket(fileno=int(sys.argv[1]))])
