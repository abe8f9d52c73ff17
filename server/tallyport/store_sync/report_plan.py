"""Decides which reports a store needs, and queues them."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.marketplaces import get_inventory_pool
from tallyport.models.store_sync import LEDGER_HISTORY, ReportRequest, SyncReportKind
from tallyport.models.stores import Store

_HISTORIES = {
    SyncReportKind.LEDGER: LEDGER_HISTORY,
    SyncReportKind.FBA_RETURNS: timedelta(days=540),
    SyncReportKind.FBM_RETURNS: timedelta(days=540),
    SyncReportKind.SHIPMENTS: timedelta(days=540),
}
_WINDOW_LENGTHS = _HISTORIES | {
    SyncReportKind.ORDERS: timedelta(days=30),
    SyncReportKind.ORDER_UPDATES: timedelta(days=30),
    SyncReportKind.FBM_RETURNS: timedelta(days=60),
    SyncReportKind.SHIPMENTS: timedelta(days=30),
}

# Amazon allows 12 shipment reports in 8 hours. The rest of that quota serves retries.
_SHIPMENT_BATCH_LENGTH = 9
_SHIPMENT_BATCH_INTERVAL = timedelta(hours=8)


def split_period(
    start: datetime, end: datetime, length: timedelta
) -> list[tuple[datetime, datetime]]:
    """Return adjacent windows of at most `length` from `start` to `end`, newest first."""
    windows = []
    while end > start:
        windows.append((max(start, end - length), end))
        end -= length
    return windows


def count_order_windows(history: timedelta) -> int:
    return math.ceil(history / _WINDOW_LENGTHS[SyncReportKind.ORDERS])


def select_pool_marketplace_ids(marketplace_ids: Sequence[str]) -> list[str]:
    """Return one marketplace for each FBA pool, since shared stock repeats in each of its own."""
    ids_by_pool = {get_inventory_pool(id_, Channel.FBA): id_ for id_ in reversed(marketplace_ids)}
    return list(ids_by_pool.values())


def queue_period_reports(
    session: Session,
    store: Store,
    kind: SyncReportKind,
    start: datetime,
    now: datetime,
    *,
    end: datetime | None = None,
    marketplace_id: str | None = None,
) -> None:
    """Queue the reports that cover `start` to `end`, which defaults to `now`."""
    windows = split_period(start, end or now, _WINDOW_LENGTHS[kind])
    for index, (start_time, end_time) in enumerate(windows):
        batch_index = index // _SHIPMENT_BATCH_LENGTH if kind == SyncReportKind.SHIPMENTS else 0
        session.add(
            ReportRequest(
                organization_id=store.organization_id,
                store_id=store.id,
                kind=kind,
                marketplace_id=marketplace_id,
                start_time=start_time,
                end_time=end_time,
                next_attempt_at=now + batch_index * _SHIPMENT_BATCH_INTERVAL,
            )
        )


def queue_daily_reports(
    session: Session,
    store: Store,
    marketplace_ids: Sequence[str],
    since: datetime,
    now: datetime,
) -> None:
    """Queue the ledger, returns and shipments from `since`, within each report's history."""
    for kind, history in _HISTORIES.items():
        start = max(now - history, since)
        if kind == SyncReportKind.LEDGER:
            for marketplace_id in select_pool_marketplace_ids(marketplace_ids):
                queue_period_reports(
                    session, store, kind, start, now, marketplace_id=marketplace_id
                )
        else:
            queue_period_reports(session, store, kind, start, now)


def queue_listings_reports(
    session: Session, store: Store, marketplace_ids: Sequence[str], now: datetime
) -> None:
    queued_ids = session.scalars(
        select(ReportRequest.marketplace_id).where(
            ReportRequest.store_id == store.id, ReportRequest.kind == SyncReportKind.LISTINGS
        )
    ).all()
    session.add_all(
        ReportRequest(
            organization_id=store.organization_id,
            store_id=store.id,
            kind=SyncReportKind.LISTINGS,
            marketplace_id=marketplace_id,
            next_attempt_at=now,
        )
        for marketplace_id in marketplace_ids
        if marketplace_id not in queued_ids
    )
