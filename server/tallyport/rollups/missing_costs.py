"""The definition of a SKU without a cost."""

from sqlalchemy import ColumnElement, exists

from tallyport.models.products import Listing, ProductCost


def build_missing_cost_condition() -> ColumnElement[bool]:
    """Return the condition that a `Listing` has no cost in its currency."""
    return ~exists().where(
        ProductCost.product_id == Listing.product_id, ProductCost.currency == Listing.currency
    )
