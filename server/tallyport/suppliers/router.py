from uuid import UUID

from fastapi import APIRouter

from tallyport.auth.access import StarterOperator, StarterViewer
from tallyport.models.suppliers import Supplier
from tallyport.suppliers.editing import add_supplier, edit_supplier
from tallyport.suppliers.queries import load_suppliers
from tallyport.suppliers.schemas import (
    SupplierCreation,
    SupplierDetail,
    SupplierList,
    SupplierUpdate,
)

router = APIRouter(tags=["suppliers"])


@router.get("/suppliers")
def list_suppliers(caller: StarterViewer) -> SupplierList:
    with caller.read() as session:
        return SupplierList(items=load_suppliers(session, caller.organization_id))


@router.post("/suppliers", status_code=201)
def create_supplier(caller: StarterOperator, body: SupplierCreation) -> SupplierDetail:
    with caller.write() as session:
        add_supplier(session, caller.organization_id, body)
        return load_suppliers(session, caller.organization_id, body.id)[0]


@router.put("/suppliers/{supplier_id}")
def update_supplier(
    caller: StarterOperator, supplier_id: UUID, body: SupplierUpdate
) -> SupplierDetail:
    with caller.write() as session:
        edit_supplier(session, caller.get_record(session, Supplier, supplier_id), body)
        return load_suppliers(session, caller.organization_id, supplier_id)[0]


@router.delete("/suppliers/{supplier_id}", status_code=204)
def delete_supplier(caller: StarterOperator, supplier_id: UUID) -> None:
    """Its products and purchase plans stay, without a supplier. A repeated request succeeds."""
    with caller.write() as session:
        if session.get(Supplier, supplier_id) is not None:
            session.delete(caller.get_record(session, Supplier, supplier_id))
