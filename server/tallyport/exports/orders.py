"""The orders file: one row per order line, newest order first."""

from collections.abc import Iterator

from tallyport.database import Database
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.orders.figures import load_order_figures
from tallyport.orders.listing import load_orders
from tallyport.orders.schemas import OrderDetail, OrderFilters, OrderLineDetail, ProfitStatus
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
            details = load_order_figures(session, orders)
        yield from (_build_row(order, line) for order in details for line in order.lines)
        if cursor is None:
            return


def _build_row(order: OrderDetail, line: OrderLineDetail) -> list[CsvCell]:
    """Lines that count nowhere have no amounts, so that each column sums to the true total."""
    is_counted = line.profit_status not in _UNCOUNTED_STATUSES
    amounts = (
        line.sales_amount,
        line.revenue_amount,
        line.fee_amount,
        line.cost_amount,
        line.refund_amount,
        line.profit_amount,
    )
    notes = (
        _STATUS_NOTES.get(line.profit_status),
        "Price estimated" if line.is_price_estimated else None,
        "Fees estimated" if line.is_fee_estimated else None,
    )
    hour, minute = divmod(order.purchase_minute, 60)
    return [
        order.amazon_order_id,
        order.purchase_date,
        f"{hour:02}:{minute:02}",
        MARKETPLACES_BY_ID[order.marketplace_id].country_code,
        line.channel.value,
        order.status.capitalize(),
        line.sku,
        line.title,
        line.quantity if is_counted else None,
        order.currency,
        *(convert_amount_to_cell(item, order.currency) if is_counted else None for item in amounts),
        ", ".join(filter(None, notes)),
    ]
