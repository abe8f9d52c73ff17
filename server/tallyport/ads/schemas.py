"""Requests and responses of the ads routes. Amazon's ids are strings: they exceed 2**53."""

import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import BaseModel, Field, model_validator

from tallyport.analytics.schemas import ComparisonQuery, RangeQuery
from tallyport.api.fields import RecordId, RequestModel
from tallyport.api.pagination import PageQuery
from tallyport.enums import AdLevel, Region
from tallyport.models.ads import AdConnectionStatus, AdMatchType
from tallyport.stores.schemas import UrlText

AmazonAdId = Annotated[str, Field(pattern=r"^[!-~]{1,200}$")]


class ConnectAdsRequest(RequestModel):
    store_id: RecordId
    return_url: UrlText


class AdConnectionState(BaseModel):
    store_id: int
    region: Region
    store_name: str | None
    status: AdConnectionStatus | None
    """None if the store has no ads connection."""
    marketplace_ids: list[str]
    """The marketplaces with an advertising profile."""
    last_sync_at: datetime.datetime | None
    reauthorization_due_at: datetime.datetime | None


class AdConnectionList(BaseModel):
    connections: list[AdConnectionState]
    can_connect: bool
    """False if the server has no Ads application."""


class AdParentQuery(BaseModel):
    campaign_id: AmazonAdId | None = None
    keyword_id: AmazonAdId | None = None

    @model_validator(mode="after")
    def validate_parent(self) -> Self:
        if self.keyword_id and not self.campaign_id:
            raise ValueError("keyword_id requires campaign_id")
        return self


class AdSummaryQuery(ComparisonQuery, AdParentQuery):
    pass


class AdSortKey(StrEnum):
    SPEND = "spend"
    SALES = "sales"
    ACOS = "acos"
    CLICKS = "clicks"


class AdRowQuery(RangeQuery, AdParentQuery):
    level: AdLevel
    is_wasted: bool = Field(False, description="Keep only the rows with spend and no sales.")
    sort: AdSortKey = AdSortKey.SPEND
    direction: Literal["asc", "desc"] = "desc"


class AdRowPageQuery(AdRowQuery, PageQuery):
    pass


class AdFigures(BaseModel):
    """A metric is None where Amazon reported no value."""

    spend_amount: int | None
    sales_amount: int | None
    click_count: int | None
    impression_count: int | None


class AdDay(AdFigures):
    date: datetime.date


class SpendShareOperands(BaseModel):
    spend_amount: int
    store_sales_amount: int


class AdPeriod(BaseModel):
    start_date: datetime.date
    end_date: datetime.date
    totals: AdFigures
    days: list[AdDay]
    spend_share: float | None
    """Spend divided by all sales, over the days that the order history also covers."""
    spend_share_operands: SpendShareOperands | None


class AdComparison(BaseModel):
    """Two periods with equally many complete days, because ads have no hourly figures."""

    current: AdPeriod
    previous: AdPeriod


class AdSubject(BaseModel):
    """The campaign, or the keyword, that a summary is limited to."""

    campaign_name: str
    is_automatic: bool
    keyword_text: str | None
    match_type: AdMatchType | None


class WastedSpend(BaseModel):
    term_count: int
    spend_amount: int
    click_count: int


class AdSummary(BaseModel):
    subject: AdSubject | None
    period: AdPeriod | None
    """The part of the requested range that has been imported. None if there is no such part."""
    comparison: AdComparison | None
    break_even_acos: float | None
    """The store's margin before ads. None while no sale has a known profit."""
    wasted_spend: WastedSpend | None


class AdRow(AdFigures):
    campaign_id: str
    keyword_id: str | None
    name: str
    """The campaign's name, the keyword's text or the search term."""
    campaign_name: str
    is_automatic: bool
    match_type: AdMatchType | None


class AdRowPage(BaseModel):
    items: list[AdRow]
    next_cursor: str | None
    covered_start_date: datetime.date | None
    """The first imported date of the level. None before its first report."""
