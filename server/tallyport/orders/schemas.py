import datetime
from enum import StrEnum
from typing import Literal

from pydantic import BaseModel, Field

from tallyport.api.fields import CalendarDate, Currency, MarketplaceId, RecordId, SearchText
from tallyport.api.pagination import PageQuery
from tallyport.enums import Channel, OrderStatus
from tallyport.models.feedback import FeedbackMethod, FeedbackReason, FeedbackStatus


class OrderFilters(BaseModel):
    """`search` matches the start or the last group of an order id, a SKU, an ASIN or a title."""

    marketplace_id: MarketplaceId | None = None
    currency: Currency | None = None
    channel: Channel | None = None
    status: OrderStatus | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    product_id: RecordId | None = None
    buyer_key: str | None = Field(None, pattern=r"^[\w-]{1,64}$")
    has_buyer_key: bool | None = None
    search: SearchText | None = None


class OrderPageQuery(OrderFilters, PageQuery):
    sort: Literal["time", "total"] = "time"
    direction: Literal["asc", "desc"] = "desc"


class ProfitStatus(StrEnum):
    KNOWN = "known"
    COST_MISSING = "cost_missing"
    FEES_MISSING = "fees_missing"
    PRICE_MISSING = "price_missing"
    CANCELED = "canceled"
    MULTI_CHANNEL = "multi_channel"


class OrderLineDetail(BaseModel):
    """Amounts are line totals. Null means unknown. Fees are net of the credit on a refund."""

    product_id: int
    sku: str
    title: str
    image_url: str | None
    category: str | None
    channel: Channel
    quantity: int
    sales_amount: int | None
    revenue_amount: int | None
    tax_amount: int | None
    fee_amount: int | None
    unit_cost: int | None
    cost_amount: int | None
    refund_amount: int
    refund_unit_count: int
    refund_reason: str | None
    profit_amount: int | None
    profit_status: ProfitStatus
    is_price_estimated: bool
    is_fee_estimated: bool


class OrderSummary(BaseModel):
    """`total_amount` is revenue, plus VAT where prices include it.

    `profit_amount` covers the lines whose profit is known; `profit_status` says why one is not.
    `title`, `image_url` and `category` are those of the first line.
    """

    id: int
    amazon_order_id: str
    marketplace_id: str
    currency: str
    purchased_at: datetime.datetime
    purchase_date: datetime.date
    purchase_minute: int
    channel: Channel
    status: OrderStatus
    title: str
    image_url: str | None
    category: str | None
    line_count: int
    unit_count: int
    total_amount: int | None
    refund_amount: int
    profit_amount: int | None
    profit_status: ProfitStatus
    is_total_estimated: bool
    is_profit_estimated: bool


class OrderPage(BaseModel):
    items: list[OrderSummary]
    next_cursor: str | None


class ReviewRequest(BaseModel):
    status: FeedbackStatus
    reason: FeedbackReason | None
    method: FeedbackMethod | None
    date: datetime.date
    """The marketplace's date of the next attempt while queued, else of the result."""


class OrderDetail(OrderSummary):
    is_replacement: bool
    shipped_date: datetime.date | None
    estimated_delivery_date: datetime.date | None
    lines: list[OrderLineDetail]
    review_request: ReviewRequest | None = None
