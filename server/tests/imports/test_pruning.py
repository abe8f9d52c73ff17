from datetime import timedelta

from sqlalchemy import select

from tallyport.imports.pruning import KEPT_RECORD_COUNT, PRUNE_IMPORTS_JOB
from tallyport.models.product_imports import ProductImport, ProductImportStatus
from tests.imports.uploads import import_report


def prune_records(worker):
    worker.runner.schedule_periodic_jobs()
    worker.runner.run_next_job([PRUNE_IMPORTS_JOB.name], should_raise=True)


def test_old_report_beyond_the_list_is_deleted(owner, other_owner, worker, clock):
    other_report = import_report(other_owner, b"")
    oldest_report = import_report(owner, b"")
    clock.advance_by(timedelta(minutes=1))
    for _ in range(KEPT_RECORD_COUNT):
        import_report(owner, b"")
    listed_reports = owner.client.get("/imports").json()
    clock.advance_by(timedelta(days=8))

    prune_records(worker)

    assert owner.client.get(f"/imports/{oldest_report['id']}").status_code == 404
    assert owner.client.get("/imports").json() == listed_reports
    assert other_owner.client.get("/imports").json() == [other_report]


def test_expired_previews_are_deleted_and_displace_no_applied_import(
    owner, database, worker, clock
):
    ages_and_statuses = [
        (timedelta(days=400), ProductImportStatus.APPLIED),
        (timedelta(days=2), ProductImportStatus.PREVIEWED),
        *[(timedelta(hours=1), ProductImportStatus.PREVIEWED)] * KEPT_RECORD_COUNT,
    ]
    with owner.write() as session:
        session.add_all(
            ProductImport(
                organization_id=owner.organization_id,
                status=status,
                file_name=f"{age.days} days",
                created_at=clock.get_time() - age,
                changed_product_count=0,
                change_set={},
            )
            for age, status in ages_and_statuses
        )

    prune_records(worker)

    with database.read() as session:
        assert set(session.scalars(select(ProductImport.file_name))) == {"400 days", "0 days"}
