"""An in-process cache for figures that are expensive to derive."""

import threading
from collections.abc import Callable, Hashable
from dataclasses import dataclass, field
from typing import TypeVar, cast

from cachetools import LRUCache

ValueT = TypeVar("ValueT")

MAX_ENTRY_COUNT = 512


@dataclass
class _Entry:
    version: Hashable = field(default_factory=object)
    value: object = None
    lock: threading.Lock = field(default_factory=threading.Lock)


class VersionedCache:
    """Holds one value per key, and recomputes it when the version of its inputs differs."""

    def __init__(self) -> None:
        self._entries: LRUCache[Hashable, _Entry] = LRUCache(MAX_ENTRY_COUNT)
        self._lock = threading.Lock()

    def get_or_compute(
        self, key: Hashable, version: Hashable, compute_value: Callable[[], ValueT]
    ) -> ValueT:
        """Concurrent callers share one computation. `compute_value` must not request `key`."""
        with self._lock:
            entry = self._entries.setdefault(key, _Entry())
        with entry.lock:
            if entry.version != version:
                entry.value = compute_value()
                entry.version = version
            return cast(ValueT, entry.value)
