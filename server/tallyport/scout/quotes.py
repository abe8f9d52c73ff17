"""The current price of an ASIN with Amazon's fees, and its recording as price history."""

import logging
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import AmazonError
from tallyport.amazon.fees import MAX_ESTIMATE_COUNT, FeeQuery, fetch_fee_estimates
from tallyport.amazon.pricing import Offer
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.scout import ScoutItem, ScoutPricePoint, ScoutProduct

logger = logging.getLogger(__name__)

MAX_QUOTE_COUNT = MAX_ESTIMATE_COUNT // len(Channel)


@dataclass(frozen=True)
class Quote:
    price: int | None
    is_buy_box_price: bool
    offer_count: int
    fba_fee: int | None
    fbm_fee: int | None


def fetch_quotes(
    client: SellerClient, marketplace_id: str, offers_by_asin: Mapping[str, Sequence[Offer]]
) -> dict[str, Quote]:
    """Quote at most `MAX_QUOTE_COUNT` ASINs at the Buy Box price, else at the lowest price."""
    leading_offers = {
        asin: min(offers, key=lambda offer: (not offer.is_buy_box_winner, offer.landed_amount))
        for asin, offers in offers_by_asin.items()
        if offers
    }
    prices = {asin: offer.landed_amount for asin, offer in leading_offers.items()}
    fees = _fetch_fees(client, marketplace_id, prices)
    return {
        asin: Quote(
            price=prices.get(asin),
            is_buy_box_price=any(offer.is_buy_box_winner for offer in offers),
            offer_count=len(offers),
            fba_fee=fees.get((asin, Channel.FBA)),
            fbm_fee=fees.get((asin, Channel.FBM)),
        )
        for asin, offers in offers_by_asin.items()
    }


def _fetch_fees(
    client: SellerClient, marketplace_id: str, prices: Mapping[str, int]
) -> dict[tuple[str, Channel], int]:
    """A failure leaves the fees unknown, because the price is still of use."""
    queries = [
        FeeQuery(marketplace_id, "ASIN", asin, channel, price)
        for asin, price in prices.items()
        for channel in Channel
    ]
    try:
        estimates = fetch_fee_estimates(client, queries) if queries else []
    except AmazonError as error:
        logger.warning("fee estimates in marketplace %s failed: %s", marketplace_id, error)
        return {}
    return {
        (query.identifier, query.channel): estimate
        for query, estimate in zip(queries, estimates, strict=True)
        if estimate is not None
    }


def record_quote(session: Session, product: ScoutProduct, quote: Quote, now: datetime) -> None:
    today = MARKETPLACES_BY_ID[product.marketplace_id].get_local_date(now)
    product.price, product.is_buy_box_price = quote.price, quote.is_buy_box_price
    product.fba_fee, product.fbm_fee = quote.fba_fee, quote.fbm_fee
    product.offer_count = quote.offer_count
    product.checked_at, product.last_attempt_date = now, today
    session.add(product)
    session.flush()
    if quote.price is None:
        return
    session.merge(
        ScoutPricePoint(
            scout_product_id=product.id,
            date=today,
            organization_id=product.organization_id,
            price=quote.price,
        )
    )
    # A product that was starred without an offer is compared with its first price.
    session.execute(
        update(ScoutItem)
        .filter_by(scout_product_id=product.id, is_favourite=True, starred_price=None)
        .values(starred_price=quote.price)
    )
