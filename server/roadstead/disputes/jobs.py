from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from roadstead.bookings.deadlines import HANDOVER_GRACE_PERIOD
from roadstead.core.context import Runtime
from roadstead.core.jobs import Job, process_due_rows
from roadstead.disputes.service import open_no_show_dispute
from roadstead.models.booking import Booking, BookingState


def select_no_shows(now: datetime) -> Select[UUID]:
    return select(Booking.id).where(
        Booking.ended_at.is_(None),
        Booking.due_back_at <= now - HANDOVER_GRACE_PERIOD,
        Booking.state == BookingState.CONFIRMED,
    )


async def dispute_no_shows(runtime: Runtime) -> None:
    await process_due_rows(runtime, select_no_shows, open_no_show_dispute)


JOBS = [Job("dispute_no_shows", dispute_no_shows)]
