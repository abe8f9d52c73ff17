"""Deletes a store's data in batches, because one cascading delete would block all writers."""

from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tallyport.errors import ConflictError
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.jobs.scheduling import schedule_job
from tallyport.models.ads import AdAccount, AdDailyMetric, AdProfile
from tallyport.models.base import Base
from tallyport.models.finances import OrderTransaction
from tallyport.models.jobs import Job
from tallyport.models.orders import Order
from tallyport.models.products import Product
from tallyport.models.repricer import PriceChange
from tallyport.models.sql import delete_batch, get_table
from tallyport.models.store_sync import TransactionPairing
from tallyport.models.stores import Store, StoreMarketplace
from tallyport.models.totals import ProductDailyTotal
from tallyport.rollups.rebuild import delete_marketplace_totals

BATCH_ROW_COUNT = 2_000


def start_store_purge(session: Session, store: Store, now: datetime) -> None:
    """Delete a small store at once. A large one stays listed until its job has finished."""
    if _delete_next_batch(session, store):
        schedule_job(
            session,
            PURGE_STORE_JOB.name,
            store.id,
            now,
            organization_id=store.organization_id,
            store_id=store.id,
        )
    else:
        _delete_store(session, store)


def reject_during_purge(session: Session, organization_id: int) -> None:
    """Raise 409 while a purge runs, which would also delete the data that the caller adds."""
    query = select(Job.store_id).filter_by(
        name=PURGE_STORE_JOB.name, organization_id=organization_id
    )
    if (store_id := session.scalar(query.limit(1))) is not None:
        raise ConflictError("store_deletion_running", f"store {store_id} is being deleted")


def run_purge_step(job: JobContext) -> datetime | None:
    with job.write(is_data_change=False) as session:
        has_more_rows = _delete_next_batch(session, session.get_one(Store, job.store_id))
    if has_more_rows:
        return job.services.clock.get_time()
    with job.write() as session:
        # The cascade also deletes this job.
        _delete_store(session, session.get_one(Store, job.store_id))
    return None


PURGE_STORE_JOB = JobDefinition("purge_store", run_purge_step, JobQueue.BULK)


def _list_marketplace_ids(session: Session, store: Store) -> list[str]:
    query = select(StoreMarketplace.marketplace_id).filter_by(store_id=store.id)
    return list(session.scalars(query))


def _delete_next_batch(session: Session, store: Store) -> bool:
    """Delete from the tables that grow without bound. Return whether rows may be left."""
    product_ids = select(Product.id).filter_by(store_id=store.id)
    profile_ids = select(AdProfile.id).join(AdAccount).where(AdAccount.store_id == store.id)
    conditions: dict[type[Base], ColumnElement[bool]] = {
        Order: Order.store_id == store.id,
        OrderTransaction: OrderTransaction.store_id == store.id,
        TransactionPairing: TransactionPairing.store_id == store.id,
        AdDailyMetric: AdDailyMetric.profile_id.in_(profile_ids),
        PriceChange: PriceChange.product_id.in_(product_ids),
        ProductDailyTotal: (ProductDailyTotal.organization_id == store.organization_id)
        & ProductDailyTotal.marketplace_id.in_(_list_marketplace_ids(session, store)),
    }
    return any(
        delete_batch(session, get_table(model), condition, BATCH_ROW_COUNT) == BATCH_ROW_COUNT
        for model, condition in conditions.items()
    )


def _delete_store(session: Session, store: Store) -> None:
    delete_marketplace_totals(session, store.organization_id, _list_marketplace_ids(session, store))
    session.delete(store)
