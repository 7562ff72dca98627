import re
from datetime import date

import pytest

from roadstead.calendars.parsing import CalendarError, parse_calendar
from tests.factories.calendars import build_all_day_event, build_calendar, build_event

TODAY = date(2027, 3, 1)
JUNE_STAY = build_calendar(build_all_day_event("20270624", "20270628", "SUMMARY:Réservée"))


def parse_ranges(content, time_zone="America/New_York"):
    content = content if isinstance(content, bytes) else content.encode()
    return [
        (str(start), str(end)) for start, end in parse_calendar(content, time_zone, TODAY).ranges
    ]


def parse_events(*events):
    return parse_ranges(build_calendar(*events))


@pytest.mark.parametrize(
    "content",
    [
        JUNE_STAY,
        JUNE_STAY.replace("\r\n", "\n"),
        "\ufeff" + JUNE_STAY,
        "\r\n" + JUNE_STAY,
        re.sub(r"(?m)^[A-Z]+", lambda name: name.group().lower(), JUNE_STAY),
        JUNE_STAY.encode("latin-1"),
        JUNE_STAY.replace("\r\n", "  \r\n"),
    ],
    ids=[
        "crlf",
        "lf",
        "byte-order mark",
        "leading blank line",
        "lower case",
        "latin-1",
        "trailing spaces",
    ],
)
def test_all_day_event_ends_the_day_before_dtend(content):
    assert parse_ranges(content) == [("2027-06-24", "2027-06-27")]


def test_all_day_event_without_an_end_blocks_one_day():
    assert parse_events(build_event("DTSTART;VALUE=DATE:20270624")) == [
        ("2027-06-24", "2027-06-24")
    ]


@pytest.mark.parametrize(
    ("start", "end", "expected_range"),
    [
        ("20270625T020000Z", "20270625T030000Z", ("2027-06-24", "2027-06-24")),
        ("20270625T020000Z", "20270625T040000Z", ("2027-06-24", "2027-06-24")),
        ("20270625T020000Z", "20270625T040100Z", ("2027-06-24", "2027-06-25")),
        ("20270625T020000", "20270625T030000", ("2027-06-25", "2027-06-25")),
    ],
    ids=["evening", "until midnight", "past midnight", "floating"],
)
def test_timed_event_blocks_each_local_day_that_it_touches(start, end, expected_range):
    assert parse_events(build_event(f"DTSTART:{start}", f"DTEND:{end}")) == [expected_range]


@pytest.mark.parametrize(
    ("line", "expected_count"),
    [("STATUS:CANCELLED", 0), ("TRANSP:TRANSPARENT", 0), ("STATUS:TENTATIVE", 1)],
)
def test_only_cancelled_and_transparent_events_leave_dates_free(line, expected_count):
    assert len(parse_events(build_all_day_event("20270624", "20270628", line))) == expected_count


def test_moved_occurrence_replaces_its_original():
    series = build_all_day_event("20270601", "20270602", "RRULE:FREQ=WEEKLY;COUNT=2")
    moved = build_all_day_event("20270610", "20270611", "RECURRENCE-ID;VALUE=DATE:20270608")

    assert parse_events(moved, series) == [
        ("2027-06-01", "2027-06-01"),
        ("2027-06-10", "2027-06-10"),
    ]


def test_endless_daily_event_is_one_block_of_three_years():
    assert parse_events(build_all_day_event("20270101", "20270102", "RRULE:FREQ=DAILY")) == [
        ("2027-03-01", "2030-02-28")
    ]


def test_past_event_blocks_nothing():
    assert parse_events(build_all_day_event("20270220", "20270301")) == []


@pytest.mark.parametrize(
    "content",
    [
        "",
        "<html>Sign in</html>",
        JUNE_STAY[:-30],
        build_calendar(build_all_day_event("20271345", "20271346")),
        build_calendar(build_event("SUMMARY:No dates")),
    ],
    ids=["empty", "html", "truncated", "bad date", "no start"],
)
def test_unreadable_calendar_is_refused(content):
    with pytest.raises(CalendarError):
        parse_ranges(content)


def test_too_many_occurrences_are_refused():
    with pytest.raises(CalendarError, match="5,000"):
        parse_events(build_event("DTSTART:20270601T000000Z", "RRULE:FREQ=HOURLY;COUNT=5001"))


def test_time_zone_without_a_city_is_refused():
    with pytest.raises(CalendarError):
        parse_events(build_event("DTSTART;TZID=Europe:20270624T100000"))
