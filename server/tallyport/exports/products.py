"""The product file: one row per listing, in the columns that the product import recognizes."""

from collections.abc import Iterator

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.products import Listing, Product
from tallyport.models.suppliers import Supplier
from tallyport.products.costs import get_latest_cost, load_cost_histories
from tallyport.tabular.csv_writer import CsvCell, convert_amount_to_cell

PRODUCT_HEADER = (
    "SKU",
    "Title",
    "ASIN",
    "Marketplace",
    "Currency",
    "Unit cost",
    "Supplier",
    "Production days",
    "Lead days",
    "Case size",
    "Min price",
    "Max price",
)


def iterate_product_rows(session: Session, organization_id: int) -> Iterator[list[CsvCell]]:
    histories = load_cost_histories(session, organization_id)
    statement = (
        select(Product, Listing, Supplier.name)
        .join(Listing, Listing.product_id == Product.id)
        .outerjoin(Supplier, Supplier.id == Product.supplier_id)
        .where(Product.organization_id == organization_id)
        .order_by(Product.sku, Product.id, Listing.marketplace_id.desc())
    )
    for product, listing, supplier_name in session.execute(statement):
        currency = listing.currency
        unit_cost = get_latest_cost(histories.get((product.id, currency), {}))
        yield [
            product.sku,
            product.title,
            product.asin,
            MARKETPLACES_BY_ID[listing.marketplace_id].country_code,
            currency,
            convert_amount_to_cell(unit_cost, currency),
            supplier_name,
            product.production_days,
            product.lead_days,
            product.case_size,
            convert_amount_to_cell(listing.min_price, currency),
            convert_amount_to_cell(listing.max_price, currency),
        ]
