from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.auth.access import Viewer
from tallyport.orders.figures import load_order_figures
from tallyport.orders.listing import load_orders
from tallyport.orders.schemas import OrderPage, OrderPageQuery

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("")
def list_orders(caller: Viewer, query: Annotated[OrderPageQuery, Query()]) -> OrderPage:
    with caller.read() as session:
        orders, next_cursor = load_orders(
            session,
            caller.organization_id,
            query,
            query.cursor,
            query.limit,
            is_oldest_first=query.is_oldest_first,
        )
        return OrderPage(items=[*load_order_figures(session, orders)], next_cursor=next_cursor)
