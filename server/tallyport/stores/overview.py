"""A store as the app shows it."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.marketplaces import list_marketplaces
from tallyport.models.stores import Store, StoreMarketplace, StoreStatus
from tallyport.settings.amazon import AmazonSettings
from tallyport.store_sync.progress import read_backfill_progress
from tallyport.store_sync.report_plan import count_order_windows
from tallyport.stores.reauthorization import get_reauthorization_due_time
from tallyport.stores.schemas import StoreBackfill, StoreResponse


def describe_store(session: Session, store: Store, caller: Caller) -> StoreResponse:
    marketplace_ids = session.scalars(
        select(StoreMarketplace.marketplace_id).filter_by(store_id=store.id)
    ).all()
    is_uploaded = store.status == StoreStatus.UPLOADED
    return StoreResponse(
        id=store.id,
        region=store.region,
        name=store.name,
        seller_id=store.seller_id,
        source="upload" if is_uploaded else "amazon",
        status=store.status,
        error_code=store.error_code,
        marketplace_ids=[marketplace.id for marketplace in list_marketplaces(marketplace_ids)],
        last_sync_at=store.last_sync_at,
        reauthorization_due_at=get_reauthorization_due_time(store),
        backfill=None
        if is_uploaded
        else _describe_backfill(session, store, caller.services.settings.amazon),
    )


def _describe_backfill(session: Session, store: Store, settings: AmazonSettings) -> StoreBackfill:
    progress = read_backfill_progress(session, store.id)
    return StoreBackfill(
        completed_count=progress.completed_count,
        total_count=progress.total_count or count_order_windows(settings.history),
        has_recent_orders=progress.has_recent_orders,
        is_complete=progress.is_complete,
    )
