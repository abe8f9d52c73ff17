"""The job that gives products their catalog title, brand, category, image and barcode."""

import logging
from collections import defaultdict
from datetime import datetime, timedelta

from sqlalchemy import func, select

from tallyport.amazon.catalog import MAX_IDENTIFIER_COUNT, CatalogItem, search_catalog_items
from tallyport.amazon.errors import RequestRejectedError
from tallyport.models.products import Listing, Product
from tallyport.store_sync.store_jobs import StoreJob

logger = logging.getLogger(__name__)

_INTERVAL = timedelta(days=1)


def sync_catalog(step: StoreJob) -> datetime:
    """Look up one batch of products. A product without a match is tried in the next pass."""
    batch = _read_batch(step)
    if not batch:
        step.job.state["last_product_id"] = 0
        return step.now + _INTERVAL
    asins_by_marketplace_id: dict[str, set[str]] = defaultdict(set)
    for asin, marketplace_id in batch.values():
        asins_by_marketplace_id[marketplace_id].add(asin)
    items = {
        (item.asin, marketplace_id): item
        for marketplace_id, asins in asins_by_marketplace_id.items()
        for item in _search_items(step, marketplace_id, sorted(asins))
    }
    with step.job.write(is_data_change=bool(items)) as session:
        for product in session.scalars(select(Product).where(Product.id.in_(batch))):
            if item := items.get(batch[product.id]):
                _apply_item(product, item)
        step.job.state["last_product_id"] = max(batch)
    return step.now


def _read_batch(step: StoreJob) -> dict[int, tuple[str, str]]:
    """Return, by product id, the ASIN and the first of the marketplaces that list it."""
    listing_queries = [
        select(Listing.marketplace_id)
        .where(Listing.product_id == Product.id, Listing.marketplace_id == marketplace_id)
        .scalar_subquery()
        for marketplace_id in step.marketplace_ids
    ]
    query = (
        select(Product.id, Product.asin, func.coalesce(*listing_queries, step.marketplace_ids[0]))
        .where(
            Product.store_id == step.store.id,
            Product.id > step.job.state.get("last_product_id", 0),
            Product.asin.is_not(None),
            ~Product.has_catalog_data,
        )
        .order_by(Product.id)
        .limit(MAX_IDENTIFIER_COUNT)
    )
    with step.job.services.database.read() as session:
        rows = session.execute(query)
        return {id_: (asin, marketplace_id) for id_, asin, marketplace_id in rows if asin}


def _search_items(step: StoreJob, marketplace_id: str, asins: list[str]) -> list[CatalogItem]:
    try:
        return search_catalog_items(step.client, marketplace_id, asins)
    except RequestRejectedError as error:
        if error.is_access_denied:
            raise
        logger.warning("catalog lookup of store %s skips %s: %s", step.store.id, asins, error)
        return []


def _apply_item(product: Product, item: CatalogItem) -> None:
    product.title = item.title or product.title
    product.brand = item.brand or product.brand
    product.category = item.category or product.category
    product.image_url = item.image_url or product.image_url
    product.upc = item.barcode or product.upc
    product.has_catalog_data = True
