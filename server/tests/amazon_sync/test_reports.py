"""The order backfill and the other synced reports."""

from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.fake_amazon.faults import Fault
from dev.fake_amazon.records import OrderLine, Refund
from dev.fake_amazon.state import ReportDocument
from tallyport.models.finances import ProductReturn
from tallyport.models.inventory import StockLevel, StockoutPeriod
from tallyport.models.orders import Order
from tallyport.models.products import Listing, Product
from tallyport.models.stores import StoreMarketplace
from tallyport.models.totals import DailyTotal
from tallyport.store_sync.shipment_writer import derive_buyer_key

LISTINGS = "GET_MERCHANT_LISTINGS_ALL_DATA"
ORDERS = "GET_FLAT_FILE_ALL_ORDERS_DATA_BY_ORDER_DATE_GENERAL"


@pytest.fixture
def add_order(seller, clock):
    def add_past_order(days_ago, **fields):
        purchased_at = clock.get_time() - timedelta(days=days_ago)
        return seller.add_order(purchased_at, [OrderLine("MUG-1", 1, 2000)], **fields)

    return add_past_order


def test_newest_30_days_arrive_before_the_history(add_order, sync_seller, worker, fake_amazon):
    add_order(days_ago=10)
    add_order(days_ago=700)

    store = sync_seller(history_days=729)

    backfill = store.fetch_details()["backfill"]
    assert (backfill["has_recent_orders"], backfill["is_complete"]) == (True, False)
    assert store.sum_measure("order_count") == 1
    worker.run_jobs_for(timedelta(minutes=12))
    assert store.sum_measure("order_count") == 2
    assert {request.status_code for request in fake_amazon.request_log} == {200, 202}


def test_history_start_stops_at_a_failed_window(sync_seller, fake_amazon):
    fake_amazon.add_report_script(ORDERS, ReportDocument(b""), "FATAL")

    store = sync_seller(history_days=90)

    assert store.read_rows(select(StoreMarketplace.history_start_date)) == [(date(2026, 6, 16),)]


def test_history_starts_after_the_partial_first_day(sync_seller):
    store = sync_seller(history_days=10)

    assert store.read_rows(select(StoreMarketplace.history_start_date)) == [(date(2026, 7, 6),)]


@pytest.mark.parametrize(
    "outcomes",
    [["FATAL"], ["CANCELLED"], [ReportDocument(b"x\ty\nA\t9.50\n")]],
    ids=["fatal", "cancelled", "damaged"],
)
def test_failed_order_report_is_requested_again(add_order, sync_seller, fake_amazon, outcomes):
    add_order(days_ago=10)
    fake_amazon.add_report_script(ORDERS, *outcomes)

    assert sync_seller(minutes=8).sum_measure("order_count") == 1


def test_throttled_report_type_does_not_block_other_types(sync_seller, fake_amazon):
    fake_amazon.faults.add_script("createReport", Fault.THROTTLED, Fault.THROTTLED, Fault.THROTTLED)

    sync_seller()

    report_types = [entry.body["reportType"] for entry in fake_amazon.get_requests("createReport")]
    assert ORDERS in report_types[:4]


@pytest.mark.parametrize("is_compressed", [True, False])
def test_report_is_decompressed_before_decoding(sync_seller, fake_amazon, is_compressed):
    document = ReportDocument(b"seller-sku\tprice\nMUG-1\t9.50\n", is_compressed=is_compressed)
    fake_amazon.add_report_script(LISTINGS, document)

    assert sync_seller().read_rows(select(Product.sku, Listing.price).join(Listing)) == [
        ("MUG-1", 950)
    ]


def test_cancelled_and_fatal_reports_keep_the_stock(
    seller, sync_seller, fake_amazon, worker, clock
):
    listing = seller.add_listing("MUG-1", is_fba=False, available_quantity=40)
    fake_amazon.report_delay = timedelta()
    store = sync_seller(minutes=1)
    fake_amazon.add_report_script(LISTINGS, "CANCELLED", "FATAL")
    listing.available_quantity = 35
    clock.advance_by(timedelta(hours=1))

    worker.run_jobs_for(timedelta(minutes=2))
    assert not fake_amazon.report_scripts[LISTINGS]
    assert store.read_rows(select(StockLevel.available)) == [(40,)]
    worker.run_jobs_for(timedelta(minutes=5))

    assert store.read_rows(select(StockLevel.available)) == [(35,)]
    assert store.read_rows(select(StockoutPeriod.start_date)) == []


def test_orders_count_on_the_marketplace_day(seller, sync_seller):
    for purchased_at in ("2026-07-02T06:30:00Z", "2026-01-02T07:30:00Z"):
        seller.add_order(datetime.fromisoformat(purchased_at), [OrderLine("MUG-1", 1, 2000)])

    dates = sync_seller(history_days=200).read_rows(
        select(DailyTotal.date).order_by(DailyTotal.date)
    )

    assert dates == [(date(2026, 1, 1),), (date(2026, 7, 1),)]


def test_returns_and_buyers_follow_the_orders(add_order, sync_seller, clock, fake_amazon):
    fake_amazon.report_delay = timedelta()
    returned_at = clock.get_time() - timedelta(days=2)
    fba_order = add_order(days_ago=10, buyer_email="a1@marketplace.amazon.com")
    fba_order.refunds.append(Refund("MUG-1", returned_at, 2000, reason="DEFECTIVE"))
    fbm_order = add_order(days_ago=9, is_fba=False)
    fbm_order.refunds.append(Refund("MUG-1", returned_at, 2000, reason="NOT_AS_DESCRIBED"))

    store = sync_seller(minutes=1)

    returns = store.read_rows(select(ProductReturn.amazon_order_id, ProductReturn.quantity))
    assert sorted(returns) == [(fba_order.id, 1), (fbm_order.id, 1)]
    [(buyer_key, delivery_at)] = store.read_rows(
        select(Order.buyer_key, Order.estimated_delivery_at).filter_by(amazon_order_id=fba_order.id)
    )
    assert len(buyer_key) == 24
    assert delivery_at == fba_order.estimated_delivery_at


def test_buyer_key_is_stable_only_within_an_organization():
    buyer_key = derive_buyer_key("first", "a1@marketplace.amazon.com")

    assert derive_buyer_key("first", "A1@marketplace.amazon.com ") == buyer_key
    assert derive_buyer_key("second", "a1@marketplace.amazon.com") != buyer_key
