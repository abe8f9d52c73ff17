import pytest

from tallyport.enums import OrderStatus
from tallyport.store_sync.pending_prices import estimate_pending_prices
from tests.factories import UK, Account, Line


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
