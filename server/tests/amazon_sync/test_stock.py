"""Listings, catalog data, stock and the ledger."""

from datetime import date, timedelta

from sqlalchemy import select

from dev.fake_amazon.faults import Fault
from dev.fake_amazon.records import CANADA, GERMANY, US, LedgerEntry
from tallyport.models.inventory import LocationStock, StockLevel, StockoutPeriod
from tallyport.models.products import Product
from tallyport.store_sync.ledger_writer import merge_stockout_periods

FRANCE = "A13V1IB3VIYZZH"
STOCK = select(StockLevel.pool, StockLevel.available, StockLevel.inbound)


def get_july_date(day):
    return date(2026, 7, day)


def test_products_get_their_catalog_data(seller, sync_seller):
    seller.add_listing(
        "MUG-1", title="Łyżka", brand="Acme", category="Home", barcode="612345000784"
    )

    query = select(Product.title, Product.brand, Product.category, Product.upc)

    assert sync_seller().read_rows(query) == [("Łyżka", "Acme", "Home", "612345000784")]


def test_each_pool_has_its_own_stock(seller, sync_seller):
    seller.marketplace_ids = [US, CANADA]
    seller.add_listing("A", available_quantity=30, inbound_quantity=5)
    seller.add_listing("A", available_quantity=0, marketplace_id=CANADA)
    seller.add_listing("B", available_quantity=7, is_fba=False)

    assert set(sync_seller().read_rows(STOCK)) == {(US, 30, 5), (CANADA, 0, 0), ("FBM", 7, 0)}


def test_shared_european_stock_counts_once(seller, sync_seller):
    seller.marketplace_ids = [GERMANY, FRANCE]
    for marketplace_id in seller.marketplace_ids:
        seller.add_listing("A", available_quantity=30, marketplace_id=marketplace_id)

    assert sync_seller().read_rows(STOCK) == [("EU", 30, 0)]


def test_conversion_to_fba_removes_the_fbm_stock(seller, sync_seller, worker, clock):
    listing = seller.add_listing("A", available_quantity=7, is_fba=False)
    store = sync_seller()

    listing.is_fba = True
    clock.advance_by(timedelta(days=1))
    worker.run_jobs_for(timedelta(minutes=10))

    assert store.read_rows(STOCK) == [(US, 7, 0)]


def test_partial_inventory_read_changes_nothing(seller, sync_seller, fake_amazon, worker, owner):
    listings = [seller.add_listing(sku, available_quantity=40) for sku in "AB"]
    store = sync_seller()
    for listing in listings:
        listing.available_quantity = 0
    fake_amazon.max_page_size = 1
    fake_amazon.faults.add_script("getInventorySummaries", None, *[Fault.SERVER_ERROR] * 4)

    owner.client.post(f"/stores/{store.id}/sync")
    worker.run_due_jobs()

    assert store.read_rows(STOCK) == [(US, 40, 0)] * 2
    assert store.read_rows(select(StockoutPeriod.start_date)) == []


def test_ledger_gives_locations_and_past_stockouts(seller, sync_seller, fake_amazon):
    fake_amazon.report_delay = timedelta()
    seller.add_listing("A", available_quantity=12)
    seller.ledger += [
        LedgerEntry(get_july_date(day), "A", balance)
        for day, balance in [(8, 3), (9, 0), (10, 0), (11, 9), (12, 8)]
    ]
    seller.ledger.append(LedgerEntry(get_july_date(12), "A", 4, location="PHX3"))

    store = sync_seller(minutes=1)

    periods = store.read_rows(select(StockoutPeriod.start_date, StockoutPeriod.end_date))
    assert periods == [(get_july_date(9), get_july_date(11))]
    locations = store.read_rows(select(LocationStock.location, LocationStock.available))
    assert dict(locations) == {"ONT8": 8, "PHX3": 4}


def test_ledger_gives_no_stockouts_for_the_shared_european_pool(seller, sync_seller, fake_amazon):
    fake_amazon.report_delay = timedelta()
    seller.marketplace_ids = [GERMANY]
    seller.add_listing("A", available_quantity=12, marketplace_id=GERMANY)
    seller.ledger += [
        LedgerEntry(get_july_date(day), "A", balance, marketplace_id=GERMANY)
        for day, balance in [(8, 3), (9, 0), (10, 0), (11, 9)]
    ]

    store = sync_seller(minutes=1)

    assert store.read_rows(select(StockoutPeriod.start_date)) == []
    assert store.read_rows(select(LocationStock.pool, LocationStock.available)) == [("EU", 9)]


def test_stockout_on_the_last_ledger_day_joins_the_open_period():
    periods = merge_stockout_periods(
        [(get_july_date(15), date.max)], (get_july_date(1), get_july_date(13)), {get_july_date(12)}
    )

    assert periods == [(get_july_date(12), date.max)]


def test_ledger_corrects_only_the_dates_that_it_covers():
    stored_periods = [(get_july_date(1), get_july_date(9)), (get_july_date(20), get_july_date(22))]

    periods = merge_stockout_periods(
        stored_periods, (get_july_date(5), get_july_date(12)), {get_july_date(5)}
    )

    assert periods == [(get_july_date(1), get_july_date(6)), stored_periods[1]]
