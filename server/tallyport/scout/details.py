"""Everything that is stored about one looked-up product."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.enums import Channel
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace, get_inventory_pool
from tallyport.models.inventory import StockLevel
from tallyport.models.products import Listing, Product
from tallyport.models.scout import ScoutPricePoint, ScoutProduct
from tallyport.models.sql import sum_integers
from tallyport.models.totals import ProductDailyTotal
from tallyport.scout.assumptions import load_assumptions
from tallyport.scout.items import find_item, summarize_product
from tallyport.scout.schemas import ScoutItemState, ScoutOwnProduct, ScoutPrice, ScoutProductDetail

_SALES_DAY_COUNT = 30


def load_product_detail(
    session: Session, caller: Caller, product: ScoutProduct
) -> ScoutProductDetail:
    marketplace = MARKETPLACES_BY_ID[product.marketplace_id]
    item = find_item(session, caller, product)
    points = session.execute(
        select(ScoutPricePoint.date, ScoutPricePoint.price)
        .filter_by(scout_product_id=product.id)
        .order_by(ScoutPricePoint.date)
    )
    return ScoutProductDetail(
        product=summarize_product(product),
        item=None if item is None else ScoutItemState.model_validate(item),
        price_points=[ScoutPrice(date=point.date, price=point.price) for point in points],
        own_products=_list_own_products(session, caller, marketplace, product.asin),
        assumptions=load_assumptions(session, caller, marketplace),
        amazon_url=f"https://www.amazon.{marketplace.domain_suffix}/dp/{product.asin}",
    )


def _list_own_products(
    session: Session, caller: Caller, marketplace: Marketplace, asin: str
) -> list[ScoutOwnProduct]:
    pools = [get_inventory_pool(marketplace.id, channel) for channel in Channel]
    stock_condition = (StockLevel.product_id == Product.id) & StockLevel.pool.in_(pools)
    unit_count = select(sum_integers(ProductDailyTotal.unit_count)).where(
        ProductDailyTotal.organization_id == caller.organization_id,
        ProductDailyTotal.product_id == Product.id,
        ProductDailyTotal.marketplace_id == marketplace.id,
        ProductDailyTotal.date
        > marketplace.get_local_date(caller.now) - timedelta(_SALES_DAY_COUNT),
    )
    rows = session.execute(
        select(
            Product.id,
            Product.sku,
            select(StockLevel.pool).where(stock_condition).exists(),
            select(sum_integers(StockLevel.available)).where(stock_condition).scalar_subquery(),
            unit_count.scalar_subquery(),
        )
        .join(Listing, Listing.product_id == Product.id)
        .where(
            Product.organization_id == caller.organization_id,
            Product.asin == asin,
            Listing.marketplace_id == marketplace.id,
        )
        .order_by(Product.sku)
    )
    return [
        ScoutOwnProduct(
            product_id=product_id,
            sku=sku,
            available=available if is_stock_known else None,
            unit_count=sold_unit_count,
        )
        for product_id, sku, is_stock_known, available, sold_unit_count in rows
    ]
