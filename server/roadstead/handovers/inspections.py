from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from roadstead.core.context import Context
from roadstead.models.inspection import Inspection, InspectionStage

# Short, so that damage from the trip cannot be recorded as present at check-in.
PHOTO_WINDOW = timedelta(hours=24)

Inspections = dict[InspectionStage, Inspection]


async def get_inspections(context: Context, booking_id: UUID) -> Inspections:
    statement = select(Inspection).where(Inspection.booking_id == booking_id)
    return {inspection.stage: inspection for inspection in await context.session.scalars(statement)}


def get_open_stage(inspections: Inspections, now: datetime) -> InspectionStage | None:
    """Return the stage that still takes photos: the latest one, within `PHOTO_WINDOW`."""
    latest = inspections.get(InspectionStage.CHECK_OUT) or inspections.get(InspectionStage.CHECK_IN)
    return latest.stage if latest and now < latest.created_at + PHOTO_WINDOW else None
