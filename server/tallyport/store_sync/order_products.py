"""Makes sure that every ordered SKU has a product and a listing."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.amazon.records import ListingRecord, OrderRecord
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.products import Listing
from tallyport.models.stores import Store
from tallyport.store_sync.product_writer import add_listings, add_products


def add_order_products(
    session: Session, store: Store, orders: Sequence[OrderRecord]
) -> tuple[dict[str, int], dict[str, dict[int, int | None]]]:
    """Return the product ids by SKU, and the estimated unit fees by marketplace and product id."""
    lines_by_sku = {line.sku: line for order in orders for line in order.lines}
    product_ids = add_products(
        session,
        store,
        [ListingRecord(sku, line.asin, line.title) for sku, line in lines_by_sku.items()],
    )
    channels_by_marketplace_id: dict[str, dict[int, Channel]] = defaultdict(dict)
    for order in orders:
        channels = channels_by_marketplace_id[order.marketplace_id]
        for line in order.lines:
            channels[product_ids[line.sku]] = order.channel
    return product_ids, {
        marketplace_id: _add_marketplace_listings(session, store, marketplace_id, channels)
        for marketplace_id, channels in channels_by_marketplace_id.items()
    }


def _add_marketplace_listings(
    session: Session, store: Store, marketplace_id: str, channels: dict[int, Channel]
) -> dict[int, int | None]:
    query = select(Listing.product_id, Listing.estimated_unit_fee).where(
        Listing.marketplace_id == marketplace_id, Listing.product_id.in_(channels)
    )
    fees = dict(session.connection().execute(query).all())
    unlisted = {product_id: channels[product_id] for product_id in channels.keys() - fees.keys()}
    add_listings(session, store, MARKETPLACES_BY_ID[marketplace_id], unlisted)
    return fees | dict.fromkeys(unlisted)
