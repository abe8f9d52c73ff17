"""Reads the visible worksheets of an XLSX workbook within fixed size limits."""

import io
import warnings
import zipfile
from collections.abc import Iterator
from decimal import Decimal
from functools import partial
from itertools import islice

from openpyxl import load_workbook

from tallyport.tabular.errors import TableError, TableErrorCode
from tallyport.tabular.table import Table

MAX_UNCOMPRESSED_BYTE_COUNT = 150 * 1024 * 1024
MAX_COLUMN_COUNT = 100
_MAX_BYTE_COUNTS_BY_MEMBER = {
    "xl/sharedStrings.xml": 40 * 1024 * 1024,
    "xl/styles.xml": 10 * 1024 * 1024,
    "xl/workbook.xml": 10 * 1024 * 1024,
}
"""openpyxl streams only the worksheets, and loads these members whole."""
_MAX_COMPRESSION_RATIO = 100
_RATIO_EXEMPT_BYTE_COUNT = 2 * 1024 * 1024
_MAX_WORKSHEET_COUNT = 20
_MAX_ROW_NUMBER = 1_048_576
_SIGNIFICANT_DIGIT_COUNT = 15
_ZIP_SIGNATURE = b"PK\x03\x04"

warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


class WorkbookTooLargeError(ValueError):
    pass


def is_workbook(content: bytes) -> bool:
    return content.startswith(_ZIP_SIGNATURE)


def read_workbook_tables(content: bytes, max_row_count: int) -> Iterator[Table]:
    """Yield a table for each visible, non-empty worksheet, parsing each on demand.

    Raises `WorkbookTooLargeError` for a decompression bomb or a worksheet with more than
    `max_row_count` non-empty rows, and `TableError` for a malformed workbook.
    """
    try:
        _check_uncompressed_size(content)
        workbook = load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
        visible_worksheets = [
            worksheet for worksheet in workbook.worksheets if worksheet.sheet_state == "visible"
        ]
        for worksheet in visible_worksheets[:_MAX_WORKSHEET_COUNT]:
            # Explicit bounds override the declared dimensions, which some writers get wrong.
            values = worksheet.iter_rows(
                max_row=_MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True
            )
            rows = list(islice(_convert_rows(values), max_row_count + 1))
            if len(rows) > max_row_count:
                raise WorkbookTooLargeError(f"worksheet has more than {max_row_count} rows")
            if rows:
                yield Table(partial(iter, _pad_rows(rows)))
    except WorkbookTooLargeError:
        raise
    except Exception as error:  # openpyxl has no common exception type for malformed input.
        raise TableError(TableErrorCode.UNREADABLE_FILE) from error


def _check_uncompressed_size(content: bytes) -> None:
    """Check the declared sizes, past which `zipfile` never decompresses a member."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
    for member in members:
        if member.file_size > _MAX_BYTE_COUNTS_BY_MEMBER.get(member.filename, member.file_size):
            raise WorkbookTooLargeError(f"{member.filename} expands to {member.file_size} bytes")
    byte_count = sum(member.file_size for member in members)
    ratio_limit = max(_RATIO_EXEMPT_BYTE_COUNT, len(content) * _MAX_COMPRESSION_RATIO)
    limit = min(MAX_UNCOMPRESSED_BYTE_COUNT, ratio_limit)
    if byte_count > limit:
        raise WorkbookTooLargeError(f"workbook expands to {byte_count} bytes; limit is {limit}")


def _convert_rows(rows: Iterator[tuple[object, ...]]) -> Iterator[tuple[int, list[str]]]:
    for row_number, values in enumerate(rows, start=1):
        if values.count(None) < len(values):
            cells = ["" if value is None else _convert_cell(value) for value in values]
            while cells and not cells[-1]:
                cells.pop()
            yield row_number, cells


def _pad_rows(rows: list[tuple[int, list[str]]]) -> list[tuple[int, list[str]]]:
    column_count = max(len(cells) for _, cells in rows)
    return [(number, cells + [""] * (column_count - len(cells))) for number, cells in rows]


def _convert_cell(value: object) -> str:
    if not isinstance(value, float):
        return str(value)
    text = f"{Decimal(f'{value:.{_SIGNIFICANT_DIGIT_COUNT}g}'):f}"
    # As text, three decimal places would also read as a thousands group.
    return f"{text}0" if len(text.partition(".")[2]) == 3 else text
