"""Catalog items that the seller does not sell, for barcode lookups."""

from dev.fake_amazon.generator.products import convert_price
from dev.fake_amazon.records import CatalogItem, Offer
from tallyport.marketplaces import MARKETPLACES_BY_ID

SINGLE_MATCH_BARCODE = "612345000784"
MULTIPLE_MATCH_BARCODE = "071234000050"

_ITEMS = (
    ("B0SCOUT001", "Insulated lunch bag", "Tundra Goods", "Kitchen", SINGLE_MATCH_BARCODE, 2499),
    ("B0SCOUT002", "Gel pens, 12 colors", "Inkwell", "Office", MULTIPLE_MATCH_BARCODE, 1199),
    (
        "B0SCOUT003",
        "Gel pens, 12 colors, 3 packs",
        "Inkwell",
        "Office",
        MULTIPLE_MATCH_BARCODE,
        2899,
    ),
    ("B0SCOUT004", "Marble run, 80 pieces", "Tumbletown", "Toys & Games", "4006381333931", 3499),
    ("B0SCOUT005", "Digital kitchen scale", "Gramwise", "Kitchen", "036000291452", 1799),
    ("0306406152", "A Field Guide to Shorebirds", "Tern Press", "Books", "9780306406157", 2199),
    ("B0SCOUT006", "Vintage desk fan", "Breezeco", "Home", "012345678905", None),
)


def create_unlisted_items(marketplace_ids: list[str]) -> dict[str, CatalogItem]:
    """Return the items by ASIN. The one without a price has no offers."""
    items = {}
    for asin, title, brand, category, barcode, price in _ITEMS:
        offers = {id_: _create_offers(price, id_) for id_ in marketplace_ids} if price else {}
        items[asin] = CatalogItem(asin, title, brand, category, barcode, offers=offers)
    return items


def _create_offers(price: int, marketplace_id: str) -> list[Offer]:
    local_price = convert_price(price, MARKETPLACES_BY_ID[marketplace_id].currency)
    return [
        Offer(local_price),
        Offer(local_price - 200, shipping_amount=449, is_fba=False, seller_id="A2COMPETITOR02"),
    ]
