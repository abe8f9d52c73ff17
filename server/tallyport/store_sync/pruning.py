"""The daily job that deletes the sync's expired bookkeeping."""

from datetime import timedelta

from sqlalchemy import delete, or_, select

from tallyport.jobs.definitions import JobContext
from tallyport.models.store_sync import StoreAuthorization, TransactionPairing
from tallyport.models.stores import Store

_PAIRING_RETENTION = timedelta(days=180)
"""Far longer than Amazon defers a transaction."""
_BACKFILL_GRACE_PERIOD = timedelta(days=7)
"""The backfill of finances pairs old transactions, so a new store keeps all of its pairings."""


def prune_sync_records(job: JobContext) -> None:
    now = job.services.clock.get_time()
    with job.write() as session:
        session.execute(delete(StoreAuthorization).where(StoreAuthorization.expires_at <= now))
        is_past_backfill = Store.authorized_at < now - _BACKFILL_GRACE_PERIOD
        store_ids = session.scalars(
            select(Store.id).where(or_(Store.authorized_at.is_(None), is_past_backfill))
        ).all()
    for store_id in store_ids:
        with job.write() as session:
            session.execute(
                delete(TransactionPairing).where(
                    TransactionPairing.store_id == store_id,
                    TransactionPairing.posted_at < now - _PAIRING_RETENTION,
                )
            )
