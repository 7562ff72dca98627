from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from roadstead.core.context import Runtime
from roadstead.core.jobs import Job, process_due_rows
from roadstead.models.review import Review
from roadstead.reviews.service import publish_hidden_reviews


def select_due_bookings(now: datetime) -> Select[UUID]:
    return select(Review.booking_id).where(
        Review.published_at.is_(None), Review.publish_deadline <= now
    )


async def publish_due_reviews(runtime: Runtime) -> None:
    await process_due_rows(runtime, select_due_bookings, publish_hidden_reviews)


JOBS = [Job("publish_due_reviews", publish_due_reviews)]
