"""The SQL that sums a scope's measures for a few buyers or products."""

from typing import Any

from sqlalchemy import FromClause, Select, Subquery, and_, bindparam, select

from tallyport.analytics.scope import build_date_condition, build_market_condition
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import Order, OrderLine
from tallyport.models.sql import get_table
from tallyport.models.totals import ProductDailyTotal
from tallyport.rollups.entry_blocks import NO_BUYER_KEY
from tallyport.rollups.measures import select_costed_entries, select_costed_totals, sum_measures

UNKNOWN_KEY = NO_BUYER_KEY
"""The key of the sales that have no brand, supplier or buyer key."""

FIGURE_MEASURE_NAMES = (
    "revenue_amount",
    "unit_count",
    "profit_amount",
    "covered_revenue_amount",
    "estimated_fee_amount",
    "estimated_price_line_count",
)
BUYER_MEASURE_NAMES = (*FIGURE_MEASURE_NAMES, "order_count")
PRODUCT_MEASURE_NAMES = (
    *FIGURE_MEASURE_NAMES,
    "sales_amount",
    "covered_unit_count",
    "covered_fee_amount",
    "covered_refund_amount",
    "cost_amount",
)

_LINES = get_table(OrderLine)
_TRANSACTIONS = get_table(OrderTransaction)
_PRODUCT_TOTALS = get_table(ProductDailyTotal)


def _select_buyer_entries() -> Subquery:
    """Return the entries of the buyers in the parameter `buyer_keys`, found by their index."""
    orders = get_table(Order).alias("buyer_orders")
    order_ids = select(orders.c.id).where(
        orders.c.organization_id == bindparam("organization_id"),
        orders.c.buyer_key.in_(bindparam("buyer_keys", expanding=True)),
    )
    condition = and_(Order.id.in_(order_ids), build_market_condition(_LINES))
    return select_costed_entries(
        and_(condition, build_date_condition(_LINES.c.purchase_date)),
        and_(condition, build_date_condition(_TRANSACTIONS.c.posted_date)),
    )


def _sum_by_column(
    source: FromClause, column_name: str, measure_names: tuple[str, ...]
) -> Select[*tuple[Any, ...]]:
    column = source.c[column_name]
    return select(column, *sum_measures(source, measure_names)).group_by(column)


_BUYER_ENTRIES = _select_buyer_entries()
_COSTED_PRODUCT_TOTALS = select_costed_totals(
    # Without a condition on `organization_id`, the product index applies.
    _PRODUCT_TOTALS.c.product_id.in_(
        bindparam("product_ids", expanding=True, literal_execute=True)
    ),
    build_date_condition(_PRODUCT_TOTALS.c.date),
    build_market_condition(_PRODUCT_TOTALS),
)

TOTALS_OF_BUYERS = _sum_by_column(_BUYER_ENTRIES, "buyer_key", BUYER_MEASURE_NAMES).where(
    (_BUYER_ENTRIES.c.date != bindparam("cutoff_date"))
    | (_BUYER_ENTRIES.c.minute <= bindparam("last_minute"))
)
"""Excludes the entries on the parameter `cutoff_date` that are later than `last_minute`."""
BUYER_TOTALS_BY_DATE = _sum_by_column(_BUYER_ENTRIES, "date", FIGURE_MEASURE_NAMES)
PRODUCT_TOTALS_BY_DATE = _sum_by_column(_COSTED_PRODUCT_TOTALS, "date", FIGURE_MEASURE_NAMES)
