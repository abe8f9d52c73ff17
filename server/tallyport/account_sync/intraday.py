"""Totals for parts of a day, cached until that day changes."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

import numpy as np
from dateutil.relativedelta import relativedelta
from numpy.typing import NDArray
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from tallyport.account_sync.schemas import TOTAL_NAMES, HourlyTotals, Totals
from tallyport.cache import VersionedCache
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace
from tallyport.models.totals import DailyTotal
from tallyport.rollups.intraday import (
    MINUTES_PER_HOUR,
    MarketplaceDay,
    compute_bucket_totals,
    load_hourly_totals,
)
from tallyport.rollups.measures import MEASURE_NAMES

PRESET_RANGE_DAYS = (1, 7, 30)

_TOTAL_INDEXES = [MEASURE_NAMES.index(name) for name in TOTAL_NAMES]


@dataclass(frozen=True)
class _ChannelDay:
    """One channel's totals of a day, by hour and by buckets that start at `minutes`."""

    identity: dict[str, Any]
    minutes: NDArray[np.int64]
    totals: NDArray[np.int64]
    hourly_totals: list[HourlyTotals]

    def sum_through_minute(self, last_minute: int) -> Totals:
        return Totals(**self.identity, **_sum_rows(self.totals[self.minutes <= last_minute]))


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

    def get_channel_days(local_date: date, version: int) -> list[_ChannelDay]:
        day = MarketplaceDay(organization_id, marketplace.id, local_date)
        is_partial = local_date in partial_dates
        return cache.get_or_compute(
            ("intraday", day, is_partial),
            version,
            lambda: _load_channel_days(session, day, version, is_partial=is_partial),
        )

    partial_totals: list[Totals] = []
    hourly_totals: list[HourlyTotals] = []
    for local_date, version in day_versions:
        for channel_day in get_channel_days(local_date, version):
            if local_date in partial_dates:
                partial_totals.append(channel_day.sum_through_minute(end_minute))
            if local_date in hourly_dates:
                hourly_totals.extend(channel_day.hourly_totals)
    return partial_totals, hourly_totals


def _load_channel_days(
    session: Session, day: MarketplaceDay, version: int, *, is_partial: bool
) -> list[_ChannelDay]:
    """Only a day that is cut at a time of day needs buckets of one minute."""
    if is_partial:
        bucket_minutes, rows = 1, compute_bucket_totals(session, day, 1)
    else:
        bucket_minutes, rows = MINUTES_PER_HOUR, load_hourly_totals(session, day, version)
    channel_days = []
    for channel in Channel:
        matrix = np.array([row[1:] for row in rows if row[0] == channel], dtype=np.int64)
        if matrix.size == 0:
            continue
        identity: dict[str, Any] = {
            "date": day.date,
            "marketplace_id": day.marketplace_id,
            "currency": MARKETPLACES_BY_ID[day.marketplace_id].currency,
            "channel": channel,
        }
        minutes, totals = matrix[:, 0] * bucket_minutes, matrix[:, 1:][:, _TOTAL_INDEXES]
        hours = minutes // MINUTES_PER_HOUR
        hourly_totals = [
            HourlyTotals(**identity, hour=hour, **_sum_rows(totals[hours == hour]))
            for hour in np.unique(hours).tolist()
        ]
        channel_days.append(_ChannelDay(identity, minutes, totals, hourly_totals))
    return channel_days


def _sum_rows(totals: NDArray[np.int64]) -> dict[str, Any]:
    return dict(zip(TOTAL_NAMES, totals.sum(axis=0).tolist(), strict=True))
