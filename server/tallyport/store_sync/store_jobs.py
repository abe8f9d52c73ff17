"""The frame of every job that calls Amazon for one store."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy.orm import Session

from tallyport.amazon.client import SellerClient
from tallyport.amazon.errors import AmazonError, RateLimitError, RequestRejectedError
from tallyport.jobs.definitions import JobContext, JobDefinition, JobQueue
from tallyport.jobs.scheduling import schedule_job
from tallyport.marketplaces import Marketplace
from tallyport.models.stores import Store, StoreErrorCode, StoreStatus
from tallyport.store_sync.connection import (
    create_store_client,
    list_participating_marketplaces,
    record_amazon_error,
    set_store_status,
)

logger = logging.getLogger(__name__)

_FIRST_RETRY_DELAY = timedelta(seconds=20)
_MAX_RETRY_DELAY = timedelta(minutes=30)
_UNAUTHORIZED_DELAY = timedelta(hours=1)
_FAILURE_COUNT_KEY = "amazon_failure_count"
_MAX_TOLERATED_DENIAL_COUNT = 2


class SyncJobName(StrEnum):
    MARKETPLACES = "sync_marketplaces"
    REPORTS = "process_reports"
    ORDERS = "poll_orders"
    FINANCES = "sync_finances"
    LISTINGS = "sync_listings"
    OMITTED_LISTINGS = "check_omitted_listings"
    FBA_STOCK = "sync_fba_stock"
    CATALOG = "sync_catalog"
    FEE_ESTIMATES = "estimate_fees"


@dataclass(frozen=True)
class StoreJob:
    """One step of a job. `store` is detached: to change it, load it in the write transaction."""

    job: JobContext
    store: Store
    client: SellerClient
    marketplaces: list[Marketplace]

    @property
    def now(self) -> datetime:
        return self.job.services.clock.get_time()

    @property
    def marketplace_ids(self) -> list[str]:
        return [marketplace.id for marketplace in self.marketplaces]

    @property
    def history(self) -> timedelta:
        return self.job.services.settings.amazon.history

    @property
    def failure_count(self) -> int:
        """How many of the preceding steps in a row ended with an `AmazonError`."""
        return int(self.job.state.get(_FAILURE_COUNT_KEY, 0))

    def get_state_time(self, key: str) -> datetime | None:
        value = self.job.state.get(key)
        return None if value is None else datetime.fromisoformat(value)


def schedule_store_job(session: Session, store: Store, name: str, run_at: datetime) -> None:
    schedule_job(
        session, name, store.id, run_at, organization_id=store.organization_id, store_id=store.id
    )


def calculate_retry_delay(failure_count: int) -> timedelta:
    """Return the exponential backoff after `failure_count` consecutive failures."""
    return min(_FIRST_RETRY_DELAY * (1 << min(failure_count - 1, 10)), _MAX_RETRY_DELAY)


def define_store_job(
    name: str,
    run_step: Callable[[StoreJob], datetime | None],
    queue: JobQueue = JobQueue.BULK,
    *,
    is_essential: bool = False,
) -> JobDefinition:
    """Define a job whose `run_step` may let any `AmazonError` escape.

    The job keeps its state while the store is revoked, and ends when it is disconnected.
    Repeated 403s put the store in `error` only if the job `is_essential`.
    """

    def run_job(job: JobContext) -> datetime | None:
        with job.services.database.read() as session:
            store = session.get(Store, job.store_id)
            marketplaces = list_participating_marketplaces(session, job.store_id)
        if store is None or store.encrypted_refresh_token is None:
            return None
        client = create_store_client(job.services, store)
        if client is None:
            if store.status != StoreStatus.REVOKED:
                error_code = StoreErrorCode.APPLICATION_CREDENTIALS
                set_store_status(job.services, store, StoreStatus.ERROR, error_code)
            return job.services.clock.get_time() + _UNAUTHORIZED_DELAY
        store_job = StoreJob(job, store, client, marketplaces)
        try:
            next_run_at = run_step(store_job)
        except RateLimitError as error:
            return error.retry_at
        except AmazonError as error:
            logger.warning("job %s of store %s failed: %s", name, store.id, error)
            return _record_failure(store_job, error, is_essential)
        job.state.pop(_FAILURE_COUNT_KEY, None)
        return next_run_at

    return JobDefinition(name, run_job, queue)


def _record_failure(store_job: StoreJob, error: AmazonError, is_essential: bool) -> datetime:
    job, store = store_job.job, store_job.store
    failure_count = job.state[_FAILURE_COUNT_KEY] = store_job.failure_count + 1
    record_amazon_error(job.services, store, error)
    is_denied = isinstance(error, RequestRejectedError) and error.is_access_denied
    if is_essential and is_denied and failure_count > _MAX_TOLERATED_DENIAL_COUNT:
        set_store_status(job.services, store, StoreStatus.ERROR, StoreErrorCode.ACCESS_DENIED)
    return store_job.now + calculate_retry_delay(failure_count)
