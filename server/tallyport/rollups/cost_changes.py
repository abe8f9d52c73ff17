"""Keeps the daily totals equal to the costs, without reading an order line."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from datetime import date

import numpy as np
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyport.models.accounts import Organization
from tallyport.models.totals import DailyTotal, EntryBlock
from tallyport.rollups.costed_blocks import CostIndex, load_cost_index, unpack_costed_entries
from tallyport.rollups.measures import COST_MEASURE_NAMES, compute_measure
from tallyport.rollups.rebuild import BLOCK_BATCH_DAY_COUNT, exclude_products

MAX_INCREMENTAL_PRODUCT_COUNT = 50
"""With more products, summing whole days from their entry blocks is faster."""

_KEY_NAMES = ("organization_id", "date", "marketplace_id", "channel")


@contextmanager
def update_cost_totals(
    session: Session, organization_id: int, product_ids: Collection[int], start_date: date
) -> Iterator[None]:
    """Enclose a change to the costs of `product_ids` on and after `start_date`."""
    if len(product_ids) <= MAX_INCREMENTAL_PRODUCT_COUNT:
        with exclude_products(session, organization_id, product_ids, start_date):
            yield
    else:
        yield
        _recompute_days(session, organization_id, start_date)


def _recompute_days(session: Session, organization_id: int, start_date: date) -> None:
    session.flush()
    dates_by_currency = defaultdict(list)
    for currency, day in session.execute(
        select(DailyTotal.currency, DailyTotal.date)
        .where(DailyTotal.organization_id == organization_id, DailyTotal.date >= start_date)
        .distinct()
        .order_by(DailyTotal.date)
    ):
        dates_by_currency[currency].append(day)
    version = session.scalar(select(Organization.data_version).filter_by(id=organization_id))
    rows = []
    for currency, dates in dates_by_currency.items():
        costs = load_cost_index(session, organization_id, currency)
        for start in range(0, len(dates), BLOCK_BATCH_DAY_COUNT):
            batch = dates[start : start + BLOCK_BATCH_DAY_COUNT]
            rows += _sum_blocks(session, organization_id, currency, batch, costs)
    session.execute(update(DailyTotal), [row | {"version": version} for row in rows])


def _sum_blocks(
    session: Session, organization_id: int, currency: str, dates: Sequence[date], costs: CostIndex
) -> list[dict[str, object]]:
    """Return the key and the cost measures of each daily total on `dates` that has entries."""
    has_same_key = (getattr(EntryBlock, name) == getattr(DailyTotal, name) for name in _KEY_NAMES)
    keys = (getattr(EntryBlock, name) for name in _KEY_NAMES)
    statement = select(*keys, EntryBlock.entry_count, EntryBlock.numbers).where(
        *has_same_key,
        DailyTotal.organization_id == organization_id,
        DailyTotal.date.in_(dates),
        DailyTotal.currency == currency,
    )
    blocks = session.connection().execute(statement).all()
    if not blocks:
        return []
    columns, has_cost = unpack_costed_entries(blocks, costs)
    start_indexes = np.cumsum([0, *(block.entry_count for block in blocks[:-1])])
    sums_by_name = {
        name: np.add.reduceat(compute_measure(columns, has_cost, name), start_indexes).tolist()
        for name in COST_MEASURE_NAMES
    }
    return [
        {name: getattr(block, name) for name in _KEY_NAMES}
        | {name: sums[index] for name, sums in sums_by_name.items()}
        for index, block in enumerate(blocks)
    ]
