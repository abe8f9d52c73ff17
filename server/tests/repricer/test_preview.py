import pytest
from sqlalchemy import update

from tallyport.models.orders import OrderLine
from tallyport.repricer import preview
from tallyport.repricer.decision import Market
from tests.factories import UK, Line


@pytest.fixture
def product(owner, monkeypatch):
    """A UK product that costs 800, for which Amazon estimates a fee of 700 at a price of 2400."""
    monkeypatch.setattr(preview, "create_store_client", lambda *_: object())
    monkeypatch.setattr(preview, "_get_market", lambda *_: Market(2400, True, []))
    monkeypatch.setattr(preview, "_get_fees", lambda *_: {2400: 700})
    return owner.add_product(unit_cost=800, price=2400, marketplace=UK)


def fetch_profit_at_min(owner, product):
    path = f"/repricer/listings/{product.id}/{UK.id}/preview?min_price=2400"
    return owner.client.get(path).json()["profit_at_min"]


def test_profit_excludes_the_vat_share_of_the_latest_sale(owner, product):
    owner.add_order(Line(product, amount=2000), marketplace=UK)
    with owner.write() as session:
        session.execute(update(OrderLine).values(tax_amount=400))

    assert fetch_profit_at_min(owner, product) == 500


def test_profit_is_unknown_before_a_sale_shows_the_vat_share(owner, product):
    assert fetch_profit_at_min(owner, product) is None
