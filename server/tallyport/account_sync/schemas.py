import datetime
from uuid import UUID

from pydantic import BaseModel

from tallyport.enums import Channel, Region
from tallyport.models.accounts import Role, Tier
from tallyport.models.stores import StoreStatus


class Totals(BaseModel):
    """Additive figures of one marketplace and channel.

    Margin is `profit_amount / covered_revenue_amount`. A line is covered when its cost and its
    fees are known or estimated.
    """

    date: datetime.date
    marketplace_id: str
    currency: str
    channel: Channel
    sales_amount: int
    revenue_amount: int
    unit_count: int
    order_count: int
    refund_amount: int
    fee_amount: int
    cost_amount: int
    profit_amount: int
    covered_revenue_amount: int
    covered_refund_amount: int
    covered_fee_amount: int
    costed_revenue_amount: int
    known_fee_revenue_amount: int
    estimated_fee_amount: int
    estimated_price_line_count: int


class HourlyTotals(Totals):
    hour: int


class AccountState(BaseModel):
    user_id: UUID
    email: str
    name: str | None
    organization_id: int
    organization_name: str
    role: Role
    tier: Tier
    tier_expires_at: datetime.datetime | None


class StoreState(BaseModel):
    id: int
    region: Region
    status: StoreStatus
    last_sync_at: datetime.datetime | None
    backfill_percent: int | None


class HistoryGap(BaseModel):
    """The days from `start_date` to before `end_date`, which no import covers."""

    start_date: datetime.date
    end_date: datetime.date


class MarketplaceState(BaseModel):
    id: str
    store_id: int
    country_code: str
    currency: str
    time_zone: str
    utc_offset_minutes: int
    today: datetime.date
    history_start_date: datetime.date | None
    history_end_date: datetime.date | None
    history_gaps: list[HistoryGap]
    comparison_end_minute: int
    missing_cost_count: int


class SyncResponse(BaseModel):
    """When `is_incremental`, `daily_totals` holds only changed rows; all else is complete.

    `partial_day_totals` are the comparison days (1, 7 and 30 days and one year ago) cut after
    `comparison_end_minute`, the time of day up to which today's orders are known. `hourly_totals`
    cover today, yesterday and the comparison days of both.
    """

    server_time: datetime.datetime
    version: int
    is_incremental: bool
    account: AccountState
    stores: list[StoreState]
    marketplaces: list[MarketplaceState]
    missing_cost_count: int
    daily_totals: list[Totals]
    partial_day_totals: list[Totals]
    hourly_totals: list[HourlyTotals]


TOTAL_NAMES = tuple(name for name, field in Totals.model_fields.items() if field.annotation is int)
