"""Measures summed by a key, such as a product or a buyer, held in arrays."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray

IntArray = NDArray[np.int64]
KeyArray = NDArray[Any]


@dataclass(frozen=True)
class KeyedTotals:
    """`values` has one row per key and one column per measure. Instances are shared; never mutate.

    `keys` are unique and ascending.
    """

    measure_names: tuple[str, ...]
    keys: KeyArray
    values: IntArray

    def __getitem__(self, measure_name: str) -> IntArray:
        return self.values[:, self.measure_names.index(measure_name)]

    def get_row(self, index: int) -> dict[str, int]:
        return dict(zip(self.measure_names, self.values[index].tolist(), strict=True))

    def sum_rows(self) -> dict[str, int]:
        return dict(zip(self.measure_names, self.values.sum(axis=0).tolist(), strict=True))

    def filter_rows(self, mask: NDArray[np.bool_]) -> "KeyedTotals":
        return KeyedTotals(self.measure_names, self.keys[mask], self.values[mask])

    def remove_zero_rows(self) -> "KeyedTotals":
        return self.filter_rows(np.count_nonzero(self.values, axis=1) > 0)

    def align_rows(self, keys: KeyArray) -> "KeyedTotals":
        """Return one row for each of `keys`, in their order, with zeros for an absent key."""
        values = np.zeros((len(keys), len(self.measure_names)), dtype=np.int64)
        if len(self.keys):
            indexes = np.searchsorted(self.keys, keys).clip(max=len(self.keys) - 1)
            is_present = self.keys[indexes] == keys
            values[is_present] = self.values[indexes[is_present]]
        return KeyedTotals(self.measure_names, keys, values)


def sum_by_key(
    measure_names: tuple[str, ...], keys: KeyArray, columns: Iterable[IntArray]
) -> KeyedTotals:
    """`columns` has one array for each of `measure_names`, with a value for each of `keys`."""
    if not len(keys):
        return KeyedTotals(measure_names, keys, np.zeros((0, len(measure_names)), dtype=np.int64))
    # A stable sort merges the sorted runs of concatenated totals instead of sorting anew.
    order = np.argsort(keys, kind="stable")
    sorted_keys = keys[order]
    is_first = np.r_[True, sorted_keys[1:] != sorted_keys[:-1]]
    key_indexes = np.empty_like(order)
    key_indexes[order] = np.cumsum(is_first) - 1
    # Summing column by column is several times faster than summing rows.
    sums = np.zeros((len(measure_names), np.count_nonzero(is_first)), dtype=np.int64)
    for measure_sums, column in zip(sums, columns, strict=True):
        np.add.at(measure_sums, key_indexes, column)
    return KeyedTotals(measure_names, sorted_keys[is_first], sums.T)


def convert_rows(
    measure_names: tuple[str, ...], rows: Sequence[Sequence[Any]], key_type: type
) -> KeyedTotals:
    """Convert `rows`, each a key followed by the measures."""
    keys: KeyArray = np.array([row[0] for row in rows], dtype=key_type)
    values = np.array([row[1:] for row in rows], dtype=np.int64).reshape(-1, len(measure_names))
    return sum_by_key(measure_names, keys, values.T)


def merge_totals(parts: Sequence[KeyedTotals]) -> KeyedTotals:
    return sum_by_key(
        parts[0].measure_names,
        np.concatenate([part.keys for part in parts]),
        (np.concatenate([part[name] for part in parts]) for name in parts[0].measure_names),
    )


def align_periods(current: KeyedTotals, previous: KeyedTotals) -> tuple[KeyedTotals, KeyedTotals]:
    """Give both totals the same keys: those with a nonzero measure in either."""
    keys = np.union1d(current.remove_zero_rows().keys, previous.remove_zero_rows().keys)
    return current.align_rows(keys), previous.align_rows(keys)
