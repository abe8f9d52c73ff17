"""Connects a fake seller, runs the production sync, and adds what the seller would have typed."""

from datetime import datetime, timedelta

from sqlalchemy import select

from dev.context import DevContext
from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.products import create_products
from dev.fake_amazon.seller import Seller
from dev.seed.ads import seed_ads
from dev.seed.costs import seed_costs, seed_specified_costs
from dev.seed.expenses import seed_expenses
from dev.seed.feedback import seed_feedback
from dev.seed.purchase_plans import seed_purchase_plans
from dev.seed.repricer import seed_repricer
from dev.seed.scout import seed_scout
from dev.seed.suppliers import seed_suppliers
from dev.seed.synced_store import SyncedStore
from dev.seller_repository import SellerSource
from dev.sync_control import connect_seller, finish_first_sync
from tallyport.models.products import Product

_GENERATED_STORE_SEEDERS = [
    seed_costs,
    seed_suppliers,
    seed_purchase_plans,
    seed_feedback,
    seed_expenses,
    seed_ads,
    seed_scout,
    seed_repricer,
]


def seed_store(context: DevContext, organization_id: int, source: SellerSource) -> SyncedStore:
    seller = context.sellers.create_seller(source)
    store_id = connect_seller(context, organization_id, seller)
    finish_first_sync(context, organization_id, _find_history_start(context, seller, source))
    with context.services.database.read() as session:
        rows = session.execute(select(Product.sku, Product.id).where(Product.store_id == store_id))
        store = SyncedStore(organization_id, store_id, seller, {row.sku: row.id for row in rows})
    if isinstance(source, StoreOptions):
        products = create_products(source.sku_count)
        for seed_domain in _GENERATED_STORE_SEEDERS:
            seed_domain(context, store, products)
    else:
        seed_specified_costs(context, store, source)
    return store


def _find_history_start(context: DevContext, seller: Seller, source: SellerSource) -> datetime:
    if isinstance(source, StoreOptions):
        return source.home_marketplace.get_day_start(source.first_date)
    yesterday = context.services.clock.get_time() - timedelta(days=1)
    return min([yesterday, *(order.purchased_at for order in seller.orders.values())])
