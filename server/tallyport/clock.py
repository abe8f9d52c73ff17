"""The time source that request handlers, jobs and rate limiters share."""

import time
from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""

    def sleep(self, seconds: float) -> None:
        """Block until `seconds` have elapsed on this clock."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)

    def sleep(self, seconds: float) -> None:
        time.sleep(seconds)
