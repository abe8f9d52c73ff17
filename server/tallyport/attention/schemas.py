import datetime
from typing import Annotated, Literal

from pydantic import BaseModel, Field

from tallyport.analytics.schemas import MarketQuery, ProductLabel
from tallyport.api.fields import RequestModel
from tallyport.api.pagination import PageQuery

ItemKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9_:-]{1,120}$")]


class StockShortageFacts(BaseModel):
    """The amount is `lost_unit_count` at the average price."""

    kind: Literal["stock_shortage"]
    pool: str
    is_out_of_stock: bool
    days_left: int
    restock_day_count: int
    restock_quantity: int
    shortage_day_count: int
    lost_unit_count: float


class UnprofitableSalesFacts(BaseModel):
    """The amount is `fee_amount` plus `cost_amount` minus `revenue_amount`."""

    kind: Literal["unprofitable_sales"]
    unit_count: int
    revenue_amount: int
    fee_amount: int
    cost_amount: int


class RefundSpikeFacts(BaseModel):
    """The amount is the part of `refund_amount` above what `previous_rate` would have cost."""

    kind: Literal["refund_spike"]
    sold_unit_count: int
    refunded_unit_count: int
    refund_amount: int
    rate: float
    previous_rate: float
    main_reason: str | None


class MissingCostFacts(BaseModel):
    """The amount is the part of `revenue_amount` that has no cost."""

    kind: Literal["missing_costs"]
    product_count: int
    revenue_amount: int


class RepricingFailureFacts(BaseModel):
    """The amount is one day's share of `revenue_amount`, which covers 30 days."""

    kind: Literal["repricing_failure"]
    product_count: int
    revenue_amount: int


class WastedAdSpendFacts(BaseModel):
    """The amount is the spend on search terms without sales."""

    kind: Literal["wasted_ad_spend"]
    term_count: int
    click_count: int


AttentionFacts = (
    WastedAdSpendFacts
    | StockShortageFacts
    | UnprofitableSalesFacts
    | RefundSpikeFacts
    | MissingCostFacts
    | RepricingFailureFacts
)


class AttentionItem(BaseModel):
    key: str
    currency: str
    amount: int
    product: ProductLabel | None
    facts: AttentionFacts
    snoozed_until: datetime.datetime | None


class AttentionQuery(MarketQuery, PageQuery):
    is_snoozed: bool = False


class AttentionPage(BaseModel):
    items: list[AttentionItem]
    next_cursor: str | None
    open_count: int
    snoozed_count: int


class SnoozeRequest(RequestModel):
    day_count: int = Field(ge=1, le=365)
