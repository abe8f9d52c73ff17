"""How far a store's order backfill is, and which period its orders cover without a gap."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import takewhile

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.marketplaces import Marketplace
from tallyport.models.store_sync import ReportRequest, SyncReportKind
from tallyport.models.stores import Store
from tallyport.store_sync.connection import list_participating_marketplaces
from tallyport.store_sync.coverage import record_order_coverage


@dataclass(frozen=True)
class BackfillProgress:
    completed_count: int
    total_count: int
    covered_from: datetime | None
    """The start of the newest run of completed windows, or None before the first."""
    end_time: datetime | None
    """Where the backfill ends and polling begins."""

    @property
    def has_recent_orders(self) -> bool:
        return self.covered_from is not None

    @property
    def is_complete(self) -> bool:
        return 0 < self.total_count == self.completed_count


def read_backfill_progress(session: Session, store_id: int) -> BackfillProgress:
    windows = session.scalars(
        select(ReportRequest)
        .where(ReportRequest.store_id == store_id, ReportRequest.kind == SyncReportKind.ORDERS)
        .order_by(ReportRequest.end_time.desc())
    ).all()
    covered_windows = list(takewhile(lambda window: window.is_complete, windows))
    return BackfillProgress(
        completed_count=sum(window.is_complete for window in windows),
        total_count=len(windows),
        covered_from=covered_windows[-1].start_time if covered_windows else None,
        end_time=windows[0].end_time if windows else None,
    )


def record_progress(session: Session, store_id: int, polled_until: datetime | None = None) -> None:
    """Update the store's progress and covered period from its reports and `polled_until`."""
    store = session.get_one(Store, store_id)
    progress = read_backfill_progress(session, store_id)
    if progress.end_time is None:
        return
    percent = 100 * progress.completed_count // progress.total_count
    store.backfill_percent = None if progress.is_complete else percent
    if progress.covered_from is None:
        return
    gap_start = session.scalar(
        select(func.min(ReportRequest.start_time)).where(
            ReportRequest.store_id == store_id,
            ReportRequest.kind == SyncReportKind.ORDER_UPDATES,
            ~ReportRequest.is_complete,
        )
    )
    covered_until = max(progress.end_time, gap_start or polled_until or progress.end_time)
    for marketplace in list_participating_marketplaces(session, store_id):
        covered_from = _round_up_to_day_start(marketplace, progress.covered_from)
        record_order_coverage(session, store, marketplace.id, covered_from, covered_until)


def _round_up_to_day_start(marketplace: Marketplace, time: datetime) -> datetime:
    """Return the first local midnight at or after `time`, which excludes a partial day."""
    previous_date = marketplace.get_local_date(time - timedelta(microseconds=1))
    return marketplace.get_day_start(previous_date + timedelta(days=1))
