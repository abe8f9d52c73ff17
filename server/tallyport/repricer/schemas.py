import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from tallyport.analytics.schemas import ProductLabel
from tallyport.api.fields import (
    CalendarDate,
    Currency,
    MarketplaceId,
    Name,
    RecordId,
    RequestModel,
    SearchText,
)
from tallyport.api.pagination import PageQuery
from tallyport.models.repricer import PriceChangeResult, PriceLimit, RepricingFailure, StrategyType
from tallyport.products.limits import MAX_UNIT_AMOUNT, UnitAmount
from tallyport.repricer.decision import HoldReason, PriceTarget
from tallyport.repricer.state import RepricerState

MAX_SELECTION_LENGTH = 5_000

_PriceParameter = Annotated[int, Field(ge=1, le=MAX_UNIT_AMOUNT)]


class _RecordModel(BaseModel):
    model_config = ConfigDict(from_attributes=True)


class StrategyCreation(RequestModel):
    """`beat_lowest` needs `beat_by` and `currency`. The other types ignore them."""

    id: UUID
    name: Name
    type: StrategyType
    beat_by: UnitAmount = 0
    currency: Currency | None = None
    excludes_fbm: bool = False


class StrategyUpdate(RequestModel):
    name: Name | None = None
    type: StrategyType | None = None
    beat_by: UnitAmount | None = None
    currency: Currency | None = None
    excludes_fbm: bool | None = None


class StrategySummary(_RecordModel):
    id: UUID
    name: str
    type: StrategyType
    beat_by: int
    currency: str | None
    excludes_fbm: bool


class StrategyDetail(StrategySummary):
    product_count: int
    repriced_product_count: int


class StrategyList(BaseModel):
    items: list[StrategyDetail]


class RepricerOverview(BaseModel):
    state: RepricerState
    is_paused: bool
    repriced_product_count: int
    product_limit: int | None
    failing_product_count: int
    last_checked_at: datetime.datetime | None


class RepricerPause(RequestModel):
    is_paused: bool


class ListingKey(RequestModel):
    product_id: RecordId
    marketplace_id: MarketplaceId


class _ListingSelection(RequestModel):
    listings: list[ListingKey] = Field(min_length=1, max_length=MAX_SELECTION_LENGTH)


class RepricingToggle(_ListingSelection):
    is_on: bool


class StrategyAssignment(_ListingSelection):
    strategy_id: UUID | None


class LimitPreviewQuery(_ListingSelection):
    """The percents apply to each listing's current price."""

    percent_below: int = Field(ge=0, le=90)
    percent_above: int = Field(ge=0, le=500)
    replaces_limits: bool = False
    """False keeps every limit that is already set."""


class ProposedLimits(BaseModel):
    product_id: int
    marketplace_id: str
    price: int
    min_price: int
    max_price: int
    profit_at_min: int | None


class LimitPreview(BaseModel):
    """The counts are of the selected listings that `items` leaves out."""

    items: list[ProposedLimits]
    kept_count: int
    unpriced_count: int
    conflict_count: int
    """Listings whose one kept limit would put the min price above the max price."""


class ListingLimits(ListingKey):
    min_price: UnitAmount
    max_price: UnitAmount


class LimitAssignment(RequestModel):
    listings: list[ListingLimits] = Field(min_length=1, max_length=MAX_SELECTION_LENGTH)


class ListingPricingUpdate(RequestModel):
    """An omitted field stays, and null clears it."""

    min_price: UnitAmount | None = None
    max_price: UnitAmount | None = None
    strategy_id: UUID | None = None


class _MarketPageQuery(RequestModel, PageQuery):
    marketplace_id: MarketplaceId | None = None


class RepricerListingQuery(_MarketPageQuery):
    search: SearchText | None = None
    status: Literal["on", "off", "at_min", "failing"] | None = None
    sort: Literal["title", "price", "min_price", "strategy"] = "title"
    direction: Literal["asc", "desc"] = "asc"


class RepricerListing(BaseModel):
    product: ProductLabel
    marketplace_id: str
    currency: str
    price: int | None
    min_price: int | None
    max_price: int | None
    strategy: StrategySummary | None
    is_on: bool
    failure: RepricingFailure | None


class RepricerListingPage(BaseModel):
    items: list[RepricerListing]
    next_cursor: str | None


class PriceChangeQuery(_MarketPageQuery):
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    result: PriceChangeResult | None = None
    direction: Literal["asc", "desc"] = "desc"


class PriceChangeEntry(_RecordModel):
    id: int
    marketplace_id: str
    currency: str
    created_at: datetime.datetime
    local_date: datetime.date
    result: PriceChangeResult
    is_pending: bool
    old_price: int | None
    new_price: int | None
    strategy_type: StrategyType | None
    competitor_amount: int | None
    beat_by: int
    own_shipping_amount: int
    clamped_to: PriceLimit | None
    failure: RepricingFailure | None
    amazon_message: str | None


class PriceLogEntry(PriceChangeEntry):
    product: ProductLabel


class PriceLogPage(BaseModel):
    items: list[PriceLogEntry]
    next_cursor: str | None


class ListingPricing(RepricerListing):
    state: RepricerState
    changes: list[PriceChangeEntry]
    """The latest 20, newest first."""


class PricePreviewQuery(RequestModel):
    strategy_id: UUID | None = None
    min_price: _PriceParameter | None = None
    max_price: _PriceParameter | None = None


class MarketOffer(_RecordModel):
    price_amount: int
    shipping_amount: int
    landed_amount: int
    is_fba: bool
    is_own: bool
    is_buy_box_winner: bool


class PricePreview(BaseModel):
    """With a strategy and valid limits, either `target` or `hold_reason` is set."""

    current_price: int
    offers: list[MarketOffer]
    target: PriceTarget | None
    hold_reason: HoldReason | None
    profit_at_min: int | None
    profit_at_max: int | None
    has_cost: bool
