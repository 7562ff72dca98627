from datetime import datetime
from uuid import UUID

from sqlalchemy import Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, Entity


class OutboxTask(Entity):
    """A call to an outside service that has not succeeded yet. `id` is its idempotency key."""

    __tablename__ = "outbox_tasks"
    __table_args__ = (Index(None, "ordering_key", "sequence_number"),)

    name: Mapped[str]
    payload: Mapped[object] = mapped_column(JSONB)
    # Tasks with the same key run in `sequence_number` order, and wait for an earlier failed one.
    ordering_key: Mapped[UUID | None]
    sequence_number: Mapped[int] = mapped_column(Identity())
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    created_at: Mapped[datetime]
    run_at: Mapped[datetime] = mapped_column(index=True)


class JobRun(Base):
    __tablename__ = "job_runs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    # The number of the job's periods since the Unix epoch; 0 for a job without a period.
    period: Mapped[int] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime | None]
