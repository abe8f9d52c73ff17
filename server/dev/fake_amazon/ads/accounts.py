"""Profiles and advertiser accounts."""

from fastapi import APIRouter

from dev.fake_amazon.ads.authorization import authenticate_advertiser
from dev.fake_amazon.encoding import JsonObject
from dev.fake_amazon.gateway import Call, register_operation
from tallyport.marketplaces import MARKETPLACES_BY_ID

router = APIRouter()


@register_operation(router, "GET", "/v2/profiles", "listProfiles")
def list_profiles(call: Call) -> list[JsonObject]:
    advertiser = authenticate_advertiser(call, "Amazon-Advertising-API-ClientId")
    seller = advertiser.seller
    return [
        {
            "profileId": advertiser.get_profile_id(marketplace.id),
            "countryCode": "UK" if marketplace.country_code == "GB" else marketplace.country_code,
            "currencyCode": marketplace.currency,
            "timezone": marketplace.time_zone_name,
            "accountInfo": {
                "marketplaceStringId": marketplace.id,
                "id": seller.id,
                "type": "seller",
                "name": seller.name,
            },
        }
        for marketplace in map(MARKETPLACES_BY_ID.__getitem__, seller.marketplace_ids)
    ]


@register_operation(router, "POST", "/adsApi/v1/query/advertiserAccounts", "QueryAdvertiserAccount")
def query_advertiser_accounts(call: Call) -> JsonObject:
    advertiser = authenticate_advertiser(call)
    if call.body.get("isGlobalAccountFilter") == {"include": [False]}:
        return {"advertiserAccounts": []}
    account = {
        "advertiserAccountId": advertiser.account_id,
        "isGlobalAccount": True,
        "alternateIds": [
            {
                "countryCode": MARKETPLACES_BY_ID[marketplace_id].country_code,
                "profileId": str(advertiser.get_profile_id(marketplace_id)),
            }
            for marketplace_id in advertiser.seller.marketplace_ids
        ],
        "businessDetails": [{}],
        "status": {"statusCode": "APPROVED", "statusMessage": "The account is approved."},
    }
    return {"advertiserAccounts": [account]}
