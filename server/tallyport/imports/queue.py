"""Each organization's queue of uploads, which one job works through in order."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select

from tallyport.api.uploads import sanitize_file_name
from tallyport.auth.access import Caller
from tallyport.errors import TooManyRequestsError
from tallyport.imports.schemas import ReportUploadFields
from tallyport.jobs.scheduling import schedule_organization_job
from tallyport.models.accounts import Organization
from tallyport.models.report_imports import ReportImport, ReportImportStatus
from tallyport.store_sync.store_purge import reject_during_purge

IMPORT_JOB_NAME = "import_reports"
MAX_UNFINISHED_IMPORT_COUNT = 100

_MAX_FILE_AGE = timedelta(days=3650)
_RETRY_AFTER_SECONDS = 60


def select_unfinished_imports() -> Select[ReportImport]:
    statuses = [ReportImportStatus.QUEUED, ReportImportStatus.RUNNING]
    return select(ReportImport).where(ReportImport.status.in_(statuses))


def enqueue_import(
    caller: Caller, import_id: UUID, file_name: str | None, fields: ReportUploadFields
) -> ReportImport:
    with caller.write() as session:
        reject_during_purge(session, caller.organization_id)
        unfinished = select_unfinished_imports().filter_by(organization_id=caller.organization_id)
        unfinished_count = session.scalar(select(func.count()).select_from(unfinished.subquery()))
        if (unfinished_count or 0) >= MAX_UNFINISHED_IMPORT_COUNT:
            raise TooManyRequestsError(
                "too_many_imports",
                f"{MAX_UNFINISHED_IMPORT_COUNT} imports are unfinished",
                _RETRY_AFTER_SECONDS,
            )
        record = ReportImport(
            id=import_id,
            organization_id=caller.organization_id,
            sequence_number=session.get_one(Organization, caller.organization_id).data_version,
            file_name=sanitize_file_name(file_name),
            created_at=caller.now,
            downloaded_at=_get_download_time(caller, fields),
            marketplace_id=fields.marketplace_id,
            status=ReportImportStatus.QUEUED,
        )
        session.add(record)
        schedule_organization_job(session, IMPORT_JOB_NAME, caller.organization_id, caller.now)
    return record


def _get_download_time(caller: Caller, fields: ReportUploadFields) -> datetime:
    """Return the file's modification time where it is plausible, else the time of the upload."""
    modified_at = fields.modified_at
    if modified_at is not None and caller.now - _MAX_FILE_AGE <= modified_at <= caller.now:
        return modified_at
    return caller.now
