"""The schedule of a store's cycles."""

from datetime import datetime, timedelta

CYCLE_INTERVAL = timedelta(minutes=15)
_MAX_JITTER = timedelta(minutes=2)


def get_current_tick(last_tick_at: datetime | None, now: datetime) -> datetime:
    """Return the scheduled start of the cycle at `now`. A longer delay restarts the schedule."""
    if last_tick_at is None:
        return now
    next_tick_at = last_tick_at + CYCLE_INTERVAL
    if now < next_tick_at:
        return last_tick_at
    return next_tick_at if now - next_tick_at <= _MAX_JITTER else now
