"""Translates `OrderFilters` into conditions that stay fast at a million orders."""

import re

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    exists,
    false,
    func,
    or_,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute, Session

from tallyport.marketplaces import MARKETPLACES_BY_ID, list_currency_marketplace_ids
from tallyport.models.orders import Order, OrderLine
from tallyport.models.products import Product
from tallyport.models.stores import Store, StoreMarketplace
from tallyport.orders.schemas import OrderFilters

MAX_SPARSE_MATCH_COUNT = 2000
"""Fewer matches are fetched by id. More are dense enough to meet while scanning by time."""

_ORDER_ID_PREFIX_PATTERN = re.compile(r"[0-9A-Z]{3}-[0-9-]+")
_ORDER_ID_SUFFIX_PATTERN = re.compile(r"[0-9]{4,7}")


def build_order_conditions(
    session: Session, organization_id: int, filters: OrderFilters
) -> list[ColumnElement[bool]]:
    """Return the conditions on `Order` that select the organization's matching orders."""
    matches = []
    if filters.search:
        matches.append(_match_search(session, organization_id, filters.search))
    if filters.product_id is not None:
        matches.append(_match_products(session, [filters.product_id]))
    if filters.buyer_key is not None:
        is_buyer = and_(
            Order.organization_id == organization_id, Order.buyer_key == filters.buyer_key
        )
        matches.append(_find_matches(session, select(Order.id).where(is_buyer), is_buyer))

    conditions = [match.build_condition() for match in matches]
    if any(match.is_sparse for match in matches):
        # As an expression, the column cannot use an index, so the planner looks up the ids.
        conditions.append(Order.organization_id + 0 == organization_id)
    else:
        conditions.append(Order.organization_id == organization_id)
    if filters.marketplace_id is not None:
        conditions.append(Order.marketplace_id == filters.marketplace_id)
    if filters.currency is not None:
        marketplace_ids = list_currency_marketplace_ids(filters.currency)
        conditions.append(Order.marketplace_id.in_(marketplace_ids))
    if filters.channel is not None:
        conditions.append(Order.channel == filters.channel)
    if filters.has_buyer_key is not None:
        # A function of the column keeps the planner on the index that is sorted by time.
        has_buyer_key = func.coalesce(Order.buyer_key, "") != ""
        conditions.append(has_buyer_key if filters.has_buyer_key else ~has_buyer_key)
    if filters.status is not None:
        conditions.append(Order.status == filters.status)
    return conditions + _build_date_conditions(session, organization_id, filters)


class _Matches:
    """The orders with one of `order_ids`, and those that meet one of `dense_conditions`."""

    def __init__(self, order_ids: list[int], dense_conditions: list[ColumnElement[bool]]) -> None:
        self._order_ids = order_ids
        self._dense_conditions = dense_conditions

    def __or__(self, other: "_Matches") -> "_Matches":
        return _Matches(
            self._order_ids + other._order_ids, self._dense_conditions + other._dense_conditions
        )

    @property
    def is_sparse(self) -> bool:
        return not self._dense_conditions

    def build_condition(self) -> ColumnElement[bool]:
        return or_(Order.id.in_(self._order_ids), *self._dense_conditions)


def _find_matches(
    session: Session, id_statement: Select[int], equivalent_condition: ColumnElement[bool]
) -> _Matches:
    if session.scalar(id_statement.offset(MAX_SPARSE_MATCH_COUNT - 1).limit(1)) is None:
        return _Matches(list(session.scalars(id_statement)), [])
    return _Matches([], [equivalent_condition])


def _match_search(session: Session, organization_id: int, search: str) -> _Matches:
    # SQLite's LIKE ignores case by itself, and lowering each value would double the scan's time.
    is_sqlite = session.get_bind().dialect.name == "sqlite"
    text_matches = [
        (column.contains if is_sqlite else column.icontains)(search, autoescape=True)
        for column in (Product.sku, Product.title)
    ]
    product_ids = session.scalars(
        select(Product.id).where(
            Product.organization_id == organization_id,
            or_(*text_matches, Product.asin == search.upper()),
        )
    )
    matches = _match_products(session, list(product_ids))
    id_text = search.removeprefix("#").upper()
    if _ORDER_ID_PREFIX_PATTERN.fullmatch(id_text):
        matches |= _match_prefix(session, organization_id, Order.amazon_order_id, id_text)
    if _ORDER_ID_SUFFIX_PATTERN.fullmatch(id_text):
        matches |= _match_prefix(session, organization_id, Order.amazon_order_id_suffix, id_text)
    return matches


def _match_products(session: Session, product_ids: list[int]) -> _Matches:
    return _find_matches(
        session,
        select(OrderLine.order_id).where(OrderLine.product_id.in_(product_ids)),
        exists().where(OrderLine.order_id == Order.id, (OrderLine.product_id + 0).in_(product_ids)),
    )


def _match_prefix(
    session: Session, organization_id: int, column: InstrumentedAttribute[str], prefix: str
) -> _Matches:
    """Use a range, because LIKE alone cannot use the index. `Z` sorts after every digit."""
    store_ids = select(Store.id).where(Store.organization_id == organization_id)
    has_prefix = column.startswith(prefix)
    id_statement = select(Order.id).where(
        Order.store_id.in_(store_ids), column >= prefix, column < f"{prefix}Z", has_prefix
    )
    return _find_matches(session, id_statement, has_prefix)


def _build_date_conditions(
    session: Session, organization_id: int, filters: OrderFilters
) -> list[ColumnElement[bool]]:
    """Bound each marketplace by its own midnight, inside one range that the index can use."""
    if filters.start_date is None and filters.end_date is None:
        return []
    marketplace_ids = session.scalars(
        select(StoreMarketplace.marketplace_id).filter_by(organization_id=organization_id)
    )
    marketplaces = [MARKETPLACES_BY_ID[marketplace_id] for marketplace_id in marketplace_ids]
    if not marketplaces:
        return [false()]
    conditions = []
    if filters.start_date is not None:
        starts = {item.id: item.get_day_start(filters.start_date) for item in marketplaces}
        conditions.append(Order.purchased_at >= min(starts.values()))
        conditions.extend(
            or_(Order.marketplace_id != marketplace_id, Order.purchased_at >= start)
            for marketplace_id, start in starts.items()
        )
    if filters.end_date is not None:
        ends = {item.id: item.get_day_start(filters.end_date) for item in marketplaces}
        conditions.append(Order.purchased_at < max(ends.values()))
        conditions.extend(
            or_(Order.marketplace_id != marketplace_id, Order.purchased_at < end)
            for marketplace_id, end in ends.items()
        )
    return conditions
