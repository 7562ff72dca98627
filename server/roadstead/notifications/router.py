from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import RedirectResponse

from roadstead.auth.dependencies import SessionUser
from roadstead.core.context import RequestContext
from roadstead.core.pagination import PageQuery
from roadstead.models.notification import NotificationCategory
from roadstead.notifications import feed, preferences
from roadstead.notifications.schemas import (
    ChannelChoice,
    NotificationItem,
    NotificationPage,
    NotificationSettings,
    ReadNotificationsRequest,
    UnreadNotificationCount,
)
from roadstead.notifications.tasks import APP_URL_PREFIX

router = APIRouter()


@router.get("/notifications", tags=["Notifications"])
async def list_notifications(
    context: RequestContext, user: SessionUser, page: PageQuery
) -> NotificationPage:
    return await feed.load_page(context, user.id, page)


@router.get("/notifications/unread-count", tags=["Notifications"])
async def count_unread_notifications(
    context: RequestContext, user: SessionUser
) -> UnreadNotificationCount:
    return UnreadNotificationCount(count=await feed.count_unread(context, user.id))


@router.post("/notifications/read", tags=["Notifications"], status_code=204)
async def mark_notifications_read(
    context: RequestContext, user: SessionUser, body: ReadNotificationsRequest
) -> None:
    await feed.mark_read(context, user.id, body.notification_id)


@router.get("/notifications/{notification_id}", tags=["Notifications"])
async def get_notification(
    context: RequestContext, user: SessionUser, notification_id: UUID
) -> NotificationItem:
    return await feed.load_item(context, user.id, notification_id)


@router.get("/me/notification-settings", tags=["NotificationSettings"])
async def get_notification_settings(
    context: RequestContext, user: SessionUser
) -> NotificationSettings:
    return await preferences.load_notification_settings(context, user)


@router.put("/me/notification-settings/{category}", tags=["NotificationSettings"])
async def update_notification_settings(
    context: RequestContext, user: SessionUser, category: NotificationCategory, body: ChannelChoice
) -> NotificationSettings:
    await preferences.save_channels(context, user.id, category, body)
    return await preferences.load_notification_settings(context, user)


@router.get("/open/{link:path}", include_in_schema=False)
async def open_app_link(request: Request, link: str) -> RedirectResponse:
    """Mail clients strip links with a custom scheme, so mail links here."""
    query = f"?{request.url.query}" if request.url.query else ""
    return RedirectResponse(APP_URL_PREFIX + link + query)
