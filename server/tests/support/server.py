from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev.clock import MovableClock
from dev.gateway import StandInGateway
from dev.messages import RecordingSender
from roadstead.app import run_due_jobs
from roadstead.core.context import Runtime

START_TIME = datetime(2027, 3, 1, 12, tzinfo=UTC)


class FrozenClock:
    def get_current_time(self):
        return START_TIME


@dataclass
class Server:
    """The app on a clean database. A response arrives after its outbox tasks have run."""

    app: FastAPI
    runtime: Runtime
    clock: MovableClock
    gateway: StandInGateway
    # Records mail, SMS and push.
    mail: RecordingSender

    def __post_init__(self):
        self.client = self.create_client()

    def create_client(self, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        base_url = self.runtime.settings.public_url
        return AsyncClient(transport=ASGITransport(self.app), base_url=base_url, headers=headers)

    async def run_jobs(self):
        await run_due_jobs(self.runtime)

    async def advance_clock(self, **duration):
        """Move the clock by `timedelta(**duration)`, then run the due jobs."""
        self.clock.advance(timedelta(**duration))
        await self.run_jobs()

    async def fetch_all(self, statement):
        async with self.runtime.begin() as context:
            return list(await context.session.scalars(statement))

    async def fetch_one(self, statement):
        (value,) = await self.fetch_all(statement)
        return value

    async def execute(self, statement):
        async with self.runtime.begin() as context:
            await context.session.execute(statement)
