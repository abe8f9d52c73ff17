"""SKUs that are out of stock, or will be before a new order can arrive."""

import math
from collections.abc import Iterator

from tallyport.attention.context import AttentionContext, Finding
from tallyport.attention.schemas import StockShortageFacts
from tallyport.inventory.forecast import estimate_shortage
from tallyport.inventory.positions import StockPosition
from tallyport.inventory.restock import Urgency

DEFAULT_SHORTAGE_DAY_COUNT = 7
"""How long a stock-out is assumed to last when the SKU has no lead time."""


def find_stock_shortages(context: AttentionContext) -> Iterator[Finding]:
    """An item ends when enough is on order, because the restock quantity is then 0."""
    for position in context.inventory.positions:
        is_in_scope = any(
            marketplace.id in context.scope.marketplace_ids for marketplace in position.marketplaces
        )
        if position.advice.urgency != Urgency.ORDER_NOW or not is_in_scope:
            continue
        day_count, lost_unit_count = _estimate_lost_sales(position)
        amount = position.sales.estimate_revenue(lost_unit_count).get(context.scope.currency, 0)
        is_out_of_stock = position.available <= 0
        if amount <= 0:
            continue
        # The key differs by state, so that a snoozed warning returns when the stock is gone.
        state = "out_of_stock" if is_out_of_stock else "low_stock"
        yield Finding(
            key=f"{state}:{position.product.id}:{position.pool.id}",
            amount=amount,
            product_id=position.product.id,
            facts=StockShortageFacts(
                kind="stock_shortage",
                pool=position.pool.id,
                is_out_of_stock=is_out_of_stock,
                days_left=math.floor(position.advice.days_left or 0),
                restock_day_count=position.lead_time.total_days,
                restock_quantity=position.advice.restock_quantity,
                shortage_day_count=day_count,
                lost_unit_count=lost_unit_count,
            ),
        )


def _estimate_lost_sales(position: StockPosition) -> tuple[int, float]:
    """Return the days without stock and the units that they lose."""
    if position.lead_time.total_days == 0:
        return DEFAULT_SHORTAGE_DAY_COUNT, float(position.daily_units * DEFAULT_SHORTAGE_DAY_COUNT)
    shortage = estimate_shortage(position)
    return (shortage.day_count, shortage.lost_units) if shortage else (0, 0)
