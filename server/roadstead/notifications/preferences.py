from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from roadstead.core.context import Context
from roadstead.models.notification import NotificationCategory, NotificationPreference
from roadstead.models.user import User
from roadstead.notifications.schemas import CategoryChannels, ChannelChoice, NotificationSettings


async def load_notification_settings(context: Context, user: User) -> NotificationSettings:
    preferences = await context.session.scalars(
        select(NotificationPreference).where(NotificationPreference.user_id == user.id)
    )
    channels = {
        category: CategoryChannels(category=category, email=True, push=True)
        for category in NotificationCategory
    }
    channels.update({row.category: CategoryChannels.model_validate(row) for row in preferences})
    return NotificationSettings(
        email_available=user.email is not None,
        push_available=context.adapters.push is not None,
        categories=list(channels.values()),
    )


async def save_channels(
    context: Context, user_id: UUID, category: NotificationCategory, choice: ChannelChoice
) -> None:
    values = choice.model_dump()
    await context.session.execute(
        insert(NotificationPreference)
        .values(user_id=user_id, category=category, **values)
        .on_conflict_do_update(index_elements=["user_id", "category"], set_=values)
    )
