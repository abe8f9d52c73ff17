"""Order polling."""

from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from dev.fake_amazon.faults import ScriptedResponse
from dev.fake_amazon.records import UNITED_KINGDOM, OrderLine
from tallyport.jobs.definitions import JobQueue
from tallyport.models.jobs import Job
from tallyport.models.orders import Order
from tallyport.models.stores import StoreMarketplace
from tests.amazon_api.payloads import build_order

SIX_MINUTES = timedelta(minutes=6)


@pytest.fixture
def place_order(seller, clock):
    return lambda **fields: seller.add_order(
        clock.get_time(), [OrderLine("MUG-1", 2, 4000)], **fields
    )


def read_cursor(store):
    [(state,)] = store.read_rows(select(Job.state).filter_by(name="poll_orders"))
    return state["cursor"]


def test_status_change_is_recorded_without_a_second_announcement(
    sync_seller, place_order, worker, clock, delivered_pushes
):
    store = sync_seller()
    order = place_order(status="UNSHIPPED")
    worker.run_jobs_for(SIX_MINUTES)
    assert [push.title for push in delivered_pushes] == ["New order: $40.00"]

    order.status, order.updated_at = "SHIPPED", clock.get_time()
    worker.run_jobs_for(SIX_MINUTES)

    assert store.read_rows(select(Order.status)) == [("shipped",)]
    assert [push.title for push in delivered_pushes] == ["New order: $40.00"]


def test_old_order_that_polling_meets_first_is_not_announced(
    seller, sync_seller, worker, clock, delivered_pushes
):
    store = sync_seller()
    now = clock.get_time()
    seller.add_order(now - timedelta(days=40), [OrderLine("MUG-1", 1, 2000)], updated_at=now)

    worker.run_jobs_for(SIX_MINUTES)

    assert (store.sum_measure("order_count"), delivered_pushes) == (1, [])


def test_nothing_is_announced_during_the_backfill(
    sync_seller, place_order, fake_amazon, worker, delivered_pushes
):
    fake_amazon.report_delay = timedelta(minutes=30)
    store = sync_seller(minutes=1)
    place_order()

    worker.run_jobs_for(SIX_MINUTES)

    assert (store.sum_measure("order_count"), delivered_pushes) == (1, [])


def test_upper_bound_is_older_than_two_minutes(sync_seller, fake_amazon):
    sync_seller()

    [*_, request] = fake_amazon.get_requests("searchOrders")
    upper_bound = datetime.fromisoformat(request.query["lastUpdatedBefore"])
    assert request.time - upper_bound > timedelta(minutes=2)


def test_pending_order_counts_at_the_listing_price_until_priced(
    seller, sync_seller, place_order, worker, clock, delivered_pushes
):
    seller.add_listing("MUG-1", 1900)
    store = sync_seller()
    order = place_order(status="PENDING", has_prices=False)
    worker.run_jobs_for(SIX_MINUTES)
    assert store.sum_measure("revenue_amount") == 3800

    order.status, order.has_prices, order.updated_at = "SHIPPED", True, clock.get_time()
    worker.run_jobs_for(SIX_MINUTES)

    assert store.sum_measure("revenue_amount") == 4000
    assert [push.title for push in delivered_pushes] == ["New order: ≈ $38.00"]


def test_pending_order_without_any_price_is_announced_without_a_total(
    sync_seller, place_order, worker, delivered_pushes
):
    sync_seller()
    place_order(status="PENDING", has_prices=False)

    worker.run_jobs_for(SIX_MINUTES)

    assert [push.title for push in delivered_pushes] == ["New order"]


def test_zero_quantity_line_counts_nowhere(seller, sync_seller, worker, clock):
    store = sync_seller(minutes=1)
    seller.add_order(clock.get_time(), [OrderLine("A", 0, 0), OrderLine("B", 1, 1200)])

    worker.run_jobs_for(SIX_MINUTES)

    assert (store.sum_measure("unit_count"), store.sum_measure("revenue_amount")) == (1, 1200)


@pytest.mark.parametrize("has_vat_in_item_proceeds", [True, False])
def test_vat_basis_is_detected(seller, sync_seller, worker, clock, has_vat_in_item_proceeds):
    seller.marketplace_ids = [UNITED_KINGDOM]
    seller.has_vat_in_item_proceeds = has_vat_in_item_proceeds
    store = sync_seller(minutes=1)
    line = OrderLine("A", 1, 2000, tax_amount=400, shipping_amount=500, shipping_tax_amount=100)
    seller.add_order(clock.get_time(), [line])

    worker.run_jobs_for(SIX_MINUTES)

    assert (store.sum_measure("sales_amount"), store.sum_measure("revenue_amount")) == (2400, 2500)


def test_empty_page_does_not_end_the_poll(sync_seller, fake_amazon):
    fake_amazon.faults.add_script(
        "searchOrders",
        ScriptedResponse({"orders": [], "pagination": {"nextToken": "T1"}}),
        ScriptedResponse({"orders": [build_order()]}),
    )

    assert sync_seller(minutes=1).sum_measure("order_count") == 1


def test_repeating_pages_fail_and_keep_the_cursor(sync_seller, fake_amazon, worker, caplog):
    store = sync_seller(minutes=3)
    cursor = read_cursor(store)
    pages = [{"orders": [build_order()], "pagination": {"nextToken": f"T{n}"}} for n in range(50)]
    fake_amazon.faults.add_script("searchOrders", *map(ScriptedResponse, pages))

    worker.run_jobs_for(timedelta(minutes=1))

    assert (store.sum_measure("order_count"), read_cursor(store)) == (1, cursor)
    assert "repeats a page" in caplog.text


def test_report_supplies_the_orders_beyond_the_page_limit(
    sync_seller, place_order, fake_amazon, worker, delivered_pushes
):
    store = sync_seller()
    fake_amazon.max_page_size = 1
    orders = [place_order() for _ in range(8)]

    worker.run_jobs_for(timedelta(minutes=4))
    [(covered_until,)] = store.read_rows(select(StoreMarketplace.orders_covered_until))
    assert covered_until < orders[0].purchased_at
    worker.run_jobs_for(SIX_MINUTES)

    assert store.sum_measure("order_count") == len(orders)
    assert len({push.data["record_id"] for push in delivered_pushes}) == len(delivered_pushes) == 8


def test_polling_runs_while_the_bulk_queue_is_stalled(sync_seller, place_order, worker, clock):
    store = sync_seller(minutes=1)
    place_order()
    clock.advance_by(SIX_MINUTES)

    while worker.runner.run_next_job(worker.runner.list_job_names(JobQueue.REALTIME)):
        pass

    assert store.sum_measure("order_count") == 1


def test_report_replaces_pages_that_stay_unreadable(sync_seller, place_order, fake_amazon, worker):
    store = sync_seller()
    place_order()
    response = ScriptedResponse({"orders": [build_order(createdTime="yesterday")]})
    fake_amazon.faults.add_script("searchOrders", *[response] * 50)

    worker.run_jobs_for(timedelta(minutes=10))

    assert store.sum_measure("order_count") == 1
