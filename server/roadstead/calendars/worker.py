"""Parses in a separate process and under limits: one recurrence rule can compute for hours."""

import signal
from datetime import date

import anyio
from anyio import to_process

from roadstead.calendars.parsing import CalendarError, ParsedCalendar, parse_calendar
from roadstead.core.errors import UnavailableError

MAX_PARSE_CPU_SECONDS = 10
# Includes the wait for a worker and its start, which depend on the server's load.
WORKER_TIMEOUT_SECONDS = 45


def interrupt_parsing(_signal_number: int, _frame: object) -> None:
    raise CalendarError("That calendar’s repeating events take too long to work out.")


def parse_within_cpu_limit(
    content: bytes, time_zone: str, today: date, cpu_seconds: float
) -> ParsedCalendar:
    signal.signal(signal.SIGVTALRM, interrupt_parsing)
    signal.setitimer(signal.ITIMER_VIRTUAL, cpu_seconds)
    try:
        return parse_calendar(content, time_zone, today)
    finally:
        signal.setitimer(signal.ITIMER_VIRTUAL, 0)


async def parse_in_worker(content: bytes, time_zone: str, today: date) -> ParsedCalendar:
    """Raise CalendarError for a calendar that needs too much CPU time, and a 503 when busy."""
    arguments = (content, time_zone, today, MAX_PARSE_CPU_SECONDS)
    try:
        with anyio.fail_after(WORKER_TIMEOUT_SECONDS):
            return await to_process.run_sync(parse_within_cpu_limit, *arguments, cancellable=True)
    except TimeoutError:
        message = "We’re too busy to read that calendar. Try again in a moment."
        raise UnavailableError("calendar_worker_busy", message) from None
