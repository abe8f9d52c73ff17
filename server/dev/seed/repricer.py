"""Strategies, limits and a log with a price war and one SKU whose price Amazon rejects."""

from dataclasses import asdict
from datetime import datetime
from uuid import uuid4

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct, Trait
from dev.fake_amazon.records import Listing as FakeListing
from dev.seed.synced_store import SyncedStore
from tallyport.amazon.pricing import Offer
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.products import Listing
from tallyport.models.repricer import (
    PriceChange,
    PriceChangeResult,
    RepricingFailure,
    Strategy,
    StrategyType,
)
from tallyport.repricer.decision import Market, PriceTarget, decide_price
from tallyport.repricer.rules import build_pricing_rule
from tallyport.repricer.ticks import CYCLE_INTERVAL

_MAX_LISTING_COUNT = 16
_PRICE_WAR_HISTORY = (
    *((150, 102), (131, 100), (118, 98), (101, 96), (90, 93), (82, 90), (55, 96)),
    *((41, 103), (30, 99), (22, 97), (14, 95), (8, 91), (2, 100)),
)
"""The age in cycles, and the competitor's price as a percentage of the listing's."""
_STABLE_HISTORY = ((420, 103), (250, 98), (60, 100))


def seed_repricer(
    context: DevContext, store: SyncedStore, products: list[GeneratedProduct]
) -> None:
    marketplace = MARKETPLACES_BY_ID[store.seller.marketplace_ids[0]]
    now = context.services.clock.get_time()
    beat_lowest, *match_strategies = (
        Strategy(id=uuid4(), organization_id=store.organization_id, **fields)
        for fields in (
            {"name": "Stay just below", "type": StrategyType.BEAT_LOWEST, "beat_by": 10}
            | {"currency": marketplace.currency, "excludes_fbm": True},
            {"name": "Follow the Buy Box", "type": StrategyType.MATCH_BUYBOX},
            {"name": "Match Prime offers", "type": StrategyType.MATCH_LOWEST, "excludes_fbm": True},
        )
    )
    changes: list[PriceChange] = []
    with context.services.database.write_organization(store.organization_id) as session:
        session.add_all([beat_lowest, *match_strategies])
        session.flush()
        has_failure = False
        for index, product in enumerate(products[:_MAX_LISTING_COUNT]):
            listing = session.get(Listing, (store.product_ids.get(product.sku, 0), marketplace.id))
            is_price_war = product.trait is Trait.PRICE_WAR
            if listing is None or listing.price is None or (index % 4 == 3 and not is_price_war):
                continue
            fake_listing = store.seller.listings[marketplace.id, product.sku]
            strategy = beat_lowest if is_price_war else match_strategies[index % 2]
            if not has_failure and not is_price_war and _needs_price_change(fake_listing):
                strategy, has_failure = match_strategies[-1], True
                fake_listing.patch_behavior = "reject"
                listing.repricing_failure = RepricingFailure.REJECTED
            listing.min_price = listing.price * 92 // 100
            listing.max_price = listing.price * 110 // 100
            listing.strategy_id, listing.is_repricing_on = strategy.id, True
            listing.repricing_tick_at = now - CYCLE_INTERVAL
            history = _PRICE_WAR_HISTORY if is_price_war else _STABLE_HISTORY
            changes += _build_changes(listing, strategy, history, now - index * CYCLE_INTERVAL)
            if listing.repricing_failure:
                changes.append(_build_rejected_change(listing, strategy, now))
        changes.sort(key=lambda change: change.tick_at)
        session.add_all(changes)


def _needs_price_change(listing: FakeListing) -> bool:
    """Whether matching the lowest FBA offer changes the price, so that live cycles fail too."""
    offers = listing.item.offers.get(listing.marketplace_id, [])
    prices = [offer.price for offer in offers if offer.is_fba]
    return min(prices, default=listing.price) != listing.price


def _build_rejected_change(listing: Listing, strategy: Strategy, now: datetime) -> PriceChange:
    (change,) = _build_changes(listing, strategy, ((1, 97),), now)
    change.result, change.failure = PriceChangeResult.FAILED, RepricingFailure.REJECTED
    change.amazon_message = "The price is below the minimum set in Seller Central."
    return change


def _build_changes(
    listing: Listing, strategy: Strategy, history: tuple[tuple[int, int], ...], now: datetime
) -> list[PriceChange]:
    rule = build_pricing_rule(strategy, listing.min_price, listing.max_price)
    assert rule is not None
    assert listing.price is not None
    price, changes = listing.price, []
    for cycle_count, percent in history:
        competitor_price = listing.price * percent // 100 + rule.beat_by
        offers = [Offer(competitor_price, is_buy_box_winner=True)]
        target = decide_price(rule, Market(price, is_fba=True, offers=offers))
        assert isinstance(target, PriceTarget)
        tick_at = now - cycle_count * CYCLE_INTERVAL
        change = PriceChange(
            organization_id=listing.organization_id,
            product_id=listing.product_id,
            marketplace_id=listing.marketplace_id,
            currency=listing.currency,
            tick_at=tick_at,
            created_at=tick_at,
            local_date=MARKETPLACES_BY_ID[listing.marketplace_id].get_local_date(tick_at),
            result=PriceChangeResult.CLAMPED if target.clamped_to else PriceChangeResult.APPLIED,
            old_price=price,
            **asdict(target),
        )
        changes.append(change)
        price = target.new_price
    return changes
