"""The rows of the reports about listings and stock. The first row is the header."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from dev.fake_amazon.encoding import format_decimal
from dev.fake_amazon.reports.orders import Row
from dev.fake_amazon.routers.inventory import split_inbound_quantity
from dev.fake_amazon.routers.listings import get_fulfillment_channel_code
from dev.fake_amazon.state import Report
from tallyport.marketplaces import MARKETPLACES_BY_ID

_LISTING_COLUMNS = """item-name item-description seller-sku price quantity open-date image-url
product-id-type item-condition asin1 product-id fulfillment-channel status"""
_FBA_INVENTORY_COLUMNS = """sku fnsku asin product-name condition your-price afn-listing-exists
afn-fulfillable-quantity afn-inbound-working-quantity afn-inbound-shipped-quantity
afn-inbound-receiving-quantity"""
_LEDGER_COLUMNS = (
    "Date,FNSKU,ASIN,MSKU,Title,Disposition,In Transit Between Warehouses,"
    "Ending Warehouse Balance,Location"
)


def iterate_listing_rows(report: Report, now: datetime) -> Iterator[Row]:
    yield _LISTING_COLUMNS.split()
    for listing in report.seller.get_listings(report.marketplace_ids[0]):
        yield [
            listing.item.title,
            "",
            listing.sku,
            format_decimal(listing.price, listing.marketplace.currency),
            "" if listing.is_fba else str(listing.available_quantity),
            f"{listing.created_at.astimezone(listing.marketplace.time_zone):%Y-%m-%d %H:%M:%S %Z}",
            "",
            "1",
            "11",
            listing.item.asin,
            listing.item.asin,
            get_fulfillment_channel_code(listing),
            "Active" if listing.is_active else "Inactive",
        ]


def iterate_fba_inventory_rows(report: Report, now: datetime) -> Iterator[Row]:
    yield _FBA_INVENTORY_COLUMNS.split()
    for listing in report.seller.get_listings(report.marketplace_ids[0]):
        if listing.is_fba:
            yield [
                listing.sku,
                listing.fnsku,
                listing.item.asin,
                listing.item.title,
                "New",
                format_decimal(listing.price, listing.marketplace.currency),
                "Yes",
                str(listing.available_quantity),
                *map(str, split_inbound_quantity(listing)),
            ]


def iterate_ledger_rows(report: Report, now: datetime) -> Iterator[Row]:
    """Cover complete days only. Cells have outer quotes, and inner quotes are not escaped."""
    yield _quote_cells(_LEDGER_COLUMNS.split(","))
    marketplace = MARKETPLACES_BY_ID[report.marketplace_ids[0]]
    yesterday = marketplace.get_local_date(now) - timedelta(days=1)
    first_date = marketplace.get_local_date(report.start)
    last_date = min(marketplace.get_local_date(report.end), yesterday)
    for entry in report.seller.iterate_ledger(first_date, last_date):
        if entry.marketplace_id in report.marketplace_ids:
            item = report.seller.get_item(entry.marketplace_id, entry.sku)
            yield _quote_cells(
                [
                    f"{entry.date:%m/%d/%Y}",
                    f"X0{item.asin[2:]}",
                    item.asin,
                    entry.sku,
                    item.title,
                    "SELLABLE",
                    "0",
                    str(entry.balance),
                    entry.location,
                ]
            )


def _quote_cells(row: Row) -> Row:
    return [f'"{cell}"' for cell in row]
