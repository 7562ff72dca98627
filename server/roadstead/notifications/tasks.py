from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, func, select

from roadstead.core.context import Context
from roadstead.core.mail import build_mail
from roadstead.models.notification import Notification, NotificationPreference
from roadstead.models.user import User
from roadstead.outbox.service import OutboxHandler, OutboxPayload

APP_URL_PREFIX = "roadstead://"
# Retries end here, so that an address that always bounces does not stay in the outbox.
MAX_DELIVERY_DELAY = timedelta(days=3)


class SendNotificationMail(OutboxPayload):
    notification_id: UUID


class SendNotificationPush(OutboxPayload):
    notification_id: UUID


def build_delivery_statement(
    address_column: SQLColumnExpression[str | None], channel_column: SQLColumnExpression[bool]
) -> Select[str | None, str, str, str]:
    """Select the address, title, body and link, unless the user turned the channel off."""
    return (
        select(address_column, Notification.title, Notification.body, Notification.link)
        .select_from(Notification)
        .join(User, User.id == Notification.user_id)
        .outerjoin(
            NotificationPreference,
            (NotificationPreference.user_id == User.id)
            & (NotificationPreference.category == Notification.category),
        )
        .where(
            Notification.id == bindparam("notification_id"),
            Notification.created_at > bindparam("created_after"),
            address_column.is_not(None),
            func.coalesce(channel_column, True),
        )
    )


SELECT_MAIL = build_delivery_statement(User.email, NotificationPreference.email)
SELECT_PUSH = build_delivery_statement(User.push_token, NotificationPreference.push)


def build_delivery_parameters(context: Context, notification_id: UUID) -> dict[str, object]:
    return {"notification_id": notification_id, "created_after": context.now - MAX_DELIVERY_DELAY}


async def send_mail(context: Context, payload: SendNotificationMail, _idempotency_key: str) -> None:
    parameters = build_delivery_parameters(context, payload.notification_id)
    if row := (await context.session.execute(SELECT_MAIL, parameters)).first():
        url = f"{context.settings.public_url}/open/{row.link}"
        await context.adapters.mail.send_mail(build_mail(row.email, row.title, row.body, url=url))


async def send_push(context: Context, payload: SendNotificationPush, _idempotency_key: str) -> None:
    parameters = build_delivery_parameters(context, payload.notification_id)
    row = (await context.session.execute(SELECT_PUSH, parameters)).first()
    if row and context.adapters.push:
        link = APP_URL_PREFIX + row.link
        await context.adapters.push.send_push(row.push_token, row.title, row.body, link)


OUTBOX_HANDLERS = [
    OutboxHandler(SendNotificationMail, send_mail),
    OutboxHandler(SendNotificationPush, send_push),
]
