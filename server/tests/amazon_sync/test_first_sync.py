"""The first sync of a generated store gives the store's true totals, whatever disturbs it."""

import itertools
import random
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import event, func, select

from dev.fake_amazon.generator.store import StoreOptions, generate_seller
from dev.fake_amazon.totals import calculate_totals
from tallyport.amazon.client import AmazonApplication
from tallyport.models.finances import AccountTransaction
from tallyport.models.orders import Order
from tallyport.models.sql import sum_integers
from tallyport.models.stores import Store
from tallyport.stores.lifecycle import remove_authorization
from tests.fixtures.store_sync import connect_seller

HISTORY_DAYS = 180
KILL_COUNT = 20


class WorkerKilled(BaseException):
    """Passes every handler, like the end of the process: no lease is released."""


@pytest.fixture
def seller(fake_amazon, clock, settings):
    """A generated store, frozen in its current state so that the sync's duration is irrelevant."""
    now = clock.get_time()
    settings.amazon.history_days = HISTORY_DAYS
    start = now - timedelta(days=HISTORY_DAYS)
    fake_amazon.report_delay = timedelta()
    options = StoreOptions(created_at=now, sku_count=8, order_count=500, day_count=170)
    generated = generate_seller(options)
    generated.simulation.update_listings(now)
    cutoff = now - timedelta(minutes=5)
    orders = list(generated.iterate_orders(start, cutoff, cutoff))
    for order in orders:
        order.refunds = [refund for refund in order.refunds if refund.posted_at <= cutoff]
        if order.fees_posted_at and order.fees_posted_at > cutoff:
            order.fees_posted_at = order.released_at = None
    frozen = replace(
        generated,
        orders={order.id: order for order in orders},
        account_transactions=list(generated.iterate_account_transactions(start, cutoff)),
        simulation=None,
    )
    return fake_amazon.add_seller(frozen)


def assert_store_matches_seller(store, seller, now):
    assert store.fetch_details()["backfill"]["is_complete"]
    assert store.read_totals() == calculate_totals(seller, now)
    assert store.read_rows(select(func.count(Order.id))) == [(len(seller.orders),)]
    assert store.sum_measure("known_fee_unit_count") == store.sum_measure("unit_count")
    account_amount = sum(
        transaction.amount
        for transaction in seller.account_transactions
        if transaction.transaction_type != "Transfer"
    )
    assert store.read_rows(select(sum_integers(AccountTransaction.amount))) == [(account_amount,)]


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


def test_sync_resumes_after_20_kills(owner, seller, worker, clock, services):
    store = connect_seller(owner, seller)
    kill_indexes = set(random.Random(1).sample(range(1_000), KILL_COUNT))
    event_indexes = itertools.count()

    def kill_at_seeded_index(*_arguments):
        if next(event_indexes) in kill_indexes:
            raise WorkerKilled

    event.listen(services.database.engine, "before_cursor_execute", kill_at_seeded_index)
    services.http_client.event_hooks = {"response": [kill_at_seeded_index]}

    for _ in range(KILL_COUNT):
        with pytest.raises(WorkerKilled):
            worker.run_jobs_for(timedelta(hours=1))
        services.amazon = AmazonApplication(services.settings.amazon, services.http_client, clock)
    assert not store.fetch_details()["backfill"]["is_complete"]
    worker.run_jobs_for(timedelta(minutes=10))

    assert_store_matches_seller(store, seller, clock.get_time())
