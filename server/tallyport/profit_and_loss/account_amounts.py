"""Amounts that belong to no order's profit: Amazon's account transactions and returned stock."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from tallyport.analytics.scope import DateRange, SalesScope
from tallyport.enums import AccountTransactionCategory
from tallyport.models.finances import AccountTransaction, ProductReturn
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.sql import sum_integers
from tallyport.rollups.lines import select_unit_cost


class AccountAmount(NamedTuple):
    """Money paid to the seller is positive."""

    category: AccountTransactionCategory
    marketplace_id: str
    posted_date: date
    amount: int


def load_account_amounts(
    session: Session, scope: SalesScope, date_range: DateRange
) -> Sequence[AccountAmount]:
    transaction = AccountTransaction
    group_columns = (transaction.category, transaction.marketplace_id, transaction.posted_date)
    rows = session.execute(
        select(*group_columns, sum_integers(transaction.amount))
        .where(
            transaction.organization_id == scope.organization_id,
            transaction.posted_date.between(date_range.start_date, date_range.last_date),
            transaction.marketplace_id.in_(scope.marketplace_ids),
            transaction.currency == scope.currency,
        )
        .group_by(*group_columns)
    )
    return [AccountAmount._make(row) for row in rows]


def load_returned_costs(
    session: Session, scope: SalesScope, date_range: DateRange
) -> dict[date, int]:
    """Return by return date what the units that came back sellable cost when they were sold."""
    unit_cost = select_unit_cost(OrderLine.product_id, OrderLine.currency, OrderLine.purchase_date)
    rows = session.execute(
        select(ProductReturn.return_date, sum_integers(ProductReturn.quantity * unit_cost))
        .join(
            Order,
            and_(
                Order.store_id == ProductReturn.store_id,
                Order.amazon_order_id == ProductReturn.amazon_order_id,
            ),
        )
        .join(
            OrderLine,
            and_(OrderLine.order_id == Order.id, OrderLine.product_id == ProductReturn.product_id),
        )
        .where(
            ProductReturn.organization_id == scope.organization_id,
            ProductReturn.return_date.between(date_range.start_date, date_range.last_date),
            ProductReturn.is_sellable,
            OrderLine.kind == LineKind.SALE,
            OrderLine.marketplace_id.in_(scope.marketplace_ids),
        )
        .group_by(ProductReturn.return_date)
    )
    return dict(rows.all())
