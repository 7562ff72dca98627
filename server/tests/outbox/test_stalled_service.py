import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from roadstead.models.outbox import OutboxTask
from roadstead.outbox.runner import run_due_tasks
from roadstead.outbox.service import OutboxPayload, enqueue_task

# More than a process runs at once.
BACKLOG_SIZE = 20


class SendMail(OutboxPayload):
    pass


class SendRefund(OutboxPayload):
    pass


async def enqueue_due_tasks(server, *payloads):
    async with server.runtime.begin() as context:
        for payload in payloads:
            await enqueue_task(context, payload, run_at=context.now)


@pytest.fixture
async def refund_sent(server, monkeypatch):
    """Mail never answers, and has a backlog. The event is set once a refund is sent."""
    refund_sent = asyncio.Event()

    async def stall_mail(*_arguments):
        await asyncio.Event().wait()

    async def send_refund(*_arguments):
        refund_sent.set()

    monkeypatch.setitem(server.runtime.task_runners, "SendMail", stall_mail)
    monkeypatch.setitem(server.runtime.task_runners, "SendRefund", send_refund)
    await enqueue_due_tasks(server, *[SendMail()] * BACKLOG_SIZE)
    return refund_sent


async def test_stalled_mail_does_not_delay_a_refund(server, refund_sent):
    server.clock.advance(timedelta(seconds=1))
    await enqueue_due_tasks(server, SendRefund())

    async with asyncio.TaskGroup() as tasks:
        job = tasks.create_task(run_due_tasks(server.runtime))
        is_sent = await asyncio.wait_for(refund_sent.wait(), 10)
        job.cancel()

    assert is_sent


@pytest.mark.usefixtures("refund_sent")
async def test_job_leaves_a_stalled_backlog_to_the_next_tick(server):
    server.runtime.settings.job_interval_seconds = 0.05
    server.runtime.settings.outbox_timeout_seconds = 0.2

    await run_due_tasks(server.runtime)

    attempted = select(OutboxTask.name).where(OutboxTask.attempt_count > 0)
    assert await server.fetch_all(attempted) == ["SendMail"]
