from datetime import timedelta
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select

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


async def find_delivery(
    context: Context,
    notification_id: UUID,
    address_column: SQLColumnExpression[str | None],
    channel_column: SQLColumnExpression[bool],
) -> tuple[Notification | None, str | None]:
    """Return the notification and its user's address, unless the user turned the channel off."""
    result = await context.session.execute(
        select(Notification, address_column)
        .join(User, User.id == Notification.user_id)
        .outerjoin(
            NotificationPreference,
            (NotificationPreference.user_id == User.id)
            & (NotificationPreference.category == Notification.category),
        )
        .where(
            Notification.id == notification_id,
            Notification.created_at > context.now - MAX_DELIVERY_DELAY,
            func.coalesce(channel_column, True),
        )
    )
    notification, address = result.first() or (None, None)
    return notification, address


async def send_mail(context: Context, payload: SendNotificationMail, _idempotency_key: str) -> None:
    notification, email = await find_delivery(
        context, payload.notification_id, User.email, NotificationPreference.email
    )
    if notification and email:
        url = f"{context.settings.public_url}/open/{notification.link}"
        mail = build_mail(email, notification.title, notification.body, url=url)
        await context.adapters.mail.send_mail(mail)


async def send_push(context: Context, payload: SendNotificationPush, _idempotency_key: str) -> None:
    notification, token = await find_delivery(
        context, payload.notification_id, User.push_token, NotificationPreference.push
    )
    if notification and token and context.adapters.push:
        link = APP_URL_PREFIX + notification.link
        await context.adapters.push.send_push(token, notification.title, notification.body, link)


OUTBOX_HANDLERS = [
    OutboxHandler(SendNotificationMail, send_mail),
    OutboxHandler(SendNotificationPush, send_push),
]
