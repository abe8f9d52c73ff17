"""Product Pricing API v0."""

import re
from dataclasses import replace
from http import HTTPStatus
from urllib.parse import unquote

from fastapi import APIRouter

from dev.fake_amazon.encoding import AmazonError, InvalidInputError, JsonObject, encode_number_money
from dev.fake_amazon.gateway import Call, check_batch_size, register_operation
from dev.fake_amazon.records import CatalogItem, Listing, Offer
from dev.fake_amazon.state import RateLimit

router = APIRouter()

_BATCH_PATH = "/batches/products/pricing/v0"
_OFFERS_URI = re.compile(r"/products/pricing/v0/(?:listings|items)/([^/]+)/offers")
_MAX_OFFER_COUNT = 20


@register_operation(
    router, "POST", f"{_BATCH_PATH}/listingOffers", "getListingOffersBatch", RateLimit(0.5, 1)
)
def get_listing_offers_batch(call: Call) -> JsonObject:
    return _serve_batch(call, "SellerSKU")


@register_operation(
    router, "POST", f"{_BATCH_PATH}/itemOffers", "getItemOffersBatch", RateLimit(0.1, 1)
)
def get_item_offers_batch(call: Call) -> JsonObject:
    return _serve_batch(call, "Asin")


@register_operation(
    router, "GET", "/products/pricing/v0/items/{asin}/offers", "getItemOffers", RateLimit(0.5, 1)
)
def get_item_offers(call: Call) -> JsonObject:
    call.require_parameter("ItemCondition")
    marketplace_id = call.require_parameter("MarketplaceId")
    return {"payload": _get_item_payload(call, marketplace_id, call.request.path_params["asin"])}


def _serve_batch(call: Call, identifier_name: str) -> JsonObject:
    entries = call.body.get("requests")
    check_batch_size(entries)
    if len({(entry.get("uri"), entry.get("MarketplaceId")) for entry in entries}) < len(entries):
        raise InvalidInputError("The batch contains duplicate requests.")
    return {"responses": [_serve_entry(call, entry, identifier_name) for entry in entries]}


def _serve_entry(call: Call, entry: JsonObject, identifier_name: str) -> JsonObject:
    match = _OFFERS_URI.fullmatch(entry.get("uri", ""))
    identifier = match[1] if match else ""
    marketplace_id = entry.get("MarketplaceId", "")
    get_payload = _get_item_payload if identifier_name == "Asin" else _get_listing_payload
    body: JsonObject
    try:
        status, body = HTTPStatus.OK, {"payload": get_payload(call, marketplace_id, identifier)}
    except AmazonError as error:
        status, body = HTTPStatus(error.status_code), error.body
    return {
        "status": {"statusCode": status.value, "reasonPhrase": status.phrase},
        "body": body,
        "request": {
            "MarketplaceId": marketplace_id,
            "ItemCondition": "New",
            identifier_name: unquote(identifier),
        },
    }


def _get_listing_payload(call: Call, marketplace_id: str, encoded_sku: str) -> JsonObject:
    """Like Amazon, this rejects a SKU whose slash needed percent-encoding."""
    sku = unquote(encoded_sku)
    listing = call.seller.listings.get((marketplace_id, sku))
    if listing is None or "/" in sku:
        raise InvalidInputError(f"{sku} is an invalid SKU for marketplace {marketplace_id}.")
    payload = _encode_payload(call, marketplace_id, listing.item, [listing])
    payload["SKU"] = payload["Identifier"]["SellerSKU"] = sku
    for offer in payload["Offers"]:
        offer["MyOffer"] = offer["SellerId"] == call.seller.id
    return payload


def _get_item_payload(call: Call, marketplace_id: str, asin: str) -> JsonObject:
    item = call.seller.catalog.get(asin)
    if item is None:
        raise InvalidInputError(f"{asin} is an invalid ASIN for marketplace {marketplace_id}.")
    listings = [
        listing for listing in call.seller.get_listings(marketplace_id) if listing.item is item
    ]
    payload = _encode_payload(call, marketplace_id, item, listings)
    payload["ASIN"] = payload["Identifier"]["ASIN"] = asin
    return payload


def _encode_payload(
    call: Call, marketplace_id: str, item: CatalogItem, own_listings: list[Listing]
) -> JsonObject:
    currency = call.get_marketplace(marketplace_id).currency
    own_offers = [
        Offer(listing.price, listing.shipping_amount, listing.is_fba, call.seller.id)
        for listing in own_listings
        if listing.is_active and listing.available_quantity > 0
    ]
    offers = [*item.offers.get(marketplace_id, []), *own_offers]
    offers.sort(key=lambda offer: offer.price + offer.shipping_amount)
    if offers and not any(offer.is_buy_box_winner for offer in offers):
        offers[0] = replace(offers[0], is_buy_box_winner=True)
    buy_box_prices = [
        {
            "condition": "new",
            "LandedPrice": encode_number_money(offer.price + offer.shipping_amount, currency),
            **_encode_prices(offer, currency),
        }
        for offer in offers
        if offer.is_buy_box_winner
    ]
    return {
        "marketplaceId": marketplace_id,
        "status": "Success" if offers else "NoBuyableOffers",
        "ItemCondition": "New",
        "Identifier": {"MarketplaceId": marketplace_id, "ItemCondition": "New"},
        "Summary": {"TotalOfferCount": len(offers), "BuyBoxPrices": buy_box_prices},
        "Offers": [_encode_offer(offer, currency) for offer in offers[:_MAX_OFFER_COUNT]],
    }


def _encode_prices(offer: Offer, currency: str) -> JsonObject:
    return {
        "ListingPrice": encode_number_money(offer.price, currency),
        "Shipping": encode_number_money(offer.shipping_amount, currency),
    }


def _encode_offer(offer: Offer, currency: str) -> JsonObject:
    return {
        **_encode_prices(offer, currency),
        "SellerId": offer.seller_id,
        "SubCondition": offer.sub_condition,
        "ShippingTime": {"minimumHours": 0, "maximumHours": 48, "availabilityType": "NOW"},
        "IsFulfilledByAmazon": offer.is_fba,
        "IsBuyBoxWinner": offer.is_buy_box_winner,
    }
