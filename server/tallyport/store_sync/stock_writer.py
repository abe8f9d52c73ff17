"""Stores stock levels per inventory pool, and opens and closes stock-out periods."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.orm import Session

from tallyport.amazon.records import ListingRecord, StockRecord
from tallyport.enums import Channel
from tallyport.marketplaces import FBM_POOL, Marketplace, get_inventory_pool
from tallyport.models.inventory import RemovedStock, StockLevel, StockoutPeriod
from tallyport.models.products import Listing, Product
from tallyport.models.sql import build_upsert
from tallyport.models.stores import Store
from tallyport.store_sync.product_writer import add_listings, add_products

_BATCH_LENGTH = 5_000
MIN_STALE_LEVEL_AGE = timedelta(hours=6)
"""Spans several reads, so a level stays if only one read or one marketplace omits it."""

_StockKey = tuple[int, str]
"""A product id and a pool."""


def write_stock_levels(
    session: Session,
    store: Store,
    marketplace: Marketplace,
    levels: Sequence[StockRecord],
    taken_at: datetime,
) -> int:
    """Apply a complete read of `levels`, and return how many were not older than the stored ones.

    A SKU that `levels` omits keeps its stock.
    """
    return sum(
        _write_batch(session, store, marketplace, levels[start : start + _BATCH_LENGTH], taken_at)
        for start in range(0, len(levels), _BATCH_LENGTH)
    )


def remove_stale_fbm_levels(
    session: Session,
    store: Store,
    marketplace: Marketplace,
    listings: Sequence[ListingRecord],
    taken_at: datetime,
) -> None:
    """Remove the FBM stock and end the FBM stock-out of each SKU that is now sold only as FBA.

    `listings` is a whole All Listings report, which gives no quantity for such a SKU.
    """
    fba_only_skus = {listing.sku for listing in listings} - {
        listing.sku for listing in listings if listing.channel is not Channel.FBA
    }
    candidates = (
        select(Product.id, Product.sku)
        .join(StockLevel, StockLevel.product_id == Product.id)
        .where(
            Product.store_id == store.id,
            StockLevel.pool == FBM_POOL,
            StockLevel.taken_at <= taken_at - MIN_STALE_LEVEL_AGE,
            ~exists().where(Listing.product_id == Product.id, Listing.channel == Channel.FBM),
        )
    )
    product_ids = [id_ for id_, sku in session.execute(candidates) if sku in fba_only_skus]
    remove_stock_levels(session, store, product_ids, FBM_POOL, marketplace.get_local_date(taken_at))


def remove_stock_levels(
    session: Session, store: Store, product_ids: Iterable[int], pool: str, local_date: date
) -> None:
    """Make the stock of `product_ids` in `pool` unknown, and end their stock-outs."""
    for product_id in product_ids:
        key = {"product_id": product_id, "pool": pool}
        session.execute(delete(StockLevel).filter_by(**key))
        if period := session.scalar(select(StockoutPeriod).filter_by(**key, end_date=None)):
            _close_period(session, period, local_date)
        # A SKU that no report had was deleted on an unknown date, so its losses are unknown too.
        was_reported = exists().where(
            Listing.product_id == product_id, Listing.price_read_at.is_not(None)
        )
        if session.scalar(select(was_reported)):
            session.merge(
                RemovedStock(**key, organization_id=store.organization_id, removed_on=local_date)
            )


def _write_batch(
    session: Session,
    store: Store,
    marketplace: Marketplace,
    levels: Sequence[StockRecord],
    taken_at: datetime,
) -> int:
    product_ids = add_products(session, store, [ListingRecord(level.sku) for level in levels])
    add_listings(
        session, store, marketplace, {product_ids[level.sku]: level.channel for level in levels}
    )
    levels_by_key = {
        (product_ids[level.sku], get_inventory_pool(marketplace.id, level.channel)): level
        for level in levels
    }
    newer_keys = select(StockLevel.product_id, StockLevel.pool).where(
        StockLevel.product_id.in_(product_ids.values()), StockLevel.taken_at > taken_at
    )
    for product_id, pool in session.execute(newer_keys):
        levels_by_key.pop((product_id, pool), None)
    if levels_by_key:
        _upsert_levels(session, store, levels_by_key, taken_at)
        _update_stockout_periods(
            session, store, levels_by_key, marketplace.get_local_date(taken_at)
        )
    return len(levels_by_key)


def _upsert_levels(
    session: Session, store: Store, levels_by_key: dict[_StockKey, StockRecord], taken_at: datetime
) -> None:
    upsert = build_upsert(session, StockLevel)
    session.execute(
        upsert.on_conflict_do_update(
            index_elements=["product_id", "pool"],
            set_={name: upsert.excluded[name] for name in ("available", "inbound", "taken_at")},
        ),
        [
            {
                "product_id": product_id,
                "pool": pool,
                "organization_id": store.organization_id,
                "channel": level.channel,
                "available": level.available_quantity,
                "inbound": level.inbound_quantity,
                "taken_at": taken_at,
            }
            for (product_id, pool), level in levels_by_key.items()
        ],
    )


def _update_stockout_periods(
    session: Session, store: Store, levels_by_key: dict[_StockKey, StockRecord], local_date: date
) -> None:
    query = (
        select(StockoutPeriod)
        .where(
            StockoutPeriod.product_id.in_({product_id for product_id, _ in levels_by_key}),
            or_(StockoutPeriod.end_date.is_(None), StockoutPeriod.end_date >= local_date),
        )
        .order_by(StockoutPeriod.start_date)
    )
    latest_periods = {(period.product_id, period.pool): period for period in session.scalars(query)}
    for (product_id, pool), level in levels_by_key.items():
        period = latest_periods.get((product_id, pool))
        if level.available_quantity > 0:
            if period is not None and period.end_date is None:
                _close_period(session, period, local_date)
        elif period is not None:
            period.end_date = None
        else:
            session.add(
                StockoutPeriod(
                    product_id=product_id,
                    pool=pool,
                    start_date=local_date,
                    organization_id=store.organization_id,
                )
            )
    session.flush()


def _close_period(session: Session, period: StockoutPeriod, local_date: date) -> None:
    if period.start_date >= local_date:
        session.delete(period)
    else:
        period.end_date = local_date
