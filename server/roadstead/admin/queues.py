"""What a queue of work is, and how it is listed and counted."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select

from roadstead.core.context import Context
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.core.sql import inline_constant

# Counting stops here, so that the home page costs the same however long a queue gets.
MAX_COUNTED_ITEMS = 999


@dataclass(frozen=True)
class QueueItem:
    path: str
    title: str
    detail: str
    image_id: UUID | None
    waiting_since: datetime


@dataclass(frozen=True)
class Queue:
    # The list is at /admin/queues/<name>.
    name: str
    title: str
    # A key of templates/parts/icons.html.
    icon: str
    empty_text: str
    # An item's page is at /admin/<item_directory>/<the id that `item_statement` selects>.
    item_directory: str
    # Selects an item's id, title, detail and thumbnail id (or null). It may bind `now`.
    item_statement: Select[*tuple[object, ...]]
    # These three are over one table, and match a partial index on (time, id).
    is_waiting: ColumnElement[bool]
    time_column: SQLColumnExpression[datetime] | SQLColumnExpression[datetime | None]
    id_column: SQLColumnExpression[UUID]


@dataclass(frozen=True)
class QueueSummary:
    queue: Queue
    count_text: str
    oldest_item: QueueItem | None


async def fetch_queue_page(
    context: Context, queue: Queue, page: PageParameters
) -> tuple[list[QueueItem], str | None]:
    """Return the waiting items, oldest first, and the next cursor."""
    statement = queue.item_statement.add_columns(queue.time_column).where(queue.is_waiting)
    statement = statement.params(now=context.now)
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, queue.time_column, queue.id_column, page, ascending=True
    )
    items = [QueueItem(f"/admin/{queue.item_directory}/{row[0]}", *row[1:]) for row in rows]
    return items, next_cursor


async def summarize_queue(context: Context, queue: Queue) -> QueueSummary:
    waiting_rows = (
        select(queue.id_column)
        .where(queue.is_waiting)
        .limit(inline_constant(MAX_COUNTED_ITEMS + 1))
        .subquery()
    )
    count = (await context.session.scalars(select(func.count()).select_from(waiting_rows))).one()
    items, _ = await fetch_queue_page(context, queue, PageParameters(limit=1))
    count_text = f"{MAX_COUNTED_ITEMS}+" if count > MAX_COUNTED_ITEMS else str(count)
    return QueueSummary(queue, count_text, items[0] if items else None)
