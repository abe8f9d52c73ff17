"""The best-selling products with their stock."""

import math

from tallyport.analytics.rankings import load_ranking_page
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.schemas import (
    PeriodQuery,
    RankingDimension,
    RankingPageQuery,
    TopProduct,
    TopProducts,
)
from tallyport.analytics.scope import SalesScope
from tallyport.inventory.positions import Inventory
from tallyport.inventory.rows import build_stock_row
from tallyport.inventory.schemas import StockRow

TOP_PRODUCT_COUNT = 5


def load_top_products(reader: SalesReader, inventory: Inventory, query: PeriodQuery) -> TopProducts:
    page = load_ranking_page(
        reader,
        RankingPageQuery(
            **query.model_dump(), dimension=RankingDimension.PRODUCT, limit=TOP_PRODUCT_COUNT
        ),
    )
    return TopProducts(
        items=[
            TopProduct(**dict(row), stock=_find_lowest_stock(inventory, reader.scope, int(row.key)))
            for row in page.items
            if row.current.unit_count > 0
        ]
    )


def _find_lowest_stock(inventory: Inventory, scope: SalesScope, product_id: int) -> StockRow | None:
    """Return the stock that runs out first among the pools that supply `scope`."""
    rows = [
        build_stock_row(inventory, position)
        for position in inventory.positions_by_product_id.get(product_id, ())
        if position.pool.channel in scope.channels
        and any(marketplace.id in scope.marketplace_ids for marketplace in position.marketplaces)
    ]
    return min(
        rows, key=lambda row: math.inf if row.days_left is None else row.days_left, default=None
    )
