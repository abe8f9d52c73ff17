"""Estimates the amounts of pending orders, for which Amazon gives no price."""

from fractions import Fraction
from typing import Any

from sqlalchemy import ColumnElement, and_, bindparam, select, update
from sqlalchemy.orm import Session

from tallyport.enums import OrderStatus
from tallyport.marketplaces import Marketplace
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.products import Listing
from tallyport.models.sql import get_table
from tallyport.models.stores import Store
from tallyport.rollups.rebuild import find_order_dates, rebuild_daily_totals

_TAX_SAMPLE_LINE_COUNT = 20


def estimate_pending_prices(session: Session, store: Store, marketplace: Marketplace) -> None:
    """Give the listing price to the pending lines in `marketplace` that have no price yet."""
    lines = session.execute(
        select(
            Order.amazon_order_id,
            OrderLine.order_id,
            OrderLine.product_id,
            (Listing.price * OrderLine.quantity).label("sales_amount"),
        )
        .select_from(Order)
        .join(OrderLine, OrderLine.order_id == Order.id)
        .join(Listing, Listing.product_id == OrderLine.product_id)
        .where(
            Order.organization_id == store.organization_id,
            Order.status == OrderStatus.PENDING,
            Order.marketplace_id == marketplace.id,
            OrderLine.kind == LineKind.SALE,
            OrderLine.sales_amount.is_(None),
            Listing.marketplace_id == marketplace.id,
            Listing.price.is_not(None),
        )
    ).all()
    if not lines:
        return
    product_ids = {line.product_id for line in lines}
    tax_shares = _estimate_tax_shares(session, store, marketplace, product_ids)
    rows = []
    for line in lines:
        sales_amount: int = line.sales_amount
        tax_share = tax_shares.get(line.product_id)
        tax_amount = None if tax_share is None else round(sales_amount * tax_share)
        rows.append(
            {
                "target_order_id": line.order_id,
                "target_product_id": line.product_id,
                "sales_amount": sales_amount,
                "revenue_amount": sales_amount - (tax_amount or 0),
                "tax_amount": tax_amount,
                "is_price_estimated": True,
            }
        )
    statement = update(get_table(OrderLine)).where(
        OrderLine.order_id == bindparam("target_order_id"),
        OrderLine.product_id == bindparam("target_product_id"),
        OrderLine.kind == LineKind.SALE,
    )
    session.execute(statement, rows)
    dates = find_order_dates(session, store.id, {line.amazon_order_id for line in lines})
    rebuild_daily_totals(session, store.organization_id, dates=dates, product_ids=product_ids)


def _estimate_tax_shares(
    session: Session, store: Store, marketplace: Marketplace, product_ids: set[int]
) -> dict[int, Fraction | None]:
    """Return the VAT in a price, as in the product's latest sales, else the marketplace's.

    Without any such sale, the standard rate applies.
    """
    if not marketplace.prices_include_tax:
        return {}
    is_priced_sale = and_(
        OrderLine.marketplace_id == marketplace.id,
        OrderLine.kind == LineKind.SALE,
        OrderLine.revenue_amount > 0,
        ~OrderLine.is_price_estimated,
    )

    def load_tax_share(
        condition: ColumnElement[bool], newest_first: ColumnElement[Any]
    ) -> Fraction | None:
        sales = session.execute(
            select(OrderLine.revenue_amount, OrderLine.tax_amount)
            .where(is_priced_sale, condition)
            .order_by(newest_first)
            .limit(_TAX_SAMPLE_LINE_COUNT)
        ).all()
        tax_amount = sum(sale.tax_amount or 0 for sale in sales)
        gross_amount = sum(sale.revenue_amount for sale in sales) + tax_amount
        return Fraction(tax_amount, gross_amount) if gross_amount else None

    marketplace_share = load_tax_share(
        OrderLine.organization_id == store.organization_id, OrderLine.purchase_date.desc()
    )
    if marketplace_share is None and (percent := marketplace.standard_tax_percent) is not None:
        marketplace_share = Fraction(percent, 100 + percent)
    shares = {}
    for product_id in product_ids:
        share = load_tax_share(OrderLine.product_id == product_id, OrderLine.purchased_at.desc())
        shares[product_id] = marketplace_share if share is None else share
    return shares
