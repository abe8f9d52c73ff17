"""The definition of a SKU without a cost."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, exists

from tallyport.models.products import Listing, ProductCost
from tallyport.models.totals import ProductDailyTotal

WINDOW_DAY_COUNT = 90


def build_missing_cost_condition(today: date) -> ColumnElement[bool]:
    """Return the condition that a `Listing` needs a cost in its currency and has none.

    A deleted listing needs one only while it has sales in the last `WINDOW_DAY_COUNT` days.
    """
    has_cost = exists().where(
        ProductCost.product_id == Listing.product_id, ProductCost.currency == Listing.currency
    )
    has_recent_sales = exists().where(
        ProductDailyTotal.product_id == Listing.product_id,
        ProductDailyTotal.date >= today - timedelta(days=WINDOW_DAY_COUNT),
        ProductDailyTotal.marketplace_id == Listing.marketplace_id,
        ProductDailyTotal.unit_count > 0,
    )
    return ~has_cost & (Listing.is_listed.is_not(False) | has_recent_sales)
