"""The records of a fake seller account. Amounts are integer minor units."""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from typing import Literal

from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace

US = "ATVPDKIKX0DER"
CANADA = "A2EUQ1WTGCTBG2"
UNITED_KINGDOM = "A1F83G8C2ARO7P"
GERMANY = "A1PA6795UKMFR9"
JAPAN = "A1VC38T7YXB528"

FulfillmentStatus = Literal["PENDING", "UNSHIPPED", "PARTIALLY_SHIPPED", "SHIPPED", "CANCELLED"]


@dataclass
class Offer:
    price: int
    shipping_amount: int = 0
    is_fba: bool = True
    seller_id: str = "A2COMPETITOR01"
    sub_condition: str = "new"
    is_buy_box_winner: bool = False
    """Without an explicit winner among an item's offers, the lowest landed price wins."""


@dataclass
class CatalogItem:
    asin: str
    title: str
    brand: str | None = None
    category: str | None = None
    barcode: str | None = None
    fba_fee_amount: int | None = 400
    """The fulfillment fee of one unit. `None` makes the item's fee estimates fail."""
    offers: dict[str, list[Offer]] = field(default_factory=dict)
    """The competitors' offers by marketplace id."""


@dataclass
class Listing:
    sku: str
    item: CatalogItem
    price: int
    marketplace_id: str = US
    is_fba: bool = True
    available_quantity: int = 0
    inbound_quantity: int = 0
    shipping_amount: int = 0
    is_active: bool = True
    created_at: datetime = datetime(2020, 1, 1, tzinfo=UTC)
    patch_behavior: Literal["apply", "ignore", "reject"] = "apply"
    """`ignore` responds ACCEPTED and keeps the price; `reject` responds INVALID."""

    @property
    def marketplace(self) -> Marketplace:
        return MARKETPLACES_BY_ID[self.marketplace_id]

    @property
    def fnsku(self) -> str:
        return f"X0{self.item.asin[2:]}"


@dataclass(slots=True)
class OrderLine:
    """Each amount covers the whole line. Only the two tax amounts contain tax."""

    sku: str
    quantity: int
    item_amount: int
    fee_amount: int = 0
    tax_amount: int = 0
    shipping_amount: int = 0
    shipping_tax_amount: int = 0
    discount_amount: int = 0
    id: str = ""

    @property
    def revenue_amount(self) -> int:
        return self.item_amount + self.shipping_amount - self.discount_amount


@dataclass(slots=True)
class Refund:
    sku: str
    posted_at: datetime
    amount: int
    quantity: int = 1
    fee_credit_amount: int = 0
    reason: str | None = None
    """A refund without a reason has no row in the returns reports."""
    is_sellable: bool = False


@dataclass(slots=True)
class Order:
    """An order. Its transactions and returns become visible when the clock reaches them."""

    id: str
    purchased_at: datetime
    updated_at: datetime
    lines: list[OrderLine]
    marketplace_id: str = US
    status: FulfillmentStatus = "SHIPPED"
    is_fba: bool = True
    is_multi_channel: bool = False
    has_prices: bool = True
    is_delivered: bool = False
    estimated_delivery_at: datetime | None = None
    buyer_email: str | None = None
    replaced_order_id: str | None = None
    shipped_at: datetime | None = None
    fees_posted_at: datetime | None = None
    released_at: datetime | None = None
    """When set, the shipment transaction is deferred and is repeated at this time."""
    has_release_link: bool = True
    """Whether the two transactions of a deferred pair name each other."""
    refunds: list[Refund] = field(default_factory=list)

    @property
    def marketplace(self) -> Marketplace:
        return MARKETPLACES_BY_ID[self.marketplace_id]


@dataclass
class AccountTransaction:
    """A transaction without an order line. `amount` is negative for a charge."""

    posted_at: datetime
    amount: int
    transaction_type: str = "ServiceFee"
    description: str = "Subscription"
    marketplace_id: str = US
    order_id: str | None = None


@dataclass(slots=True)
class LedgerEntry:
    """The sellable FBA units of a SKU in one fulfillment center at the end of a day."""

    date: date
    sku: str
    balance: int
    location: str = "ONT8"
    marketplace_id: str = US
