"""The jobs that keep listings and stock current."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from tallyport.amazon.errors import RequestRejectedError
from tallyport.amazon.fba_inventory import fetch_fba_inventory
from tallyport.amazon.records import StockRecord
from tallyport.enums import Channel
from tallyport.marketplaces import Marketplace, get_inventory_pool
from tallyport.models.inventory import StockLevel
from tallyport.models.products import Listing, Product
from tallyport.store_sync.deleted_listings import find_deleted_skus
from tallyport.store_sync.report_plan import queue_listings_reports
from tallyport.store_sync.stock_writer import (
    MIN_STALE_LEVEL_AGE,
    remove_stock_levels,
    write_stock_levels,
)
from tallyport.store_sync.store_jobs import StoreJob, SyncJobName, schedule_store_job

logger = logging.getLogger(__name__)

_LISTINGS_INTERVAL = timedelta(hours=1)
_FBA_STOCK_INTERVAL = timedelta(minutes=30)


def sync_listings(step: StoreJob) -> datetime:
    """Queue the listings reports, which also hold prices and FBM stock."""
    with step.job.write(is_data_change=False) as session:
        queue_listings_reports(session, step.store, step.marketplace_ids, step.now)
        schedule_store_job(session, step.store, SyncJobName.REPORTS, step.now)
    return step.now + _LISTINGS_INTERVAL


def sync_fba_stock(step: StoreJob) -> datetime:
    marketplaces_by_pool: dict[str, list[Marketplace]] = defaultdict(list)
    for marketplace in step.marketplaces:
        marketplaces_by_pool[get_inventory_pool(marketplace.id, Channel.FBA)].append(marketplace)
    for pool, marketplaces in marketplaces_by_pool.items():
        try:
            _sync_pool(step, pool, marketplaces)
        except RequestRejectedError as error:
            logger.warning("FBA stock of store %s in %s is unread: %s", step.store.id, pool, error)
    return step.now + _FBA_STOCK_INTERVAL


def _sync_pool(step: StoreJob, pool: str, marketplaces: list[Marketplace]) -> None:
    """Shared stock repeats in each marketplace that offers it, so the largest figure counts."""
    taken_at = step.now
    readings = [
        (marketplace, level)
        for marketplace in marketplaces
        for level in fetch_fba_inventory(step.client, marketplace.id)
    ]
    readings.sort(key=lambda reading: _get_quantities(reading[1]), reverse=True)
    largest_readings = {
        level.sku: (marketplace, level) for marketplace, level in reversed(readings)
    }
    with step.job.services.database.read() as session:
        deleted_skus = find_deleted_skus(session, step.store, marketplaces)
        fba_skus = _find_fba_skus(session, step.store.id, pool, marketplaces)
    if not largest_readings and not deleted_skus & fba_skus:
        return
    offered_skus = fba_skus - deleted_skus
    # Amazon keeps listing a SKU, with zeros, after it has moved to FBM or was deleted.
    current_readings = {
        sku: (source, level)
        for sku, (source, level) in largest_readings.items()
        if sku in offered_skus or any(_get_quantities(level))
    }
    with step.job.write() as session:
        for marketplace in marketplaces:
            levels = [level for source, level in current_readings.values() if source == marketplace]
            write_stock_levels(session, step.store, marketplace, levels, taken_at)
        product_ids = [
            level.product_id
            for sku, level in _list_levels(session, step.store.id, pool)
            if sku not in current_readings
            and (sku in deleted_skus or (largest_readings and _has_stale_units(level, taken_at)))
        ]
        local_date = marketplaces[0].get_local_date(taken_at)
        remove_stock_levels(session, step.store, product_ids, pool, local_date)


def _list_levels(session: Session, store_id: int, pool: str) -> Sequence[tuple[str, StockLevel]]:
    query = (
        select(Product.sku, StockLevel)
        .join(StockLevel, StockLevel.product_id == Product.id)
        .where(Product.store_id == store_id, StockLevel.pool == pool)
    )
    return session.execute(query).all()


def _has_stale_units(level: StockLevel, taken_at: datetime) -> bool:
    """An omitted SKU without units stays out of stock, so that it stays in the restock list."""
    has_units = level.available > 0 or level.inbound > 0
    return has_units and level.taken_at <= taken_at - MIN_STALE_LEVEL_AGE


def _get_quantities(level: StockRecord) -> tuple[int, int]:
    return level.available_quantity, level.inbound_quantity


def _find_fba_skus(
    session: Session, store_id: int, pool: str, marketplaces: list[Marketplace]
) -> set[str]:
    skus = select(Product.sku).where(Product.store_id == store_id)
    listed_skus = skus.join(Listing, Listing.product_id == Product.id).where(
        Listing.channel == Channel.FBA,
        Listing.marketplace_id.in_([marketplace.id for marketplace in marketplaces]),
    )
    stocked_skus = skus.join(StockLevel, StockLevel.product_id == Product.id).where(
        StockLevel.pool == pool
    )
    return set(session.scalars(union(listed_skus, stocked_skus)))
