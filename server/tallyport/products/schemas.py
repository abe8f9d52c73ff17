import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from tallyport.api.fields import CalendarDate, Currency, DayCount, RequestModel, SearchText
from tallyport.api.pagination import PageQuery
from tallyport.enums import Channel
from tallyport.products.limits import CaseSize, UnitAmount


class ProductSort(StrEnum):
    SKU = "sku"
    TITLE = "title"
    SUPPLIER = "supplier"
    UNIT_COST = "unit_cost"


class ProductListQuery(PageQuery):
    search: SearchText | None = None
    supplier_id: UUID | None = None
    is_cost_missing: bool = False
    sort: ProductSort = ProductSort.SKU
    direction: Literal["asc", "desc"] = "asc"
    currency: Currency | None = Field(None, description="Of the cost that `unit_cost` sorts by.")


class ProductIdentity(BaseModel):
    id: int
    sku: str
    title: str
    category: str | None
    image_url: str | None


class CurrentCost(BaseModel):
    currency: str
    unit_cost: int | None


class ProductListItem(ProductIdentity):
    supplier_id: UUID | None
    supplier_name: str | None
    production_days: int | None
    lead_days: int | None
    costs: list[CurrentCost]
    """One entry for each currency in which the product is listed."""


class ProductPage(BaseModel):
    items: list[ProductListItem]
    next_cursor: str | None


class CostHistoryEntry(BaseModel):
    effective_date: datetime.date | None
    """None for the first cost, which covers all earlier history."""
    unit_cost: int


class ProductCostDetail(CurrentCost):
    history: list[CostHistoryEntry]
    """Newest first."""


class ProductListing(BaseModel):
    marketplace_id: str
    currency: str
    channel: Channel
    price: int | None
    estimated_unit_fee: int | None


class ProductDetail(ProductIdentity):
    asin: str | None
    brand: str | None
    supplier_id: UUID | None
    supplier_name: str | None
    production_days: int | None
    lead_days: int | None
    case_size: int | None
    is_discontinued: bool
    listings: list[ProductListing]
    costs: list[ProductCostDetail]


class CostUpdate(RequestModel):
    """A null `unit_cost` clears the history. A null `effective_date` corrects all history."""

    currency: Currency
    unit_cost: UnitAmount | None
    effective_date: CalendarDate | None


class ProductUpdate(RequestModel):
    """An omitted field keeps its value, and null clears it."""

    costs: Annotated[list[CostUpdate], Field(max_length=30)] | None = None
    supplier_id: UUID | None = None
    production_days: DayCount | None = None
    lead_days: DayCount | None = None
    case_size: CaseSize | None = None
    is_discontinued: bool | None = None


class ProductSalesDay(BaseModel):
    date: datetime.date
    unit_count: int
    revenue_amount: int
    refund_amount: int
    profit_amount: int
    covered_revenue_amount: int
    estimated_fee_amount: int


class ProductSalesSeries(BaseModel):
    """The days from `start_date` up to `end_date` (exclusive). Days without activity are absent."""

    currency: str
    start_date: datetime.date
    end_date: datetime.date
    days: list[ProductSalesDay]


class ProductSalesHistory(BaseModel):
    series: list[ProductSalesSeries]


class MissingCostItem(ProductIdentity):
    revenue_amount: int
    unit_count: int
    price: int | None


class MissingCosts(BaseModel):
    """Amounts cover the `day_count` days that end with the latest sale in `currency`."""

    currency: str
    day_count: int
    revenue_amount: int
    costed_revenue_amount: int
    missing_count: int
    items: list[MissingCostItem]
