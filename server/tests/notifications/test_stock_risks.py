from datetime import timedelta

import pytest

from tallyport.enums import Channel
from tallyport.models.inventory import StockLevel
from tests.factories import US, Line


@pytest.fixture
def add_selling_product(owner, clock):
    def add_product(title):
        """Sells 3 units a day and takes 16 days to restock."""
        product = owner.add_product(title=title, production_days=10, lead_days=6)
        for days_ago in (1, 30):
            purchased_at = clock.get_time() - timedelta(days=days_ago)
            owner.add_order(Line(product, quantity=45), purchased_at=purchased_at)
        return product

    return add_product


@pytest.fixture
def check_stock(owner, clock, worker):
    def run_check(products, available):
        with owner.write() as session:
            for product in products:
                session.merge(
                    StockLevel(
                        product_id=product.id,
                        pool=US.id,
                        organization_id=owner.organization_id,
                        channel=Channel.FBA,
                        available=available,
                        inbound=0,
                        taken_at=clock.get_time(),
                    )
                )
        worker.runner.schedule_periodic_jobs()
        worker.run_jobs_for(timedelta(hours=1))

    return run_check


def test_pushes_when_a_sku_becomes_at_risk_and_not_while_it_stays_so(
    add_selling_product, check_stock, delivered_pushes
):
    products = [add_selling_product("Steel bottle")]

    for available in (300, 30, 27, 300, 15):
        check_stock(products, available)

    assert [(push.title, push.body) for push in delivered_pushes] == [
        ("Stock runs out in 10 days", "Steel bottle"),
        ("Stock runs out in 5 days", "Steel bottle"),
    ]


def test_several_skus_share_one_push(add_selling_product, check_stock, delivered_pushes):
    check_stock([add_selling_product("Bottle"), add_selling_product("Mug")], 30)

    assert [push.title for push in delivered_pushes] == ["2 products are running out"]
