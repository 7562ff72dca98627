from functools import cache

from babel.numbers import get_territory_currencies

DEFAULT_CURRENCY = "USD"


@cache
def get_country_currency(country_code: str) -> str:
    """Return the ISO 4217 code of a country's legal tender; of several, the newest."""
    currencies = get_territory_currencies(country_code)
    return currencies[-1] if currencies else DEFAULT_CURRENCY
