"""One supplier for each brand."""

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct, Trait
from dev.seed.synced_store import SyncedStore
from tallyport.models.products import Product
from tallyport.models.suppliers import Supplier

_SUPPLIERS_BY_BRAND = {
    "Northpeak": ("Ningbo Summit Outdoor", 18, 24),
    "Hearth & Pine": ("Vermont Homeworks", 10, 6),
    "Little Otter": ("Saigon Wooden Toys", 21, 20),
    "Oakline": ("Porto Kitchenware", 14, 16),
    "Fernway": ("Greenfield Supply", 7, 9),
}
"""The name, production days and lead days."""


def seed_suppliers(
    context: DevContext, store: SyncedStore, products: list[GeneratedProduct]
) -> None:
    """Products without a cost get no supplier either, so that they lack a lead time."""
    with context.services.database.write_organization(store.organization_id) as session:
        for brand, (name, production_days, lead_days) in _SUPPLIERS_BY_BRAND.items():
            supplier = Supplier(
                organization_id=store.organization_id,
                name=name,
                default_production_days=production_days,
                default_lead_days=lead_days,
            )
            session.add(supplier)
            session.flush()
            for product in products:
                if product.brand == brand and product.trait is not Trait.MISSING_COST:
                    product_id = store.product_ids[product.sku]
                    session.get_one(Product, product_id).supplier_id = supplier.id
