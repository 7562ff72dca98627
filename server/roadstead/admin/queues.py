"""The queues of work. The home page, the navigation and each queue's list are built from QUEUES."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    null,
    select,
)

from roadstead.admin.labels import get_label
from roadstead.admin.payment_operations import IS_FAILED_PAYMENT_TASK, OPERATION_LABELS
from roadstead.core.context import Context
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.core.sql import inline_constant
from roadstead.models.booking import Booking
from roadstead.models.dispute import Dispute, DisputeReason
from roadstead.models.listing import Listing, ListingState
from roadstead.models.outbox import OutboxTask
from roadstead.models.user import Licence, LicenceKind, LicenceStatus, User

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
    # Selects an item's id, title, detail and thumbnail id (or null).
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


def select_label(column: SQLColumnExpression[str], values: list[str]) -> ColumnElement[str]:
    return case({value: get_label(value) for value in values}, value=cast(column, Text))


QUEUES = [
    Queue(
        name="listings",
        title="Listing review",
        icon="key",
        empty_text="No listings are waiting for review.",
        item_directory="listings",
        item_statement=select(
            Listing.id,
            Listing.title,
            func.concat_ws(" · ", Listing.place_label, User.full_name),
            Listing.photo_ids[1],
        ).join(User, User.id == Listing.owner_id),
        is_waiting=Listing.state == ListingState.PENDING_REVIEW,
        time_column=Listing.submitted_at,
        id_column=Listing.id,
    ),
    Queue(
        name="licences",
        title="Licence review",
        icon="licence",
        empty_text="No licences are waiting for review.",
        item_directory="licences",
        item_statement=select(
            Licence.id,
            func.coalesce(User.full_name, "New member"),
            select_label(Licence.kind, list(LicenceKind)),
            null(),
        ).join(User, User.id == Licence.user_id),
        is_waiting=Licence.status == LicenceStatus.PENDING,
        time_column=Licence.submitted_at,
        id_column=Licence.id,
    ),
    Queue(
        name="disputes",
        title="Disputes",
        icon="scales",
        empty_text="No disputes are open.",
        item_directory="disputes",
        item_statement=select(
            Booking.id,
            Booking.listing_title,
            func.concat_ws(
                " · ",
                select_label(Dispute.reason, list(DisputeReason)),
                case((Dispute.answered_at.is_not(None), "Both sides heard")),
            ),
            Booking.cover_image_id,
        ).join(Dispute, Dispute.booking_id == Booking.id),
        is_waiting=Dispute.decided_at.is_(None),
        time_column=Dispute.created_at,
        id_column=Dispute.id,
    ),
    Queue(
        name="payments",
        title="Failed payments",
        icon="card-alert",
        empty_text="No payment operations have failed.",
        item_directory="payments",
        item_statement=select(
            OutboxTask.id,
            case(OPERATION_LABELS, value=OutboxTask.name),
            func.concat("Failed attempts: ", OutboxTask.attempt_count),
            null(),
        ),
        is_waiting=IS_FAILED_PAYMENT_TASK,
        time_column=OutboxTask.created_at,
        id_column=OutboxTask.id,
    ),
]


async def fetch_queue_page(
    context: Context, queue: Queue, page: PageParameters
) -> tuple[list[QueueItem], str | None]:
    """Return the waiting items, oldest first, and the next cursor."""
    statement = queue.item_statement.add_columns(queue.time_column).where(queue.is_waiting)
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
