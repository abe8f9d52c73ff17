"""The restock rules. Rates are exact fractions, so no rounding error adds a unit."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from fractions import Fraction
from functools import lru_cache

BUFFER_DAYS = 14
OVERSTOCK_DAYS = 180
MAX_ORDER_BY_DAYS = 3650


class Urgency(StrEnum):
    """The groups of the inventory list, in display order."""

    ORDER_NOW = "order_now"
    ORDER_SOON = "order_soon"
    ENOUGH = "enough"
    OVERSTOCK = "overstock"
    DISCONTINUED = "discontinued"


@dataclass(frozen=True, slots=True)
class LeadTime:
    production_days: int
    lead_days: int
    is_set: bool
    """False when neither the SKU nor its supplier has a value for either part."""

    @property
    def total_days(self) -> int:
        return self.production_days + self.lead_days


@dataclass(frozen=True, slots=True)
class RestockAdvice:
    days_left: Fraction | None
    """Unrounded. None when the SKU has no sales, which the app shows as "∞"."""
    is_at_risk: bool
    target_quantity: int
    """The demand over production, lead and buffer days, rounded up."""
    restock_quantity: int
    order_by_date: date | None
    urgency: Urgency


@lru_cache(maxsize=1024)
def resolve_lead_time(
    production_days: int | None,
    lead_days: int | None,
    supplier_production_days: int | None = None,
    supplier_lead_days: int | None = None,
) -> LeadTime:
    """Take each part from the SKU, else from its supplier, else count it as 0.

    A supplier whose defaults are both 0, as after a cost import, has no lead time.
    """
    if not supplier_production_days and not supplier_lead_days:
        supplier_production_days = supplier_lead_days = None
    production = supplier_production_days if production_days is None else production_days
    lead = supplier_lead_days if lead_days is None else lead_days
    return LeadTime(production or 0, lead or 0, is_set=production is not None or lead is not None)


def compute_order_by_date(
    stock_quantity: int, daily_units: Fraction, lead_time: LeadTime, today: date
) -> date | None:
    """Return the day on which `stock_quantity` will cover only the production and lead days.

    An overdue order is due `today`. None means no sales or more than `MAX_ORDER_BY_DAYS` ahead.
    """
    if not daily_units:
        return None
    slack_days = (
        stock_quantity * daily_units.denominator // daily_units.numerator - lead_time.total_days
    )
    return None if slack_days > MAX_ORDER_BY_DAYS else today + timedelta(days=max(slack_days, 0))


def classify_urgency(restock_quantity: int, is_at_risk: bool, is_overstock: bool) -> Urgency:
    if restock_quantity > 0:
        return Urgency.ORDER_NOW if is_at_risk else Urgency.ORDER_SOON
    return Urgency.OVERSTOCK if is_overstock else Urgency.ENOUGH


def compute_restock_advice(
    *,
    available: int,
    inbound: int,
    daily_units: Fraction,
    lead_time: LeadTime,
    today: date,
    is_discontinued: bool = False,
    has_sales_data: bool = True,
) -> RestockAdvice:
    """Apply the restock rules to one SKU in one pool. `inbound` includes ordered plans."""
    # Integer arithmetic on the rate's terms is as exact as `Fraction` and several times faster.
    unit_count, day_count = daily_units.as_integer_ratio()
    stock_days = available * day_count
    days_left = Fraction(stock_days, unit_count) if unit_count else None
    if is_discontinued:
        return RestockAdvice(days_left, False, 0, 0, None, Urgency.DISCONTINUED)
    is_at_risk = unit_count > 0 and stock_days <= unit_count * lead_time.total_days
    is_overstock = has_sales_data and stock_days > unit_count * OVERSTOCK_DAYS
    target_days = lead_time.total_days + BUFFER_DAYS
    target_quantity = (unit_count * target_days + day_count - 1) // day_count
    restock_quantity = max(target_quantity - available - inbound, 0)
    return RestockAdvice(
        days_left=days_left,
        is_at_risk=is_at_risk,
        target_quantity=target_quantity,
        restock_quantity=restock_quantity,
        order_by_date=compute_order_by_date(available + inbound, daily_units, lead_time, today),
        urgency=classify_urgency(restock_quantity, is_at_risk, is_overstock),
    )
