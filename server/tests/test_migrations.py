import asyncio
import io
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import (
    build_alembic_config,
    create_database,
    drop_database,
    get_database_name,
    migrate_database,
    replace_database_name,
)
from roadstead.core.database import create_engine
from roadstead.core.settings import DatabaseSettings
from roadstead.models.audit import AuditEntry
from roadstead.models.user import User

FIRST_RELEASE_REVISION = "0003"
CREATED_AT = datetime(2027, 1, 4, tzinfo=UTC)


@pytest.fixture
async def released_url(database_url):
    """A database with the schema of the first release."""
    url = replace_database_name(database_url, f"{get_database_name(database_url)}_released")
    await create_database(url)
    try:
        await asyncio.to_thread(command.upgrade, build_alembic_config(url), FIRST_RELEASE_REVISION)
        yield url
    finally:
        await drop_database(url)


@pytest.fixture
async def session(released_url):
    engine = create_engine(DatabaseSettings(database_url=released_url))
    async with AsyncSession(engine) as session:
        yield session
    await engine.dispose()


async def insert_suspension(session, reason, closed_at):
    user = User(id=uuid4(), created_at=CREATED_AT, closed_at=closed_at)
    session.add(user)
    await session.flush()
    values = {"admin_id": user.id, "subject_id": user.id, "created_at": CREATED_AT}
    session.add(AuditEntry(action="user_suspended", detail=reason, **values))
    await session.commit()


async def test_migrations_match_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = io.StringIO()

    await asyncio.to_thread(command.check, config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


async def test_upgrade_erases_audit_reasons_of_closed_accounts_only(released_url, session):
    await insert_suspension(session, "Fraud", closed_at=CREATED_AT)
    await insert_suspension(session, "Spam", closed_at=None)

    await migrate_database(released_url)

    assert sorted(await session.scalars(select(AuditEntry.detail))) == ["", "Spam"]
