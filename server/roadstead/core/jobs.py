from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import Select

from roadstead.core.context import Context, Runtime

logger = structlog.get_logger()

MAX_ROWS_PER_RUN = 5000


@dataclass(frozen=True)
class Job:
    """A job with a `period` runs once in each period; one without runs at every scheduler tick."""

    name: str
    run: Callable[[Runtime], Awaitable[object]]
    period: timedelta | None = None


async def process_due_rows(
    runtime: Runtime,
    select_due_ids: Callable[[datetime], Select[UUID]],
    process: Callable[[Context, UUID], Awaitable[object]],
) -> None:
    """Call `process` for each due row in its own transaction, so that a failure delays one row.

    `process` must lock the row and check again that it is due: a request may have changed it.
    """
    async with runtime.begin() as context:
        statement = select_due_ids(context.now).limit(MAX_ROWS_PER_RUN)
        row_ids = list(await context.session.scalars(statement))
    for row_id in row_ids:
        try:
            async with runtime.begin() as context:
                await process(context, row_id)
        except Exception:
            logger.exception("job_row_failed", row_id=str(row_id))
