import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from roadstead.core.context import Runtime
from roadstead.core.jobs import Job
from roadstead.jobs.runner import run_job

logger = structlog.get_logger()

# A running job holds two database connections.
MAX_CONCURRENT_JOBS = 2


@asynccontextmanager
async def schedule_jobs(runtime: Runtime, jobs: Sequence[Job]) -> AsyncIterator[None]:
    """Trigger each job at every tick. Leaving the block cancels and rolls back running jobs."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_JOBS)

    async def trigger_job(job: Job) -> None:
        try:
            async with semaphore:
                await run_job(runtime, job)
        except Exception:
            logger.exception("job_failed", job=job.name)

    scheduler = AsyncIOScheduler(timezone="UTC")
    for job in jobs:
        seconds = runtime.settings.job_interval_seconds
        scheduler.add_job(
            trigger_job, "interval", [job], name=job.name, seconds=seconds, misfire_grace_time=None
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
