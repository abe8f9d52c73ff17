"""Keyset pagination. A cursor is the encoded sort key of the previous page's last row."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, TypeVar

from pydantic import BaseModel, Field, TypeAdapter
from pydantic_core import to_json

from tallyport.errors import InvalidFieldError

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")

DEFAULT_PAGE_SIZE = 50

PageSize = Annotated[int, Field(ge=1, le=200)]
Cursor = Annotated[str, Field(max_length=2000)]
CursorText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
"""Stored text in a sort key. Any normalization would move the page boundary."""


class PageQuery(BaseModel):
    cursor: Cursor | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[list[RowT], str | None]:
    """Return the first `limit` of `rows`, and the next page's cursor if `rows` has more."""
    next_cursor = encode_cursor(get_sort_key(rows[limit - 1])) if len(rows) > limit else None
    return list(rows[:limit]), next_cursor


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return sort_key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError(
            "cursor", "invalid_cursor", "cursor is not a next_cursor of this route"
        ) from error
