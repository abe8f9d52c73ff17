"""The long-running processes: the API, and the worker that runs jobs."""

import gc
import logging
import multiprocessing
import signal
import sys
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager, nullcontext
from multiprocessing.process import BaseProcess

import uvicorn
from fastapi.routing import iter_route_contexts
from sqlalchemy.orm import configure_mappers

from tallyport.jobs.runner import JobRunner
from tallyport.jobs.worker import Worker
from tallyport.main import create_app
from tallyport.operations.logs import configure_logging
from tallyport.registry import JOB_DEFINITIONS
from tallyport.services import Adapters, Services
from tallyport.settings.server import Settings

logger = logging.getLogger(__name__)

AdapterFactory = Callable[[Settings], Adapters]
"""Each process creates its own adapters, so the factory must be picklable."""

MAX_WEBSOCKET_MESSAGE_BYTE_COUNT = 16 * 1024
_GC_ALLOCATION_THRESHOLD = 10_000
_SUPERVISION_INTERVAL_SECONDS = 1


def configure_garbage_collector() -> None:
    """Collect less often, and skip the imported modules. Batches create few reference cycles."""
    gc.freeze()
    gc.set_threshold(_GC_ALLOCATION_THRESHOLD)


def serve_api(settings: Settings, create_adapters: AdapterFactory, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM.

    With `settings.run_worker`, jobs run in a child process. In a thread, an import would make
    each request wait for the interpreter lock once per database row.
    """
    configure_logging()
    app = create_app(settings.model_copy(update={"run_worker": False}), create_adapters(settings))
    # Both libraries would otherwise do this work during the first requests.
    list(iter_route_contexts(app.routes))
    configure_mappers()
    configure_garbage_collector()
    # Uvicorn raises the signal again after its shutdown. The default handler would skip cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with _supervise_worker(settings, create_adapters) if settings.run_worker else nullcontext():
        uvicorn.run(
            app,
            host=host,
            port=port,
            log_config=None,
            access_log=False,
            server_header=False,
            ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTE_COUNT,
        )


def run_worker(settings: Settings, create_adapters: AdapterFactory) -> None:
    """Run jobs until SIGINT or SIGTERM, or until the supervising process has exited."""
    configure_logging()
    worker = Worker(JobRunner(Services(settings, create_adapters(settings)), JOB_DEFINITIONS))
    configure_garbage_collector()
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    parent = multiprocessing.parent_process()
    worker.start()
    while not stop_requested.wait(_SUPERVISION_INTERVAL_SECONDS):
        if parent is not None and not parent.is_alive():
            break
    worker.stop()


@contextmanager
def _supervise_worker(settings: Settings, create_adapters: AdapterFactory) -> Iterator[None]:
    """Keep a worker process running. On exit, wait until it has finished its steps."""
    stop_requested = threading.Event()

    def start_process() -> BaseProcess:
        context = multiprocessing.get_context("spawn")
        process = context.Process(target=run_worker, args=(settings, create_adapters))
        process.start()
        return process

    def supervise_process() -> None:
        process = start_process()
        while not stop_requested.wait(_SUPERVISION_INTERVAL_SECONDS):
            if not process.is_alive():
                logger.error("worker process exited with code %s, restarting", process.exitcode)
                process = start_process()
        process.terminate()
        process.join()

    supervisor = threading.Thread(target=supervise_process)
    supervisor.start()
    try:
        yield
    finally:
        stop_requested.set()
        supervisor.join()
