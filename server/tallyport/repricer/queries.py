"""Reads the overview, the listings and the log."""

from datetime import date, datetime

from pydantic import TypeAdapter
from sqlalchemy import case, func, or_, select, tuple_
from sqlalchemy.orm import Session

from tallyport.analytics.schemas import ProductLabel
from tallyport.api.fields import CalendarDate, MarketplaceId, RecordId, SearchText
from tallyport.api.pagination import decode_cursor, encode_cursor
from tallyport.auth.access import Caller
from tallyport.models.products import Listing, Product
from tallyport.models.repricer import PriceChange, Strategy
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
_LISTING_KEY_TYPE: TypeAdapter[tuple[str, int, str]] = TypeAdapter(
    tuple[SearchText, RecordId, MarketplaceId]
)
_CHANGE_KEY_TYPE: TypeAdapter[tuple[date, int]] = TypeAdapter(tuple[CalendarDate, RecordId])
_STATUS_CONDITIONS = {
    "on": Listing.is_repricing_on.is_(True),
    "off": Listing.is_repricing_on.is_(False),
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
    sort_columns = (Product.sku, Product.id, Listing.marketplace_id)
    statement = (
        select(Listing, Product, Strategy)
        .join(Product, Product.id == Listing.product_id)
        .outerjoin(Strategy, Strategy.id == Listing.strategy_id)
        .where(Listing.organization_id == organization_id)
        .order_by(*sort_columns)
        .limit(query.limit + 1)
    )
    for word in (query.search or "").split():
        columns = (Product.sku, Product.title, Product.asin, Strategy.name)
        statement = statement.where(
            or_(*(column.icontains(word, autoescape=True) for column in columns))
        )
    if query.marketplace_id is not None:
        statement = statement.where(Listing.marketplace_id == query.marketplace_id)
    if query.status is not None:
        statement = statement.where(_STATUS_CONDITIONS[query.status])
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, _LISTING_KEY_TYPE)
        statement = statement.where(tuple_(*sort_columns) > sort_key)
    rows = session.execute(statement).all()
    items = [_build_listing(*row) for row in rows[: query.limit]]
    if len(rows) <= query.limit:
        return RepricerListingPage(items=items, next_cursor=None)
    last = items[-1]
    next_cursor = encode_cursor((last.product.sku, last.product.id, last.marketplace_id))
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
    statement = (
        select(PriceChange, Product)
        .join(Product, Product.id == PriceChange.product_id)
        .where(PriceChange.organization_id == organization_id)
        .order_by(PriceChange.local_date.desc(), PriceChange.id.desc())
        .limit(query.limit + 1)
    )
    if query.marketplace_id is not None:
        statement = statement.where(PriceChange.marketplace_id == query.marketplace_id)
    if query.start_date is not None:
        statement = statement.where(PriceChange.local_date >= query.start_date)
    if query.end_date is not None:
        statement = statement.where(PriceChange.local_date < query.end_date)
    if query.result is not None:
        statement = statement.where(PriceChange.result == query.result)
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, _CHANGE_KEY_TYPE)
        statement = statement.where(tuple_(PriceChange.local_date, PriceChange.id) < sort_key)
    rows = session.execute(statement).all()
    items = [
        PriceLogEntry(
            **dict(PriceChangeEntry.model_validate(change)), product=_build_label(product)
        )
        for change, product in rows[: query.limit]
    ]
    has_next_page = len(rows) > query.limit
    next_cursor = encode_cursor((items[-1].local_date, items[-1].id)) if has_next_page else None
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
