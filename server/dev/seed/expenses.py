"""Two monthly expenses and a one-off expense in the store's first marketplace."""

from datetime import timedelta

from sqlalchemy import select

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct
from dev.seed.synced_store import SyncedStore
from tallyport.marketplaces import list_marketplaces
from tallyport.models.expenses import Expense
from tallyport.models.stores import StoreMarketplace

_EXPENSES = (
    ("Prep center", 1200, True, 400),
    ("Bookkeeping", 400, True, 400),
    ("Product photos", 1500, False, 40),
)
"""The name, amount per SKU, whether it is monthly, and the days since its first date."""


def seed_expenses(
    context: DevContext, store: SyncedStore, products: list[GeneratedProduct]
) -> None:
    with context.services.database.write_organization(store.organization_id) as session:
        marketplace_ids = session.scalars(
            select(StoreMarketplace.marketplace_id).filter_by(store_id=store.store_id)
        ).all()
        marketplace = list_marketplaces(marketplace_ids)[0]
        today = marketplace.get_local_date(context.services.clock.get_time())
        session.add_all(
            Expense(
                organization_id=store.organization_id,
                marketplace_id=marketplace.id,
                currency=marketplace.currency,
                name=name,
                amount=sku_amount * len(products),
                is_monthly=is_monthly,
                first_date=today - timedelta(days=day_count),
            )
            for name, sku_amount, is_monthly, day_count in _EXPENSES
        )
