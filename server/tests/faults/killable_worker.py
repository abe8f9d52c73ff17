"""A worker process that pauses at a given database statement or response of Amazon.

It runs jobs on one thread, so that the same index always denotes the same point.
"""

import multiprocessing
import signal
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from itertools import count
from multiprocessing.connection import Connection
from multiprocessing.process import BaseProcess

import httpx
from sqlalchemy import event

from dev.manual_clock import ManualClock
from tallyport.jobs.runner import JobRunner
from tallyport.registry import JOB_DEFINITIONS
from tallyport.services import Adapters, Services
from tallyport.settings.server import Settings
from tests.faults.server_process import TIMEOUT_SECONDS
from tests.fixtures.application import ManualWorker, RecordingMailer

# The fork server imports the application once, which would take each process seconds.
_CONTEXT = multiprocessing.get_context("forkserver")
_CONTEXT.set_forkserver_preload([__name__])


class SharedClock(ManualClock):
    """A manual clock that the test's process and its children advance together."""

    def __init__(self, start_time: datetime) -> None:
        super().__init__(start_time)
        self._elapsed_microseconds = _CONTEXT.RawValue("q", 0)

    def get_time(self) -> datetime:
        return self._time + timedelta(microseconds=self._elapsed_microseconds.value)

    def advance_by(self, duration: timedelta) -> None:
        self._elapsed_microseconds.value += duration // timedelta(microseconds=1)

    def advance_to(self, time: datetime) -> None:
        self.advance_by(max(time - self.get_time(), timedelta()))


@contextmanager
def run_paused_worker(
    settings: Settings, clock: SharedClock, event_index: int
) -> Iterator[BaseProcess]:
    """Yield the process once it has reached `event_index`. It is killed on exit."""
    receiver, sender = _CONTEXT.Pipe(duplex=False)
    process = _CONTEXT.Process(target=_run_jobs, args=(settings, clock, event_index, sender))
    process.start()
    sender.close()
    try:
        if not receiver.poll(TIMEOUT_SECONDS):
            raise TimeoutError(f"the worker did not reach event_index={event_index}")
        receiver.recv()
        yield process
    finally:
        process.kill()
        process.join()


def _run_jobs(settings: Settings, clock: SharedClock, event_index: int, sender: Connection) -> None:
    event_indexes = count()

    def pause_at_index(*_arguments: object) -> None:
        if next(event_indexes) == event_index:
            sender.send(event_index)
            signal.pause()

    http_client = httpx.Client(
        event_hooks={"response": [pause_at_index]}, timeout=TIMEOUT_SECONDS, trust_env=False
    )
    services = Services(settings, Adapters(clock, RecordingMailer(), http_client))
    event.listen(services.database.engine, "before_cursor_execute", pause_at_index)
    ManualWorker(JobRunner(services, JOB_DEFINITIONS), clock).run_jobs_for(timedelta(hours=1))
