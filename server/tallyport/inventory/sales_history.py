"""Reads a pool's sales and stock-outs into the arrays that the demand rules take."""

import functools
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction
from typing import Any, NamedTuple

import numpy as np
from sqlalchemy import Executable, bindparam, select
from sqlalchemy.orm import Session

from tallyport.cache import VersionedCache
from tallyport.inventory.availability import StockoutRange
from tallyport.inventory.demand import (
    AVERAGE_WINDOW_DAYS,
    FORECAST_WINDOW_DAYS,
    DemandHistory,
    IntArray,
    SalesRate,
    compute_sales_rates,
)
from tallyport.inventory.pools import Pool
from tallyport.models.sql import get_table
from tallyport.models.totals import ProductDailyTotal

MAX_PRODUCT_FILTER_SIZE = 500
"""Up to this many products are read by id. More are read as one range of the organization."""


@dataclass(frozen=True, slots=True)
class SalesBaseline:
    """How a SKU sold in one pool during the 30 days before `end_date`."""

    end_date: date
    rate: SalesRate
    forecast_rate: SalesRate
    """The rate over the last 28 of those days, or `rate` when none of them was sellable."""
    excluded_day_count: int
    """The days on which the SKU was out of stock or not yet listed, or that no import covers."""
    revenue_amounts: Mapping[str, int]
    """By currency."""
    priced_unit_count: int
    """The units behind `revenue_amounts`. Multi-channel units have no price."""

    def estimate_revenue(self, unit_count: Fraction | float) -> dict[str, int]:
        """Value `unit_count` at the average price, split by currency as the sales were."""
        return {
            currency: round(unit_count * amount / self.priced_unit_count)
            for currency, amount in self.revenue_amounts.items()
        }


class _Sales(NamedTuple):
    """One entry per requested product."""

    unit_counts: IntArray
    revenue_amounts: list[dict[str, int]]
    priced_unit_counts: list[int]


class PoolSalesReader:
    """Reads windows of one pool's sales, and reuses a window until its daily totals change.

    New orders and edits raise the data version every few minutes, but leave complete days alone.
    """

    def __init__(self, session: Session, cache: VersionedCache, pool: Pool) -> None:
        self._session = session
        self._pool = pool
        key = ("sales_windows", pool.organization_id, pool.store_id, pool.id)
        version = (pool.today, pool.correction_version)
        self._windows = cache.get_or_compute(key, version, VersionedCache)

    def load_history(
        self, product_ids: Sequence[int], end_date: date, day_count: int
    ) -> DemandHistory:
        """Return one row per entry of `product_ids`, for the covered days before `end_date`."""
        start_date, end_date = self._clip_window(end_date, day_count)
        row_indexes = {product_id: index for index, product_id in enumerate(product_ids)}
        unit_counts = np.zeros((len(product_ids), (end_date - start_date).days), dtype=np.int64)
        for product_id, day, unit_count in self._query_rows(product_ids, start_date, end_date):
            if (index := row_indexes.get(product_id)) is not None:
                unit_counts[index, (day - start_date).days] += unit_count
        return self._build_history(product_ids, start_date, unit_counts)

    def load_baselines(
        self, product_ids: Sequence[int], end_date: date
    ) -> dict[int, SalesBaseline]:
        start_date, end_date = self._clip_window(end_date, AVERAGE_WINDOW_DAYS)
        sales = self._windows.get_or_compute(
            (start_date, end_date, len(product_ids)),
            (tuple(product_ids), self._pool.get_sales_fingerprint(start_date, end_date)),
            lambda: self._query_sales(product_ids, start_date, end_date),
        )
        history = self._build_history(product_ids, start_date, sales.unit_counts)
        rates = compute_sales_rates(history, AVERAGE_WINDOW_DAYS)
        forecast_rates = compute_sales_rates(history, FORECAST_WINDOW_DAYS)
        day_count = history.day_count
        return {
            product_id: SalesBaseline(
                end_date=end_date,
                rate=rates[index],
                forecast_rate=(forecast_rates if forecast_rates[index].day_count else rates)[index],
                excluded_day_count=day_count - rates[index].day_count,
                revenue_amounts=sales.revenue_amounts[index],
                priced_unit_count=sales.priced_unit_counts[index],
            )
            for index, product_id in enumerate(product_ids)
        }

    def load_stockout_baselines(
        self, stockouts: Iterable[StockoutRange]
    ) -> dict[StockoutRange, SalesBaseline]:
        """Return how each stock-out's SKU sold up to the day on which the stock-out started."""
        stockouts_by_date: dict[date, list[StockoutRange]] = defaultdict(list)
        for stockout in stockouts:
            stockouts_by_date[stockout.start_date].append(stockout)
        results = {}
        # Consecutive windows overlap, so in date order they find their pages in the cache.
        for start_date, group in sorted(stockouts_by_date.items()):
            product_ids = sorted(stockout.product_id for stockout in group)
            baselines = self.load_baselines(product_ids, start_date)
            results.update({stockout: baselines[stockout.product_id] for stockout in group})
        return results

    def _build_history(
        self, product_ids: Sequence[int], start_date: date, unit_counts: IntArray
    ) -> DemandHistory:
        history = self._pool.availability.build_history(product_ids, start_date, unit_counts)
        start_index = (start_date - self._pool.history_start_date).days
        is_gap = self._pool.is_history_gap[start_index : start_index + history.day_count]
        return DemandHistory(start_date, unit_counts, history.is_unavailable | is_gap)

    def _clip_window(self, end_date: date, day_count: int) -> tuple[date, date]:
        end_date = min(end_date, self._pool.history_end_date)
        start_date = max(end_date - timedelta(days=day_count), self._pool.history_start_date)
        return min(start_date, end_date), end_date

    def _query_rows(
        self, product_ids: Sequence[int], start_date: date, end_date: date, *extra_names: str
    ) -> Sequence[Sequence[Any]]:
        """Return product id, date, demand and `extra_names`, possibly of other products too."""
        statement = _select_rows(len(product_ids) <= MAX_PRODUCT_FILTER_SIZE, extra_names)
        parameters = {
            "organization_id": self._pool.organization_id,
            "product_ids": product_ids,
            "start_date": start_date,
            "end_date": end_date,
            "marketplace_ids": self._pool.marketplace_ids,
            "channel": self._pool.channel,
        }
        return self._session.connection().execute(statement, parameters).all()

    def _query_sales(self, product_ids: Sequence[int], start_date: date, end_date: date) -> _Sales:
        row_indexes = {product_id: index for index, product_id in enumerate(product_ids)}
        sales = _Sales(
            unit_counts=np.zeros((len(product_ids), (end_date - start_date).days), dtype=np.int64),
            revenue_amounts=[{} for _ in product_ids],
            priced_unit_counts=[0] * len(product_ids),
        )
        extra_names = ("unit_count", "currency", "revenue_amount")
        rows = self._query_rows(product_ids, start_date, end_date, *extra_names)
        for product_id, day, demand_unit_count, unit_count, currency, revenue_amount in rows:
            if (index := row_indexes.get(product_id)) is None:
                continue
            sales.unit_counts[index, (day - start_date).days] += demand_unit_count
            if unit_count > 0:
                amounts = sales.revenue_amounts[index]
                amounts[currency] = amounts.get(currency, 0) + revenue_amount
                sales.priced_unit_counts[index] += unit_count
        return sales


@functools.cache
def _select_rows(is_by_product: bool, extra_names: tuple[str, ...]) -> Executable:
    """Built once, because a year of stock-outs executes it for every day and pool."""
    totals = get_table(ProductDailyTotal).c
    return select(*totals["product_id", "date", "demand_unit_count", *extra_names]).where(
        totals.product_id.in_(bindparam("product_ids", expanding=True))
        if is_by_product
        else totals.organization_id == bindparam("organization_id"),
        totals.date >= bindparam("start_date"),
        totals.date < bindparam("end_date"),
        totals.marketplace_id.in_(bindparam("marketplace_ids", expanding=True)),
        totals.channel == bindparam("channel"),
    )
