"""The repricer's jobs: each store's cycle, its scheduler and the pruning of the log."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.models.products import Listing, Product
from tallyport.models.repricer import PriceChange
from tallyport.models.stores import Store, StoreStatus
from tallyport.repricer.cycle import reprice_store
from tallyport.repricer.ticks import CYCLE_INTERVAL
from tallyport.store_sync.store_jobs import define_store_job, schedule_store_job

REPRICE_JOB_NAME = "reprice_store"
LOG_RETENTION = timedelta(days=90)
_PRUNE_BATCH_LENGTH = 500
"""Small, because each deleted row changes its own page in two indexes by product."""


def schedule_cycles(session: Session, now: datetime, organization_id: int | None = None) -> None:
    """Start the job of each store with a listing switched on. A running one keeps its ticks."""
    has_repriced_listing = exists().where(
        Product.store_id == Store.id, Listing.product_id == Product.id, Listing.is_repricing_on
    )
    statement = select(Store).where(Store.status == StoreStatus.ACTIVE, has_repriced_listing)
    if organization_id is not None:
        statement = statement.where(Store.organization_id == organization_id)
    for store in session.scalars(statement).all():
        schedule_store_job(session, store, REPRICE_JOB_NAME, now)


def resume_cycles(job: JobContext) -> None:
    """A store's job ends when it has no work. This restarts it after a renewal or reconnection."""
    with job.write() as session:
        schedule_cycles(session, job.services.clock.get_time())


def prune_price_changes(job: JobContext) -> datetime | None:
    now = job.services.clock.get_time()
    with job.write() as session:
        change_ids = session.scalars(
            select(PriceChange.id)
            .where(PriceChange.created_at < now - LOG_RETENTION)
            .limit(_PRUNE_BATCH_LENGTH)
        ).all()
        session.execute(delete(PriceChange).where(PriceChange.id.in_(change_ids)))
    return now if len(change_ids) == _PRUNE_BATCH_LENGTH else None


REPRICER_JOBS = [
    define_store_job(REPRICE_JOB_NAME, reprice_store, JobQueue.REALTIME),
    JobDefinition("resume_repricing", resume_cycles, JobQueue.BULK, CYCLE_INTERVAL),
    JobDefinition("prune_price_changes", prune_price_changes, JobQueue.BULK, timedelta(days=1)),
]
