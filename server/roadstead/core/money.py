"""Arithmetic and formatting of amounts, which are integers in a currency's minor unit."""

from decimal import Decimal

from babel.numbers import format_currency

# ISO 4217 exponents other than 2. Babel's CLDR data is not used here, because it gives the digits
# in everyday use (0 for RSD or IQD), which differ from the minor units that gateways take.
ZERO_EXPONENT_CURRENCIES = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF"
THREE_EXPONENT_CURRENCIES = "BHD IQD JOD KWD LYD OMR TND"
CURRENCY_EXPONENTS = {
    **dict.fromkeys(ZERO_EXPONENT_CURRENCIES.split(), 0),
    **dict.fromkeys(THREE_EXPONENT_CURRENCIES.split(), 3),
}


def get_currency_exponent(currency: str) -> int:
    return CURRENCY_EXPONENTS.get(currency, 2)


def calculate_percentage(amount: int, percent: int) -> int:
    """Return `percent` of the non-negative `amount`, rounded half up."""
    return (amount * percent + 50) // 100


def convert_to_minor_units(major_units: int | Decimal, currency: str) -> int:
    return int(Decimal(major_units).scaleb(get_currency_exponent(currency)))


def convert_to_major_units(amount: int, currency: str) -> Decimal:
    return Decimal(amount).scaleb(-get_currency_exponent(currency))


def format_money(amount: int, currency: str) -> str:
    """Format for notifications, mail and the back office, such as "$165.00"."""
    major_units = convert_to_major_units(amount, currency)
    return format_currency(major_units, currency, locale="en", decimal_quantization=False)
