"""Posted fees, refunds, account-level amounts and fee estimates."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.fake_amazon.faults import ScriptedResponse
from dev.fake_amazon.records import CANADA, US, AccountTransaction, OrderLine, Refund
from tallyport.models import finances
from tallyport.models.orders import Order
from tallyport.models.totals import DailyTotal
from tests.amazon_api.payloads import build_transaction


@pytest.fixture
def add_order(seller, clock):
    def add_past_order(days_ago=5, fee_amount=600, **fields):
        purchased_at = clock.get_time() - timedelta(days=days_ago)
        return seller.add_order(purchased_at, [OrderLine("MUG-1", 2, 4000, fee_amount)], **fields)

    return add_past_order


@pytest.fixture
def refresh_store(owner, worker):
    def refresh(store):
        worker.run_jobs_for(timedelta(minutes=3))
        owner.client.post(f"/stores/{store.id}/sync").raise_for_status()
        worker.run_jobs_for(timedelta(minutes=1))

    return refresh


@pytest.mark.parametrize("has_release_link", [True, False])
def test_deferred_fees_are_unknown_and_then_count_once(
    add_order, sync_seller, refresh_store, clock, has_release_link
):
    order = add_order(fees_posted_at=None, has_release_link=has_release_link)
    store = sync_seller()
    assert store.sum_measure("known_fee_unit_count") == 0

    order.fees_posted_at = clock.get_time()
    order.released_at = clock.get_time() + timedelta(minutes=4)
    refresh_store(store)
    assert store.sum_measure("fee_amount") == 600

    refresh_store(store)
    assert store.sum_measure("fee_amount") == 600


@pytest.mark.parametrize("has_release_link", [True, False])
def test_release_read_before_its_original_counts_at_the_original_date(
    add_order, sync_seller, clock, has_release_link
):
    released_at = clock.get_time() - timedelta(days=25)
    order = add_order(days_ago=35, released_at=released_at, has_release_link=has_release_link)

    store = sync_seller(minutes=1, history_days=60)

    query = select(finances.OrderTransaction.posted_at, finances.OrderTransaction.fee_amount)
    assert store.read_rows(query) == [(order.fees_posted_at, 600)]


def test_refund_counts_on_its_posting_day_with_the_fee_credit(add_order, sync_seller, clock):
    posted_at = clock.get_time() - timedelta(days=1)
    add_order().refunds.append(Refund("MUG-1", posted_at, 2000, fee_credit_amount=240))

    rows = sync_seller().read_rows(
        select(DailyTotal.refund_amount, DailyTotal.fee_amount).order_by(DailyTotal.date)
    )

    assert rows == [(0, 600), (2000, -240)]


def test_fees_without_an_order_line_are_account_fees(seller, add_order, sync_seller, clock):
    posted_at = clock.get_time() - timedelta(days=1)
    order = add_order(fees_posted_at=None)
    seller.account_transactions += [
        AccountTransaction(posted_at, -3000, description="FBAInboundFee", order_id="FBA00TEST1"),
        AccountTransaction(posted_at, -3999),
    ]
    seller.raw_transactions.append(build_transaction(posted_at, order.id, "MUG-1", fee=-3.0))

    store = sync_seller()

    assert sorted(store.read_rows(select(finances.AccountTransaction.amount))) == [
        (-3999,),
        (-3000,),
    ]
    assert store.read_rows(select(Order.amazon_order_id)) == [(order.id,)]
    assert store.sum_measure("fee_amount") == 300


def test_account_fee_belongs_to_a_marketplace_with_its_currency(seller, sync_seller, clock):
    seller.marketplace_ids = [US, CANADA]
    fee_in_usd = build_transaction(clock.get_time() - timedelta(days=1), "", "", fee=-39.99)
    seller.raw_transactions.append(fee_in_usd | {"marketplaceDetails": {"marketplaceId": CANADA}})

    table = finances.AccountTransaction
    query = select(table.marketplace_id, table.currency, table.amount)

    assert sync_seller(minutes=1).read_rows(query) == [(US, "USD", -3999)]


def test_account_amounts_are_categorized_without_payouts(seller, sync_seller, clock):
    posted_at = clock.get_time() - timedelta(days=1)
    seller.account_transactions += [
        AccountTransaction(posted_at, -100, "ServiceFee", "Subscription"),
        AccountTransaction(posted_at, -200, "ServiceFee", "FBAStorageBilling"),
        AccountTransaction(posted_at, -300, "ProductAdsPayment", "Payment"),
        AccountTransaction(posted_at, 400, "FBAInventoryReimbursement", "WAREHOUSE_LOST"),
        AccountTransaction(posted_at, 90_000, "Transfer", "Disbursement"),
    ]

    table = finances.AccountTransaction
    amounts = dict(sync_seller(minutes=1).read_rows(select(table.category, table.amount)))

    assert amounts == {
        "subscription": -100,
        "storage": -200,
        "advertising": -300,
        "reimbursement": 400,
    }


def test_unposted_fees_use_the_latest_posted_fee(seller, add_order, sync_seller):
    seller.add_listing("MUG-1", 2000)
    add_order(days_ago=90, fee_amount=500)
    add_order(days_ago=60, fee_amount=640)
    add_order(days_ago=1, fees_posted_at=None)

    assert sync_seller(history_days=100).sum_measure("estimated_fee_amount") == 640


def test_unposted_fees_fall_back_on_the_estimate_of_amazon(seller, add_order, sync_seller):
    seller.add_listing("MUG-1", 2000)
    add_order(days_ago=1, fees_posted_at=None)

    assert sync_seller().sum_measure("estimated_fee_amount") == 2 * (300 + 400)


def test_failed_estimate_leaves_the_fees_unknown(seller, add_order, sync_seller):
    seller.add_listing("MUG-1", 2000).item.fba_fee_amount = None
    add_order(days_ago=1, fees_posted_at=None)

    assert sync_seller().sum_measure("known_fee_unit_count") == 0


def test_expired_page_token_restarts_the_window(add_order, sync_seller, fake_amazon):
    add_order(days_ago=5)
    add_order(days_ago=6)
    fake_amazon.max_page_size = 1
    error = ScriptedResponse({"errors": [{"code": "InvalidInput", "message": "expired"}]}, 400)
    fake_amazon.faults.add_script("listTransactions", None, error)

    store = sync_seller()

    assert store.sum_measure("fee_amount") - store.sum_measure("estimated_fee_amount") == 1200
    assert "nextToken" not in fake_amazon.get_requests("listTransactions")[2].query
