"""Scheduling of jobs, inside the caller's transaction."""

from datetime import datetime

from sqlalchemy import case
from sqlalchemy.orm import Session

from tallyport.models.jobs import Job
from tallyport.models.sql import build_upsert


def schedule_job(
    session: Session,
    name: str,
    key: object,
    run_at: datetime,
    *,
    organization_id: int | None = None,
    store_id: int | None = None,
) -> None:
    """Ensure that the job `name` with `key` runs no later than `run_at`.

    An existing job keeps its state. If it is running, it runs again afterwards. The job is
    deleted with its organization or store.
    """
    statement = build_upsert(session, Job).values(
        name=name,
        key=str(key),
        run_at=run_at,
        organization_id=organization_id,
        store_id=store_id,
        state={},
    )
    earlier_run_at = case((Job.run_at < run_at, Job.run_at), else_=statement.excluded.run_at)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["name", "key"], set_={"run_at": earlier_run_at}
        )
    )


def schedule_organization_job(
    session: Session, name: str, organization_id: int, run_at: datetime
) -> None:
    schedule_job(session, name, organization_id, run_at, organization_id=organization_id)
