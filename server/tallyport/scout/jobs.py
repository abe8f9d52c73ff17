"""The daily refresh of favourites' prices, and the deletion of expired Scout records."""

from datetime import date, datetime, timedelta

from sqlalchemy import delete, exists, select, update

from tallyport.amazon.pricing import fetch_item_offers_batch
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.marketplaces import Marketplace
from tallyport.models.accounts import Membership
from tallyport.models.scout import ScoutItem, ScoutPricePoint, ScoutProduct, ScoutScan
from tallyport.scout.quotes import MAX_QUOTE_COUNT, fetch_quotes, record_quote
from tallyport.store_sync.store_jobs import StoreJob, define_store_job

_ONE_DAY = timedelta(days=1)
_PRICE_RETENTION = timedelta(days=365)
_RECENT_SCAN_RETENTION = timedelta(days=90)
_SCAN_COUNT_RETENTION = timedelta(days=2)


def refresh_favourites(step: StoreJob) -> datetime | None:
    """Refresh one batch a step. The job ends with the store's last favourite."""
    next_day_starts = []
    for marketplace in step.marketplaces:
        today = marketplace.get_local_date(step.now)
        products = _list_least_recent_favourites(step, marketplace)
        if stale_products := [entry for entry in products if entry.last_attempt_date < today]:
            _refresh_products(step, marketplace, stale_products, today)
            return step.now
        if products:
            next_day_starts.append(marketplace.get_day_start(today + _ONE_DAY))
    return min(next_day_starts, default=None)


def _list_least_recent_favourites(step: StoreJob, marketplace: Marketplace) -> list[ScoutProduct]:
    is_favourite = exists().where(
        ScoutItem.scout_product_id == ScoutProduct.id, ScoutItem.is_favourite
    )
    with step.job.services.database.read() as session:
        return list(
            session.scalars(
                select(ScoutProduct)
                .filter_by(store_id=step.store.id, marketplace_id=marketplace.id)
                .where(is_favourite)
                .order_by(ScoutProduct.last_attempt_date, ScoutProduct.id)
                .limit(MAX_QUOTE_COUNT)
            )
        )


def _refresh_products(
    step: StoreJob, marketplace: Marketplace, products: list[ScoutProduct], today: date
) -> None:
    """A product whose batch entry failed keeps its price until the next day's attempt."""
    asins = [product.asin for product in products]
    offers_by_asin = fetch_item_offers_batch(step.client, marketplace.id, asins)
    quotes = fetch_quotes(step.client, marketplace.id, offers_by_asin)
    is_in_batch = ScoutProduct.id.in_([product.id for product in products])
    with step.job.write() as session:
        session.execute(update(ScoutProduct).where(is_in_batch).values(last_attempt_date=today))
        for product in session.scalars(select(ScoutProduct).where(is_in_batch)).all():
            if product.asin in quotes:
                record_quote(session, product, quotes[product.asin], step.now)


def prune_scout_records(job: JobContext) -> None:
    now = job.services.clock.get_time()
    is_member = exists().where(
        Membership.organization_id == ScoutItem.organization_id,
        Membership.user_id == ScoutItem.user_id,
    )
    is_expired = ~ScoutItem.is_favourite & (ScoutItem.scanned_at < now - _RECENT_SCAN_RETENTION)
    statements = (
        delete(ScoutScan).where(ScoutScan.date < (now - _SCAN_COUNT_RETENTION).date()),
        delete(ScoutPricePoint).where(ScoutPricePoint.date < (now - _PRICE_RETENTION).date()),
        delete(ScoutItem).where(is_expired | ~is_member),
        delete(ScoutProduct).where(
            ScoutProduct.checked_at < now - _PRICE_RETENTION,
            ~exists().where(ScoutItem.scout_product_id == ScoutProduct.id),
        ),
    )
    for statement in statements:
        with job.write() as session:
            session.execute(statement)


REFRESH_FAVOURITES_JOB = define_store_job("refresh_favourites", refresh_favourites)
SCOUT_JOBS = [
    REFRESH_FAVOURITES_JOB,
    JobDefinition("prune_scout_records", prune_scout_records, JobQueue.BULK, interval=_ONE_DAY),
]
