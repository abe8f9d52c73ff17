"""Parses the All Orders report, by order date or by last update."""

import math
from collections import Counter
from collections.abc import Callable, Iterator
from contextlib import closing
from datetime import UTC, datetime
from itertools import groupby
from typing import Self

from tallyport.amazon.records import LineAmounts, OrderLineRecord, OrderRecord
from tallyport.amazon.reports.order_rows import (
    ORDER_COLUMNS,
    LineFields,
    OrderFields,
    read_line_fields,
    read_marketplace,
    read_order_fields,
)
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace
from tallyport.tabular.errors import TableError, TableErrorCode
from tallyport.tabular.external_sort import ExternalSorter
from tallyport.tabular.table import Table

MAX_ORDER_ROW_COUNT = 10_000
"""An order's rows are held in memory."""

_RUN_LENGTH = 2_000
_PROGRESS_LINE_INTERVAL = 10_000

_Order = tuple[OrderFields, list[LineFields]]


class OrdersReport:
    """A validated report. Its orders wait on disk, so use it as a context manager."""

    def __init__(self, default_marketplace: Marketplace | None) -> None:
        self.default_marketplace = default_marketplace
        """The marketplace that multi-channel orders are assigned to."""
        self.order_counts_by_marketplace_id: Counter[str | None] = Counter()
        self.skus: set[str] = set()
        self._first_timestamp = math.inf
        self._last_timestamp = -math.inf
        self._sorter = ExternalSorter[_Order](lambda order: order[0].purchased_at, _RUN_LENGTH)

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_: object) -> None:
        self._sorter.close()

    @property
    def order_count(self) -> int:
        return self.order_counts_by_marketplace_id.total()

    @property
    def marketplaces(self) -> list[Marketplace]:
        """The marketplaces that the rows name, the one with the most orders first."""
        counts = self.order_counts_by_marketplace_id.most_common()
        return [
            MARKETPLACES_BY_ID[marketplace_id] for marketplace_id, _ in counts if marketplace_id
        ]

    def add_order(self, fields: OrderFields, lines: list[LineFields]) -> None:
        self._sorter.add_item((fields, lines))
        self.skus.update(line[0] for line in lines)
        self.order_counts_by_marketplace_id[fields.marketplace_id] += 1
        self._first_timestamp = min(self._first_timestamp, fields.purchased_at)
        self._last_timestamp = max(self._last_timestamp, fields.purchased_at)

    def get_purchase_period(self) -> tuple[datetime, datetime]:
        """Return the first and the last purchase time. The report must have an order."""
        return (
            datetime.fromtimestamp(self._first_timestamp, UTC),
            datetime.fromtimestamp(self._last_timestamp, UTC),
        )

    def iterate_orders(self) -> Iterator[OrderRecord]:
        """Yield each order with all its lines, oldest first."""
        for fields, lines in self._sorter.iterate_sorted():
            yield OrderRecord(
                marketplace_id=fields.marketplace_id or self._get_default_marketplace().id,
                amazon_order_id=fields.amazon_order_id,
                purchased_at=datetime.fromtimestamp(fields.purchased_at, UTC),
                updated_at=datetime.fromtimestamp(fields.updated_at, UTC),
                channel=fields.channel,
                status=fields.status,
                lines=[_build_line(line) for line in lines],
                is_multi_channel=fields.marketplace_id is None,
                is_replacement=fields.is_replacement,
            )

    def _get_default_marketplace(self) -> Marketplace:
        return self.default_marketplace or self.marketplaces[0]


def _build_line(fields: LineFields) -> OrderLineRecord:
    sku, quantity, amounts = fields[:3]
    return OrderLineRecord(sku, quantity, LineAmounts(*amounts) if amounts else None, *fields[3:])


def parse_orders_report(
    table: Table,
    default_marketplace: Marketplace | None = None,
    *,
    accept_unknown_status: bool = False,
    report_progress: Callable[[int], None] = lambda line_number: None,
) -> OrdersReport:
    """Validate every row and group the rows into orders, wherever in the file they stand."""
    report = OrdersReport(default_marketplace)
    fragments = ExternalSorter[_Order](lambda order: order[0].amazon_order_id, _RUN_LENGTH)
    with closing(fragments):
        for fragment in _read_fragments(table, accept_unknown_status, report_progress):
            fragments.add_item(fragment)
        for _, group in groupby(fragments.iterate_sorted(), lambda item: item[0].amazon_order_id):
            report.add_order(*_merge_fragments(group))
    return report


def _read_fragments(
    table: Table, accept_unknown_status: bool, report_progress: Callable[[int], None]
) -> Iterator[_Order]:
    """Yield each run of adjacent rows that have equal order fields."""
    fragment: _Order | None = None
    for row in table.iterate_rows(ORDER_COLUMNS, is_generated=True):
        marketplace = read_marketplace(row)
        fields = read_order_fields(row, marketplace, accept_unknown_status)
        if fragment is None or fragment[0] != fields:
            if fragment is not None:
                yield fragment
            fragment = (fields, [])
        fragment[1].append(read_line_fields(row, marketplace, fields.status))
        _check_row_count(fragment)
        if row.line_number % _PROGRESS_LINE_INTERVAL == 0:
            report_progress(row.line_number)
    if fragment is not None:
        yield fragment


def _merge_fragments(fragments: Iterator[_Order]) -> _Order:
    """Join an order's fragments: it keeps its first line's channel and its newest status."""
    merged, lines = next(fragments)
    for fields, more_lines in fragments:
        if fields.updated_at > merged.updated_at:
            merged = merged._replace(updated_at=fields.updated_at, status=fields.status)
        lines += more_lines
        _check_row_count((merged, lines))
    return merged, lines


def _check_row_count(order: _Order) -> None:
    fields, lines = order
    if len(lines) > MAX_ORDER_ROW_COUNT:
        raise TableError(TableErrorCode.ORDER_TOO_LARGE, value=fields.amazon_order_id)
