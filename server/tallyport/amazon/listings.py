"""Listings Items API 2021-08-01."""

from dataclasses import dataclass

from tallyport.amazon.client import SellerClient, encode_path_segment
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel, CamelCaseMoney

_GET_LISTINGS_ITEM = Operation("getListingsItem", 5, 10)


@dataclass(frozen=True)
class ListingsItem:
    price_amount: int | None
    condition: str | None


class _Summary(CamelCaseModel):
    condition_type: str | None = None


class _Offer(CamelCaseModel):
    offer_type: str
    price: CamelCaseMoney


class _ListingsItemResponse(CamelCaseModel):
    summaries: tuple[_Summary, ...] = ()
    offers: tuple[_Offer, ...] = ()


def build_listing_path(client: SellerClient, sku: str) -> str:
    seller_id = encode_path_segment(client.seller_id)
    return f"/listings/2021-08-01/items/{seller_id}/{encode_path_segment(sku)}"


def fetch_listings_item(client: SellerClient, marketplace_id: str, sku: str) -> ListingsItem:
    """Read one listing by path, since a SKU with a comma cannot be sent in a list."""
    response = client.call_operation(
        _GET_LISTINGS_ITEM,
        "GET",
        build_listing_path(client, sku),
        _ListingsItemResponse,
        query={"marketplaceIds": marketplace_id, "includedData": ["summaries", "offers"]},
    )
    price = next((offer.price for offer in response.offers if offer.offer_type == "B2C"), None)
    summary = next(iter(response.summaries), _Summary())
    return ListingsItem(
        condition=summary.condition_type,
        price_amount=price.minor_units if price else None,
    )
