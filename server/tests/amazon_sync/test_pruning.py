"""The deletion of expired bookkeeping."""

from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.fake_amazon.records import OrderLine
from tallyport.models.store_sync import StoreAuthorization, TransactionPairing


@pytest.fixture
def prune_after(worker, clock):
    def prune(duration):
        clock.advance_by(duration)
        worker.runner.schedule_periodic_jobs()
        assert worker.runner.run_next_job(["prune_sync_records"], should_raise=True)

    return prune


def test_old_pairings_are_deleted_only_after_the_backfill(seller, sync_seller, clock, prune_after):
    for days_ago in (10, 190):
        seller.add_order(clock.get_time() - timedelta(days=days_ago), [OrderLine("A", 1, 900, 100)])
    store = sync_seller(minutes=1, history_days=200)
    pairing_count = select(func.count()).select_from(TransactionPairing)

    prune_after(timedelta(days=1))
    assert store.read_rows(pairing_count) == [(2,)]
    prune_after(timedelta(days=7))
    assert store.read_rows(pairing_count) == [(1,)]


def test_abandoned_authorization_is_deleted(owner, database, prune_after):
    body = {"region": "na", "return_url": "tallyport://connect-store"}
    owner.client.post("/stores/connect", json=body).raise_for_status()

    prune_after(timedelta(hours=1))

    with database.read() as session:
        assert session.scalars(select(StoreAuthorization)).all() == []
