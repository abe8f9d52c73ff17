"""The first day on which a pool's stock-outs are known."""

from datetime import date

from sqlalchemy.orm import Session

from tallyport.enums import Channel
from tallyport.inventory.pools import Pool
from tallyport.marketplaces import SHARED_EU_POOL
from tallyport.models.store_sync import LEDGER_HISTORY
from tallyport.models.stores import Store


def load_stock_history_start(session: Session, pool: Pool) -> date:
    """Return the earliest of the store's creation, its ledger's start and its first stock-out."""
    store = session.get_one(Store, pool.store_id)
    start_time = store.created_at
    has_ledger = pool.channel == Channel.FBA and pool.id != SHARED_EU_POOL
    if has_ledger and store.authorized_at is not None:
        start_time = min(start_time, store.authorized_at - LEDGER_HISTORY)
    first_stockout_dates = (ranges[0].start_date for ranges in pool.availability.stockouts.values())
    return min([pool.marketplaces[0].get_local_date(start_time), *first_stockout_dates])
