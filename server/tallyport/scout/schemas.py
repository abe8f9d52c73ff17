"""Requests and responses of the Scout routes."""

import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from tallyport.api.fields import Amount, RecordId, RequestModel


class ScoutMatch(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    asin: str
    title: str
    brand: str | None
    category: str | None
    image_url: str | None


class ScoutProductSummary(ScoutMatch):
    id: int
    marketplace_id: str
    currency: str
    price: int | None
    is_buy_box_price: bool
    offer_count: int
    fba_fee: int | None
    fbm_fee: int | None
    checked_at: dt.datetime


class ScoutItemState(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    scanned_at: dt.datetime
    unit_cost: int | None
    shipping_cost: int | None
    is_favourite: bool
    starred_at: dt.datetime | None
    starred_price: int | None


class ScoutListEntry(BaseModel):
    product: ScoutProductSummary
    item: ScoutItemState


class ScoutItemList(BaseModel):
    items: list[ScoutListEntry]


class ScoutPrice(BaseModel):
    date: dt.date
    price: int


class ScoutOwnProduct(BaseModel):
    """One of the seller's SKUs with the same ASIN. `unit_count` covers the last 30 days."""

    product_id: int
    sku: str
    available: int | None
    unit_count: int


class ScoutAssumptions(BaseModel):
    """`tax_basis_points` is 0 where prices exclude tax, and null where the rate is unknown."""

    target_return_percent: int
    prices_include_tax: bool
    tax_basis_points: int | None


class ScoutProductDetail(BaseModel):
    product: ScoutProductSummary
    item: ScoutItemState | None
    price_points: list[ScoutPrice]
    own_products: list[ScoutOwnProduct]
    assumptions: ScoutAssumptions
    amazon_url: str


class ScoutLookup(BaseModel):
    """`result` is null if there are several `matches`. Look one of them up by its ASIN."""

    matches: list[ScoutMatch]
    result: ScoutProductDetail | None


class ScoutAllowance(BaseModel):
    """`remaining_scan_count` is null on a tier without a limit."""

    daily_scan_count: int
    remaining_scan_count: int | None


class ScoutItemUpdate(RequestModel):
    """Omitted fields keep their value. `is_undo` restores a star with its original price."""

    scout_product_id: RecordId
    unit_cost: Amount | None = None
    shipping_cost: Amount | None = None
    is_favourite: bool | None = None
    is_undo: bool = False


class ScoutAssumptionsUpdate(RequestModel):
    target_return_percent: Annotated[int, Field(ge=0, le=1000)]
    tax_basis_points: Annotated[int, Field(ge=0, le=10_000)] | None = None
