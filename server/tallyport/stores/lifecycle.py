"""Activating, refreshing and disconnecting a store."""

from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tallyport.enums import Region
from tallyport.errors import ConflictError
from tallyport.models.ads import AdConnection, AdConnectionStatus
from tallyport.models.jobs import Job
from tallyport.models.store_sync import ReportRequest
from tallyport.models.stores import Store, StoreMarketplace, StoreStatus
from tallyport.store_sync.store_jobs import SyncJobName, schedule_store_job
from tallyport.store_sync.store_purge import reject_during_purge, start_store_purge
from tallyport.stores.reauthorization import REMINDER_JOB

_REFRESHED_JOB_NAMES = (
    SyncJobName.ORDERS,
    SyncJobName.FINANCES,
    SyncJobName.FBA_STOCK,
    SyncJobName.REPORTS,
)


def activate_store(
    session: Session,
    organization_id: int,
    region: Region,
    seller_id: str,
    encrypted_refresh_token: str,
    now: datetime,
) -> Store:
    """Create, adopt or reconnect the organization's store in `region`, and start its sync."""
    reject_during_purge(session, organization_id)
    store = session.scalar(select(Store).filter_by(organization_id=organization_id, region=region))
    if store is None:
        store = Store(organization_id=organization_id, region=region, created_at=now)
        session.add(store)
    elif store.seller_id not in (None, seller_id):
        detail = f"store {store.id} holds the data of another seller_id"
        raise ConflictError("store_seller_mismatch", detail)
    if store.encrypted_refresh_token is None:
        store.backfill_percent = 0
    store.status, store.error_code = StoreStatus.ACTIVE, None
    store.seller_id = seller_id
    store.encrypted_refresh_token = encrypted_refresh_token
    store.authorized_at = now
    session.flush()
    schedule_store_job(session, store, SyncJobName.MARKETPLACES, now)
    schedule_store_job(session, store, REMINDER_JOB.name, now)
    return store


def request_sync(session: Session, store: Store, now: datetime) -> None:
    """Make the store's regular jobs due. They keep to the same rate limits as ever."""
    if store.status in (StoreStatus.UPLOADED, StoreStatus.REVOKED):
        raise ConflictError("store_not_connected", f"store {store.id} is {store.status}")
    job_names = session.scalars(select(Job.name).filter_by(store_id=store.id)).all()
    has_started = SyncJobName.ORDERS in job_names
    for name in _REFRESHED_JOB_NAMES if has_started else [SyncJobName.MARKETPLACES]:
        schedule_store_job(session, store, name, now)


def remove_authorization(session: Session, store: Store) -> None:
    """Stop the sync and keep the data, which uploads or a later connection can extend."""
    job_names = [*SyncJobName, REMINDER_JOB.name]
    session.execute(delete(Job).where(Job.store_id == store.id, Job.name.in_(job_names)))
    session.execute(delete(ReportRequest).filter_by(store_id=store.id))
    session.execute(
        update(StoreMarketplace).filter_by(store_id=store.id).values(is_participating=False)
    )
    session.execute(
        update(AdConnection)
        .filter_by(store_id=store.id)
        .values(status=AdConnectionStatus.REVOKED, encrypted_refresh_token=None)
    )
    store.status, store.error_code = StoreStatus.UPLOADED, None
    store.encrypted_refresh_token = store.authorized_at = store.backfill_percent = None


def delete_store(session: Session, store: Store, now: datetime) -> None:
    remove_authorization(session, store)
    start_store_purge(session, store, now)
