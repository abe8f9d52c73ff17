"""The status transitions of a purchase plan. Repeating a transition changes nothing."""

from datetime import date, datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tallyport.errors import ConflictError, InvalidFieldError
from tallyport.models.suppliers import CLOSED_PLAN_STATUSES, PurchasePlan, PurchasePlanLine
from tallyport.models.suppliers import PurchasePlanStatus as Status
from tallyport.products.costs import CostEdit, apply_cost_edits, get_currency_date
from tallyport.purchase_plans.queries import load_restock_days
from tallyport.purchase_plans.schemas import PlanReceipt, PlanUpdate
from tallyport.suppliers.queries import check_supplier_exists

_NEXT_STATUSES = {
    Status.DRAFT: {Status.ORDERED, Status.CANCELED},
    Status.ORDERED: {Status.DRAFT, Status.SHIPPED, Status.RECEIVED, Status.CANCELED},
    Status.SHIPPED: {Status.RECEIVED, Status.CANCELED},
}


def check_plan_is_open(plan: PurchasePlan) -> None:
    if plan.status in CLOSED_PLAN_STATUSES:
        raise ConflictError("plan_closed", f"a plan with status {plan.status} is read-only")


def edit_plan(session: Session, plan: PurchasePlan, update: PlanUpdate, now: datetime) -> None:
    today = get_currency_date(plan.currency, now)
    if "supplier_id" in update.model_fields_set:
        check_plan_is_open(plan)
        check_supplier_exists(session, plan.organization_id, update.supplier_id)
        plan.supplier_id = update.supplier_id
    if "expected_arrival_date" in update.model_fields_set:
        check_plan_is_open(plan)
        arrival_date = update.expected_arrival_date
        if arrival_date is not None:
            _check_date_follows_order(
                "expected_arrival_date", arrival_date, plan.ordered_on or today
            )
        plan.expected_arrival_date = arrival_date or _get_promised_date(plan)
    if update.status is not None and update.status != plan.status:
        _set_status(plan, Status(update.status))
        if plan.status == Status.ORDERED:
            _record_order(session, plan, today)
        elif plan.status == Status.DRAFT:
            _clear_order(plan)


def receive_plan(session: Session, plan: PurchasePlan, receipt: PlanReceipt, now: datetime) -> None:
    if plan.status == Status.RECEIVED:
        return
    today = get_currency_date(plan.currency, now)
    _set_status(plan, Status.RECEIVED)
    _check_date_follows_order("received_on", receipt.received_on, plan.ordered_on or today)
    if receipt.received_on > today:
        raise InvalidFieldError("received_on", "future_receipt", f"received_on is after {today}")
    plan.received_on = receipt.received_on
    lines = session.scalars(select(PurchasePlanLine).filter_by(plan_id=plan.id))
    unit_costs = {line.product_id: line.unit_cost for line in lines if line.unit_cost is not None}
    if unknown_ids := set(receipt.cost_product_ids) - unit_costs.keys():
        detail = f"product {min(unknown_ids)} has no line with a unit_cost"
        raise InvalidFieldError("cost_product_ids", "line_without_cost", detail)
    edits = [
        CostEdit(product_id, plan.currency, unit_costs[product_id], receipt.received_on)
        for product_id in receipt.cost_product_ids
    ]
    apply_cost_edits(session, plan.organization_id, edits)


def delete_draft(session: Session, plan: PurchasePlan) -> None:
    if plan.status != Status.DRAFT:
        detail = f"a plan with status {plan.status} cannot be deleted"
        raise ConflictError("invalid_plan_transition", detail)
    session.delete(plan)


def _set_status(plan: PurchasePlan, status: Status) -> None:
    if status not in _NEXT_STATUSES.get(plan.status, ()):
        detail = f"status cannot change from {plan.status} to {status}"
        raise ConflictError("invalid_plan_transition", detail)
    plan.status = status


def _check_date_follows_order(field: str, value: date, ordered_on: date) -> None:
    if value < ordered_on:
        raise InvalidFieldError(field, "date_before_order", f"{field} is before {ordered_on}")


def _get_promised_date(plan: PurchasePlan) -> date | None:
    if plan.ordered_on is None or plan.promised_days is None:
        return None
    return plan.ordered_on + timedelta(days=plan.promised_days)


def _record_order(session: Session, plan: PurchasePlan, today: date) -> None:
    if not session.scalar(select(exists().where(PurchasePlanLine.plan_id == plan.id))):
        raise ConflictError("plan_empty", "a plan without lines cannot be ordered")
    plan.ordered_on = today
    plan.promised_days = load_restock_days(session, plan)
    if plan.expected_arrival_date is None or plan.expected_arrival_date < today:
        plan.expected_arrival_date = _get_promised_date(plan)


def _clear_order(plan: PurchasePlan) -> None:
    """Keep only an `expected_arrival_date` that the seller chose."""
    if plan.expected_arrival_date == _get_promised_date(plan):
        plan.expected_arrival_date = None
    plan.ordered_on = plan.promised_days = None
