"""The state changes of a store's queued reports, and the order in which they are served."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.models.store_sync import ReportRequest, SyncReportKind
from tallyport.store_sync.store_jobs import calculate_retry_delay

_PRIORITIES = {kind: index for index, kind in enumerate(SyncReportKind)}
_KINDS_THAT_NEED_ORDERS = frozenset(
    {
        SyncReportKind.LEDGER,
        SyncReportKind.FBA_RETURNS,
        SyncReportKind.FBM_RETURNS,
        SyncReportKind.SHIPMENTS,
    }
)
_CANCELLATION_RETRY_DELAYS = (timedelta(minutes=1), timedelta(hours=5))
"""CANCELLED means no data, or a repetition within as much as four hours."""
_MAX_BACKOFF_COUNT = 8
_PERSISTENT_FAILURE_DELAY = timedelta(hours=6)
_MAX_FAILURE_COUNT = 20


def list_open_requests(session: Session, store_id: int) -> list[ReportRequest]:
    """Return the requests that can make progress, most urgent first."""
    requests = session.scalars(
        select(ReportRequest).where(
            ReportRequest.store_id == store_id, ReportRequest.next_attempt_at.is_not(None)
        )
    ).all()
    if any(_is_running_backfill(request) for request in requests):
        requests = [request for request in requests if request.kind not in _KINDS_THAT_NEED_ORDERS]
    return sorted(
        requests, key=lambda request: (request.is_complete, _PRIORITIES[request.kind], request.id)
    )


def record_success(request: ReportRequest) -> None:
    request.is_complete, request.next_attempt_at = True, None


def record_cancellation(request: ReportRequest, now: datetime) -> None:
    """Ask again soon. After that, assume that the period is empty, and check once more later."""
    request.amazon_report_id = None
    request.cancellation_count += 1
    request.is_complete = request.cancellation_count > 1
    if request.cancellation_count > len(_CANCELLATION_RETRY_DELAYS):
        request.next_attempt_at = None
    else:
        request.next_attempt_at = now + _CANCELLATION_RETRY_DELAYS[request.cancellation_count - 1]


def record_failure(request: ReportRequest, now: datetime, *, should_keep_report: bool) -> None:
    """Schedule a retry. Only reports other than orders are eventually abandoned."""
    request.failure_count += 1
    if not should_keep_report:
        request.amazon_report_id = None
    has_orders = request.kind in (SyncReportKind.ORDERS, SyncReportKind.ORDER_UPDATES)
    if request.failure_count >= _MAX_FAILURE_COUNT and not has_orders:
        request.next_attempt_at = None
    elif request.failure_count > _MAX_BACKOFF_COUNT:
        request.next_attempt_at = now + _PERSISTENT_FAILURE_DELAY
    else:
        request.next_attempt_at = now + calculate_retry_delay(request.failure_count)


def save_request(session: Session, request: ReportRequest) -> None:
    """Store the detached `request`. A finished one stays only as the backfill's progress."""
    stored_request = session.merge(request)
    if request.next_attempt_at is None and request.kind != SyncReportKind.ORDERS:
        session.delete(stored_request)
    session.flush()


def _is_running_backfill(request: ReportRequest) -> bool:
    return (
        request.kind == SyncReportKind.ORDERS
        and not request.is_complete
        and request.failure_count <= _MAX_BACKOFF_COUNT
    )
