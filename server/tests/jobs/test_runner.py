import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from roadstead.core.jobs import Job
from roadstead.jobs.runner import run_job
from roadstead.jobs.scheduler import schedule_jobs


def build_daily_job(**behavior):
    return Job("daily", AsyncMock(**behavior), period=timedelta(days=1))


async def test_daily_job_runs_once_across_concurrent_triggers(server):
    job = build_daily_job()

    await asyncio.gather(*(run_job(server.runtime, job) for _ in range(6)))

    assert job.run.await_count == 1


async def test_daily_job_runs_again_the_next_day(server):
    job = build_daily_job()
    await run_job(server.runtime, job)
    server.clock.advance(timedelta(days=1))

    await run_job(server.runtime, job)

    assert job.run.await_count == 2


async def test_failed_daily_job_runs_again_at_the_next_trigger(server):
    job = build_daily_job(side_effect=[ConnectionError, None])
    with pytest.raises(ConnectionError):
        await run_job(server.runtime, job)

    await run_job(server.runtime, job)

    assert job.run.await_count == 2


async def test_scheduler_triggers_jobs(server):
    server.runtime.settings.job_interval_seconds = 0.05
    has_run = asyncio.Event()
    job = Job("frequent", AsyncMock(side_effect=lambda _: has_run.set()))

    async with schedule_jobs(server.runtime, [job]):
        await asyncio.wait_for(has_run.wait(), timeout=30)

    job.run.assert_awaited_with(server.runtime)
