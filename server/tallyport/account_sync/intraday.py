"""Totals for parts of a day, read from the order lines and cached until that day changes."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

import numpy as np
from dateutil.relativedelta import relativedelta
from numpy.typing import NDArray
from sqlalchemy import Select, and_, bindparam, func, select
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


@dataclass(frozen=True)
class _ChannelDay:
    """One channel's totals of a day, by minute and by hour."""

    identity: dict[str, Any]
    minutes: NDArray[np.int64]
    totals: NDArray[np.int64]
    hourly_totals: list[HourlyTotals]

    def sum_through_minute(self, last_minute: int) -> Totals:
        return Totals(**self.identity, **_sum_rows(self.totals[self.minutes <= last_minute]))


def _select_minute_totals() -> Select[*tuple[Any, ...]]:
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
    group_columns = (entries.c.channel, entries.c.minute)
    return select(*group_columns, *sum_measures(entries, TOTAL_NAMES)).group_by(*group_columns)


_MINUTE_TOTALS = _select_minute_totals()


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
    day_versions = session.execute(
        select(DailyTotal.date, func.max(DailyTotal.version))
        .where(
            DailyTotal.organization_id == organization_id,
            DailyTotal.date.in_(partial_dates | hourly_dates),
            DailyTotal.marketplace_id == marketplace.id,
        )
        .group_by(DailyTotal.date)
        .order_by(DailyTotal.date)
    ).all()

    def get_channel_days(local_date: date, version: int) -> list[_ChannelDay]:
        return cache.get_or_compute(
            ("intraday", organization_id, marketplace.id, local_date),
            version,
            lambda: _load_channel_days(session, organization_id, marketplace, local_date),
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
    session: Session, organization_id: int, marketplace: Marketplace, local_date: date
) -> list[_ChannelDay]:
    parameters = {
        "organization_id": organization_id,
        "marketplace_id": marketplace.id,
        "local_date": local_date,
    }
    rows = session.connection().execute(_MINUTE_TOTALS, parameters).all()
    channel_days = []
    for channel in Channel:
        matrix = np.array([row[1:] for row in rows if row[0] == channel], dtype=np.int64)
        if matrix.size == 0:
            continue
        identity: dict[str, Any] = {
            "date": local_date,
            "marketplace_id": marketplace.id,
            "currency": marketplace.currency,
            "channel": channel,
        }
        minutes, totals = matrix[:, 0], matrix[:, 1:]
        hours = minutes // 60
        hourly_totals = [
            HourlyTotals(**identity, hour=hour, **_sum_rows(totals[hours == hour]))
            for hour in np.unique(hours).tolist()
        ]
        channel_days.append(_ChannelDay(identity, minutes, totals, hourly_totals))
    return channel_days


def _sum_rows(totals: NDArray[np.int64]) -> dict[str, Any]:
    return dict(zip(TOTAL_NAMES, totals.sum(axis=0).tolist(), strict=True))
