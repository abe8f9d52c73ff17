"""A clock that advances only when told to."""

from datetime import datetime, timedelta


class ManualClock:
    def __init__(self, start_time: datetime) -> None:
        self._time = start_time

    def get_time(self) -> datetime:
        return self._time

    def sleep(self, seconds: float) -> None:
        self.advance_by(timedelta(seconds=seconds))

    def advance_by(self, duration: timedelta) -> None:
        self._time += duration

    def advance_to(self, time: datetime) -> None:
        self._time = max(self._time, time)
