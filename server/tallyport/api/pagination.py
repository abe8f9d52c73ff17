"""Keyset pagination. A cursor is the encoded sort key of the previous page's last row."""

import base64
from typing import Annotated, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from tallyport.errors import InvalidFieldError

KeyT = TypeVar("KeyT")

DEFAULT_PAGE_SIZE = 50

PageSize = Annotated[int, Field(ge=1, le=200)]
Cursor = Annotated[str, Field(max_length=2000)]


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return sort_key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError(
            "cursor", "invalid_cursor", "cursor is not a next_cursor of this route"
        ) from error
