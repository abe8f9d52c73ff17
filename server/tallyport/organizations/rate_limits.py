"""Per-organization limits on actions that send mail, call another service or read all data."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallyport.errors import TooManyRequestsError
from tallyport.models.rate_limits import RateLimitEvent


@dataclass(frozen=True)
class RateLimit:
    error_code: str
    max_count: int
    window: timedelta


def consume_rate_limit(
    session: Session, organization_id: int, limit: RateLimit, now: datetime
) -> None:
    """Record one action, or raise 429 if the window already holds `limit.max_count`.

    `session` must hold the organization's lock, as a write transaction of `Caller` does.
    """
    conditions = (
        RateLimitEvent.organization_id == organization_id,
        RateLimitEvent.limit_name == limit.error_code,
    )
    session.execute(
        delete(RateLimitEvent).where(*conditions, RateLimitEvent.created_at <= now - limit.window)
    )
    event_times = session.scalars(select(RateLimitEvent.created_at).where(*conditions)).all()
    if len(event_times) >= limit.max_count:
        raise TooManyRequestsError(
            limit.error_code,
            f"the limit is {limit.max_count} requests in {limit.window}",
            math.ceil((min(event_times) + limit.window - now).total_seconds()),
        )
    session.add(
        RateLimitEvent(organization_id=organization_id, limit_name=limit.error_code, created_at=now)
    )
