from roadstead.bookings.notifications import describe_trip
from roadstead.core.context import Context
from roadstead.core.dates import format_local_time
from roadstead.models.booking import Booking
from roadstead.models.notification import NotificationCategory
from roadstead.models.review import Review
from roadstead.notifications.service import NotificationContent, create_notification
from roadstead.users.service import get_user


async def notify_target(
    context: Context, booking: Booking, review: Review, title: str, message: str
) -> None:
    content = NotificationContent(
        category=NotificationCategory.REVIEWS,
        title=title,
        body=f"{describe_trip(booking)}. {message}",
        link=f"trips/{booking.id}",
        actor_id=review.author_id,
    )
    await create_notification(context, review.target_user_id, content)


async def notify_hidden_review(context: Context, booking: Booking, review: Review) -> None:
    author = await get_user(context, review.author_id)
    deadline = format_local_time(review.publish_deadline, booking.time_zone)
    message = f"Write yours by {deadline}, and you’ll both see them straight away."
    await notify_target(context, booking, review, f"{author.first_name} reviewed you", message)


async def notify_published_review(context: Context, booking: Booking, review: Review) -> None:
    author = await get_user(context, review.author_id)
    title = f"{author.first_name}’s review is published"
    await notify_target(context, booking, review, title, f"You got {review.stars} out of 5 stars.")
