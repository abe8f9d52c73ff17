"""The competitors' offers on a generated listing."""

import random
from datetime import datetime, timedelta

from dev.fake_amazon.generator.demand import GeneratedListing
from dev.fake_amazon.generator.products import Trait, convert_price
from dev.fake_amazon.records import Offer

_SELLER_IDS = ("A1BRIGHTDEALS4", "A2VALUEDEPOT77", "A3HOMEFINDS209")
_UNDERCUT_INTERVAL = timedelta(minutes=15)
_UNDERCUT_STEP_COUNT = 24


def generate_offers(entry: GeneratedListing, seed: int, now: datetime) -> list[Offer]:
    """In a price war the lowest offer falls every 15 minutes, and recovers every six hours."""
    listing = entry.listing
    price = convert_price(entry.product.price, listing.marketplace.currency)
    if entry.product.trait is Trait.PRICE_WAR:
        step = int(now.timestamp() // _UNDERCUT_INTERVAL.total_seconds()) % _UNDERCUT_STEP_COUNT
        lowest_price = price - 20 - step * (price // 160)
        return [
            Offer(lowest_price, seller_id=_SELLER_IDS[0]),
            Offer(lowest_price + 35, seller_id=_SELLER_IDS[1]),
            Offer(price - 350, shipping_amount=449, is_fba=False, seller_id=_SELLER_IDS[2]),
        ]
    generator = random.Random(f"{seed}:{listing.sku}")
    return [
        Offer(
            price + generator.randrange(-2, 8) * 50,
            is_fba=generator.random() < 0.6,
            seller_id=seller_id,
        )
        for seller_id in _SELLER_IDS[: generator.choice((0, 1, 2, 2, 3))]
    ]
