import asyncio
from contextlib import suppress
from datetime import timedelta

import structlog
from sqlalchemy import bindparam, exists, func, select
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
    select(OutboxTask)
    .where(OutboxTask.id == bindparam("task_id"), IS_RUNNABLE)
    .with_for_update(skip_locked=True)
)
# The names take turns, so that one service's backlog does not fill the limit.
SELECT_RUNNABLE_TASKS = (
    select(OutboxTask)
    .where(IS_RUNNABLE)
    .order_by(func.row_number().over(partition_by=OutboxTask.name, order_by=OutboxTask.run_at))
    .limit(MAX_ROWS_PER_RUN)
)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    return min(FIRST_RETRY_DELAY * (1 << min(attempt_count - 1, 10)), MAX_RETRY_DELAY)


async def attempt_task(context: Context, task: OutboxTask) -> bool:
    """Run the task's handler, then delete the task or schedule its retry. Return its success."""
    try:
        async with context.session.begin_nested():
            async with asyncio.timeout(context.settings.outbox_timeout_seconds):
                await context.runtime.task_runners[task.name](context, task.payload, str(task.id))
    except Exception as error:
        context.callbacks.clear()
        await context.session.refresh(task)
        task.attempt_count += 1
        # The type alone, because a vendor's message may quote an address.
        task.last_error = type(error).__name__
        task.run_at = context.now + calculate_retry_delay(task.attempt_count)
        logger.warning("outbox_task_failed", task=task.name, task_id=str(task.id), exc_info=error)
        return False
    await context.session.delete(task)
    return True


async def run_task(runtime: Runtime, first_task: OutboxTask) -> None:
    """Run the task unless it is not due, is running elsewhere or has an unfinished predecessor.

    The tasks that were waiting for it run next. A task that cannot start within one job interval
    is left to the job, so that the backlog of a stalled service blocks no caller.
    """
    timeout_seconds = runtime.settings.job_interval_seconds
    next_task: OutboxTask | None = first_task
    with suppress(SemaphoreTimeoutError):
        while next_task:
            async with (
                hold_semaphore(runtime.semaphores_by_task_name[next_task.name], timeout_seconds),
                runtime.task_semaphore,
                runtime.create_session() as session,
            ):
                context = runtime.create_context(session)
                parameters = {"task_id": next_task.id, "now": context.now}
                task = await session.scalar(LOCK_RUNNABLE_TASK, parameters)
                succeeded = task is not None and await attempt_task(context, task)
                next_task = await find_next_task(context, task) if task and succeeded else None
                await session.commit()
            await context.run_callbacks()


async def find_next_task(context: Context, task: OutboxTask) -> OutboxTask | None:
    if task.ordering_key is None:
        return None
    return await context.session.scalar(
        select(OutboxTask)
        .where(OutboxTask.ordering_key == task.ordering_key)
        .order_by(OutboxTask.sequence_number)
        .limit(1)
    )


async def run_due_tasks(runtime: Runtime) -> None:
    async with runtime.begin() as context:
        tasks = list(await context.session.scalars(SELECT_RUNNABLE_TASKS, {"now": context.now}))
    await asyncio.gather(*(run_task(runtime, task) for task in tasks))


JOBS = [Job("run_outbox_tasks", run_due_tasks)]
