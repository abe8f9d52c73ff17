"""The faults that exclude a row from an import."""

from enum import StrEnum

from pydantic import BaseModel

from tallyport.tabular.errors import TableErrorCode


class ProblemCode(StrEnum):
    UNMAPPED_COLUMNS = "unmapped_columns"
    MISSING_HEADER = "missing_header"
    UNKNOWN_SKU = "unknown_sku"
    AMBIGUOUS_SKU = "ambiguous_sku"
    CONFLICTING_DUPLICATE = "conflicting_duplicate"
    OUT_OF_RANGE = "out_of_range"
    UNKNOWN_CURRENCY = "unknown_currency"
    NOT_LISTED = "not_listed"
    INVALID_PRICE_LIMITS = "invalid_price_limits"


class ImportProblem(BaseModel):
    code: ProblemCode | TableErrorCode
    line_number: int | None
    sku: str | None
    column: str | None
    value: str | None
    """The cell's text, or for `conflicting_duplicate` the number of a line that disagrees."""


class RowError(Exception):
    def __init__(
        self,
        code: ProblemCode | TableErrorCode,
        column: str | None = None,
        value: str | None = None,
    ) -> None:
        super().__init__(f"{code}: column={column!r}, value={value!r}")
        self.code = code
        self.column = column
        self.value = value
