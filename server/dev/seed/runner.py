import importlib
import traceback
from pathlib import Path

from sqlalchemy import select

from dev.app import create_dev_adapters, create_dev_clock
from dev.messages import RecordingSender
from dev.seed.context import SeedContext
from roadstead.app import create_runtime, run_due_jobs
from roadstead.cli import create_admin
from roadstead.core.settings import Settings
from roadstead.models.user import User
from roadstead.places.gazetteer import import_gazetteer


async def seed_once(settings: Settings) -> None:
    clock = create_dev_clock(settings)
    runtime = create_runtime(settings, create_dev_adapters(settings, clock, RecordingSender()))
    async with runtime.begin() as context:
        is_seeded = await context.session.scalar(select(User.id).limit(1))
    if not is_seeded:
        async with runtime.begin() as context:
            await import_gazetteer(context.session)
            await create_admin(context.session, "admin@example.com")
        seed = SeedContext(runtime, clock, clock.get_current_time())
        for name in [
            "accounts",
            "listings",
            "history",
            "trips",
            "earnings",
            "chat",
            "saved",
            "privacy",
            "calendars",
        ]:
            if Path(__file__).with_name(f"{name}.py").exists():
                try:
                    await getattr(importlib.import_module(f"dev.seed.{name}"), f"seed_{name}")(seed)
                except Exception:
                    traceback.print_exc()
                clock.reset()
        await run_due_jobs(runtime)
    await runtime.close()
