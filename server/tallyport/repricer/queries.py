"""Reads the overview, the listings and the log."""

from datetime import date, datetime
from operator import attrgetter
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session

from tallyport.analytics.schemas import ProductLabel
from tallyport.api.fields import Amount, CalendarDate, MarketplaceId, RecordId
from tallyport.api.pagination import CursorText, build_page_statement, split_page
from tallyport.auth.access import Caller
from tallyport.models.products import Listing, Product
from tallyport.models.repricer import PriceChange, Strategy
from tallyport.models.sql import build_search_conditions
from tallyport.repricer.schemas import (
    ListingPricing,
    PriceChangeEntry,
    PriceChangeQuery,
    PriceLogEntry,
    PriceLogPage,
    RepricerListing,
    RepricerListingPage,
    RepricerListingQuery,
    RepricerOverview,
    StrategySummary,
)
from tallyport.repricer.state import (
    count_repriced_products,
    get_product_limit,
    is_paused,
    load_repricer_state,
)

_RECENT_CHANGE_COUNT = 20
_SORT_TEXT_LENGTH = 100
"""Keeps a cursor short, however long the title is."""
_TEXT_KEY_TYPE: TypeAdapter[Any] = TypeAdapter(tuple[CursorText, RecordId, MarketplaceId])
_AMOUNT_KEY_TYPE: TypeAdapter[Any] = TypeAdapter(tuple[Amount, RecordId, MarketplaceId])
_LISTING_SORTS: dict[str, tuple[ColumnElement[Any], TypeAdapter[Any]]] = {
    "title": (func.lower(func.substr(Product.title, 1, _SORT_TEXT_LENGTH)), _TEXT_KEY_TYPE),
    "price": (func.coalesce(Listing.price, 0), _AMOUNT_KEY_TYPE),
    "min_price": (func.coalesce(Listing.min_price, 0), _AMOUNT_KEY_TYPE),
    "strategy": (func.lower(func.coalesce(Strategy.name, "")), _TEXT_KEY_TYPE),
}
_CHANGE_KEY_TYPE: TypeAdapter[tuple[date, int]] = TypeAdapter(tuple[CalendarDate, RecordId])
_STATUS_CONDITIONS = {
    "on": Listing.is_repricing_on.is_(True),
    "off": Listing.is_repricing_on.is_(False),
    "at_min": Listing.is_repricing_on.is_(True) & (Listing.price <= Listing.min_price),
    "failing": Listing.repricing_failure.is_not(None),
}


def load_overview(session: Session, caller: Caller) -> RepricerOverview:
    failing_product_id = case((_STATUS_CONDITIONS["failing"], Listing.product_id))
    failing_product_count, last_checked_at = session.execute(
        select(
            func.count(failing_product_id.distinct()), func.max(Listing.repricing_tick_at)
        ).where(Listing.organization_id == caller.organization_id)
    ).one()
    return RepricerOverview(
        state=load_repricer_state(session, caller.organization_id, caller.now),
        is_paused=is_paused(session, caller.organization_id),
        repriced_product_count=count_repriced_products(session, caller.organization_id),
        product_limit=get_product_limit(caller.tier),
        failing_product_count=failing_product_count,
        last_checked_at=last_checked_at,
    )


def load_listing_page(
    session: Session, organization_id: int, query: RepricerListingQuery
) -> RepricerListingPage:
    sort_value, sort_key_type = _LISTING_SORTS[query.sort]
    sort_columns = (sort_value, Product.id, Listing.marketplace_id)
    searched_columns = (Product.sku, Product.title, Product.asin, Strategy.name)
    statement = (
        select(Listing, Product, Strategy, sort_value.label("sort_value"))
        .join(Product, Product.id == Listing.product_id)
        .outerjoin(Strategy, Strategy.id == Listing.strategy_id)
        .where(Listing.organization_id == organization_id)
        .where(*build_search_conditions(query.search, *searched_columns))
    )
    if query.marketplace_id is not None:
        statement = statement.where(Listing.marketplace_id == query.marketplace_id)
    if query.status is not None:
        statement = statement.where(_STATUS_CONDITIONS[query.status])
    statement = build_page_statement(
        statement,
        sort_columns,
        sort_key_type,
        query.cursor,
        query.limit,
        is_descending=query.direction == "desc",
    )
    get_sort_key = attrgetter("sort_value", "Product.id", "Listing.marketplace_id")
    rows, next_cursor = split_page(session.execute(statement).all(), query.limit, get_sort_key)
    items = [_build_listing(listing, product, strategy) for listing, product, strategy, _ in rows]
    return RepricerListingPage(items=items, next_cursor=next_cursor)


def load_listing_pricing(session: Session, listing: Listing, now: datetime) -> ListingPricing:
    product = session.get_one(Product, listing.product_id)
    strategy = session.get(Strategy, listing.strategy_id) if listing.strategy_id else None
    changes = session.scalars(
        select(PriceChange)
        .filter_by(product_id=listing.product_id, marketplace_id=listing.marketplace_id)
        .order_by(PriceChange.tick_at.desc())
        .limit(_RECENT_CHANGE_COUNT)
    )
    return ListingPricing(
        **dict(_build_listing(listing, product, strategy)),
        changes=[PriceChangeEntry.model_validate(change) for change in changes],
        state=load_repricer_state(session, listing.organization_id, now),
    )


def load_log_page(session: Session, organization_id: int, query: PriceChangeQuery) -> PriceLogPage:
    sort_columns = (PriceChange.local_date, PriceChange.id)
    statement = (
        select(PriceChange, Product)
        .join(Product, Product.id == PriceChange.product_id)
        .where(PriceChange.organization_id == organization_id)
    )
    if query.marketplace_id is not None:
        statement = statement.where(PriceChange.marketplace_id == query.marketplace_id)
    if query.start_date is not None:
        statement = statement.where(PriceChange.local_date >= query.start_date)
    if query.end_date is not None:
        statement = statement.where(PriceChange.local_date < query.end_date)
    if query.result is not None:
        statement = statement.where(PriceChange.result == query.result)
    statement = build_page_statement(
        statement,
        sort_columns,
        _CHANGE_KEY_TYPE,
        query.cursor,
        query.limit,
        is_descending=query.direction == "desc",
    )
    get_sort_key = attrgetter("PriceChange.local_date", "PriceChange.id")
    rows, next_cursor = split_page(session.execute(statement).all(), query.limit, get_sort_key)
    items = [
        PriceLogEntry(
            **dict(PriceChangeEntry.model_validate(change)), product=_build_label(product)
        )
        for change, product in rows
    ]
    return PriceLogPage(items=items, next_cursor=next_cursor)


def _build_label(product: Product) -> ProductLabel:
    return ProductLabel.model_validate(product, from_attributes=True)


def _build_listing(
    listing: Listing, product: Product, strategy: Strategy | None
) -> RepricerListing:
    return RepricerListing(
        product=_build_label(product),
        marketplace_id=listing.marketplace_id,
        currency=listing.currency,
        price=listing.price,
        min_price=listing.min_price,
        max_price=listing.max_price,
        strategy=StrategySummary.model_validate(strategy) if strategy else None,
        is_on=listing.is_repricing_on,
        failure=listing.repricing_failure,
    )
