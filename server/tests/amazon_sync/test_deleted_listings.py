"""Stock of SKUs that a later listings report or inventory read omits."""

from datetime import date, timedelta

import pytest
from sqlalchemy import select, update

from dev.fake_amazon.faults import Fault, ScriptedResponse
from dev.fake_amazon.records import CANADA, GERMANY, US, OrderLine
from tallyport.amazon.records import InventorySnapshot
from tallyport.amazon.reports.listings import parse_listings_report
from tallyport.models.inventory import StockLevel, StockoutPeriod
from tallyport.models.products import Listing, Product
from tallyport.store_sync import report_imports
from tests.factories import FRANCE
from tests.imports.uploads import import_report

STOCK = select(Product.sku, StockLevel.available).join(StockLevel)
PERIODS = select(StockoutPeriod.start_date, StockoutPeriod.end_date)


@pytest.fixture
def sync_again(worker, clock):
    def run_sync(hours=1):
        clock.advance_by(timedelta(hours=hours))
        worker.run_jobs_for(timedelta(minutes=4))

    return run_sync


def report_fba_stock(fake_amazon, quantities):
    """Answer the next inventory reads with `quantities` by SKU, whatever is listed."""
    summaries = [
        {"sellerSku": sku, "inventoryDetails": {"fulfillableQuantity": quantity}}
        for sku, quantity in quantities.items()
    ]
    response = ScriptedResponse({"payload": {"inventorySummaries": summaries}}, 200)
    fake_amazon.faults.add_script("getInventorySummaries", *[response] * 10)


@pytest.mark.parametrize("is_fba", [True, False])
def test_deleted_listing_leaves_inventory_until_it_is_listed_again(
    seller, sync_seller, sync_again, owner, is_fba
):
    seller.add_listing("KEPT", available_quantity=3, is_fba=False)
    listing = seller.add_listing("DELETED", available_quantity=7, is_fba=is_fba)
    store = sync_seller()

    del seller.listings[US, "DELETED"]
    sync_again()
    rows = owner.client.get("/inventory").json()["items"]
    assert [row["sku"] for row in rows] == ["KEPT"]
    assert store.read_rows(PERIODS) == []

    seller.listings[US, "DELETED"] = listing
    sync_again()
    assert dict(store.read_rows(STOCK)) == {"KEPT": 3, "DELETED": 7}


@pytest.mark.parametrize("is_fba", [True, False])
def test_deletion_ends_the_stockout(seller, sync_seller, sync_again, fake_amazon, is_fba):
    seller.add_listing("KEPT", available_quantity=3)
    seller.add_listing("DELETED", available_quantity=0, is_fba=is_fba)
    store = sync_seller()

    del seller.listings[US, "DELETED"]
    report_fba_stock(fake_amazon, {"KEPT": 3, "DELETED": 0})
    sync_again(hours=24)

    assert store.read_rows(STOCK) == [("KEPT", 3)]
    assert store.read_rows(PERIODS) == [(date(2026, 7, 15), date(2026, 7, 16))]


def test_units_that_amazon_still_holds_stay(seller, sync_seller, sync_again, fake_amazon):
    for sku in ("KEPT", "DELETED"):
        seller.add_listing(sku, available_quantity=7)
    store = sync_seller()

    del seller.listings[US, "DELETED"]
    report_fba_stock(fake_amazon, {"KEPT": 7, "DELETED": 5})
    sync_again()

    assert dict(store.read_rows(STOCK)) == {"KEPT": 7, "DELETED": 5}


@pytest.mark.parametrize(
    ("marketplace_ids", "is_fba"), [([US, CANADA], False), ([GERMANY, FRANCE.id], True)]
)
def test_shared_stock_stays_while_another_marketplace_lists_it(
    seller, sync_seller, sync_again, marketplace_ids, is_fba
):
    seller.marketplace_ids = marketplace_ids
    seller.add_listing("KEPT", available_quantity=3, marketplace_id=marketplace_ids[0])
    for marketplace_id in marketplace_ids:
        seller.add_listing("A", available_quantity=0, is_fba=is_fba, marketplace_id=marketplace_id)
    store = sync_seller()

    del seller.listings[marketplace_ids[0], "A"]
    sync_again(hours=24)

    assert dict(store.read_rows(STOCK)) == {"KEPT": 3, "A": 0}
    assert store.read_rows(PERIODS) == [(date(2026, 7, 15), None)]


@pytest.mark.parametrize(
    ("hours", "expected_stock"), [(1, {"KEPT": 3, "OUT": 0, "A": 7}), (7, {"KEPT": 3, "OUT": 0})]
)
def test_units_of_a_listed_sku_become_unknown_when_reads_keep_omitting_it(
    seller, sync_seller, sync_again, fake_amazon, hours, expected_stock
):
    for sku, quantity in {"KEPT": 3, "OUT": 0, "A": 7}.items():
        seller.add_listing(sku, available_quantity=quantity)
    store = sync_seller()

    report_fba_stock(fake_amazon, {"KEPT": 3})
    sync_again(hours)

    assert dict(store.read_rows(STOCK)) == expected_stock
    assert len(store.read_rows(PERIODS)) == 1


def test_empty_report_and_empty_read_delete_nothing(seller, sync_seller, sync_again):
    seller.add_listing("FBA", available_quantity=7)
    seller.add_listing("FBM", available_quantity=3, is_fba=False)
    store = sync_seller()

    seller.listings.clear()
    sync_again(hours=24)

    assert dict(store.read_rows(STOCK)) == {"FBA": 7, "FBM": 3}


def test_upload_that_omits_a_sku_deletes_nothing(seller, sync_seller, owner):
    for sku in "AB":
        seller.add_listing(sku, available_quantity=3, is_fba=False)
    store = sync_seller()

    import_report(owner, b"seller-sku\tprice\tquantity\nA\t9.00\t5\n", marketplace_id=US)

    assert dict(store.read_rows(STOCK)) == {"A": 5, "B": 3}


def test_shared_stock_leaves_the_marketplace_that_deleted_it(
    seller, sync_seller, sync_again, owner
):
    seller.marketplace_ids = [US, CANADA]
    seller.add_listing("KEPT", available_quantity=3, is_fba=False)
    for marketplace_id in seller.marketplace_ids:
        seller.add_listing("A", available_quantity=5, is_fba=False, marketplace_id=marketplace_id)
    sync_seller()

    del seller.listings[US, "A"]
    sync_again()

    rows = owner.client.get("/inventory").json()["items"]
    assert {row["sku"]: row["marketplace_ids"] for row in rows} == {"KEPT": [US], "A": [CANADA]}


@pytest.mark.parametrize("is_fba", [True, False])
@pytest.mark.parametrize("fault", [None, Fault.FORBIDDEN, Fault.UNAVAILABLE])
def test_partial_report_deletes_nothing(
    seller, sync_seller, sync_again, fake_amazon, monkeypatch, is_fba, fault
):
    seller.add_listing("KEPT", available_quantity=3)
    seller.add_listing("OMITTED", available_quantity=0, is_fba=is_fba)
    store = sync_seller()

    monkeypatch.setattr(report_imports, "parse_listings_report", parse_first_listing)
    fake_amazon.faults.add_script("getListingsItem", *[fault] * 100)
    sync_again(hours=24)

    assert dict(store.read_rows(STOCK)) == {"KEPT": 3, "OMITTED": 0}
    assert store.read_rows(PERIODS) == [(date(2026, 7, 15), None)]
    assert store.read_rows(select(Listing).filter_by(is_listed=False)) == []


def parse_first_listing(table, marketplace):
    return InventorySnapshot(parse_listings_report(table, marketplace).listings[:1], [])


@pytest.mark.parametrize("is_fba", [True, False])
def test_lost_sales_before_the_deletion_stay(seller, sync_seller, sync_again, owner, clock, is_fba):
    seller.add_listing("KEPT", available_quantity=3)
    seller.add_listing("DELETED", available_quantity=0, is_fba=is_fba)
    lines = [OrderLine("DELETED", 30, 2000)]
    seller.add_order(clock.get_time() - timedelta(days=2), lines, is_fba=is_fba)
    sync_seller()
    sync_again(hours=48)
    [expected_row] = owner.client.get("/inventory/lost-sales").json()["items"]

    del seller.listings[US, "DELETED"]
    sync_again()
    sync_again(hours=48)

    lost_sales = owner.client.get("/inventory/lost-sales", params={"marketplace_id": US}).json()
    assert expected_row["day_count"] == 2
    assert lost_sales["items"] == [expected_row | {"last_date": "2026-07-16"}]
    assert lost_sales["open_count"] == 0


def test_sku_that_no_report_ever_listed_has_no_lost_sales(
    seller, sync_seller, sync_again, owner, clock
):
    seller.add_listing("KEPT", available_quantity=3)
    seller.add_listing("DELETED", available_quantity=0)
    seller.add_order(clock.get_time() - timedelta(days=2), [OrderLine("DELETED", 30, 2000)])
    sync_seller()
    with owner.write() as session:
        session.execute(update(Listing).values(price_read_at=None))

    del seller.listings[US, "DELETED"]
    sync_again(hours=48)

    assert owner.client.get("/inventory/lost-sales").json()["items"] == []
