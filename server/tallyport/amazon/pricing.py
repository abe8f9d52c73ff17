"""Product Pricing API v0: the offers in new condition for a SKU or an ASIN."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from pydantic import AliasChoices, BaseModel, Field, ValidationError

from tallyport.amazon.client import SellerClient, encode_path_segment
from tallyport.amazon.fees import Money
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.responses import PascalCaseModel

MAX_BATCH_LENGTH = 20

_PATH = "/products/pricing/v0"
_GET_LISTING_OFFERS_BATCH = Operation("getListingOffersBatch", 0.5, 1)
_GET_ITEM_OFFERS_BATCH = Operation("getItemOffersBatch", 0.1, 1)
_GET_ITEM_OFFERS = Operation("getItemOffers", 0.5, 1)


@dataclass(frozen=True)
class Offer:
    price_amount: int
    shipping_amount: int = 0
    is_fba: bool = True
    is_own: bool = False
    is_buy_box_winner: bool = False
    is_seller_known: bool = True
    """False if Amazon omitted both `SellerId` and `MyOffer`. The offer may then be our own."""

    @property
    def landed_amount(self) -> int:
        """Price plus shipping. Japan's reward points are not deducted, for any seller."""
        return self.price_amount + self.shipping_amount


class _Offer(PascalCaseModel):
    listing_price: Money
    shipping: Money
    sub_condition: str
    is_fulfilled_by_amazon: bool
    seller_id: str | None = None
    my_offer: bool | None = None
    is_buy_box_winner: bool = False


class _Payload(PascalCaseModel):
    identifier: str = Field(validation_alias=AliasChoices("SKU", "ASIN"))
    offers: tuple[_Offer, ...] = ()


class _OffersResponse(BaseModel):
    payload: _Payload


class _BatchEntry(BaseModel):
    body: _OffersResponse


class _BatchResponse(BaseModel):
    responses: list[Any]
    """Validated one by one, so that an unusable entry fails no other."""


def fetch_item_offers(client: SellerClient, marketplace_id: str, asin: str) -> list[Offer]:
    """Return the ASIN's offers (at most 20) in ascending order of landed price."""
    response = client.call_operation(
        _GET_ITEM_OFFERS,
        "GET",
        f"{_PATH}/items/{encode_path_segment(asin)}/offers",
        _OffersResponse,
        query={"MarketplaceId": marketplace_id, "ItemCondition": "New"},
    )
    return _convert_offers(response.payload, client.seller_id)


def fetch_item_offers_batch(
    client: SellerClient, marketplace_id: str, asins: Sequence[str]
) -> dict[str, list[Offer]]:
    """Read at most `MAX_BATCH_LENGTH` ASINs. One whose entry failed has no key."""
    return _fetch_batch(client, _GET_ITEM_OFFERS_BATCH, "item", marketplace_id, asins)


def fetch_listing_offers_batch(
    client: SellerClient, marketplace_id: str, skus: Sequence[str]
) -> dict[str, list[Offer]]:
    """Read at most `MAX_BATCH_LENGTH` SKUs. One whose entry failed has no key."""
    return _fetch_batch(client, _GET_LISTING_OFFERS_BATCH, "listing", marketplace_id, skus)


def _fetch_batch(
    client: SellerClient,
    operation: Operation,
    resource_name: str,
    marketplace_id: str,
    identifiers: Sequence[str],
) -> dict[str, list[Offer]]:
    requests = [
        {
            "uri": f"{_PATH}/{resource_name}s/{encode_path_segment(identifier)}/offers",
            "method": "GET",
            "MarketplaceId": marketplace_id,
            "ItemCondition": "New",
        }
        for identifier in dict.fromkeys(identifiers)
    ]
    path = f"/batches{_PATH}/{resource_name}Offers"
    response = client.call_operation(
        operation, "POST", path, _BatchResponse, body={"requests": requests}
    )
    offers_by_identifier = {}
    for entry in response.responses:
        try:
            payload = _BatchEntry.model_validate(entry).body.payload
        except ValidationError:
            continue
        offers_by_identifier[payload.identifier] = _convert_offers(payload, client.seller_id)
    return offers_by_identifier


def _convert_offers(payload: _Payload, own_seller_id: str) -> list[Offer]:
    offers = [
        Offer(
            price_amount=offer.listing_price.minor_units,
            shipping_amount=offer.shipping.minor_units,
            is_fba=offer.is_fulfilled_by_amazon,
            is_own=offer.my_offer or offer.seller_id == own_seller_id,
            is_buy_box_winner=offer.is_buy_box_winner,
            is_seller_known=offer.seller_id is not None or offer.my_offer is not None,
        )
        for offer in payload.offers
        if offer.sub_condition.lower() == "new"
    ]
    return sorted(offers, key=lambda offer: offer.landed_amount)
