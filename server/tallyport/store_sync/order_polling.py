"""The job that reads the orders which changed since its last run."""

from datetime import datetime, timedelta

from tallyport.amazon.errors import InvalidResponseError, RateLimitError, RequestRejectedError
from tallyport.amazon.orders import UPPER_BOUND_MIN_AGE, search_updated_orders
from tallyport.amazon.paging import is_page_token_error
from tallyport.models.store_sync import SyncReportKind
from tallyport.models.stores import Store, StoreStatus
from tallyport.store_sync.connection import set_store_status
from tallyport.store_sync.new_orders import write_polled_orders
from tallyport.store_sync.progress import read_backfill_progress, record_progress
from tallyport.store_sync.report_plan import queue_period_reports
from tallyport.store_sync.store_jobs import StoreJob, SyncJobName, schedule_store_job

POLL_INTERVAL = timedelta(seconds=200)
"""Slightly longer than the 179 seconds in which searchOrders regains one request."""

_OVERLAP = timedelta(minutes=1)
_BACKFILL_OVERLAP = timedelta(minutes=30)
"""An order report can lack its newest orders."""
_MAX_PAGE_COUNT = 5
_MAX_INVALID_RESPONSE_COUNT = 3


def poll_orders(step: StoreJob) -> datetime:
    started_at = step.now
    start = max(_get_window_start(step), started_at - step.history)
    end = started_at - UPPER_BOUND_MIN_AGE
    try:
        is_complete = _write_pages(step, start, end)
    except InvalidResponseError:
        # One unreadable order must not stop polling for good.
        if step.failure_count < _MAX_INVALID_RESPONSE_COUNT:
            raise
        is_complete = False
    with step.job.write() as session:
        if not is_complete:
            kind = SyncReportKind.ORDER_UPDATES
            queue_period_reports(session, step.store, kind, start, step.now, end=end)
            schedule_store_job(session, step.store, SyncJobName.REPORTS, step.now)
        record_progress(session, step.store.id, polled_until=end)
        session.get_one(Store, step.store.id).last_sync_at = step.now
        step.job.state["cursor"] = end.isoformat()
    set_store_status(step.job.services, step.store, StoreStatus.ACTIVE)
    return started_at + POLL_INTERVAL


def _get_window_start(step: StoreJob) -> datetime:
    cursor = step.get_state_time("cursor")
    if cursor is not None:
        return cursor - _OVERLAP
    with step.job.services.database.read() as session:
        backfill_end = read_backfill_progress(session, step.store.id).end_time
    return (backfill_end or step.now) - _BACKFILL_OVERLAP


def _write_pages(step: StoreJob, start: datetime, end: datetime) -> bool:
    """Write the window's orders page by page. Return False if a report must supply the rest."""
    page_token: str | None = None
    seen_ids: set[str] = set()
    for _ in range(_MAX_PAGE_COUNT):
        try:
            page = search_updated_orders(
                step.client, step.marketplaces[0], step.marketplace_ids, start, end, page_token
            )
        except RateLimitError:
            if page_token is None:
                raise
            return False
        except RequestRejectedError as error:
            if not is_page_token_error(error, page_token):
                raise
            return False
        page_ids = {order.amazon_order_id for order in page.items}
        if page_ids and page.next_token and page_ids <= seen_ids:
            raise InvalidResponseError(f"searchOrders repeats a page of {len(page_ids)} orders")
        seen_ids |= page_ids
        if page.items:
            with step.job.write() as session:
                write_polled_orders(session, step.store, page.items, step.now)
        if not page.next_token:
            return True
        page_token = page.next_token
    return False
