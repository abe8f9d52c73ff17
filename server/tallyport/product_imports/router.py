from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from tallyport.api.fields import Currency
from tallyport.auth.access import StarterOperator, StarterViewer
from tallyport.errors import InvalidFieldError
from tallyport.models.product_imports import ProductImport, ProductImportStatus
from tallyport.product_imports.application import apply_import
from tallyport.product_imports.columns import ColumnMapping
from tallyport.product_imports.files import MAX_FILE_BYTE_COUNT
from tallyport.product_imports.preview import create_preview
from tallyport.product_imports.schemas import (
    ProductImportApplication,
    ProductImportList,
    ProductImportPreview,
    ProductImportSummary,
)
from tallyport.product_imports.undo import undo_import

router = APIRouter(tags=["products"])

_LISTED_IMPORT_COUNT = 10
_COLUMN_MAPPING_TYPE = TypeAdapter(ColumnMapping)


@router.post("/imports/products")
def preview_product_import(
    caller: StarterOperator,
    file: UploadFile,
    currency: Annotated[Currency, Form()],
    column_mapping: Annotated[str | None, Form(max_length=10_000)] = None,
) -> ProductImportPreview:
    """`column_mapping` is a JSON object from field to header text. It replaces recognition."""
    mapping = None if column_mapping is None else _parse_column_mapping(column_mapping)
    content = file.file.read(MAX_FILE_BYTE_COUNT + 1)
    return create_preview(caller, file.filename or "", content, currency, mapping)


@router.get("/product-imports")
def list_product_imports(caller: StarterViewer) -> ProductImportList:
    """The latest imports that were applied, including the undone ones."""
    statement = (
        select(ProductImport)
        .where(
            ProductImport.organization_id == caller.organization_id,
            ProductImport.status != ProductImportStatus.PREVIEWED,
        )
        .order_by(ProductImport.created_at.desc())
        .limit(_LISTED_IMPORT_COUNT)
    )
    with caller.read() as session:
        rows = session.scalars(statement)
        return ProductImportList(items=[ProductImportSummary.model_validate(row) for row in rows])


@router.post("/product-imports/{product_import_id}/apply")
def apply_product_import(
    caller: StarterOperator, product_import_id: UUID, body: ProductImportApplication
) -> ProductImportSummary:
    with caller.write() as session:
        product_import = caller.get_record(session, ProductImport, product_import_id)
        apply_import(session, product_import, body.cost_scope, caller.now)
        return ProductImportSummary.model_validate(product_import)


@router.post("/product-imports/{product_import_id}/undo")
def undo_product_import(caller: StarterOperator, product_import_id: UUID) -> ProductImportSummary:
    with caller.write() as session:
        product_import = caller.get_record(session, ProductImport, product_import_id)
        undo_import(session, product_import)
        return ProductImportSummary.model_validate(product_import)


def _parse_column_mapping(text: str) -> ColumnMapping:
    try:
        mapping = _COLUMN_MAPPING_TYPE.validate_json(text)
    except ValidationError as error:
        raise _build_mapping_error("column_mapping must map field names to headers") from error
    if len(set(mapping.values())) < len(mapping):
        raise _build_mapping_error("column_mapping uses one header for several fields")
    return mapping


def _build_mapping_error(detail: str) -> InvalidFieldError:
    return InvalidFieldError("column_mapping", "invalid_column_mapping", detail)
