"""Price limits for many listings at once: a preview from their prices, and its application."""

from collections.abc import Mapping, Sequence

from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.models.products import Listing
from tallyport.products.costs import CostHistory, CostKey, get_latest_cost, load_cost_histories
from tallyport.products.limits import MAX_UNIT_AMOUNT, are_price_limits_valid
from tallyport.repricer.editing import edit_pricing, load_selection
from tallyport.repricer.preview import load_net_share
from tallyport.repricer.schemas import (
    LimitPreview,
    LimitPreviewQuery,
    ListingLimits,
    ListingPricingUpdate,
    ProposedLimits,
)


def calculate_limits(price: int, percent_below: int, percent_above: int) -> tuple[int, int]:
    """Return the min and max price, rounded toward `price` so that neither exceeds its percent."""
    decrease = price * percent_below // 100
    increase = price * percent_above // 100
    return price - decrease, min(price + increase, MAX_UNIT_AMOUNT)


def build_limit_preview(session: Session, caller: Caller, query: LimitPreviewQuery) -> LimitPreview:
    listings = load_selection(session, caller, query.listings)
    product_ids = {listing.product_id for listing in listings}
    histories = load_cost_histories(session, caller.organization_id, product_ids)
    preview = LimitPreview(items=[], kept_count=0, unpriced_count=0, conflict_count=0)
    for listing in listings:
        kept_min, kept_max = (
            (None, None) if query.replaces_limits else (listing.min_price, listing.max_price)
        )
        if kept_min and kept_max:
            preview.kept_count += 1
            continue
        if not listing.price:
            preview.unpriced_count += 1
            continue
        limits = calculate_limits(listing.price, query.percent_below, query.percent_above)
        min_price, max_price = kept_min or limits[0], kept_max or limits[1]
        if not are_price_limits_valid(min_price, max_price, is_repricing_on=True):
            preview.conflict_count += 1
            continue
        preview.items.append(
            ProposedLimits(
                product_id=listing.product_id,
                marketplace_id=listing.marketplace_id,
                price=listing.price,
                min_price=min_price,
                max_price=max_price,
                profit_at_min=_estimate_profit(session, listing, histories, min_price),
            )
        )
    return preview


def set_limits(session: Session, caller: Caller, entries: Sequence[ListingLimits]) -> None:
    entries_by_key = {(entry.product_id, entry.marketplace_id): entry for entry in entries}
    for listing in load_selection(session, caller, entries):
        entry = entries_by_key[listing.product_id, listing.marketplace_id]
        changes = ListingPricingUpdate(min_price=entry.min_price, max_price=entry.max_price)
        edit_pricing(session, caller, listing, changes)


def _estimate_profit(
    session: Session, listing: Listing, histories: Mapping[CostKey, CostHistory], price: int
) -> int | None:
    """Use the stored fee: Amazon's rate limit allows no estimate for every selected listing."""
    unit_cost = get_latest_cost(histories.get((listing.product_id, listing.currency), {}))
    if unit_cost is None or listing.estimated_unit_fee is None:
        return None
    net_share = load_net_share(session, listing)
    if net_share is None:
        return None
    return round(price * net_share) - listing.estimated_unit_fee - unit_cost
