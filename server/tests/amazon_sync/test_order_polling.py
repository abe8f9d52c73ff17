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
from tallyport.store_sync import new_orders, order_polling, report_imports
from tests.amazon_api.payloads import build_order

SIX_MINUTES = timedelta(minutes=6)


@pytest.fixture
def announced_ids(monkeypatch):
    """The ids of the orders that polling reports as new."""
    order_ids = []

    def write_and_record(*arguments):
        orders = new_orders.write_polled_orders(*arguments)
        order_ids.extend(order.record.amazon_order_id for order in orders)
        return orders

    for module in (order_polling, report_imports):
        monkeypatch.setattr(module, "write_polled_orders", write_and_record)
    return order_ids


@pytest.fixture
def place_order(seller, clock):
    return lambda **fields: seller.add_order(
        clock.get_time(), [OrderLine("MUG-1", 2, 4000)], **fields
    )


def read_cursor(store):
    [(state,)] = store.read_rows(select(Job.state).filter_by(name="poll_orders"))
    return state["cursor"]


def test_status_change_is_recorded_without_a_second_announcement(
    sync_seller, place_order, worker, clock, announced_ids
):
    store = sync_seller(minutes=1)
    order = place_order(status="UNSHIPPED")
    worker.run_jobs_for(SIX_MINUTES)
    assert announced_ids == [order.id]

    order.status, order.updated_at = "SHIPPED", clock.get_time()
    worker.run_jobs_for(SIX_MINUTES)

    assert store.read_rows(select(Order.status)) == [("shipped",)]
    assert announced_ids == [order.id]


def test_old_order_that_polling_meets_first_is_not_announced(
    seller, sync_seller, clock, announced_ids
):
    purchased_at, updated_at = clock.get_time() - timedelta(hours=3), clock.get_time()
    seller.add_order(
        purchased_at, [OrderLine("MUG-1", 1, 2000)], updated_at=updated_at - SIX_MINUTES
    )

    store = sync_seller(minutes=1)

    assert (store.sum_measure("order_count"), announced_ids) == (1, [])


def test_upper_bound_is_older_than_two_minutes(sync_seller, fake_amazon):
    sync_seller()

    [*_, request] = fake_amazon.get_requests("searchOrders")
    upper_bound = datetime.fromisoformat(request.query["lastUpdatedBefore"])
    assert request.time - upper_bound > timedelta(minutes=2)


def test_pending_order_counts_at_the_listing_price_until_priced(
    seller, sync_seller, place_order, worker, clock
):
    seller.add_listing("MUG-1", 1900)
    store = sync_seller(minutes=1)
    order = place_order(status="PENDING", has_prices=False)
    worker.run_jobs_for(SIX_MINUTES)
    assert store.sum_measure("revenue_amount") == 3800

    order.status, order.has_prices, order.updated_at = "SHIPPED", True, clock.get_time()
    worker.run_jobs_for(SIX_MINUTES)

    assert store.sum_measure("revenue_amount") == 4000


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
    sync_seller, place_order, fake_amazon, worker, announced_ids
):
    store = sync_seller()
    fake_amazon.max_page_size = 1
    orders = [place_order() for _ in range(8)]

    worker.run_jobs_for(timedelta(minutes=4))
    [(covered_until,)] = store.read_rows(select(StoreMarketplace.orders_covered_until))
    assert covered_until < orders[0].purchased_at
    worker.run_jobs_for(SIX_MINUTES)

    assert sorted(announced_ids) == [order.id for order in orders]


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
