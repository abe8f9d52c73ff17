"""The notification for a new order."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.models.notifications import NotificationEvent
from tallyport.models.orders import Order
from tallyport.money import format_amount
from tallyport.notifications.outbox import Notification, enqueue_notifications
from tallyport.orders.figures import load_order_figures
from tallyport.orders.schemas import OrderDetail


def announce_orders(
    session: Session, organization_id: int, order_ids: Collection[int], now: datetime
) -> None:
    orders = session.scalars(select(Order).where(Order.id.in_(order_ids))).all()
    notifications = [_describe_order(order) for order in load_order_figures(session, orders)]
    enqueue_notifications(session, organization_id, NotificationEvent.NEW_ORDER, notifications, now)


def _describe_order(order: OrderDetail) -> Notification:
    title = "New order"
    if order.total_amount:
        estimate_mark = "≈ " if order.is_total_estimated else ""
        title += f": {estimate_mark}{format_amount(order.total_amount, order.currency)}"
    body = f"{order.lines[0].quantity} × {order.title}" if order.lines else order.amazon_order_id
    if order.line_count > 1:
        body += f" and {order.line_count - 1} more"
    return Notification(title, body, order.id)
