from datetime import date

import pytest

from tallyport.products.costs import CostEdit, apply_cost_edits
from tests.analytics.queries import fetch_report, get_past_time
from tests.factories import Line

PATH = "/analytics/profit-change"


def fetch_parts(owner):
    parts = fetch_report(owner, PATH)["totals"]["parts"]
    return {entry["part"]: entry["amount"] for entry in parts if entry["amount"]}


@pytest.fixture
def product(owner):
    """Sold 10 units in the comparison period, each at 20.00 with 3.00 fees and a 5.00 cost."""
    product = owner.add_product("A", unit_cost=500)
    owner.add_order(Line(product, 10, 20_000, posted_fee=3000), purchased_at=get_past_time(10))
    return product


@pytest.mark.parametrize(
    ("quantity", "amount", "fee", "expected_parts"),
    [
        (12, 24_000, 3600, {"units": 2400}),
        (10, 21_000, 3000, {"prices": 1000}),
        (10, 20_000, 3500, {"fees": -500}),
        (5, 11_000, 1500, {"units": -6000, "prices": 1000}),
        (10, 20_000, None, {"coverage": -12_000}),
    ],
)
def test_each_cause_has_its_own_part(owner, product, quantity, amount, fee, expected_parts):
    owner.add_order(Line(product, quantity, amount, posted_fee=fee))

    assert fetch_parts(owner) == expected_parts


def test_a_new_cost_and_a_refund_have_their_own_parts(owner, product):
    order = owner.add_order(Line(product, 10, 20_000, posted_fee=3000))
    owner.add_refund(order, product, 2000)
    with owner.write() as session:
        edit = CostEdit(product.id, "USD", 600, effective_date=date(2026, 7, 10))
        apply_cost_edits(session, owner.organization_id, [edit])

    assert fetch_parts(owner) == {"costs": -1000, "refunds": -2000}


def test_new_and_ended_products_count_as_units_and_are_ranked_by_size(owner, product):
    owner.add_order(Line(owner.add_product("B", unit_cost=500), posted_fee=300))

    assert fetch_parts(owner) == {"units": -12_000 + 1200}
    assert [item["product"]["sku"] for item in fetch_report(owner, PATH)["items"]] == ["A", "B"]


def test_fees_that_became_known_count_as_coverage(owner):
    product = owner.add_product(unit_cost=500)
    owner.add_order(Line(product), purchased_at=get_past_time(10))
    owner.add_order(Line(product, posted_fee=300))

    assert fetch_parts(owner) == {"coverage": 1200}


def test_a_part_lists_only_the_products_that_contributed_to_it(owner, product):
    owner.add_order(Line(product, 10, 21_000, posted_fee=3000))
    owner.add_order(Line(owner.add_product("B", unit_cost=500), posted_fee=300))

    items = fetch_report(owner, PATH, part="prices")["items"]

    assert [item["product"]["sku"] for item in items] == ["A"]
