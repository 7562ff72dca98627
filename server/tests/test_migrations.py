import asyncio
import io

from alembic import command

from dev.database import build_alembic_config


async def test_migrations_match_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = io.StringIO()

    await asyncio.to_thread(command.check, config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"
