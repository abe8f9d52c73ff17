"""Detects the listings that were deleted at Amazon, and removes the stock that outlived them.

Only the sync calls this module, because an uploaded report can be partial. A removed level is
unknown, not zero, and the next read that has the SKU restores it.
"""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, bindparam, exists, select, update
from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.marketplaces import FBM_POOL, Marketplace
from tallyport.models.inventory import StockLevel
from tallyport.models.products import Listing, Product
from tallyport.models.sql import get_table
from tallyport.models.stores import Store
from tallyport.store_sync.stock_writer import remove_stock_levels


def mark_deleted_listings(
    session: Session, store: Store, marketplace: Marketplace, listed_product_ids: Collection[int]
) -> None:
    """Set `is_listed` from a whole All Listings report. Amazon also sends empty ones in error."""
    if not listed_product_ids:
        return
    is_in_marketplace = (Listing.organization_id == store.organization_id) & (
        Listing.marketplace_id == marketplace.id
    )
    rows = session.execute(select(Listing.product_id, Listing.is_listed).where(is_in_marketplace))
    changes = [
        {"target_id": product_id, "is_listed": product_id in listed_product_ids}
        for product_id, is_listed in rows
        if is_listed != (product_id in listed_product_ids)
    ]
    if not changes:
        return
    statement = update(get_table(Listing)).where(is_in_marketplace)
    session.execute(statement.where(Listing.product_id == bindparam("target_id")), changes)
    session.execute(statement.where(Listing.is_listed.is_(False)).values(repricing_failure=None))


def remove_deleted_fbm_levels(
    session: Session, store: Store, marketplace: Marketplace, taken_at: datetime
) -> None:
    """Remove the FBM stock of the SKUs that `marketplace` lost and no other sells as FBM."""
    product_ids = session.scalars(
        select(Product.id)
        .join(StockLevel, StockLevel.product_id == Product.id)
        .where(
            Product.store_id == store.id,
            StockLevel.pool == FBM_POOL,
            StockLevel.taken_at < taken_at,
            _has_listing(Listing.marketplace_id == marketplace.id, is_listed=False),
            ~_has_listing(Listing.channel == Channel.FBM, is_listed=True),
        )
    ).all()
    remove_stock_levels(session, product_ids, FBM_POOL, marketplace.get_local_date(taken_at))


def find_deleted_skus(session: Session, store: Store, marketplaces: list[Marketplace]) -> set[str]:
    """Return the SKUs that were deleted in one of `marketplaces` and that none of them lists."""
    is_in_marketplaces = Listing.marketplace_id.in_([entry.id for entry in marketplaces])
    return set(
        session.scalars(
            select(Product.sku).where(
                Product.store_id == store.id,
                _has_listing(is_in_marketplaces, is_listed=False),
                ~_has_listing(is_in_marketplaces, is_listed=True),
            )
        )
    )


def _has_listing(condition: ColumnElement[bool], *, is_listed: bool) -> ColumnElement[bool]:
    return exists().where(
        Listing.product_id == Product.id, Listing.is_listed.is_(is_listed), condition
    )
