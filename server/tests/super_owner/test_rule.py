from dataclasses import replace

import pytest

from roadstead.super_owner.rule import OwnerFigures

QUALIFYING_FIGURES = OwnerFigures(
    rating_sum=50,
    rating_count=10,
    trip_count=20,
    confirmed_count=20,
    cancelled_count=0,
    request_count=20,
    answered_count=20,
)


def check_rule(**changes):
    return replace(QUALIFYING_FIGURES, **changes).qualifies


@pytest.mark.parametrize(("trip_count", "expected"), [(9, False), (10, True)])
def test_ten_trips_are_needed(trip_count, expected):
    assert check_rule(trip_count=trip_count) is expected


@pytest.mark.parametrize(("rating_sum", "expected"), [(4799, False), (4800, True)])
def test_unrounded_rating_must_reach_4_8(rating_sum, expected):
    assert check_rule(rating_sum=rating_sum, rating_count=1000) is expected


def test_no_reviews_fails():
    assert check_rule(rating_sum=0, rating_count=0) is False


@pytest.mark.parametrize(("confirmed_count", "expected"), [(100, False), (101, True)])
def test_cancellations_must_stay_under_one_percent(confirmed_count, expected):
    assert check_rule(cancelled_count=1, confirmed_count=confirmed_count) is expected


@pytest.mark.parametrize(("answered_count", "expected"), [(899, False), (900, True)])
def test_ninety_percent_of_requests_must_be_answered(answered_count, expected):
    assert check_rule(answered_count=answered_count, request_count=1000) is expected


def test_no_requests_passes():
    assert check_rule(answered_count=0, request_count=0) is True
