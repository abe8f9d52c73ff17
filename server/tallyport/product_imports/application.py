"""Applies a previewed import, all at once."""

from datetime import datetime
from functools import cache, partial

from sqlalchemy.orm import Session

from tallyport.errors import ConflictError
from tallyport.models.product_imports import ProductImport, ProductImportStatus
from tallyport.models.suppliers import Supplier
from tallyport.product_imports.catalog import Catalog
from tallyport.product_imports.changes import ChangeSet, CostHistoryChange
from tallyport.product_imports.columns import ImportField
from tallyport.product_imports.schemas import CostScope
from tallyport.products.costs import CostEdit, apply_cost_edits, get_currency_date
from tallyport.suppliers.names import normalize_supplier_name


def apply_import(
    session: Session, product_import: ProductImport, cost_scope: CostScope, now: datetime
) -> None:
    """Apply exactly the previewed changes, or raise 409 if their starting values have changed."""
    if product_import.status is not ProductImportStatus.PREVIEWED:
        return
    organization_id = product_import.organization_id
    change_set = ChangeSet.model_validate(product_import.change_set)
    catalog = Catalog(session, organization_id)
    if not (
        _are_values_current(change_set, catalog) and _are_suppliers_current(change_set, catalog)
    ):
        raise ConflictError("product_import_outdated", "products changed after the preview")
    session.add_all(
        Supplier(
            id=supplier_id,
            organization_id=organization_id,
            name=name,
            default_production_days=0,
            default_lead_days=0,
        )
        for supplier_id, name in change_set.new_supplier_names.items()
    )
    session.flush()
    get_today = cache(partial(get_currency_date, instant=now))
    cost_edits = []
    for key, _, value in change_set.changes:
        if key.field is ImportField.UNIT_COST and isinstance(value, int):
            effective_date = get_today(key.scope) if cost_scope is CostScope.FROM_TODAY else None
            cost_edits.append(CostEdit(key.product_id, key.scope, value, effective_date))
        else:
            catalog.set_value(key, value)
    change_set.cost_history_changes = [
        CostHistoryChange(*cost_key, catalog.cost_histories.get(cost_key, {}), history)
        for cost_key, history in apply_cost_edits(session, organization_id, cost_edits).items()
    ]
    product_import.change_set = change_set.model_dump(mode="json")
    product_import.status = ProductImportStatus.APPLIED


def _are_values_current(change_set: ChangeSet, catalog: Catalog) -> bool:
    values = {change.key: change.value for change in change_set.changes}
    return all(
        catalog.has_record(key)
        and catalog.get_value(key) == previous_value
        and not catalog.violates_price_limits(key, values)
        for key, previous_value, _ in change_set.changes
    )


def _are_suppliers_current(change_set: ChangeSet, catalog: Catalog) -> bool:
    names = {normalize_supplier_name(supplier.name) for supplier in catalog.suppliers.values()}
    new_names = map(normalize_supplier_name, change_set.new_supplier_names.values())
    return names.isdisjoint(new_names) and all(
        value in catalog.suppliers or value in change_set.new_supplier_names
        for key, _, value in change_set.changes
        if key.field is ImportField.SUPPLIER
    )
