import pytest

from tallyport.enums import OrderStatus
from tests.factories import Line


def get_order(account, order):
    return account.client.get(f"/orders/{order.id}").json()


def test_line_shows_fees_cost_and_profit(owner):
    order = owner.add_order(Line(owner.add_product(unit_cost=500), 2, 4000, posted_fee=600))

    [line] = get_order(owner, order)["lines"]

    assert (line["fee_amount"], line["cost_amount"], line["profit_amount"]) == (600, 1000, 2400)


@pytest.mark.parametrize(
    ("unit_cost", "line_fields", "expected_status"),
    [
        (None, {"posted_fee": 300}, "cost_missing"),
        (500, {}, "fees_missing"),
        (500, {"amount": None}, "price_missing"),
    ],
)
def test_unknown_input_gives_no_profit(owner, unit_cost, line_fields, expected_status):
    order = owner.add_order(Line(owner.add_product(unit_cost=unit_cost), **line_fields))

    detail = get_order(owner, order)

    assert (detail["profit_amount"], detail["profit_status"]) == (None, expected_status)


def test_order_profit_covers_only_lines_with_a_cost(owner):
    order = owner.add_order(
        Line(owner.add_product(unit_cost=500), posted_fee=300),
        Line(owner.add_product(), posted_fee=300),
    )

    detail = get_order(owner, order)

    assert (detail["profit_amount"], detail["profit_status"]) == (1200, "cost_missing")


def test_refund_shows_on_its_line_with_the_fee_credit_netted(owner):
    product = owner.add_product(unit_cost=500)
    order = owner.add_order(Line(product, posted_fee=300))
    owner.add_refund(order, product, 2000, fee_credit=240)

    [line] = get_order(owner, order)["lines"]

    assert (line["refund_amount"], line["fee_amount"], line["profit_amount"]) == (2000, 60, -560)


def test_estimated_fee_marks_the_profit(owner):
    order = owner.add_order(Line(owner.add_product(unit_cost=500), estimated_fee=300))

    assert get_order(owner, order)["is_profit_estimated"]


def test_canceled_order_has_no_profit(owner):
    line = Line(owner.add_product(unit_cost=500), estimated_fee=300)

    detail = get_order(owner, owner.add_order(line, status=OrderStatus.CANCELED))

    assert (detail["profit_amount"], detail["profit_status"]) == (None, "canceled")


def test_partial_refunds_of_one_unit_count_it_once(owner):
    product = owner.add_product()
    order = owner.add_order(Line(product))
    owner.add_refund(order, product, 500)
    owner.add_refund(order, product, 700)

    [line] = get_order(owner, order)["lines"]

    assert (line["refund_unit_count"], line["refund_amount"]) == (1, 1200)
