"""Reads the dates that an iCal document blocks."""

import codecs
import hashlib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import icalendar
import recurring_ical_events

from roadstead.core.dates import ONE_DAY

MAX_CALENDAR_MEGABYTES = 2
MAX_CALENDAR_BYTES = MAX_CALENDAR_MEGABYTES * 1024 * 1024
TOO_LARGE_MESSAGE = f"That calendar is too large. The limit is {MAX_CALENDAR_MEGABYTES} MB."
MAX_OCCURRENCES = 5000
IMPORT_WINDOW = timedelta(days=3 * 365)
# zoneinfo raises OSError for a TZID that names a directory, such as "Europe".
PARSER_ERRORS = (ValueError, KeyError, TypeError, AttributeError, OverflowError, OSError)

# The first and the last blocked date.
DateRange = tuple[date, date]


class CalendarError(Exception):
    """The calendar cannot be fetched or read. The message is in the owner's words."""


@dataclass(frozen=True)
class ParsedCalendar:
    source_key: str
    ranges: list[DateRange]


def is_blocking(event: icalendar.Component) -> bool:
    is_cancelled = str(event.get("STATUS", "")).upper() == "CANCELLED"
    return not is_cancelled and str(event.get("TRANSP", "")).upper() != "TRANSPARENT"


def convert_to_local_time(value: date, zone: ZoneInfo) -> datetime:
    """Return a naive local time. Dates and floating times already count as local."""
    if not isinstance(value, datetime):
        return datetime.combine(value, datetime.min.time())
    return value.astimezone(zone).replace(tzinfo=None) if value.tzinfo else value


def get_event_range(event: icalendar.Component, zone: ZoneInfo) -> DateRange:
    """Return the local days that the event touches. DTEND is exclusive."""
    start, end = (convert_to_local_time(event.decoded(name), zone) for name in ("DTSTART", "DTEND"))
    return start.date(), max(start, end - timedelta.resolution).date()


def list_event_ranges(
    calendar: icalendar.Calendar, zone: ZoneInfo, today: date
) -> Iterator[DateRange]:
    last_date = today + IMPORT_WINDOW
    # A day wider, because the library reads these dates in each event's own time zone.
    occurrences = recurring_ical_events.of(calendar).between(today - ONE_DAY, last_date + ONE_DAY)
    events = list(filter(is_blocking, occurrences))
    if len(events) > MAX_OCCURRENCES:
        raise CalendarError(f"That calendar has more than {MAX_OCCURRENCES:,} coming events.")
    for start_date, end_date in (get_event_range(event, zone) for event in events):
        if end_date >= today and start_date <= last_date:
            yield max(start_date, today), min(end_date, last_date)


def merge_ranges(ranges: Iterable[DateRange]) -> list[DateRange]:
    merged: list[DateRange] = []
    for start_date, end_date in sorted(ranges):
        if merged and start_date <= merged[-1][1] + ONE_DAY:
            merged[-1] = (merged[-1][0], max(merged[-1][1], end_date))
        else:
            merged.append((start_date, end_date))
    return merged


def parse_calendar(content: bytes, time_zone: str, today: date) -> ParsedCalendar:
    # Empties the library's cache of VTIMEZONE definitions, which holds other owners' calendars.
    icalendar.use_zoneinfo()
    lines = content.removeprefix(codecs.BOM_UTF8).strip().splitlines()
    content = b"\r\n".join(line.rstrip() for line in lines)
    if not content.upper().startswith(b"BEGIN:VCALENDAR"):
        raise CalendarError("That isn’t an iCal calendar. Look for one that ends in .ics.")
    try:
        calendar = icalendar.Calendar.from_ical(content)
        ranges = merge_ranges(list_event_ranges(calendar, ZoneInfo(time_zone), today))
    except PARSER_ERRORS as error:
        raise CalendarError("That calendar is incomplete or has a date we can’t read.") from error
    source = f"{calendar.get('PRODID')}\n{calendar.get('X-WR-CALNAME')}"
    return ParsedCalendar(hashlib.sha256(source.encode()).hexdigest(), ranges)
