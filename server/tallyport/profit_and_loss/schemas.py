import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from tallyport.api.fields import Amount, CalendarDate, MarketplaceId, Name, RequestModel

ExpenseAmount = Annotated[Amount, Field(ge=1)]


class StatementLineName(StrEnum):
    """The lines in display order."""

    REVENUE = "revenue"
    REFUNDS = "refunds"
    REFERRAL_FEES = "referral_fees"
    FULFILLMENT_FEES = "fulfillment_fees"
    OTHER_ORDER_FEES = "other_order_fees"
    ESTIMATED_FEES = "estimated_fees"
    PRODUCT_COSTS = "product_costs"
    UNCOVERED_SALES = "uncovered_sales"
    """Takes out the revenue, fees and refunds of the lines whose cost or fees are unknown."""
    ADVERTISING = "advertising"
    STORAGE_FEES = "storage_fees"
    SUBSCRIPTION_FEES = "subscription_fees"
    OTHER_ACCOUNT_FEES = "other_account_fees"
    REIMBURSEMENTS = "reimbursements"
    RETURNED_STOCK = "returned_stock"
    EXPENSES = "expenses"


class StatementLine(BaseModel):
    """Income is positive and spending is negative."""

    name: StatementLineName
    amount: int


class OtherCurrencyLine(StatementLine):
    """An account amount in a currency that no marketplace of its store uses."""

    currency: str


class ProfitStatement(BaseModel):
    """`order_lines` sum to `profit_amount`. Adding `account_lines` gives `net_profit_amount`.

    Both amounts are null when there is revenue, but none with a known cost and fees, and when
    every day is unknown. Days outside the order history are unknown and count in no line.
    """

    start_date: datetime.date
    end_date: datetime.date
    order_lines: list[StatementLine]
    account_lines: list[StatementLine]
    other_currency_lines: list[OtherCurrencyLine] = Field([], description="Not in net profit.")
    revenue_amount: int
    covered_revenue_amount: int
    costed_revenue_amount: int
    profit_amount: int | None
    net_profit_amount: int | None
    is_estimated: bool
    unknown_day_count: int


class ProfitAndLoss(BaseModel):
    currency: str
    months: list[ProfitStatement]
    total: ProfitStatement


class ExpenseCreation(RequestModel):
    id: UUID
    marketplace_id: MarketplaceId
    name: Name
    amount: ExpenseAmount
    is_monthly: bool
    first_date: CalendarDate
    last_date: CalendarDate | None = None


class ExpenseUpdate(RequestModel):
    """An omitted field keeps its value. Only `last_date` can be set to null."""

    name: Name | None = None
    amount: ExpenseAmount | None = None
    is_monthly: bool | None = None
    first_date: CalendarDate | None = None
    last_date: CalendarDate | None = None


class ExpenseDetail(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    marketplace_id: str
    currency: str
    name: str
    amount: int
    is_monthly: bool
    first_date: datetime.date
    last_date: datetime.date | None


class ExpenseList(BaseModel):
    items: list[ExpenseDetail]
