from uuid import UUID

from roadstead.core.context import Context
from roadstead.models.notification import NotificationCategory
from roadstead.notifications.service import NotificationContent, create_notification
from roadstead.outbox.service import OutboxHandler, OutboxPayload

GRANTED_CONTENT = NotificationContent(
    NotificationCategory.LISTINGS,
    "You’re a super owner",
    "The badge now shows on all your listings. Thank you for looking after your renters.",
    "profile",
)
REVOKED_CONTENT = NotificationContent(
    NotificationCategory.LISTINGS,
    "Your super owner badge has been removed",
    "Your profile shows what is missing. The badge returns once you meet every rule again.",
    "profile",
)


class AnnounceSuperOwnerStatus(OutboxPayload):
    owner_id: UUID
    is_granted: bool


async def announce_status(context: Context, payload: AnnounceSuperOwnerStatus, _key: str) -> None:
    content = GRANTED_CONTENT if payload.is_granted else REVOKED_CONTENT
    await create_notification(context, payload.owner_id, content)


OUTBOX_HANDLERS = [OutboxHandler(AnnounceSuperOwnerStatus, announce_status)]
