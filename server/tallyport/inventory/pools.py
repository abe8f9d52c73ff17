"""Inventory pools: the marketplaces that share a stock, and the days their orders cover."""

from collections import defaultdict
from collections.abc import Collection, Hashable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from itertools import chain

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.inventory.availability import Availability, ListingDates, load_availability
from tallyport.inventory.demand import BoolArray, FloatArray, compute_weekday_ratios
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace, get_inventory_pool
from tallyport.models.stores import StoreMarketplace, load_history_gaps
from tallyport.models.totals import DailyTotal
from tallyport.rollups.corrections import read_correction_version


@dataclass(frozen=True, eq=False)
class Pool:
    id: str
    """A value of `get_inventory_pool`. It is unique within a store."""
    organization_id: int
    store_id: int
    channel: Channel
    marketplaces: tuple[Marketplace, ...]
    """In descending order of units sold. The first one sets the pool's calendar."""
    today: date
    history_start_date: date
    history_end_date: date
    """The day after the last complete day that the order data covers."""
    is_history_gap: BoolArray
    """For each day from `history_start_date`, whether the first marketplace's orders skip it."""
    weekday_ratios: FloatArray
    daily_sales: Sequence[tuple[int, ...]]
    """Each marketplace's units and revenue, for each day from `history_start_date`."""
    correction_version: int
    """Changes with the corrections of orders, which can leave `daily_sales` equal."""
    availability: Availability

    @cached_property
    def history_fingerprint(self) -> Hashable:
        """A value that changes with the sales and the stock-outs of the complete days."""
        end_date = self.history_end_date
        stockouts = frozenset(
            stockout._replace(end_date=min(stockout.end_date or end_date, end_date))
            for stockout in chain.from_iterable(self.availability.stockouts.values())
            if stockout.start_date < end_date
        )
        ratios = self.weekday_ratios.tobytes()
        return self.history_start_date, end_date, ratios, self.correction_version, stockouts

    def get_sales_fingerprint(self, start_date: date, end_date: date) -> Hashable:
        """Return a value that changes when orders from `start_date` to `end_date` change."""
        start_index = (start_date - self.history_start_date).days
        return tuple(self.daily_sales[start_index : start_index + (end_date - start_date).days])

    @property
    def marketplace_ids(self) -> list[str]:
        return [marketplace.id for marketplace in self.marketplaces]

    @property
    def stale_history_date(self) -> date | None:
        """The last day of the order data, unless that is yesterday or there is no data."""
        is_stale = self.history_start_date < self.history_end_date < self.today
        return self.history_end_date - timedelta(days=1) if is_stale else None


def load_pools(
    session: Session,
    organization_id: int,
    now: datetime,
    pool_keys: Collection[tuple[int, str]],
    listing_dates: ListingDates,
) -> list[Pool]:
    """Return the pools whose store id and pool id are in `pool_keys`."""
    members: dict[tuple[int, str, Channel], list[StoreMarketplace]] = defaultdict(list)
    for row in session.scalars(
        select(StoreMarketplace)
        .where(StoreMarketplace.organization_id == organization_id)
        .order_by(StoreMarketplace.marketplace_id)
    ):
        for channel in Channel:
            pool_id = get_inventory_pool(row.marketplace_id, channel)
            members[row.store_id, pool_id, channel].append(row)
    return [
        _load_pool(session, pool_id, channel, rows, now, listing_dates)
        for (store_id, pool_id, channel), rows in members.items()
        if (store_id, pool_id) in pool_keys
    ]


def find_history_bounds(rows: Sequence[StoreMarketplace], now: datetime) -> tuple[date, date]:
    """Return the half-open range of complete days that the orders of `rows` cover."""
    end_dates = [
        MARKETPLACES_BY_ID[row.marketplace_id].get_local_date(min(row.orders_covered_until, now))
        for row in rows
        if row.orders_covered_until is not None
    ]
    end_date = max(end_dates, default=now.date())
    start_dates = [row.history_start_date for row in rows if row.history_start_date is not None]
    return min([*start_dates, end_date]), end_date


def _load_pool(
    session: Session,
    pool_id: str,
    channel: Channel,
    rows: Sequence[StoreMarketplace],
    now: datetime,
    listing_dates: ListingDates,
) -> Pool:
    organization_id = rows[0].organization_id
    start_date, end_date = find_history_bounds(rows, now)
    daily_unit_counts = [0] * (end_date - start_date).days
    daily_sales: list[tuple[int, ...]] = [()] * len(daily_unit_counts)
    marketplace_units = {row.marketplace_id: 0 for row in rows}
    totals = DailyTotal
    for day, marketplace_id, row_channel, unit_count, revenue_amount in (
        session.connection()
        .execute(
            select(
                totals.date,
                totals.marketplace_id,
                totals.channel,
                totals.demand_unit_count,
                totals.revenue_amount,
            )
            .where(
                totals.organization_id == organization_id,
                totals.date >= start_date,
                totals.date < end_date,
                totals.marketplace_id.in_(marketplace_units),
            )
            .order_by(totals.date, totals.marketplace_id)
        )
        .all()
    ):
        day_index = (day - start_date).days
        daily_unit_counts[day_index] += unit_count
        marketplace_units[marketplace_id] += unit_count
        if row_channel == channel:
            daily_sales[day_index] += (unit_count, revenue_amount)
    marketplaces = tuple(
        MARKETPLACES_BY_ID[marketplace_id]
        for marketplace_id in sorted(marketplace_units, key=lambda key: -marketplace_units[key])
    )
    is_history_gap = np.zeros(len(daily_unit_counts), dtype=bool)
    for gap_start, gap_end in load_history_gaps(session, organization_id).get(
        marketplaces[0].id, []
    ):
        is_history_gap[(gap_start - start_date).days : (gap_end - start_date).days] = True
    return Pool(
        id=pool_id,
        organization_id=organization_id,
        store_id=rows[0].store_id,
        channel=channel,
        marketplaces=marketplaces,
        today=marketplaces[0].get_local_date(now),
        history_start_date=start_date,
        history_end_date=end_date,
        is_history_gap=is_history_gap,
        weekday_ratios=compute_weekday_ratios(
            np.array(daily_unit_counts), end_date, is_history_gap
        ),
        daily_sales=daily_sales,
        correction_version=read_correction_version(session, organization_id),
        availability=load_availability(
            session,
            organization_id,
            pool_id,
            {key: listing_dates.get(key, {}) for key in marketplace_units},
        ),
    )
