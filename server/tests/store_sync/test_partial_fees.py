"""A line's fees can post in several transactions, and some of them ship no unit."""

from uuid import uuid4

import pytest

from tallyport.amazon.finances import TransactionItem, TransactionRecord
from tallyport.enums import AccountTransactionCategory, OrderTransactionType
from tallyport.store_sync.fee_writer import find_line_estimates
from tallyport.store_sync.transaction_writer import write_transactions
from tests.analytics.queries import NOW, get_past_time
from tests.factories import US, Line

SHIPMENT = OrderTransactionType.SHIPMENT
SERVICE_FEE = (None, 3, 50)


def post_fee(owner, order, transaction_type, quantity, fee_amount, revenue_amount=0, name="Fee"):
    transaction_id = uuid4().hex
    transaction = TransactionRecord(
        transaction_id=transaction_id,
        posted_at=NOW,
        marketplace_id=US.id,
        currency=US.currency,
        total_amount=revenue_amount - fee_amount,
        amazon_order_id=order.amazon_order_id,
        order_transaction_type=transaction_type,
        category=AccountTransactionCategory.OTHER,
        items=[TransactionItem("MUG", quantity, {name: fee_amount}, revenue_amount)],
        is_deferred=False,
        counterpart_id=None,
        pair_key=transaction_id,
    )
    store = owner.add_store()
    with owner.write() as session:
        write_transactions(session, store, [US], [transaction])


def fetch_line(owner, order):
    [line] = owner.client.get(f"/orders/{order.id}").json()["lines"]
    return line


@pytest.fixture
def product(owner):
    return owner.add_product("MUG", unit_cost=500)


@pytest.mark.parametrize(
    ("postings", "expected_fee", "is_expected_estimated"),
    [
        ([SERVICE_FEE], 50 + 1200, True),
        ([SERVICE_FEE, (SHIPMENT, 1, 300)], 50 + 3 * 300, True),
        ([(SHIPMENT, 1, 300), (SHIPMENT, 1, 320)], 3 * 310, True),
        ([(SHIPMENT, 1, 300), SERVICE_FEE, (SHIPMENT, 2, 640)], 50 + 940, False),
    ],
    ids=["before shipment", "one unit shipped", "two units shipped", "all shipped"],
)
def test_unshipped_units_keep_an_estimate(
    owner, product, postings, expected_fee, is_expected_estimated
):
    order = owner.add_order(Line(product, 3, 6000, estimated_fee=1200))

    for posting in postings:
        post_fee(owner, order, *posting)

    line = fetch_line(owner, order)
    assert (line["fee_amount"], line["is_fee_estimated"]) == (expected_fee, is_expected_estimated)
    assert line["profit_amount"] == 6000 - 1500 - expected_fee


def test_a_shipment_without_a_quantity_replaces_the_estimate(owner, product):
    order = owner.add_order(Line(product, 3, 6000, estimated_fee=1200))

    post_fee(owner, order, SHIPMENT, 0, 900, name="Commission")

    assert fetch_line(owner, order)["fee_amount"] == 900


def test_a_service_fee_alone_leaves_the_profit_unknown(owner, product):
    order = owner.add_order(Line(product, 3, 6000))
    owner.add_refund(order, product, 2000)

    post_fee(owner, order, *SERVICE_FEE)

    [totals] = owner.client.get("/sync").json()["daily_totals"]
    assert fetch_line(owner, order)["profit_status"] == "fees_missing"
    assert (totals["covered_revenue_amount"], totals["profit_amount"]) == (0, 0)


def test_a_line_with_only_a_service_fee_is_still_estimated(owner, product):
    order = owner.add_order(Line(product, 3, 6000))
    post_fee(owner, order, *SERVICE_FEE)
    post_fee(owner, owner.add_order(Line(product)), SHIPMENT, 1, 300, revenue_amount=2000)

    store = owner.add_store()
    with owner.services.database.read() as session:
        start_date = get_past_time(2).date()
        estimates = find_line_estimates(session, store, start_date, should_replace=False, limit=9)

    assert [(entry.order_id, entry.fee_amount) for entry in estimates] == [(order.id, 900)]
