"""The orders file: one row per order line, newest order first."""

from collections.abc import Iterator, Sequence
from typing import Any

from tallyport.database import Database
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.orders import Order, OrderLine
from tallyport.orders.figures import ORDER_LINE_FIGURES
from tallyport.orders.listing import load_orders
from tallyport.orders.schemas import OrderFilters, ProfitStatus
from tallyport.tabular.csv_writer import CsvCell, convert_amount_to_cell

ORDER_HEADER = (
    "Order ID",
    "Date",
    "Time",
    "Marketplace",
    "Channel",
    "Status",
    "SKU",
    "Title",
    "Quantity",
    "Currency",
    "Sales",
    "Revenue",
    "Fees",
    "Product cost",
    "Refunds",
    "Profit",
    "Notes",
)
BATCH_ORDER_COUNT = 1000

_STATUS_NOTES = {
    ProfitStatus.COST_MISSING: "Cost missing",
    ProfitStatus.FEES_MISSING: "Fees unknown",
    ProfitStatus.PRICE_MISSING: "Price unknown",
    ProfitStatus.CANCELED: "Canceled",
    ProfitStatus.MULTI_CHANNEL: "Sold outside Amazon",
}
_UNCOUNTED_STATUSES = (ProfitStatus.CANCELED, ProfitStatus.MULTI_CHANNEL)
_LINES = ORDER_LINE_FIGURES.with_only_columns(
    OrderLine.purchase_date,
    OrderLine.purchase_minute,
    *ORDER_LINE_FIGURES.selected_columns[
        "order_id",
        "channel",
        "sku",
        "title",
        "profit_status",
        "is_price_estimated",
        "is_fee_estimated",
        "quantity",
        "sales_amount",
        "revenue_amount",
        "fee_amount",
        "cost_amount",
        "refund_amount",
        "profit_amount",
    ],
)


def iterate_order_rows(
    database: Database, organization_id: int, filters: OrderFilters
) -> Iterator[list[CsvCell]]:
    """Read each batch in its own transaction, so that a slow download holds no connection."""
    cursor = None
    while True:
        with database.read() as session:
            orders, cursor = load_orders(
                session, organization_id, filters, cursor, BATCH_ORDER_COUNT
            )
            lines_by_order_id: dict[int, list[Sequence[Any]]] = {order.id: [] for order in orders}
            parameters = {"order_ids": list(lines_by_order_id)}
            for line in session.connection().execute(_LINES, parameters).all():
                lines_by_order_id[line.order_id].append(line)
        for order in orders:
            yield from (_build_row(order, line) for line in lines_by_order_id[order.id])
        if cursor is None:
            return


def _build_row(order: Order, line: Sequence[Any]) -> list[CsvCell]:
    """Lines that count nowhere have no amounts, so that each column sums to the true total."""
    purchase_date, purchase_minute, _, channel, sku, title, profit_status, *figures = line
    is_price_estimated, is_fee_estimated, quantity, *amounts = figures
    if profit_status in _UNCOUNTED_STATUSES:
        quantity, amounts = None, [None] * len(amounts)
    notes = (
        _STATUS_NOTES.get(profit_status),
        "Price estimated" if is_price_estimated else None,
        "Fees estimated" if is_fee_estimated else None,
    )
    marketplace = MARKETPLACES_BY_ID[order.marketplace_id]
    hour, minute = divmod(purchase_minute, 60)
    return [
        order.amazon_order_id,
        purchase_date,
        f"{hour:02}:{minute:02}",
        marketplace.country_code,
        channel,
        order.status.capitalize(),
        sku,
        title,
        quantity,
        marketplace.currency,
        *[convert_amount_to_cell(amount, marketplace.currency) for amount in amounts],
        ", ".join(filter(None, notes)),
    ]
