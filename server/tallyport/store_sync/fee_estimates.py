"""The job that estimates the fees which Amazon has not posted yet."""

from datetime import datetime, timedelta

from sqlalchemy import select, tuple_, update

from tallyport.amazon.fees import MAX_ESTIMATE_COUNT, FeeQuery, fetch_fee_estimates
from tallyport.models.products import Listing, Product
from tallyport.store_sync.fee_writer import find_line_estimates, write_line_estimates
from tallyport.store_sync.store_jobs import StoreJob

_INTERVAL = timedelta(hours=1)
_ESTIMATED_PERIOD = timedelta(days=31)
_FIRST_SYNC_DURATION = timedelta(days=1)
_LINE_BATCH_LENGTH = 1_000


def estimate_fees(step: StoreJob) -> datetime:
    """Work through the listings without a fee, then through the lines without one."""
    if _estimate_listing_batch(step) or _estimate_line_batch(step):
        return step.now
    step.job.state.pop("last_listing_key", None)
    return step.now + _INTERVAL


def _estimate_listing_batch(step: StoreJob) -> bool:
    last_key = tuple(step.job.state.get("last_listing_key", (0, "")))
    query = (
        select(Listing, Product.sku)
        .join(Product, Product.id == Listing.product_id)
        .where(
            Product.store_id == step.store.id,
            Listing.marketplace_id.in_(step.marketplace_ids),
            Listing.estimated_unit_fee.is_(None),
            Listing.is_listed.is_not(False),
            Listing.price > 0,
            tuple_(Listing.product_id, Listing.marketplace_id) > last_key,
        )
        .order_by(Listing.product_id, Listing.marketplace_id)
        .limit(MAX_ESTIMATE_COUNT)
    )
    with step.job.services.database.read() as session:
        rows = session.execute(query).all()
    if not rows:
        return False
    queries = [
        FeeQuery(listing.marketplace_id, "SellerSKU", sku, listing.channel, listing.price or 0)
        for listing, sku in rows
    ]
    estimates = fetch_fee_estimates(step.client, queries)
    has_estimate = any(estimate is not None for estimate in estimates)
    with step.job.write(is_data_change=has_estimate) as session:
        for (listing, _), estimate in zip(rows, estimates, strict=True):
            if estimate is not None:
                session.execute(
                    update(Listing)
                    .filter_by(product_id=listing.product_id, marketplace_id=listing.marketplace_id)
                    .where(Listing.estimated_unit_fee.is_(None))
                    .values(estimated_unit_fee=estimate)
                )
            step.job.state["last_listing_key"] = [listing.product_id, listing.marketplace_id]
    return True


def _estimate_line_batch(step: StoreJob) -> bool:
    """A line keeps its estimate, except during the first sync, when its inputs race."""
    store = step.store
    with step.job.services.database.read() as session:
        estimates = find_line_estimates(
            session,
            store,
            (step.now - _ESTIMATED_PERIOD).date(),
            should_replace=step.now < (store.authorized_at or step.now) + _FIRST_SYNC_DURATION,
            limit=_LINE_BATCH_LENGTH,
        )
    if estimates:
        with step.job.write() as session:
            write_line_estimates(session, store, estimates)
    return bool(estimates)
