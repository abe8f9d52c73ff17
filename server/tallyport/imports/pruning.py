"""The daily job that deletes the records of uploads which no screen lists any more."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Delete, delete, func, select

from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.models.product_imports import ProductImport, ProductImportStatus
from tallyport.models.report_imports import ReportImport, ReportImportStatus
from tallyport.product_imports.preview import PREVIEW_LIFETIME

KEPT_RECORD_COUNT = 30
"""For each organization and kind of upload. No list of uploads is longer."""
MIN_RETENTION = timedelta(days=7)


def prune_import_records(job: JobContext) -> None:
    now = job.services.clock.get_time()
    is_preview = ProductImport.status == ProductImportStatus.PREVIEWED
    is_finished = ReportImport.status.in_([ReportImportStatus.SUCCEEDED, ReportImportStatus.FAILED])
    for statement in (
        delete(ProductImport).where(is_preview, ProductImport.created_at < now - PREVIEW_LIFETIME),
        _delete_unlisted(ProductImport, ~is_preview).where(
            ProductImport.created_at < now - MIN_RETENTION
        ),
        _delete_unlisted(ReportImport, is_finished).where(
            ReportImport.created_at < now - MIN_RETENTION
        ),
    ):
        with job.write() as session:
            session.connection().execute(statement)


def _delete_unlisted(
    model: type[ProductImport | ReportImport], condition: ColumnElement[bool]
) -> Delete:
    rank = func.row_number().over(
        partition_by=model.organization_id, order_by=model.created_at.desc()
    )
    ranking = select(model.id, rank.label("rank")).where(condition).subquery()
    return delete(model).where(
        model.id.in_(select(ranking.c.id).where(ranking.c.rank > KEPT_RECORD_COUNT))
    )


PRUNE_IMPORTS_JOB = JobDefinition(
    "prune_import_records", prune_import_records, JobQueue.BULK, timedelta(days=1)
)
