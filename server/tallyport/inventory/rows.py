"""Converts stock positions to response rows."""

import math
from collections.abc import Mapping

from tallyport.enums import Channel
from tallyport.inventory.demand import MIN_RELIABLE_DAY_COUNT
from tallyport.inventory.pools import Pool
from tallyport.inventory.positions import Inventory, RemovedPosition, StockPosition
from tallyport.inventory.schemas import CurrencyAmount, StockIdentity, StockRow
from tallyport.marketplaces import SHARED_EU_POOL


def list_amounts(amounts: Mapping[str, int]) -> list[CurrencyAmount]:
    return [
        CurrencyAmount(currency=currency, amount=amount)
        for currency, amount in sorted(amounts.items(), key=lambda entry: (-entry[1], entry[0]))
    ]


def get_pool_code(pool: Pool) -> str | None:
    if pool.channel == Channel.FBM:
        return None
    return pool.id if pool.id == SHARED_EU_POOL else pool.marketplaces[0].country_code


def build_identity(
    inventory: Inventory, position: StockPosition | RemovedPosition
) -> StockIdentity:
    fba_pool_count = sum(pool.channel == Channel.FBA for pool in inventory.pools)
    return StockIdentity(
        product_id=position.product.id,
        pool=position.pool.id,
        channel=position.pool.channel,
        pool_code=get_pool_code(position.pool) if fba_pool_count > 1 else None,
        sku=position.product.sku,
        title=position.product.title,
        category=position.product.category,
        image_url=position.product.image_url,
    )


def build_stock_row(inventory: Inventory, position: StockPosition) -> StockRow:
    advice = position.advice
    return StockRow(
        **dict(build_identity(inventory, position)),
        asin=position.product.asin,
        brand=position.product.brand,
        supplier_id=position.product.supplier_id,
        marketplace_ids=[marketplace.id for marketplace in position.marketplaces],
        available=position.available,
        inbound=position.inbound,
        daily_units=float(position.daily_units),
        has_short_history=position.sales.rate.day_count < MIN_RELIABLE_DAY_COUNT,
        days_left=None if advice.days_left is None else math.floor(advice.days_left),
        restock_days=position.lead_time.total_days,
        is_lead_time_set=position.lead_time.is_set,
        is_at_risk=advice.is_at_risk,
        restock_quantity=advice.restock_quantity,
        order_by_date=advice.order_by_date,
        is_order_due=advice.order_by_date == position.pool.today,
        urgency=advice.urgency,
        has_lost_sales=position.has_lost_sales,
        daily_lost_amounts=list_amounts(_estimate_daily_loss(position)),
    )


def _estimate_daily_loss(position: StockPosition) -> dict[str, int]:
    sales = position.stockout_sales
    if sales is None or position.stockout_start_date is None or not position.has_lost_sales:
        return {}
    return sales.estimate_revenue(sales.rate.daily_units)
