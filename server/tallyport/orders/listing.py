"""Pages of orders, by purchase time or by total."""

from operator import attrgetter
from typing import Annotated, Any

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, asc, case, desc, func, literal, select, tuple_
from sqlalchemy.orm import Session

from tallyport.api.fields import RecordId
from tallyport.api.pagination import decode_cursor, split_page
from tallyport.errors import InvalidFieldError
from tallyport.marketplaces import MARKETPLACES
from tallyport.models.orders import LineKind, Order, OrderLine
from tallyport.models.sql import sum_integers
from tallyport.orders.filters import build_order_conditions
from tallyport.orders.schemas import OrderFilters

MAX_TOTAL_SORT_COUNT = 100_000
"""Totals are not stored, so sorting by them reads the lines of every matching order."""

_TIME_SORT_KEY = TypeAdapter(
    tuple[Annotated[AwareDatetime, Field(gt="1900-01-01T00:00Z", lt="9000-01-01T00:00Z")], RecordId]
)
_TOTAL_SORT_KEY = TypeAdapter(tuple[Annotated[int, Field(gt=-(2**63), lt=2**63)], RecordId])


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
    is_ascending: bool = False,
) -> tuple[list[Order], str | None]:
    """Return up to `limit` orders after `cursor` by purchase time, and the next page's cursor."""
    statement = select(Order).where(*build_order_conditions(session, organization_id, filters))
    last_key = None if cursor is None else decode_cursor(cursor, _TIME_SORT_KEY)
    statement = _sort_orders(statement, Order.purchased_at.expression, last_key, is_ascending)
    orders = session.scalars(statement.limit(limit + 1)).all()
    return split_page(orders, limit, attrgetter("purchased_at", "id"))


def load_orders_by_total(
    session: Session,
    organization_id: int,
    filters: OrderFilters,
    cursor: str | None,
    limit: int,
    *,
    is_ascending: bool = False,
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
    last_key = None if cursor is None else decode_cursor(cursor, _TOTAL_SORT_KEY)
    statement = _sort_orders(select(Order, total).where(*conditions), total, last_key, is_ascending)
    rows = session.execute(statement.limit(limit + 1)).all()
    page, next_cursor = split_page(rows, limit, lambda row: (row.total, row.Order.id))
    return [row.Order for row in page], next_cursor


def _sort_orders(
    statement: Select[*tuple[Any, ...]],
    sort_value: ColumnElement[Any],
    last_key: tuple[object, int] | None,
    is_ascending: bool,
) -> Select[*tuple[Any, ...]]:
    """Order `statement` by `sort_value` and id, starting after `last_key`."""
    direction = asc if is_ascending else desc
    statement = statement.order_by(direction(sort_value), direction(Order.id))
    if last_key is None:
        return statement
    key = tuple_(sort_value, Order.id)
    boundary = tuple_(literal(last_key[0], sort_value.type), literal(last_key[1]))
    return statement.where(key > boundary if is_ascending else key < boundary)
