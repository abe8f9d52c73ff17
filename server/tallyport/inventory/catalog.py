"""The product, supplier and cost data that stock positions refer to."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.inventory.pools import Pool
from tallyport.inventory.restock import LeadTime, resolve_lead_time
from tallyport.marketplaces import Marketplace
from tallyport.models.products import Listing, Product, ProductCost
from tallyport.models.suppliers import Supplier


class StockedProduct(NamedTuple):
    """The columns of `Product` that stock figures need."""

    id: int
    store_id: int
    sku: str
    title: str
    asin: str | None
    brand: str | None
    category: str | None
    image_url: str | None
    supplier_id: UUID | None
    production_days: int | None
    lead_days: int | None
    case_size: int | None
    discontinued_on: date | None


@dataclass(frozen=True)
class Catalog:
    products: Mapping[int, StockedProduct]
    suppliers: Mapping[UUID, Supplier]
    listing_keys: set[tuple[int, str]]
    """Product ids and marketplace ids."""

    def get_lead_time(self, product: StockedProduct) -> LeadTime:
        supplier = self.suppliers.get(product.supplier_id) if product.supplier_id else None
        return resolve_lead_time(
            product.production_days,
            product.lead_days,
            supplier.default_production_days if supplier else None,
            supplier.default_lead_days if supplier else None,
        )

    def get_marketplaces(self, product_id: int, pool: Pool) -> Sequence[Marketplace]:
        """Return the pool's marketplaces that list the product, or all of them if none does."""
        listed = [
            marketplace
            for marketplace in pool.marketplaces
            if (product_id, marketplace.id) in self.listing_keys
        ]
        return listed or pool.marketplaces


def load_catalog(session: Session, organization_id: int) -> Catalog:
    product_columns = [getattr(Product, name) for name in StockedProduct._fields]
    products = session.connection().execute(
        select(*product_columns).where(Product.organization_id == organization_id)
    )
    products_by_id = {product.id: product for product in map(StockedProduct._make, products.all())}
    listings = session.connection().execute(
        select(Listing.product_id, Listing.marketplace_id).where(
            Listing.organization_id == organization_id
        )
    )
    listing_keys = {(product_id, marketplace_id) for product_id, marketplace_id in listings.all()}
    suppliers = session.scalars(select(Supplier).where(Supplier.organization_id == organization_id))
    return Catalog(
        products=products_by_id,
        suppliers={supplier.id: supplier for supplier in suppliers},
        listing_keys=listing_keys,
    )


def load_unit_costs(session: Session, pool: Pool) -> dict[tuple[int, str], int]:
    """Return today's costs by product id and currency."""
    rows = session.connection().execute(
        select(ProductCost.product_id, ProductCost.currency, ProductCost.unit_cost)
        .where(
            ProductCost.organization_id == pool.organization_id,
            ProductCost.currency.in_({marketplace.currency for marketplace in pool.marketplaces}),
            ProductCost.effective_date <= pool.today,
        )
        .order_by(ProductCost.effective_date)
    )
    return {(product_id, currency): unit_cost for product_id, currency, unit_cost in rows.all()}
