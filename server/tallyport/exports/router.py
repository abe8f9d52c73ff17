from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.auth.access import StarterViewer
from tallyport.exports.orders import ORDER_HEADER, iterate_order_rows
from tallyport.exports.products import PRODUCT_HEADER, iterate_product_rows
from tallyport.orders.schemas import OrderFilters
from tallyport.tabular.csv_writer import CsvResponse, create_csv_response

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("/products", response_class=CsvResponse)
def export_products(caller: StarterViewer) -> CsvResponse:
    with caller.read() as session:
        rows = list(iterate_product_rows(session, caller.organization_id))
    return create_csv_response("products.csv", PRODUCT_HEADER, rows)


@router.get("/orders", response_class=CsvResponse)
def export_orders(caller: StarterViewer, filters: Annotated[OrderFilters, Query()]) -> CsvResponse:
    rows = iterate_order_rows(caller.services.database, caller.organization_id, filters)
    return create_csv_response("orders.csv", ORDER_HEADER, rows)
