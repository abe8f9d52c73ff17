"""Turns an order record's lines into the rows that are stored for it."""

from collections import Counter
from collections.abc import Mapping
from typing import NamedTuple

from tallyport.amazon.records import LineAmounts, OrderLineRecord, OrderRecord
from tallyport.enums import OrderStatus
from tallyport.models.orders import LineKind

_ZERO_AMOUNTS = LineAmounts(0, 0, 0)


class LineValues(NamedTuple):
    """The columns of an order line that do not repeat its order's."""

    product_id: int
    kind: LineKind
    quantity: int
    sales_amount: int | None
    revenue_amount: int | None
    tax_amount: int | None
    is_price_estimated: bool
    estimated_fee_amount: int | None


def build_line_values(
    order: OrderRecord,
    product_ids: Mapping[str, int],
    estimated_unit_fees: Mapping[int, int | None],
    stored_lines: list[LineValues],
) -> list[LineValues]:
    """Return one line per product and kind, sales first, keeping earlier estimates.

    An `order` without lines gives none, unless it cancels `stored_lines`.
    """
    if not order.lines and order.status is OrderStatus.CANCELED:
        return _cancel_lines(stored_lines)
    groups: dict[tuple[int, LineKind], list[OrderLineRecord]] = {}
    for line in order.lines:
        groups.setdefault((product_ids[line.sku], _get_line_kind(order, line)), []).append(line)
    stored_sales = {line.product_id: line for line in stored_lines if line.kind is LineKind.SALE}
    values = [
        _build_sale(
            order, product_id, lines, estimated_unit_fees[product_id], stored_sales.get(product_id)
        )
        if kind is LineKind.SALE
        else _build_uncounted_line(product_id, kind, lines)
        for (product_id, kind), lines in groups.items()
    ]
    return sorted(values, key=lambda line: line.kind is not LineKind.SALE)


def collect_counted_units(lines: list[LineValues]) -> set[tuple[int, int]]:
    """Return the product id and the quantity of each line that is not canceled."""
    return {
        (line.product_id, line.quantity) for line in lines if line.kind is not LineKind.CANCELED
    }


def _cancel_lines(stored_lines: list[LineValues]) -> list[LineValues]:
    """Return one canceled line per product, without amounts."""
    quantities: Counter[int] = Counter()
    for line in stored_lines:
        quantities[line.product_id] += line.quantity
    return [
        LineValues(product_id, LineKind.CANCELED, quantity, None, None, None, False, None)
        for product_id, quantity in quantities.items()
    ]


def _get_line_kind(order: OrderRecord, line: OrderLineRecord) -> LineKind:
    if order.status is OrderStatus.CANCELED or line.is_canceled or line.quantity == 0:
        return LineKind.CANCELED
    return LineKind.MULTI_CHANNEL if order.is_multi_channel else LineKind.SALE


def _sum_amounts(lines: list[OrderLineRecord]) -> LineAmounts | None:
    if len(lines) == 1:
        return lines[0].amounts
    known_amounts = [line.amounts for line in lines if line.amounts is not None]
    return LineAmounts(*map(sum, zip(*known_amounts, strict=True))) if known_amounts else None


def _build_uncounted_line(
    product_id: int, kind: LineKind, lines: list[OrderLineRecord]
) -> LineValues:
    sales, revenue, tax = _sum_amounts(lines) or (None, None, None)
    quantity = sum(line.quantity for line in lines)
    return LineValues(product_id, kind, quantity, sales, revenue, tax, False, None)


def _build_sale(
    order: OrderRecord,
    product_id: int,
    lines: list[OrderLineRecord],
    unit_fee: int | None,
    stored: LineValues | None,
) -> LineValues:
    quantity = sum(line.quantity for line in lines)
    if stored is not None and stored.quantity != quantity:
        stored = None
    fee = _estimate_fee(order, quantity, unit_fee, stored)
    amounts = _sum_amounts(lines) or (_ZERO_AMOUNTS if order.is_replacement else None)
    if amounts is not None:
        return LineValues(product_id, LineKind.SALE, quantity, *amounts, False, fee)
    if stored is not None and stored.sales_amount is not None:
        return stored._replace(estimated_fee_amount=fee)
    return LineValues(product_id, LineKind.SALE, quantity, None, None, None, False, fee)


def _estimate_fee(
    order: OrderRecord, quantity: int, unit_fee: int | None, stored: LineValues | None
) -> int | None:
    if order.is_replacement:
        return 0
    if stored is not None and stored.estimated_fee_amount is not None:
        return stored.estimated_fee_amount
    return None if unit_fee is None else unit_fee * quantity
