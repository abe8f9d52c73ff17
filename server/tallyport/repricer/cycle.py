"""A store's 15-minute cycle. Each step checks one batch of listings."""

from datetime import datetime

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.orm import Session

from tallyport.amazon.pricing import MAX_BATCH_LENGTH
from tallyport.models.products import Listing, Product
from tallyport.models.repricer import PriceChange
from tallyport.repricer.listing_check import ListingCheck
from tallyport.repricer.markets import fetch_offers, resolve_market
from tallyport.repricer.state import RepricerState, load_repricer_state
from tallyport.repricer.ticks import CYCLE_INTERVAL, get_current_tick
from tallyport.store_sync.store_jobs import StoreJob


def reprice_store(step: StoreJob) -> datetime | None:
    tick_at = get_current_tick(step.get_state_time("tick_at"), step.now)
    if tick_at == step.get_state_time("completed_tick_at"):
        return tick_at + CYCLE_INTERVAL
    is_first_step = tick_at != step.get_state_time("tick_at")
    step.job.state["tick_at"] = tick_at.isoformat()

    with step.job.services.database.read() as session:
        batch = _load_batch(session, step, tick_at)
    if batch:
        _check_batch(step, tick_at, batch)
        return step.now
    if is_first_step:
        return None
    step.job.state["completed_tick_at"] = tick_at.isoformat()
    return tick_at + CYCLE_INTERVAL


def _load_batch(
    session: Session, step: StoreJob, tick_at: datetime
) -> list[tuple[Listing, Product]]:
    """Return the least recently checked listings of one marketplace."""
    statement = _select_due_listings(session, step, tick_at)
    marketplace_id = session.scalar(statement.with_only_columns(Listing.marketplace_id).limit(1))
    if marketplace_id is None:
        return []
    statement = statement.where(Listing.marketplace_id == marketplace_id).limit(MAX_BATCH_LENGTH)
    return [(listing, product) for listing, product in session.execute(statement)]


def _select_due_listings(
    session: Session, step: StoreJob, tick_at: datetime
) -> Select[Listing, Product]:
    """A pending price is read back even if repricing has stopped since it was sent."""
    has_pending_change = exists().where(
        PriceChange.product_id == Listing.product_id,
        PriceChange.marketplace_id == Listing.marketplace_id,
        PriceChange.is_pending,
    )
    state = load_repricer_state(session, step.store.organization_id, step.now)
    is_repriced = Listing.is_repricing_on & Listing.is_listed.is_not(False)
    is_running = state == RepricerState.RUNNING
    return (
        select(Listing, Product)
        .join(Product, Product.id == Listing.product_id)
        .where(
            Product.store_id == step.store.id,
            Listing.marketplace_id.in_(step.marketplace_ids),
            or_(Listing.repricing_tick_at.is_(None), Listing.repricing_tick_at < tick_at),
            or_(is_repriced, has_pending_change) if is_running else has_pending_change,
        )
        .order_by(Listing.repricing_tick_at.nulls_first(), Listing.product_id)
    )


def _check_batch(step: StoreJob, tick_at: datetime, batch: list[tuple[Listing, Product]]) -> None:
    marketplace_id = batch[0][0].marketplace_id
    offers = fetch_offers(step.client, marketplace_id, [product for _, product in batch])
    checks = []
    try:
        for listing, product in batch:
            market = resolve_market(step.client, listing, product.sku, offers.get(product.id))
            checks.append(ListingCheck(step, tick_at, product, marketplace_id))
            checks[-1].reprice_listing(market)
    finally:
        # One `data_version` increment per batch, because each one makes all clients refetch.
        with step.job.write(is_data_change=any(check.has_changed_data for check in checks)):
            pass
