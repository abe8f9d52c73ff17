"""Builds the response of `GET /sync` from one database snapshot."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tallyport.account_sync.history import find_history_end
from tallyport.account_sync.intraday import load_intraday_totals
from tallyport.account_sync.missing_costs import get_missing_cost_counts
from tallyport.account_sync.schemas import (
    AccountState,
    HistoryGap,
    HourlyTotals,
    MarketplaceState,
    StoreState,
    SyncResponse,
    Totals,
)
from tallyport.auth.access import Caller
from tallyport.marketplaces import MARKETPLACES, MARKETPLACES_BY_ID
from tallyport.models.accounts import Organization, User
from tallyport.models.sql import get_table
from tallyport.models.stores import (
    DateRange,
    Store,
    StoreMarketplace,
    StoreStatus,
    load_history_gaps,
)
from tallyport.models.totals import DailyTotal

# Building a statement takes longer than running it, and clients send this request most often.
_STORES = select(Store).filter_by(organization_id=bindparam("organization_id")).order_by(Store.id)
_MARKETPLACES = select(StoreMarketplace).filter_by(organization_id=bindparam("organization_id"))
_USER_NAME = select(User.name).filter_by(id=bindparam("user_id"))
_DAILY_TOTALS = select(*(get_table(DailyTotal).c[name] for name in Totals.model_fields)).where(
    DailyTotal.organization_id == bindparam("organization_id"),
    DailyTotal.version > bindparam("since_version"),
)


def build_snapshot(session: Session, caller: Caller, since_version: int | None) -> SyncResponse:
    organization = session.get_one(Organization, caller.organization_id)
    if since_version is not None and not (
        organization.totals_reset_version <= since_version <= organization.data_version
    ):
        since_version = None
    missing_costs = get_missing_cost_counts(
        session, caller.services.cache, organization, caller.now.date()
    )
    stores = session.scalars(_STORES, {"organization_id": organization.id}).all()
    statuses = {store.id: store.status for store in stores}
    gaps = load_history_gaps(session, organization.id)
    marketplaces = [
        _build_marketplace_state(
            row,
            statuses[row.store_id],
            gaps.get(row.marketplace_id, []),
            missing_costs.counts_by_marketplace_id[row.marketplace_id],
            caller.now,
        )
        for row in _load_marketplaces(session, organization.id)
    ]
    partial_day_totals: list[Totals] = []
    hourly_totals: list[HourlyTotals] = []
    for state in marketplaces:
        partial_rows, hourly_rows = load_intraday_totals(
            session,
            caller.services.cache,
            organization.id,
            MARKETPLACES_BY_ID[state.id],
            caller.now,
            state.comparison_end_minute,
        )
        partial_day_totals.extend(partial_rows)
        hourly_totals.extend(hourly_rows)
    return SyncResponse(
        server_time=caller.now,
        version=organization.data_version,
        is_incremental=since_version is not None,
        account=_build_account_state(session, caller, organization),
        stores=[StoreState.model_validate(store, from_attributes=True) for store in stores],
        marketplaces=marketplaces,
        missing_cost_count=missing_costs.product_count,
        daily_totals=_load_daily_totals(session, organization.id, since_version),
        partial_day_totals=partial_day_totals,
        hourly_totals=hourly_totals,
    )


def _build_account_state(
    session: Session, caller: Caller, organization: Organization
) -> AccountState:
    is_subscribed = caller.tier != organization.granted_tier
    return AccountState(
        user_id=caller.user_id,
        email=caller.email,
        name=session.connection().scalar(_USER_NAME, {"user_id": caller.user_id}),
        organization_id=organization.id,
        organization_name=organization.name,
        role=caller.role,
        tier=caller.tier,
        tier_expires_at=organization.tier_expires_at if is_subscribed else None,
    )


def _load_marketplaces(session: Session, organization_id: int) -> list[StoreMarketplace]:
    rows = session.scalars(_MARKETPLACES, {"organization_id": organization_id})
    return sorted(rows, key=lambda row: MARKETPLACES.index(MARKETPLACES_BY_ID[row.marketplace_id]))


def _build_marketplace_state(
    row: StoreMarketplace,
    status: StoreStatus,
    gaps: list[DateRange],
    missing_cost_count: int,
    now: datetime,
) -> MarketplaceState:
    marketplace = MARKETPLACES_BY_ID[row.marketplace_id]
    utc_offset = now.astimezone(marketplace.time_zone).utcoffset() or timedelta()
    history_end = find_history_end(row, status, now)
    return MarketplaceState(
        id=marketplace.id,
        store_id=row.store_id,
        country_code=marketplace.country_code,
        currency=marketplace.currency,
        time_zone=marketplace.time_zone_name,
        utc_offset_minutes=utc_offset // timedelta(minutes=1),
        today=marketplace.get_local_date(now),
        history_start_date=row.history_start_date,
        history_end_date=history_end.last_date,
        history_gaps=[HistoryGap(start_date=start, end_date=end) for start, end in gaps],
        comparison_end_minute=history_end.comparison_end_minute,
        missing_cost_count=missing_cost_count,
    )


def _load_daily_totals(
    session: Session, organization_id: int, since_version: int | None
) -> list[Totals]:
    parameters = {
        "organization_id": organization_id,
        "since_version": -1 if since_version is None else since_version,
    }
    names = tuple(Totals.model_fields)
    result = session.connection().execute(_DAILY_TOTALS, parameters)
    rows = [Totals(**dict(zip(names, row, strict=True))) for row in result]
    return sorted(rows, key=lambda row: (row.date, row.marketplace_id, row.channel))
