"""The time up to which a marketplace's orders are known, which bounds every comparison."""

from datetime import date, datetime, timedelta
from typing import NamedTuple

from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.stores import StoreMarketplace, StoreStatus

MAX_POLLING_DELAY = timedelta(minutes=30)
"""An active store whose orders are at most this far behind counts as current."""


class HistoryEnd(NamedTuple):
    last_date: date | None
    comparison_end_minute: int


def find_history_end(row: StoreMarketplace, status: StoreStatus, now: datetime) -> HistoryEnd:
    """Return the history's last day, and the minute of today that the orders reach, else now's."""
    marketplace = MARKETPLACES_BY_ID[row.marketplace_id]
    current_minute = marketplace.get_local_minute(now)
    if row.orders_covered_until is None:
        return HistoryEnd(None, current_minute)
    today = marketplace.get_local_date(now)
    if status is StoreStatus.ACTIVE and now - row.orders_covered_until <= MAX_POLLING_DELAY:
        return HistoryEnd(today, current_minute)
    last_time = min(row.orders_covered_until - timedelta(microseconds=1), now)
    last_date = marketplace.get_local_date(last_time)
    end_minute = marketplace.get_local_minute(last_time) if last_date == today else current_minute
    return HistoryEnd(last_date, end_minute)
