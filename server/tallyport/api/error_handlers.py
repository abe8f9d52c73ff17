"""Conversion of exceptions to the one error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tallyport.errors import ApiError, ErrorResponse, FieldError

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(OperationalError)(_handle_database_outage)
    app.exception_handler(PoolTimeoutError)(_handle_database_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)


def _build_response(
    status_code: int, code: str, detail: str, field_errors: list[FieldError] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, detail=detail, field_errors=field_errors or [])
    return JSONResponse(body.model_dump(), status_code)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    response = _build_response(error.status_code, error.code, error.detail, error.field_errors)
    response.headers.update(error.headers)
    return response


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    field_errors = [
        FieldError(
            field=".".join(str(part) for part in issue["loc"][1:]),
            code=issue["type"],
            detail=issue["msg"],
        )
        for issue in error.errors()
    ]
    return _build_response(422, "invalid_input", "request validation failed", field_errors)


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    # Python renames status 413 between versions.
    is_too_large = error.status_code == 413
    code = "payload_too_large" if is_too_large else HTTPStatus(error.status_code).name.lower()
    response = _build_response(error.status_code, code, error.detail)
    response.headers.update(error.headers or {})
    return response


async def _handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("database operation failed", exc_info=error)
    return _build_response(503, "database_unavailable", "the database did not answer")


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return _build_response(500, "internal_error", "the request raised an unhandled exception")
