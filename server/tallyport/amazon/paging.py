"""Reads a paged result completely or not at all."""

from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Generic, TypeVar

from tallyport.amazon.errors import InvalidResponseError, RequestRejectedError

Item = TypeVar("Item")

_MAX_RESTART_COUNT = 2
_MAX_PAGES_WITHOUT_NEW_ITEM = 50


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_token: str | None


def collect_pages(
    fetch_page: Callable[[str | None], Page[Item]], get_key: Callable[[Item], str]
) -> list[Item]:
    """Return the items of all pages, each key once.

    An empty page does not end the result. An expired page token restarts it a bounded number
    of times. Pages that keep repeating raise `InvalidResponseError`.
    """
    items_by_key: dict[str, Item] = {}
    next_token: str | None = None
    restart_count = stale_page_count = 0
    while stale_page_count < _MAX_PAGES_WITHOUT_NEW_ITEM:
        try:
            page = fetch_page(next_token)
        except RequestRejectedError as error:
            if not is_page_token_error(error, next_token) or restart_count == _MAX_RESTART_COUNT:
                raise
            restart_count += 1
            items_by_key, next_token, stale_page_count = {}, None, 0
            continue
        previous_item_count = len(items_by_key)
        items_by_key.update((get_key(item), item) for item in page.items)
        if not page.next_token:
            return list(items_by_key.values())
        next_token = page.next_token
        stale_page_count = stale_page_count + 1 if len(items_by_key) == previous_item_count else 0
    raise InvalidResponseError(f"{stale_page_count} consecutive pages held no new item")


def is_page_token_error(error: RequestRejectedError, page_token: str | None) -> bool:
    """Amazon reports an expired `page_token` as an ordinary 400."""
    return page_token is not None and error.status_code == HTTPStatus.BAD_REQUEST
