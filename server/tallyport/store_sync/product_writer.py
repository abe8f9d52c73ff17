"""Creates and updates products and their listings."""

from collections.abc import Collection, Sequence
from datetime import datetime
from itertools import islice
from typing import Any

from sqlalchemy import and_, bindparam, case, func, insert, or_, select, update
from sqlalchemy.orm import Session

from tallyport.amazon.records import ListingRecord
from tallyport.enums import Channel
from tallyport.marketplaces import Marketplace
from tallyport.models.products import Listing, Product
from tallyport.models.sql import build_upsert, get_table
from tallyport.models.stores import Store
from tallyport.store_sync.coverage import add_store_marketplaces
from tallyport.store_sync.pending_prices import estimate_pending_prices

_MAX_PARAMETER_COUNT = 10_000


def find_product_ids(session: Session, store: Store, skus: Collection[str]) -> dict[str, int]:
    product_ids: dict[str, int] = {}
    remaining_skus = iter(skus)
    while chunk := list(islice(remaining_skus, _MAX_PARAMETER_COUNT)):
        query = select(Product.sku, Product.id).where(
            Product.store_id == store.id, Product.sku.in_(chunk)
        )
        product_ids.update(session.connection().execute(query).all())
    return product_ids


def add_products(
    session: Session, store: Store, listings: Collection[ListingRecord]
) -> dict[str, int]:
    """Create the products that the store lacks, and return every SKU's product id."""
    product_ids = find_product_ids(session, store, {listing.sku for listing in listings})
    new_rows = {
        listing.sku: {
            "organization_id": store.organization_id,
            "store_id": store.id,
            "sku": listing.sku,
            "title": listing.title or listing.sku,
            "asin": listing.asin,
        }
        for listing in listings
        if listing.sku not in product_ids
    }
    if new_rows:
        session.execute(insert(get_table(Product)), list(new_rows.values()))
        product_ids |= find_product_ids(session, store, new_rows)
    return product_ids


def add_listings(
    session: Session, store: Store, marketplace: Marketplace, channels: dict[int, Channel]
) -> None:
    """Create a listing for each product id in `channels` that has none in `marketplace`."""
    rows = [
        {
            "product_id": product_id,
            "marketplace_id": marketplace.id,
            "organization_id": store.organization_id,
            "currency": marketplace.currency,
            "channel": channel,
        }
        for product_id, channel in channels.items()
    ]
    if rows:
        add_store_marketplaces(session, store, [marketplace.id])
        session.execute(build_upsert(session, Listing).on_conflict_do_nothing(), rows)


def write_listings(
    session: Session,
    store: Store,
    marketplace: Marketplace,
    listings: Sequence[ListingRecord],
    read_at: datetime,
) -> dict[str, int]:
    """Apply `listings` as of `read_at` and return each SKU's product id. Other SKUs stay."""
    if not listings:
        return {}
    product_ids = add_products(session, store, listings)
    channels = {product_ids[listing.sku]: listing.channel or Channel.FBM for listing in listings}
    add_listings(session, store, marketplace, channels)
    _update_products(session, listings, product_ids)
    _update_listings(session, marketplace, listings, product_ids, read_at)
    estimate_pending_prices(session, store, marketplace)
    return product_ids


def _update_products(
    session: Session, listings: Sequence[ListingRecord], product_ids: dict[str, int]
) -> None:
    # Reports can carry damaged titles, so the catalog's title stays.
    title = case(
        (Product.has_catalog_data, Product.title),
        else_=func.coalesce(bindparam("new_title", type_=Product.title.type), Product.title),
    )
    asin = func.coalesce(bindparam("new_asin", type_=Product.asin.type), Product.asin)
    session.execute(
        update(get_table(Product))
        .where(Product.id == bindparam("target_id"))
        .values(title=title, asin=asin),
        [
            {
                "target_id": product_ids[listing.sku],
                "new_title": listing.title,
                "new_asin": listing.asin,
            }
            for listing in listings
        ],
    )


def _update_listings(
    session: Session,
    marketplace: Marketplace,
    listings: Sequence[ListingRecord],
    product_ids: dict[str, int],
    read_at: datetime,
) -> None:
    table = get_table(Listing)
    names = ("price", "channel", "condition", "listed_on")
    new = {name: bindparam(f"new_{name}", type_=table.c[name].type) for name in names}
    values: dict[str, Any] = {name: func.coalesce(new[name], table.c[name]) for name in names}
    new_read_at = bindparam("new_read_at", read_at, type_=Listing.price_read_at.type)
    is_newest = or_(Listing.price_read_at.is_(None), Listing.price_read_at <= new_read_at)
    for name in ("price", "channel"):
        values[name] = case((is_newest, values[name]), else_=table.c[name])
    values["price_read_at"] = case(
        (and_(is_newest, new["price"].is_not(None)), new_read_at), else_=Listing.price_read_at
    )
    session.execute(
        update(table)
        .where(
            Listing.product_id == bindparam("target_id"), Listing.marketplace_id == marketplace.id
        )
        .values(values),
        [
            {
                "target_id": product_ids[listing.sku],
                "new_price": listing.price_amount,
                "new_channel": listing.channel,
                "new_condition": listing.condition,
                "new_listed_on": listing.listed_on,
            }
            for listing in listings
        ],
    )
