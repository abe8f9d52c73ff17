"""The job that requests, polls and imports a store's queued reports."""

import logging
import tempfile
from datetime import datetime, timedelta

from tallyport.amazon.errors import (
    InvalidResponseError,
    RateLimitError,
    RequestRejectedError,
    ThrottledError,
    UnavailableError,
)
from tallyport.amazon.report_requests import create_report, download_document, fetch_report
from tallyport.amazon.reports.documents import open_report
from tallyport.enums import Channel
from tallyport.marketplaces import get_inventory_pool
from tallyport.models.store_sync import ReportRequest, SyncReportKind
from tallyport.store_sync import report_queue
from tallyport.store_sync.progress import record_progress
from tallyport.store_sync.report_imports import import_report
from tallyport.store_sync.store_jobs import StoreJob, SyncJobName, schedule_store_job
from tallyport.tabular.errors import TableError
from tallyport.tabular.lines import iterate_blocks

logger = logging.getLogger(__name__)

_POLL_INTERVAL = timedelta(seconds=30)
_PROCESSING_TIMEOUT = timedelta(hours=6)
_RETENTION = timedelta(days=730, minutes=-5)
_REPORT_TYPES = {
    SyncReportKind.ORDER_UPDATES: "GET_FLAT_FILE_ALL_ORDERS_DATA_BY_LAST_UPDATE_GENERAL",
    SyncReportKind.LISTINGS: "GET_MERCHANT_LISTINGS_ALL_DATA",
    SyncReportKind.ORDERS: "GET_FLAT_FILE_ALL_ORDERS_DATA_BY_ORDER_DATE_GENERAL",
    SyncReportKind.LEDGER: "GET_LEDGER_SUMMARY_VIEW_DATA",
    SyncReportKind.FBA_RETURNS: "GET_FBA_FULFILLMENT_CUSTOMER_RETURNS_DATA",
    SyncReportKind.FBM_RETURNS: "GET_FLAT_FILE_RETURNS_DATA_BY_RETURN_DATE",
    SyncReportKind.SHIPMENTS: "GET_AMAZON_FULFILLED_SHIPMENTS_DATA_GENERAL",
}
_REPORT_OPTIONS = {
    SyncReportKind.LISTINGS: {"preferredReportDocumentLocale": "en_US"},
    SyncReportKind.LEDGER: {"aggregateByLocation": "FC", "aggregatedByTimePeriod": "DAILY"},
}


def process_reports(step: StoreJob) -> datetime | None:
    """Advance each due request, but import at most one, so that other stores get their turn."""
    # When the quota returns, for creating reports (True) and for reading them (False).
    quota_times: dict[bool, datetime] = {}
    attempt_times = []
    with step.job.services.database.read() as session:
        requests = report_queue.list_open_requests(session, step.store.id)
    for request in requests:
        is_creation = request.amazon_report_id is None
        is_due = request.next_attempt_at is not None and request.next_attempt_at <= step.now
        if is_due and is_creation not in quota_times:
            try:
                if _advance_request(step, request):
                    return step.now
            except RateLimitError as error:
                quota_times[is_creation] = error.retry_at
        if request.next_attempt_at is not None:
            quota_time = quota_times.get(request.amazon_report_id is None, step.now)
            attempt_times.append(max(request.next_attempt_at, quota_time))
    return min(attempt_times, default=None)


def _advance_request(step: StoreJob, request: ReportRequest) -> bool:
    """Take the next step of `request`, save it, and return whether a report has ended."""
    has_ended = False
    try:
        if request.amazon_report_id is None:
            _create_report(step, request)
        else:
            has_ended = _poll_report(step, request, request.amazon_report_id)
    except (UnavailableError, ThrottledError) as error:
        # A 429 can concern one report type only, so the other requests go first.
        _record_failure(step, request, error, should_keep_report=True)
    except (RequestRejectedError, InvalidResponseError, TableError) as error:
        _record_failure(step, request, error, should_keep_report=False)
    is_progress = has_ended and request.kind == SyncReportKind.ORDERS
    with step.job.write(is_data_change=is_progress) as session:
        report_queue.save_request(session, request)
        if is_progress:
            record_progress(session, step.store.id)
            for name in (SyncJobName.CATALOG, SyncJobName.FEE_ESTIMATES):
                schedule_store_job(session, step.store, name, step.now)
    return has_ended


def _create_report(step: StoreJob, request: ReportRequest) -> None:
    start_time = request.start_time and max(request.start_time, step.now - _RETENTION)
    if start_time and request.end_time and start_time >= request.end_time:
        report_queue.record_success(request)
        return
    request.amazon_report_id = create_report(
        step.client,
        _REPORT_TYPES[request.kind],
        _select_marketplace_ids(step, request),
        start_time,
        request.end_time,
        _REPORT_OPTIONS.get(request.kind),
    )
    request.requested_at = step.now
    request.next_attempt_at = step.now + _POLL_INTERVAL


def _select_marketplace_ids(step: StoreJob, request: ReportRequest) -> list[str]:
    if request.marketplace_id is None:
        return step.marketplace_ids
    if request.kind != SyncReportKind.LEDGER:
        return [request.marketplace_id]
    pool = get_inventory_pool(request.marketplace_id, Channel.FBA)
    return [id_ for id_ in step.marketplace_ids if get_inventory_pool(id_, Channel.FBA) == pool]


def _poll_report(step: StoreJob, request: ReportRequest, report_id: str) -> bool:
    report = fetch_report(step.client, report_id)
    if report.is_processing and step.now < (request.requested_at or step.now) + _PROCESSING_TIMEOUT:
        request.next_attempt_at = step.now + _POLL_INTERVAL
        return False
    if report.processing_status == "CANCELLED":
        report_queue.record_cancellation(request, step.now)
        return True
    if report.processing_status != "DONE" or report.report_document_id is None:
        raise InvalidResponseError(f"report {report_id} is {report.processing_status}")
    with tempfile.TemporaryFile() as document_file:
        charset = download_document(step.client, report.report_document_id, document_file)
        if any(block.strip() for block in iterate_blocks(document_file)):
            import_report(step, request, open_report(document_file, charset))
    report_queue.record_success(request)
    return True


def _record_failure(
    step: StoreJob, request: ReportRequest, error: Exception, *, should_keep_report: bool
) -> None:
    # A TableError can quote a cell, which may hold a buyer's data.
    reason = f"{error.code} in {error.column}" if isinstance(error, TableError) else error
    logger.warning("%s report of store %s failed: %s", request.kind, step.store.id, reason)
    report_queue.record_failure(request, step.now, should_keep_report=should_keep_report)
