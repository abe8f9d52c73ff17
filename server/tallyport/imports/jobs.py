"""The job that imports uploads, and the one that deletes abandoned files."""

from datetime import datetime, timedelta

from tallyport.imports.files import get_upload_directory, get_upload_path
from tallyport.imports.importer import ImportRejectedError, ReportImporter
from tallyport.imports.pruning import PRUNE_IMPORTS_JOB
from tallyport.imports.queue import IMPORT_JOB_NAME, select_unfinished_imports
from tallyport.imports.schemas import ReportImportError
from tallyport.imports.sku_matching import AmbiguousSkuError
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.models.report_imports import ReportImport, ReportImportStatus
from tallyport.tabular.errors import TableError

MAX_ATTEMPT_COUNT = 3


def import_next_report(job: JobContext) -> datetime | None:
    query = (
        select_unfinished_imports()
        .filter_by(organization_id=job.organization_id)
        .order_by(ReportImport.sequence_number)
    )
    with job.services.database.read() as session:
        record = session.scalars(query).first()
    if record is None:
        return None
    if error := _attempt_import(job, record):
        with job.write(is_data_change=False) as session:
            record = session.get_one(ReportImport, record.id)
            record.status = ReportImportStatus.FAILED
            record.error = error.model_dump()
    get_upload_path(job.services.settings, record.id).unlink(missing_ok=True)
    return job.services.clock.get_time()


def _attempt_import(job: JobContext, record: ReportImport) -> ReportImportError | None:
    # Counted before the attempt, so that a file that kills the process is not retried forever.
    attempt_count = job.state.get(record.id.hex, 0) + 1
    if attempt_count > MAX_ATTEMPT_COUNT:
        return ReportImportError(code="import_failed")
    with job.write(is_data_change=False):
        job.state = {record.id.hex: attempt_count}
    path = get_upload_path(job.services.settings, record.id)
    # Backups hold no uploads, and a request that lost the reply to its commit deletes its file.
    if not path.exists():
        return ReportImportError(code="import_failed")
    try:
        with path.open("rb") as file:
            ReportImporter(job, record).import_file(file)
    except TableError as error:
        return ReportImportError(
            code=error.code, column=error.column, line_number=error.line_number, value=error.value
        )
    except AmbiguousSkuError as error:
        return ReportImportError(code="ambiguous_sku", value=error.sku)
    except ImportRejectedError as error:
        return ReportImportError(code=error.code)
    return None


def delete_abandoned_uploads(job: JobContext) -> None:
    """Delete files that had no import on two consecutive runs, as after an account's deletion."""
    paths = list(get_upload_directory(job.services.settings).glob("*"))
    with job.services.database.read() as session:
        names_in_use = {record.id.hex for record in session.scalars(select_unfinished_imports())}
    unused_paths = [path for path in paths if path.name not in names_in_use]
    for path in unused_paths:
        if path.name in job.state.get("unused_names", []):
            path.unlink(missing_ok=True)
    job.state = {"unused_names": [path.name for path in unused_paths]}


IMPORT_JOBS = [
    PRUNE_IMPORTS_JOB,
    JobDefinition(IMPORT_JOB_NAME, import_next_report, JobQueue.BULK),
    JobDefinition(
        "delete_abandoned_uploads", delete_abandoned_uploads, JobQueue.BULK, timedelta(hours=1)
    ),
]
