"""Maps one row of the All Orders report to an order's fields and one of its lines."""

import re
from datetime import UTC
from functools import lru_cache
from typing import NamedTuple

from tallyport.amazon.records import LineAmounts, derive_line_amounts
from tallyport.amazon.reports.documents import read_asin, read_price, read_title
from tallyport.enums import Channel, OrderStatus
from tallyport.marketplaces import MARKETPLACES, Marketplace
from tallyport.tabular.errors import TableErrorCode
from tallyport.tabular.table import Column, Row

ORDER_COLUMNS = (
    Column("amazon-order-id", ("order-id",), is_required=True, is_text=True),
    Column("purchase-date", is_required=True),
    Column("order-status", is_required=True, is_text=True),
    Column("fulfillment-channel", ("fulfilment-channel",), is_required=True, is_text=True),
    Column("sales-channel", is_required=True, is_text=True),
    Column("sku", is_required=True, is_text=True),
    Column("quantity", is_required=True),
    Column("item-price", is_required=True),
    Column("last-updated-date"),
    Column("product-name", is_text=True),
    Column("asin", is_text=True),
    Column("item-status", is_text=True),
    Column("is-replacement-order", is_text=True),
    Column("currency", is_text=True),
    Column("item-tax"),
    Column("shipping-price"),
    Column("shipping-tax"),
    Column("gift-wrap-price"),
    Column("gift-wrap-tax"),
    Column("item-promotion-discount"),
    Column("ship-promotion-discount"),
)

_MARKETPLACES_BY_SALES_CHANNEL = {
    f"amazon.{marketplace.domain_suffix}": marketplace for marketplace in MARKETPLACES
}
_CHANNELS = {"amazon": Channel.FBA, "afn": Channel.FBA, "merchant": Channel.FBM, "mfn": Channel.FBM}
_STATUSES_BY_PREFIX = {
    "shippeddelivered": OrderStatus.DELIVERED,
    "shipped": OrderStatus.SHIPPED,
    "complete": OrderStatus.SHIPPED,
    "pending": OrderStatus.PENDING,
    "ontrial": OrderStatus.PENDING,
    "shipping": OrderStatus.UNSHIPPED,
    "unshipped": OrderStatus.UNSHIPPED,
    "partiallyshipped": OrderStatus.UNSHIPPED,
    "invoiceunconfirmed": OrderStatus.UNSHIPPED,
    "cancel": OrderStatus.CANCELED,
    "unfulfillable": OrderStatus.CANCELED,
}
_MAX_ORDER_ID_LENGTH = 40


class OrderFields(NamedTuple):
    """An order without its lines. Times are POSIX timestamps, which are cheap to spill to disk."""

    amazon_order_id: str
    purchased_at: float
    updated_at: float
    marketplace_id: str | None
    """None for a multi-channel order, whose row names no marketplace."""
    channel: Channel
    status: OrderStatus
    is_replacement: bool


LineFields = tuple[str, int, tuple[int, ...] | None, str | None, str | None, bool]
"""The fields of an `OrderLineRecord`, in its order."""


@lru_cache(maxsize=256)
def _parse_status(text: str) -> OrderStatus | None:
    letters = re.sub(r"[^a-z]", "", text.lower())
    return next(
        (status for prefix, status in _STATUSES_BY_PREFIX.items() if letters.startswith(prefix)),
        None,
    )


def read_marketplace(row: Row) -> Marketplace | None:
    """Return the row's marketplace, or None for a multi-channel or removal order."""
    sales_channel = row.get_text("sales-channel").lower()
    marketplace = _MARKETPLACES_BY_SALES_CHANNEL.get(sales_channel)
    if marketplace is None and not sales_channel.startswith("non-amazon"):
        if not sales_channel:
            raise row.build_error(TableErrorCode.MISSING_VALUE, "sales-channel")
        if row.parse_decimal("item-price"):
            raise row.build_error(TableErrorCode.INVALID_VALUE, "sales-channel")
    return marketplace


def read_order_fields(
    row: Row, marketplace: Marketplace | None, accept_unknown_status: bool
) -> OrderFields:
    amazon_order_id = row.get_identifier("amazon-order-id")
    if len(amazon_order_id) > _MAX_ORDER_ID_LENGTH:
        raise row.build_error(TableErrorCode.INVALID_VALUE, "amazon-order-id")
    time_zone = marketplace.time_zone if marketplace else UTC
    purchased_at = row.parse_time("purchase-date", time_zone)
    if purchased_at is None:
        raise row.build_error(TableErrorCode.MISSING_VALUE, "purchase-date")
    updated_at = row.parse_time("last-updated-date", time_zone) or purchased_at
    channel = _CHANNELS.get(row.get_text("fulfillment-channel").lower())
    if channel is None:
        raise row.build_error(TableErrorCode.INVALID_VALUE, "fulfillment-channel")
    status = _parse_status(row.get_text("order-status"))
    if status is None and not accept_unknown_status:
        raise row.build_error(TableErrorCode.INVALID_VALUE, "order-status")
    return OrderFields(
        amazon_order_id,
        purchased_at.timestamp(),
        updated_at.timestamp(),
        marketplace.id if marketplace else None,
        channel,
        status or OrderStatus.UNSHIPPED,
        row.get_text("is-replacement-order").lower() in ("true", "yes", "y", "1"),
    )


def read_line_fields(row: Row, marketplace: Marketplace | None, status: OrderStatus) -> LineFields:
    is_canceled = _parse_status(row.get_text("item-status")) is OrderStatus.CANCELED
    quantity = row.parse_count("quantity")
    if quantity is None and not is_canceled and status is not OrderStatus.CANCELED:
        raise row.build_error(TableErrorCode.MISSING_VALUE, "quantity")
    amounts = _read_amounts(row, marketplace) if marketplace else None
    return (
        row.get_identifier("sku"),
        quantity or 0,
        tuple(amounts) if amounts else None,
        read_asin(row, "asin"),
        read_title(row, "product-name"),
        is_canceled,
    )


def _read_amounts(row: Row, marketplace: Marketplace) -> LineAmounts | None:
    currency = marketplace.currency
    item_amount = read_price(row, "item-price", currency)
    if item_amount is None:
        return None
    if row.get_text("currency").upper() not in (currency, ""):
        raise row.build_error(TableErrorCode.CURRENCY_MISMATCH, "currency")

    def read_amount(column: str) -> int:
        return row.parse_amount(column, currency) or 0

    return derive_line_amounts(
        marketplace,
        amounts_include_tax=marketplace.prices_include_tax,
        item_amount=item_amount,
        item_tax_amount=read_amount("item-tax"),
        delivery_amount=read_amount("shipping-price") + read_amount("gift-wrap-price"),
        delivery_tax_amount=read_amount("shipping-tax") + read_amount("gift-wrap-tax"),
        discount_amount=abs(read_amount("item-promotion-discount"))
        + abs(read_amount("ship-promotion-discount")),
    )
