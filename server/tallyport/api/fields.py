"""Bounded field types for requests, so that no input can overflow a column or a date."""

from datetime import date
from typing import Annotated

import email_validator
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints

from tallyport.marketplaces import CURRENCIES, MARKETPLACES_BY_ID
from tallyport.money import MAX_AMOUNT

MAX_DAY_COUNT = 730

_SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"


class RequestModel(BaseModel):
    """The base of request bodies. A misspelled field is an error, not an ignored edit."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


def _validate_marketplace_id(marketplace_id: str) -> str:
    if marketplace_id not in MARKETPLACES_BY_ID:
        raise ValueError("marketplace_id is not an Amazon marketplace")
    return marketplace_id


def _validate_currency(currency: str) -> str:
    if currency not in CURRENCIES:
        raise ValueError("currency is not used by an Amazon marketplace")
    return currency


def _normalize_email(email: str) -> str:
    # `test_environment` accepts the reserved top-level domain `.test`, which intranets use too.
    address = email_validator.validate_email(
        email.strip(), allow_smtputf8=False, check_deliverability=False, test_environment=True
    )
    return str(address.ascii_email).lower()


RecordId = Annotated[int, Field(ge=1, le=2**53)]
Amount = Annotated[int, Field(ge=0, le=MAX_AMOUNT)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
MarketplaceId = Annotated[str, AfterValidator(_validate_marketplace_id)]
Currency = Annotated[str, AfterValidator(_validate_currency)]
Email = Annotated[str, Field(max_length=254), AfterValidator(_normalize_email)]
Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=120, pattern=_SINGLE_LINE_PATTERN
    ),
]
SearchText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=_SINGLE_LINE_PATTERN)
]
DayCount = Annotated[int, Field(ge=0, le=MAX_DAY_COUNT, strict=True)]
