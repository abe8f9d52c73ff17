"""The profit that one more unit of a SKU would earn."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.inventory.demand import AVERAGE_WINDOW_DAYS
from tallyport.inventory.positions import StockPosition
from tallyport.inventory.sales_history import MAX_PRODUCT_FILTER_SIZE
from tallyport.marketplaces import get_inventory_pool
from tallyport.models.sql import get_table
from tallyport.models.totals import ProductDailyTotal
from tallyport.rollups.measures import select_costed_totals, sum_measures

StockKey = tuple[int, str]
"""A product id and a pool id."""

_TOTALS = get_table(ProductDailyTotal)


def load_unit_profits(
    session: Session, organization_id: int, currency: str, positions: Sequence[StockPosition]
) -> dict[StockKey, int]:
    """Return the profit per unit in each position's sales window, at its current unit cost.

    A position is absent if it has no cost, or no sale with known fees in `currency`.
    """
    unit_costs_by_end_date: dict[date, dict[StockKey, int]] = defaultdict(dict)
    for position in positions:
        if position.unit_cost is not None:
            key = (position.product.id, position.pool.id)
            unit_costs_by_end_date[position.sales.end_date][key] = position.unit_cost
    unit_profits = {}
    for end_date, unit_costs in unit_costs_by_end_date.items():
        product_ids = {product_id for product_id, _ in unit_costs}
        proceeds = _load_unit_proceeds(session, organization_id, currency, product_ids, end_date)
        for key in unit_costs.keys() & proceeds.keys():
            unit_profits[key] = proceeds[key] - unit_costs[key]
    return unit_profits


def _load_unit_proceeds(
    session: Session, organization_id: int, currency: str, product_ids: set[int], end_date: date
) -> dict[StockKey, int]:
    """Return the profit per unit before the unit cost, for at least `product_ids`."""
    totals = select_costed_totals(
        _TOTALS.c.product_id.in_(product_ids)
        if len(product_ids) <= MAX_PRODUCT_FILTER_SIZE
        else _TOTALS.c.organization_id == organization_id,
        _TOTALS.c.date >= end_date - timedelta(days=AVERAGE_WINDOW_DAYS),
        _TOTALS.c.date < end_date,
        _TOTALS.c.currency == currency,
    )
    group_columns = (totals.c.product_id, totals.c.marketplace_id, totals.c.channel)
    measures = sum_measures(totals, ["profit_amount", "cost_amount", "covered_unit_count"])
    statement = select(*group_columns, *measures).group_by(*group_columns)
    amounts: Counter[StockKey] = Counter()
    unit_counts: Counter[StockKey] = Counter()
    for row in session.execute(statement):
        key = (row.product_id, get_inventory_pool(row.marketplace_id, row.channel))
        amounts[key] += row.profit_amount + row.cost_amount
        unit_counts[key] += row.covered_unit_count
    return {key: round(amounts[key] / count) for key, count in unit_counts.items() if count}
