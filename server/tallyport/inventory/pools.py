"""Inventory pools: the marketplaces that share a stock, and the days their orders cover."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.inventory.demand import WEEKDAY_WINDOW_DAYS, FloatArray, compute_weekday_ratios
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace, get_inventory_pool
from tallyport.models.stores import StoreMarketplace
from tallyport.models.totals import DailyTotal


@dataclass(frozen=True, eq=False)
class Pool:
    id: str
    """A value of `get_inventory_pool`. It is unique within a store."""
    organization_id: int
    store_id: int
    channel: Channel
    marketplaces: tuple[Marketplace, ...]
    """In descending order of recent units. The first one sets the pool's calendar."""
    today: date
    history_start_date: date
    history_end_date: date
    """The day after the last complete day that the order data covers."""
    weekday_ratios: FloatArray

    @property
    def marketplace_ids(self) -> list[str]:
        return [marketplace.id for marketplace in self.marketplaces]

    @property
    def stale_history_date(self) -> date | None:
        """The last day of the order data, unless that is yesterday or there is no data."""
        is_stale = self.history_start_date < self.history_end_date < self.today
        return self.history_end_date - timedelta(days=1) if is_stale else None


def load_pools(session: Session, organization_id: int, now: datetime) -> list[Pool]:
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
        _load_pool(session, pool_id, channel, rows, now)
        for (_, pool_id, channel), rows in members.items()
    ]


def _find_history_bounds(rows: Sequence[StoreMarketplace], now: datetime) -> tuple[date, date]:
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
) -> Pool:
    start_date, end_date = _find_history_bounds(rows, now)
    window_start_date = max(start_date, end_date - timedelta(days=WEEKDAY_WINDOW_DAYS))
    daily_unit_counts = np.zeros((end_date - window_start_date).days, dtype=np.int64)
    marketplace_units = {row.marketplace_id: 0 for row in rows}
    for day, marketplace_id, unit_count in session.execute(
        select(DailyTotal.date, DailyTotal.marketplace_id, DailyTotal.demand_unit_count).where(
            DailyTotal.organization_id == rows[0].organization_id,
            DailyTotal.date >= window_start_date,
            DailyTotal.date < end_date,
            DailyTotal.marketplace_id.in_(marketplace_units),
        )
    ):
        daily_unit_counts[(day - window_start_date).days] += unit_count
        marketplace_units[marketplace_id] += unit_count
    marketplaces = tuple(
        MARKETPLACES_BY_ID[marketplace_id]
        for marketplace_id in sorted(marketplace_units, key=lambda key: -marketplace_units[key])
    )
    return Pool(
        id=pool_id,
        organization_id=rows[0].organization_id,
        store_id=rows[0].store_id,
        channel=channel,
        marketplaces=marketplaces,
        today=marketplaces[0].get_local_date(now),
        history_start_date=start_date,
        history_end_date=end_date,
        weekday_ratios=compute_weekday_ratios(daily_unit_counts, end_date),
    )
