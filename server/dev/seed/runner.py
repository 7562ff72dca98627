from pathlib import Path

from sqlalchemy import select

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

SEED_STEPS = (
    seed_accounts,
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


async def run_steps(seed: SeedContext) -> None:
    async with seed.runtime.begin() as context:
        await import_gazetteer(context.session)
        await create_admin(context.session, "admin@example.com")
    for step in SEED_STEPS:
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
