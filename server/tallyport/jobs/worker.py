"""The background threads that poll for due jobs."""

import logging
import threading

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from tallyport.jobs.definitions import JobQueue
from tallyport.jobs.runner import LEASE_DURATION, JobRunner

POLL_INTERVAL_SECONDS = 1
THREAD_COUNTS = {JobQueue.REALTIME: 4, JobQueue.BULK: 2}


class Worker:
    def __init__(self, runner: JobRunner) -> None:
        self._runner = runner
        self._stop_requested = threading.Event()
        self._scheduler = BackgroundScheduler(
            executors={"default": ThreadPoolExecutor(sum(THREAD_COUNTS.values()) + 1)},
            job_defaults={"coalesce": True, "misfire_grace_time": None},
            timezone="UTC",
        )

    def start(self) -> None:
        # APScheduler warns about each tick that finds all of a queue's threads busy.
        logging.getLogger("apscheduler").setLevel(logging.ERROR)
        self._runner.schedule_periodic_jobs()
        for queue, thread_count in THREAD_COUNTS.items():
            self._scheduler.add_job(
                self._drain_queue,
                "interval",
                args=[queue],
                seconds=POLL_INTERVAL_SECONDS,
                max_instances=thread_count,
            )
        self._scheduler.add_job(
            self._runner.renew_leases, "interval", seconds=LEASE_DURATION.total_seconds() / 4
        )
        self._scheduler.start()

    def stop(self) -> None:
        """Wait for the running steps to finish."""
        self._stop_requested.set()
        self._scheduler.shutdown()

    def _drain_queue(self, queue: JobQueue) -> None:
        names = self._runner.list_job_names(queue)
        while not self._stop_requested.is_set() and self._runner.run_next_job(names):
            pass
