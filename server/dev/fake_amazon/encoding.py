"""Amazon's representations of times, amounts and errors."""

from datetime import UTC, datetime
from typing import Any

from tallyport.marketplaces import Marketplace
from tallyport.money import get_currency_exponent

JsonObject = dict[str, Any]


class AmazonError(Exception):
    """Raised by an operation to respond with Amazon's error body."""

    def __init__(self, status_code: int, code: str, message: str, details: str = "") -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body: JsonObject = {"errors": [{"code": code, "message": message, "details": details}]}


class InvalidInputError(AmazonError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "InvalidInput", message)


class UnauthorizedError(AmazonError):
    def __init__(self, details: str = "") -> None:
        super().__init__(403, "Unauthorized", "Access to requested resource is denied.", details)


class NotFoundError(AmazonError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "NotFound", message)


def format_time(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="seconds").replace("+00:00", "Z")


def parse_time(text: str) -> datetime:
    try:
        instant = datetime.fromisoformat(text)
    except ValueError:
        raise InvalidInputError(f"{text!r} is not an ISO 8601 time.") from None
    return instant if instant.tzinfo else instant.replace(tzinfo=UTC)


def convert_to_number(amount: int, currency: str) -> float:
    return float(amount / 10 ** get_currency_exponent(currency))


def format_decimal(amount: int, currency: str) -> str:
    return f"{convert_to_number(amount, currency):.{get_currency_exponent(currency)}f}"


def encode_string_money(amount: int, currency: str) -> JsonObject:
    """Encode an amount for the Orders and Listings APIs."""
    return {"amount": format_decimal(amount, currency), "currencyCode": currency}


def encode_number_money(amount: int, currency: str) -> JsonObject:
    """Encode an amount for the Pricing and Fees APIs."""
    return {"CurrencyCode": currency, "Amount": convert_to_number(amount, currency)}


def get_storefront_name(marketplace: Marketplace) -> str:
    return f"Amazon.{marketplace.domain_suffix}"
