"""The store-wide forecast: which SKUs run out when."""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import timedelta
from operator import itemgetter

import numpy as np

from tallyport.inventory.demand import DAYS_PER_WEEK, FORECAST_HORIZON_DAYS, forecast_daily_units
from tallyport.inventory.forecast import build_shortage, compute_scaled_advice
from tallyport.inventory.paging import SortKey, get_title_key, select_page
from tallyport.inventory.pools import Pool
from tallyport.inventory.positions import Inventory, StockPosition, count_skus
from tallyport.inventory.projection import find_run_out_indexes, spread_arrivals
from tallyport.inventory.rows import build_identity
from tallyport.inventory.schemas import (
    RunOutQuery,
    RunOutRow,
    RunOutSort,
    RunOutTimeline,
    RunOutWeek,
)
from tallyport.inventory.stock_list import filter_positions


def build_timeline(inventory: Inventory, query: RunOutQuery) -> RunOutTimeline:
    positions = filter_positions(inventory, query)
    run_outs = [
        run_out
        for pool in inventory.pools
        for run_out in _find_run_outs(pool, positions, query.sales_percent)
    ]
    entries = ((_get_sort_key(*run_out, query), run_out) for run_out in run_outs)
    page, next_cursor = select_page(entries, query, query.direction == "desc")
    first_indexes: dict[int, int] = {}
    for position, index in sorted(run_outs, key=itemgetter(1)):
        first_indexes.setdefault(position.product.id, index)
    return RunOutTimeline(
        items=[_build_row(inventory, *run_out, query.sales_percent) for run_out in page],
        next_cursor=next_cursor,
        horizon_days=FORECAST_HORIZON_DAYS,
        run_out_count=len(first_indexes),
        late_count=count_skus(
            position for position, index in run_outs if index < position.lead_time.total_days
        ),
        weeks=_count_by_week(inventory, first_indexes.values()),
    )


def _find_run_outs(
    pool: Pool, positions: Sequence[StockPosition], sales_percent: int
) -> list[tuple[StockPosition, int]]:
    """Return the positions of `pool` that run out within the horizon, with the day's index."""
    positions = [
        position
        for position in positions
        if position.pool is pool and position.product.discontinued_on is None
    ]
    supply = np.zeros((len(positions), FORECAST_HORIZON_DAYS))
    for row_index, position in enumerate(positions):
        if position.arrivals:
            supply[row_index] = spread_arrivals(position.arrivals, pool.today, supply.shape[1])
    supply[:, 0] += [position.available for position in positions]
    rates = [position.sales.forecast_rate for position in positions]
    day_weights = forecast_daily_units(
        sales_percent / 100, pool.weekday_ratios, pool.today, FORECAST_HORIZON_DAYS
    )
    demand = np.outer([rate.unit_count / max(rate.day_count, 1) for rate in rates], day_weights)
    indexes = find_run_out_indexes(supply.cumsum(axis=1), demand.cumsum(axis=1)).tolist()
    return [run_out for run_out in zip(positions, indexes, strict=True) if run_out[1] >= 0]


def _get_sort_key(position: StockPosition, run_out_index: int, query: RunOutQuery) -> SortKey:
    """Break ties by the earliest run-out, then by the most units sold."""
    product_id, pool_id = position.product.id, position.pool.id
    if query.sort == RunOutSort.TITLE:
        return (0, 0, 0, get_title_key(position.product.title), product_id, pool_id)
    value = run_out_index
    if query.sort == RunOutSort.RESTOCK_QUANTITY:
        value = compute_scaled_advice(position, query.sales_percent).restock_quantity
    return (value, run_out_index, -position.sales.rate.unit_count, "", product_id, pool_id)


def _build_row(
    inventory: Inventory, position: StockPosition, run_out_index: int, sales_percent: int
) -> RunOutRow:
    advice = compute_scaled_advice(position, sales_percent)
    return RunOutRow(
        **dict(build_identity(inventory, position)),
        available=position.available,
        restock_quantity=advice.restock_quantity,
        order_by_date=advice.order_by_date,
        run_out_date=position.pool.today + timedelta(days=run_out_index),
        run_out_days=run_out_index,
        restock_days=position.lead_time.total_days,
        is_lead_time_set=position.lead_time.is_set,
        shortage=build_shortage(position, sales_percent),
    )


def _count_by_week(inventory: Inventory, run_out_indexes: Iterable[int]) -> list[RunOutWeek]:
    if not inventory.pools:
        return []
    today = min(pool.today for pool in inventory.pools)
    counts = Counter(index - index % DAYS_PER_WEEK for index in run_out_indexes)
    return [
        RunOutWeek(start_date=today + timedelta(days=index), count=counts[index])
        for index in range(0, FORECAST_HORIZON_DAYS, DAYS_PER_WEEK)
    ]
