"""The SQL that sums a scope's measures by product, buyer or date."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

import numpy as np
from sqlalchemy import ColumnElement, Select, Subquery, and_, bindparam, func, select

from tallyport.analytics.scope import (
    build_date_condition,
    build_market_condition,
    build_scope_condition,
)
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import Order, OrderLine
from tallyport.models.sql import get_table
from tallyport.models.totals import ProductDailyTotal
from tallyport.rollups.measures import select_costed_entries, sum_measures

UNKNOWN_KEY = ""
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


@dataclass(frozen=True, eq=False)
class TotalsStatement:
    """A statement whose rows are a key of `key_type` followed by `measure_names`."""

    statement: Select[*tuple[Any, ...]]
    measure_names: tuple[str, ...]
    key_type: type


def _select_scope_entries() -> Subquery:
    return select_costed_entries(
        build_scope_condition(_LINES, "purchase_date"),
        and_(
            _TRANSACTIONS.c.organization_id == bindparam("organization_id"),
            build_date_condition(_TRANSACTIONS.c.posted_date),
            build_market_condition(_LINES),
        ),
    )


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


def _sum_by_buyer(entries: Subquery, *conditions: ColumnElement[bool]) -> TotalsStatement:
    statement = (
        select(
            func.coalesce(entries.c.buyer_key, UNKNOWN_KEY),
            *sum_measures(entries, BUYER_MEASURE_NAMES),
        )
        .where(*conditions)
        .group_by(entries.c.buyer_key)
    )
    return TotalsStatement(statement, BUYER_MEASURE_NAMES, np.bytes_)


def _sum_by_column(
    source: Any, column_name: str, measure_names: Iterable[str]
) -> Select[*tuple[Any, ...]]:
    column = source.c[column_name]
    return select(column, *sum_measures(source, measure_names)).group_by(column)


def _is_before_cut(entries: Subquery) -> ColumnElement[bool]:
    """Exclude the entries on the parameter `cut_date` that are later than `last_minute`."""
    return (entries.c.date != bindparam("cut_date")) | (
        entries.c.minute <= bindparam("last_minute")
    )


_SCOPE_ENTRIES = _select_scope_entries()
_BUYER_ENTRIES = _select_buyer_entries()

TOTALS_BY_PRODUCT = TotalsStatement(
    _sum_by_column(_PRODUCT_TOTALS, "product_id", PRODUCT_MEASURE_NAMES).where(
        build_scope_condition(_PRODUCT_TOTALS)
    ),
    PRODUCT_MEASURE_NAMES,
    np.int64,
)
CUT_TOTALS_BY_PRODUCT = TotalsStatement(
    _sum_by_column(_SCOPE_ENTRIES, "product_id", PRODUCT_MEASURE_NAMES).where(
        _is_before_cut(_SCOPE_ENTRIES)
    ),
    PRODUCT_MEASURE_NAMES,
    np.int64,
)
TOTALS_BY_BUYER = _sum_by_buyer(_SCOPE_ENTRIES)
CUT_TOTALS_OF_BUYERS = _sum_by_buyer(_BUYER_ENTRIES, _is_before_cut(_BUYER_ENTRIES))

BUYER_TOTALS_BY_DATE = _sum_by_column(_BUYER_ENTRIES, "date", FIGURE_MEASURE_NAMES)
PRODUCT_TOTALS_BY_DATE = _sum_by_column(_PRODUCT_TOTALS, "date", FIGURE_MEASURE_NAMES).where(
    # Without a condition on `organization_id`, the product index applies.
    _PRODUCT_TOTALS.c.product_id.in_(
        bindparam("product_ids", expanding=True, literal_execute=True)
    ),
    build_date_condition(_PRODUCT_TOTALS.c.date),
    build_market_condition(_PRODUCT_TOTALS),
)
