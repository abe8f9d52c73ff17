"""Applies a partial update to a product."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from tallyport.errors import InvalidFieldError
from tallyport.models.products import Product
from tallyport.products.costs import CostEdit, apply_cost_edits, get_currency_date
from tallyport.products.queries import list_currencies, load_listings
from tallyport.products.schemas import CostUpdate, ProductUpdate
from tallyport.suppliers.queries import check_supplier_exists

_NULLABLE_FIELD_NAMES = {"supplier_id", "production_days", "lead_days", "case_size"}
_CLOCK_TOLERANCE = timedelta(hours=3)
"""Covers a client's clock error, and marketplaces of one currency in different time zones."""


def edit_product(session: Session, product: Product, update: ProductUpdate, now: datetime) -> None:
    currencies = list_currencies(load_listings(session, [product.id])[product.id])
    costs = update.costs or []
    for index, cost in enumerate(costs):
        _validate_cost(cost, f"costs.{index}", currencies, now)
    check_supplier_exists(session, product.organization_id, update.supplier_id)

    for name in update.model_fields_set & _NULLABLE_FIELD_NAMES:
        setattr(product, name, getattr(update, name))
    if update.is_discontinued is False:
        product.discontinued_on = None
    elif update.is_discontinued and product.discontinued_on is None:
        local_dates = (get_currency_date(currency, now) for currency in currencies)
        product.discontinued_on = min(local_dates, default=now.date())
    edits = [
        CostEdit(product.id, cost.currency, cost.unit_cost, cost.effective_date) for cost in costs
    ]
    apply_cost_edits(session, product.organization_id, edits)


def _validate_cost(cost: CostUpdate, path: str, currencies: list[str], now: datetime) -> None:
    if cost.currency not in currencies:
        raise InvalidFieldError(
            f"{path}.currency", "currency_not_listed", f"product has no listing in {cost.currency}"
        )
    latest_date = get_currency_date(cost.currency, now + _CLOCK_TOLERANCE)
    if cost.effective_date is not None and cost.effective_date > latest_date:
        raise InvalidFieldError(
            f"{path}.effective_date", "future_date", f"effective_date is after {latest_date}"
        )
