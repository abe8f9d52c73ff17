"""The inventory list: filters, sort orders and pages."""

from collections import Counter
from collections.abc import Callable, Sequence
from operator import attrgetter

from tallyport.inventory.paging import SortKey, get_title_key, select_page
from tallyport.inventory.positions import Inventory, StockPosition, count_skus
from tallyport.inventory.restock import Urgency
from tallyport.inventory.rows import build_stock_row
from tallyport.inventory.schemas import (
    StockFilter,
    StockPage,
    StockQuery,
    StockSort,
    UrgencyCount,
)

_URGENCY_RANKS = {urgency: rank for rank, urgency in enumerate(Urgency)}
# Infinity has no JSON form, and sort keys travel in cursors.
_UNBOUNDED = 1e18

_FILTER_ATTRIBUTES = {
    "channel": attrgetter("pool.channel"),
    "supplier_id": attrgetter("product.supplier_id"),
    "brand": attrgetter("product.brand"),
    "urgency": attrgetter("advice.urgency"),
    "is_at_risk": attrgetter("advice.is_at_risk"),
    "is_lead_time_set": attrgetter("lead_time.is_set"),
}


def _get_days_left(position: StockPosition) -> float:
    return _UNBOUNDED if position.advice.days_left is None else float(position.advice.days_left)


def _get_order_by_ordinal(position: StockPosition) -> float:
    order_by_date = position.advice.order_by_date
    return _UNBOUNDED if order_by_date is None else order_by_date.toordinal()


_SORT_VALUES: dict[StockSort, Callable[[StockPosition], float]] = {
    StockSort.URGENCY: lambda position: _URGENCY_RANKS[position.advice.urgency],
    StockSort.AVAILABLE: attrgetter("available"),
    StockSort.INBOUND: attrgetter("inbound"),
    StockSort.DAILY_UNITS: lambda position: float(position.daily_units),
    StockSort.DAYS_LEFT: _get_days_left,
    StockSort.RESTOCK_QUANTITY: attrgetter("advice.restock_quantity"),
    StockSort.ORDER_BY_DATE: _get_order_by_ordinal,
}


def get_sort_key(position: StockPosition, sort: StockSort) -> SortKey:
    """Break ties by the fewest days left, then by the largest restock quantity."""
    product_id, pool_id = position.product.id, position.pool.id
    if sort == StockSort.TITLE:
        return (0, 0, 0, get_title_key(position.product.title), product_id, pool_id)
    days_left, quantity = _get_days_left(position), position.advice.restock_quantity
    return (_SORT_VALUES[sort](position), days_left, -quantity, "", product_id, pool_id)


def filter_positions(inventory: Inventory, criteria: StockFilter) -> Sequence[StockPosition]:
    """Keep the positions that match every set field, and every word of `criteria.search`."""
    positions = inventory.positions
    for name, get_value in _FILTER_ATTRIBUTES.items():
        if (expected := getattr(criteria, name)) is not None:
            positions = [position for position in positions if get_value(position) == expected]
    for word in set(criteria.search.casefold().split()):
        positions = [position for position in positions if word in _get_search_text(position)]
    return positions


def _get_search_text(position: StockPosition) -> str:
    product = position.product
    return f"{product.title} {product.sku} {product.asin or ''} {product.brand or ''}".casefold()


def build_stock_page(inventory: Inventory, query: StockQuery) -> StockPage:
    positions = filter_positions(inventory, query)
    entries = ((get_sort_key(position, query.sort), position) for position in positions)
    page, next_cursor = select_page(entries, query, query.direction == "desc")
    sku_urgencies = {(position.product.id, position.advice.urgency) for position in positions}
    counts = Counter(urgency for _, urgency in sku_urgencies)
    return StockPage(
        items=[build_stock_row(inventory, position) for position in page],
        next_cursor=next_cursor,
        sku_count=count_skus(positions),
        urgency_counts=[UrgencyCount(urgency=key, count=counts[key]) for key in Urgency],
    )
