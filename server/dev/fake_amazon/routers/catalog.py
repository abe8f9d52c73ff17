"""Catalog Items API 2022-04-01."""

from fastapi import APIRouter

from dev.fake_amazon.encoding import InvalidInputError, JsonObject
from dev.fake_amazon.gateway import Call, check_batch_size, register_operation
from dev.fake_amazon.records import CatalogItem
from dev.fake_amazon.search import encode_search_results, select_data_sets
from dev.fake_amazon.state import RateLimit

router = APIRouter()

_BARCODE_TYPES = ("UPC", "EAN", "GTIN", "ISBN", "JAN")
_UPC_LENGTH = 12


@register_operation(
    router, "GET", "/catalog/2022-04-01/items", "searchCatalogItems", RateLimit(2, 2)
)
def search_catalog_items(call: Call) -> JsonObject:
    marketplace = call.get_marketplace(call.require_parameter("marketplaceIds"))
    identifiers = call.get_list("identifiers")
    check_batch_size(identifiers)
    identifier_type = call.require_parameter("identifiersType")
    catalog = call.seller.catalog
    if identifier_type == "ASIN":
        items = [catalog[asin] for asin in dict.fromkeys(identifiers) if asin in catalog]
    elif identifier_type in _BARCODE_TYPES:
        barcodes = {identifier.lstrip("0") for identifier in identifiers}
        items = [
            item
            for item in catalog.values()
            if item.barcode and item.barcode.lstrip("0") in barcodes
        ]
        if identifier_type == "ISBN":
            # A book's ASIN is its ten-digit ISBN.
            items += [catalog[isbn] for isbn in identifiers if isbn in catalog]
    else:
        raise InvalidInputError(f"identifiersType {identifier_type!r} is not supported.")
    encoded_items = (_encode_item(call, item, marketplace.id) for item in items)
    return encode_search_results(call, encoded_items, len(items))


def _encode_item(call: Call, item: CatalogItem, marketplace_id: str) -> JsonObject:
    summary = {
        "marketplaceId": marketplace_id,
        "itemName": item.title,
        "brand": item.brand,
        "websiteDisplayGroupName": item.category,
    }
    data_sets = {
        "summaries": [{name: value for name, value in summary.items() if value is not None}],
        "images": [{"marketplaceId": marketplace_id, "images": []}],
        "identifiers": [{"marketplaceId": marketplace_id, "identifiers": _encode_barcodes(item)}],
    }
    return {"asin": item.asin, **select_data_sets(call, data_sets)}


def _encode_barcodes(item: CatalogItem) -> list[JsonObject]:
    if item.barcode is None:
        return []
    barcodes = {"EAN": item.barcode}
    if len(item.barcode) == _UPC_LENGTH:
        barcodes = {"EAN": f"0{item.barcode}", "UPC": item.barcode}
    return [{"identifierType": name, "identifier": value} for name, value in barcodes.items()]
