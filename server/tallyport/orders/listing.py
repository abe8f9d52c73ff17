"""Pages of orders, by purchase time or by total."""

from operator import attrgetter

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session

from tallyport.api.fields import RecordId
from tallyport.api.pagination import CursorInteger, CursorTime, build_page_statement, split_page
from tallyport.errors import InvalidFieldError
from tallyport.marketplaces import MARKETPLACES
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.sql import sum_integers
from tallyport.orders.filters import build_order_conditions
from tallyport.orders.schemas import OrderFilters

MAX_TOTAL_SORT_COUNT = 100_000
"""Totals are not stored, so sorting by them reads the lines of every matching order."""

_TIME_SORT_KEY = TypeAdapter(tuple[CursorTime, RecordId])
_TOTAL_SORT_KEY = TypeAdapter(tuple[CursorInteger, RecordId])


def _select_total() -> ColumnElement[int]:
    """Return `OrderSummary.total_amount` as SQL, with 0 for a canceled or unpriced order."""
    tax_exclusive_ids = [entry.id for entry in MARKETPLACES if not entry.prices_include_tax]
    included_tax = case(
        (OrderLine.marketplace_id.in_(tax_exclusive_ids), 0),
        else_=func.coalesce(OrderLine.tax_amount, 0),
    )
    total = select(sum_integers(OrderLine.revenue_amount + included_tax)).where(
        OrderLine.order_id == Order.id, OrderLine.kind != LineKind.CANCELED
    )
    return total.scalar_subquery()


_TOTAL = _select_total()


def load_orders(
    session: Session,
    organization_id: int,
    filters: OrderFilters,
    cursor: str | None,
    limit: int,
    *,
    is_descending: bool = True,
) -> tuple[list[Order], str | None]:
    """Return up to `limit` orders after `cursor` by purchase time, and the next page's cursor."""
    statement = select(Order).where(*build_order_conditions(session, organization_id, filters))
    sort_columns = (Order.purchased_at, Order.id)
    statement = build_page_statement(
        statement, sort_columns, _TIME_SORT_KEY, cursor, limit, is_descending=is_descending
    )
    return split_page(session.scalars(statement).all(), limit, attrgetter("purchased_at", "id"))


def load_orders_by_total(
    session: Session,
    organization_id: int,
    filters: OrderFilters,
    cursor: str | None,
    limit: int,
    *,
    is_descending: bool = True,
) -> tuple[list[Order], str | None]:
    """Like `load_orders`, by total. `filters` must select one currency."""
    if filters.marketplace_id is None and filters.currency is None:
        raise InvalidFieldError(
            "sort", "currency_required", "sort=total requires marketplace_id or currency"
        )
    conditions = build_order_conditions(session, organization_id, filters)
    if session.scalar(select(Order.id).where(*conditions).offset(MAX_TOTAL_SORT_COUNT).limit(1)):
        raise InvalidFieldError(
            "sort",
            "too_many_orders_to_sort",
            f"sort=total requires filters that match at most {MAX_TOTAL_SORT_COUNT} orders",
        )
    total = _TOTAL.label("total")
    statement = select(Order, total).where(*conditions)
    statement = build_page_statement(
        statement, (total, Order.id), _TOTAL_SORT_KEY, cursor, limit, is_descending=is_descending
    )
    rows = session.execute(statement).all()
    page, next_cursor = split_page(rows, limit, lambda row: (row.total, row.Order.id))
    return [row.Order for row in page], next_cursor
