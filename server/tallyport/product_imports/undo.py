"""Reverts an applied import, keeping every value that was edited after it."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyport.errors import ConflictError
from tallyport.models.product_imports import ProductImport, ProductImportStatus
from tallyport.models.suppliers import PurchasePlan
from tallyport.product_imports.catalog import Catalog
from tallyport.product_imports.changes import ChangeSet
from tallyport.product_imports.columns import ImportField
from tallyport.products.costs import replace_cost_histories


def undo_import(session: Session, product_import: ProductImport) -> None:
    if product_import.status is ProductImportStatus.PREVIEWED:
        raise ConflictError("product_import_not_applied", "only an applied import can be undone")
    if product_import.status is ProductImportStatus.UNDONE:
        return
    organization_id = product_import.organization_id
    change_set = ChangeSet.model_validate(product_import.change_set)
    catalog = Catalog(session, organization_id)
    kept_product_ids = _restore_values(change_set, catalog)
    kept_product_ids |= _restore_costs(session, organization_id, change_set, catalog)
    session.flush()
    _delete_untouched_suppliers(session, organization_id, change_set, catalog)
    product_import.kept_product_count = len(kept_product_ids & catalog.products.keys())
    product_import.status = ProductImportStatus.UNDONE


def _restore_values(change_set: ChangeSet, catalog: Catalog) -> set[int]:
    """Restore everything but costs, and return the ids of products with a kept value."""
    changes = [
        change
        for change in change_set.changes
        if change.key.field is not ImportField.UNIT_COST and catalog.has_record(change.key)
    ]
    previous_values = {
        key: previous_value
        for key, previous_value, value in changes
        if catalog.get_value(key) == value
    }
    restorable_values = {
        key: value
        for key, value in previous_values.items()
        if not catalog.violates_price_limits(key, previous_values)
    }
    for key, value in restorable_values.items():
        is_deleted_supplier = key.field is ImportField.SUPPLIER and value not in catalog.suppliers
        catalog.set_value(key, None if is_deleted_supplier else value)
    return {change.key.product_id for change in changes if change.key not in restorable_values}


def _restore_costs(
    session: Session, organization_id: int, change_set: ChangeSet, catalog: Catalog
) -> set[int]:
    """Restore the cost histories, and return the ids of products whose history was kept."""
    restored_histories = {}
    kept_product_ids = set()
    for product_id, currency, previous_history, history in change_set.cost_history_changes:
        if catalog.cost_histories.get((product_id, currency)) == history:
            restored_histories[product_id, currency] = previous_history
        else:
            kept_product_ids.add(product_id)
    replace_cost_histories(session, organization_id, restored_histories)
    return kept_product_ids


def _delete_untouched_suppliers(
    session: Session, organization_id: int, change_set: ChangeSet, catalog: Catalog
) -> None:
    used_ids = {product.supplier_id for product in catalog.products.values()}
    used_ids.update(
        session.scalars(select(PurchasePlan.supplier_id).filter_by(organization_id=organization_id))
    )
    for supplier_id, name in change_set.new_supplier_names.items():
        supplier = catalog.suppliers.get(supplier_id)
        if supplier is None or supplier_id in used_ids:
            continue
        has_default_days = supplier.default_production_days or supplier.default_lead_days
        if supplier.name == name and not has_default_days:
            session.delete(supplier)
