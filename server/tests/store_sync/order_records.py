"""Order records, and writing them as an import does."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from typing import Any

from tallyport.amazon.records import LineAmounts, OrderLineRecord, OrderRecord
from tallyport.enums import Channel, OrderStatus
from tallyport.store_sync.order_writer import NewOrder, write_orders
from tests.factories import US, Account

PURCHASED_AT = datetime(2026, 7, 2, 6, 30, tzinfo=UTC)
LATER = PURCHASED_AT + timedelta(hours=1)


def build_line(sku: str = "MUG", quantity: int = 1, amount: int | None = 1000) -> OrderLineRecord:
    return OrderLineRecord(
        sku, quantity, None if amount is None else LineAmounts(amount, amount, 0)
    )


def build_order(*lines: OrderLineRecord, **fields: Any) -> OrderRecord:
    order = OrderRecord(
        US.id, "111-1", PURCHASED_AT, PURCHASED_AT, Channel.FBA, OrderStatus.SHIPPED, list(lines)
    )
    return replace(order, **fields)


def write_order_records(owner: Account, *orders: OrderRecord) -> list[NewOrder]:
    store = owner.add_store()
    with owner.write() as session:
        return write_orders(session, store, orders)
