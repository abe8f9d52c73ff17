"""Deletes an ads connection in batches, because one cascading delete would block all writers."""

from datetime import datetime

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from tallyport.enums import AdLevel
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.models.ads import (
    AdAccount,
    AdConnection,
    AdConnectionStatus,
    AdDailyMetric,
    AdProfile,
    AdReportCursor,
)
from tallyport.models.jobs import Job
from tallyport.models.stores import Store
from tallyport.store_sync.store_jobs import schedule_store_job

BATCH_ROW_COUNT = 10_000


def start_ads_purge(session: Session, store: Store, now: datetime) -> None:
    """Delete the token, and the cursors, without which no figure shows. A job deletes the rest."""
    if session.get(AdConnection, store.id) is None:
        return
    session.execute(
        update(AdConnection)
        .filter_by(store_id=store.id)
        .values(status=AdConnectionStatus.REVOKED, encrypted_refresh_token=None)
    )
    account_ids = select(AdAccount.id).filter_by(store_id=store.id)
    session.execute(delete(AdReportCursor).where(AdReportCursor.account_id.in_(account_ids)))
    schedule_store_job(session, store, PURGE_ADS_JOB.name, now)


def is_purge_running(session: Session, store_id: int) -> bool:
    """While it runs, the store's ad accounts and profiles are those of the deleted connection."""
    has_job = exists().where(Job.name == PURGE_ADS_JOB.name, Job.store_id == store_id)
    return session.execute(select(has_job)).scalar_one()


def run_purge_step(job: JobContext) -> datetime | None:
    profile_ids = select(AdProfile.id).join(AdAccount).where(AdAccount.store_id == job.store_id)
    with job.write(is_data_change=False) as session:
        has_more_rows = any(
            _delete_oldest_days(session, profile_id, level)
            for profile_id in session.scalars(profile_ids).all()
            for level in AdLevel
        )
    if has_more_rows:
        return job.services.clock.get_time()
    with job.write() as session:
        session.execute(delete(AdAccount).filter_by(store_id=job.store_id))
        # A connection with a token is a new one, which the owner made during the purge.
        session.execute(
            delete(AdConnection).filter_by(store_id=job.store_id, encrypted_refresh_token=None)
        )
    return None


PURGE_ADS_JOB = JobDefinition("purge_ads", run_purge_step, JobQueue.BULK)


def _delete_oldest_days(session: Session, profile_id: int, level: AdLevel) -> bool:
    """Delete the whole days that fill a batch. Return False if fewer rows are left."""
    is_in_level = (AdDailyMetric.profile_id == profile_id) & (AdDailyMetric.level == level)
    dates = select(AdDailyMetric.date).where(is_in_level).order_by(AdDailyMetric.date)
    last_date = session.scalar(dates.offset(BATCH_ROW_COUNT - 1).limit(1))
    if last_date is None:
        return False
    statement = delete(AdDailyMetric).where(is_in_level, AdDailyMetric.date <= last_date)
    session.connection().execute(statement)
    return True
