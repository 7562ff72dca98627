import pytest

from roadstead.core.money import calculate_percentage, format_money


@pytest.mark.parametrize(("percent", "expected"), [(10, 333), (15, 499)])
def test_percentage_is_rounded_half_up(percent, expected):
    assert calculate_percentage(3325, percent) == expected


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [(16500, "USD", "$165.00"), (11000, "JPY", "¥11,000"), (1234, "KWD", "KWD1.234")],
)
def test_amounts_follow_iso_4217_minor_units(amount, currency, expected):
    assert format_money(amount, currency) == expected
