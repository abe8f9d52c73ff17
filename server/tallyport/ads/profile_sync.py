"""The daily job that finds a store's advertising profiles and queues their reports."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from tallyport.ads.connection import (
    PAUSE_DURATION,
    PROFILES_JOB_NAME,
    REPORTS_JOB_NAME,
    load_advertiser,
    record_failure,
)
from tallyport.ads.disconnection import is_purge_running
from tallyport.amazon.ads.accounts import SellerProfile, fetch_seller_profiles
from tallyport.amazon.errors import AmazonError
from tallyport.enums import AdLevel
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.jobs.scheduling import schedule_job
from tallyport.models.ads import AdAccount, AdConnection, AdProfile, AdReportCursor

_INTERVAL = timedelta(days=1)
_PURGE_POLL_INTERVAL = timedelta(seconds=10)
_FAILURE_COUNT_KEY = "amazon_failure_count"


def sync_profiles(job: JobContext) -> datetime | None:
    services = job.services
    now = services.clock.get_time()
    advertiser = load_advertiser(services, job.store_id)
    if advertiser is None:
        with services.database.read() as session:
            connection = session.get(AdConnection, job.store_id)
        return now + PAUSE_DURATION if connection and connection.encrypted_refresh_token else None
    try:
        profiles = fetch_seller_profiles(advertiser.client, advertiser.seller_id)
    except AmazonError as error:
        failure_count = job.state[_FAILURE_COUNT_KEY] = job.state.get(_FAILURE_COUNT_KEY, 0) + 1
        return record_failure(services, advertiser.connection, error, failure_count)
    with job.write() as session:
        job.state.pop(_FAILURE_COUNT_KEY, None)
        # The purge of an earlier connection would also delete the new profiles and figures.
        if is_purge_running(session, job.store_id):
            return now + _PURGE_POLL_INTERVAL
        if connection := session.get(AdConnection, job.store_id):
            for profile in profiles:
                _save_profile(session, connection, profile, now)
            has_profile = exists().where(AdProfile.account_id == AdAccount.id)
            session.execute(delete(AdAccount).filter_by(store_id=job.store_id).where(~has_profile))
            schedule_job(session, REPORTS_JOB_NAME, "", now)
    return now + _INTERVAL


def _save_profile(
    session: Session, connection: AdConnection, profile: SellerProfile, now: datetime
) -> None:
    organization_id = connection.organization_id
    account = _get_or_create_account(session, connection, profile.advertiser_account_id)
    key = {"organization_id": organization_id, "marketplace_id": profile.marketplace_id}
    stored = session.scalar(select(AdProfile).filter_by(**key)) or AdProfile(**key)
    if stored.account_id == account.id:
        return
    stored.account_id, stored.amazon_profile_id = account.id, profile.profile_id
    session.add(stored)
    # Earlier imports dropped this marketplace's rows, so the account's history is read again.
    session.execute(delete(AdReportCursor).filter_by(account_id=account.id))
    session.add_all(
        AdReportCursor(
            organization_id=organization_id, account_id=account.id, level=level, next_attempt_at=now
        )
        for level in AdLevel
    )
    session.flush()


def _get_or_create_account(
    session: Session, connection: AdConnection, amazon_account_id: str
) -> AdAccount:
    key = {"store_id": connection.store_id, "amazon_account_id": amazon_account_id}
    account = session.scalar(select(AdAccount).filter_by(**key))
    if account is None:
        account = AdAccount(organization_id=connection.organization_id, **key)
        session.add(account)
        session.flush()
    return account


AD_PROFILES_JOB = JobDefinition(PROFILES_JOB_NAME, sync_profiles, JobQueue.BULK)
