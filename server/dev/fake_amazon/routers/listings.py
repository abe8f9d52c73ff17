"""Listings Items API 2021-08-01."""

import secrets
from decimal import Decimal

from fastapi import APIRouter

from dev.fake_amazon.encoding import (
    InvalidInputError,
    JsonObject,
    NotFoundError,
    UnauthorizedError,
    encode_string_money,
    format_time,
)
from dev.fake_amazon.gateway import Call, check_batch_size, register_operation
from dev.fake_amazon.records import Listing
from dev.fake_amazon.search import encode_search_results, select_data_sets
from dev.fake_amazon.state import RateLimit
from tallyport.enums import Region
from tallyport.money import convert_to_minor_units

router = APIRouter(prefix="/listings/2021-08-01/items/{seller_id}")

_MAX_RESULT_COUNT = 1_000
_FBA_CHANNEL_CODES = {
    Region.NORTH_AMERICA: "AMAZON_NA",
    Region.EUROPE: "AMAZON_EU",
    Region.FAR_EAST: "AMAZON_JP",
}
_INVALID_PRICE_ISSUE = {
    "code": "4000001",
    "message": "The provided value for 'purchasable_offer' is invalid.",
    "severity": "ERROR",
    "attributeNames": ["purchasable_offer"],
    "categories": ["INVALID_ATTRIBUTE"],
}


@register_operation(router, "GET", "", "searchListingsItems", RateLimit(5, 5))
def search_listings_items(call: Call) -> JsonObject:
    listings = call.seller.get_listings(_get_marketplace_id(call))
    if identifiers := call.get_list("identifiers"):
        check_batch_size(identifiers)
        is_by_sku = call.require_parameter("identifiersType") == "SKU"
        listings = [
            listing
            for listing in listings
            if (listing.sku if is_by_sku else listing.item.asin) in identifiers
        ]
    items = (_encode_listing(call, listing) for listing in listings[:_MAX_RESULT_COUNT])
    return encode_search_results(call, items, len(listings))


@register_operation(router, "GET", "/{sku:path}", "getListingsItem", RateLimit(5, 10))
def get_listings_item(call: Call) -> JsonObject:
    return _encode_listing(call, _get_listing(call))


@register_operation(router, "PATCH", "/{sku:path}", "patchListingsItem", RateLimit(5, 5))
def patch_listings_item(call: Call) -> JsonObject:
    listing = _get_listing(call)
    price = _read_patched_price(call.body, listing)
    response = {"sku": listing.sku, "submissionId": secrets.token_hex(16), "issues": []}
    if price is None or price <= 0 or listing.patch_behavior == "reject":
        return response | {"status": "INVALID", "issues": [_INVALID_PRICE_ISSUE]}
    if call.get_parameter("mode") == "VALIDATION_PREVIEW":
        return response | {"status": "VALID"}
    if listing.patch_behavior == "apply":
        listing.price = price
    return response | {"status": "ACCEPTED"}


def get_fulfillment_channel_code(listing: Listing) -> str:
    return _FBA_CHANNEL_CODES[listing.marketplace.region] if listing.is_fba else "DEFAULT"


def _get_marketplace_id(call: Call) -> str:
    if call.request.path_params["seller_id"] != call.seller.id:
        raise InvalidInputError("sellerId does not belong to the access token.")
    return call.get_marketplace(call.require_parameter("marketplaceIds")).id


def _get_listing(call: Call) -> Listing:
    if b"/" in call.request.scope["raw_path"].partition(f"/{call.seller.id}/".encode())[2]:
        raise UnauthorizedError
    sku = call.request.path_params["sku"]
    listing = call.seller.listings.get((_get_marketplace_id(call), sku))
    if listing is None:
        raise NotFoundError(f"SKU {sku!r} was not found.")
    return listing


def _read_patched_price(body: JsonObject, listing: Listing) -> int | None:
    """Return the new price, or `None` if the offer is for another marketplace or currency."""
    try:
        (patch,) = body["patches"]
        (offer,) = patch["value"]
        amount = Decimal(str(offer["our_price"][0]["schedule"][0]["value_with_tax"]))
        is_price_patch = body["productType"] and patch["path"] == "/attributes/purchasable_offer"
    except (LookupError, TypeError, ValueError, ArithmeticError):
        is_price_patch = False
    if not is_price_patch:
        raise InvalidInputError("The body must have productType and one purchasable_offer patch.")
    currency = listing.marketplace.currency
    if (offer.get("marketplace_id"), offer.get("currency")) != (listing.marketplace_id, currency):
        return None
    return convert_to_minor_units(amount, currency)


def _encode_listing(call: Call, listing: Listing) -> JsonObject:
    is_buyable = listing.is_active and listing.available_quantity > 0
    availability: JsonObject = {"fulfillmentChannelCode": get_fulfillment_channel_code(listing)}
    if not listing.is_fba:
        availability["quantity"] = listing.available_quantity
    data_sets = {
        "summaries": [
            {
                "marketplaceId": listing.marketplace_id,
                "asin": listing.item.asin,
                "productType": "PRODUCT",
                "conditionType": "new_new",
                "status": ["BUYABLE", "DISCOVERABLE"] if is_buyable else ["DISCOVERABLE"],
                "itemName": listing.item.title,
                "createdDate": format_time(listing.created_at),
                "lastUpdatedDate": format_time(call.now),
            }
        ],
        "offers": [
            {
                "marketplaceId": listing.marketplace_id,
                "offerType": "B2C",
                "price": encode_string_money(listing.price, listing.marketplace.currency),
            }
        ],
        "fulfillmentAvailability": [availability],
        "issues": [],
    }
    return {"sku": listing.sku, **select_data_sets(call, data_sets)}
