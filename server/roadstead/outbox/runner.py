import asyncio
from contextlib import suppress
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import structlog
from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.orm import aliased

from roadstead.core.concurrency import SemaphoreTimeoutError, hold_semaphore
from roadstead.core.context import Context, Runtime
from roadstead.core.jobs import MAX_ROWS_PER_RUN, Job
from roadstead.models.outbox import OutboxTask

logger = structlog.get_logger()

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)

EarlierTask = aliased(OutboxTask)
IS_RUNNABLE = (OutboxTask.run_at <= bindparam("now")) & ~exists().where(
    EarlierTask.ordering_key == OutboxTask.ordering_key,
    EarlierTask.sequence_number < OutboxTask.sequence_number,
)
LOCK_RUNNABLE_TASK = (
    select(OutboxTask.id)
    .where(OutboxTask.id == bindparam("task_id"), IS_RUNNABLE)
    .with_for_update(skip_locked=True)
)
# Until the commit, other transactions still see the row: it is locked, and its successors wait.
CLAIM_TASK = (
    delete(OutboxTask)
    .where(OutboxTask.id == LOCK_RUNNABLE_TASK.correlate(None).scalar_subquery())
    .returning(OutboxTask.payload, OutboxTask.ordering_key)
    .execution_options(dml_strategy="core_only")
)
SELECT_NEXT_TASK = (
    select(OutboxTask.id, OutboxTask.name)
    .where(OutboxTask.ordering_key == bindparam("ordering_key"))
    .order_by(OutboxTask.sequence_number)
    .limit(1)
)
# The names take turns, so that one service's backlog does not fill the limit.
SELECT_RUNNABLE_TASKS = (
    select(OutboxTask.id, OutboxTask.name)
    .where(IS_RUNNABLE)
    .order_by(func.row_number().over(partition_by=OutboxTask.name, order_by=OutboxTask.run_at))
    .limit(MAX_ROWS_PER_RUN)
)


class TaskReference(NamedTuple):
    id: UUID
    name: str


def calculate_retry_delay(attempt_count: int) -> timedelta:
    return min(FIRST_RETRY_DELAY * (1 << min(attempt_count - 1, 10)), MAX_RETRY_DELAY)


async def schedule_retry(context: Context, task_id: UUID, error: Exception) -> None:
    """Record the failure, unless another runner has claimed the task since the rollback."""
    task = await context.session.get(OutboxTask, task_id, with_for_update={"skip_locked": True})
    if task:
        task.attempt_count += 1
        # The type alone, because a vendor's message may quote an address.
        task.last_error = type(error).__name__
        task.run_at = context.now + calculate_retry_delay(task.attempt_count)


async def find_next_task(context: Context, ordering_key: UUID | None) -> TaskReference | None:
    if ordering_key is None:
        return None
    row = (await context.session.execute(SELECT_NEXT_TASK, {"ordering_key": ordering_key})).first()
    return TaskReference(*row) if row else None


async def attempt_task(context: Context, task: TaskReference) -> TaskReference | None:
    """Delete the task and run its handler; a failure restores it. Return the task to run next."""
    parameters = {"task_id": task.id, "now": context.now}
    claim = (await context.session.execute(CLAIM_TASK, parameters)).first()
    if claim is None:
        return None
    try:
        async with asyncio.timeout(context.settings.outbox_timeout_seconds):
            await context.runtime.task_runners[task.name](context, claim.payload, str(task.id))
        await context.session.flush()
    except Exception as error:
        logger.warning("outbox_task_failed", task=task.name, task_id=str(task.id), exc_info=error)
        await context.session.rollback()
        context.callbacks.clear()
        await schedule_retry(context, task.id, error)
        return None
    return await find_next_task(context, claim.ordering_key)


async def run_task(runtime: Runtime, first_task: TaskReference) -> None:
    """Run the task unless it is not due, is running elsewhere or has an unfinished predecessor.

    The tasks that were waiting for it run next. A task that cannot start within one job interval
    is left to the job, so that the backlog of a stalled service blocks no caller.
    """
    timeout_seconds = runtime.settings.job_interval_seconds
    task: TaskReference | None = first_task
    with suppress(SemaphoreTimeoutError):
        while task:
            async with (
                hold_semaphore(runtime.semaphores_by_task_name[task.name], timeout_seconds),
                runtime.task_semaphore,
                runtime.create_session() as session,
            ):
                context = runtime.create_context(session)
                task = await attempt_task(context, task)
                await session.commit()
            await context.run_callbacks()


async def run_due_tasks(runtime: Runtime) -> None:
    async with runtime.begin() as context:
        rows = (await context.session.execute(SELECT_RUNNABLE_TASKS, {"now": context.now})).all()
    await asyncio.gather(*(run_task(runtime, TaskReference(*row)) for row in rows))


JOBS = [Job("run_outbox_tasks", run_due_tasks)]
