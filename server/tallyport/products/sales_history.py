"""One product's daily sales, for each currency."""

from datetime import date, datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.products import Product
from tallyport.models.sql import get_table
from tallyport.models.stores import StoreMarketplace
from tallyport.models.totals import ProductDailyTotal
from tallyport.products.costs import get_currency_date
from tallyport.products.queries import list_currencies, load_listings
from tallyport.products.schemas import ProductSalesDay, ProductSalesHistory, ProductSalesSeries
from tallyport.rollups.measures import select_costed_totals, sum_measures

HISTORY_DAY_COUNT = 365

_TOTALS = get_table(ProductDailyTotal)
_MEASURE_NAMES = [name for name in ProductSalesDay.model_fields if name != "date"]
_DAY_NAMES = ("date", *_MEASURE_NAMES)
_COSTED_TOTALS = select_costed_totals(
    _TOTALS.c.product_id == bindparam("product_id"),
    _TOTALS.c.currency == bindparam("currency"),
    _TOTALS.c.date >= bindparam("start_date"),
    _TOTALS.c.date < bindparam("end_date"),
)
_SALES_DAYS = (
    select(_COSTED_TOTALS.c.date, *sum_measures(_COSTED_TOTALS, _MEASURE_NAMES))
    .group_by(_COSTED_TOTALS.c.date)
    .order_by(_COSTED_TOTALS.c.date)
)


def load_sales_history(session: Session, product: Product, now: datetime) -> ProductSalesHistory:
    currencies = list_currencies(load_listings(session, [product.id])[product.id])
    coverages = session.scalars(select(StoreMarketplace).filter_by(store_id=product.store_id)).all()
    series = []
    for currency in currencies:
        start_date, end_date = _find_covered_range(
            [
                row
                for row in coverages
                if MARKETPLACES_BY_ID[row.marketplace_id].currency == currency
            ],
            currency,
            now,
        )
        parameters = {
            "product_id": product.id,
            "currency": currency,
            "start_date": start_date,
            "end_date": end_date,
        }
        days = [
            ProductSalesDay.model_validate(dict(zip(_DAY_NAMES, row, strict=True)))
            for row in session.connection().execute(_SALES_DAYS, parameters).all()
        ]
        series.append(
            ProductSalesSeries(
                currency=currency, start_date=start_date, end_date=end_date, days=days
            )
        )
    return ProductSalesHistory(series=series)


def _find_covered_range(
    coverages: list[StoreMarketplace], currency: str, now: datetime
) -> tuple[date, date]:
    """Return the last year of imported orders, so that a stale upload shows no empty days."""
    end_times = [row.orders_covered_until for row in coverages if row.orders_covered_until]
    last_covered_time = min(max(end_times, default=now), now) - timedelta(microseconds=1)
    end_date = get_currency_date(currency, last_covered_time) + timedelta(days=1)
    earliest_date = end_date - timedelta(days=HISTORY_DAY_COUNT)
    start_dates = [row.history_start_date for row in coverages if row.history_start_date]
    return max(min(start_dates, default=earliest_date), earliest_date), end_date
