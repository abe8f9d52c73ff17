"""A table whose columns are found by name and whose cells are parsed by type."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, tzinfo
from decimal import Decimal
from functools import cached_property
from itertools import islice

from tallyport.money import MAX_AMOUNT, convert_to_minor_units, get_currency_exponent
from tallyport.tabular.errors import AmbiguousValueError, TableError, TableErrorCode
from tallyport.tabular.header import Column, Header, find_header
from tallyport.tabular.numbers import infer_decimal_separator, parse_decimal
from tallyport.tabular.times import infer_day_first, parse_wall_time

__all__ = ["Column", "Row", "RowSource", "Table"]

RowSource = Callable[[], Iterator[tuple[int, list[str]]]]
"""Yields each row's line number and cells, from the top on every call."""

MAX_COUNT = 100_000_000
MAX_IDENTIFIER_LENGTH = 128

_HEADER_SEARCH_ROW_COUNT = 50
_MAX_SEARCHED_LINE_COUNT = 10_000
_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d{2}", re.IGNORECASE)
# Amazon's own spellings, which fill almost every cell and skip the general parser.
_PLAIN_AMOUNT = re.compile(r"[0-9]{1,9}\.[0-9]{2}")
_PLAIN_COUNT = re.compile(r"[0-9]{1,8}")
_TOTALS_LABELS = frozenset({"total", "totals", "grand total", "sum"})
_EMPTY_VALUE_MARKS = frozenset({"", "-", "--", "–", "n/a", "na", "null", "none"})


def is_rounded_identifier(text: str) -> bool:
    """Return whether a spreadsheet has rewritten a long number, as in `5.01235E+12`."""
    return "+" in text and _SCIENTIFIC_NOTATION.fullmatch(text) is not None


class Table:
    def __init__(self, *row_sources: RowSource) -> None:
        """`row_sources` are alternative readings of one file. The best header match is used."""
        self._row_sources = row_sources

    def read_header(self, columns: Sequence[Column]) -> Header:
        """Return the row that matches `columns` best, even if it lacks required ones."""
        return self._select_source(columns)[1]

    def iterate_rows(
        self, columns: Sequence[Column], *, is_generated: bool = False
    ) -> Iterator["Row"]:
        """Yield the non-empty rows below the header.

        With `is_generated`, a short last row means a cut file, and a totals row that someone
        added is skipped.
        """
        row_source, header = self._select_source(columns)
        header.validate()
        body = _Body(row_source, header, is_generated)
        for line_number, cells in body.iterate_cells():
            yield Row(line_number, cells, header.indexes, body)

    @cached_property
    def _top_rows_by_source(self) -> list[list[tuple[int, list[str]]]]:
        return [_read_top_rows(row_source) for row_source in self._row_sources]

    def _select_source(self, columns: Sequence[Column]) -> tuple[RowSource, Header]:
        candidates = [
            (row_source, find_header(top_rows, columns))
            for row_source, top_rows in zip(
                self._row_sources, self._top_rows_by_source, strict=True
            )
            if top_rows
        ]
        if not candidates:
            raise TableError(TableErrorCode.EMPTY_FILE)
        return max(candidates, key=lambda candidate: candidate[1].score)


def _read_top_rows(row_source: RowSource) -> list[tuple[int, list[str]]]:
    top_rows: list[tuple[int, list[str]]] = []
    rows = islice(row_source(), _MAX_SEARCHED_LINE_COUNT)
    non_empty_rows = (row for row in rows if "".join(row[1]).strip())
    try:
        for row in islice(non_empty_rows, _HEADER_SEARCH_ROW_COUNT):
            top_rows.append(row)
    except TableError as error:
        # The row may be malformed only in this reading. Iterating the chosen one reports it.
        if error.code is not TableErrorCode.MALFORMED_ROW:
            raise
    return top_rows


class _Body:
    """The rows below a header, and the spelling conventions that they reveal."""

    def __init__(self, row_source: RowSource, header: Header, is_generated: bool) -> None:
        self._row_source = row_source
        self._is_generated = is_generated
        self._header = header

    def iterate_cells(self) -> Iterator[tuple[int, list[str]]]:
        header = self._header
        column_count = len(header.cells)
        short_line_numbers: list[int] = []
        row_count = last_line_number = 0
        for line_number, cells in self._row_source():
            if line_number <= header.line_number or not "".join(cells).strip():
                continue
            if cells == header.cells:
                raise TableError(TableErrorCode.REPEATED_HEADER, line_number=line_number)
            if self._is_generated and self._is_totals_row(cells):
                continue
            if len(cells) != column_count:
                if "".join(cells[column_count:]).strip():
                    raise TableError(TableErrorCode.MALFORMED_ROW, line_number=line_number)
                if len(cells) < column_count:
                    short_line_numbers = [*short_line_numbers[:1], line_number]
                    cells = cells + [""] * (column_count - len(cells))
            row_count += 1
            last_line_number = line_number
            yield line_number, cells
        # Some editors trim empty trailing cells, but a single short row at the end is a cut file.
        if self._is_generated and row_count > 1 and short_line_numbers == [last_line_number]:
            raise TableError(TableErrorCode.MALFORMED_ROW, line_number=last_line_number)

    def _is_totals_row(self, cells: list[str]) -> bool:
        if cells[0].lower() not in _TOTALS_LABELS:
            return False
        return not any(character.isalpha() for character in "".join(cells[1:]))

    def _iterate_texts(self) -> Iterator[str]:
        indexes = self._header.value_indexes
        return (cells[index].strip() for _, cells in self.iterate_cells() for index in indexes)

    @cached_property
    def decimal_separator(self) -> str | None:
        return infer_decimal_separator(self._iterate_texts())

    @cached_property
    def is_day_first(self) -> bool | None:
        return infer_day_first(self._iterate_texts())


@dataclass(slots=True)
class Row:
    """One row. A `parse_` method returns None for an empty cell or an absent column."""

    line_number: int
    _cells: list[str]
    _indexes: dict[str, int]
    _body: _Body

    def get_text(self, column: str) -> str:
        index = self._indexes.get(column)
        return "" if index is None else self._cells[index].strip()

    def build_error(self, code: TableErrorCode, column: str) -> TableError:
        value = self.get_text(column)
        return TableError(code, column=column, line_number=self.line_number, value=value)

    def get_identifier(self, column: str) -> str:
        text = self.get_text(column)
        if not text:
            raise self.build_error(TableErrorCode.MISSING_VALUE, column)
        if len(text) > MAX_IDENTIFIER_LENGTH:
            raise self.build_error(TableErrorCode.INVALID_VALUE, column)
        if is_rounded_identifier(text):
            raise self.build_error(TableErrorCode.DAMAGED_IDENTIFIER, column)
        return text

    def parse_decimal(self, column: str, *, is_integral: bool = False) -> Decimal | None:
        """With `is_integral`, `1,234` is 1234 unless the file has decimal commas."""
        text = self.get_text(column)
        if not text or text.lower() in _EMPTY_VALUE_MARKS:
            return None
        try:
            return parse_decimal(text)
        except AmbiguousValueError:
            separator = self._body.decimal_separator
        except ValueError as error:
            raise self.build_error(TableErrorCode.INVALID_NUMBER, column) from error
        if separator is None and is_integral and "," in text:
            separator = "."
        if separator is None:
            raise self.build_error(TableErrorCode.AMBIGUOUS_NUMBER, column)
        return parse_decimal(text, separator)

    def parse_amount(self, column: str, currency: str) -> int | None:
        """Parse an amount into minor units of `currency`."""
        text = self.get_text(column)
        if not text:
            return None
        exponent = get_currency_exponent(currency)
        if exponent == 2 and _PLAIN_AMOUNT.fullmatch(text):
            return int(text.replace(".", ""))
        value = self.parse_decimal(column, is_integral=exponent == 0)
        if value is None:
            return None
        amount = convert_to_minor_units(value, currency)
        if abs(amount) > MAX_AMOUNT:
            raise self.build_error(TableErrorCode.INVALID_NUMBER, column)
        return amount

    def parse_count(self, column: str, *, is_signed: bool = False) -> int | None:
        text = self.get_text(column)
        if _PLAIN_COUNT.fullmatch(text):
            return int(text)
        value = self.parse_decimal(column, is_integral=True)
        if value is None:
            return None
        count = int(value)
        if count != value or abs(count) > MAX_COUNT or (count < 0 and not is_signed):
            raise self.build_error(TableErrorCode.INVALID_NUMBER, column)
        return count

    def parse_date(self, column: str, *, is_day_first: bool | None = None) -> date | None:
        value = self._parse_wall_time(column, is_day_first)
        return None if value is None else value.date()

    def parse_time(self, column: str, time_zone: tzinfo) -> datetime | None:
        """Parse a time into UTC.

        A bare date is the start of that day in `time_zone`. A time of day without an offset is
        UTC, as in Amazon's reports.
        """
        value = self._parse_wall_time(column, None)
        if value is None:
            return None
        if value.tzinfo is None:
            has_time_of_day = ":" in self.get_text(column) or value.hour or value.minute
            value = value.replace(tzinfo=UTC if has_time_of_day else time_zone)
        return value.astimezone(UTC)

    def _parse_wall_time(self, column: str, is_day_first: bool | None) -> datetime | None:
        text = self.get_text(column)
        if not text or text.lower() in _EMPTY_VALUE_MARKS:
            return None
        try:
            try:
                return parse_wall_time(text)
            except AmbiguousValueError:
                inferred = self._body.is_day_first
                return parse_wall_time(text, is_day_first if inferred is None else inferred)
        except AmbiguousValueError as error:
            raise self.build_error(TableErrorCode.AMBIGUOUS_DATE, column) from error
        except ValueError as error:
            raise self.build_error(TableErrorCode.INVALID_DATE, column) from error
