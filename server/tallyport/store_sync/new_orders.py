"""The one point at which polling learns of an order that has just been placed."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from tallyport.amazon.records import OrderRecord
from tallyport.enums import OrderStatus
from tallyport.models.stores import Store
from tallyport.store_sync.order_writer import NewOrder, write_orders

_MAX_NEW_ORDER_AGE = timedelta(hours=12)


def write_polled_orders(
    session: Session, store: Store, orders: Sequence[OrderRecord], now: datetime
) -> list[NewOrder]:
    """Write `orders`, and return the sales that are news to the seller, each exactly once.

    An old order that polling meets before the backfill, or after a long outage, is not news.
    """
    earliest_time = max(now - _MAX_NEW_ORDER_AGE, store.authorized_at or store.created_at)
    return [
        order
        for order in write_orders(session, store, orders)
        if order.record.purchased_at >= earliest_time
        and order.record.status != OrderStatus.CANCELED
        and not (order.record.is_multi_channel or order.record.is_replacement)
    ]
