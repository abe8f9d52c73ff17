"""The daily job that deletes expired sign-in records."""

from datetime import timedelta

from sqlalchemy import delete

from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.models.auth import AuthSession, SignInCode, SignInLockout

SIGN_IN_RECORD_RETENTION = timedelta(days=1)


def prune_sign_in_records(job: JobContext) -> None:
    now = job.services.clock.get_time()
    cutoff = now - SIGN_IN_RECORD_RETENTION
    with job.write() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at < cutoff))
        session.execute(delete(SignInLockout).where(SignInLockout.updated_at < cutoff))
        session.execute(delete(AuthSession).where(AuthSession.expires_at < now))


PRUNE_JOB = JobDefinition(
    "prune_sign_in_records", prune_sign_in_records, JobQueue.BULK, timedelta(days=1)
)
