"""Conversions between decimal amounts and the integer minor units that the server stores."""

from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_currency

MAX_AMOUNT = 10**12
"""The largest accepted amount in minor units. Sums of such amounts fit a 64-bit integer."""

_ZERO_DECIMAL_CURRENCIES = frozenset({"JPY"})


def get_currency_exponent(currency: str) -> int:
    """Return the number of decimal digits in the minor unit of `currency`."""
    return 0 if currency in _ZERO_DECIMAL_CURRENCIES else 2


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    """Convert `amount` to minor units of `currency`, rounding halves away from zero."""
    return int(amount.scaleb(get_currency_exponent(currency)).to_integral_value(ROUND_HALF_UP))


def convert_to_decimal(minor_units: int, currency: str) -> Decimal:
    return Decimal(minor_units).scaleb(-get_currency_exponent(currency))


def format_amount(minor_units: int, currency: str) -> str:
    """Format an amount for a notification or a mail, for example `$12.50`."""
    return format_currency(convert_to_decimal(minor_units, currency), currency, locale="en_US")
