"""Product Fees API v0."""

from decimal import Decimal

from fastapi import APIRouter

from dev.fake_amazon.encoding import InvalidInputError, JsonObject, encode_number_money, format_time
from dev.fake_amazon.gateway import Call, check_batch_size, register_operation
from dev.fake_amazon.records import CatalogItem
from dev.fake_amazon.state import RateLimit
from dev.fake_amazon.transactions import REFERRAL_FEE_RATE
from tallyport.money import convert_to_minor_units

router = APIRouter()

_ESTIMATE_ERROR = {
    "Type": "Sender",
    "Code": "InvalidParameterValue",
    "Message": "There is an client-side error. Please verify your inputs.",
    "Detail": [],
}


@register_operation(
    router, "POST", "/products/fees/v0/feesEstimate", "getMyFeesEstimates", RateLimit(0.5, 1)
)
def get_my_fees_estimates(call: Call) -> list[JsonObject]:
    check_batch_size(call.body)
    try:
        return [_estimate_fees(call, entry) for entry in call.body]
    except KeyError as error:
        raise InvalidInputError(f"{error} is required.") from None


def _estimate_fees(call: Call, entry: JsonObject) -> JsonObject:
    request = entry["FeesEstimateRequest"]
    marketplace = call.get_marketplace(request["MarketplaceId"])
    is_fba = request.get("IsAmazonFulfilled", False)
    prices = request["PriceToEstimateFees"]
    identifier = {
        "MarketplaceId": marketplace.id,
        "SellerId": call.seller.id,
        "IdType": entry["IdType"],
        "IdValue": entry["IdValue"],
        "IsAmazonFulfilled": is_fba,
        "PriceToEstimateFees": prices,
        "SellerInputIdentifier": request["Identifier"],
    }
    item = _find_item(call, marketplace.id, entry)
    if item is None or item.fba_fee_amount is None:
        return {
            "Status": "ClientError",
            "FeesEstimateIdentifier": identifier,
            "Error": _ESTIMATE_ERROR,
        }
    currency = marketplace.currency
    price = convert_to_minor_units(Decimal(str(prices["ListingPrice"]["Amount"])), currency)
    fees = {"ReferralFee": round(price * REFERRAL_FEE_RATE)}
    if is_fba:
        fees["FBAFees"] = item.fba_fee_amount
    return {
        "Status": "Success",
        "FeesEstimateIdentifier": identifier,
        "FeesEstimate": {
            "TimeOfFeesEstimation": format_time(call.now),
            "TotalFeesEstimate": encode_number_money(sum(fees.values()), currency),
            "FeeDetailList": [
                {
                    "FeeType": name,
                    "FeeAmount": encode_number_money(amount, currency),
                    "FinalFee": encode_number_money(amount, currency),
                }
                for name, amount in fees.items()
            ],
        },
    }


def _find_item(call: Call, marketplace_id: str, entry: JsonObject) -> CatalogItem | None:
    if entry["IdType"] == "ASIN":
        return call.seller.catalog.get(entry["IdValue"])
    listing = call.seller.listings.get((marketplace_id, entry["IdValue"]))
    return listing.item if listing else None
