"""Page tokens over lazily computed results."""

import base64
import secrets
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import chain, islice

from cachetools import LRUCache

from dev.fake_amazon.encoding import InvalidInputError, JsonObject


@dataclass(frozen=True)
class Page:
    items: list[JsonObject]
    next_token: str | None


@dataclass
class _Cursor:
    remaining_items: Iterator[JsonObject]
    scope: object
    expires_at: datetime
    page: Page | None = None
    """Kept so that a retried request receives the same page."""


class Paginator:
    def __init__(self) -> None:
        self._cursors: LRUCache[str, _Cursor] = LRUCache(maxsize=64)

    def get_page(
        self,
        items: Iterable[JsonObject],
        *,
        token: str | None,
        scope: object,
        page_size: int,
        now: datetime,
        token_lifetime: timedelta,
    ) -> Page:
        """Return the first page of `items`, or the page of `token` if `scope` is unchanged."""
        expires_at = now + token_lifetime
        if token is None:
            return self._read_page(iter(items), scope, page_size, expires_at)
        cursor = self._cursors.get(token)
        if cursor is None or now > cursor.expires_at:
            raise InvalidInputError("The page token is invalid or has expired.")
        if cursor.scope != scope:
            raise InvalidInputError("The parameters differ from those of the first page.")
        if cursor.page is None:
            cursor.page = self._read_page(cursor.remaining_items, scope, page_size, expires_at)
        return cursor.page

    def _read_page(
        self, items: Iterator[JsonObject], scope: object, page_size: int, expires_at: datetime
    ) -> Page:
        page_items = list(islice(items, page_size))
        next_item = next(items, None)
        if next_item is None:
            return Page(page_items, None)
        # "+", "/" and "=" expose a client that does not percent-encode the token.
        token = "a+b/" + base64.b64encode(secrets.token_bytes(16)).decode()
        self._cursors[token] = _Cursor(chain([next_item], items), scope, expires_at)
        return Page(page_items, token)
