from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.api.fields import RecordId
from tallyport.auth.access import StarterViewer
from tallyport.inventory.export import EXPORT_HEADER, iterate_export_rows
from tallyport.inventory.forecast import build_product_forecast
from tallyport.inventory.lost_sales import build_lost_sales_page
from tallyport.inventory.positions import Inventory, get_inventory
from tallyport.inventory.schemas import (
    ForecastQuery,
    InventorySummary,
    InventoryValue,
    LostSalesPage,
    LostSalesQuery,
    ProductForecast,
    RunOutQuery,
    RunOutTimeline,
    StockFilter,
    StockPage,
    StockQuery,
    StockScope,
)
from tallyport.inventory.stock_list import build_stock_page
from tallyport.inventory.summary import build_summary
from tallyport.inventory.timeline import build_timeline
from tallyport.inventory.valuation import get_asset_values
from tallyport.models.products import Product
from tallyport.tabular.csv_writer import CsvResponse, create_csv_response

router = APIRouter(tags=["inventory"])


def _get_caller_inventory(caller: StarterViewer, scope: StockScope) -> Inventory:
    return get_inventory(caller.services, caller.organization_id, caller.now, scope.marketplace_id)


@router.get("/inventory")
def list_stock(caller: StarterViewer, query: Annotated[StockQuery, Query()]) -> StockPage:
    return build_stock_page(_get_caller_inventory(caller, query), query)


@router.get("/inventory/summary")
def get_inventory_summary(
    caller: StarterViewer, scope: Annotated[StockScope, Query()]
) -> InventorySummary:
    return build_summary(caller.services, _get_caller_inventory(caller, scope))


@router.get("/inventory/timeline")
def list_run_outs(caller: StarterViewer, query: Annotated[RunOutQuery, Query()]) -> RunOutTimeline:
    return build_timeline(_get_caller_inventory(caller, query), query)


@router.get("/inventory/lost-sales")
def list_lost_sales(
    caller: StarterViewer, query: Annotated[LostSalesQuery, Query()]
) -> LostSalesPage:
    return build_lost_sales_page(caller.services, _get_caller_inventory(caller, query), query)


@router.get("/inventory/value")
def get_inventory_value(
    caller: StarterViewer, scope: Annotated[StockScope, Query()]
) -> InventoryValue:
    inventory = _get_caller_inventory(caller, scope)
    return get_asset_values(caller.services, caller.organization_id, inventory)


@router.get("/products/{product_id}/forecast")
def get_product_forecast(
    caller: StarterViewer, product_id: RecordId, query: Annotated[ForecastQuery, Query()]
) -> ProductForecast:
    with caller.read() as session:
        caller.get_record(session, Product, product_id)
    inventory = _get_caller_inventory(caller, StockScope())
    return build_product_forecast(caller.services, inventory, product_id, query.sales_percent)


@router.get("/exports/inventory", response_class=CsvResponse)
def export_inventory(
    caller: StarterViewer, criteria: Annotated[StockFilter, Query()]
) -> CsvResponse:
    rows = iterate_export_rows(_get_caller_inventory(caller, criteria), criteria)
    return create_csv_response("inventory.csv", EXPORT_HEADER, rows)
