"""The job by which a migration has stored totals recomputed with the current formulas."""

from datetime import date, datetime

from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.rollups.rebuild import rebuild_daily_totals


def rebuild_next_date(job: JobContext) -> datetime | None:
    """Rebuild the last of the ISO dates in the state's `dates`, in its own short transaction."""
    dates: list[str] = job.state["dates"]
    if not dates:
        return None
    with job.write() as session:
        rebuild_daily_totals(session, job.organization_id, dates=[date.fromisoformat(dates[-1])])
        job.state["dates"] = dates[:-1]
    return job.services.clock.get_time()


REBUILD_TOTALS_JOB = JobDefinition("rebuild_totals", rebuild_next_date, JobQueue.BULK)
