"""Opens a report document, and reads the cells that several report types share."""

import codecs
from datetime import datetime
from typing import IO

from tallyport.marketplaces import Marketplace
from tallyport.tabular.errors import TableErrorCode
from tallyport.tabular.table import Row, Table
from tallyport.tabular.text_table import read_text_table

_ASIN_LENGTH = 10
_MAX_TITLE_LENGTH = 500
_JAPANESE_CHARSETS = frozenset({"shift_jis", "shift-jis", "sjis", "windows-31j", "ms932"})


def open_report(source: bytes | IO[bytes], charset: str | None = None) -> Table:
    """Open the decompressed `source`. `charset` is the one in the download's `Content-Type`."""
    return read_text_table(source, _get_encoding(charset) if charset else None)


def _get_encoding(charset: str) -> str | None:
    # Amazon's "Shift_JIS" contains Microsoft's extensions, such as circled digits.
    if charset.lower() in _JAPANESE_CHARSETS:
        return "cp932"
    try:
        return codecs.lookup(charset).name
    except LookupError:
        return None


def read_asin(row: Row, column: str) -> str | None:
    """Return the ASIN, restoring the leading zeros that a spreadsheet drops from an ISBN."""
    text = row.get_text(column).upper()
    if text.isdigit():
        text = text.zfill(_ASIN_LENGTH)
    return text if len(text) == _ASIN_LENGTH and text.isalnum() else None


def read_title(row: Row, column: str) -> str | None:
    title = " ".join(row.get_text(column).split())[:_MAX_TITLE_LENGTH]
    return None if title in ("", "-") else title


def read_required_time(row: Row, column: str, marketplace: Marketplace) -> datetime:
    value = row.parse_time(column, marketplace.time_zone)
    if value is None:
        raise row.build_error(TableErrorCode.MISSING_VALUE, column)
    return value


def read_price(row: Row, column: str, currency: str) -> int | None:
    amount = row.parse_amount(column, currency)
    if amount is not None and amount < 0:
        raise row.build_error(TableErrorCode.INVALID_NUMBER, column)
    return amount
