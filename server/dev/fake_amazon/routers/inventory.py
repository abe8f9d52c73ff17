"""FBA Inventory API v1."""

from datetime import timedelta

from fastapi import APIRouter

from dev.fake_amazon.encoding import JsonObject, format_time
from dev.fake_amazon.gateway import Call, register_operation
from dev.fake_amazon.records import Listing
from dev.fake_amazon.state import RateLimit

router = APIRouter()

_PAGE_SIZE = 50
_TOKEN_LIFETIME = timedelta(seconds=30)


@register_operation(
    router, "GET", "/fba/inventory/v1/summaries", "getInventorySummaries", RateLimit(2, 2)
)
def get_inventory_summaries(call: Call) -> JsonObject:
    marketplace = call.get_marketplace(call.require_parameter("marketplaceIds"))
    granularity = {
        name: call.require_parameter(name) for name in ("granularityType", "granularityId")
    }
    skus = call.get_list("sellerSkus")
    summaries = (
        _encode_summary(call, listing)
        for listing in call.seller.get_listings(marketplace.id)
        if listing.is_fba and (not skus or listing.sku in skus)
    )
    page = call.get_page(summaries, "nextToken", _PAGE_SIZE, _TOKEN_LIFETIME)
    response: JsonObject = {
        "payload": {"granularity": granularity, "inventorySummaries": page.items}
    }
    if page.next_token:
        response["pagination"] = {"nextToken": page.next_token}
    return response


def split_inbound_quantity(listing: Listing) -> tuple[int, int, int]:
    """Return the working, shipped and receiving parts of the inbound quantity."""
    quarter = listing.inbound_quantity // 4
    return quarter, listing.inbound_quantity - 2 * quarter, quarter


def _encode_summary(call: Call, listing: Listing) -> JsonObject:
    summary: JsonObject = {
        "asin": listing.item.asin,
        "fnSku": listing.fnsku,
        "sellerSku": listing.sku,
        "condition": "NewItem",
        "productName": listing.item.title,
        "lastUpdatedTime": format_time(call.now),
        "totalQuantity": listing.available_quantity + listing.inbound_quantity,
    }
    if call.get_parameter("details") == "true":
        working, shipped, receiving = split_inbound_quantity(listing)
        summary["inventoryDetails"] = {
            "fulfillableQuantity": listing.available_quantity,
            "inboundWorkingQuantity": working,
            "inboundShippedQuantity": shipped,
            "inboundReceivingQuantity": receiving,
        }
    return summary
