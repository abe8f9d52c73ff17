"""Adds the buyer key, shipment time and delivery estimate of FBA orders."""

import hmac
from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import Session

from tallyport.amazon.records import ShipmentRecord
from tallyport.models.accounts import Organization
from tallyport.models.orders import Order
from tallyport.models.sql import get_table
from tallyport.models.stores import Store
from tallyport.rollups.rebuild import find_order_dates, rebuild_daily_totals

_BUYER_KEY_LENGTH = 24


def derive_buyer_key(secret: str, buyer_email: str) -> str:
    digest = hmac.digest(secret.encode(), buyer_email.strip().lower().encode(), "sha256")
    return digest.hex()[:_BUYER_KEY_LENGTH]


def merge_shipments(shipments: Iterable[ShipmentRecord]) -> list[ShipmentRecord]:
    """Return one record for each order, with the times of its last shipment."""
    merged: dict[str, ShipmentRecord] = {}
    for shipment in shipments:
        order = merged.setdefault(shipment.amazon_order_id, shipment)
        order.buyer_email = order.buyer_email or shipment.buyer_email
        order.shipped_at = _get_latest_time(order.shipped_at, shipment.shipped_at)
        order.estimated_delivery_at = _get_latest_time(
            order.estimated_delivery_at, shipment.estimated_delivery_at
        )
    return list(merged.values())


def write_shipments(session: Session, store: Store, shipments: Sequence[ShipmentRecord]) -> None:
    """Update the orders that the store has. A value that a record lacks stays as it is."""
    secret = session.get_one(Organization, store.organization_id).buyer_key_secret
    buyer_keys = {
        shipment.amazon_order_id: derive_buyer_key(secret, shipment.buyer_email)
        for shipment in shipments
        if shipment.buyer_email
    }
    stored_keys = select(Order.amazon_order_id, Order.buyer_key).where(
        Order.store_id == store.id, Order.amazon_order_id.in_(buyer_keys)
    )
    changed_ids = [
        amazon_order_id
        for amazon_order_id, buyer_key in session.execute(stored_keys)
        if buyer_key != buyer_keys[amazon_order_id]
    ]
    table = get_table(Order)
    values = {
        name: func.coalesce(bindparam(f"new_{name}", type_=table.c[name].type), table.c[name])
        for name in ("buyer_key", "shipped_at", "estimated_delivery_at")
    }
    session.execute(
        update(table)
        .where(Order.store_id == store.id, Order.amazon_order_id == bindparam("target_id"))
        .values(values),
        [
            {
                "target_id": shipment.amazon_order_id,
                "new_buyer_key": buyer_keys.get(shipment.amazon_order_id),
                "new_shipped_at": shipment.shipped_at,
                "new_estimated_delivery_at": shipment.estimated_delivery_at,
            }
            for shipment in shipments
        ],
    )
    dates = find_order_dates(session, store.id, changed_ids)
    rebuild_daily_totals(session, store.organization_id, dates=dates)


def _get_latest_time(*times: datetime | None) -> datetime | None:
    return max(filter(None, times), default=None)
