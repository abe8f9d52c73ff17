"""Builds and stores the preview of a product file. No product changes until it is applied."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from tallyport.api.uploads import sanitize_file_name
from tallyport.auth.access import Caller
from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.product_imports import ProductImport, ProductImportStatus
from tallyport.product_imports.catalog import PRICE_LIMIT_FIELDS, Catalog
from tallyport.product_imports.changes import ChangeSet, FieldKey, FieldValue
from tallyport.product_imports.columns import ColumnMapping, ImportField, is_mapping_complete
from tallyport.product_imports.files import ProductFile, open_product_file
from tallyport.product_imports.planning import ImportPlan, plan_import
from tallyport.product_imports.problems import ImportProblem, ProblemCode
from tallyport.product_imports.schemas import (
    ImportColumn,
    ImportFieldChange,
    ImportProductChange,
    ProductImportPreview,
)
from tallyport.products.costs import get_latest_cost
from tallyport.tabular.errors import TableError, TableErrorCode

MAX_LISTED_ERROR_COUNT = 1000
PREVIEW_LIFETIME = timedelta(days=1)


def create_preview(
    caller: Caller, file_name: str, content: bytes, currency: str, mapping: ColumnMapping | None
) -> ProductImportPreview:
    with caller.read() as session:
        catalog = Catalog(session, caller.organization_id)
    file = None
    try:
        file = open_product_file(content, currency, mapping)
        plan = _plan_file(file, currency, catalog)
    except TableError as error:
        plan = _reject_file(error.code, error.line_number, error.column)
    return ProductImportPreview(
        id=_store_preview(caller, file_name, plan.change_set),
        is_rejected=plan.is_rejected,
        headers=file.headers if file else [],
        columns=[
            ImportColumn(field=field, header=header)
            for field, header in (file.mapping if file else {}).items()
        ],
        changes=_describe_changes(plan.change_set, currency, catalog),
        errors=plan.problems[:MAX_LISTED_ERROR_COUNT],
        error_count=len(plan.problems),
        unchanged_row_count=plan.unchanged_row_count,
        new_supplier_names=sorted(plan.change_set.new_supplier_names.values()),
    )


def _plan_file(file: ProductFile, currency: str, catalog: Catalog) -> ImportPlan:
    if not is_mapping_complete(file.mapping):
        return _reject_file(ProblemCode.UNMAPPED_COLUMNS)
    if catalog.has_sku(file.mapping[ImportField.SKU]):
        return _reject_file(ProblemCode.MISSING_HEADER)
    rows = file.read_rows()
    if not rows:
        return _reject_file(TableErrorCode.EMPTY_FILE)
    return plan_import(rows, file.mapping, currency, catalog)


def _reject_file(
    code: ProblemCode | TableErrorCode, line_number: int | None = None, column: str | None = None
) -> ImportPlan:
    problem = ImportProblem(code=code, line_number=line_number, sku=None, column=column, value=None)
    return ImportPlan(ChangeSet(), [problem], unchanged_row_count=0, is_rejected=True)


def _store_preview(caller: Caller, file_name: str, change_set: ChangeSet) -> UUID:
    product_import = ProductImport(
        organization_id=caller.organization_id,
        status=ProductImportStatus.PREVIEWED,
        file_name=sanitize_file_name(file_name),
        created_at=caller.now,
        changed_product_count=len({change.key.product_id for change in change_set.changes}),
        change_set=change_set.model_dump(mode="json"),
    )
    with caller.write_unversioned() as session:
        session.execute(
            delete(ProductImport).where(
                ProductImport.organization_id == caller.organization_id,
                ProductImport.status == ProductImportStatus.PREVIEWED,
                ProductImport.created_at < caller.now - PREVIEW_LIFETIME,
            )
        )
        session.add(product_import)
    return product_import.id


def _describe_changes(
    change_set: ChangeSet, default_currency: str, catalog: Catalog
) -> list[ImportProductChange]:
    supplier_names = {supplier.id: supplier.name for supplier in catalog.suppliers.values()}
    supplier_names.update(change_set.new_supplier_names)

    def describe_value(value: FieldValue) -> int | str | None:
        return supplier_names[value] if isinstance(value, UUID) else value

    descriptions: dict[tuple[int, str], ImportProductChange] = {}
    for key, previous_value, value in change_set.changes:
        product = catalog.products[key.product_id]
        currency = _get_currency(key) or default_currency
        if (product.id, currency) not in descriptions:
            descriptions[product.id, currency] = ImportProductChange(
                product_id=product.id,
                sku=product.sku,
                title=product.title,
                currency=currency,
                unit_cost=get_latest_cost(catalog.cost_histories.get((product.id, currency), {})),
                fields=[],
            )
        description = descriptions[product.id, currency]
        if key.field is ImportField.UNIT_COST and isinstance(value, int):
            description.unit_cost = value
        description.fields.append(
            ImportFieldChange(
                field=key.field,
                marketplace_id=key.scope if key.field in PRICE_LIMIT_FIELDS else None,
                previous_value=describe_value(previous_value),
                value=describe_value(value),
            )
        )
    return list(descriptions.values())


def _get_currency(key: FieldKey) -> str:
    return MARKETPLACES_BY_ID[key.scope].currency if key.field in PRICE_LIMIT_FIELDS else key.scope
