"""Errors that reach the client as an HTTP status and an `ErrorResponse`."""

from pydantic import BaseModel


class FieldError(BaseModel):
    field: str
    code: str
    detail: str


class ErrorResponse(BaseModel):
    """The body of every error. The app maps `code` to text; `detail` is for developers."""

    code: str
    detail: str
    field_errors: list[FieldError]


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field_errors: list[FieldError] = []
        self.headers: dict[str, str] = {}


class UnauthenticatedError(ApiError):
    status_code = 401


class TierRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The record does not exist or belongs to another organization."""

    status_code = 404

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(f"{record_type}_not_found", f"no {record_type} has the id {record_id}")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    def __init__(self, field: str, code: str, detail: str) -> None:
        super().__init__(code, detail)
        self.field_errors = [FieldError(field=field, code=code, detail=detail)]


class TooManyRequestsError(ApiError):
    status_code = 429

    def __init__(self, code: str, detail: str, retry_after_seconds: int) -> None:
        super().__init__(code, detail)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
