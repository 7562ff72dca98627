import asyncio

from alembic import context
from sqlalchemy import Connection

from migrations.column_types import render_item
from roadstead.core.database import create_engine
from roadstead.core.settings import DatabaseSettings, load_settings
from roadstead.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
    engine = create_engine(settings.model_copy(update={"database_statement_timeout_seconds": 0}))
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
