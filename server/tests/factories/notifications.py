from roadstead.models.notification import NotificationCategory
from roadstead.notifications.service import NotificationContent, create_notification


async def notify_user(server, user, title="New request", body="Sam wants your car."):
    content = NotificationContent(NotificationCategory.BOOKINGS, title, body, "trips/42")
    async with server.runtime.begin() as context:
        await create_notification(context, user.id, content)
