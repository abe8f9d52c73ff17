"""Recent scans and favourites for every member, with price histories that end at today's price."""

import random
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct
from dev.fake_amazon.records import CatalogItem
from dev.fake_amazon.transactions import REFERRAL_FEE_RATE
from dev.seed.synced_store import SyncedStore
from tallyport.models.accounts import Membership
from tallyport.models.scout import ScoutItem, ScoutProduct
from tallyport.models.stores import Store
from tallyport.scout.jobs import REFRESH_FAVOURITES_JOB
from tallyport.scout.quotes import Quote, record_quote
from tallyport.store_sync.store_jobs import schedule_store_job

_SCANS = (
    ("B0SCOUT004", 60, 0.88, 0.40),
    ("B0SCOUT005", 34, 1.17, 0.52),
    ("0306406152", 21, 0.95, 0.30),
    ("B0SCOUT003", 0, 1.0, 0.75),
)
"""The ASIN, the days since starring (0: no star), and first price and cost over today's price."""
_PRICE_CHANGE_PROBABILITY = 0.2


def seed_scout(context: DevContext, store: SyncedStore, _products: list[GeneratedProduct]) -> None:
    now = context.services.clock.get_time()
    marketplace_id = store.seller.marketplace_ids[0]
    with context.services.database.write_organization(store.organization_id) as session:
        user_ids = session.scalars(
            select(Membership.user_id).filter_by(organization_id=store.organization_id)
        ).all()
        for index, (asin, day_count, first_price_ratio, cost_ratio) in enumerate(_SCANS):
            item = store.seller.catalog[asin]
            quote = _create_quote(item, marketplace_id)
            price = item.offers[marketplace_id][0].price
            history = _generate_history(asin, round(price * first_price_ratio), price, day_count)
            product = ScoutProduct(
                organization_id=store.organization_id,
                store_id=store.store_id,
                marketplace_id=marketplace_id,
                asin=asin,
                title=item.title,
                brand=item.brand,
                category=item.category,
            )
            starred_at = now - timedelta(days=day_count)
            for day_index, past_price in enumerate(history):
                observed_at = starred_at + timedelta(days=day_index)
                record_quote(session, product, replace(quote, price=past_price), observed_at)
            session.add_all(
                ScoutItem(
                    id=uuid4(),
                    organization_id=store.organization_id,
                    user_id=user_id,
                    scout_product_id=product.id,
                    scanned_at=now - timedelta(hours=2 + 19 * index),
                    unit_cost=round(price * cost_ratio / 50) * 50,
                    is_favourite=day_count > 0,
                    starred_at=starred_at if day_count else None,
                    starred_price=history[0] if day_count else None,
                )
                for user_id in user_ids
            )
        stored_store = session.get_one(Store, store.store_id)
        schedule_store_job(session, stored_store, REFRESH_FAVOURITES_JOB.name, now)


def _create_quote(item: CatalogItem, marketplace_id: str) -> Quote:
    offers = item.offers[marketplace_id]
    referral_fee = round(offers[0].price * REFERRAL_FEE_RATE)
    return Quote(
        price=offers[0].price,
        is_buy_box_price=True,
        offer_count=len(offers),
        fba_fee=None if item.fba_fee_amount is None else referral_fee + item.fba_fee_amount,
        fbm_fee=referral_fee,
    )


def _generate_history(seed: str, first_price: int, last_price: int, day_count: int) -> list[int]:
    """Return `day_count` + 1 daily prices, which hold for some days and end in 49 or 99."""
    generator = random.Random(seed)
    prices: list[int] = []
    for day_index in range(day_count):
        if prices and generator.random() > _PRICE_CHANGE_PROBABILITY:
            prices.append(prices[-1])
            continue
        trend = first_price + (last_price - first_price) * day_index / day_count
        noise = generator.uniform(0.95, 1.07) if prices else 1
        prices.append(round(trend * noise / 50) * 50 - 1)
    return [*prices, last_price]
