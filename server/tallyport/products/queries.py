"""Reads the product list and one product's details."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import exists, or_, select, tuple_
from sqlalchemy.orm import Session

from tallyport.api.fields import RecordId, SearchText
from tallyport.api.pagination import decode_cursor, encode_cursor
from tallyport.models.products import EARLIEST_COST_DATE, Listing, Product
from tallyport.models.suppliers import Supplier
from tallyport.products.costs import CostHistory, get_latest_cost, load_cost_histories
from tallyport.products.schemas import (
    CostHistoryEntry,
    CurrentCost,
    ProductCostDetail,
    ProductDetail,
    ProductListing,
    ProductListItem,
    ProductListQuery,
    ProductPage,
)
from tallyport.rollups.missing_costs import build_missing_cost_condition

_SORT_KEY_TYPE: TypeAdapter[tuple[str, int]] = TypeAdapter(tuple[SearchText, RecordId])


def load_listings(session: Session, product_ids: Collection[int]) -> dict[int, list[Listing]]:
    listings: dict[int, list[Listing]] = defaultdict(list)
    # The descending order puts the US, whose id sorts last, before its region's other markets.
    statement = (
        select(Listing)
        .where(Listing.product_id.in_(product_ids))
        .order_by(Listing.marketplace_id.desc())
    )
    for listing in session.scalars(statement):
        listings[listing.product_id].append(listing)
    return listings


def list_currencies(listings: list[Listing]) -> list[str]:
    return list(dict.fromkeys(listing.currency for listing in listings))


def load_product_page(
    session: Session, organization_id: int, query: ProductListQuery
) -> ProductPage:
    statement = (
        select(Product, Supplier.name)
        .outerjoin(Supplier, Supplier.id == Product.supplier_id)
        .where(Product.organization_id == organization_id)
        .order_by(Product.sku, Product.id)
        .limit(query.limit + 1)
    )
    for word in (query.search or "").split():
        columns = (Product.sku, Product.title, Product.asin, Product.brand)
        statement = statement.where(
            or_(*(column.icontains(word, autoescape=True) for column in columns))
        )
    if query.supplier_id is not None:
        statement = statement.where(Product.supplier_id == query.supplier_id)
    if query.is_cost_missing:
        statement = statement.where(
            exists().where(Listing.product_id == Product.id, build_missing_cost_condition())
        )
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, _SORT_KEY_TYPE)
        statement = statement.where(tuple_(Product.sku, Product.id) > sort_key)
    rows = session.execute(statement).all()
    product_ids = [product.id for product, _ in rows]
    listings = load_listings(session, product_ids)
    histories = load_cost_histories(session, organization_id, product_ids)
    items = [
        ProductListItem(
            **_get_shared_fields(product),
            supplier_name=supplier_name,
            costs=[
                CurrentCost(
                    currency=currency,
                    unit_cost=get_latest_cost(histories.get((product.id, currency), {})),
                )
                for currency in list_currencies(listings[product.id])
            ],
        )
        for product, supplier_name in rows[: query.limit]
    ]
    has_next_page = len(rows) > query.limit
    next_cursor = encode_cursor((items[-1].sku, items[-1].id)) if has_next_page else None
    return ProductPage(items=items, next_cursor=next_cursor)


def load_product_detail(session: Session, product: Product) -> ProductDetail:
    listings = load_listings(session, [product.id])[product.id]
    histories = load_cost_histories(session, product.organization_id, [product.id])
    return ProductDetail(
        **_get_shared_fields(product),
        asin=product.asin,
        brand=product.brand,
        supplier_name=session.scalar(select(Supplier.name).filter_by(id=product.supplier_id)),
        case_size=product.case_size,
        is_discontinued=product.discontinued_on is not None,
        listings=[ProductListing.model_validate(row, from_attributes=True) for row in listings],
        costs=[
            _build_cost_detail(currency, histories.get((product.id, currency), {}))
            for currency in list_currencies(listings)
        ],
    )


def _get_shared_fields(product: Product) -> dict[str, Any]:
    return {
        "id": product.id,
        "sku": product.sku,
        "title": product.title,
        "category": product.category,
        "image_url": product.image_url,
        "supplier_id": product.supplier_id,
        "production_days": product.production_days,
        "lead_days": product.lead_days,
    }


def _build_cost_detail(currency: str, history: CostHistory) -> ProductCostDetail:
    entries = [
        CostHistoryEntry(
            effective_date=None if effective_date == EARLIEST_COST_DATE else effective_date,
            unit_cost=unit_cost,
        )
        for effective_date, unit_cost in sorted(history.items(), reverse=True)
    ]
    return ProductCostDetail(currency=currency, unit_cost=get_latest_cost(history), history=entries)
