"""Request and response bodies of the inventory routes."""

import datetime
from enum import IntEnum, StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from tallyport.api.fields import MarketplaceId, SearchText
from tallyport.api.pagination import PageQuery
from tallyport.enums import Channel
from tallyport.inventory.restock import Urgency


class StockSort(StrEnum):
    URGENCY = "urgency"
    TITLE = "title"
    AVAILABLE = "available"
    INBOUND = "inbound"
    DAILY_UNITS = "daily_units"
    DAYS_LEFT = "days_left"
    RESTOCK_QUANTITY = "restock_quantity"
    ORDER_BY_DATE = "order_by_date"


class RunOutSort(StrEnum):
    RUN_OUT_DATE = "run_out_date"
    TITLE = "title"
    RESTOCK_QUANTITY = "restock_quantity"


class StockoutSort(StrEnum):
    DATE = "date"
    TITLE = "title"
    DAY_COUNT = "day_count"
    DAILY_UNITS = "daily_units"
    AMOUNT = "amount"


class LostSalesPeriod(IntEnum):
    MONTH = 30
    QUARTER = 90
    YEAR = 365


class ForecastQuery(BaseModel):
    sales_percent: int = Field(
        100, ge=10, le=1000, description="The what-if sales rate, in percent of the real one."
    )


class StockScope(BaseModel):
    marketplace_id: MarketplaceId | None = None


class StockFilter(StockScope):
    search: SearchText = ""
    channel: Channel | None = None
    supplier_id: UUID | None = None
    brand: str | None = Field(None, max_length=1000)
    urgency: Urgency | None = None
    is_at_risk: bool | None = None
    is_lead_time_set: bool | None = None


class StockQuery(StockFilter, PageQuery):
    sort: StockSort = StockSort.URGENCY
    direction: Literal["asc", "desc"] = "asc"


class RunOutQuery(StockFilter, PageQuery, ForecastQuery):
    sort: RunOutSort = RunOutSort.RUN_OUT_DATE
    direction: Literal["asc", "desc"] = "asc"


class LostSalesQuery(StockScope, PageQuery):
    day_count: LostSalesPeriod = LostSalesPeriod.MONTH
    sort: StockoutSort = StockoutSort.DATE
    direction: Literal["asc", "desc"] = "desc"


class CurrencyAmount(BaseModel):
    currency: str
    amount: int


class StockIdentity(BaseModel):
    product_id: int
    pool: str
    channel: Channel
    pool_code: str | None = Field(
        description='A country code or "EU", when the organization has several FBA pools.'
    )
    sku: str
    title: str
    category: str | None
    image_url: str | None


class StockRow(StockIdentity):
    asin: str | None
    brand: str | None
    supplier_id: UUID | None
    marketplace_ids: list[str]
    available: int
    inbound: int
    daily_units: float
    has_short_history: bool
    days_left: int | None = Field(description="Rounded down. Null when the SKU has no sales.")
    restock_days: int = Field(description="Production plus lead days.")
    is_lead_time_set: bool
    is_at_risk: bool
    restock_quantity: int
    order_by_date: datetime.date | None
    is_order_due: bool = Field(description="Whether `order_by_date` is today.")
    urgency: Urgency
    has_lost_sales: bool
    daily_lost_amounts: list[CurrencyAmount] = Field(description="Empty without a stock-out.")


class UrgencyCount(BaseModel):
    urgency: Urgency
    count: int


class StockPage(BaseModel):
    items: list[StockRow]
    next_cursor: str | None
    sku_count: int
    urgency_counts: list[UrgencyCount] = Field(description="SKUs, not rows, of each urgency.")


class StockSupplier(BaseModel):
    id: UUID
    name: str


class InventorySummary(BaseModel):
    sku_count: int
    at_risk_count: int
    missing_lead_time_count: int
    value_amounts: list[CurrencyAmount]
    lost_amounts: list[CurrencyAmount] = Field(description="Over the last 30 days.")
    stale_history_date: datetime.date | None
    brands: list[str]
    suppliers: list[StockSupplier]


class StockShortage(BaseModel):
    """The days without stock even if the seller orders today."""

    start_date: datetime.date
    end_date: datetime.date
    day_count: int
    lost_amounts: list[CurrencyAmount]


class RunOutRow(StockIdentity):
    available: int
    restock_quantity: int
    order_by_date: datetime.date | None
    run_out_date: datetime.date
    run_out_days: int
    restock_days: int
    is_lead_time_set: bool
    shortage: StockShortage | None


class RunOutWeek(BaseModel):
    start_date: datetime.date
    count: int


class RunOutTimeline(BaseModel):
    items: list[RunOutRow]
    next_cursor: str | None
    horizon_days: int
    run_out_count: int
    late_count: int = Field(description="SKUs that run out before an order placed today arrives.")
    weeks: list[RunOutWeek]


class ProjectedDay(BaseModel):
    """The stock at the start of `date`, with its 80% range."""

    date: datetime.date
    expected: float
    low: float
    high: float


class StockArrival(BaseModel):
    date: datetime.date
    quantity: int
    is_estimated: bool


class SalesBasis(BaseModel):
    unit_count: int
    day_count: int
    excluded_day_count: int
    last_date: datetime.date
    is_before_stockout: bool
    is_stale: bool


class PoolForecast(BaseModel):
    stock: StockRow
    stock_date: datetime.date
    sales_percent: int
    basis: SalesBasis
    production_days: int
    lead_days: int
    buffer_days: int
    target_quantity: int
    currency: str
    restock_cost_amount: int | None
    forecast_daily_units: float
    is_range_calibrated: bool
    run_out_date: datetime.date | None = Field(description="Null when it is past the horizon.")
    earliest_run_out_date: datetime.date | None
    latest_run_out_date: datetime.date | None
    projection: list[ProjectedDay]
    projection_with_order: list[ProjectedDay] = Field(
        description="From the day on which the restock quantity, ordered today, would arrive."
    )
    arrivals: list[StockArrival]
    shortage: StockShortage | None


class ProductForecast(BaseModel):
    pools: list[PoolForecast] = Field(description="Most urgent first. Empty without known stock.")


class StockoutRow(StockIdentity):
    start_date: datetime.date
    last_date: datetime.date | None = Field(description="Null while the stock-out is open.")
    day_count: int = Field(description="The days of the stock-out inside the requested period.")
    daily_units: float | None = Field(description="Null when no earlier day has order data.")
    lost_amounts: list[CurrencyAmount]
    is_discontinued: bool


class LostSalesBucket(BaseModel):
    start_date: datetime.date
    amount: int | None = Field(description="Null before the stock history or the order history.")


class LostSalesTotal(CurrencyAmount):
    buckets: list[LostSalesBucket]


class LostSalesPage(BaseModel):
    items: list[StockoutRow]
    next_cursor: str | None
    stockout_count: int
    open_count: int
    totals: list[LostSalesTotal]


class ValueGroup(BaseModel):
    name: str | None = Field(description="A category or a fulfilment centre. Null when unknown.")
    channel: Channel | None = Field(description="Set for locations. FBM is the seller's warehouse.")
    amount: int
    unit_count: int
    missing_cost_count: int


class AssetValue(CurrencyAmount):
    unit_count: int
    sku_count: int
    missing_cost_count: int
    categories: list[ValueGroup]
    locations: list[ValueGroup]


class InventoryValue(BaseModel):
    currencies: list[AssetValue]
