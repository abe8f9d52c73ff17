"""Reads a pool's sales and stock-outs into the arrays that the demand rules take."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction

import numpy as np
from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session

from tallyport.inventory.demand import (
    AVERAGE_WINDOW_DAYS,
    FORECAST_WINDOW_DAYS,
    BoolArray,
    DemandHistory,
    IntArray,
    SalesRate,
    compute_sales_rates,
)
from tallyport.inventory.pools import Pool
from tallyport.models.inventory import StockoutPeriod
from tallyport.models.products import Listing
from tallyport.models.sql import sum_integers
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
    """The days on which the SKU was out of stock or not yet listed."""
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


def load_demand_history(
    session: Session, pool: Pool, product_ids: Sequence[int], end_date: date, day_count: int
) -> DemandHistory:
    """Return one row per entry of `product_ids`, for the covered days before `end_date`."""
    end_date = min(end_date, pool.history_end_date)
    start_date = min(max(end_date - timedelta(days=day_count), pool.history_start_date), end_date)
    row_indexes = {product_id: index for index, product_id in enumerate(product_ids)}
    unit_counts = np.zeros((len(product_ids), (end_date - start_date).days), dtype=np.int64)
    totals = ProductDailyTotal
    for product_id, day, unit_count in session.connection().execute(
        select(totals.product_id, totals.date, totals.demand_unit_count).where(
            *_build_sales_conditions(pool, product_ids, start_date, end_date)
        )
    ):
        if product_id in row_indexes:
            unit_counts[row_indexes[product_id], (day - start_date).days] += unit_count
    is_unavailable = _load_unavailable_days(session, pool, row_indexes, start_date, unit_counts)
    return DemandHistory(start_date, unit_counts, is_unavailable)


def load_baselines(
    session: Session, pool: Pool, product_ids: Sequence[int], end_date: date
) -> dict[int, SalesBaseline]:
    history = load_demand_history(session, pool, product_ids, end_date, AVERAGE_WINDOW_DAYS)
    revenue_amounts: dict[int, dict[str, int]] = defaultdict(dict)
    priced_unit_counts: dict[int, int] = defaultdict(int)
    totals = ProductDailyTotal
    for product_id, currency, amount, unit_count in session.connection().execute(
        select(
            totals.product_id,
            totals.currency,
            sum_integers(totals.revenue_amount),
            sum_integers(totals.unit_count),
        )
        .where(*_build_sales_conditions(pool, product_ids, history.start_date, history.end_date))
        .group_by(totals.product_id, totals.currency)
    ):
        if unit_count > 0:
            revenue_amounts[product_id][currency] = amount
            priced_unit_counts[product_id] += unit_count
    history_end_date, day_count = history.end_date, history.day_count
    return {
        product_id: SalesBaseline(
            end_date=history_end_date,
            rate=rate,
            forecast_rate=forecast_rate if forecast_rate.day_count else rate,
            excluded_day_count=day_count - rate.day_count,
            revenue_amounts=revenue_amounts[product_id],
            priced_unit_count=priced_unit_counts[product_id],
        )
        for product_id, rate, forecast_rate in zip(
            product_ids,
            compute_sales_rates(history, AVERAGE_WINDOW_DAYS),
            compute_sales_rates(history, FORECAST_WINDOW_DAYS),
            strict=True,
        )
    }


def load_stockout_baselines(
    session: Session, pool: Pool, stockouts: Sequence[StockoutPeriod]
) -> dict[StockoutPeriod, SalesBaseline]:
    """Return how each stock-out's SKU sold up to the day on which the stock-out started."""
    stockouts_by_date: dict[date, list[StockoutPeriod]] = defaultdict(list)
    for stockout in stockouts:
        stockouts_by_date[stockout.start_date].append(stockout)
    results = {}
    for start_date, group in stockouts_by_date.items():
        baselines = load_baselines(session, pool, [entry.product_id for entry in group], start_date)
        results.update({entry: baselines[entry.product_id] for entry in group})
    return results


def load_stockouts(session: Session, pool: Pool, since_date: date) -> Sequence[StockoutPeriod]:
    """Return the stock-outs of `pool.id` that had not ended by `since_date`, oldest first."""
    return session.scalars(
        select(StockoutPeriod)
        .where(
            StockoutPeriod.organization_id == pool.organization_id,
            *_build_stockout_conditions(pool, since_date),
        )
        .order_by(StockoutPeriod.start_date)
    ).all()


def _build_product_condition(
    model: type[ProductDailyTotal | StockoutPeriod | Listing],
    pool: Pool,
    product_ids: Sequence[int],
) -> ColumnElement[bool]:
    if len(product_ids) <= MAX_PRODUCT_FILTER_SIZE:
        return model.product_id.in_(product_ids)
    return model.organization_id == pool.organization_id


def _build_sales_conditions(
    pool: Pool, product_ids: Sequence[int], start_date: date, end_date: date
) -> list[ColumnElement[bool]]:
    return [
        _build_product_condition(ProductDailyTotal, pool, product_ids),
        ProductDailyTotal.date >= start_date,
        ProductDailyTotal.date < end_date,
        ProductDailyTotal.marketplace_id.in_(pool.marketplace_ids),
        ProductDailyTotal.channel == pool.channel,
    ]


def _build_stockout_conditions(pool: Pool, since_date: date) -> list[ColumnElement[bool]]:
    return [
        StockoutPeriod.pool == pool.id,
        or_(StockoutPeriod.end_date.is_(None), StockoutPeriod.end_date > since_date),
    ]


def _load_unavailable_days(
    session: Session,
    pool: Pool,
    row_indexes: Mapping[int, int],
    start_date: date,
    unit_counts: IntArray,
) -> BoolArray:
    def get_column_index(day: date) -> int:
        return max((day - start_date).days, 0)

    product_ids = list(row_indexes)
    is_unavailable = np.zeros_like(unit_counts, dtype=bool)
    for product_id, first_date, end_date in session.connection().execute(
        select(StockoutPeriod.product_id, StockoutPeriod.start_date, StockoutPeriod.end_date).where(
            _build_product_condition(StockoutPeriod, pool, product_ids),
            *_build_stockout_conditions(pool, start_date),
        )
    ):
        if product_id in row_indexes:
            end_index = None if end_date is None else get_column_index(end_date)
            is_unavailable[row_indexes[product_id], get_column_index(first_date) : end_index] = True

    first_listed_on = func.min(Listing.listed_on)
    for product_id, listed_on in session.connection().execute(
        select(Listing.product_id, first_listed_on)
        .where(
            _build_product_condition(Listing, pool, product_ids),
            Listing.marketplace_id.in_(pool.marketplace_ids),
        )
        .group_by(Listing.product_id)
        .having(first_listed_on > start_date)
    ):
        if product_id in row_indexes and listed_on is not None:
            row_index, end_index = row_indexes[product_id], get_column_index(listed_on)
            # A re-created listing is dated after its first sale, which proves that it existed.
            has_sold = np.cumsum(unit_counts[row_index, :end_index]) > 0
            is_unavailable[row_index, :end_index] |= ~has_sold
    return is_unavailable
