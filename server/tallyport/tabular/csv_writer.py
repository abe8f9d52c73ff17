"""Streaming CSV output whose text cells a spreadsheet never evaluates as formulas."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from decimal import Decimal
from urllib.parse import quote

from fastapi.responses import StreamingResponse

from tallyport.money import convert_to_decimal

CsvCell = str | int | Decimal | date | None

_CHUNK_CHARACTER_COUNT = 64 * 1024
_BYTE_ORDER_MARK = "\ufeff"
_TEXT_PREFIX = "'"
# Existing apostrophes are part of the pattern, so that escaping is reversible for any text.
_FORMULA_PATTERN = re.compile(r"'*(?:[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20])")


def escape_text(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet would parse it as a formula."""
    return _TEXT_PREFIX + text if _FORMULA_PATTERN.match(text) else text


def unescape_text(text: str) -> str:
    """Invert `escape_text`."""
    return text.removeprefix(_TEXT_PREFIX) if _FORMULA_PATTERN.match(text) else text


def convert_amount_to_cell(minor_units: int | None, currency: str) -> Decimal | None:
    """Return the numeric cell for an amount. An unknown amount is an empty cell, never 0."""
    return None if minor_units is None else convert_to_decimal(minor_units, currency)


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[CsvCell]]) -> Iterator[bytes]:
    """Yield UTF-8 chunks, starting with the byte order mark by which Excel detects UTF-8."""
    buffer = io.StringIO()
    buffer.write(_BYTE_ORDER_MARK)
    csv.writer(buffer).writerow(map(escape_text, header))
    # All text is quoted, because some spreadsheets also split unquoted cells at semicolons.
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    for row in rows:
        writer.writerow([escape_text(cell) if isinstance(cell, str) else cell for cell in row])
        if buffer.tell() >= _CHUNK_CHARACTER_COUNT:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def create_csv_response(
    file_name: str, header: Sequence[str], rows: Iterable[Sequence[CsvCell]]
) -> CsvResponse:
    """Return a download named `file_name` that consumes `rows` while it is sent."""
    disposition = f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"
    return CsvResponse(
        encode_csv(header, rows),
        headers={"Content-Disposition": disposition, "Cache-Control": "no-store"},
    )
