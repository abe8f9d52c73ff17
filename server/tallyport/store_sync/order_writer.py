"""Stores orders from the API, synced reports and uploads."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from operator import attrgetter
from typing import Any, NamedTuple

from sqlalchemy import delete, func, insert, or_, select
from sqlalchemy.orm import Session

from tallyport.amazon.records import OrderRecord
from tallyport.enums import OrderStatus
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.orders import Order, OrderLine
from tallyport.models.sql import build_upsert, get_table, insert_rows
from tallyport.models.stores import Store
from tallyport.rollups.corrections import increment_correction_version
from tallyport.rollups.rebuild import find_refund_dates, rebuild_daily_totals
from tallyport.store_sync.order_lines import LineValues, build_line_values, collect_counted_units
from tallyport.store_sync.order_products import add_order_products
from tallyport.store_sync.pending_prices import estimate_pending_prices

MAX_BATCH_LINE_COUNT = 2_000
"""Keeps one transaction short enough that other writers do not notice it."""


class NewOrder(NamedTuple):
    id: int
    record: OrderRecord


@dataclass(slots=True)
class _StoredOrder:
    id: int
    updated_at: datetime
    line_key: tuple[Any, ...]
    """The order's columns that its lines repeat."""
    lines: list[LineValues] = field(default_factory=list)


def split_into_batches(orders: Iterable[OrderRecord]) -> Iterator[list[OrderRecord]]:
    """Group `orders` into batches for one `write_orders` transaction each."""
    batch: list[OrderRecord] = []
    line_count = 0
    for order in orders:
        batch.append(order)
        line_count += len(order.lines) or 1
        if line_count >= MAX_BATCH_LINE_COUNT:
            yield batch
            batch, line_count = [], 0
    if batch:
        yield batch


def write_orders(session: Session, store: Store, orders: Sequence[OrderRecord]) -> list[NewOrder]:
    """Upsert `orders`, rebuild the totals that they change, and return the newly seen ones.

    An order's lines are replaced as a set, unless the stored order has a later update time.
    """
    newest = {
        order.amazon_order_id: order for order in sorted(orders, key=attrgetter("updated_at"))
    }
    stored_orders = _read_stored_orders(session, store, list(newest))
    accepted = [
        order
        for amazon_order_id, order in newest.items()
        if amazon_order_id not in stored_orders
        or stored_orders[amazon_order_id].updated_at <= order.updated_at
    ]
    if not accepted:
        return []
    accepted.sort(key=lambda order: order.purchased_at)
    order_ids = _upsert_orders(session, store, accepted)
    _replace_lines(session, store, accepted, order_ids, stored_orders)
    for marketplace_id in {
        order.marketplace_id for order in accepted if order.status is OrderStatus.PENDING
    }:
        estimate_pending_prices(session, store, MARKETPLACES_BY_ID[marketplace_id])
    return [
        NewOrder(order_ids[order.amazon_order_id], order)
        for order in accepted
        if order.amazon_order_id not in stored_orders
    ]


def _read_stored_orders(
    session: Session, store: Store, amazon_order_ids: list[str]
) -> dict[str, _StoredOrder]:
    connection = session.connection()
    order_query = select(
        Order.amazon_order_id,
        Order.id,
        Order.updated_at,
        Order.marketplace_id,
        Order.channel,
        Order.purchased_at,
    ).where(Order.store_id == store.id, Order.amazon_order_id.in_(amazon_order_ids))
    stored_orders = {
        amazon_order_id: _StoredOrder(order_id, updated_at, tuple(line_key))
        for amazon_order_id, order_id, updated_at, *line_key in connection.execute(order_query)
    }
    if not stored_orders:
        return {}
    orders_by_id = {order.id: order for order in stored_orders.values()}
    value_columns = [get_table(OrderLine).c[name] for name in LineValues._fields]
    line_query = (
        select(OrderLine.order_id, *value_columns)
        .where(OrderLine.order_id.in_(orders_by_id))
        .order_by(OrderLine.order_id, OrderLine.line_index)
    )
    for order_id, *values in connection.execute(line_query):
        orders_by_id[order_id].lines.append(LineValues._make(values))
    return stored_orders


def _upsert_orders(session: Session, store: Store, orders: list[OrderRecord]) -> dict[str, int]:
    upsert = build_upsert(session, Order)
    new = upsert.excluded
    replaced_names = (
        "marketplace_id",
        "purchased_at",
        "updated_at",
        "channel",
        "status",
        "is_multi_channel",
    )
    statement = upsert.on_conflict_do_update(
        index_elements=["store_id", "amazon_order_id"],
        set_={
            **{name: new[name] for name in replaced_names},
            # Reports can lack these two, which the API supplies.
            "is_replacement": or_(new.is_replacement, Order.is_replacement),
            "estimated_delivery_at": func.coalesce(
                new.estimated_delivery_at, Order.estimated_delivery_at
            ),
        },
    )
    organization_id, store_id = store.organization_id, store.id
    rows = [
        {
            "organization_id": organization_id,
            "store_id": store_id,
            "marketplace_id": order.marketplace_id,
            "amazon_order_id": order.amazon_order_id,
            "purchased_at": order.purchased_at,
            "updated_at": order.updated_at,
            "channel": order.channel,
            "status": order.status,
            "is_multi_channel": order.is_multi_channel,
            "is_replacement": order.is_replacement,
            "estimated_delivery_at": order.estimated_delivery_at,
        }
        for order in orders
    ]
    insert_rows(session, statement, rows)
    id_query = select(Order.amazon_order_id, Order.id).where(
        Order.store_id == store_id,
        Order.amazon_order_id.in_([order.amazon_order_id for order in orders]),
    )
    return dict(session.connection().execute(id_query).all())


def _replace_lines(
    session: Session,
    store: Store,
    orders: list[OrderRecord],
    order_ids: dict[str, int],
    stored_orders: dict[str, _StoredOrder],
) -> None:
    product_ids, fees_by_marketplace_id = add_order_products(session, store, orders)
    changed_ids: dict[str, int] = {}
    changed_product_ids: set[int] = set()
    rows: list[dict[str, Any]] = []
    has_correction = False
    for order in orders:
        stored = stored_orders.get(order.amazon_order_id)
        stored_lines = stored.lines if stored else []
        unit_fees = fees_by_marketplace_id[order.marketplace_id]
        lines = build_line_values(order, product_ids, unit_fees, stored_lines)
        line_key = (order.marketplace_id, order.channel, order.purchased_at)
        if not lines or (stored and (stored.line_key, stored_lines) == (line_key, lines)):
            continue
        has_correction |= stored is not None and _is_correction(stored, order, lines)
        order_id = changed_ids[order.amazon_order_id] = order_ids[order.amazon_order_id]
        changed_product_ids.update(line.product_id for line in stored_lines + lines)
        rows += _build_line_rows(store, order, order_id, lines)
    if not rows:
        return
    if has_correction:
        increment_correction_version(session, store.organization_id)
    dates = {row["purchase_date"] for row in rows}
    dates |= find_refund_dates(session, store.id, list(changed_ids))
    if replaced_ids := [changed_ids[key] for key in changed_ids.keys() & stored_orders.keys()]:
        statement = delete(OrderLine).where(OrderLine.order_id.in_(replaced_ids))
        dates.update(session.connection().scalars(statement.returning(OrderLine.purchase_date)))
    insert_rows(session, insert(get_table(OrderLine)), rows)
    # A large batch holds most of its days' lines, so a filter on products would only add seeks.
    is_large = len(rows) > MAX_BATCH_LINE_COUNT // 2
    rebuild_daily_totals(
        session,
        store.organization_id,
        dates=dates,
        product_ids=None if is_large else changed_product_ids,
    )


def _is_correction(stored: _StoredOrder, order: OrderRecord, lines: list[LineValues]) -> bool:
    """A new price or a canceled line is routine, and changes the sums of the daily totals."""
    marketplace_id, channel, purchased_at = stored.line_key
    get_local_date = MARKETPLACES_BY_ID[marketplace_id].get_local_date
    return (
        (marketplace_id, channel) != (order.marketplace_id, order.channel)
        or get_local_date(purchased_at) != get_local_date(order.purchased_at)
        or not collect_counted_units(lines) <= collect_counted_units(stored.lines)
    )


def _build_line_rows(
    store: Store, order: OrderRecord, order_id: int, lines: list[LineValues]
) -> list[dict[str, Any]]:
    marketplace = MARKETPLACES_BY_ID[order.marketplace_id]
    shared_values = {
        "order_id": order_id,
        "organization_id": store.organization_id,
        "marketplace_id": marketplace.id,
        "currency": marketplace.currency,
        "channel": order.channel,
        "purchased_at": order.purchased_at,
        "purchase_date": marketplace.get_local_date(order.purchased_at),
        "purchase_minute": marketplace.get_local_minute(order.purchased_at),
    }
    return [
        {**shared_values, **line._asdict(), "line_index": line_index}
        for line_index, line in enumerate(lines)
    ]
