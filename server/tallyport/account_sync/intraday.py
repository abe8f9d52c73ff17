"""Totals for parts of a day, cached until that day changes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property, partial
from typing import Any

import numpy as np
from dateutil.relativedelta import relativedelta
from numpy.typing import NDArray
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from tallyport.account_sync.schemas import TOTAL_NAMES, HourlyTotals, Totals
from tallyport.cache import VersionedCache
from tallyport.cost_cache import get_cost_index
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace
from tallyport.models.totals import DailyTotal
from tallyport.rollups.intraday import MarketplaceDay, TimedEntries, load_day_entries

PRESET_RANGE_DAYS = (1, 7, 30)

_MINUTES_PER_HOUR = 60


@dataclass(frozen=True)
class _ChannelDay:
    identity: dict[str, Any]
    entries: TimedEntries

    @cached_property
    def hourly_totals(self) -> list[HourlyTotals]:
        hours, measures = self.entries.minutes // _MINUTES_PER_HOUR, self.entries.measures
        return [
            HourlyTotals(**self.identity, hour=hour, **_sum_rows(measures[hours == hour]))
            for hour in np.unique(hours).tolist()
        ]

    def sum_through_minute(self, last_minute: int) -> Totals:
        minutes, measures = self.entries
        return Totals(**self.identity, **_sum_rows(measures[minutes <= last_minute]))


_DAY_VERSIONS = (
    select(DailyTotal.date, func.max(DailyTotal.version))
    .where(
        DailyTotal.organization_id == bindparam("organization_id"),
        DailyTotal.date.in_(bindparam("dates", expanding=True)),
        DailyTotal.marketplace_id == bindparam("marketplace_id"),
    )
    .group_by(DailyTotal.date)
    .order_by(DailyTotal.date)
)


def load_intraday_totals(
    session: Session,
    cache: VersionedCache,
    organization_id: int,
    marketplace: Marketplace,
    now: datetime,
    end_minute: int,
) -> tuple[list[Totals], list[HourlyTotals]]:
    """Return the partial-day totals and the hourly totals that `SyncResponse` describes."""
    today = marketplace.get_local_date(now)
    last_year_date = today - relativedelta(years=1)
    partial_dates = {last_year_date, *(today - timedelta(days) for days in PRESET_RANGE_DAYS)}
    yesterday = today - timedelta(days=1)
    hourly_dates = {
        today,
        yesterday,
        last_year_date,
        yesterday - timedelta(days=1),
        yesterday - relativedelta(years=1),
    }
    parameters = {"organization_id": organization_id, "marketplace_id": marketplace.id}
    day_versions = (
        session.connection()
        .execute(_DAY_VERSIONS, {**parameters, "dates": list(partial_dates | hourly_dates)})
        .all()
    )
    partial_totals: list[Totals] = []
    hourly_totals: list[HourlyTotals] = []
    for local_date, version in day_versions:
        day = MarketplaceDay(organization_id, marketplace.id, local_date)
        load_channel_days = partial(_load_channel_days, session, cache, day)
        for channel_day in cache.get_or_compute(("intraday", day), version, load_channel_days):
            if local_date in partial_dates:
                partial_totals.append(channel_day.sum_through_minute(end_minute))
            if local_date in hourly_dates:
                hourly_totals.extend(channel_day.hourly_totals)
    return partial_totals, hourly_totals


def _load_channel_days(
    session: Session, cache: VersionedCache, day: MarketplaceDay
) -> list[_ChannelDay]:
    currency = MARKETPLACES_BY_ID[day.marketplace_id].currency
    costs = get_cost_index(session, cache, day.organization_id, currency)
    entries_by_channel = load_day_entries(session, day, costs, TOTAL_NAMES)
    identity = {"date": day.date, "marketplace_id": day.marketplace_id, "currency": currency}
    return [
        _ChannelDay(identity | {"channel": channel}, entries_by_channel[channel])
        for channel in Channel
        if channel in entries_by_channel
    ]


def _sum_rows(totals: NDArray[np.int64]) -> dict[str, Any]:
    return dict(zip(TOTAL_NAMES, totals.sum(axis=0).tolist(), strict=True))
