"""The timeout and the retry schedule of every request to Amazon."""

from collections.abc import Iterator

from tallyport.clock import Clock

REQUEST_TIMEOUT_SECONDS = 30
_BACKOFF_SECONDS = (0.5, 1, 2)


def iterate_attempts(clock: Clock) -> Iterator[None]:
    """Yield once for each allowed attempt, sleeping on `clock` before each retry."""
    yield
    for backoff_seconds in _BACKOFF_SECONDS:
        clock.sleep(backoff_seconds)
        yield
