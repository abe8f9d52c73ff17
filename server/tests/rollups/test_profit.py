from datetime import UTC, date, datetime, timedelta

import pytest

from tallyport.enums import Channel, OrderStatus, OrderTransactionType
from tallyport.models.finances import OrderTransaction
from tallyport.models.products import EARLIEST_COST_DATE
from tallyport.products.costs import CostEdit, apply_cost_edits
from tallyport.rollups.rebuild import rebuild_daily_totals
from tests.factories import CANADA, Line


def get_daily_totals(account):
    return account.client.get("/sync").json()["daily_totals"]


def sum_totals(account, name):
    return sum(row[name] for row in get_daily_totals(account))


def add_cost(account, product, unit_cost, effective_date):
    with account.write() as session:
        edit = CostEdit(product.id, "USD", unit_cost, effective_date)
        apply_cost_edits(session, account.organization_id, [edit])


def test_profit_is_revenue_minus_fees_and_cost(owner):
    owner.add_order(Line(owner.add_product(unit_cost=500), 2, 4000, posted_fee=600))

    assert sum_totals(owner, "profit_amount") == 2400


def test_line_without_cost_counts_in_revenue_but_not_in_margin(owner):
    owner.add_order(
        Line(owner.add_product(unit_cost=30000), 1, 50000, posted_fee=5000),
        Line(owner.add_product(), 1, 50000, posted_fee=5000),
    )

    [totals] = get_daily_totals(owner)

    assert totals["revenue_amount"] == 100000
    assert (totals["profit_amount"], totals["covered_revenue_amount"]) == (15000, 50000)


def test_zero_is_a_cost(owner):
    owner.add_order(Line(owner.add_product(unit_cost=0), 1, 2000, posted_fee=300))

    assert sum_totals(owner, "profit_amount") == 1700


def test_line_with_unknown_fees_has_no_profit(owner):
    owner.add_order(Line(owner.add_product(unit_cost=500)))

    assert sum_totals(owner, "covered_revenue_amount") == 0
    assert sum_totals(owner, "costed_revenue_amount") == 2000


@pytest.mark.parametrize(("posted_fee", "expected"), [(None, (400, 400)), (300, (300, 0))])
def test_posted_fee_replaces_the_estimate(owner, posted_fee, expected):
    owner.add_order(Line(owner.add_product(), posted_fee=posted_fee, estimated_fee=400))

    [totals] = get_daily_totals(owner)

    assert (totals["fee_amount"], totals["estimated_fee_amount"]) == expected


def test_partial_shipment_estimates_the_fee_of_the_remaining_units(owner):
    owner.add_order(Line(owner.add_product(), 3, 6000, posted_fee=300))
    with owner.write() as session:
        shipment = session.query(OrderTransaction).filter_by(type=OrderTransactionType.SHIPMENT)
        shipment.one().quantity = 1
        rebuild_daily_totals(session, owner.organization_id)

    [totals] = get_daily_totals(owner)

    assert (totals["fee_amount"], totals["estimated_fee_amount"]) == (900, 600)


def test_refund_counts_on_the_day_it_posted_net_of_its_fee_credit(owner, clock):
    product = owner.add_product(unit_cost=500)
    order = owner.add_order(
        Line(product, posted_fee=300), purchased_at=clock.get_time() - timedelta(days=3)
    )
    owner.add_refund(order, product, 2000, fee_credit=240)

    profits = {row["date"]: row["profit_amount"] for row in get_daily_totals(owner)}

    assert profits == {"2026-07-12": 1200, "2026-07-15": -1760}


@pytest.mark.parametrize("fields", [{"status": OrderStatus.CANCELED}, {"is_multi_channel": True}])
def test_canceled_and_multi_channel_orders_are_not_sales(owner, fields):
    owner.add_order(Line(owner.add_product(), posted_fee=300), **fields)

    names = ("sales_amount", "unit_count", "order_count", "fee_amount")
    assert [sum_totals(owner, name) for name in names] == [0, 0, 0, 0]


def test_order_counts_once_in_the_channel_of_its_first_line(owner):
    owner.add_order(Line(owner.add_product(), channel=Channel.FBM), Line(owner.add_product()))

    order_counts = {row["channel"]: row["order_count"] for row in get_daily_totals(owner)}

    assert order_counts == {"FBA": 0, "FBM": 1}


def test_day_is_the_marketplace_day(owner):
    owner.add_order(Line(owner.add_product()), purchased_at=datetime(2026, 7, 2, 6, 30, tzinfo=UTC))

    assert get_daily_totals(owner)[0]["date"] == "2026-07-01"


def test_cost_applies_only_to_its_currency(owner):
    owner.add_order(Line(owner.add_product(unit_cost=500), posted_fee=300), marketplace=CANADA)

    assert sum_totals(owner, "covered_revenue_amount") == 0


def test_dated_cost_changes_only_later_sales(owner, clock):
    product = owner.add_product()
    for days_ago in (0, 5):
        purchased_at = clock.get_time() - timedelta(days=days_ago)
        owner.add_order(Line(product, posted_fee=0), purchased_at=purchased_at)
    add_cost(owner, product, 500, EARLIEST_COST_DATE)
    add_cost(owner, product, 800, date(2026, 7, 15))

    assert [row["cost_amount"] for row in get_daily_totals(owner)] == [500, 800]
