"""The rows of the reports about orders, shipments and returns. The first row is the header."""

import html
from collections.abc import Iterable, Iterator
from datetime import UTC, datetime

from dev.fake_amazon.encoding import format_decimal, get_storefront_name
from dev.fake_amazon.records import Order, OrderLine, Refund
from dev.fake_amazon.seller import MAX_TRANSACTION_DELAY, MAX_UPDATE_DELAY, Seller
from dev.fake_amazon.state import Report

Row = list[str]

_ORDER_COLUMNS = """amazon-order-id merchant-order-id purchase-date last-updated-date order-status
fulfillment-channel sales-channel ship-service-level product-name sku asin item-status quantity
currency item-price item-tax shipping-price shipping-tax gift-wrap-price gift-wrap-tax
item-promotion-discount ship-promotion-discount ship-country order-item-id is-replacement-order
original-order-id"""
_SHIPMENT_COLUMNS = """amazon-order-id amazon-order-item-id purchase-date shipment-date buyer-email
buyer-name sku quantity-shipped estimated-arrival-date sales-channel"""
_FBA_RETURN_COLUMNS = """return-date order-id sku asin product-name quantity fulfillment-center-id
detailed-disposition reason status"""
_FBM_RETURN_COLUMNS = (
    "Order ID,Order date,Return request date,Return request status,ASIN,Merchant SKU,Item Name,"
    "Return quantity,Return Reason"
)
_ORDER_STATUSES = {
    "PENDING": "Pending",
    "UNSHIPPED": "Shipping",
    "PARTIALLY_SHIPPED": "Shipping",
    "SHIPPED": "Shipped",
    "CANCELLED": "Cancelled",
}


def iterate_rows_by_order_date(report: Report, now: datetime) -> Iterator[Row]:
    """Like Amazon, the order reports cover the whole region whatever the marketplace filter."""
    orders = report.seller.iterate_orders(report.start, report.end, now)
    return iterate_order_rows(report.seller, orders)


def iterate_rows_by_last_update(report: Report, now: datetime) -> Iterator[Row]:
    orders = report.seller.iterate_candidate_orders(report.start, report.end, now, MAX_UPDATE_DELAY)
    end = min(report.end, now)
    return iterate_order_rows(
        report.seller, (order for order in orders if report.start <= order.updated_at <= end)
    )


def iterate_order_rows(seller: Seller, orders: Iterable[Order]) -> Iterator[Row]:
    yield _ORDER_COLUMNS.split()
    for order in orders:
        status = _ORDER_STATUSES[order.status]
        is_delivered = order.is_delivered and not order.is_fba
        order_cells = [
            order.id,
            "",
            _format_time(order.purchased_at),
            _format_time(order.updated_at),
            "Shipped - Delivered to Buyer" if is_delivered else status,
            "Amazon" if order.is_fba else "Merchant",
            _get_sales_channel(order),
            "Standard",
        ]
        for line in order.lines:
            item = seller.get_item(order.marketplace_id, line.sku)
            quantity = 0 if order.status == "CANCELLED" else line.quantity
            item_status = "Shipped" if order.status == "SHIPPED" else "Unshipped"
            has_prices = quantity and order.has_prices and not order.is_multi_channel
            yield [
                *order_cells,
                item.title,
                line.sku,
                item.asin,
                item_status if quantity else "Cancelled",
                str(quantity),
                *(_format_prices(order, line) if has_prices else [""] * 9),
                order.marketplace.country_code,
                line.id,
                "true" if order.replaced_order_id else "false",
                order.replaced_order_id or "",
            ]


def iterate_shipment_rows(report: Report, now: datetime) -> Iterator[Row]:
    yield _SHIPMENT_COLUMNS.split()
    start, end = report.start, min(report.end, now)
    for order in report.seller.iterate_candidate_orders(start, end, now, MAX_UPDATE_DELAY):
        if order.is_fba and order.shipped_at and start <= order.shipped_at <= end:
            for line in order.lines:
                yield [
                    order.id,
                    line.id,
                    _format_time(order.purchased_at),
                    _format_time(order.shipped_at),
                    order.buyer_email or "",
                    "",
                    line.sku,
                    str(line.quantity),
                    _format_time(order.estimated_delivery_at),
                    _get_sales_channel(order),
                ]


def iterate_fba_return_rows(report: Report, now: datetime) -> Iterator[Row]:
    yield _FBA_RETURN_COLUMNS.split()
    for order, refund in _iterate_returns(report, now, is_fba=True):
        item = report.seller.get_item(order.marketplace_id, refund.sku)
        yield [
            _format_time(refund.posted_at),
            order.id,
            html.escape(refund.sku),
            item.asin,
            item.title,
            str(refund.quantity),
            "LEX2",
            "SELLABLE" if refund.is_sellable else "CUSTOMER_DAMAGED",
            refund.reason or "",
            "Unit returned to inventory",
        ]


def iterate_fbm_return_rows(report: Report, now: datetime) -> Iterator[Row]:
    yield _FBM_RETURN_COLUMNS.split(",")
    for order, refund in _iterate_returns(report, now, is_fba=False):
        item = report.seller.get_item(order.marketplace_id, refund.sku)
        yield [
            order.id,
            f"{order.purchased_at:%d-%b-%Y}",
            f"{refund.posted_at:%d-%b-%Y}",
            "Approved",
            item.asin,
            refund.sku,
            item.title,
            str(refund.quantity),
            f"CR-{refund.reason}",
        ]


def _iterate_returns(
    report: Report, now: datetime, *, is_fba: bool
) -> Iterator[tuple[Order, Refund]]:
    start, end = report.start, min(report.end, now)
    for order in report.seller.iterate_candidate_orders(start, end, now, MAX_TRANSACTION_DELAY):
        for refund in order.refunds:
            if order.is_fba == is_fba and refund.reason and start <= refund.posted_at <= end:
                yield order, refund


def _format_time(instant: datetime | None) -> str:
    return instant.astimezone(UTC).isoformat(timespec="seconds") if instant else ""


def _get_sales_channel(order: Order) -> str:
    return "Non-Amazon" if order.is_multi_channel else get_storefront_name(order.marketplace)


def _format_prices(order: Order, line: OrderLine) -> Row:
    """Return the cells from `currency` to `ship-promotion-discount`."""
    marketplace = order.marketplace
    currency, includes_tax = marketplace.currency, marketplace.prices_include_tax
    optional_amounts = (
        line.tax_amount,
        line.shipping_amount + includes_tax * line.shipping_tax_amount,
        line.shipping_tax_amount,
        0,
        0,
        line.discount_amount,
        0,
    )
    return [
        currency,
        format_decimal(line.item_amount + includes_tax * line.tax_amount, currency),
        *(format_decimal(amount, currency) if amount else "" for amount in optional_amounts),
    ]
