"""The wording and colour with which templates show states, times and figures."""

import math
from datetime import datetime

from babel.dates import format_timedelta

from roadstead.core.dates import format_date, get_zone

# By enum value. Any other value is shown capitalised, with spaces for underscores.
LABELS = {
    "pending_review": "In review",
    "auto": "Automatic",
    "driving": "Driver’s licence",
    "boating": "Boating licence",
    "no_show": "No-show",
    "unpaid": "Not paid in time",
    "unanswered": "Not answered in time",
    "missing_payout_account": "Money is owed, and no payout account is linked",
    "auto_completed": "Completed automatically",
    "super_owner_job_run": "Super owners recalculated",
}
TONES = {
    **dict.fromkeys(("live", "approved", "confirmed", "paid", "completed"), "success"),
    **dict.fromkeys(("pending_review", "pending", "requested"), "waiting"),
    **dict.fromkeys(("rejected", "failed", "disputed"), "error"),
    "active": "info",
}


def get_label(value: str) -> str:
    return LABELS.get(value) or value.replace("_", " ").capitalize()


def get_tone(value: str) -> str:
    return TONES.get(value, "neutral")


def format_instant(instant: datetime, time_zone: str = "UTC") -> str:
    local_time = instant.astimezone(get_zone(time_zone))
    return f"{format_date(local_time)}, {local_time:%H:%M %Z}"


def format_age(instant: datetime, now: datetime) -> str:
    if (now - instant).total_seconds() < 60:
        return "under a minute"
    return format_timedelta(now - instant, threshold=1.5, granularity="minute", locale="en")


def round_down(value: float, digit_count: int) -> str:
    """Truncate, so that a figure below a threshold never reads as the threshold itself."""
    scale = 10**digit_count
    # The inner rounding removes binary noise, such as the 28.999… of 0.29 × 100.
    return f"{math.floor(round(value * scale, 6)) / scale:g}"
