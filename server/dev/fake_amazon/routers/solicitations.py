"""Solicitations API v1."""

from datetime import timedelta

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from dev.fake_amazon.encoding import JsonObject, NotFoundError, UnauthorizedError
from dev.fake_amazon.gateway import Call, register_operation
from dev.fake_amazon.records import Order
from dev.fake_amazon.state import RateLimit

router = APIRouter(prefix="/solicitations/v1/orders/{order_id}")

_ACTION_NAME = "productReviewAndSellerFeedback"
_MIN_DELAY = timedelta(days=5)
_MAX_DELAY = timedelta(days=30)


@register_operation(router, "GET", "", "getSolicitationActionsForOrder", RateLimit(1, 5))
def get_solicitation_actions(call: Call) -> JsonObject:
    order = _get_order(call)
    path = router.prefix.format(order_id=order.id)
    query = f"?marketplaceIds={order.marketplace_id}"
    action = {"href": f"{path}/solicitations/{_ACTION_NAME}{query}", "name": _ACTION_NAME}
    actions = [action] if _is_eligible(call, order) else []
    return {"_links": {"self": {"href": path + query}, "actions": actions}}


@register_operation(
    router,
    "POST",
    f"/solicitations/{_ACTION_NAME}",
    "createProductReviewAndSellerFeedbackSolicitation",
    RateLimit(1, 5),
)
def create_solicitation(call: Call) -> Response:
    order = _get_order(call)
    if not _is_eligible(call, order):
        raise UnauthorizedError("The solicitation type is not available for this amazonOrderId.")
    call.seller.solicited_order_ids.append(order.id)
    return JSONResponse({}, 201)


def _get_order(call: Call) -> Order:
    marketplace = call.get_marketplace(call.require_parameter("marketplaceIds"))
    order_id = call.request.path_params["order_id"]
    order = call.seller.find_order(order_id, call.now)
    if order is None or order.marketplace_id != marketplace.id:
        raise NotFoundError(f"Order {order_id} was not found in marketplace {marketplace.id}.")
    return order


def _is_eligible(call: Call, order: Order) -> bool:
    return (
        order.status == "SHIPPED"
        and not order.is_multi_channel
        and order.estimated_delivery_at is not None
        and _MIN_DELAY <= call.now - order.estimated_delivery_at <= _MAX_DELAY
        and order.id not in call.seller.solicited_order_ids
        and order.id not in call.seller.unsolicitable_order_ids
    )
