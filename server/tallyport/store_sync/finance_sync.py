"""The job that reads Amazon's transactions: new ones first, then the history, a page a step."""

from datetime import datetime, timedelta
from typing import Any

from pydantic import BaseModel
from sqlalchemy import select

from tallyport.amazon.errors import InvalidResponseError, RequestRejectedError
from tallyport.amazon.finances import list_transactions
from tallyport.amazon.orders import UPPER_BOUND_MIN_AGE
from tallyport.amazon.paging import is_page_token_error
from tallyport.models.jobs import Job
from tallyport.store_sync.store_jobs import StoreJob, SyncJobName, schedule_store_job
from tallyport.store_sync.transaction_writer import write_transactions

_INTERVAL = timedelta(hours=1)
_WINDOW_LENGTH = timedelta(days=30)
_OVERLAP = timedelta(days=3)
"""A transaction can appear up to 48 hours after its posting time."""
_MAX_PAGE_COUNT = 2_000
_MAX_LAG = 2 * _INTERVAL


class _Window(BaseModel):
    start: datetime
    end: datetime
    next_token: str | None = None
    page_count: int = 0


class _State(BaseModel):
    """The transactions from `synced_from` to `synced_until` are stored."""

    history_start: datetime
    synced_from: datetime
    synced_until: datetime
    window: _Window | None = None

    @property
    def has_full_history(self) -> bool:
        return self.synced_from <= self.history_start


def sync_finances(step: StoreJob) -> datetime:
    state = _load_state(step)
    window = state.window or _select_window(state, step.now - UPPER_BOUND_MIN_AGE)
    try:
        if window.page_count >= _MAX_PAGE_COUNT:
            raise InvalidResponseError(f"listTransactions exceeds {_MAX_PAGE_COUNT} pages")
        page = list_transactions(step.client, window.start, window.end, window.next_token)
    except (InvalidResponseError, RequestRejectedError) as error:
        if isinstance(error, InvalidResponseError) or is_page_token_error(error, window.next_token):
            step.job.state |= _dump_state(state, None)
        raise
    window.next_token, window.page_count = page.next_token, window.page_count + 1
    with step.job.write(is_data_change=bool(page.items)) as session:
        write_transactions(session, step.store, step.marketplaces, page.items)
        if not page.next_token:
            state.synced_from = min(state.synced_from, window.start)
            state.synced_until = max(state.synced_until, window.end)
            schedule_store_job(session, step.store, SyncJobName.FEE_ESTIMATES, step.now)
        step.job.state |= _dump_state(state, window if page.next_token else None)
    if page.next_token or not state.has_full_history:
        return step.now
    return max(step.now, state.synced_until + UPPER_BOUND_MIN_AGE + _INTERVAL)


def is_finance_sync_behind(step: StoreJob, period: timedelta) -> bool:
    """Whether the store's finance job has yet to read the last `period`, apart from `_MAX_LAG`."""
    with step.job.services.database.read() as session:
        job_state = session.scalar(
            select(Job.state).filter_by(name=SyncJobName.FINANCES, store_id=step.store.id)
        )
    # The job exists from the transaction that marks the marketplaces as participating.
    if job_state is None:
        return False
    if "synced_until" not in job_state:
        return True
    state = _State.model_validate(job_state)
    has_period_start = state.has_full_history or state.synced_from <= step.now - period
    return not has_period_start or step.now - state.synced_until > _MAX_LAG


def _load_state(step: StoreJob) -> _State:
    if "synced_until" in step.job.state:
        return _State.model_validate(step.job.state)
    end = step.now - UPPER_BOUND_MIN_AGE
    return _State(history_start=end - step.history, synced_from=end, synced_until=end)


def _dump_state(state: _State, window: _Window | None) -> dict[str, Any]:
    return state.model_copy(update={"window": window}).model_dump(mode="json")


def _select_window(state: _State, latest_end: datetime) -> _Window:
    if state.has_full_history or latest_end - state.synced_until >= _INTERVAL:
        start = state.synced_until - _OVERLAP
        return _Window(start=start, end=min(start + _WINDOW_LENGTH, latest_end))
    start = max(state.synced_from - _WINDOW_LENGTH, state.history_start)
    # Amazon does not document whether its bounds are inclusive.
    return _Window(start=start, end=state.synced_from + timedelta(seconds=1))
