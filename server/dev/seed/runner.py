from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from sqlalchemy import select, update

from dev.app import create_dev_adapters, create_dev_clock, get_state_directory
from dev.messages import RecordingSender
from dev.seed.accounts import seed_accounts
from dev.seed.chat import seed_chat
from dev.seed.context import SeedContext
from dev.seed.earnings import seed_earnings
from dev.seed.history import seed_history
from dev.seed.listings import seed_listings
from dev.seed.privacy import seed_privacy
from dev.seed.saved import seed_saved
from dev.seed.trips import seed_trips
from roadstead.app import create_runtime, run_due_jobs
from roadstead.cli import create_admin
from roadstead.core.settings import Settings
from roadstead.models.user import User
from roadstead.places.gazetteer import import_gazetteer

ACTIVITY_STEPS = (
    seed_listings,
    seed_history,
    seed_trips,
    seed_earnings,
    seed_chat,
    seed_saved,
    seed_privacy,
)


def get_progress_marker(settings: Settings) -> Path:
    """Return the file that exists while a seed runs, and so remains after an interrupted one."""
    return get_state_directory(settings.database_url) / "seeding"


@asynccontextmanager
async def withhold_addresses(seed: SeedContext) -> AsyncIterator[None]:
    """Leave the accounts without an address during the block, so that it queues no mail."""
    async with seed.runtime.begin() as context:
        rows = (await context.session.execute(select(User.id, User.email))).mappings().all()
        await context.session.execute(update(User).values(email=None))
    yield
    async with seed.runtime.begin() as context:
        await context.session.execute(update(User), [dict(row) for row in rows])


async def run_steps(seed: SeedContext) -> None:
    async with seed.runtime.begin() as context:
        await import_gazetteer(context.session)
        await create_admin(context.session, "admin@example.com")
    await seed_accounts(seed)
    async with withhold_addresses(seed):
        for step in ACTIVITY_STEPS:
            seed.clock.reset()
            await step(seed)
    seed.clock.reset()
    await run_due_jobs(seed.runtime)


async def seed_once(settings: Settings) -> None:
    """Fill a database that has no users."""
    clock = create_dev_clock(settings)
    runtime = create_runtime(settings, create_dev_adapters(settings, clock, RecordingSender()))
    async with runtime.begin() as context:
        has_users = await context.session.scalar(select(User.id).limit(1))
    if not has_users:
        print("Loading places and sample data. This happens once.", flush=True)
        get_progress_marker(settings).touch()
        await run_steps(SeedContext(runtime, clock, clock.get_current_time()))
        get_progress_marker(settings).unlink()
    await runtime.close()
