"""An in-process cache for figures that are expensive to derive."""

import threading
from collections.abc import Callable, Hashable
from typing import TypeVar, cast

from cachetools import LRUCache

ValueT = TypeVar("ValueT")

MAX_ENTRY_COUNT = 512


class VersionedCache:
    """Holds one value per key, and recomputes it when the version of its inputs differs."""

    def __init__(self) -> None:
        self._entries: LRUCache[Hashable, tuple[Hashable, object]] = LRUCache(MAX_ENTRY_COUNT)
        self._lock = threading.Lock()

    def get_or_compute(
        self, key: Hashable, version: Hashable, compute_value: Callable[[], ValueT]
    ) -> ValueT:
        with self._lock:
            entry = self._entries.get(key)
        if entry is not None and entry[0] == version:
            return cast(ValueT, entry[1])
        value = compute_value()
        with self._lock:
            self._entries[key] = (version, value)
        return value
