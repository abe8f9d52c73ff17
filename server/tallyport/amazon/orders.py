"""Orders API 2026-01-01."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta

from pydantic import AwareDatetime

from tallyport.amazon.client import SellerClient
from tallyport.amazon.paging import Page
from tallyport.amazon.rate_limiter import Operation
from tallyport.amazon.records import LineAmounts, OrderLineRecord, OrderRecord, derive_line_amounts
from tallyport.amazon.responses import CamelCaseModel, CamelCaseMoney, Pagination
from tallyport.enums import Channel, OrderStatus
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace

UPPER_BOUND_MIN_AGE = timedelta(minutes=2, seconds=15)
"""Amazon refuses an upper bound younger than two minutes. The rest allows for clock skew."""

_SEARCH_ORDERS = Operation("searchOrders", 0.0056, 20)
_PAGE_SIZE = 100
_STATUSES = {
    "UNSHIPPED": OrderStatus.UNSHIPPED,
    "PARTIALLY_SHIPPED": OrderStatus.UNSHIPPED,
    "SHIPPED": OrderStatus.SHIPPED,
    "CANCELLED": OrderStatus.CANCELED,
    "UNFULFILLABLE": OrderStatus.CANCELED,
}
_REPLACEMENT_ASSOCIATION_TYPES = ("REPLACEMENT_ORIGINAL_ID", "EXCHANGE_ORIGINAL_ID")


class _DetailedBreakdown(CamelCaseModel):
    subtype: str = ""
    value: CamelCaseMoney | None = None


class _Breakdown(CamelCaseModel):
    type: str
    subtotal: CamelCaseMoney
    detailed_breakdowns: tuple[_DetailedBreakdown, ...] = ()


class _Proceeds(CamelCaseModel):
    proceeds_total: CamelCaseMoney | None = None
    breakdowns: tuple[_Breakdown, ...] = ()


class _Product(CamelCaseModel):
    seller_sku: str | None = None
    asin: str | None = None
    title: str | None = None


class _ItemCancellation(CamelCaseModel):
    cancellation_execution: dict[str, object] | None = None


class _OrderItem(CamelCaseModel):
    order_item_id: str
    quantity_ordered: int
    product: _Product
    proceeds: _Proceeds = _Proceeds()
    cancellation: _ItemCancellation = _ItemCancellation()


class _TimeRange(CamelCaseModel):
    earliest_date_time: AwareDatetime | None = None
    latest_date_time: AwareDatetime | None = None


class _Fulfillment(CamelCaseModel):
    fulfillment_status: str = "PENDING"
    fulfilled_by: str = ""
    deliver_by_window: _TimeRange = _TimeRange()


class _PackageStatus(CamelCaseModel):
    status: str = ""


class _Package(CamelCaseModel):
    package_status: _PackageStatus = _PackageStatus()


class _SalesChannel(CamelCaseModel):
    channel_name: str
    marketplace_id: str = ""


class _Association(CamelCaseModel):
    association_type: str = ""


class _Order(CamelCaseModel):
    order_id: str
    created_time: AwareDatetime
    last_updated_time: AwareDatetime
    sales_channel: _SalesChannel
    order_items: list[_OrderItem]
    fulfillment: _Fulfillment = _Fulfillment()
    packages: tuple[_Package, ...] = ()
    associated_orders: tuple[_Association, ...] = ()


class _SearchOrdersResponse(CamelCaseModel):
    orders: list[_Order]
    pagination: Pagination = Pagination()


def search_updated_orders(
    client: SellerClient,
    default_marketplace: Marketplace,
    marketplace_ids: Sequence[str],
    updated_after: datetime,
    updated_before: datetime,
    page_token: str | None,
) -> Page[OrderRecord]:
    """Return one page. A multi-channel order without a storefront gets `default_marketplace`."""
    response = client.call_operation(
        _SEARCH_ORDERS,
        "GET",
        "/orders/2026-01-01/orders",
        _SearchOrdersResponse,
        query={
            "lastUpdatedAfter": updated_after,
            "lastUpdatedBefore": updated_before,
            "marketplaceIds": marketplace_ids,
            "includedData": ["PROCEEDS", "FULFILLMENT", "PACKAGES", "CANCELLATION"],
            "maxResultsPerPage": _PAGE_SIZE,
            "paginationToken": page_token,
        },
    )
    orders = [_convert_order(order, default_marketplace) for order in response.orders]
    return Page(orders, response.pagination.next_token)


def _convert_order(order: _Order, default_marketplace: Marketplace) -> OrderRecord:
    marketplace = MARKETPLACES_BY_ID.get(order.sales_channel.marketplace_id, default_marketplace)
    delivery_window = order.fulfillment.deliver_by_window
    return OrderRecord(
        marketplace_id=marketplace.id,
        amazon_order_id=order.order_id,
        purchased_at=order.created_time,
        updated_at=order.last_updated_time,
        channel=Channel.FBA if order.fulfillment.fulfilled_by == "AMAZON" else Channel.FBM,
        status=_convert_status(order),
        lines=[_convert_item(item, marketplace) for item in order.order_items],
        is_multi_channel=order.sales_channel.channel_name == "NON_AMAZON",
        is_replacement=any(
            association.association_type in _REPLACEMENT_ASSOCIATION_TYPES
            for association in order.associated_orders
        ),
        estimated_delivery_at=delivery_window.latest_date_time
        or delivery_window.earliest_date_time,
    )


def _convert_status(order: _Order) -> OrderStatus:
    status = _STATUSES.get(order.fulfillment.fulfillment_status, OrderStatus.PENDING)
    package_statuses = {package.package_status.status for package in order.packages}
    if status == OrderStatus.SHIPPED and package_statuses == {"DELIVERED"}:
        return OrderStatus.DELIVERED
    return status


def _convert_item(item: _OrderItem, marketplace: Marketplace) -> OrderLineRecord:
    return OrderLineRecord(
        sku=item.product.seller_sku or item.product.asin or item.order_item_id,
        quantity=item.quantity_ordered,
        amounts=_convert_proceeds(item.proceeds, marketplace),
        asin=item.product.asin,
        title=item.product.title,
        is_canceled=item.cancellation.cancellation_execution is not None,
    )


def _convert_proceeds(proceeds: _Proceeds, marketplace: Marketplace) -> LineAmounts | None:
    amounts: Counter[str] = Counter()
    tax_amounts: Counter[str] = Counter()
    for breakdown in proceeds.breakdowns:
        amounts[breakdown.type] += breakdown.subtotal.minor_units
        if breakdown.type == "TAX":
            for detail in breakdown.detailed_breakdowns:
                tax_amounts[detail.subtype] += detail.value.minor_units if detail.value else 0
    if "ITEM" not in amounts:
        return None
    amounts["DISCOUNT"] = -abs(amounts["DISCOUNT"])
    # Amazon does not document whether ITEM and SHIPPING contain VAT. They do if the total
    # is reached without the TAX entry.
    total = proceeds.proceeds_total
    includes_tax = total is not None and total.minor_units == amounts.total() - amounts["TAX"]
    delivery_tax_amount = tax_amounts["SHIPPING"] + tax_amounts["GIFT_WRAP"]
    return derive_line_amounts(
        marketplace,
        amounts_include_tax=includes_tax,
        item_amount=amounts["ITEM"],
        item_tax_amount=tax_amounts.get("ITEM", amounts["TAX"] - delivery_tax_amount),
        delivery_amount=amounts["SHIPPING"] + amounts["GIFT_WRAP"],
        delivery_tax_amount=delivery_tax_amount,
        discount_amount=amounts["DISCOUNT"],
    )
