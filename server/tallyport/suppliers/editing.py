"""Creates and edits suppliers."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.api.idempotency import find_replayed_record
from tallyport.errors import InvalidFieldError
from tallyport.models.suppliers import Supplier
from tallyport.suppliers.names import normalize_supplier_name
from tallyport.suppliers.schemas import SupplierCreation, SupplierUpdate


def add_supplier(session: Session, organization_id: int, creation: SupplierCreation) -> None:
    """Add the supplier, unless an earlier request with the same id already did."""
    if find_replayed_record(session, Supplier, organization_id, creation.id) is None:
        _check_name_is_unused(session, organization_id, creation.id, creation.name)
        session.add(Supplier(organization_id=organization_id, **creation.model_dump()))


def edit_supplier(session: Session, supplier: Supplier, update: SupplierUpdate) -> None:
    if update.name is not None:
        _check_name_is_unused(session, supplier.organization_id, supplier.id, update.name)
    for name, value in update.model_dump(exclude_none=True).items():
        setattr(supplier, name, value)


def _check_name_is_unused(
    session: Session, organization_id: int, supplier_id: UUID, name: str
) -> None:
    other_names = session.scalars(
        select(Supplier.name).where(
            Supplier.organization_id == organization_id, Supplier.id != supplier_id
        )
    )
    if normalize_supplier_name(name) in map(normalize_supplier_name, other_names):
        raise InvalidFieldError("name", "supplier_name_in_use", f"a supplier is named {name!r}")
