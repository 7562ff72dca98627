from datetime import date

import pytest

from roadstead.users.age import calculate_age


@pytest.mark.parametrize(
    ("birth_date", "today", "expected_age"),
    [
        (date(2009, 3, 1), date(2027, 3, 1), 18),
        (date(2009, 3, 2), date(2027, 3, 1), 17),
        (date(2008, 2, 29), date(2026, 2, 28), 17),
        (date(2008, 2, 29), date(2026, 3, 1), 18),
    ],
)
def test_age_compares_calendar_dates(birth_date, today, expected_age):
    assert calculate_age(birth_date, today) == expected_age
