"""Prices pending orders that were imported before their listings."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyport.enums import OrderStatus
from tallyport.marketplaces import Marketplace
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.products import Listing
from tallyport.models.sql import get_table
from tallyport.models.stores import Store
from tallyport.rollups.rebuild import rebuild_daily_totals


def estimate_pending_prices(session: Session, store: Store, marketplace: Marketplace) -> None:
    """Give the listing price to the pending lines in `marketplace` that have no price yet."""
    pending_order_ids = select(Order.id).where(
        Order.organization_id == store.organization_id,
        Order.status == OrderStatus.PENDING,
        Order.marketplace_id == marketplace.id,
    )
    price = (
        select(Listing.price)
        .where(Listing.product_id == OrderLine.product_id, Listing.marketplace_id == marketplace.id)
        .scalar_subquery()
    )
    estimate = price * OrderLine.quantity
    statement = (
        update(get_table(OrderLine))
        .where(
            OrderLine.order_id.in_(pending_order_ids),
            OrderLine.kind == LineKind.SALE,
            OrderLine.sales_amount.is_(None),
            price.is_not(None),
        )
        .values(sales_amount=estimate, revenue_amount=estimate, is_price_estimated=True)
        .returning(OrderLine.purchase_date, OrderLine.product_id)
    )
    lines = session.execute(statement).all()
    rebuild_daily_totals(
        session,
        store.organization_id,
        dates={line.purchase_date for line in lines},
        product_ids={line.product_id for line in lines},
    )
