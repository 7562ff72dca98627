from datetime import UTC, date, datetime, time

from roadstead.listings.schedule import count_trip_days, get_trip_due_time, get_trip_start
from roadstead.models.listing import Listing


def test_same_day_trip_counts_as_one_day():
    assert count_trip_days(date(2027, 5, 15), date(2027, 5, 15)) == 1


def test_trip_starts_at_the_local_handover_time():
    listing = Listing(time_zone="America/Argentina/Mendoza", handover_time=time(10))

    assert get_trip_start(listing, date(2027, 7, 10)) == datetime(2027, 7, 10, 13, tzinfo=UTC)


def test_same_day_trip_is_due_back_after_eight_hours():
    listing = Listing(time_zone="UTC", handover_time=time(10))

    due_time = get_trip_due_time(listing, date(2027, 5, 15), date(2027, 5, 15))

    assert due_time == datetime(2027, 5, 15, 18, tzinfo=UTC)


def test_trip_across_a_clock_change_is_due_back_at_the_local_handover_time():
    listing = Listing(time_zone="Europe/Zagreb", handover_time=time(10))

    due_time = get_trip_due_time(listing, date(2027, 10, 30), date(2027, 11, 1))

    assert due_time == datetime(2027, 11, 1, 9, tzinfo=UTC)


def test_repeated_local_time_resolves_to_the_later_instant():
    listing = Listing(time_zone="Europe/Zagreb", handover_time=time(2, 30))

    starts_at = get_trip_start(listing, date(2027, 10, 31))

    assert starts_at == datetime(2027, 10, 31, 1, 30, tzinfo=UTC)
