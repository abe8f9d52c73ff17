"""The error that every table reader raises."""

from enum import StrEnum

_MAX_VALUE_LENGTH = 80


class TableErrorCode(StrEnum):
    EMPTY_FILE = "empty_file"
    UNREADABLE_FILE = "unreadable_file"
    UNKNOWN_REPORT = "unknown_report"
    MISSING_COLUMN = "missing_column"
    DUPLICATE_COLUMN = "duplicate_column"
    REPEATED_HEADER = "repeated_header"
    MALFORMED_ROW = "malformed_row"
    MISSING_VALUE = "missing_value"
    INVALID_VALUE = "invalid_value"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    DAMAGED_IDENTIFIER = "damaged_identifier"
    CURRENCY_MISMATCH = "currency_mismatch"
    CONFLICTING_ROWS = "conflicting_rows"
    ORDER_TOO_LARGE = "order_too_large"


class TableError(Exception):
    """A fault in a table, with its position where one is known."""

    def __init__(
        self,
        code: TableErrorCode,
        *,
        column: str | None = None,
        line_number: int | None = None,
        value: str | None = None,
    ) -> None:
        self.code = code
        self.column = column
        self.line_number = line_number
        self.value = value[:_MAX_VALUE_LENGTH] if value else None
        super().__init__(
            f"{code}: column={column!r}, line_number={line_number}, value={self.value!r}"
        )


class AmbiguousValueError(ValueError):
    """A number or date has two readings, and no convention was given to choose one."""
