"""Reads a multipart upload after authentication and within a size limit.

FastAPI's own `File` parameters read the whole body before any dependency runs.
"""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from tallyport.errors import InvalidFieldError, PayloadTooLargeError

FieldsT = TypeVar("FieldsT", bound=BaseModel)

_MAX_FIELD_COUNT = 20
_MAX_FILE_NAME_LENGTH = 200
_MAX_FORM_OVERHEAD_BYTE_COUNT = 64 * 1024


def sanitize_file_name(file_name: str | None) -> str:
    return "".join(filter(str.isprintable, file_name or ""))[:_MAX_FILE_NAME_LENGTH]


def describe_upload(fields_model: type[BaseModel]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that takes `file` and the model's form fields."""
    schema = fields_model.model_json_schema()
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    schema["required"] = [*schema.get("required", []), "file"]
    return {
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    }


@asynccontextmanager
async def read_upload(
    request: Request, fields_model: type[FieldsT], max_byte_count: int
) -> AsyncIterator[tuple[UploadFile, FieldsT]]:
    """Yield the multipart field `file`, spooled to disk, and the other fields."""
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise InvalidFieldError("file", "file_required", "the body is not multipart/form-data")
    stream = _limit_stream(request, max_byte_count)
    parser = MultiPartParser(request.headers, stream, max_files=1, max_fields=_MAX_FIELD_COUNT)
    try:
        form = await parser.parse()
    except (MultiPartException, FormParserError) as error:
        raise InvalidFieldError("file", "file_required", f"invalid body: {error}") from error
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", "file_required", "the field file holds no file")
        if (file.size or 0) > max_byte_count:
            raise _build_size_error(max_byte_count)
        values = {name: value for name, value in form.items() if name != "file" and value}
        yield file, _validate_fields(fields_model, values)
    finally:
        await form.close()


def _validate_fields(fields_model: type[FieldsT], values: dict[str, Any]) -> FieldsT:
    try:
        return fields_model.model_validate(values)
    except ValidationError as error:
        errors = [{**item, "loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error


async def _limit_stream(request: Request, max_byte_count: int) -> AsyncGenerator[bytes, None]:
    remaining_byte_count = max_byte_count + _MAX_FORM_OVERHEAD_BYTE_COUNT
    content_length = request.headers.get("content-length", "")
    if content_length.isdecimal() and int(content_length) > remaining_byte_count:
        raise _build_size_error(max_byte_count)
    async for chunk in request.stream():
        remaining_byte_count -= len(chunk)
        if remaining_byte_count < 0:
            raise _build_size_error(max_byte_count)
        yield chunk


def _build_size_error(max_byte_count: int) -> PayloadTooLargeError:
    return PayloadTooLargeError("file_too_large", f"file exceeds {max_byte_count} bytes")
