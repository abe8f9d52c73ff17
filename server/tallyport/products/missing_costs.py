"""Products without a cost, ordered by the revenue that their cost would cover."""

from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyport.models.products import Listing, Product
from tallyport.models.sql import get_table, sum_integers
from tallyport.models.totals import DailyTotal, ProductDailyTotal
from tallyport.products.schemas import MissingCostItem, MissingCosts
from tallyport.rollups.measures import sum_measures
from tallyport.rollups.missing_costs import WINDOW_DAY_COUNT, build_missing_cost_condition

_TOTALS = get_table(ProductDailyTotal)


def load_missing_costs(
    session: Session, organization_id: int, currency: str, limit: int, today: date
) -> MissingCosts:
    in_currency = (DailyTotal.organization_id == organization_id, DailyTotal.currency == currency)
    last_sale_date = session.scalar(
        select(func.max(DailyTotal.date)).where(*in_currency, DailyTotal.unit_count > 0)
    )
    start_date = (last_sale_date or date.max) - timedelta(days=WINDOW_DAY_COUNT - 1)
    revenue_amount, costed_revenue_amount = session.execute(
        select(
            sum_integers(DailyTotal.revenue_amount), sum_integers(DailyTotal.costed_revenue_amount)
        ).where(*in_currency, DailyTotal.date >= start_date)
    ).one()
    listings = (
        select(Listing.product_id, func.min(Listing.price).label("price"))
        .where(
            Listing.organization_id == organization_id,
            Listing.currency == currency,
            build_missing_cost_condition(today),
        )
        .group_by(Listing.product_id)
        .subquery()
    )
    sales = (
        select(_TOTALS.c.product_id, *sum_measures(_TOTALS, ["revenue_amount", "unit_count"]))
        .where(
            _TOTALS.c.organization_id == organization_id,
            _TOTALS.c.date >= start_date,
            _TOTALS.c.currency == currency,
            _TOTALS.c.product_id.in_(select(listings.c.product_id)),
        )
        .group_by(_TOTALS.c.product_id)
        .subquery()
    )
    revenue = func.coalesce(sales.c.revenue_amount, 0).label("revenue_amount")
    rows = session.execute(
        select(
            Product.id,
            Product.sku,
            Product.title,
            Product.category,
            Product.image_url,
            listings.c.price,
            revenue,
            func.coalesce(sales.c.unit_count, 0).label("unit_count"),
        )
        .join(listings, listings.c.product_id == Product.id)
        .outerjoin(sales, sales.c.product_id == Product.id)
        .order_by(revenue.desc(), Product.sku, Product.id)
        .limit(limit)
    )
    return MissingCosts(
        currency=currency,
        day_count=WINDOW_DAY_COUNT,
        revenue_amount=revenue_amount,
        costed_revenue_amount=costed_revenue_amount,
        items=[MissingCostItem.model_validate(row) for row in rows.mappings()],
        missing_count=session.execute(select(func.count()).select_from(listings)).scalar_one(),
    )
