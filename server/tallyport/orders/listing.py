"""Pages of orders, by purchase time."""

from operator import attrgetter
from typing import Annotated

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import asc, desc, literal, select, tuple_
from sqlalchemy.orm import Session

from tallyport.api.fields import RecordId
from tallyport.api.pagination import decode_cursor, split_page
from tallyport.models.orders import Order
from tallyport.orders.filters import build_order_conditions
from tallyport.orders.schemas import OrderFilters

_SORT_KEY = TypeAdapter(
    tuple[Annotated[AwareDatetime, Field(gt="1900-01-01T00:00Z", lt="9000-01-01T00:00Z")], RecordId]
)


def load_orders(
    session: Session,
    organization_id: int,
    filters: OrderFilters,
    cursor: str | None,
    limit: int,
    *,
    is_oldest_first: bool = False,
) -> tuple[list[Order], str | None]:
    """Return up to `limit` orders after `cursor`, and the cursor of the next page."""
    direction = asc if is_oldest_first else desc
    statement = (
        select(Order)
        .where(*build_order_conditions(session, organization_id, filters))
        .order_by(direction(Order.purchased_at), direction(Order.id))
        .limit(limit + 1)
    )
    if cursor is not None:
        purchased_at, order_id = decode_cursor(cursor, _SORT_KEY)
        last_key = tuple_(literal(purchased_at, Order.purchased_at.type), literal(order_id))
        key = tuple_(Order.purchased_at, Order.id)
        statement = statement.where(key > last_key if is_oldest_first else key < last_key)
    return split_page(session.scalars(statement).all(), limit, attrgetter("purchased_at", "id"))
