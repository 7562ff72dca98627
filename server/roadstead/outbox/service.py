from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from functools import partial
from typing import TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import bindparam, delete, insert

from roadstead.core.context import Context
from roadstead.models.outbox import OutboxTask
from roadstead.outbox.runner import TaskReference, run_task

# Covers the moment between a compensating task's insertion and the lock that its deletion takes.
COMPENSATION_DELAY = timedelta(seconds=10)
INSERT_TASK = insert(OutboxTask)
DELETE_TASK = (
    delete(OutboxTask)
    .where(OutboxTask.id == bindparam("task_id"))
    .execution_options(synchronize_session=False)
)


class OutboxPayload(BaseModel):
    """A task's arguments: ids and amounts, never personal data.

    The class name is stored with each task, so renaming a subclass needs a migration.
    """


PayloadT = TypeVar("PayloadT", bound=OutboxPayload)


class OutboxHandler:
    """Pairs a payload type with `handle(context, payload, idempotency_key)`, which may rerun."""

    def __init__(
        self,
        payload_type: type[PayloadT],
        handle: Callable[[Context, PayloadT, str], Awaitable[None]],
    ) -> None:
        async def run(context: Context, payload: object, idempotency_key: str) -> None:
            await handle(context, payload_type.model_validate(payload), idempotency_key)

        self.name = payload_type.__name__
        self.run = run


def run_after_commit(context: Context, task: OutboxTask) -> None:
    """Start the first task of each ordering key only, because a task runs its successors."""
    if task.ordering_key in context.started_ordering_keys:
        return
    if task.ordering_key:
        context.started_ordering_keys.add(task.ordering_key)
    context.call_after_commit(partial(run_task, context.runtime, TaskReference(task.id, task.name)))


def build_task_values(
    context: Context, payload: OutboxPayload, run_at: datetime
) -> dict[str, object]:
    return {
        "id": uuid4(),
        "name": type(payload).__name__,
        "payload": payload.model_dump(mode="json"),
        "created_at": context.now,
        "run_at": run_at,
    }


async def enqueue_task(
    context: Context,
    payload: OutboxPayload,
    *,
    ordering_key: UUID | None = None,
    run_at: datetime | None = None,
) -> None:
    """Store a task in the current transaction. Without `run_at`, it runs right after the commit."""
    values = build_task_values(context, payload, run_at or context.now)
    task = OutboxTask(ordering_key=ordering_key, **values)
    context.session.add(task)
    if run_at is None:
        run_after_commit(context, task)


async def enqueue_unless_committed(context: Context, payload: OutboxPayload) -> None:
    """Commit a task now, and delete it in the current transaction.

    While the transaction is open, the deletion's lock keeps the task from running. A commit
    removes the task; a rollback or a killed process leaves it to run.
    """
    run_at = context.adapters.clock.get_current_time() + COMPENSATION_DELAY
    values = build_task_values(context, payload, run_at)
    async with context.runtime.autocommit_engine.connect() as connection:
        await connection.execute(INSERT_TASK, values)
    await context.session.execute(DELETE_TASK, {"task_id": values["id"]})


async def retry_task(context: Context, task_id: UUID) -> None:
    """Run a failed task now instead of at the end of its backoff."""
    task = await context.session.get(OutboxTask, task_id, with_for_update=True)
    if task:
        task.run_at = context.now
        run_after_commit(context, task)
