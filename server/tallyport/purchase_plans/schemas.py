"""Request and response bodies of the restock and purchase plan routes."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from tallyport.api.fields import (
    Amount,
    CalendarDate,
    Currency,
    MarketplaceId,
    RecordId,
    RequestModel,
)
from tallyport.api.pagination import PageQuery
from tallyport.inventory.schemas import StockIdentity
from tallyport.models.suppliers import PurchasePlanStatus
from tallyport.products.limits import CaseSize, UnitAmount
from tallyport.purchase_plans.budget import OmissionReason

# With `MAX_UNIT_AMOUNT`, these limits keep a plan's total within a 64-bit integer.
MAX_LINE_COUNT = 8000
MAX_QUANTITY = 1_000_000
MAX_BATCH_PLAN_COUNT = 2000

PoolId = Annotated[str, Field(pattern=r"^\w{1,40}$")]
Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY, strict=True)]


class RestockCriteria(BaseModel):
    marketplace_id: MarketplaceId | None = None
    supplier_id: UUID | None = None
    currency: Currency | None = Field(None, description="Default: the first of `currencies`.")
    budget_amount: Amount | None = None


class RestockSort(StrEnum):
    URGENCY = "urgency"
    TITLE = "title"
    QUANTITY = "quantity"
    CASES = "cases"
    UNIT_COST = "unit_cost"
    TOTAL = "total"


class RestockQuery(RestockCriteria, PageQuery):
    sort: RestockSort = Field(RestockSort.URGENCY, description="The order within each plan.")
    direction: Literal["asc", "desc"] = "asc"


class SuggestedLine(StockIdentity):
    supplier_id: UUID | None
    quantity: int
    case_size: int | None
    unit_cost: int | None
    unit_profit: int | None = Field(description="Computed only for a request with a budget.")
    available: int
    days_left: int
    is_at_risk: bool
    omission_reason: OmissionReason | None = Field(description="Set if the budget omits the line.")


class SuggestedPlan(BaseModel):
    supplier_id: UUID | None
    supplier_name: str | None
    has_draft: bool
    line_count: int
    total_amount: int
    missing_cost_count: int


class RestockSuggestions(BaseModel):
    items: list[SuggestedLine] = Field(description="In the order of `plans`, then omitted lines.")
    next_cursor: str | None
    currencies: list[str] = Field(description="Those with suggestions, most SKUs first.")
    currency: str | None
    budget_amount: int | None
    total_amount: int
    missing_cost_count: int
    protected_profit_amount: int | None
    has_unknown_profit: bool = Field(description="Whether a planned line has no `unit_profit`.")
    plans: list[SuggestedPlan]
    omitted_count: int


class PlanLineCreation(RequestModel):
    product_id: RecordId
    pool: PoolId
    quantity: Quantity = Field(description="Rounded up to whole cases.")


class PlanTarget(RequestModel):
    id: UUID = Field(description="Unused if the supplier already has a draft in the currency.")
    supplier_id: UUID | None
    should_replace_lines: bool = Field(False, description="Removes that draft's other lines.")


class PlanCreation(PlanTarget):
    currency: Currency
    lines: list[PlanLineCreation] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class PlanBatchCreation(RequestModel):
    plans: list[PlanCreation] = Field(min_length=1, max_length=MAX_BATCH_PLAN_COUNT)


class SuggestedPlansCreation(RequestModel, RestockCriteria):
    plans: list[PlanTarget] = Field(min_length=1, max_length=MAX_BATCH_PLAN_COUNT)


class CreatedPlans(BaseModel):
    plan_ids: list[UUID]


class PlanLineUpdate(RequestModel):
    """An omitted field keeps its value. `case_size` is stored on the product."""

    quantity: Quantity | None = None
    unit_cost: UnitAmount | None = None
    case_size: CaseSize | None = None


class PlanUpdate(RequestModel):
    """An omitted field keeps its value."""

    status: Literal["draft", "ordered", "shipped", "canceled"] | None = None
    supplier_id: UUID | None = None
    expected_arrival_date: CalendarDate | None = None


class PlanReceipt(RequestModel):
    received_on: CalendarDate
    cost_product_ids: list[RecordId] = Field(
        max_length=MAX_LINE_COUNT,
        description="The products whose line cost becomes their cost from `received_on`.",
    )


class PlanSort(StrEnum):
    DATE = "date"
    SUPPLIER = "supplier"
    STATUS = "status"
    UNITS = "units"
    TOTAL = "total"


class PlanListQuery(PageQuery):
    is_open: bool = True
    supplier_id: UUID | None = None
    product_id: RecordId | None = None
    pool: PoolId | None = Field(None, description="Narrows `product_id` to one pool.")
    sort: PlanSort = PlanSort.DATE
    direction: Literal["asc", "desc"] = "asc"


class PlanSummary(BaseModel):
    id: UUID
    supplier_id: UUID | None
    supplier_name: str | None
    currency: str
    status: PurchasePlanStatus
    created_on: date
    ordered_on: date | None
    expected_arrival_date: date | None
    received_on: date | None
    is_overdue: bool
    promised_days: int | None
    actual_days: int | None
    line_count: int
    unit_count: int
    total_amount: int = Field(description="Of the lines that have a cost.")
    missing_cost_count: int


class PlanPage(BaseModel):
    items: list[PlanSummary]
    next_cursor: str | None


class PlanLine(StockIdentity):
    upc: str | None
    quantity: int
    case_size: int | None
    unit_cost: int | None
    current_unit_cost: int | None = Field(description="The product's latest cost.")


class PlanDetail(PlanSummary):
    today: date
    restock_days: int | None = Field(description="The longest production plus lead days.")
    lines: list[PlanLine]


class DeliveryRecord(BaseModel):
    """Covers a supplier's latest received plans that had promised days."""

    plan_count: int
    on_time_count: int
    average_promised_days: float | None
    average_actual_days: float | None
