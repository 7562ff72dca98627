"""The list behind the bell."""

from uuid import UUID

from sqlalchemy import func, select, update

from roadstead.core.context import Context
from roadstead.core.errors import NotFoundError
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.models.notification import Notification
from roadstead.notifications.schemas import NotificationItem, NotificationPage

MAX_UNREAD_COUNT = 100


async def load_page(context: Context, user_id: UUID, page: PageParameters) -> NotificationPage:
    statement = select(Notification).where(Notification.user_id == user_id)
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, Notification.created_at, Notification.id, page
    )
    items = [NotificationItem.model_validate(notification) for (notification,) in rows]
    return NotificationPage(items=items, next_cursor=next_cursor)


async def load_item(context: Context, user_id: UUID, notification_id: UUID) -> NotificationItem:
    notification = await context.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("notification_not_found", "This notification is no longer available.")
    return NotificationItem.model_validate(notification)


async def count_unread(context: Context, user_id: UUID) -> int:
    unread = (
        select(Notification.id)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    return await context.session.scalar(select(func.count()).select_from(unread.subquery())) or 0


async def mark_read(context: Context, user_id: UUID, notification_id: UUID | None) -> None:
    statement = update(Notification).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    await context.session.execute(statement.values(read_at=context.now))
