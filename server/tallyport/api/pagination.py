"""Keyset pagination. A cursor is the encoded sort key of the previous page's last row."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Any, TypeVar

from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, asc, desc, tuple_

from tallyport.errors import InvalidFieldError

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

DEFAULT_PAGE_SIZE = 50

PageSize = Annotated[int, Field(ge=1, le=200)]
Cursor = Annotated[str, Field(max_length=2000)]
CursorInteger = Annotated[int, Field(ge=-(2**63), lt=2**63)]
CursorTime = Annotated[AwareDatetime, Field(gt="1900-01-01T00:00Z", lt="9000-01-01T00:00Z")]
CursorText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
"""Stored text in a sort key. Any normalization would move the page boundary."""


class PageQuery(BaseModel):
    cursor: Cursor | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


def build_page_statement(
    statement: SelectT,
    sort_columns: Sequence[SQLColumnExpression[Any]],
    sort_key_type: TypeAdapter[Any],
    cursor: str | None,
    limit: int,
    *,
    is_descending: bool = False,
) -> SelectT:
    """Select the rows after `cursor`, with one row beyond `limit` for `split_page`.

    `sort_columns` must be unique together and never null.
    """
    if cursor is not None:
        sort_key, last_key = tuple_(*sort_columns), decode_cursor(cursor, sort_key_type)
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)
    direction = desc if is_descending else asc
    return statement.order_by(*map(direction, sort_columns)).limit(limit + 1)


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
