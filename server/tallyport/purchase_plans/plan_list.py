"""Filters, sorts and pages the list of purchase plans."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.inventory.paging import SortKey, select_page
from tallyport.models.suppliers import (
    CLOSED_PLAN_STATUSES,
    PurchasePlan,
    PurchasePlanLine,
    PurchasePlanStatus,
)
from tallyport.purchase_plans.queries import summarize_plans
from tallyport.purchase_plans.schemas import PlanListQuery, PlanPage, PlanSort, PlanSummary


def load_plan_page(
    session: Session, organization_id: int, query: PlanListQuery, now: datetime
) -> PlanPage:
    is_closed = PurchasePlan.status.in_(CLOSED_PLAN_STATUSES)
    statement = select(PurchasePlan).where(
        PurchasePlan.organization_id == organization_id, ~is_closed if query.is_open else is_closed
    )
    if query.supplier_id is not None:
        statement = statement.where(PurchasePlan.supplier_id == query.supplier_id)
    if query.product_id is not None:
        plan_ids = select(PurchasePlanLine.plan_id).filter_by(product_id=query.product_id)
        if query.pool is not None:
            plan_ids = plan_ids.filter_by(pool=query.pool)
        statement = statement.where(PurchasePlan.id.in_(plan_ids))
    plans = summarize_plans(session, session.scalars(statement).all(), now)
    currencies = sorted({plan.currency for plan in plans})
    entries = ((_get_sort_key(plan, query.sort, currencies), plan) for plan in plans)
    items, next_cursor = select_page(entries, query, query.direction == "desc")
    return PlanPage(items=items, next_cursor=next_cursor)


def _get_sort_key(plan: PlanSummary, sort: PlanSort, currencies: list[str]) -> SortKey:
    """Totals sort within each of `currencies`. Ties sort by date, then by supplier."""
    ordinal = _get_listed_date(plan).toordinal()
    numbers: dict[PlanSort, tuple[int, int, int]] = {
        PlanSort.DATE: (0, 0, ordinal),
        PlanSort.SUPPLIER: (0, 0, 0),
        PlanSort.STATUS: (0, list(PurchasePlanStatus).index(plan.status), ordinal),
        PlanSort.UNITS: (0, plan.unit_count, ordinal),
        PlanSort.TOTAL: (currencies.index(plan.currency), plan.total_amount, ordinal),
    }
    return (*numbers[sort], (plan.supplier_name or "").casefold(), ordinal, str(plan.id))


def _get_listed_date(plan: PlanSummary) -> date:
    """Return the date that the plan's row shows."""
    is_on_order = plan.ordered_on is not None and plan.status not in CLOSED_PLAN_STATUSES
    expected_date = plan.expected_arrival_date if is_on_order else None
    return plan.received_on or expected_date or plan.ordered_on or plan.created_on
