"""The super owner rule. Ratios are fractions, so that each threshold is exact."""

from dataclasses import dataclass
from datetime import timedelta
from fractions import Fraction

EVALUATION_WINDOW = timedelta(days=365)
MIN_TRIP_COUNT = 10
MIN_RATING = Fraction(48, 10)
CANCELLATION_RATE_LIMIT = Fraction(1, 100)
MIN_ANSWER_RATE = Fraction(90, 100)


def divide_counts(numerator: int, denominator: int) -> Fraction | None:
    return Fraction(numerator, denominator) if denominator else None


@dataclass(frozen=True)
class OwnerFigures:
    """The rating covers all time; the other counts cover EVALUATION_WINDOW."""

    rating_sum: int
    rating_count: int
    trip_count: int
    confirmed_count: int
    cancelled_count: int
    request_count: int
    answered_count: int

    @property
    def rating(self) -> Fraction | None:
        return divide_counts(self.rating_sum, self.rating_count)

    @property
    def cancellation_rate(self) -> Fraction | None:
        return divide_counts(self.cancelled_count, self.confirmed_count)

    @property
    def answer_rate(self) -> Fraction | None:
        return divide_counts(self.answered_count, self.request_count)

    @property
    def meets_trip_count(self) -> bool:
        return self.trip_count >= MIN_TRIP_COUNT

    @property
    def meets_rating(self) -> bool:
        return self.rating is not None and self.rating >= MIN_RATING

    @property
    def meets_cancellation_rate(self) -> bool:
        return self.cancellation_rate is None or self.cancellation_rate < CANCELLATION_RATE_LIMIT

    @property
    def meets_answer_rate(self) -> bool:
        return self.answer_rate is None or self.answer_rate >= MIN_ANSWER_RATE

    @property
    def qualifies(self) -> bool:
        return (
            self.meets_trip_count
            and self.meets_rating
            and self.meets_cancellation_rate
            and self.meets_answer_rate
        )
