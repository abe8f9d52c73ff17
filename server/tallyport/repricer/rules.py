"""Converts a listing's stored settings to the input of the decision."""

from tallyport.models.repricer import Strategy
from tallyport.repricer.decision import PricingRule


def is_new_condition(condition: str | None) -> bool:
    """Only offers in new condition are read, so no other listing can be compared with them."""
    return condition in (None, "new_new")


def build_pricing_rule(
    strategy: Strategy | None, min_price: int | None, max_price: int | None
) -> PricingRule | None:
    """Return None unless there is a strategy and `0 < min_price <= max_price`."""
    if strategy is None or min_price is None or max_price is None:
        return None
    if not 0 < min_price <= max_price:
        return None
    return PricingRule(strategy.type, min_price, max_price, strategy.beat_by, strategy.excludes_fbm)
