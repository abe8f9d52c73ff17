"""Records which marketplaces a store sells in, and which period its imported orders cover."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy.orm import Session

from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.sql import build_upsert
from tallyport.models.stores import Store, StoreMarketplace


def add_store_marketplaces(session: Session, store: Store, marketplace_ids: Iterable[str]) -> None:
    rows = [
        {
            "organization_id": store.organization_id,
            "store_id": store.id,
            "marketplace_id": marketplace_id,
        }
        for marketplace_id in marketplace_ids
    ]
    if rows:
        session.execute(build_upsert(session, StoreMarketplace).on_conflict_do_nothing(), rows)


def record_order_coverage(
    session: Session, store: Store, marketplace_id: str, start: datetime, end: datetime
) -> None:
    """Widen the marketplace's covered period so that it includes `start` to `end`."""
    add_store_marketplaces(session, store, [marketplace_id])
    coverage = session.get_one(StoreMarketplace, (store.organization_id, marketplace_id))
    start_date = MARKETPLACES_BY_ID[marketplace_id].get_local_date(start)
    coverage.history_start_date = min(coverage.history_start_date or start_date, start_date)
    coverage.orders_covered_until = max(coverage.orders_covered_until or end, end)
