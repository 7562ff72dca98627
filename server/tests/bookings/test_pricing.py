from dataclasses import asdict

import pytest
from hypothesis import given
from hypothesis import strategies as st

from roadstead.bookings.pricing import (
    Price,
    Settlement,
    calculate_late_cancellation,
    calculate_price,
    calculate_settlement,
)
from roadstead.models.booking import Booking


def build_booking(daily_price, days):
    return Booking(**asdict(calculate_price(daily_price, days)))


def test_three_days_at_50_cost_165():
    assert calculate_price(5000, 3) == Price(
        days=3, subtotal=15000, service_fee=1500, owner_fee=2250, total=16500
    )


def test_each_fee_is_rounded_half_up():
    assert calculate_price(3325, 1) == Price(
        days=1, subtotal=3325, service_fee=333, owner_fee=499, total=3658
    )


@pytest.mark.parametrize(
    ("daily_price", "refund", "owner_share"), [(15000, 9000, 7500), (3325, 1996, 1662)]
)
def test_late_cancellation_gives_owner_half_of_subtotal_rounded_down(
    daily_price, refund, owner_share
):
    settlement = calculate_late_cancellation(calculate_price(daily_price, 1))

    assert settlement == Settlement(refund=refund, owner_share=owner_share, platform_share=0)


def test_partial_refund_recomputes_both_fees():
    settlement = calculate_settlement(build_booking(5000, 3), refund_subtotal=5000)

    assert settlement == Settlement(
        refund=5500, owner_share=8500, platform_share=2500, owner_fee=1500
    )


@given(st.integers(1, 10**9), st.integers(1, 30), st.data())
def test_settlement_divides_exactly_the_total(daily_price, days, data):
    booking = build_booking(daily_price, days)

    settlement = calculate_settlement(booking, data.draw(st.integers(0, booking.subtotal)))

    parts = [settlement.refund, settlement.owner_share, settlement.platform_share]
    assert sum(parts) == booking.total
    assert min(parts) >= 0
