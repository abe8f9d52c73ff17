"""Reads the offers and the live price of listings from Amazon."""

import logging
from collections.abc import Callable, Sequence
from dataclasses import replace

from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import InvalidResponseError, RequestRejectedError, UnavailableError
from tallyport.amazon.listings import fetch_listings_item
from tallyport.amazon.pricing import Offer, fetch_item_offers_batch, fetch_listing_offers_batch
from tallyport.enums import Channel
from tallyport.models.products import Listing, Product
from tallyport.repricer.decision import Market
from tallyport.repricer.rules import is_new_condition

logger = logging.getLogger(__name__)

_REQUEST_ERRORS = (InvalidResponseError, RequestRejectedError, UnavailableError)
"""Errors of one request. Rate limits and a lost authorization concern all, and so propagate."""

_OffersByIdentifier = dict[str, list[Offer]]


def fetch_offers(
    client: SellerClient, marketplace_id: str, products: Sequence[Product]
) -> dict[int, list[Offer]]:
    """Read one batch by SKU, and rejected SKUs by ASIN. A product that failed has no key."""

    def fetch_batch(
        fetch: Callable[[SellerClient, str, Sequence[str]], _OffersByIdentifier], keys: list[str]
    ) -> _OffersByIdentifier:
        try:
            return fetch(client, marketplace_id, keys) if keys else {}
        except _REQUEST_ERRORS as error:
            logger.warning("offers in marketplace %s are unavailable: %s", marketplace_id, error)
            return {}

    by_sku = fetch_batch(fetch_listing_offers_batch, [product.sku for product in products])
    asins = [product.asin for product in products if product.asin and product.sku not in by_sku]
    by_asin = fetch_batch(fetch_item_offers_batch, asins)
    return {
        product.id: offers
        for product in products
        if (offers := by_sku.get(product.sku, by_asin.get(product.asin or ""))) is not None
    }


def resolve_market(
    client: SellerClient, listing: Listing, sku: str, offers: list[Offer] | None
) -> Market | None:
    """Add the live price, with a request unless `offers` confirm the stored one. None: failed."""
    if offers is None:
        return None
    is_fba = listing.channel == Channel.FBA
    own_prices = {offer.price_amount for offer in offers if offer.is_own and offer.is_fba == is_fba}
    # With several own prices, an offer that has the stored one may belong to another SKU.
    if listing.price is not None and own_prices == {listing.price}:
        return Market(listing.price, is_fba, offers)
    try:
        item = fetch_listings_item(client, listing.marketplace_id, sku)
    except _REQUEST_ERRORS as error:
        logger.warning("price of product %s is unavailable: %s", listing.product_id, error)
        return None
    if item.price_amount is None:
        return None
    if not is_new_condition(item.condition):
        return Market(item.price_amount, is_fba, offers=[])
    if not own_prices:
        offers = _mark_own_offers(offers, item.price_amount, is_fba=is_fba)
    return Market(item.price_amount, is_fba, offers)


def _mark_own_offers(offers: list[Offer], price: int, *, is_fba: bool) -> list[Offer]:
    """Treat an anonymous offer with our price and channel as ours, so that it is not undercut."""
    return [
        replace(offer, is_own=True)
        if not offer.is_seller_known and (offer.price_amount, offer.is_fba) == (price, is_fba)
        else offer
        for offer in offers
    ]
