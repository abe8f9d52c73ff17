"""Keyset pagination over arrays."""

import numpy as np
from pydantic import TypeAdapter

from tallyport.analytics.keyed_totals import IntArray, KeyArray
from tallyport.api.pagination import CursorInteger, PageQuery, decode_cursor, encode_cursor

LAST_SORT_VALUE = 2**62

_CURSOR_ADAPTERS: dict[str, TypeAdapter[tuple[int, object]]] = {
    "i": TypeAdapter(tuple[CursorInteger, CursorInteger]),
    "S": TypeAdapter(tuple[CursorInteger, bytes]),
    "U": TypeAdapter(tuple[CursorInteger, str]),
}
"""By the NumPy kind of the keys."""


def select_page(
    sort_values: IntArray, keys: KeyArray, query: PageQuery
) -> tuple[list[int], str | None]:
    """Return a page's indexes, ascending by `sort_values` and then by the ascending `keys`."""
    indexes = np.arange(len(keys))
    if query.cursor is not None:
        last_value, last_key = decode_cursor(query.cursor, _CURSOR_ADAPTERS[keys.dtype.kind])
        is_later = (sort_values > last_value) | ((sort_values == last_value) & (keys > last_key))
        indexes = indexes[is_later]
    has_next_page = len(indexes) > query.limit
    if has_next_page:
        candidates = sort_values[indexes]
        indexes = indexes[candidates <= np.partition(candidates, query.limit)[query.limit]]
    page: list[int] = indexes[np.argsort(sort_values[indexes], kind="stable")][
        : query.limit
    ].tolist()
    if not has_next_page:
        return page, None
    return page, encode_cursor((sort_values[page[-1]].item(), keys[page[-1]].item()))
