"""Dates and times as Amazon and spreadsheets spell them."""

import re
from collections.abc import Iterable
from datetime import datetime, timedelta
from functools import lru_cache

from dateutil import parser

from tallyport.tabular.errors import AmbiguousValueError

_MAX_TEXT_LENGTH = 60
_MIN_YEAR = 1995
_MAX_YEAR = 2100
_NUMERIC_DATE = re.compile(r"(\d{1,2})([-/.])(\d{1,2})\2\d{2,4}(?!\d)")
_SPREADSHEET_SERIAL = re.compile(r"\d{5}([.,]\d+)?")
_SPREADSHEET_EPOCH = datetime.fromisoformat("1899-12-30")
_SECONDS_PER_DAY = 86_400
_UTC_OFFSET_HOURS = {"PST": -8, "PDT": -7, "BST": 1, "CET": 1, "MET": 1, "CEST": 2, "MEST": 2}
_UTC_OFFSET_SECONDS = {
    name: hours * 3600 for name, hours in {**_UTC_OFFSET_HOURS, "JST": 9}.items()
}
_PROBE_DATES = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-02"))


def _detect_day_first(text: str) -> bool | None:
    """Return whether `text` starts with the day, or None when it does not show that."""
    match = _NUMERIC_DATE.match(text)
    if match is None:
        return None
    if int(match[3]) > 12:
        return False
    return True if int(match[1]) > 12 or match[2] == "." else None


def infer_day_first(texts: Iterable[str]) -> bool | None:
    """Return the day and month order that all unambiguous dates in `texts` agree on."""
    orders = {_detect_day_first(text) for text in texts} - {None}
    return orders.pop() if len(orders) == 1 else None


@lru_cache(maxsize=1024)
def _parse_spelled_time(text: str, is_day_first: bool | None) -> datetime:
    if _SPREADSHEET_SERIAL.fullmatch(text):
        day_count = float(text.replace(",", "."))
        return _SPREADSHEET_EPOCH + timedelta(seconds=round(day_count * _SECONDS_PER_DAY))
    match = _NUMERIC_DATE.match(text)
    if match is None:
        is_day_first = False
    elif (detected := _detect_day_first(text)) is not None:
        is_day_first = detected
    elif is_day_first is None and int(match[1]) != int(match[3]):
        raise AmbiguousValueError(f"text={text!r} needs is_day_first")
    # dateutil fills absent fields from `default`, so a partial date gives two results.
    first: datetime
    first, second = (
        parser.parse(
            text, default=default, dayfirst=bool(is_day_first), tzinfos=_UTC_OFFSET_SECONDS
        )
        for default in _PROBE_DATES
    )
    if first != second:
        raise ValueError(f"text={text!r} lacks a year, month or day")
    return first


def parse_wall_time(text: str, is_day_first: bool | None = None) -> datetime:
    """Parse `text` as written: the result is naive unless `text` names an offset.

    `is_day_first` only decides spellings such as `01/02/2026`. Raises `AmbiguousValueError` for
    such a spelling without it, and `ValueError` for other text.
    """
    if len(text) > _MAX_TEXT_LENGTH:
        raise ValueError(f"text is longer than {_MAX_TEXT_LENGTH} characters")
    try:
        value = datetime.fromisoformat(text)
    except ValueError:
        try:
            value = _parse_spelled_time(text, is_day_first)
        except ArithmeticError as error:
            raise ValueError(f"text={text!r} is out of range") from error
    if not _MIN_YEAR <= value.year <= _MAX_YEAR:
        raise ValueError(f"text={text!r} is outside the years {_MIN_YEAR} to {_MAX_YEAR}")
    return value
