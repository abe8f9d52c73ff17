"""Reads the orders that review requests refer to."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import Session

from tallyport.enums import OrderStatus, OrderTransactionType
from tallyport.feedback.eligibility import WINDOW_END, OrderFacts, build_delivery_condition
from tallyport.models.feedback import FeedbackSend
from tallyport.models.finances import OrderTransaction
from tallyport.models.orders import Order, OrderLine
from tallyport.models.products import Product
from tallyport.models.stores import Store

_IS_REFUNDED = exists().where(
    OrderTransaction.store_id == Order.store_id,
    OrderTransaction.amazon_order_id == Order.amazon_order_id,
    OrderTransaction.type == OrderTransactionType.REFUND,
)


def load_order_facts(session: Session, *conditions: ColumnElement[bool]) -> list[OrderFacts]:
    statement = select(
        Order.id,
        Order.amazon_order_id,
        Order.marketplace_id,
        Order.channel,
        Order.status,
        Order.is_replacement,
        _IS_REFUNDED,
        Order.purchased_at,
        Order.shipped_at,
        Order.estimated_delivery_at,
    )
    return list(map(OrderFacts._make, session.connection().execute(statement.where(*conditions))))


def list_connected_stores(session: Session, organization_id: int) -> list[Store]:
    return list(
        session.scalars(
            select(Store).where(
                Store.organization_id == organization_id,
                Store.encrypted_refresh_token.is_not(None),
            )
        )
    )


def list_unassigned_orders(
    session: Session, store: Store, delivered_until: datetime, now: datetime
) -> list[OrderFacts]:
    """Return the orders without a send whose window has not closed at `now`."""
    return load_order_facts(session, _build_unassigned_condition(store, delivered_until, now))


def count_eligible_orders(
    session: Session, store: Store, refund_states: Collection[bool], delay: timedelta, now: datetime
) -> tuple[int, int]:
    """Count the delivered orders without a send or a skip reason: the due ones, and all.

    `refund_states` holds the values of `OrderFacts.is_refunded` that count.
    """
    is_due = build_delivery_condition(now - WINDOW_END, now - delay)
    statement = select(func.count().filter(is_due), func.count()).where(
        _build_unassigned_condition(store, now, now),
        Order.status != OrderStatus.CANCELED,
        ~Order.is_replacement,
        _IS_REFUNDED.in_(refund_states),
    )
    due_count, total_count = session.execute(statement).one()
    return due_count, total_count


def _build_unassigned_condition(
    store: Store, delivered_until: datetime, now: datetime
) -> ColumnElement[bool]:
    has_send = exists().where(
        FeedbackSend.organization_id == Order.organization_id,
        FeedbackSend.amazon_order_id == Order.amazon_order_id,
    )
    return and_(
        Order.organization_id == store.organization_id,
        # The addition keeps SQLite from reading all of the store's orders by a store_id index.
        Order.store_id + 0 == store.id,
        build_delivery_condition(now - WINDOW_END, delivered_until),
        Order.status.not_in([OrderStatus.PENDING, OrderStatus.UNSHIPPED]),
        ~Order.is_multi_channel,
        ~has_send,
    )


def load_first_products(session: Session, order_ids: Collection[int]) -> dict[int, Product]:
    """Return the product of each order's first line, by order id."""
    rows = session.execute(
        select(OrderLine.order_id, Product)
        .join(Product, Product.id == OrderLine.product_id)
        .where(OrderLine.order_id.in_(order_ids), OrderLine.line_index == 0)
    )
    return dict(rows.all())
