"""What a domain declares to run a job, and what its handler receives."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyport.models.jobs import Job
from tallyport.services import Services


class JobQueue(StrEnum):
    """Each queue has its own threads, so bulk work never delays time-critical work."""

    REALTIME = "realtime"
    BULK = "bulk"


class LeaseLostError(Exception):
    """The job was deleted, or another worker claimed it after its lease expired."""


class JobContext:
    def __init__(self, services: Services, job: Job) -> None:
        self.services = services
        self.key = job.key
        self.failure_count = job.failure_count
        self.state: dict[str, Any] = job.state
        """JSON state, saved by each `write` and when the handler returns."""
        self._job = job

    @property
    def organization_id(self) -> int:
        if self._job.organization_id is None:
            raise ValueError(f"job {self._job.name} has no organization_id")
        return self._job.organization_id

    @property
    def store_id(self) -> int:
        if self._job.store_id is None:
            raise ValueError(f"job {self._job.name} has no store_id")
        return self._job.store_id

    @contextmanager
    def write(self, *, is_data_change: bool = True) -> Iterator[Session]:
        """Commit changes together with `state`, or neither if the lease was lost.

        Pass `is_data_change=False` for bookkeeping that no screen shows: it leaves the
        organization's `data_version`, and so all caches and clients, untouched.
        """
        database = self.services.database
        organization_id = self._job.organization_id
        transaction = (
            database.write_organization(organization_id)
            if is_data_change and organization_id is not None
            else database.write()
        )
        with transaction as session:
            self._lock_lease(session)
            yield session
            session.execute(update(Job).where(Job.id == self._job.id).values(state=self.state))

    def _lock_lease(self, session: Session) -> None:
        job_id = session.scalar(
            select(Job.id)
            .where(Job.id == self._job.id, Job.lease_token == self._job.lease_token)
            .with_for_update()
        )
        if job_id is None:
            raise LeaseLostError(f"job {self._job.name} with key {self.key} lost its lease")


@dataclass(frozen=True)
class JobDefinition:
    name: str
    handler: Callable[[JobContext], datetime | None]
    """Runs one step. Returns the time of the next step, or None when the job is complete."""
    queue: JobQueue = JobQueue.REALTIME
    interval: timedelta | None = None
    """Makes this a server-wide job that every worker schedules and that repeats forever."""
