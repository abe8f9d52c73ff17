"""The price patch of the Listings Items API 2021-08-01."""

from dataclasses import dataclass

from tallyport.amazon.client import SellerClient
from tallyport.amazon.listings import build_listing_path
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.money import convert_to_decimal

# Not repeated: a retry after a timeout could send a price that the seller has since ruled out.
_PATCH_LISTINGS_ITEM = Operation("patchListingsItem", 5, 5, is_repeatable=False)


@dataclass(frozen=True)
class PatchResult:
    is_accepted: bool
    """Acceptance does not prove that the price went live."""
    message: str | None


class _Issue(CamelCaseModel):
    message: str
    severity: str


class _PatchResponse(CamelCaseModel):
    status: str
    issues: tuple[_Issue, ...] = ()


def patch_listing_price(
    client: SellerClient, marketplace_id: str, sku: str, price_amount: int
) -> PatchResult:
    """Merge the price, which keeps the sale price and the limits set in Seller Central.

    No `VALIDATION_PREVIEW` precedes it: an invalid patch returns the same issues and has no
    effect, and a second request would halve the number of changes that fit in a cycle.
    """
    currency = MARKETPLACES_BY_ID[marketplace_id].currency
    price = float(convert_to_decimal(price_amount, currency))
    offer = {
        "marketplace_id": marketplace_id,
        "currency": currency,
        "audience": "ALL",
        "our_price": [{"schedule": [{"value_with_tax": price}]}],
    }
    response = client.call_operation(
        _PATCH_LISTINGS_ITEM,
        "PATCH",
        build_listing_path(client, sku),
        _PatchResponse,
        query={"marketplaceIds": marketplace_id},
        body={
            "productType": "PRODUCT",
            "patches": [{"op": "merge", "path": "/attributes/purchasable_offer", "value": [offer]}],
        },
    )
    messages = (issue.message for issue in response.issues if issue.severity == "ERROR")
    return PatchResult(response.status == "ACCEPTED", next(messages, None))
