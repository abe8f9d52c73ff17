"""Amazon's data in one shape, whether it came from the API, a synced report or an upload.

Amounts are integer minor units in the marketplace's currency. Times are timezone-aware.
"""

from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple

from tallyport.enums import Channel, OrderStatus
from tallyport.marketplaces import Marketplace


class LineAmounts(NamedTuple):
    sales_amount: int
    revenue_amount: int
    tax_amount: int


def derive_line_amounts(
    marketplace: Marketplace,
    *,
    amounts_include_tax: bool,
    item_amount: int,
    item_tax_amount: int = 0,
    delivery_amount: int = 0,
    delivery_tax_amount: int = 0,
    discount_amount: int = 0,
) -> LineAmounts:
    """Derive an order line's sales, revenue and tax from Amazon's line totals.

    `delivery_amount` is shipping plus gift wrap. `amounts_include_tax` says whether it and
    `item_amount` contain their tax. `discount_amount` excludes tax and may have either sign.
    """
    if amounts_include_tax:
        item_amount -= item_tax_amount
        delivery_amount -= delivery_tax_amount
    return LineAmounts(
        sales_amount=item_amount + (item_tax_amount if marketplace.prices_include_tax else 0),
        revenue_amount=item_amount + delivery_amount - abs(discount_amount),
        tax_amount=item_tax_amount + delivery_tax_amount,
    )


@dataclass(slots=True)
class OrderLineRecord:
    sku: str
    quantity: int
    amounts: LineAmounts | None
    """None when Amazon gives no price, as for a pending or multi-channel order."""
    asin: str | None = None
    title: str | None = None
    is_canceled: bool = False


@dataclass(slots=True)
class OrderRecord:
    marketplace_id: str
    amazon_order_id: str
    purchased_at: datetime
    updated_at: datetime
    channel: Channel
    status: OrderStatus
    lines: list[OrderLineRecord]
    is_multi_channel: bool = False
    is_replacement: bool = False
    estimated_delivery_at: datetime | None = None


@dataclass(slots=True)
class ListingRecord:
    """A SKU in one marketplace. A field that is None leaves the stored value unchanged."""

    sku: str
    asin: str | None = None
    title: str | None = None
    price_amount: int | None = None
    channel: Channel | None = None
    condition: str | None = None
    """Amazon's condition type, for example `new_new` or `used_good`."""
    listed_on: date | None = None


@dataclass(slots=True)
class StockRecord:
    sku: str
    channel: Channel
    available_quantity: int
    inbound_quantity: int = 0


@dataclass(slots=True)
class InventorySnapshot:
    """The content of one listings or FBA inventory report."""

    listings: list[ListingRecord]
    stock_levels: list[StockRecord]


@dataclass(slots=True)
class ShipmentRecord:
    amazon_order_id: str
    shipped_at: datetime | None
    estimated_delivery_at: datetime | None
    buyer_email: str | None
    """Amazon's relay address. It is only ever hashed, never stored or logged."""


@dataclass(slots=True)
class ReturnRecord:
    amazon_order_id: str
    sku: str
    returned_at: datetime
    quantity: int
    reason: str | None
    is_sellable: bool


@dataclass(slots=True)
class LedgerRecord:
    """The sellable FBA stock of one SKU in one fulfillment center at the end of a day."""

    date: date
    sku: str
    location: str
    ending_quantity: int
