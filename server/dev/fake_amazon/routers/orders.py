"""Orders API 2026-01-01."""

from datetime import datetime, timedelta

from fastapi import APIRouter

from dev.fake_amazon.encoding import (
    InvalidInputError,
    JsonObject,
    NotFoundError,
    UnauthorizedError,
    encode_string_money,
    format_time,
    get_storefront_name,
)
from dev.fake_amazon.gateway import MIN_BOUND_AGE, Call, register_operation
from dev.fake_amazon.records import Order, OrderLine
from dev.fake_amazon.seller import MAX_UPDATE_DELAY, Seller
from dev.fake_amazon.state import RateLimit

router = APIRouter(prefix="/orders/2026-01-01/orders")

_MAX_PAGE_SIZE = 100


@register_operation(router, "GET", "", "searchOrders", RateLimit(0.0056, 20))
def search_orders(call: Call) -> JsonObject:
    is_by_update = call.get_parameter("lastUpdatedAfter") is not None
    family, other_family = (
        ("lastUpdated", "created") if is_by_update else ("created", "lastUpdated")
    )
    start = call.get_time(f"{family}After")
    if not start or any(call.get_parameter(other_family + bound) for bound in ("After", "Before")):
        raise InvalidInputError("Provide exactly one of createdAfter and lastUpdatedAfter.")
    end = call.get_past_time(f"{family}Before")
    if end and end < start:
        raise InvalidInputError(f"{family}Before must not precede {family}After.")
    end = end or call.now - MIN_BOUND_AGE
    included_data = _get_included_data(call)
    marketplace_ids = call.get_list("marketplaceIds") or call.seller.marketplace_ids

    def get_sort_time(order: Order) -> datetime:
        return order.updated_at if is_by_update else order.purchased_at

    orders = (
        _encode_order(call.seller, order, included_data)
        for order in call.seller.iterate_candidate_orders(start, end, call.now, MAX_UPDATE_DELAY)
        if start <= get_sort_time(order) <= end and order.marketplace_id in marketplace_ids
    )
    page_size = min(int(call.get_parameter("maxResultsPerPage") or _MAX_PAGE_SIZE), _MAX_PAGE_SIZE)
    page = call.get_page(orders, "paginationToken", page_size)
    response: JsonObject = {"orders": page.items, f"{family}Before": format_time(end)}
    if page.next_token:
        response["pagination"] = {"nextToken": page.next_token}
    return response


@register_operation(router, "GET", "/{order_id}", "getOrder", RateLimit(0.5, 30))
def get_order(call: Call) -> JsonObject:
    order_id = call.request.path_params["order_id"]
    order = call.seller.find_order(order_id, call.now)
    if order is None:
        raise NotFoundError(f"Order {order_id} was not found.")
    return {"order": _encode_order(call.seller, order, _get_included_data(call))}


def _get_included_data(call: Call) -> list[str]:
    included_data = call.get_list("includedData")
    if "BUYER" in included_data and not call.seller.has_buyer_role:
        raise UnauthorizedError("The application lacks the role for buyer data.")
    return included_data


def _encode_order(seller: Seller, order: Order, included_data: list[str]) -> JsonObject:
    has_proceeds = "PROCEEDS" in included_data and _has_prices(order)
    encoded: JsonObject = {
        "orderId": order.id,
        "createdTime": format_time(order.purchased_at),
        "lastUpdatedTime": format_time(order.updated_at),
        "salesChannel": {
            "channelName": "NON_AMAZON" if order.is_multi_channel else "AMAZON",
            "marketplaceId": order.marketplace_id,
            "marketplaceName": get_storefront_name(order.marketplace),
        },
        "orderItems": [_encode_line(seller, order, line, has_proceeds) for line in order.lines],
    }
    if order.replaced_order_id:
        encoded["associatedOrders"] = [
            {"orderId": order.replaced_order_id, "associationType": "REPLACEMENT_ORIGINAL_ID"}
        ]
    if has_proceeds:
        total = sum(_calculate_line_total(line) for line in order.lines)
        encoded["proceeds"] = {"grandTotal": encode_string_money(total, order.marketplace.currency)}
    if "FULFILLMENT" in included_data:
        encoded["fulfillment"] = _encode_fulfillment(order)
    if "PACKAGES" in included_data and not order.is_fba and order.status == "SHIPPED":
        status = "DELIVERED" if order.is_delivered else "IN_TRANSIT"
        encoded["packages"] = [{"packageReferenceId": "1", "packageStatus": {"status": status}}]
    if "BUYER" in included_data and order.status != "PENDING":
        encoded["buyer"] = {"buyerName": "Alex Morgan"}
        if order.buyer_email and not order.is_fba:
            encoded["buyer"]["buyerEmail"] = order.buyer_email
    return encoded


def _has_prices(order: Order) -> bool:
    return order.has_prices and not order.is_multi_channel and order.status != "CANCELLED"


def _calculate_line_total(line: OrderLine) -> int:
    return line.revenue_amount + line.tax_amount + line.shipping_tax_amount


def _encode_fulfillment(order: Order) -> JsonObject:
    fulfillment: JsonObject = {
        "fulfillmentStatus": order.status,
        "fulfilledBy": "AMAZON" if order.is_fba else "MERCHANT",
    }
    if order.estimated_delivery_at and not order.is_fba:
        fulfillment["deliverByWindow"] = {
            "earliestDateTime": format_time(order.estimated_delivery_at - timedelta(days=1)),
            "latestDateTime": format_time(order.estimated_delivery_at),
        }
    return fulfillment


def _encode_line(seller: Seller, order: Order, line: OrderLine, has_proceeds: bool) -> JsonObject:
    item = seller.get_item(order.marketplace_id, line.sku)
    product: JsonObject = {"asin": item.asin, "title": item.title, "sellerSku": line.sku}
    encoded = {"orderItemId": line.id, "quantityOrdered": line.quantity, "product": product}
    if not line.quantity or not _has_prices(order):
        return encoded
    currency = order.marketplace.currency
    includes_vat = seller.has_vat_in_item_proceeds and order.marketplace.prices_include_tax
    item_amount = line.item_amount + includes_vat * line.tax_amount
    product["price"] = {"unitPrice": encode_string_money(item_amount // line.quantity, currency)}
    if has_proceeds:
        amounts = {
            "ITEM": item_amount,
            "SHIPPING": line.shipping_amount + includes_vat * line.shipping_tax_amount,
            "DISCOUNT": line.discount_amount,
        }
        breakdowns = [
            {"type": name, "subtotal": encode_string_money(amount, currency)}
            for name, amount in amounts.items()
            if amount or name == "ITEM"
        ]
        if line.tax_amount or line.shipping_tax_amount:
            breakdowns.append(_encode_tax(line, currency))
        encoded["proceeds"] = {
            "proceedsTotal": encode_string_money(_calculate_line_total(line), currency),
            "breakdowns": breakdowns,
        }
    return encoded


def _encode_tax(line: OrderLine, currency: str) -> JsonObject:
    amounts = {"ITEM": line.tax_amount, "SHIPPING": line.shipping_tax_amount}
    return {
        "type": "TAX",
        "subtotal": encode_string_money(sum(amounts.values()), currency),
        "detailedBreakdowns": [
            {"subtype": name, "value": encode_string_money(amount, currency)}
            for name, amount in amounts.items()
            if amount
        ],
    }
