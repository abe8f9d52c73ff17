"""Deletes a store's data in batches, because one cascading delete would block all writers."""

from datetime import UTC, datetime
from typing import Any

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from tallyport.errors import ConflictError
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.jobs.scheduling import schedule_job
from tallyport.models.ads import AdAccount, AdDailyMetric, AdProfile
from tallyport.models.base import Base
from tallyport.models.finances import OrderTransaction, ProductReturn
from tallyport.models.jobs import Job
from tallyport.models.orders import Order
from tallyport.models.products import Product
from tallyport.models.repricer import PriceChange
from tallyport.models.scout import ScoutPricePoint, ScoutProduct
from tallyport.models.sql import delete_batch, get_table
from tallyport.models.store_sync import TransactionPairing
from tallyport.models.stores import Store, StoreMarketplace
from tallyport.models.totals import ProductDailyTotal
from tallyport.rollups.rebuild import delete_marketplace_totals

BATCH_ROW_COUNT = 2_000

_CURSOR_KEY = "purchased_from"
_EARLIEST_TIME = datetime(1970, 1, 1, tzinfo=UTC)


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
        store = session.get_one(Store, job.store_id)
        has_more_rows = _delete_oldest_orders(session, store, job.state) or _delete_next_batch(
            session, store
        )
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


def _delete_oldest_orders(session: Session, store: Store, state: dict[str, Any]) -> bool:
    """Delete a batch of orders by purchase time, and return whether it was full.

    They share pages, so the batch takes half the time of one in the store index's order. The
    cursor in `state` skips the orders of the organization's other stores.
    """
    start_text = state.get(_CURSOR_KEY, _EARLIEST_TIME.isoformat())
    if start_text is None:
        return False
    orders = session.execute(
        select(Order.id, Order.purchased_at)
        .where(
            Order.organization_id == store.organization_id,
            Order.purchased_at >= datetime.fromisoformat(start_text),
            # The addition keeps SQLite from choosing a store_id index.
            Order.store_id + 0 == store.id,
        )
        .order_by(Order.purchased_at)
        .limit(BATCH_ROW_COUNT)
    ).all()
    session.connection().execute(delete(Order).where(Order.id.in_([order.id for order in orders])))
    is_full = len(orders) == BATCH_ROW_COUNT
    state[_CURSOR_KEY] = orders[-1].purchased_at.isoformat() if is_full else None
    return is_full


def _delete_next_batch(session: Session, store: Store) -> bool:
    """Delete from the tables that grow without bound. Return whether rows may be left."""
    product_ids = select(Product.id).filter_by(store_id=store.id)
    scout_product_ids = select(ScoutProduct.id).filter_by(store_id=store.id)
    profile_ids = select(AdProfile.id).join(AdAccount).where(AdAccount.store_id == store.id)
    conditions: dict[type[Base], ColumnElement[bool]] = {
        Order: Order.store_id == store.id,
        OrderTransaction: OrderTransaction.store_id == store.id,
        TransactionPairing: TransactionPairing.store_id == store.id,
        ProductReturn: ProductReturn.product_id.in_(product_ids),
        ScoutPricePoint: ScoutPricePoint.scout_product_id.in_(scout_product_ids),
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
