import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import BaseModel, Field, model_validator

from tallyport.analytics.scope import DateRange
from tallyport.api.fields import CalendarDate, Currency, MarketplaceId, SearchText
from tallyport.api.pagination import PageQuery
from tallyport.enums import Channel
from tallyport.inventory.schemas import StockRow
from tallyport.marketplaces import MARKETPLACES_BY_ID

MAX_RANGE_DAY_COUNT = 3660

GroupKey = Annotated[str, Field(max_length=500, pattern=r"^[^\x00]*$")]


class RankingDimension(StrEnum):
    PRODUCT = "product"
    BRAND = "brand"
    SUPPLIER = "supplier"
    CUSTOMER = "customer"


class ProfitChangePart(StrEnum):
    UNITS = "units"
    PRICES = "prices"
    COSTS = "costs"
    FEES = "fees"
    REFUNDS = "refunds"
    COVERAGE = "coverage"


def _validate_range(date_range: DateRange, field_name: str) -> None:
    if not 1 <= date_range.day_count <= MAX_RANGE_DAY_COUNT:
        raise ValueError(f"{field_name} must be 1 to {MAX_RANGE_DAY_COUNT} days after the start")


class MarketQuery(BaseModel):
    currency: Currency
    marketplace_id: MarketplaceId | None = None

    @model_validator(mode="after")
    def validate_marketplace(self) -> Self:
        marketplace_id = self.marketplace_id
        if marketplace_id and MARKETPLACES_BY_ID[marketplace_id].currency != self.currency:
            raise ValueError("marketplace_id does not use currency")
        return self


class RangeQuery(MarketQuery):
    start_date: CalendarDate
    end_date: CalendarDate

    @property
    def date_range(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)

    @model_validator(mode="after")
    def validate_date_range(self) -> Self:
        _validate_range(self.date_range, "end_date")
        return self


class ComparisonQuery(RangeQuery):
    comparison_start_date: CalendarDate | None = None
    comparison_end_date: CalendarDate | None = None

    @property
    def comparison_range(self) -> DateRange | None:
        if self.comparison_start_date is None or self.comparison_end_date is None:
            return None
        return DateRange(self.comparison_start_date, self.comparison_end_date)

    @model_validator(mode="after")
    def validate_comparison_range(self) -> Self:
        if self.comparison_range:
            _validate_range(self.comparison_range, "comparison_end_date")
        elif self.comparison_start_date or self.comparison_end_date:
            raise ValueError("comparison_start_date and comparison_end_date require each other")
        return self


class PeriodQuery(ComparisonQuery):
    channel: Channel | None = None
    is_comparison_partial: bool = Field(
        False, description="End the comparison's last day at the current local time of day."
    )


class RankingQuery(PeriodQuery):
    dimension: RankingDimension
    sort: Literal["revenue", "units", "profit"] = "revenue"
    direction: Literal["asc", "desc"] = "desc"
    parent_dimension: Literal["brand", "supplier"] | None = Field(
        None, description="Count only the products whose brand or supplier is `parent_key`."
    )
    parent_key: GroupKey = ""
    search: SearchText | None = Field(
        None, description="Words of a product's SKU, title or ASIN, or of a group's name."
    )

    @model_validator(mode="after")
    def validate_filters(self) -> Self:
        if self.dimension == RankingDimension.CUSTOMER and (self.parent_dimension or self.search):
            raise ValueError("parent_dimension and search do not apply to the dimension customer")
        return self


class RankingPageQuery(RankingQuery, PageQuery):
    pass


class RankingDetailQuery(PeriodQuery):
    dimension: RankingDimension
    key: GroupKey = ""


class RefundPageQuery(PeriodQuery, PageQuery):
    sort: Literal["units", "rate", "amount"] = "units"
    direction: Literal["asc", "desc"] = "desc"


class ProfitChangeQuery(PeriodQuery, PageQuery):
    comparison_start_date: CalendarDate
    comparison_end_date: CalendarDate
    part: ProfitChangePart | None = Field(None, description="Rank the SKUs by this part only.")


class ProductLabel(BaseModel):
    id: int
    sku: str
    title: str
    category: str | None
    image_url: str | None


class SalesFigures(BaseModel):
    """`profit_amount` is null when there is revenue, but none with a known cost and fees."""

    revenue_amount: int
    unit_count: int
    profit_amount: int | None
    covered_revenue_amount: int
    is_revenue_estimated: bool
    is_profit_estimated: bool


class RankingRow(BaseModel):
    """The row of the sales without a brand, supplier or buyer key has an empty `key`."""

    key: str
    name: str | None
    product: ProductLabel | None
    order_count: int | None
    current: SalesFigures
    previous: SalesFigures | None


class CustomerSummary(BaseModel):
    customer_count: int
    repeat_customer_count: int
    order_count: int
    identified_order_count: int


class RankingPage(BaseModel):
    items: list[RankingRow]
    next_cursor: str | None
    totals: SalesFigures
    customers: CustomerSummary | None


class DailySalesFigures(SalesFigures):
    date: datetime.date


class RankingDetail(BaseModel):
    """`days` omits the dates without a sale or a refund."""

    row: RankingRow
    days: list[DailySalesFigures]


class TopProduct(RankingRow):
    stock: StockRow | None


class TopProducts(BaseModel):
    items: list[TopProduct]


class RefundReasonCount(BaseModel):
    """`reason` is Amazon's code, or null for refunds without a recorded return."""

    reason: str | None
    unit_count: int


class RefundFigures(BaseModel):
    """Refunds of the units ordered in the period. `previous_rate` is taken at the same age."""

    sold_unit_count: int
    refunded_unit_count: int
    refund_amount: int
    rate: float | None
    previous_rate: float | None
    is_rising: bool
    reasons: list[RefundReasonCount]


class RefundRow(RefundFigures):
    product: ProductLabel


class RefundPage(BaseModel):
    items: list[RefundRow]
    next_cursor: str | None
    totals: RefundFigures
    rising_product_count: int


class ProfitChangeAmount(BaseModel):
    part: ProfitChangePart
    amount: int


class ProfitChangeFigures(BaseModel):
    """`parts` sum to `profit_amount` minus `previous_profit_amount`."""

    profit_amount: int
    previous_profit_amount: int
    unit_count: int
    previous_unit_count: int
    parts: list[ProfitChangeAmount]


class ProductProfitChange(ProfitChangeFigures):
    product: ProductLabel


class ProfitChangePage(BaseModel):
    items: list[ProductProfitChange]
    next_cursor: str | None
    totals: ProfitChangeFigures
