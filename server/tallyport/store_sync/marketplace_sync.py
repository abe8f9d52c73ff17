"""The daily job that reads a store's marketplaces. Its first run starts the whole sync."""

from datetime import datetime, timedelta

from sqlalchemy import update

from tallyport.amazon.sellers import fetch_participations
from tallyport.models.store_sync import SyncReportKind
from tallyport.models.stores import Store, StoreErrorCode, StoreMarketplace, StoreStatus
from tallyport.store_sync import report_plan
from tallyport.store_sync.connection import set_store_status
from tallyport.store_sync.coverage import add_store_marketplaces
from tallyport.store_sync.store_jobs import StoreJob, SyncJobName, schedule_store_job

_INTERVAL = timedelta(days=1)
_OVERLAP = timedelta(days=7)
"""Amazon adds rows to its daily reports several days late."""
_RETRY_DELAY = timedelta(hours=1)


def sync_marketplaces(step: StoreJob) -> datetime:
    participations = fetch_participations(step.client)
    now, store = step.now, step.store
    if not participations:
        services = step.job.services
        set_store_status(services, store, StoreStatus.ERROR, StoreErrorCode.NO_MARKETPLACES)
        return now + _RETRY_DELAY
    marketplace_ids = [participation.marketplace_id for participation in participations]
    last_queued_at = step.get_state_time("last_queued_at")
    with step.job.write() as session:
        session.get_one(Store, store.id).name = participations[0].store_name
        add_store_marketplaces(session, store, marketplace_ids)
        session.execute(
            update(StoreMarketplace)
            .where(StoreMarketplace.store_id == store.id)
            .values(is_participating=StoreMarketplace.marketplace_id.in_(marketplace_ids))
        )
        if last_queued_at is None:
            since = now - step.history
            report_plan.queue_period_reports(session, store, SyncReportKind.ORDERS, since, now)
        else:
            since = last_queued_at - _OVERLAP
        report_plan.queue_listings_reports(session, store, marketplace_ids, now)
        report_plan.queue_daily_reports(session, store, marketplace_ids, since, now)
        for name in SyncJobName:
            if name != SyncJobName.MARKETPLACES:
                schedule_store_job(session, store, name, now)
        step.job.state["last_queued_at"] = now.isoformat()
    return now + _INTERVAL
