"""Listings Items API 2021-08-01."""

from dataclasses import dataclass
from decimal import Decimal

from tallyport.amazon.client import SellerClient, encode_path_segment
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import CamelCaseModel
from tallyport.money import convert_to_minor_units

_GET_LISTINGS_ITEM = Operation("getListingsItem", 5, 10)


@dataclass(frozen=True)
class ListingsItem:
    sku: str
    product_type: str | None
    price_amount: int | None
    condition: str | None


class _Summary(CamelCaseModel):
    product_type: str | None = None
    condition_type: str | None = None


class _Price(CamelCaseModel):
    currency_code: str
    amount: Decimal


class _Offer(CamelCaseModel):
    offer_type: str
    price: _Price


class _ListingsItemResponse(CamelCaseModel):
    sku: str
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
        sku=response.sku,
        product_type=summary.product_type,
        condition=summary.condition_type,
        price_amount=convert_to_minor_units(price.amount, price.currency_code) if price else None,
    )
