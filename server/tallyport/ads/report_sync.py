"""The server-wide queue of ads reports. Amazon allows one running report at a time."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import select, update

from tallyport.ads.connection import (
    PAUSE_DURATION,
    REPORTS_JOB_NAME,
    Advertiser,
    load_advertiser,
    record_failure,
    set_connection_status,
)
from tallyport.ads.report_import import AdReportImport
from tallyport.ads.report_plan import (
    REFRESH_INTERVAL,
    extend_coverage,
    get_oldest_date,
    plan_next_range,
)
from tallyport.amazon.ads.reports import AdReport, create_report, download_rows, fetch_report
from tallyport.amazon.errors import (
    AmazonError,
    InvalidResponseError,
    RateLimitError,
    UnavailableError,
)
from tallyport.analytics.scope import DateRange
from tallyport.enums import AdLevel
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.ads import AdAccount, AdConnectionStatus, AdProfile, AdReportCursor
from tallyport.services import Services

REPORT_TIMEOUT = timedelta(hours=6)

_NEXT_CURSOR = (
    select(AdReportCursor)
    .order_by(AdReportCursor.report_id.is_(None), AdReportCursor.next_attempt_at, AdReportCursor.id)
    .limit(1)
)
"""The cursor with the running report, else the one that has waited longest."""


@dataclass(frozen=True)
class _Step:
    services: Services
    advertiser: Advertiser
    cursor: AdReportCursor
    account: AdAccount
    profiles: Sequence[AdProfile]
    now: datetime

    def get_local_date(self, instant: datetime) -> date:
        """Return the earliest date among the account's time zones."""
        return min(
            MARKETPLACES_BY_ID[profile.marketplace_id].get_local_date(instant)
            for profile in self.profiles
        )


def sync_reports(job: JobContext) -> datetime | None:
    services = job.services
    now = services.clock.get_time()
    with services.database.read() as session:
        cursor = session.scalar(_NEXT_CURSOR)
        if cursor is None or cursor.next_attempt_at > now:
            return cursor.next_attempt_at if cursor else None
        account = session.get_one(AdAccount, cursor.account_id)
        profiles = session.scalars(select(AdProfile).filter_by(account_id=account.id)).all()
    advertiser = load_advertiser(services, account.store_id)
    if advertiser is None:
        _update_cursor(services, cursor, report_id=None, next_attempt_at=now + PAUSE_DURATION)
        return now
    step = _Step(services, advertiser, cursor, account, profiles, now)
    try:
        if cursor.report_id is None:
            _request_report(step)
        else:
            _poll_report(step, cursor.report_id)
    except AmazonError as error:
        _schedule_retry(step, error)
    return now


def _request_report(step: _Step) -> None:
    cursor = step.cursor
    date_range = plan_next_range(cursor, step.get_local_date(step.now), step.now)
    if date_range is None:
        refresh_at = (cursor.refreshed_at or step.now) + REFRESH_INTERVAL
        _update_cursor(step.services, cursor, next_attempt_at=refresh_at)
        return
    report_id = create_report(
        step.advertiser.client,
        step.account.amazon_account_id,
        cursor.level,
        date_range.start_date,
        date_range.last_date,
    )
    _update_cursor(
        step.services,
        cursor,
        report_id=report_id,
        report_start_date=date_range.start_date,
        report_end_date=date_range.end_date,
        requested_at=step.now,
        next_attempt_at=step.now + step.services.settings.ads.report_poll_interval,
    )


def _poll_report(step: _Step, report_id: str) -> None:
    report = fetch_report(step.advertiser.client, report_id)
    if report.status == "COMPLETED":
        _import_report(step, report)
    elif report.is_processing and not _has_timed_out(step):
        poll_at = step.now + step.services.settings.ads.report_poll_interval
        _update_cursor(step.services, step.cursor, next_attempt_at=poll_at)
    else:
        raise InvalidResponseError(
            f"report {report_id} ended as {report.status}: {report.failure_reason}"
        )


def _import_report(step: _Step, report: AdReport) -> None:
    """Replace each day in its own short transaction. An interrupted import is repeated."""
    cursor, database = step.cursor, step.services.database
    if not (cursor.report_start_date and cursor.report_end_date and cursor.requested_at):
        raise ValueError(f"cursor {cursor.id} has a report_id without its dates")
    date_range = DateRange(cursor.report_start_date, cursor.report_end_date)
    is_latest = date_range.includes(step.get_local_date(cursor.requested_at))
    report_import = AdReportImport(cursor.organization_id, cursor.level, step.profiles)
    report_import.add_rows(download_rows(step.advertiser.client, report))
    with database.write() as session:
        report_import.save_names(session, is_latest=is_latest)
    for day in date_range.list_dates():
        with database.write() as session:
            report_import.replace_day(session, day)
    with database.write_organization(cursor.organization_id) as session:
        stored = session.get(AdReportCursor, cursor.id)
        if stored is None:
            return
        extend_coverage(stored, date_range)
        stored.report_id, stored.failure_count, stored.next_attempt_at = None, 0, step.now
        if is_latest:
            stored.refreshed_at = cursor.requested_at
        if is_latest and stored.start_date and cursor.level != AdLevel.CAMPAIGN:
            oldest_date = get_oldest_date(cursor.level, date_range.last_date)
            report_import.delete_days_before(session, oldest_date)
            stored.start_date = max(stored.start_date, oldest_date)
    set_connection_status(step.services, step.advertiser.connection, AdConnectionStatus.ACTIVE)


def _schedule_retry(step: _Step, error: AmazonError) -> None:
    """Keep the report id through transient failures, and release the queue on any other."""
    cursor = step.cursor
    failure_count = cursor.failure_count + 1
    retry_at = record_failure(step.services, step.advertiser.connection, error, failure_count)
    is_transient = isinstance(error, RateLimitError | UnavailableError)
    should_keep_report = is_transient and retry_at - step.now < PAUSE_DURATION
    _update_cursor(
        step.services,
        cursor,
        report_id=cursor.report_id if should_keep_report and not _has_timed_out(step) else None,
        failure_count=failure_count,
        next_attempt_at=retry_at,
    )


def _has_timed_out(step: _Step) -> bool:
    requested_at = step.cursor.requested_at
    return requested_at is not None and step.now - requested_at > REPORT_TIMEOUT


def _update_cursor(services: Services, cursor: AdReportCursor, **values: object) -> None:
    with services.database.write() as session:
        session.execute(update(AdReportCursor).filter_by(id=cursor.id).values(**values))


AD_REPORTS_JOB = JobDefinition(REPORTS_JOB_NAME, sync_reports, JobQueue.BULK)
