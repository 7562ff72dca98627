"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from roadstead.core.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql:///roadstead_dev"


class DatabaseSetupError(Exception):
    pass


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(url: str) -> str:
    return urlsplit(url).path.removeprefix("/")


def replace_database_name(url: str, name: str) -> str:
    parts = urlsplit(url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".removesuffix("?")


def quote_database_name(url: str) -> str:
    return '"{}"'.format(get_database_name(url).replace('"', '""'))


@asynccontextmanager
async def connect_to_server(url: str) -> AsyncIterator["asyncpg.Connection[asyncpg.Record]"]:
    try:
        connection = await asyncpg.connect(replace_database_name(url, "postgres"), timeout=10)
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL ({error}). Start it, or set DATABASE_URL to"
            " postgresql://USER:PASSWORD@HOST/roadstead_dev with a role that may create databases."
        ) from None
    try:
        yield connection
    except asyncpg.InsufficientPrivilegeError as error:
        raise DatabaseSetupError(f"PostgreSQL refused: {error}. Give the role CREATEDB.") from None
    finally:
        await connection.close()


async def create_database(url: str) -> bool:
    """Create the database unless it exists, and tell whether it is new."""
    async with connect_to_server(url) as connection:
        query = "SELECT true FROM pg_database WHERE datname = $1"
        if await connection.fetchval(query, get_database_name(url)):
            return False
        await connection.execute(
            f"CREATE DATABASE {quote_database_name(url)} TEMPLATE template0 ENCODING 'UTF8'"
        )
        return True


async def drop_database(url: str) -> None:
    async with connect_to_server(url) as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {quote_database_name(url)} WITH (FORCE)")


def build_alembic_config(url: str) -> Config:
    attributes = {"settings": DatabaseSettings(database_url=url)}
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes=attributes)


async def migrate_database(url: str) -> None:
    # In a thread, because migrations/env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, build_alembic_config(url), "head")
