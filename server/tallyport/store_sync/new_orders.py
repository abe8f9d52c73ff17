"""The one point at which polling learns of an order that has just been placed."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from tallyport.amazon.records import OrderRecord
from tallyport.enums import OrderStatus
from tallyport.models.stores import Store
from tallyport.notifications.new_orders import announce_orders
from tallyport.store_sync.order_writer import write_orders

_MAX_NEW_ORDER_AGE = timedelta(hours=12)
_MAX_BACKFILL_SILENCE = timedelta(days=1)
"""A report that keeps failing must not suppress notifications for good."""


def write_polled_orders(
    session: Session, store: Store, orders: Sequence[OrderRecord], now: datetime
) -> None:
    """Write `orders` and announce each new sale once, unless the backfill is running.

    An old order that polling meets first, as after a long outage, is not announced.
    """
    new_orders = write_orders(session, store, orders)
    authorized_at = store.authorized_at or store.created_at
    if store.backfill_percent is not None and now < authorized_at + _MAX_BACKFILL_SILENCE:
        return
    order_ids = [
        order.id
        for order in new_orders
        if order.record.purchased_at >= max(now - _MAX_NEW_ORDER_AGE, authorized_at)
        and order.record.status != OrderStatus.CANCELED
        and not (order.record.is_multi_channel or order.record.is_replacement)
    ]
    if order_ids:
        announce_orders(session, store.organization_id, order_ids, now)
