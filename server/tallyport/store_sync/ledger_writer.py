"""Derives stock by fulfillment center and past FBA stock-outs from the inventory ledger."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, timedelta

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from tallyport.amazon.records import LedgerRecord
from tallyport.marketplaces import SHARED_EU_POOL
from tallyport.models.inventory import LocationStock, StockoutPeriod
from tallyport.models.products import Product
from tallyport.models.sql import get_table
from tallyport.models.stores import Store
from tallyport.store_sync.product_writer import find_product_ids

_ONE_DAY = timedelta(days=1)

Period = tuple[date, date]
"""A half-open range of dates. An open period ends on `date.max`."""


@dataclass
class LedgerSummary:
    dates: set[date] = field(default_factory=set)
    first_dates: dict[str, date] = field(default_factory=dict)
    in_stock_dates: dict[str, set[date]] = field(default_factory=lambda: defaultdict(set))
    last_date: date = date.min
    last_quantities: dict[tuple[str, str], int] = field(default_factory=dict)
    """Units by SKU and location at the end of `last_date`."""


def summarize_ledger(records: Iterable[LedgerRecord]) -> LedgerSummary:
    summary = LedgerSummary()
    for record in records:
        summary.dates.add(record.date)
        summary.first_dates[record.sku] = min(
            record.date, summary.first_dates.get(record.sku, date.max)
        )
        if record.date > summary.last_date:
            summary.last_date, summary.last_quantities = record.date, {}
        if record.ending_quantity <= 0:
            continue
        summary.in_stock_dates[record.sku].add(record.date)
        if record.date == summary.last_date:
            key = (record.sku, record.location)
            previous_quantity = summary.last_quantities.get(key, 0)
            summary.last_quantities[key] = previous_quantity + record.ending_quantity
    return summary


def merge_stockout_periods(
    stored_periods: list[Period], ledger_range: Period, stockout_dates: set[date]
) -> list[Period]:
    """Replace the part of `stored_periods` inside `ledger_range` with `stockout_dates`."""
    range_start, range_end = ledger_range
    periods = [(day, day + _ONE_DAY) for day in stockout_dates]
    for start, end in stored_periods:
        # The ledger lags, so a stock-out on its last day continues into the current one.
        continues_ledger = end == date.max and range_end - _ONE_DAY in stockout_dates
        periods.append((start, min(end, range_start)))
        periods.append((range_end if continues_ledger else max(start, range_end), end))
    merged: list[Period] = []
    for start, end in sorted(period for period in periods if period[0] < period[1]):
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(end, merged[-1][1]))
        else:
            merged.append((start, end))
    return merged


def write_ledger(session: Session, store: Store, pool: str, summary: LedgerSummary) -> None:
    product_ids = find_product_ids(session, store, summary.first_dates)
    if not product_ids:
        return
    _write_location_stocks(session, store, pool, summary, product_ids)
    # The ledger can omit stock held in another EU country, so neither a missing row nor a zero
    # balance proves a stock-out of the shared pool. Its periods come from stock levels only.
    if pool != SHARED_EU_POOL:
        _write_stockout_periods(session, store, pool, summary, product_ids)


def _write_location_stocks(
    session: Session, store: Store, pool: str, summary: LedgerSummary, product_ids: dict[str, int]
) -> None:
    is_in_pool = (LocationStock.pool == pool) & LocationStock.product_id.in_(
        select(Product.id).where(Product.store_id == store.id)
    )
    newer_row = select(LocationStock.pool).where(
        is_in_pool, LocationStock.ledger_date > summary.last_date
    )
    if session.scalar(newer_row.limit(1)) is not None:
        return
    session.execute(delete(get_table(LocationStock)).where(is_in_pool))
    rows = [
        {
            "product_id": product_ids[sku],
            "pool": pool,
            "location": location,
            "organization_id": store.organization_id,
            "available": quantity,
            "ledger_date": summary.last_date,
        }
        for (sku, location), quantity in summary.last_quantities.items()
        if sku in product_ids
    ]
    if rows:
        session.execute(insert(get_table(LocationStock)), rows)


def _write_stockout_periods(
    session: Session, store: Store, pool: str, summary: LedgerSummary, product_ids: dict[str, int]
) -> None:
    is_in_pool = (StockoutPeriod.pool == pool) & StockoutPeriod.product_id.in_(
        select(Product.id).where(Product.store_id == store.id)
    )
    query = select(StockoutPeriod.product_id, StockoutPeriod.start_date, StockoutPeriod.end_date)
    periods: dict[int, list[Period]] = defaultdict(list)
    for product_id, start_date, end_date in session.execute(query.where(is_in_pool)):
        periods[product_id].append((start_date, end_date or date.max))
    for sku, product_id in product_ids.items():
        # Amazon can omit zero balances, so a reported day without a row is a day without stock.
        first_date = summary.first_dates[sku]
        stockout_dates = {day for day in summary.dates if day >= first_date}
        periods[product_id] = merge_stockout_periods(
            periods[product_id],
            (first_date, summary.last_date + _ONE_DAY),
            stockout_dates - summary.in_stock_dates[sku],
        )
    session.execute(delete(get_table(StockoutPeriod)).where(is_in_pool))
    rows = [
        {
            "product_id": product_id,
            "pool": pool,
            "organization_id": store.organization_id,
            "start_date": start_date,
            "end_date": None if end_date == date.max else end_date,
        }
        for product_id, product_periods in periods.items()
        for start_date, end_date in product_periods
    ]
    if rows:
        session.execute(insert(get_table(StockoutPeriod)), rows)
