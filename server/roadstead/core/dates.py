"""Dates and times as notifications, mail, receipts and the back office write them."""

from datetime import date, datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from babel.dates import format_datetime, format_interval

ONE_DAY = timedelta(days=1)


@cache
def get_zone(name: str) -> ZoneInfo:
    """`ZoneInfo` itself keeps 8 zones in memory, and reads any other from its file."""
    return ZoneInfo(name)


def format_date(day: date) -> str:
    """Format as "Mar 12, 2027"."""
    return f"{day:%b} {day.day}, {day.year}"


def format_local_date(instant: datetime, time_zone: str) -> str:
    return format_date(instant.astimezone(get_zone(time_zone)))


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Format as "Fri, Mar 12, 10:00 AM"."""
    return format_datetime(instant, "EEE, MMM d, h:mm a", get_zone(time_zone), locale="en")


def format_date_range(start_date: date, end_date: date, skeleton: str = "MMMd") -> str:
    """Format as "Mar 12 – 15", or with the fields of another CLDR `skeleton`."""
    return " ".join(format_interval(start_date, end_date, skeleton, locale="en").split())
