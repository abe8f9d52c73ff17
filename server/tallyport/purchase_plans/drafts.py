"""Creates draft plans, at most one for each supplier and currency."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.api.idempotency import find_replayed_record
from tallyport.models.suppliers import PurchasePlan, PurchasePlanStatus
from tallyport.purchase_plans.lines import save_lines
from tallyport.purchase_plans.schemas import CreatedPlans, PlanCreation
from tallyport.suppliers.queries import check_supplier_exists


def save_drafts(
    session: Session, organization_id: int, creations: Sequence[PlanCreation], now: datetime
) -> CreatedPlans:
    return CreatedPlans(
        plan_ids=[_save_draft(session, organization_id, creation, now) for creation in creations]
    )


def _save_draft(
    session: Session, organization_id: int, creation: PlanCreation, now: datetime
) -> UUID:
    """Write the lines to the supplier's draft, and return its id. A replayed id changes nothing."""
    if find_replayed_record(session, PurchasePlan, organization_id, creation.id) is not None:
        return creation.id
    check_supplier_exists(session, organization_id, creation.supplier_id)
    draft_fields = {
        "organization_id": organization_id,
        "supplier_id": creation.supplier_id,
        "currency": creation.currency,
        "status": PurchasePlanStatus.DRAFT,
    }
    plan = session.scalar(
        select(PurchasePlan).filter_by(**draft_fields).order_by(PurchasePlan.created_at.desc())
    )
    if plan is None:
        plan = PurchasePlan(id=creation.id, created_at=now, **draft_fields)
        session.add(plan)
        session.flush()
    save_lines(session, plan, creation.lines, creation.should_replace_lines)
    return plan.id
