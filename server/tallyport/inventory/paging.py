"""Keyset pagination of lists that are held in memory."""

import heapq
from collections.abc import Iterable
from operator import itemgetter
from typing import TypeVar

from pydantic import TypeAdapter

from tallyport.api.pagination import PageQuery, decode_cursor, split_page

Item = TypeVar("Item")

SortKey = tuple[float, float, float, str, int, str]
"""Three numbers and a text to sort by, then the product id and pool id that make it unique."""

_SORT_KEY_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(SortKey)
_MAX_TITLE_KEY_LENGTH = 100


def get_title_key(title: str) -> str:
    """Truncate `title`, because sort keys travel in cursors."""
    return title[:_MAX_TITLE_KEY_LENGTH].casefold()


def select_page(
    entries: Iterable[tuple[SortKey, Item]], query: PageQuery, is_descending: bool = False
) -> tuple[list[Item], str | None]:
    """Return the `query.limit` items after `query.cursor`, and the cursor of the next page."""
    if query.cursor is not None:
        last_key = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        entries = [
            entry
            for entry in entries
            if (entry[0] < last_key if is_descending else entry[0] > last_key)
        ]
    select_first = heapq.nlargest if is_descending else heapq.nsmallest
    first_entries = select_first(query.limit + 1, entries, key=itemgetter(0))
    page, next_cursor = split_page(first_entries, query.limit, itemgetter(0))
    return [item for _, item in page], next_cursor
