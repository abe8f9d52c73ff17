"""Reads the product list and one product's details."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, exists, func, literal, select
from sqlalchemy.orm import Session

from tallyport.api.fields import Amount, RecordId
from tallyport.api.pagination import CursorText, build_page_statement, split_page
from tallyport.models.products import EARLIEST_COST_DATE, Listing, Product, ProductCost
from tallyport.models.sql import build_search_conditions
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
    ProductSort,
)
from tallyport.rollups.missing_costs import build_missing_cost_condition

# A longer text would not fit in a cursor.
_SORTED_CHARACTER_COUNT = 100
_SORT_KEY_TYPE: TypeAdapter[tuple[int, str, int]] = TypeAdapter(tuple[Amount, CursorText, RecordId])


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
    session: Session, organization_id: int, query: ProductListQuery, today: date
) -> ProductPage:
    sort_columns = _build_sort_columns(query)
    searched_columns = (Product.sku, Product.title, Product.asin, Product.brand)
    statement = (
        select(Product, Supplier.name, *sort_columns)
        .outerjoin(Supplier, Supplier.id == Product.supplier_id)
        .where(Product.organization_id == organization_id)
        .where(*build_search_conditions(query.search, *searched_columns))
    )
    if query.supplier_id is not None:
        statement = statement.where(Product.supplier_id == query.supplier_id)
    if query.is_cost_missing:
        statement = statement.where(
            exists().where(Listing.product_id == Product.id, build_missing_cost_condition(today))
        )
    statement = build_page_statement(
        statement,
        sort_columns,
        _SORT_KEY_TYPE,
        query.cursor,
        query.limit,
        is_descending=query.direction == "desc",
    )
    rows, next_cursor = split_page(
        session.execute(statement).all(), query.limit, lambda row: tuple(row[2:])
    )
    product_ids = [product.id for product, *_ in rows]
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
        for product, supplier_name, *_ in rows
    ]
    return ProductPage(items=items, next_cursor=next_cursor)


def _build_sort_columns(query: ProductListQuery) -> tuple[ColumnElement[Any], ...]:
    """Return a number, a text and the id. A missing cost or supplier sorts lowest."""
    latest_cost = (
        select(ProductCost.unit_cost)
        .filter_by(product_id=Product.id, currency=query.currency)
        .order_by(ProductCost.effective_date.desc())
        .limit(1)
        .scalar_subquery()
    )
    is_cost_sort = query.sort is ProductSort.UNIT_COST
    number = func.coalesce(latest_cost + 1, 0) if is_cost_sort else literal(0)
    text = {
        ProductSort.TITLE: func.lower(Product.title),
        ProductSort.SUPPLIER: func.lower(func.coalesce(Supplier.name, "")),
    }.get(query.sort, Product.sku)
    return (
        number.label("sort_number"),
        func.substr(text, 1, _SORTED_CHARACTER_COUNT).label("sort_text"),
        Product.id.label("sort_id"),
    )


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
