"""The days that a statement can count, because the order history covers them."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from itertools import groupby

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.account_sync.history import find_history_end
from tallyport.analytics.scope import DateRange, SalesScope
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.stores import Store, StoreMarketplace, load_history_gaps


def find_uncovered_dates(
    session: Session, scope: SalesScope, date_range: DateRange, now: datetime
) -> set[date]:
    """Return the dates of `date_range`, through today, that no history in `scope` covers."""
    gaps_by_marketplace_id = load_history_gaps(session, scope.organization_id)
    rows = session.execute(
        select(StoreMarketplace, Store.status)
        .join(Store, Store.id == StoreMarketplace.store_id)
        .where(
            StoreMarketplace.organization_id == scope.organization_id,
            StoreMarketplace.marketplace_id.in_(scope.marketplace_ids),
        )
    )
    dates = set(date_range.list_dates())
    for row, status in rows:
        today = MARKETPLACES_BY_ID[row.marketplace_id].get_local_date(now)
        dates = {day for day in dates if day <= today}
        first_date, last_date = row.history_start_date, find_history_end(row, status, now).last_date
        if first_date is None or last_date is None:
            continue
        gaps = gaps_by_marketplace_id.get(row.marketplace_id, [])
        dates = {
            day
            for day in dates
            if not first_date <= day <= last_date or any(start <= day < end for start, end in gaps)
        }
    return dates


def split_known_ranges(date_range: DateRange, unknown_dates: set[date]) -> Iterator[DateRange]:
    """Yield the runs of `date_range` between `unknown_dates`."""
    for is_unknown, run in groupby(date_range.list_dates(), lambda day: day in unknown_dates):
        if not is_unknown:
            dates = list(run)
            yield DateRange(dates[0], dates[-1] + timedelta(days=1))
