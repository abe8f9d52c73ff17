"""A generated seller, and the comparison of a synced store with its true totals."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import func, select

from dev.fake_amazon.generator.store import StoreOptions, generate_seller
from dev.fake_amazon.totals import calculate_totals
from tallyport.models.finances import AccountTransaction
from tallyport.models.orders import Order
from tallyport.models.sql import sum_integers

HISTORY_DAYS = 180


def add_frozen_seller(fake_amazon, settings):
    """Freeze a generated store in its current state, so that the sync's duration is irrelevant."""
    now = fake_amazon.clock.get_time()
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
    assert store.read_rows(select(func.count(Order.id)).filter_by(store_id=store.id)) == [
        (len(seller.orders),)
    ]
    assert store.sum_measure("known_fee_unit_count") == store.sum_measure("unit_count")
    account_amount = sum(
        transaction.amount
        for transaction in seller.account_transactions
        if transaction.transaction_type != "Transfer"
    )
    account_total = select(sum_integers(AccountTransaction.amount)).filter_by(store_id=store.id)
    assert store.read_rows(account_total) == [(account_amount,)]
