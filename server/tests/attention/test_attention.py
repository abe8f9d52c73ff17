from datetime import timedelta

import pytest
from sqlalchemy import update

from tallyport.models.products import Listing
from tallyport.models.suppliers import PurchasePlanStatus
from tallyport.products.costs import CostEdit, apply_cost_edits
from tests.analytics.queries import get_past_time
from tests.factories import Line
from tests.inventory.stock_factories import add_plan, add_sales, set_stock


def fetch_items(owner, **parameters):
    response = owner.client.get("/attention", params={"currency": "USD", **parameters})
    return response.json()["items"]


def list_amounts(owner):
    return [(item["facts"]["kind"], item["amount"]) for item in fetch_items(owner)]


def set_cost(owner, product, unit_cost):
    with owner.write() as session:
        edit = CostEdit(product.id, "USD", unit_cost, effective_date=None)
        apply_cost_edits(session, owner.organization_id, [edit])


@pytest.fixture
def low_stock_product(owner):
    """Sells 3 a day at 20.00, with 10 days left and 16 days to restock."""
    product = owner.add_product(unit_cost=500, production_days=10, lead_days=6)
    add_sales(owner, product, range(-30, 0))
    set_stock(owner, product, 30)
    return product


@pytest.fixture
def unprofitable_product(owner):
    """Sold 2 at 20.00 and lost 3.00 on each."""
    product = owner.add_product(unit_cost=2000)
    owner.add_order(Line(product, 2, 4000, posted_fee=600))
    return product


def test_a_coming_stockout_risks_the_days_without_stock_until_enough_is_ordered(
    owner, low_stock_product
):
    assert list_amounts(owner) == [("stock_shortage", 6 * 3 * 2000)]

    add_plan(owner, low_stock_product, PurchasePlanStatus.ORDERED, 60)

    assert list_amounts(owner) == []


def test_a_snoozed_stock_warning_returns_when_the_stock_is_gone(owner, low_stock_product):
    [item] = fetch_items(owner)
    owner.client.put(f"/attention/snoozes/{item['key']}", json={"day_count": 30})

    set_stock(owner, low_stock_product, 0)

    assert list_amounts(owner) == [("stock_shortage", 16 * 3 * 2000)]


def test_a_loss_ends_when_the_price_covers_it(owner, unprofitable_product):
    assert list_amounts(owner) == [("unprofitable_sales", 600)]

    with owner.write() as session:
        session.execute(update(Listing).values(price=2400))

    assert list_amounts(owner) == []


def test_a_loss_stays_when_the_referral_fee_takes_part_of_the_higher_price(
    owner, unprofitable_product
):
    with owner.write() as session:
        session.execute(update(Listing).values(price=2300))

    assert list_amounts(owner) == [("unprofitable_sales", 600)]


def test_a_refund_spike_risks_the_refunds_above_the_previous_rate(owner):
    product = owner.add_product(unit_cost=500)
    for days, quantity in ((45, 2), (5, 8)):
        order = owner.add_order(Line(product, 100, 200_000), purchased_at=get_past_time(days))
        posted_at = get_past_time(days - 1)
        owner.add_refund(order, product, quantity * 2000, quantity=quantity, posted_at=posted_at)

    assert list_amounts(owner) == [("refund_spike", 6 * 2000)]


def test_items_are_ranked_by_amount_and_end_when_fixed(owner, unprofitable_product):
    product = owner.add_product()
    owner.add_order(Line(product, posted_fee=300))
    assert list_amounts(owner) == [("missing_costs", 2000), ("unprofitable_sales", 600)]

    set_cost(owner, product, 500)
    set_cost(owner, unprofitable_product, 500)

    assert list_amounts(owner) == []


def test_a_snooze_expires(owner, clock, unprofitable_product):
    [item] = fetch_items(owner)

    owner.client.put(f"/attention/snoozes/{item['key']}", json={"day_count": 1})
    assert fetch_items(owner) == []
    assert len(fetch_items(owner, is_snoozed=True)) == 1

    clock.advance_by(timedelta(days=1))
    assert fetch_items(owner) == [item]


def test_deleting_a_snooze_restores_the_item(owner, unprofitable_product):
    [item] = fetch_items(owner)
    owner.client.put(f"/attention/snoozes/{item['key']}", json={"day_count": 7})

    owner.client.delete(f"/attention/snoozes/{item['key']}")

    assert fetch_items(owner) == [item]
