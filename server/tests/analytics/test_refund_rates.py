from datetime import date

import pytest

from tallyport.analytics.refund_rates import is_rate_rising
from tallyport.models.finances import ProductReturn
from tests.analytics.queries import PERIOD, fetch_report, get_past_time
from tests.factories import Line

PATH = "/analytics/refunds"


def test_a_refund_counts_against_the_order_date(owner):
    product = owner.add_product()
    earlier_order = owner.add_order(Line(product, 4), purchased_at=get_past_time(20))
    order = owner.add_order(Line(product, 10), purchased_at=get_past_time(2))
    owner.add_refund(earlier_order, product, 500)
    owner.add_refund(order, product, 200)

    [row] = fetch_report(owner, PATH)["items"]

    assert (row["refunded_unit_count"], row["refund_amount"], row["rate"]) == (1, 200, 0.1)


def test_partial_refunds_of_one_unit_count_it_once(owner):
    product = owner.add_product()
    order = owner.add_order(Line(product))
    owner.add_refund(order, product, 500)
    assert fetch_report(owner, PATH)["totals"]["refund_amount"] == 500
    owner.add_refund(order, product, 700)

    totals = fetch_report(owner, PATH)["totals"]

    assert (totals["rate"], totals["refund_amount"]) == (1, 1200)


def test_the_previous_rate_is_taken_at_the_same_age(owner):
    product = owner.add_product()
    order = owner.add_order(Line(product, 10), purchased_at=get_past_time(10))
    owner.add_refund(order, product, 200, posted_at=get_past_time(8))
    owner.add_refund(order, product, 200, posted_at=get_past_time(1))

    assert fetch_report(owner, PATH)["totals"]["previous_rate"] == 0.1


@pytest.mark.parametrize("stored_reason", ["DEFECTIVE", "CR-DEFECTIVE"])
def test_reasons_sum_to_the_refunded_units(owner, stored_reason):
    product = owner.add_product()
    orders = [owner.add_order(Line(product, quantity)) for quantity in (2, 1)]
    owner.add_refund(orders[0], product, 400, quantity=2)
    owner.add_refund(orders[1], product, 200)
    assert fetch_report(owner, PATH)["totals"]["reasons"] == [{"reason": None, "unit_count": 3}]
    with owner.write() as session:
        session.add(
            ProductReturn(
                organization_id=owner.organization_id,
                store_id=product.store_id,
                product_id=product.id,
                amazon_order_id=orders[0].amazon_order_id,
                return_date=date(2026, 7, 15),
                reason=stored_reason,
                is_sellable=False,
                quantity=2,
            )
        )

    assert fetch_report(owner, PATH)["totals"]["reasons"] == [
        {"reason": "DEFECTIVE", "unit_count": 2},
        {"reason": None, "unit_count": 1},
    ]
    assert "DEFECTIVE" in owner.client.get("/exports/refunds", params=PERIOD).text


@pytest.mark.parametrize(
    ("counts", "is_expected"),
    [
        ((8, 100, 2, 100), True),
        ((3, 20, 0, 20), True),
        ((2, 20, 0, 20), False),
        ((3, 100, 2, 100), False),
        ((130, 1000, 100, 1000), False),
        ((5, 20, 0, 3), False),
    ],
)
def test_a_rate_is_rising_only_beyond_chance(counts, is_expected):
    assert is_rate_rising(*counts) == is_expected
