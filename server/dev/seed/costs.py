"""Unit costs, and the lead times of hand-specified products."""

from dev.context import DevContext
from dev.fake_amazon.generator.products import GeneratedProduct, Trait, convert_amount
from dev.seed.synced_store import SyncedStore
from dev.seller_specification import SellerSpecification
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.products import Product
from tallyport.products.costs import CostEdit, apply_cost_edits


def seed_costs(context: DevContext, store: SyncedStore, products: list[GeneratedProduct]) -> None:
    edits = []
    for marketplace_id in store.seller.marketplace_ids:
        currency = MARKETPLACES_BY_ID[marketplace_id].currency
        for product in products:
            is_listed = (marketplace_id, product.sku) in store.seller.listings
            if is_listed and product.trait is not Trait.MISSING_COST:
                unit_cost = convert_amount(product.unit_cost, currency)
                edits.append(CostEdit(store.product_ids[product.sku], currency, unit_cost, None))
    with context.services.database.write_organization(store.organization_id) as session:
        apply_cost_edits(session, store.organization_id, edits)


def seed_specified_costs(
    context: DevContext, store: SyncedStore, specification: SellerSpecification
) -> None:
    currency = MARKETPLACES_BY_ID[specification.marketplace_id].currency
    edits = []
    with context.services.database.write_organization(store.organization_id) as session:
        for product in specification.products:
            stored_product = session.get_one(Product, store.product_ids[product.sku])
            stored_product.production_days = product.production_days
            stored_product.lead_days = product.lead_days
            if product.unit_cost is not None:
                edits.append(CostEdit(stored_product.id, currency, product.unit_cost, None))
        apply_cost_edits(session, store.organization_id, edits)
