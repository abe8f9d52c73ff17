"""The days on which a SKU could not sell: out of stock, or not yet listed."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.inventory.demand import DemandHistory, IntArray
from tallyport.models.inventory import StockoutPeriod

ListingDates = Mapping[str, Mapping[int, date | None]]
"""The first day of every listing, where known, by marketplace id and product id."""


class StockoutRange(NamedTuple):
    product_id: int
    start_date: date
    end_date: date | None


@dataclass(frozen=True)
class Availability:
    """One pool's stock-outs, oldest first, and first listing dates, by product id."""

    stockouts: Mapping[int, Sequence[StockoutRange]]
    listing_dates: Mapping[int, date]

    def iterate_stockouts(self, product_id: int, since_date: date) -> Iterator[StockoutRange]:
        """Yield the product's stock-outs that had not ended by `since_date`."""
        for stockout in self.stockouts.get(product_id, ()):
            if stockout.end_date is None or stockout.end_date > since_date:
                yield stockout

    def build_history(
        self, product_ids: Sequence[int], start_date: date, unit_counts: IntArray
    ) -> DemandHistory:
        """Mark the unavailable days of `unit_counts`, whose rows follow `product_ids`."""
        is_unavailable = np.zeros_like(unit_counts, dtype=bool)
        for row_index, product_id in enumerate(product_ids):
            for _, first_date, end_date in self.iterate_stockouts(product_id, start_date):
                start_index = max((first_date - start_date).days, 0)
                end_index = None if end_date is None else (end_date - start_date).days
                is_unavailable[row_index, start_index:end_index] = True
            listing_index = (self.listing_dates.get(product_id, start_date) - start_date).days
            if listing_index > 0:
                # A re-created listing is dated after its first sale, which proves that it existed.
                has_sold = np.cumsum(unit_counts[row_index, :listing_index]) > 0
                is_unavailable[row_index, :listing_index] |= ~has_sold
        return DemandHistory(start_date, unit_counts, is_unavailable)


def load_availability(
    session: Session, organization_id: int, pool_id: str, listing_dates: ListingDates
) -> Availability:
    """`listing_dates` has the pool's marketplaces only."""
    stockouts = defaultdict(list)
    rows = session.connection().execute(
        select(StockoutPeriod.product_id, StockoutPeriod.start_date, StockoutPeriod.end_date)
        .where(StockoutPeriod.organization_id == organization_id, StockoutPeriod.pool == pool_id)
        .order_by(StockoutPeriod.start_date)
    )
    for stockout in map(StockoutRange._make, rows.all()):
        stockouts[stockout.product_id].append(stockout)
    first_dates: dict[int, date] = {}
    for dates in listing_dates.values():
        for product_id, day in dates.items():
            if day is not None and day < first_dates.get(product_id, date.max):
                first_dates[product_id] = day
    return Availability(dict(stockouts), first_dates)
