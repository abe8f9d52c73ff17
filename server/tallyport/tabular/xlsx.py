"""Reads the visible worksheets of an XLSX workbook within fixed size limits."""

import io
import warnings
import zipfile
from collections.abc import Iterator
from decimal import Decimal

from openpyxl import load_workbook

MAX_UNCOMPRESSED_BYTE_COUNT = 150 * 1024 * 1024
MAX_COLUMN_COUNT = 100
_MAX_COMPRESSION_RATIO = 100
_RATIO_EXEMPT_BYTE_COUNT = 2 * 1024 * 1024
_MAX_WORKSHEET_ROW_COUNT = 1_048_576
_SIGNIFICANT_DIGIT_COUNT = 15
_ZIP_SIGNATURE = b"PK\x03\x04"

WorksheetCell = str | Decimal
"""A numeric cell stays a number, so that its value never depends on a decimal separator."""

WorksheetRow = tuple[int, list[WorksheetCell]]
"""A 1-based row number and the row's cells."""

warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


class InvalidWorkbookError(ValueError):
    pass


class WorkbookTooLargeError(InvalidWorkbookError):
    pass


def is_workbook(content: bytes) -> bool:
    return content.startswith(_ZIP_SIGNATURE)


def read_worksheets(content: bytes) -> Iterator[Iterator[WorksheetRow]]:
    """Yield a lazy iterator over the non-empty rows of each visible worksheet."""
    _check_uncompressed_size(content)
    try:
        workbook = load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    except Exception as error:  # openpyxl has no common exception type for malformed input.
        raise InvalidWorkbookError(f"content is not an XLSX workbook: {error}") from error
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state == "visible":
            # Explicit bounds override the declared dimensions, which some writers get wrong.
            yield _convert_rows(
                worksheet.iter_rows(
                    max_row=_MAX_WORKSHEET_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True
                )
            )


def _check_uncompressed_size(content: bytes) -> None:
    """Check the declared sizes, past which `zipfile` never decompresses a member."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            byte_count = sum(member.file_size for member in archive.infolist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError) as error:
        raise InvalidWorkbookError(f"content is not a ZIP archive: {error}") from error
    ratio_limit = max(_RATIO_EXEMPT_BYTE_COUNT, len(content) * _MAX_COMPRESSION_RATIO)
    limit = min(MAX_UNCOMPRESSED_BYTE_COUNT, ratio_limit)
    if byte_count > limit:
        raise WorkbookTooLargeError(f"workbook expands to {byte_count} bytes; limit is {limit}")


def _convert_rows(rows: Iterator[tuple[object, ...]]) -> Iterator[WorksheetRow]:
    try:
        for row_number, values in enumerate(rows, start=1):
            if values.count(None) < len(values):
                cells = ["" if value is None else _convert_cell(value) for value in values]
                while cells and cells[-1] == "":
                    cells.pop()
                yield row_number, cells
    except Exception as error:  # openpyxl parses lazily, so malformed rows also fail here.
        raise InvalidWorkbookError(f"worksheet is malformed: {error}") from error


def _convert_cell(value: object) -> WorksheetCell:
    if isinstance(value, float):
        return Decimal(f"{value:.{_SIGNIFICANT_DIGIT_COUNT}g}")
    if isinstance(value, int) and not isinstance(value, bool):
        return Decimal(value)
    return str(value).strip()
