from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from tallyport.api.uploads import describe_upload, read_upload
from tallyport.auth.access import StarterOperator, StarterViewer
from tallyport.models.product_imports import ProductImport, ProductImportStatus
from tallyport.product_imports.application import apply_import
from tallyport.product_imports.files import MAX_FILE_BYTE_COUNT
from tallyport.product_imports.preview import create_preview
from tallyport.product_imports.schemas import (
    ProductImportApplication,
    ProductImportList,
    ProductImportPreview,
    ProductImportSummary,
    ProductUploadFields,
)
from tallyport.product_imports.undo import undo_import

router = APIRouter(tags=["products"])

_LISTED_IMPORT_COUNT = 10


@router.post("/imports/products", openapi_extra=describe_upload(ProductUploadFields))
async def upload_product_file(request: Request, caller: StarterOperator) -> ProductImportPreview:
    """Preview a CSV, TSV or XLSX file of at most 20 MB and 100,000 rows."""
    async with read_upload(request, ProductUploadFields, MAX_FILE_BYTE_COUNT) as (file, fields):
        content = await file.read()
    return await run_in_threadpool(
        create_preview,
        caller,
        file.filename or "",
        content,
        fields.currency,
        fields.parse_mapping(),
    )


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
