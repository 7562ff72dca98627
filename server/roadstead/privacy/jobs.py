from sqlalchemy import select

from roadstead.core.context import Runtime
from roadstead.core.jobs import Job, process_due_rows
from roadstead.models.user import User
from roadstead.privacy.deletion import CLOSURE_JOB_PERIOD, advance_deletion
from roadstead.privacy.status import IS_DELETION_PENDING

# Open accounts first: closed ones with unpaid money can stay in the list indefinitely.
SELECT_PENDING_IDS = (
    select(User.id)
    .where(IS_DELETION_PENDING)
    .order_by(User.closed_at.is_not(None), User.deletion_requested_at)
)


async def advance_deletions(runtime: Runtime) -> None:
    await process_due_rows(runtime, lambda _now: SELECT_PENDING_IDS, advance_deletion)


JOBS = [Job("advance_deletions", advance_deletions, period=CLOSURE_JOB_PERIOD)]
