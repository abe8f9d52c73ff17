"""The product, supplier and cost data that stock positions refer to."""

from collections import defaultdict
from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.inventory.availability import ListingDates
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
    listing_dates: ListingDates
    deleted_listing_keys: Set[tuple[int, str]]
    """The product id and the marketplace id of each listing that was deleted at Amazon."""

    def get_lead_time(self, product: StockedProduct) -> LeadTime:
        supplier = self.suppliers.get(product.supplier_id) if product.supplier_id else None
        return resolve_lead_time(
            product.production_days,
            product.lead_days,
            supplier.default_production_days if supplier else None,
            supplier.default_lead_days if supplier else None,
        )

    def get_marketplaces(self, product_id: int, pool: Pool) -> Sequence[Marketplace]:
        """Return the pool's marketplaces that list the product, else that did, else all."""
        listed = [
            marketplace
            for marketplace in pool.marketplaces
            if product_id in self.listing_dates.get(marketplace.id, ())
        ]
        current = [
            marketplace
            for marketplace in listed
            if (product_id, marketplace.id) not in self.deleted_listing_keys
        ]
        return current or listed or pool.marketplaces


def load_catalog(session: Session, organization_id: int) -> Catalog:
    product_columns = [getattr(Product, name) for name in StockedProduct._fields]
    products = session.connection().execute(
        select(*product_columns).where(Product.organization_id == organization_id)
    )
    products_by_id = {product.id: product for product in map(StockedProduct._make, products.all())}
    listings = session.connection().execute(
        select(
            Listing.product_id, Listing.marketplace_id, Listing.listed_on, Listing.is_listed
        ).where(Listing.organization_id == organization_id)
    )
    listing_dates: dict[str, dict[int, date | None]] = defaultdict(dict)
    deleted_listing_keys = set()
    for product_id, marketplace_id, listed_on, is_listed in listings.all():
        listing_dates[marketplace_id][product_id] = listed_on
        if is_listed is False:
            deleted_listing_keys.add((product_id, marketplace_id))
    suppliers = session.scalars(select(Supplier).where(Supplier.organization_id == organization_id))
    return Catalog(
        products=products_by_id,
        suppliers={supplier.id: supplier for supplier in suppliers},
        listing_dates=dict(listing_dates),
        deleted_listing_keys=deleted_listing_keys,
    )


def load_unit_costs(
    session: Session, organization_id: int, today: date
) -> dict[tuple[int, str], int]:
    """Return the costs in effect `today`, by product id and currency."""
    rows = session.connection().execute(
        select(ProductCost.product_id, ProductCost.currency, ProductCost.unit_cost)
        .where(ProductCost.organization_id == organization_id, ProductCost.effective_date <= today)
        .order_by(ProductCost.effective_date)
    )
    return {(product_id, currency): unit_cost for product_id, currency, unit_cost in rows.all()}
