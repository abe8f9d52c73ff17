"""Amounts that belong to no order's profit: Amazon's account transactions and returned stock."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from tallyport.analytics.scope import DateRange, SalesScope
from tallyport.enums import AccountTransactionCategory
from tallyport.marketplaces import Marketplace, list_marketplaces
from tallyport.models.finances import AccountTransaction, ProductReturn
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.sql import sum_integers
from tallyport.models.stores import StoreMarketplace
from tallyport.rollups.lines import select_unit_cost


class AccountAmount(NamedTuple):
    """Money paid to the seller is positive."""

    category: AccountTransactionCategory
    marketplace_id: str
    posted_date: date
    amount: int


def load_account_amounts(
    session: Session, scope: SalesScope, date_range: DateRange
) -> dict[str, list[AccountAmount]]:
    """Return by currency the amounts that belong to the statement of `scope`."""
    transaction = AccountTransaction
    group_columns = (
        transaction.store_id,
        transaction.currency,
        transaction.category,
        transaction.marketplace_id,
        transaction.posted_date,
    )
    rows = session.execute(
        select(*group_columns, sum_integers(transaction.amount))
        .where(
            transaction.organization_id == scope.organization_id,
            transaction.posted_date.between(date_range.start_date, date_range.last_date),
        )
        .group_by(*group_columns)
    )
    marketplaces_by_store_id = _load_store_marketplaces(session, scope.organization_id)
    amounts: dict[str, list[AccountAmount]] = defaultdict(list)
    for store_id, currency, *values in rows:
        amount = AccountAmount._make(values)
        marketplace_id = _select_statement_marketplace(
            amount.marketplace_id, currency, marketplaces_by_store_id[store_id]
        )
        if marketplace_id in scope.marketplace_ids:
            amounts[currency].append(amount)
    return amounts


def _load_store_marketplaces(
    session: Session, organization_id: int
) -> defaultdict[int, list[Marketplace]]:
    """Return the marketplaces by store id, the main one first."""
    query = select(StoreMarketplace.marketplace_id, StoreMarketplace.store_id)
    store_ids = dict(session.execute(query.filter_by(organization_id=organization_id)).all())
    marketplaces: defaultdict[int, list[Marketplace]] = defaultdict(list)
    for marketplace in list_marketplaces(store_ids):
        marketplaces[store_ids[marketplace.id]].append(marketplace)
    return marketplaces


def _select_statement_marketplace(
    posted_id: str, currency: str, store_marketplaces: Sequence[Marketplace]
) -> str:
    """Amazon can post in a marketplace or a currency that the store, and so the app, lacks."""
    candidates = sorted(
        store_marketplaces, key=lambda entry: (entry.currency != currency, entry.id != posted_id)
    )
    return candidates[0].id if candidates else posted_id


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
