"""Detects the listings that were deleted at Amazon, and removes the stock that outlived them.

A report can be partial, so its omission of a SKU proves nothing: only a 404 from the Listings API
marks a listing as deleted. A removed level is unknown, not zero, and the next read that has the
SKU restores it.
"""

from collections.abc import Collection, Mapping
from datetime import datetime
from http import HTTPStatus

from sqlalchemy import ColumnElement, bindparam, exists, select, update
from sqlalchemy.orm import Session

from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import RequestRejectedError
from tallyport.amazon.listings import fetch_listings_item
from tallyport.enums import Channel
from tallyport.marketplaces import FBM_POOL, Marketplace
from tallyport.models.inventory import StockLevel
from tallyport.models.products import Listing, Product
from tallyport.models.sql import get_table
from tallyport.models.stores import Store
from tallyport.store_sync.stock_writer import remove_stock_levels
from tallyport.store_sync.store_jobs import StoreJob, SyncJobName, schedule_store_job

_CHECK_BATCH_LENGTH = 10
"""The burst of `getListingsItem`, so that a step rarely waits for quota."""


def mark_reported_listings(
    session: Session, store: Store, marketplace: Marketplace, product_ids: Collection[int]
) -> None:
    """Mark the report's `product_ids` as listed, and the listings that it omits as unchecked."""
    if not product_ids:
        return
    rows = session.execute(
        select(Listing.product_id, Listing.is_listed).filter_by(
            organization_id=store.organization_id, marketplace_id=marketplace.id
        )
    )
    changes: dict[int, bool | None] = {}
    for product_id, is_listed in rows:
        if product_id in product_ids and not is_listed:
            changes[product_id] = True
        elif product_id not in product_ids and is_listed:
            changes[product_id] = None
    _set_is_listed(session, marketplace, changes)


def check_omitted_listings(step: StoreJob) -> datetime | None:
    """Check one batch. Each listings report restarts the job."""
    for marketplace in step.marketplaces:
        query = (
            select(Product.id, Product.sku)
            .join(Listing, Listing.product_id == Product.id)
            .where(
                Product.store_id == step.store.id,
                Listing.marketplace_id == marketplace.id,
                Listing.is_listed.is_(None),
                _has_reported_listing(step.store, marketplace),
            )
        )
        with step.job.services.database.read() as session:
            rows = session.execute(query.limit(_CHECK_BATCH_LENGTH)).all()
        if rows:
            results = {id_: _fetch_is_listed(step.client, marketplace, sku) for id_, sku in rows}
            _write_results(step, marketplace, results)
            return step.now
    return None


def remove_deleted_fbm_levels(
    session: Session, store: Store, marketplace: Marketplace, now: datetime
) -> None:
    """Remove the FBM stock of the SKUs that `marketplace` deleted and no other sells as FBM."""
    product_ids = session.scalars(
        select(Product.id)
        .join(StockLevel, StockLevel.product_id == Product.id)
        .where(
            Product.store_id == store.id,
            StockLevel.pool == FBM_POOL,
            _has_deleted_listing(Listing.marketplace_id == marketplace.id),
            ~_has_remaining_listing(Listing.channel == Channel.FBM),
        )
    ).all()
    remove_stock_levels(session, store, product_ids, FBM_POOL, marketplace.get_local_date(now))


def find_deleted_skus(session: Session, store: Store, marketplaces: list[Marketplace]) -> set[str]:
    """Return the SKUs that were deleted in one of `marketplaces` and that none of them lists."""
    is_in_marketplaces = Listing.marketplace_id.in_([entry.id for entry in marketplaces])
    return set(
        session.scalars(
            select(Product.sku).where(
                Product.store_id == store.id,
                _has_deleted_listing(is_in_marketplaces),
                ~_has_remaining_listing(is_in_marketplaces),
            )
        )
    )


def _fetch_is_listed(client: SellerClient, marketplace: Marketplace, sku: str) -> bool:
    try:
        fetch_listings_item(client, marketplace.id, sku)
    except RequestRejectedError as error:
        if error.is_access_denied:
            raise
        return error.status_code != HTTPStatus.NOT_FOUND
    return True


def _write_results(step: StoreJob, marketplace: Marketplace, results: Mapping[int, bool]) -> None:
    deleted_ids = [product_id for product_id, is_listed in results.items() if not is_listed]
    with step.job.write(is_data_change=bool(deleted_ids)) as session:
        _set_is_listed(session, marketplace, results)
        if deleted_ids:
            session.execute(
                update(get_table(Listing))
                .where(
                    Listing.marketplace_id == marketplace.id, Listing.product_id.in_(deleted_ids)
                )
                .values(repricing_failure=None)
            )
            remove_deleted_fbm_levels(session, step.store, marketplace, step.now)
            schedule_store_job(session, step.store, SyncJobName.FBA_STOCK, step.now)


def _set_is_listed(
    session: Session, marketplace: Marketplace, values_by_product_id: Mapping[int, bool | None]
) -> None:
    statement = update(get_table(Listing)).where(
        Listing.marketplace_id == marketplace.id, Listing.product_id == bindparam("target_id")
    )
    rows = [{"target_id": id_, "is_listed": value} for id_, value in values_by_product_id.items()]
    if rows:
        session.execute(statement, rows)


def _has_reported_listing(store: Store, marketplace: Marketplace) -> ColumnElement[bool]:
    """Before the marketplace's first report, all its listings are unchecked and none is omitted."""
    listings = select(Listing).filter_by(
        organization_id=store.organization_id, marketplace_id=marketplace.id, is_listed=True
    )
    return listings.correlate(None).exists()


def _has_deleted_listing(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(Listing.product_id == Product.id, Listing.is_listed.is_(False), condition)


def _has_remaining_listing(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    is_remaining = Listing.is_listed.is_not(False)
    return exists().where(Listing.product_id == Product.id, is_remaining, condition)
