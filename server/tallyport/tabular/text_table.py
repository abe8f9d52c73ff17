"""Reads tab-, comma-, semicolon- and pipe-separated text."""

import csv
import io
import re
from collections.abc import Iterator, Sequence
from functools import partial
from typing import IO

from tallyport.tabular.errors import TableError, TableErrorCode
from tallyport.tabular.lines import detect_encoding, read_lines
from tallyport.tabular.table import Table

_UNICODE_ENCODINGS = ("utf_8", "utf_16")
_CODE_PAGES = ("cp1252", "cp932")
"""What Amazon's reports and spreadsheets' text exports use."""

_OPEN_QUOTED_CELL = re.compile(r'"(?:[^"]|"")*')
_QUOTED_CELL = re.compile(r'"(?:[^"]|"")*"')


def read_text_table(
    source: bytes | IO[bytes], encoding: str | None = None, code_pages: Sequence[str] = _CODE_PAGES
) -> Table:
    """Open `source`. Without `encoding`, charset-normalizer picks Unicode or a code page.

    A file is read on demand, so it must be seekable and stay open while the table is in use.
    """
    file = io.BytesIO(source) if isinstance(source, bytes) else source
    encoding = encoding or detect_encoding(file, [*_UNICODE_ENCODINGS, *code_pages])
    return Table(
        partial(_read_tab_separated_rows, file, encoding),
        *(partial(_read_csv_rows, file, encoding, separator) for separator in ",;|"),
    )


def _read_csv_rows(
    file: IO[bytes], encoding: str, separator: str
) -> Iterator[tuple[int, list[str]]]:
    lines = read_lines(file, encoding)
    reader = csv.reader(lines, delimiter=separator, skipinitialspace=True, strict=True)
    line_number = 1
    try:
        for cells in reader:
            yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise TableError(TableErrorCode.MALFORMED_ROW, line_number=line_number) from error


def _read_tab_separated_rows(file: IO[bytes], encoding: str) -> Iterator[tuple[int, list[str]]]:
    """Split on tabs, because Amazon does not escape quotes and a CSV reader would merge rows."""
    numbered_lines = enumerate(read_lines(file, encoding), start=1)
    max_cell_count = 0
    is_always_quoted = False
    for line_number, line in numbered_lines:
        cells = line.rstrip("\n").split("\t")
        if '"' in line:
            # A spreadsheet quotes a cell that contains a line break.
            while len(cells) < max_cell_count and _OPEN_QUOTED_CELL.fullmatch(cells[-1]):
                _, continuation = next(numbered_lines, (0, ""))
                line += continuation
                if not continuation or len(line) > csv.field_size_limit():
                    raise TableError(TableErrorCode.MALFORMED_ROW, line_number=line_number)
                cells = line.rstrip("\n").split("\t")
            if len(cells) > max_cell_count:
                is_always_quoted = all(_QUOTED_CELL.fullmatch(cell) for cell in cells)
            cells = [_unquote_cell(cell, is_always_quoted) for cell in cells]
        max_cell_count = max(max_cell_count, len(cells))
        yield line_number, cells


def _unquote_cell(cell: str, is_always_quoted: bool) -> str:
    if len(cell) < 2 or cell[0] != '"' or cell[-1] != '"':
        return cell
    if _QUOTED_CELL.fullmatch(cell):
        return cell[1:-1].replace('""', '"')
    return cell[1:-1] if is_always_quoted else cell
