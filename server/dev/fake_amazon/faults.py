"""Scripted and random failures."""

import random
from collections import defaultdict, deque
from dataclasses import dataclass
from enum import Enum, auto

from dev.fake_amazon.encoding import JsonObject


class Fault(Enum):
    THROTTLED = auto()
    SERVER_ERROR = auto()
    UNAVAILABLE = auto()
    FORBIDDEN = auto()
    TIMEOUT = auto()
    """The request times out and has no effect."""
    LOST_RESPONSE = auto()
    """The request takes effect and then times out."""
    TRUNCATED = auto()
    """The response has only the first half of its body."""


@dataclass(frozen=True)
class ScriptedResponse:
    body: JsonObject
    status_code: int = 200


ScriptStep = Fault | ScriptedResponse | None
"""`None` lets one request through."""

_RANDOM_FAULTS = (Fault.THROTTLED, Fault.SERVER_ERROR, Fault.UNAVAILABLE, Fault.TIMEOUT)


class FaultInjector:
    def __init__(self) -> None:
        self._steps: dict[str, deque[ScriptStep]] = defaultdict(deque)
        self._failure_rate = 0.0
        self._random = random.Random(0)

    def add_script(self, operation: str, *steps: ScriptStep) -> None:
        """Apply one of `steps` to each of the next requests of `operation`."""
        self._steps[operation].extend(steps)

    def set_failure_rate(self, failure_rate: float, seed: int = 0) -> None:
        self._failure_rate = failure_rate
        self._random = random.Random(seed)

    def clear(self) -> None:
        self._steps.clear()
        self._failure_rate = 0.0

    def take_step(self, operation: str) -> ScriptStep:
        if self._steps[operation]:
            return self._steps[operation].popleft()
        if self._random.random() >= self._failure_rate:
            return None
        if operation == "downloadReport":
            return self._random.choice((Fault.TRUNCATED, Fault.UNAVAILABLE, Fault.TIMEOUT))
        return self._random.choice(_RANDOM_FAULTS)
