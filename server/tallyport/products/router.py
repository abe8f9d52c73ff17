from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.api.fields import Currency, RecordId
from tallyport.auth.access import StarterOperator, StarterViewer
from tallyport.models.products import Product
from tallyport.products.editing import edit_product
from tallyport.products.missing_costs import load_missing_costs
from tallyport.products.queries import load_product_detail, load_product_page
from tallyport.products.sales_history import load_sales_history
from tallyport.products.schemas import (
    MissingCosts,
    ProductDetail,
    ProductListQuery,
    ProductPage,
    ProductSalesHistory,
    ProductUpdate,
)

router = APIRouter(tags=["products"])


@router.get("/products")
def list_products(
    caller: StarterViewer, query: Annotated[ProductListQuery, Query()]
) -> ProductPage:
    with caller.read() as session:
        return load_product_page(session, caller.organization_id, query, caller.now.date())


@router.get("/missing-costs")
def list_missing_costs(
    caller: StarterViewer, currency: Currency, limit: Annotated[int, Query(ge=1, le=10_000)] = 100
) -> MissingCosts:
    with caller.read() as session:
        return load_missing_costs(
            session, caller.organization_id, currency, limit, caller.now.date()
        )


@router.get("/products/{product_id}")
def get_product(caller: StarterViewer, product_id: RecordId) -> ProductDetail:
    with caller.read() as session:
        return load_product_detail(session, caller.get_record(session, Product, product_id))


@router.put("/products/{product_id}")
def update_product(
    caller: StarterOperator, product_id: RecordId, body: ProductUpdate
) -> ProductDetail:
    with caller.write() as session:
        product = caller.get_record(session, Product, product_id)
        edit_product(session, product, body, caller.now)
        return load_product_detail(session, product)


@router.get("/products/{product_id}/sales")
def get_product_sales(caller: StarterViewer, product_id: RecordId) -> ProductSalesHistory:
    with caller.read() as session:
        product = caller.get_record(session, Product, product_id)
        return load_sales_history(session, product, caller.now)
