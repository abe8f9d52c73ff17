"""Token buckets that keep each seller's calls within Amazon's limit for each operation."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from threading import Lock

from tallyport.amazon.errors import RateLimitError
from tallyport.clock import Clock

MAX_SLEEP_SECONDS = 10.5
"""A longer wait raises `RateLimitError`, so that the caller releases its thread."""

_WAIT_MARGIN_SECONDS = 0.01
"""Added to each wait, so that rounding never ends it before the token is complete."""


@dataclass(frozen=True)
class Operation:
    name: str
    requests_per_second: float
    burst: int
    is_repeatable: bool = True
    """False if a request whose outcome is unknown must not be sent again."""


@dataclass
class _Bucket:
    token_count: float
    refilled_at: datetime


class RateLimiter:
    """Thread-safe. The buckets are in memory, and a 429 corrects one that is too full."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._buckets: dict[tuple[str, str], _Bucket] = {}
        self._lock = Lock()

    def acquire_token(self, account_key: str, operation: Operation) -> None:
        """Take one token, sleeping for a short wait and raising `RateLimitError` for a long one."""
        with self._lock:
            bucket = self._refill_bucket(account_key, operation)
            wait_seconds = _get_wait_seconds(bucket, operation)
            if wait_seconds > MAX_SLEEP_SECONDS:
                retry_at = bucket.refilled_at + timedelta(seconds=wait_seconds)
                raise RateLimitError(operation.name, retry_at)
            bucket.token_count -= 1
        if wait_seconds > 0:
            self._clock.sleep(wait_seconds)

    def empty_bucket(self, account_key: str, operation: Operation) -> datetime:
        """Record a 429, and return the time at which the next token is available."""
        with self._lock:
            bucket = self._refill_bucket(account_key, operation)
            bucket.token_count = min(bucket.token_count, 0)
            return bucket.refilled_at + timedelta(seconds=_get_wait_seconds(bucket, operation))

    def _refill_bucket(self, account_key: str, operation: Operation) -> _Bucket:
        now = self._clock.get_time()
        key = (account_key, operation.name)
        bucket = self._buckets.setdefault(key, _Bucket(operation.burst, now))
        elapsed_seconds = max((now - bucket.refilled_at).total_seconds(), 0)
        refill_count = elapsed_seconds * operation.requests_per_second
        bucket.token_count = min(bucket.token_count + refill_count, operation.burst)
        bucket.refilled_at = now
        return bucket


def _get_wait_seconds(bucket: _Bucket, operation: Operation) -> float:
    if bucket.token_count >= 1:
        return 0
    return (1 - bucket.token_count) / operation.requests_per_second + _WAIT_MARGIN_SECONDS
