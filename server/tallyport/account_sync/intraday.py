"""Totals for parts of a day, read from the order lines and cached until that day changes."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

import numpy as np
from dateutil.relativedelta import relativedelta
from numpy.typing import NDArray
from sqlalchemy import Integer, Select, and_, bindparam, func, select
from sqlalchemy.orm import Session

from tallyport.account_sync.schemas import TOTAL_NAMES, HourlyTotals, Totals
from tallyport.cache import VersionedCache
from tallyport.enums import Channel
from tallyport.marketplaces import Marketplace
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import OrderLine
from tallyport.models.totals import DailyTotal
from tallyport.rollups.measures import select_costed_entries, sum_measures

PRESET_RANGE_DAYS = (1, 7, 30)

_MINUTES_PER_HOUR = 60


@dataclass(frozen=True)
class _ChannelDay:
    """One channel's totals of a day, by hour and by buckets that start at `minutes`."""

    identity: dict[str, Any]
    minutes: NDArray[np.int64]
    totals: NDArray[np.int64]
    hourly_totals: list[HourlyTotals]

    def sum_through_minute(self, last_minute: int) -> Totals:
        return Totals(**self.identity, **_sum_rows(self.totals[self.minutes <= last_minute]))


def _select_bucket_totals() -> Select[*tuple[Any, ...]]:
    in_marketplace = OrderLine.marketplace_id == bindparam("marketplace_id")
    entries = select_costed_entries(
        and_(
            OrderLine.organization_id == bindparam("organization_id"),
            OrderLine.purchase_date == bindparam("local_date"),
            in_marketplace,
        ),
        and_(
            OrderTransaction.organization_id == bindparam("organization_id"),
            OrderTransaction.posted_date == bindparam("local_date"),
            in_marketplace,
        ),
    )
    bucket = entries.c.minute // bindparam("bucket_minutes", type_=Integer)
    group_columns = (entries.c.channel, bucket.label("bucket"))
    return select(*group_columns, *sum_measures(entries, TOTAL_NAMES)).group_by(*group_columns)


_BUCKET_TOTALS = _select_bucket_totals()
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
        # Today is reread after each new order, and is never cut, so whole hours are enough.
        bucket_minutes = 1 if local_date in partial_dates else _MINUTES_PER_HOUR
        query = {**parameters, "local_date": local_date, "bucket_minutes": bucket_minutes}
        return cache.get_or_compute(
            ("intraday", *query.values()),
            version,
            lambda: _load_channel_days(session, marketplace, query),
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
    session: Session, marketplace: Marketplace, query: dict[str, Any]
) -> list[_ChannelDay]:
    rows = session.connection().execute(_BUCKET_TOTALS, query).all()
    channel_days = []
    for channel in Channel:
        matrix = np.array([row[1:] for row in rows if row[0] == channel], dtype=np.int64)
        if matrix.size == 0:
            continue
        identity: dict[str, Any] = {
            "date": query["local_date"],
            "marketplace_id": marketplace.id,
            "currency": marketplace.currency,
            "channel": channel,
        }
        minutes, totals = matrix[:, 0] * query["bucket_minutes"], matrix[:, 1:]
        hours = minutes // _MINUTES_PER_HOUR
        hourly_totals = [
            HourlyTotals(**identity, hour=hour, **_sum_rows(totals[hours == hour]))
            for hour in np.unique(hours).tolist()
        ]
        channel_days.append(_ChannelDay(identity, minutes, totals, hourly_totals))
    return channel_days


def _sum_rows(totals: NDArray[np.int64]) -> dict[str, Any]:
    return dict(zip(TOTAL_NAMES, totals.sum(axis=0).tolist(), strict=True))
