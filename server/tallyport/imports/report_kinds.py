"""Recognizes a report by its columns, since Seller Central's file names are only numbers."""

from itertools import islice

from tallyport.amazon.reports.listings import FBA_INVENTORY_COLUMNS, LISTING_COLUMNS
from tallyport.amazon.reports.order_rows import ORDER_COLUMNS
from tallyport.models.report_imports import ReportKind
from tallyport.tabular.errors import TableError, TableErrorCode
from tallyport.tabular.table import Table

_MIN_MATCHING_COLUMN_COUNT = 3
_COLUMNS_BY_KIND = {
    ReportKind.FBA_INVENTORY: FBA_INVENTORY_COLUMNS,
    ReportKind.LISTINGS: LISTING_COLUMNS,
    ReportKind.ORDERS: ORDER_COLUMNS,
}


def detect_report_kind(table: Table) -> ReportKind:
    """Return the closest kind, even if a column is missing: its parser then names that column."""
    headers = {kind: table.read_header(columns) for kind, columns in _COLUMNS_BY_KIND.items()}
    kind = max(headers, key=lambda kind: len(headers[kind].indexes))
    header = headers[kind]
    is_complete_inventory = kind is ReportKind.FBA_INVENTORY and not header.missing_columns
    if len(header.indexes) < _MIN_MATCHING_COLUMN_COUNT and not is_complete_inventory:
        raise TableError(TableErrorCode.UNKNOWN_REPORT)
    return kind


def has_more_rows(table: Table, kind: ReportKind, row_count: int) -> bool:
    rows = table.iterate_rows(_COLUMNS_BY_KIND[kind], is_generated=True)
    return next(islice(rows, row_count, None), None) is not None
