from datetime import datetime
from uuid import UUID

from pydantic import Field

from roadstead.core.pagination import Page
from roadstead.core.schemas import ApiModel
from roadstead.models.notification import NotificationCategory


class NotificationItem(ApiModel):
    id: UUID
    category: NotificationCategory
    title: str
    body: str
    link: str = Field(description="The app path that a tap opens, such as trips/<id>.")
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationItem]):
    pass


class UnreadNotificationCount(ApiModel):
    count: int = Field(description="Capped at 100.")


class ReadNotificationsRequest(ApiModel):
    notification_id: UUID | None = Field(default=None, description="Omit it to mark all as read.")


class ChannelChoice(ApiModel):
    email: bool
    push: bool


class CategoryChannels(ChannelChoice):
    category: NotificationCategory


class NotificationSettings(ApiModel):
    email_available: bool = Field(description="False for an account that signs in by phone.")
    push_available: bool = Field(description="False when the server has no push adapter.")
    categories: list[CategoryChannels]
