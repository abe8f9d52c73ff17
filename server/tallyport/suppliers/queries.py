"""Reads suppliers with the counts of what depends on them."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from tallyport.errors import InvalidFieldError
from tallyport.models.products import Product
from tallyport.models.suppliers import CLOSED_PLAN_STATUSES, PurchasePlan, Supplier
from tallyport.suppliers.schemas import SupplierDetail


def load_suppliers(
    session: Session, organization_id: int, supplier_id: UUID | None = None
) -> list[SupplierDetail]:
    """Return the organization's suppliers by name, or only the one with `supplier_id`."""
    product_count = select(func.count()).where(Product.supplier_id == Supplier.id)
    inheriting_product_count = product_count.where(
        or_(Product.production_days.is_(None), Product.lead_days.is_(None))
    )
    open_plan_count = select(func.count()).where(
        PurchasePlan.supplier_id == Supplier.id, PurchasePlan.status.not_in(CLOSED_PLAN_STATUSES)
    )
    statement = (
        select(
            Supplier.id,
            Supplier.name,
            Supplier.default_production_days,
            Supplier.default_lead_days,
            product_count.label("product_count"),
            inheriting_product_count.label("inheriting_product_count"),
            open_plan_count.label("open_plan_count"),
        )
        .where(Supplier.organization_id == organization_id)
        .order_by(func.lower(Supplier.name))
    )
    if supplier_id is not None:
        statement = statement.where(Supplier.id == supplier_id)
    return [SupplierDetail.model_validate(row) for row in session.execute(statement).mappings()]


def check_supplier_exists(session: Session, organization_id: int, supplier_id: UUID | None) -> None:
    """Raise a field error unless `supplier_id` is None or belongs to the organization."""
    if supplier_id is None:
        return
    supplier = session.get(Supplier, supplier_id)
    if supplier is None or supplier.organization_id != organization_id:
        detail = f"no supplier has the id {supplier_id}"
        raise InvalidFieldError("supplier_id", "unknown_supplier", detail)
