from datetime import timedelta

import pytest

from tallyport.enums import OrderStatus
from tallyport.store_sync.pending_prices import estimate_pending_prices
from tests.factories import UK, US, Account, Line


@pytest.mark.parametrize(("has_tax_free_sale", "expected_revenue"), [(False, 2000), (True, 2400)])
def test_a_pending_price_loses_the_vat_of_earlier_sales_or_the_standard_rate(
    owner: Account, has_tax_free_sale: bool, expected_revenue: int
) -> None:
    product = owner.add_product(price=2400, marketplace=UK)
    if has_tax_free_sale:
        owner.add_order(Line(product, 1, 2400), marketplace=UK)
    order = owner.add_order(Line(product, amount=None), marketplace=UK, status=OrderStatus.PENDING)
    store = owner.add_store(UK)

    with owner.write() as session:
        estimate_pending_prices(session, store, UK)

    [line] = owner.client.get(f"/orders/{order.id}").json()["lines"]
    assert (line["sales_amount"], line["revenue_amount"]) == (2400, expected_revenue)


def test_a_pending_price_brings_a_later_days_refund_into_profit(owner: Account) -> None:
    product = owner.add_product(price=2000, unit_cost=500)
    order = owner.add_order(
        Line(product, amount=None, posted_fee=300),
        purchased_at=owner.services.clock.get_time() - timedelta(days=3),
        status=OrderStatus.PENDING,
    )
    owner.add_refund(order, product, 2000, fee_credit=250)
    store = owner.add_store(US)

    with owner.write() as session:
        estimate_pending_prices(session, store, US)

    daily_totals = owner.client.get("/sync").json()["daily_totals"]
    assert sorted(row["profit_amount"] for row in daily_totals) == [250 - 2000, 2000 - 300 - 500]
