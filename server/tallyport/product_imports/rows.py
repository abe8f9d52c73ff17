"""Parses one row of a product file into typed values."""

import re
import unicodedata
from dataclasses import dataclass

from pydantic import TypeAdapter, ValidationError

from tallyport.api.fields import MAX_DAY_COUNT, Name
from tallyport.marketplaces import CURRENCIES, MARKETPLACES, Marketplace
from tallyport.product_imports.columns import (
    AMOUNT_FIELDS,
    NUMERIC_FIELDS,
    ColumnMapping,
    ImportField,
)
from tallyport.product_imports.problems import ProblemCode, RowError
from tallyport.products.limits import MAX_CASE_SIZE, MAX_UNIT_AMOUNT
from tallyport.tabular.csv_writer import unescape_text
from tallyport.tabular.errors import TableError, TableErrorCode
from tallyport.tabular.table import Row

_NAME_TYPE = TypeAdapter(Name)
_BLANK_TEXTS = frozenset({"", "-", "--", "–", "—", "n/a"})
_ACCEPTED_RANGES = {
    ImportField.UNIT_COST: range(MAX_UNIT_AMOUNT + 1),
    ImportField.MIN_PRICE: range(1, MAX_UNIT_AMOUNT + 1),
    ImportField.MAX_PRICE: range(1, MAX_UNIT_AMOUNT + 1),
    ImportField.PRODUCTION_DAYS: range(MAX_DAY_COUNT + 1),
    ImportField.LEAD_DAYS: range(MAX_DAY_COUNT + 1),
    ImportField.CASE_SIZE: range(1, MAX_CASE_SIZE + 1),
}
_CURRENCY_MARK = re.compile(r"[A-Z]{0,2}[$£€¥₹₺]|[A-Z]{3}|zł|kr|円")
_SYMBOLS_BY_CURRENCY = {
    "USD": ("$", "US$"),
    "CAD": ("$", "C$", "CA$"),
    "MXN": ("$", "MX$"),
    "AUD": ("$", "A$", "AU$"),
    "SGD": ("$", "S$", "SG$"),
    "BRL": ("R$",),
    "GBP": ("£",),
    "EGP": ("£", "E£"),
    "EUR": ("€",),
    "JPY": ("¥", "JP¥", "円"),
    "INR": ("₹",),
    "TRY": ("₺",),
    "PLN": ("zł",),
    "SEK": ("kr",),
}
_MARKETPLACES_BY_NAME = {
    name.casefold(): marketplace
    for marketplace in MARKETPLACES
    for name in (
        marketplace.id,
        marketplace.country_code,
        marketplace.domain_suffix.rpartition(".")[2],
        f"amazon.{marketplace.domain_suffix}",
    )
}


@dataclass(frozen=True, slots=True)
class ParsedRow:
    currency: str
    marketplace_id: str | None
    supplier_name: str | None
    numbers: dict[ImportField, int]
    """The amounts and counts whose cells are not blank."""

    @property
    def is_blank(self) -> bool:
        return self.supplier_name is None and not self.numbers


def parse_row(row: Row, mapping: ColumnMapping, default_currency: str) -> ParsedRow:
    """Raises `RowError` for the first invalid cell."""
    marketplace = _parse_marketplace(row, mapping)
    currency = _get_text(row, mapping, ImportField.CURRENCY).upper()
    if currency and currency not in CURRENCIES:
        raise RowError(ProblemCode.UNKNOWN_CURRENCY, mapping[ImportField.CURRENCY], currency)
    currency = currency or (marketplace.currency if marketplace else default_currency)
    supplier_name = _parse_supplier_name(row, mapping)
    numbers = {
        field: number
        for field in NUMERIC_FIELDS
        if _get_text(row, mapping, field)
        and (number := _parse_number(row, field, mapping[field], currency)) is not None
    }
    return ParsedRow(currency, marketplace.id if marketplace else None, supplier_name, numbers)


def _get_text(row: Row, mapping: ColumnMapping, field: ImportField) -> str:
    text = row.get_text(mapping[field]) if field in mapping else ""
    return "" if text.lower() in _BLANK_TEXTS else text


def _parse_supplier_name(row: Row, mapping: ColumnMapping) -> str | None:
    text = unescape_text(_get_text(row, mapping, ImportField.SUPPLIER))
    name = " ".join(unicodedata.normalize("NFC", text).split())
    try:
        return _NAME_TYPE.validate_python(name) if name else None
    except ValidationError as error:
        raise RowError(TableErrorCode.INVALID_VALUE, mapping[ImportField.SUPPLIER], name) from error


def _parse_marketplace(row: Row, mapping: ColumnMapping) -> Marketplace | None:
    name = _get_text(row, mapping, ImportField.MARKETPLACE)
    if name and name.casefold() not in _MARKETPLACES_BY_NAME:
        raise RowError(TableErrorCode.INVALID_VALUE, mapping[ImportField.MARKETPLACE], name)
    return _MARKETPLACES_BY_NAME.get(name.casefold())


def _parse_number(row: Row, field: ImportField, column: str, currency: str) -> int | None:
    text = row.get_text(column)
    try:
        if field in AMOUNT_FIELDS:
            number = row.parse_amount(column, currency)
        else:
            number = row.parse_count(column, is_signed=True)
    except TableError as error:
        raise RowError(error.code, column, text) from error
    if number is None:
        return None
    accepted_marks = (currency, *_SYMBOLS_BY_CURRENCY.get(currency, ()))
    if any(mark not in accepted_marks for mark in _CURRENCY_MARK.findall(text)):
        raise RowError(TableErrorCode.CURRENCY_MISMATCH, column, text)
    if number not in _ACCEPTED_RANGES[field]:
        raise RowError(ProblemCode.OUT_OF_RANGE, column, text)
    return number
