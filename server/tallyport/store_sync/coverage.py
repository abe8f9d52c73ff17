"""Records which marketplaces a store sells in, and which period its imported orders cover."""

from collections.abc import Iterable
from datetime import datetime
from itertools import pairwise

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.sql import build_upsert
from tallyport.models.stores import (
    DateRange,
    OrderHistoryGap,
    Store,
    StoreMarketplace,
    load_history_gaps,
)
from tallyport.models.totals import DailyTotal


def add_store_marketplaces(session: Session, store: Store, marketplace_ids: Iterable[str]) -> None:
    rows = [
        {
            "organization_id": store.organization_id,
            "store_id": store.id,
            "marketplace_id": marketplace_id,
        }
        for marketplace_id in marketplace_ids
    ]
    if rows:
        session.execute(build_upsert(session, StoreMarketplace).on_conflict_do_nothing(), rows)


def record_order_coverage(
    session: Session, store: Store, marketplace_id: str, start: datetime, end: datetime
) -> None:
    """Add `start` to `end` to the marketplace's history. Days that it skips become a gap."""
    add_store_marketplaces(session, store, [marketplace_id])
    coverage = session.get_one(StoreMarketplace, (store.organization_id, marketplace_id))
    marketplace = MARKETPLACES_BY_ID[marketplace_id]
    start_date, end_date = marketplace.get_local_date(start), marketplace.get_local_date(end)
    stored_gaps = _load_gaps(session, store, marketplace_id)
    gaps = [
        remainder
        for gap_start, gap_end in stored_gaps
        for remainder in (
            (gap_start, min(gap_end, start_date)),
            (max(gap_start, end_date), gap_end),
        )
    ]
    if coverage.history_start_date and coverage.orders_covered_until:
        gaps.append((end_date, coverage.history_start_date))
        gaps.append((marketplace.get_local_date(coverage.orders_covered_until), start_date))
    gaps = sorted((gap_start, gap_end) for gap_start, gap_end in gaps if gap_start < gap_end)
    if gaps != stored_gaps:
        _replace_gaps(session, store, marketplace_id, gaps)
    coverage.history_start_date = min(coverage.history_start_date or start_date, start_date)
    coverage.orders_covered_until = max(coverage.orders_covered_until or end, end)


def close_short_gaps(session: Session, store: Store, marketplace_id: str) -> None:
    """Count a gap as days without orders if the covered history has such a run of its length.

    An uploaded report does not state its period, so adjacent reports leave a gap wherever the
    days at their boundary had no order.
    """
    gaps = _load_gaps(session, store, marketplace_id)
    if not gaps:
        return
    order_dates = session.scalars(
        select(DailyTotal.date)
        .filter_by(organization_id=store.organization_id, marketplace_id=marketplace_id)
        .where(DailyTotal.demand_unit_count > 0)
        .distinct()
        .order_by(DailyTotal.date)
    ).all()
    max_run_day_count = max(
        (
            (later - earlier).days - 1
            for earlier, later in pairwise(order_dates)
            if not any(start < later and earlier < end for start, end in gaps)
        ),
        default=0,
    )
    long_gaps = [(start, end) for start, end in gaps if (end - start).days > max_run_day_count]
    _replace_gaps(session, store, marketplace_id, long_gaps)


def _load_gaps(session: Session, store: Store, marketplace_id: str) -> list[DateRange]:
    return load_history_gaps(session, store.organization_id).get(marketplace_id, [])


def _replace_gaps(
    session: Session, store: Store, marketplace_id: str, gaps: list[DateRange]
) -> None:
    key = {"organization_id": store.organization_id, "marketplace_id": marketplace_id}
    session.execute(delete(OrderHistoryGap).filter_by(**key))
    session.add_all(
        OrderHistoryGap(**key, store_id=store.id, start_date=start, end_date=end)
        for start, end in gaps
    )
    session.flush()
