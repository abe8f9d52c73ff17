"""Finds a table's header row and matches its cells to the expected columns."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from tallyport.tabular.errors import TableError, TableErrorCode

_MAX_NAME_LENGTH = 200
_DIGIT = re.compile(r"\d")
_IGNORED_CHARACTERS = re.compile(r"[\W_]+")


@dataclass(frozen=True)
class Column:
    name: str
    aliases: tuple[str, ...] = ()
    """Other names, in order of preference."""
    is_required: bool = False
    is_text: bool = False
    """Whether the cells are no evidence of how the file spells numbers and dates."""


@dataclass(frozen=True)
class Header:
    line_number: int
    cells: list[str]
    indexes: dict[str, int]
    value_indexes: list[int]
    missing_columns: list[str]
    duplicate_columns: list[str]

    @property
    def score(self) -> tuple[int, int, int]:
        label_count = sum(1 for cell in self.cells if cell.strip() and not _DIGIT.search(cell))
        return -len(self.missing_columns), len(self.indexes), label_count

    def validate(self) -> None:
        if self.missing_columns:
            raise TableError(TableErrorCode.MISSING_COLUMN, column=self.missing_columns[0])
        if self.duplicate_columns:
            raise TableError(
                TableErrorCode.DUPLICATE_COLUMN,
                column=self.duplicate_columns[0],
                line_number=self.line_number,
            )


@lru_cache(maxsize=4096)
def _normalize_name(name: str) -> str:
    return _IGNORED_CHARACTERS.sub("", name).casefold()


def _match_header(line_number: int, cells: list[str], columns: Sequence[Column]) -> Header:
    names = [_normalize_name(cell) if len(cell) <= _MAX_NAME_LENGTH else "" for cell in cells]
    header = Header(line_number, cells, {}, [], [], [])
    for column in columns:
        accepted_names = map(_normalize_name, (column.name, *column.aliases))
        name = next((name for name in accepted_names if name in names), None)
        if name is None:
            if column.is_required:
                header.missing_columns.append(column.name)
            continue
        header.indexes[column.name] = names.index(name)
        if not column.is_text:
            header.value_indexes.append(names.index(name))
        if names.count(name) > 1:
            header.duplicate_columns.append(column.name)
    return header


def find_header(rows: Sequence[tuple[int, list[str]]], columns: Sequence[Column]) -> Header:
    """Return the first of `rows` that matches `columns` best, so title rows are skipped."""
    headers = (_match_header(line_number, cells, columns) for line_number, cells in rows)
    return max(headers, key=lambda header: header.score)
