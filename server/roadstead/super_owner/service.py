from fractions import Fraction
from uuid import UUID

from sqlalchemy import func, select, update

from roadstead.core.context import Context, Runtime
from roadstead.models.user import User
from roadstead.outbox.service import enqueue_task
from roadstead.super_owner import rule
from roadstead.super_owner.figures import IS_OWNER, fetch_owner_figures
from roadstead.super_owner.schemas import SuperOwnerCriterion, SuperOwnerProgress
from roadstead.super_owner.tasks import AnnounceSuperOwnerStatus

BATCH_SIZE = 1000
# An administrator can start a run during the daily one, and both would announce the same change.
LOCK_BATCH = select(func.pg_advisory_xact_lock(func.hashtext("recalculate_super_owners")))


def convert_to_float(value: Fraction | int | None) -> float | None:
    return None if value is None else float(value)


async def recalculate_batch(context: Context, after_id: UUID) -> UUID | None:
    """Recalculate the next owners in id order. Return the last id, or None when none was left."""
    await context.session.execute(LOCK_BATCH)
    statement = (
        select(User.id, User.super_owner, User.answer_rate)
        .where(User.id > after_id, IS_OWNER)
        .order_by(User.id)
        .limit(BATCH_SIZE)
    )
    owners = (await context.session.execute(statement)).all()
    figures = await fetch_owner_figures(context, [owner.id for owner in owners])
    changes = []
    for owner_id, was_super_owner, previous_answer_rate in owners:
        qualifies = figures[owner_id].qualifies
        answer_rate = convert_to_float(figures[owner_id].answer_rate)
        if (qualifies, answer_rate) != (was_super_owner, previous_answer_rate):
            changes.append({"id": owner_id, "super_owner": qualifies, "answer_rate": answer_rate})
        if qualifies != was_super_owner:
            # With `run_at`, the outbox job sends the notification and this job does not wait.
            payload = AnnounceSuperOwnerStatus(owner_id=owner_id, is_granted=qualifies)
            await enqueue_task(context, payload, run_at=context.now)
    if changes:
        await context.session.execute(update(User), changes)
    return owners[-1].id if owners else None


async def recalculate_super_owners(runtime: Runtime) -> None:
    """Grant and revoke the status. A transaction per batch keeps the users' row locks short."""
    last_id: UUID | None = UUID(int=0)
    while last_id is not None:
        async with runtime.begin() as context:
            last_id = await recalculate_batch(context, last_id)


def build_criterion(
    value: Fraction | int | None, threshold: Fraction | int, is_met: bool
) -> SuperOwnerCriterion:
    return SuperOwnerCriterion(
        value=convert_to_float(value), threshold=float(threshold), is_met=is_met
    )


def build_progress(owner: User, figures: rule.OwnerFigures) -> SuperOwnerProgress:
    return SuperOwnerProgress(
        super_owner=owner.super_owner,
        qualifies=figures.qualifies,
        trips=build_criterion(figures.trip_count, rule.MIN_TRIP_COUNT, figures.meets_trip_count),
        rating=build_criterion(figures.rating, rule.MIN_RATING, figures.meets_rating),
        cancellation_rate=build_criterion(
            figures.cancellation_rate, rule.CANCELLATION_RATE_LIMIT, figures.meets_cancellation_rate
        ),
        answer_rate=build_criterion(
            figures.answer_rate, rule.MIN_ANSWER_RATE, figures.meets_answer_rate
        ),
    )


async def list_progress(context: Context, owners: list[User]) -> list[SuperOwnerProgress]:
    """Return the current figures of each of `owners`, in the same order."""
    figures = await fetch_owner_figures(context, [owner.id for owner in owners])
    return [build_progress(owner, figures[owner.id]) for owner in owners]
