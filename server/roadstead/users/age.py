from datetime import date

from roadstead.core.errors import InvalidFieldError

MIN_AGE = 18
MAX_AGE = 120


def calculate_age(birth_date: date, today: date) -> int:
    """Compare calendar dates, so that a 29 February birthday falls on 1 March in common years."""
    had_birthday = (today.month, today.day) >= (birth_date.month, birth_date.day)
    return today.year - birth_date.year - (0 if had_birthday else 1)


def require_adult(birth_date: date, today: date) -> None:
    age = calculate_age(birth_date, today)
    if not 0 <= age <= MAX_AGE:
        raise InvalidFieldError("invalid_birth_date", "Check your date of birth.", "birthDate")
    if age < MIN_AGE:
        message = f"You must be {MIN_AGE} or older to use Roadstead."
        raise InvalidFieldError("under_age", message, "birthDate")
