from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roadstead.core.schemas import ApiModel, limit_text


class SubscriptionRequest(ApiModel):
    url: Annotated[str, limit_text(2000, min_length=1)]


class ImportedCalendar(ApiModel):
    id: UUID
    name: str = Field(description="The file's name, or the link's host.")
    is_subscription: bool
    synced_at: datetime | None
    last_error: str | None = Field(description="Why the latest fetch failed. The blocks stay.")
    is_stale: bool = Field(description="While true, instant book turns into requests.")
    block_count: int


class CalendarConflict(ApiModel):
    """A confirmed trip on dates that an imported calendar blocks."""

    booking_id: UUID
    start_date: date
    end_date: date
    calendar_name: str


class CalendarSync(ApiModel):
    calendars: list[ImportedCalendar]
    conflicts: list[CalendarConflict]
    export_url: str | None
