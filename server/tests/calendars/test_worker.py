from datetime import date

import pytest

from roadstead.calendars import worker
from roadstead.calendars.parsing import CalendarError
from tests.factories.calendars import build_all_day_event, build_calendar, build_event, import_file

TODAY = date(2027, 3, 1)
JUNE_STAY = build_calendar(build_all_day_event("20270624", "20270628"))


async def test_runaway_recurrence_is_stopped(monkeypatch):
    monkeypatch.setattr(worker, "MAX_PARSE_CPU_SECONDS", 1)
    content = build_calendar(build_event("DTSTART:19700101T000000Z", "RRULE:FREQ=SECONDLY"))

    with pytest.raises(CalendarError, match="too long"):
        await worker.parse_in_worker(content.encode(), "UTC", TODAY)


async def test_busy_server_does_not_blame_the_calendar(monkeypatch, owner, listing):
    monkeypatch.setattr(worker, "WORKER_TIMEOUT_SECONDS", 0)

    response = await import_file(owner, listing, JUNE_STAY)

    assert (response.status_code, response.json()["code"]) == (503, "calendar_worker_busy")
