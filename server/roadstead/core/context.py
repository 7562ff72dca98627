import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import BackgroundTasks, Depends
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from roadstead.core.adapters import Adapters
from roadstead.core.database import create_autocommit_engine, create_engine
from roadstead.core.direct_pool import DirectPool
from roadstead.core.settings import Settings

logger = structlog.get_logger()

Callback = Callable[[], Awaitable[object]]
# Takes the context, the task's JSON payload and its idempotency key.
TaskRunner = Callable[["Context", object, str], Awaitable[None]]


class Runtime:
    """What one process shares between its requests and jobs."""

    def __init__(
        self, settings: Settings, adapters: Adapters, task_runners: Mapping[str, TaskRunner]
    ) -> None:
        self.settings = settings
        self.adapters = adapters
        self.task_runners = task_runners
        # A call to an outside service holds a database connection. These limits leave connections
        # for other requests, and for other kinds of task, while one service is slow.
        pool_size = settings.database_pool_size
        self.gateway_request_semaphore = asyncio.Semaphore(max(1, pool_size // 3))
        self.task_semaphore = asyncio.Semaphore(max(1, pool_size // 4))
        self.semaphores_by_task_name: defaultdict[str, asyncio.Semaphore] = defaultdict(
            lambda: asyncio.Semaphore(max(1, pool_size // 8))
        )
        self.engine = create_engine(settings)
        self.autocommit_engine = create_autocommit_engine(settings)
        self.direct_pool = DirectPool(settings)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    def create_context(self, session: AsyncSession) -> "Context":
        now = self.adapters.clock.get_current_time()
        return Context(self, session, self.settings, self.adapters, now)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator["Context"]:
        """Open a transaction outside a request. It commits unless the block raises."""
        async with self.create_session() as session:
            context = self.create_context(session)
            yield context
            await session.commit()
        await context.run_callbacks()

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
        await self.direct_pool.close()


@dataclass(frozen=True)
class Context:
    """One transaction, and the instant `now` at which all of it counts as happening."""

    runtime: Runtime
    session: AsyncSession
    settings: Settings
    adapters: Adapters
    now: datetime
    callbacks: list[Callback] = field(default_factory=list)
    # Of the outbox tasks that `callbacks` will run.
    started_ordering_keys: set[UUID] = field(default_factory=set)
    retained_rows: list[object] = field(default_factory=list)

    def retain_row(self, row: object) -> None:
        """The identity map holds rows weakly. Retained, `row` spares `session.get` a query."""
        self.retained_rows.append(row)

    def call_after_commit(self, callback: Callback) -> None:
        self.callbacks.append(callback)

    async def run_callbacks(self) -> None:
        """Run each callback. The transaction has committed, so a failure is only logged."""
        for callback in self.callbacks:
            try:
                await callback()
            except Exception:
                logger.exception("after_commit_callback_failed")


def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def open_request_context(
    connection: HTTPConnection, background_tasks: BackgroundTasks
) -> AsyncIterator[Context]:
    runtime = get_runtime(connection)
    session = runtime.create_session()
    context = runtime.create_context(session)
    try:
        yield context
        await session.commit()
    finally:
        await session.close()
    if context.callbacks:
        background_tasks.add_task(context.run_callbacks)


# With the default scope, the commit would follow the response and its failure would read as 200.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
