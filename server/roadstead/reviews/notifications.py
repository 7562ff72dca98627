from roadstead.bookings.notifications import notify_party
from roadstead.core.context import Context
from roadstead.core.dates import format_local_time
from roadstead.models.booking import Booking
from roadstead.models.notification import NotificationCategory
from roadstead.models.review import Review
from roadstead.users.service import get_user

CATEGORY = NotificationCategory.REVIEWS


async def notify_hidden_review(context: Context, booking: Booking, review: Review) -> None:
    author = await get_user(context, review.author_id)
    deadline = format_local_time(review.publish_deadline, booking.time_zone)
    message = f"Write yours by {deadline}, and you’ll both see them straight away."
    title = f"{author.first_name} reviewed you"
    await notify_party(context, booking, review.target_user_id, CATEGORY, title, message)


async def notify_published_review(context: Context, booking: Booking, review: Review) -> None:
    author = await get_user(context, review.author_id)
    title = f"{author.first_name}’s review is published"
    message = f"You got {review.stars} out of 5 stars."
    await notify_party(context, booking, review.target_user_id, CATEGORY, title, message)
