"""Sellers API v1."""

from fastapi import APIRouter

from dev.fake_amazon.encoding import JsonObject, get_storefront_name
from dev.fake_amazon.gateway import Call, register_operation
from dev.fake_amazon.state import RateLimit
from tallyport.marketplaces import MARKETPLACES_BY_ID

router = APIRouter()

_MULTI_CHANNEL_MARKETPLACE = {
    "id": "A2ZV50J4W1RKNI",
    "name": "Non-Amazon",
    "countryCode": "US",
    "defaultCurrencyCode": "USD",
    "defaultLanguageCode": "en_US",
    "domainName": "sim1.stores.amazon.com",
}


@register_operation(
    router,
    "GET",
    "/sellers/v1/marketplaceParticipations",
    "getMarketplaceParticipations",
    RateLimit(0.016, 15),
)
def get_marketplace_participations(call: Call) -> JsonObject:
    """Like a real account's response, this one includes an undocumented marketplace."""
    marketplaces = [_encode_marketplace(id_) for id_ in call.seller.marketplace_ids]
    return {
        "payload": [
            {
                "marketplace": marketplace,
                "participation": {"isParticipating": True, "hasSuspendedListings": False},
                "storeName": call.seller.name,
            }
            for marketplace in [*marketplaces, _MULTI_CHANNEL_MARKETPLACE]
        ]
    }


def _encode_marketplace(marketplace_id: str) -> JsonObject:
    marketplace = MARKETPLACES_BY_ID[marketplace_id]
    return {
        "id": marketplace.id,
        "name": get_storefront_name(marketplace),
        "countryCode": marketplace.country_code,
        "defaultCurrencyCode": marketplace.currency,
        "defaultLanguageCode": "en_US",
        "domainName": f"www.amazon.{marketplace.domain_suffix}",
    }
