"""Claims due jobs by lease and runs their handlers."""

import logging
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, func, or_, select, update

from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue, LeaseLostError
from tallyport.models.jobs import Job
from tallyport.models.sql import build_upsert
from tallyport.services import Services

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=30)


class JobRunner:
    def __init__(self, services: Services, definitions: Sequence[JobDefinition]) -> None:
        self._services = services
        self._definitions = {definition.name: definition for definition in definitions}
        self._held_lease_tokens: set[UUID] = set()

    def schedule_periodic_jobs(self) -> None:
        now = self._services.clock.get_time()
        with self._services.database.write() as session:
            for definition in self._definitions.values():
                if definition.interval is not None:
                    session.execute(
                        build_upsert(session, Job)
                        .values(name=definition.name, key="", state={}, run_at=now)
                        .on_conflict_do_nothing()
                    )

    def list_job_names(self, queue: JobQueue) -> list[str]:
        return [name for name, job in self._definitions.items() if job.queue == queue]

    def run_next_job(
        self,
        names: Collection[str] | None = None,
        *,
        organization_id: int | None = None,
        should_raise: bool = False,
    ) -> bool:
        """Run one step of the job that has been due longest. Return whether one was due.

        A handler's exception schedules a retry with exponential backoff, and is logged unless
        `should_raise` is set.
        """
        job = self._claim_job(self._definitions if names is None else names, organization_id)
        if job is None or job.lease_token is None:
            return False
        self._held_lease_tokens.add(job.lease_token)
        try:
            self._run_handler(job)
        except LeaseLostError:
            logger.info("job %s with key %s lost its lease", job.name, job.key)
        except Exception:
            self._release_failed_job(job)
            if should_raise:
                raise
            logger.exception("job %s with key %s failed", job.name, job.key)
        finally:
            self._held_lease_tokens.discard(job.lease_token)
        return True

    def get_next_run_time(self) -> datetime | None:
        with self._services.database.read() as session:
            return session.scalar(select(func.min(func.coalesce(Job.lease_expires_at, Job.run_at))))

    def renew_leases(self) -> None:
        lease_tokens = list(self._held_lease_tokens)
        if not lease_tokens:
            return
        expires_at = self._services.clock.get_time() + LEASE_DURATION
        with self._services.database.write() as session:
            session.execute(
                update(Job)
                .where(Job.lease_token.in_(lease_tokens))
                .values(lease_expires_at=expires_at)
            )

    def _claim_job(self, names: Collection[str], organization_id: int | None) -> Job | None:
        now = self._services.clock.get_time()
        statement = select(Job).where(Job.name.in_(names), _build_due_condition(now))
        if organization_id is not None:
            statement = statement.where(Job.organization_id == organization_id)
        statement = statement.order_by(func.coalesce(Job.lease_expires_at, Job.run_at), Job.id)
        statement = statement.limit(1)
        # An idle worker must not take SQLite's write lock.
        with self._services.database.read() as session:
            if session.scalar(statement) is None:
                return None
        with self._services.database.write() as session:
            job = session.scalar(statement.with_for_update(skip_locked=True))
            if job is not None:
                job.run_at = None
                job.lease_token = uuid4()
                job.lease_expires_at = now + LEASE_DURATION
            return job

    def _run_handler(self, job: Job) -> None:
        definition = self._definitions[job.name]
        context = JobContext(self._services, job)
        next_run_at = definition.handler(context)
        if next_run_at is None and definition.interval is not None:
            next_run_at = self._services.clock.get_time() + definition.interval
        with context.write(is_data_change=False) as session:
            stored_job = session.get_one(Job, job.id)
            stored_job.failure_count = 0
            _release_lease(stored_job, next_run_at)
            if stored_job.run_at is None:
                session.delete(stored_job)

    def _release_failed_job(self, job: Job) -> None:
        """Schedule the retry. The state stays as the handler's last commit left it."""
        retry_delay = min(FIRST_RETRY_DELAY * 2 ** min(job.failure_count, 10), MAX_RETRY_DELAY)
        with self._services.database.write() as session:
            stored_job = session.scalar(
                select(Job).where(Job.lease_token == job.lease_token).with_for_update()
            )
            if stored_job is not None:
                stored_job.failure_count += 1
                _release_lease(stored_job, self._services.clock.get_time() + retry_delay)


def _build_due_condition(now: datetime) -> ColumnElement[bool]:
    return or_(and_(Job.lease_token.is_(None), Job.run_at <= now), Job.lease_expires_at <= now)


def _release_lease(job: Job, next_run_at: datetime | None) -> None:
    """Keep the earlier of `next_run_at` and a run that was requested during the lease."""
    job.run_at = min(filter(None, [job.run_at, next_run_at]), default=None)
    job.lease_token = None
    job.lease_expires_at = None
