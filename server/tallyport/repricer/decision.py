"""The pure function that chooses a price, for both the preview and the live run."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from tallyport.amazon.pricing import Offer
from tallyport.models.repricer import PriceLimit, StrategyType


class HoldReason(StrEnum):
    NO_COMPETITOR = "no_competitor"
    NO_BUY_BOX = "no_buy_box"
    OWNS_BUY_BOX = "owns_buy_box"
    OWN_SHIPPING_UNKNOWN = "own_shipping_unknown"


@dataclass(frozen=True)
class PricingRule:
    strategy_type: StrategyType
    min_price: int
    max_price: int
    beat_by: int = 0
    excludes_fbm: bool = False


@dataclass(frozen=True)
class Market:
    """A listing's state at Amazon."""

    current_price: int
    is_fba: bool
    offers: Sequence[Offer]


@dataclass(frozen=True)
class PriceTarget:
    """`new_price` is `competitor_amount - beat_by - own_shipping_amount`, clamped."""

    new_price: int
    strategy_type: StrategyType
    competitor_amount: int
    beat_by: int
    own_shipping_amount: int
    clamped_to: PriceLimit | None


def decide_price(rule: PricingRule, market: Market) -> PriceTarget | HoldReason:
    """Return the target price, which may equal the current one, or the reason to hold."""
    competitors = [
        offer
        for offer in market.offers
        if not offer.is_own and (offer.is_fba or not rule.excludes_fbm)
    ]
    if rule.strategy_type == StrategyType.MATCH_BUYBOX:
        if any(offer.is_own and offer.is_buy_box_winner for offer in market.offers):
            return HoldReason.OWNS_BUY_BOX
        competitors = [offer for offer in competitors if offer.is_buy_box_winner]
        if not competitors:
            return HoldReason.NO_BUY_BOX
    if not competitors:
        return HoldReason.NO_COMPETITOR
    own_shipping_amount = _find_own_shipping(market)
    if own_shipping_amount is None:
        return HoldReason.OWN_SHIPPING_UNKNOWN

    competitor_amount = min(offer.landed_amount for offer in competitors)
    beat_by = rule.beat_by if rule.strategy_type == StrategyType.BEAT_LOWEST else 0
    price = competitor_amount - beat_by - own_shipping_amount
    clamped_to = None
    if price < rule.min_price:
        price, clamped_to = rule.min_price, PriceLimit.MIN
    elif price > rule.max_price:
        price, clamped_to = rule.max_price, PriceLimit.MAX
    return PriceTarget(
        price, rule.strategy_type, competitor_amount, beat_by, own_shipping_amount, clamped_to
    )


def _find_own_shipping(market: Market) -> int | None:
    """An offer is absent when out of stock or not among the lowest 20. FBA ships free."""
    offers = [offer for offer in market.offers if offer.is_own and offer.is_fba == market.is_fba]
    if not offers:
        return 0 if market.is_fba else None
    # The seller may have several SKUs on one ASIN, and an offer does not name its SKU.
    own_offer = min(offers, key=lambda offer: abs(offer.price_amount - market.current_price))
    return own_offer.shipping_amount
