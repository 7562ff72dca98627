from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from roadstead.core.context import Runtime
from roadstead.core.jobs import Job
from roadstead.models.outbox import JobRun

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


async def run_job(runtime: Runtime, job: Job, *, wait: bool = False) -> None:
    """Run `job` unless it has finished for this period or, without `wait`, is running elsewhere.

    The row stays locked while the job runs, so a process that dies leaves the job to the next tick.
    """
    now = runtime.adapters.clock.get_current_time()
    period = (now - EPOCH) // job.period if job.period else 0
    async with runtime.autocommit_engine.connect() as connection:
        await connection.execute(
            insert(JobRun).values(job_name=job.name, period=period).on_conflict_do_nothing()
        )
    async with runtime.begin() as context:
        job_run = await context.session.scalar(
            select(JobRun)
            .where(
                JobRun.job_name == job.name, JobRun.period == period, JobRun.finished_at.is_(None)
            )
            .with_for_update(skip_locked=not wait)
        )
        if job_run is None:
            return
        await job.run(runtime)
        if job.period:
            job_run.finished_at = now
