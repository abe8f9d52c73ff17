from uuid import UUID, uuid4

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from tallyport.api.uploads import describe_upload, read_upload
from tallyport.auth.access import Owner, Viewer
from tallyport.imports.files import MAX_REPORT_BYTE_COUNT, get_upload_path, save_upload
from tallyport.imports.queue import enqueue_import
from tallyport.imports.schemas import ReportImportResponse, ReportUploadFields
from tallyport.models.report_imports import ReportImport

router = APIRouter(tags=["imports"])

_LISTED_IMPORT_COUNT = 30


@router.post("/imports/reports", status_code=202, openapi_extra=describe_upload(ReportUploadFields))
async def upload_report(request: Request, caller: Owner) -> ReportImportResponse:
    """Queue an All Orders, All Listings or FBA inventory report of at most 200 MB."""
    import_id = uuid4()
    path = get_upload_path(caller.services.settings, import_id)
    try:
        async with read_upload(request, ReportUploadFields, MAX_REPORT_BYTE_COUNT) as (
            file,
            fields,
        ):
            await save_upload(file, path)
        record = await run_in_threadpool(enqueue_import, caller, import_id, file.filename, fields)
    except BaseException:
        path.unlink(missing_ok=True)
        raise
    return ReportImportResponse.model_validate(record)


@router.get("/imports")
def list_report_imports(caller: Viewer) -> list[ReportImportResponse]:
    """List the latest uploads, newest first."""
    query = (
        select(ReportImport)
        .where(ReportImport.organization_id == caller.organization_id)
        .order_by(ReportImport.sequence_number.desc())
        .limit(_LISTED_IMPORT_COUNT)
    )
    with caller.read() as session:
        return [ReportImportResponse.model_validate(record) for record in session.scalars(query)]


@router.get("/imports/{import_id}")
def get_report_import(import_id: UUID, caller: Viewer) -> ReportImportResponse:
    with caller.read() as session:
        record = caller.get_record(session, ReportImport, import_id)
        return ReportImportResponse.model_validate(record)
