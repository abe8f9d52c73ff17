from datetime import timedelta
from uuid import uuid4

import pytest

from tallyport.enums import Region
from tallyport.models.report_imports import ReportImport, ReportImportStatus
from tallyport.models.stores import Store, StoreStatus
from tests.factories import Line
from tests.inventory.stock_factories import set_stock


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
def check_stock(owner, worker):
    def run_check(products, available):
        for product in products:
            set_stock(owner, product, available)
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


def test_no_push_during_an_upload(owner, clock, add_selling_product, check_stock, delivered_pushes):
    with owner.write() as session:
        session.add(
            ReportImport(
                id=uuid4(),
                organization_id=owner.organization_id,
                sequence_number=1,
                file_name="orders.txt",
                created_at=clock.get_time(),
                downloaded_at=clock.get_time(),
                status=ReportImportStatus.RUNNING,
            )
        )

    check_stock([add_selling_product("Bottle")], 30)

    assert list(delivered_pushes) == []


@pytest.mark.parametrize(
    ("status", "expected_count"), [(StoreStatus.ACTIVE, 0), (StoreStatus.REVOKED, 1)]
)
def test_unfinished_backfill_suppresses_pushes_only_while_it_runs(
    owner, clock, add_selling_product, check_stock, delivered_pushes, status, expected_count
):
    with owner.write() as session:
        session.add(
            Store(
                organization_id=owner.organization_id,
                region=Region.EUROPE,
                status=status,
                backfill_percent=40,
                created_at=clock.get_time(),
            )
        )

    check_stock([add_selling_product("Bottle")], 30)

    assert len(delivered_pushes) == expected_count
