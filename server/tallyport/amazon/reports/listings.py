"""Parses the two snapshot reports: All Listings and FBA inventory."""

from collections.abc import Callable, Iterable
from datetime import date

from tallyport.amazon.records import InventorySnapshot, ListingRecord, StockRecord
from tallyport.amazon.reports.documents import read_asin, read_price, read_title
from tallyport.enums import Channel
from tallyport.marketplaces import Marketplace
from tallyport.tabular.errors import TableError, TableErrorCode
from tallyport.tabular.table import Column, Row, Table

LISTING_COLUMNS = (
    Column(
        "seller-sku",
        (
            "卖家 SKU",
            "出品者SKU",
            "Händler-SKU",
            "SKU vendeur",
            "SKU venditore",
            "SKU del vendedor",
        ),
        is_required=True,
        is_text=True,
    ),
    Column("price", ("价格", "価格", "Preis", "Prix", "Prezzo", "Precio"), is_required=True),
    Column("quantity", ("数量", "Menge", "Quantité", "Quantità", "Cantidad")),
    Column("item-name", ("商品名称", "商品名", "Artikelbezeichnung"), is_text=True),
    Column("asin1", is_text=True),
    Column("product-id", ("商品编码", "商品ID", "Produkt-ID"), is_text=True),
    Column("product-id-type", is_text=True),
    Column("item-condition", is_text=True),
    Column("fulfillment-channel", ("fulfilment-channel", "配送渠道"), is_text=True),
    # Only identifies the report: "Inactive" also means out of stock, so it shows no deletion.
    Column("status", is_text=True),
    Column("open-date"),
)

_INBOUND_COLUMNS = (
    "afn-inbound-working-quantity",
    "afn-inbound-shipped-quantity",
    "afn-inbound-receiving-quantity",
)
FBA_INVENTORY_COLUMNS = (
    Column("sku", ("seller-sku",), is_required=True, is_text=True),
    Column("afn-fulfillable-quantity", is_required=True),
    Column("asin", is_text=True),
    Column("product-name", is_text=True),
    Column("your-price"),
    Column("afn-listing-exists", is_text=True),
    *(Column(name) for name in _INBOUND_COLUMNS),
)

_ASIN_PRODUCT_ID_TYPE = "1"
_CONDITIONS_BY_CODE = {
    "1": "used_like_new",
    "2": "used_very_good",
    "3": "used_good",
    "4": "used_acceptable",
    "5": "collectible_like_new",
    "6": "collectible_very_good",
    "7": "collectible_good",
    "8": "collectible_acceptable",
    "10": "refurbished_refurbished",
    "11": "new_new",
}

_Item = tuple[ListingRecord, StockRecord | None]


def parse_listings_report(table: Table, marketplace: Marketplace) -> InventorySnapshot:
    """Parse the All Listings report. It has stock levels for FBM listings only."""
    rows = table.iterate_rows(LISTING_COLUMNS, is_generated=True)
    return _collect_snapshot(rows, "seller-sku", lambda row: _read_listing(row, marketplace))


def parse_fba_inventory_report(table: Table, marketplace: Marketplace) -> InventorySnapshot:
    rows = table.iterate_rows(FBA_INVENTORY_COLUMNS, is_generated=True)
    return _collect_snapshot(rows, "sku", lambda row: _read_fba_item(row, marketplace))


def _collect_snapshot(
    rows: Iterable[Row], sku_column: str, read_item: Callable[[Row], _Item]
) -> InventorySnapshot:
    """Collect one item per SKU and channel. A repeated row must repeat its price and stock."""
    items: dict[tuple[str, Channel | None], _Item] = {}
    for row in rows:
        listing, stock = read_item(row)
        first_listing, first_stock = items.setdefault(
            (listing.sku, listing.channel), (listing, stock)
        )
        if (first_listing.price_amount, first_stock) != (listing.price_amount, stock):
            raise row.build_error(TableErrorCode.CONFLICTING_ROWS, sku_column)
    return InventorySnapshot(
        listings=[listing for listing, _ in items.values()],
        stock_levels=[stock for _, stock in items.values() if stock],
    )


def _read_listing(row: Row, marketplace: Marketplace) -> _Item:
    sku = row.get_identifier("seller-sku")
    quantity = row.parse_count("quantity")
    channel = _read_listing_channel(row, quantity)
    asin = read_asin(row, "asin1")
    if asin is None and _read_code(row, "product-id-type") in (_ASIN_PRODUCT_ID_TYPE, ""):
        asin = read_asin(row, "product-id")
    listing = ListingRecord(
        sku=sku,
        asin=asin,
        title=read_title(row, "item-name"),
        price_amount=read_price(row, "price", marketplace.currency) or None,
        channel=channel,
        condition=_CONDITIONS_BY_CODE.get(_read_code(row, "item-condition")),
        listed_on=_read_open_date(row),
    )
    if channel is Channel.FBM and quantity is not None:
        return listing, StockRecord(sku, Channel.FBM, quantity)
    return listing, None


def _read_code(row: Row, column: str) -> str:
    """Return a numeric code without the decimals that a spreadsheet can add."""
    return row.get_text(column).replace(",", ".").partition(".")[0]


def _read_open_date(row: Row) -> date | None:
    """Return the listing's opening date. It is optional, so an unreadable one is unknown."""
    try:
        return row.parse_date("open-date")
    except TableError:
        return None


def _read_listing_channel(row: Row, quantity: int | None) -> Channel | None:
    text = row.get_text("fulfillment-channel").upper()
    if text.startswith("AMAZON"):
        return Channel.FBA
    return Channel.FBM if text or quantity is not None else None


def _read_fba_item(row: Row, marketplace: Marketplace) -> _Item:
    sku = row.get_identifier("sku")
    available_quantity = row.parse_count("afn-fulfillable-quantity", is_signed=True)
    inbound_quantity = sum(
        max(row.parse_count(column, is_signed=True) or 0, 0) for column in _INBOUND_COLUMNS
    )
    has_fba_listing = row.get_text("afn-listing-exists").lower() not in ("no", "n", "false", "0")
    listing = ListingRecord(
        sku=sku,
        asin=read_asin(row, "asin"),
        title=read_title(row, "product-name"),
        price_amount=read_price(row, "your-price", marketplace.currency) or None,
        channel=Channel.FBA if has_fba_listing else None,
    )
    # A SKU that is only sold FBM is not out of stock at Amazon.
    if available_quantity is None or not (
        has_fba_listing or available_quantity > 0 or inbound_quantity
    ):
        return listing, None
    return listing, StockRecord(sku, Channel.FBA, max(available_quantity, 0), inbound_quantity)
