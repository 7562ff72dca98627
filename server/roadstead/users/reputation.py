from uuid import UUID

from sqlalchemy import update

from roadstead.core.context import Context
from roadstead.models.user import Role, User


async def record_rating(context: Context, user_id: UUID, role: Role, stars: int) -> None:
    """Count a published review of the user in `role`."""
    if role == Role.OWNER:
        rating_sum, rating_count = User.owner_rating_sum, User.owner_rating_count
    else:
        rating_sum, rating_count = User.renter_rating_sum, User.renter_rating_count
    increments = {rating_sum: rating_sum + stars, rating_count: rating_count + 1}
    await context.session.execute(update(User).where(User.id == user_id).values(increments))


async def record_completed_trip(context: Context, renter_id: UUID, owner_id: UUID) -> None:
    trip_counts = {renter_id: User.renter_trip_count, owner_id: User.owner_trip_count}
    # In id order: two users who rent from each other would otherwise deadlock.
    for user_id in sorted(trip_counts):
        increment = {trip_counts[user_id]: trip_counts[user_id] + 1}
        await context.session.execute(update(User).where(User.id == user_id).values(increment))
