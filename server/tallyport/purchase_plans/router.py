from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyport.api.fields import RecordId
from tallyport.auth.access import StarterOperator, StarterViewer
from tallyport.models.suppliers import PurchasePlan, Supplier
from tallyport.purchase_plans.allocation import allocate_restock
from tallyport.purchase_plans.drafts import save_drafts
from tallyport.purchase_plans.export import create_plan_csv
from tallyport.purchase_plans.lifecycle import delete_draft, edit_plan, receive_plan
from tallyport.purchase_plans.lines import edit_line, remove_line, save_lines
from tallyport.purchase_plans.plan_list import load_plan_page
from tallyport.purchase_plans.queries import load_delivery_record, load_plan_detail
from tallyport.purchase_plans.schemas import (
    CreatedPlans,
    DeliveryRecord,
    PlanBatchCreation,
    PlanDetail,
    PlanLineCreation,
    PlanLineUpdate,
    PlanListQuery,
    PlanPage,
    PlanReceipt,
    PlanUpdate,
    PoolId,
    RestockQuery,
    RestockSuggestions,
    SuggestedPlansCreation,
)
from tallyport.purchase_plans.suggestions import build_suggestions, list_plan_creations
from tallyport.tabular.csv_writer import CsvResponse

router = APIRouter(tags=["purchase_plans"])


@router.get("/restock-suggestions")
def get_restock_suggestions(
    caller: StarterViewer, query: Annotated[RestockQuery, Query()]
) -> RestockSuggestions:
    restock = allocate_restock(caller.services, caller.organization_id, query, caller.now)
    with caller.read() as session:
        return build_suggestions(session, caller.organization_id, restock, query)


@router.get("/purchase-plans")
def list_purchase_plans(
    caller: StarterViewer, query: Annotated[PlanListQuery, Query()]
) -> PlanPage:
    with caller.read() as session:
        return load_plan_page(session, caller.organization_id, query, caller.now)


@router.post("/purchase-plans", status_code=201)
def create_purchase_plans(caller: StarterOperator, body: PlanBatchCreation) -> CreatedPlans:
    """Saves all of the drafts or none."""
    with caller.write() as session:
        return save_drafts(session, caller.organization_id, body.plans, caller.now)


@router.post("/purchase-plans/from-suggestions", status_code=201)
def create_suggested_plans(caller: StarterOperator, body: SuggestedPlansCreation) -> CreatedPlans:
    """Saves the current suggestions of each supplier in `plans` to its draft."""
    restock = allocate_restock(caller.services, caller.organization_id, body, caller.now)
    creations = list_plan_creations(restock, body.plans)
    with caller.write() as session:
        return save_drafts(session, caller.organization_id, creations, caller.now)


@router.get("/purchase-plans/{plan_id}")
def get_purchase_plan(caller: StarterViewer, plan_id: UUID) -> PlanDetail:
    with caller.read() as session:
        plan = caller.get_record(session, PurchasePlan, plan_id)
        return load_plan_detail(session, plan, caller.now)


@router.put("/purchase-plans/{plan_id}", status_code=204)
def update_purchase_plan(caller: StarterOperator, plan_id: UUID, body: PlanUpdate) -> None:
    with caller.write() as session:
        edit_plan(session, caller.get_record(session, PurchasePlan, plan_id), body, caller.now)


@router.delete("/purchase-plans/{plan_id}", status_code=204)
def delete_purchase_plan(caller: StarterOperator, plan_id: UUID) -> None:
    """Deletes a draft. A repeated request succeeds."""
    with caller.write() as session:
        if session.get(PurchasePlan, plan_id) is not None:
            delete_draft(session, caller.get_record(session, PurchasePlan, plan_id))


@router.post("/purchase-plans/{plan_id}/receipt", status_code=204)
def receive_purchase_plan(caller: StarterOperator, plan_id: UUID, body: PlanReceipt) -> None:
    with caller.write() as session:
        receive_plan(session, caller.get_record(session, PurchasePlan, plan_id), body, caller.now)


@router.post("/purchase-plans/{plan_id}/lines", status_code=204)
def add_plan_line(caller: StarterOperator, plan_id: UUID, body: PlanLineCreation) -> None:
    """Sets the quantity if the line exists."""
    with caller.write() as session:
        save_lines(session, caller.get_record(session, PurchasePlan, plan_id), [body])


@router.put("/purchase-plans/{plan_id}/lines/{product_id}/{pool}", status_code=204)
def update_plan_line(
    caller: StarterOperator, plan_id: UUID, product_id: RecordId, pool: PoolId, body: PlanLineUpdate
) -> None:
    with caller.write() as session:
        plan = caller.get_record(session, PurchasePlan, plan_id)
        edit_line(session, plan, (product_id, pool), body)


@router.delete("/purchase-plans/{plan_id}/lines/{product_id}/{pool}", status_code=204)
def delete_plan_line(
    caller: StarterOperator, plan_id: UUID, product_id: RecordId, pool: PoolId
) -> None:
    with caller.write() as session:
        remove_line(session, caller.get_record(session, PurchasePlan, plan_id), (product_id, pool))


@router.get("/exports/purchase-plans/{plan_id}", response_class=CsvResponse)
def export_purchase_plan(caller: StarterViewer, plan_id: UUID) -> CsvResponse:
    return create_plan_csv(get_purchase_plan(caller, plan_id))


@router.get("/suppliers/{supplier_id}/delivery-record")
def get_delivery_record(caller: StarterViewer, supplier_id: UUID) -> DeliveryRecord:
    with caller.read() as session:
        return load_delivery_record(session, caller.get_record(session, Supplier, supplier_id).id)
