import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from roadstead.models.outbox import OutboxTask
from roadstead.models.user import User
from roadstead.outbox.runner import calculate_retry_delay, run_due_tasks
from roadstead.outbox.service import OutboxHandler, OutboxPayload, enqueue_task
from tests.factories.users import create_user


class CallService(OutboxPayload):
    label: str


class Service:
    def __init__(self):
        self.completed_labels = []
        self.idempotency_keys = []
        self.failing_labels = set()
        self.delay_seconds = 0
        self.started = asyncio.Event()

    async def handle(self, context, payload, idempotency_key):
        self.idempotency_keys.append(idempotency_key)
        self.started.set()
        await asyncio.sleep(self.delay_seconds)
        if payload.label in self.failing_labels:
            raise ConnectionError
        self.completed_labels.append(payload.label)


@pytest.fixture
def service(server, monkeypatch):
    service = Service()
    handler = OutboxHandler(CallService, service.handle)
    monkeypatch.setitem(server.runtime.task_runners, handler.name, handler.run)
    return service


async def enqueue_calls(server, *labels, **options):
    async with server.runtime.begin() as context:
        for label in labels:
            await enqueue_task(context, CallService(label=label), **options)


async def test_task_runs_after_the_commit(server, service):
    await enqueue_calls(server, "first")

    assert service.completed_labels == ["first"]


async def test_task_of_a_rolled_back_transaction_never_runs(server, service):
    async with server.runtime.create_session() as session:
        await enqueue_task(server.runtime.create_context(session), CallService(label="first"))
        await session.flush()

    await server.run_jobs()

    assert service.completed_labels == []


async def test_retry_uses_the_same_idempotency_key(server, service):
    service.failing_labels = {"first"}
    await enqueue_calls(server, "first")

    await server.advance_clock(seconds=30)

    first_key, second_key = service.idempotency_keys
    assert first_key == second_key


async def test_tasks_with_one_ordering_key_wait_for_a_failed_one(server, service):
    service.failing_labels = {"first"}
    await enqueue_calls(server, "first", "second", "third", ordering_key=uuid4())
    service.failing_labels = set()

    await server.advance_clock(seconds=30)

    assert service.completed_labels == ["first", "second", "third"]


async def test_failed_task_does_not_delay_unrelated_ones(server, service):
    service.failing_labels = {"first"}

    await enqueue_calls(server, "first", "second")

    assert service.completed_labels == ["second"]


async def test_task_that_times_out_is_retried(server, service):
    server.runtime.settings.outbox_timeout_seconds = 0.01
    service.delay_seconds = 60
    await enqueue_calls(server, "first")
    server.runtime.settings.outbox_timeout_seconds = 30
    service.delay_seconds = 0

    await server.advance_clock(seconds=30)

    assert service.completed_labels == ["first"]


async def test_concurrent_runners_run_a_task_once(server, service):
    await enqueue_calls(server, "first", run_at=server.clock.get_current_time())

    await asyncio.gather(*(run_due_tasks(server.runtime) for _ in range(4)))

    assert service.completed_labels == ["first"]


async def test_tasks_with_one_ordering_key_all_run_after_the_commit(server, service):
    await enqueue_calls(server, "first", "second", "third", ordering_key=uuid4())

    assert service.completed_labels == ["first", "second", "third"]


@asynccontextmanager
async def stall_task(server, service, **options):
    """Run the block while the handler of the task "first" waits, then cancel its runner."""
    service.delay_seconds = 60
    runner = asyncio.create_task(enqueue_calls(server, "first", **options))
    await service.started.wait()
    service.delay_seconds = 0
    yield
    runner.cancel()
    await asyncio.wait([runner])


async def test_task_waits_for_a_running_predecessor(server, service):
    ordering_key = uuid4()

    async with stall_task(server, service, ordering_key=ordering_key):
        await enqueue_calls(server, "second", ordering_key=ordering_key)

    assert service.completed_labels == []


async def test_interrupted_task_stays_in_the_outbox(server, service):
    async with stall_task(server, service):
        pass

    assert await server.fetch_all(select(OutboxTask.payload)) == [{"label": "first"}]


async def test_writes_of_a_failed_task_are_rolled_back(server, monkeypatch):
    await create_user(server, full_name="Sofia Lopez")

    async def rename_and_fail(context, *_arguments):
        await context.session.execute(update(User).values(full_name="Changed"))
        raise ConnectionError

    monkeypatch.setitem(server.runtime.task_runners, "CallService", rename_and_fail)

    await enqueue_calls(server, "first")

    assert await server.fetch_one(select(User.full_name)) == "Sofia Lopez"


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(1, 30), (3, 120), (500, 3600)])
def test_retry_delay_doubles_up_to_an_hour(attempt_count, expected_seconds):
    assert calculate_retry_delay(attempt_count) == timedelta(seconds=expected_seconds)
