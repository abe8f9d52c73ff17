"""The first sync of a generated store gives the store's true totals, whatever disturbs it."""

from datetime import timedelta

import pytest

from tallyport.models.stores import Store
from tallyport.stores.lifecycle import remove_authorization
from tests.amazon_sync.generated_store import add_frozen_seller, assert_store_matches_seller
from tests.fixtures.store_sync import connect_seller


@pytest.fixture
def seller(fake_amazon, settings):
    return add_frozen_seller(fake_amazon, settings)


def test_repeated_sync_keeps_the_true_totals(owner, seller, worker, clock):
    store = connect_seller(owner, seller)
    worker.run_jobs_for(timedelta(minutes=5))
    assert_store_matches_seller(store, seller, clock.get_time())

    with owner.write() as session:
        remove_authorization(session, session.get_one(Store, store.id))
    connect_seller(owner, seller)
    worker.run_jobs_for(timedelta(minutes=12))

    assert_store_matches_seller(store, seller, clock.get_time())


def test_sync_survives_30_percent_failing_requests(owner, seller, worker, clock, fake_amazon):
    fake_amazon.faults.set_failure_rate(0.3, seed=1)

    store = connect_seller(owner, seller)
    worker.run_jobs_for(timedelta(minutes=25))

    assert_store_matches_seller(store, seller, clock.get_time())
