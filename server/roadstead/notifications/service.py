from dataclasses import asdict, dataclass
from uuid import UUID, uuid4

from roadstead.core.context import Context
from roadstead.models.notification import Notification, NotificationCategory
from roadstead.models.user import User
from roadstead.notifications.tasks import SendNotificationMail, SendNotificationPush
from roadstead.outbox.service import enqueue_task
from roadstead.realtime.schemas import NotificationCreated
from roadstead.realtime.service import publish_event


@dataclass(frozen=True)
class NotificationContent:
    category: NotificationCategory
    title: str
    body: str
    # The app path that a tap opens, such as "trips/<id>".
    link: str
    # The other user whose name or listing the text mentions.
    actor_id: UUID | None = None


async def create_notification(
    context: Context, user_id: UUID, content: NotificationContent
) -> None:
    """Add to the user's list, and send by mail and push as their settings allow."""
    user = await context.session.get_one(User, user_id)
    notification_id = uuid4()
    context.session.add(
        Notification(id=notification_id, user_id=user_id, created_at=context.now, **asdict(content))
    )
    if user.push_token and context.adapters.push:
        await enqueue_task(context, SendNotificationPush(notification_id=notification_id))
    if user.email:
        await enqueue_task(context, SendNotificationMail(notification_id=notification_id))
    await publish_event(context, [user_id], NotificationCreated(notification_id=notification_id))
