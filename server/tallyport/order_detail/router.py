from fastapi import APIRouter

from tallyport.api.fields import RecordId
from tallyport.auth.access import Viewer
from tallyport.feedback.history import find_review_request
from tallyport.models.orders import Order
from tallyport.orders.figures import load_order_figures
from tallyport.orders.schemas import OrderDetail

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("/{order_id}")
def get_order(caller: Viewer, order_id: RecordId) -> OrderDetail:
    with caller.read() as session:
        order = caller.get_record(session, Order, order_id)
        [detail] = load_order_figures(session, [order])
        detail.review_request = find_review_request(session, order, caller.now)
        return detail
