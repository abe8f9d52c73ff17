from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.auth.access import Viewer
from tallyport.orders.figures import load_order_figures
from tallyport.orders.listing import load_orders, load_orders_by_total
from tallyport.orders.schemas import OrderPage, OrderPageQuery

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("")
def list_orders(caller: Viewer, query: Annotated[OrderPageQuery, Query()]) -> OrderPage:
    load_page = load_orders_by_total if query.sort == "total" else load_orders
    with caller.read() as session:
        orders, next_cursor = load_page(
            session,
            caller.organization_id,
            query,
            query.cursor,
            query.limit,
            is_descending=query.direction == "desc",
        )
        return OrderPage(items=[*load_order_figures(session, orders)], next_cursor=next_cursor)
