"""Keeps each listing's estimated fee per unit, and applies it to lines whose fees are unposted."""

from collections.abc import Iterable
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, bindparam, or_, select, update
from sqlalchemy.orm import Session

from tallyport.amazon.finances import TransactionItem
from tallyport.enums import Channel
from tallyport.marketplaces import Marketplace
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.products import Listing
from tallyport.models.sql import get_table
from tallyport.models.stores import Store
from tallyport.rollups.lines import build_shipment_condition
from tallyport.rollups.rebuild import find_order_dates, rebuild_daily_totals
from tallyport.store_sync.product_writer import add_listings


class PostedFee(NamedTuple):
    marketplace: Marketplace
    product_id: int
    posted_at: datetime
    item: TransactionItem


class LineEstimate(NamedTuple):
    amazon_order_id: str
    order_id: int
    product_id: int
    fee_amount: int


def write_posted_unit_fees(session: Session, store: Store, fees: Iterable[PostedFee]) -> None:
    """Keep the latest fee per unit of each listing. Free replacements are not typical."""
    latest_fees = {
        (fee.marketplace, fee.product_id): fee
        for fee in sorted(fees, key=lambda fee: fee.posted_at)
        if fee.item.quantity > 0 and fee.item.revenue_amount > 0
    }
    if not latest_fees:
        return
    for marketplace in {marketplace for marketplace, _ in latest_fees}:
        channels = {
            fee.product_id: _infer_channel(fee.item)
            for fee in latest_fees.values()
            if fee.marketplace == marketplace
        }
        add_listings(session, store, marketplace, channels)
    posted_at = bindparam("posted_at", type_=Listing.unit_fee_posted_at.type)
    session.execute(
        update(get_table(Listing))
        .where(
            Listing.product_id == bindparam("target_product_id"),
            Listing.marketplace_id == bindparam("target_marketplace_id"),
            or_(Listing.unit_fee_posted_at.is_(None), Listing.unit_fee_posted_at <= posted_at),
        )
        .values(estimated_unit_fee=bindparam("unit_fee"), unit_fee_posted_at=posted_at),
        [
            {
                "target_product_id": fee.product_id,
                "target_marketplace_id": fee.marketplace.id,
                "posted_at": fee.posted_at,
                "unit_fee": round(sum(fee.item.fee_amounts.values()) / fee.item.quantity),
            }
            for fee in latest_fees.values()
        ],
    )


def find_line_estimates(
    session: Session, store: Store, start_date: date, *, should_replace: bool, limit: int
) -> list[LineEstimate]:
    """Return the sales since `start_date` that have neither a posted shipment nor an estimate.

    With `should_replace`, also return those whose estimate differs from their listing's.
    """
    estimate = Listing.estimated_unit_fee * OrderLine.quantity
    is_outdated: ColumnElement[bool] = OrderLine.estimated_fee_amount.is_(None)
    if should_replace:
        is_outdated |= OrderLine.estimated_fee_amount != estimate
    query = (
        select(Order.amazon_order_id, OrderLine.order_id, OrderLine.product_id, estimate)
        .select_from(OrderLine)
        .join(Order, Order.id == OrderLine.order_id)
        .join(
            Listing,
            (Listing.product_id == OrderLine.product_id)
            & (Listing.marketplace_id == OrderLine.marketplace_id),
        )
        .where(
            OrderLine.organization_id == store.organization_id,
            OrderLine.purchase_date >= start_date,
            OrderLine.kind == LineKind.SALE,
            # As an expression, the column cannot use its index, so the date index applies.
            Order.store_id + 0 == store.id,
            ~Order.is_replacement,
            Listing.estimated_unit_fee.is_not(None),
            is_outdated,
            ~build_shipment_condition(),
        )
        .limit(limit)
    )
    return [LineEstimate._make(row) for row in session.execute(query)]


def write_line_estimates(session: Session, store: Store, estimates: list[LineEstimate]) -> None:
    session.execute(
        update(get_table(OrderLine))
        .where(
            OrderLine.order_id == bindparam("target_order_id"),
            OrderLine.product_id == bindparam("target_product_id"),
            OrderLine.kind == LineKind.SALE,
        )
        .values(estimated_fee_amount=bindparam("fee_amount")),
        [
            {
                "target_order_id": estimate.order_id,
                "target_product_id": estimate.product_id,
                "fee_amount": estimate.fee_amount,
            }
            for estimate in estimates
        ],
    )
    rebuild_daily_totals(
        session,
        store.organization_id,
        dates=find_order_dates(session, store.id, {entry.amazon_order_id for entry in estimates}),
        product_ids={estimate.product_id for estimate in estimates},
    )


def _infer_channel(item: TransactionItem) -> Channel:
    return Channel.FBA if any(name.startswith("FBA") for name in item.fee_amounts) else Channel.FBM
