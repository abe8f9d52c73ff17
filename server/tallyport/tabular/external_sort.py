"""Sorts more rows than fit in memory."""

import heapq
import pickle
from collections.abc import Callable, Iterator
from tempfile import TemporaryFile
from typing import IO, Any, Generic, TypeVar

ItemT = TypeVar("ItemT")

_BLOCK_LENGTH = 25


class ExternalSorter(Generic[ItemT]):
    """Collects items and yields them in stable `key` order, spilling sorted runs to disk."""

    def __init__(self, key: Callable[[ItemT], Any], run_length: int = 10_000) -> None:
        self._key = key
        self._run_length = run_length
        self._items: list[ItemT] = []
        self._file: IO[bytes] | None = None
        self._block_offsets_by_run: list[list[int]] = []

    def add_item(self, item: ItemT) -> None:
        self._items.append(item)
        if len(self._items) >= self._run_length:
            self._spill_run()

    def iterate_sorted(self) -> Iterator[ItemT]:
        self._items.sort(key=self._key)
        runs = map(self._read_run, self._block_offsets_by_run)
        return iter(heapq.merge(*runs, self._items, key=self._key))

    def close(self) -> None:
        self._items = []
        if self._file is not None:
            self._file.close()

    def _spill_run(self) -> None:
        self._file = self._file or TemporaryFile()  # noqa: SIM115 - closed by close()
        self._items.sort(key=self._key)
        block_offsets = []
        for start in range(0, len(self._items), _BLOCK_LENGTH):
            block_offsets.append(self._file.tell())
            pickle.dump(self._items[start : start + _BLOCK_LENGTH], self._file)
        self._block_offsets_by_run.append(block_offsets)
        self._items = []

    def _read_run(self, block_offsets: list[int]) -> Iterator[ItemT]:
        assert self._file is not None
        for offset in block_offsets:
            self._file.seek(offset)
            yield from pickle.load(self._file)
