"""The failures of a call to Amazon, typed by what the caller must do next."""

from datetime import datetime
from http import HTTPStatus


class AmazonError(Exception):
    """The base of every failure of a call to Amazon."""


class RateLimitError(AmazonError):
    """The operation has no quota before `retry_at`. The request had no effect."""

    def __init__(self, operation_name: str, retry_at: datetime) -> None:
        super().__init__(f"{operation_name} has no quota before {retry_at.isoformat()}")
        self.retry_at = retry_at


class ThrottledError(RateLimitError):
    """Amazon itself answered 429, possibly for a limit that it does not document."""


class UnavailableError(AmazonError):
    """A timeout, a network failure or a 5xx status. The request may have had an effect."""


class InvalidResponseError(AmazonError):
    """A response does not match the API model, or its pages do not end."""


class RequestRejectedError(AmazonError):
    """A 4xx status other than 429. A 403 never proves that the authorization was revoked."""

    def __init__(self, operation_name: str, status_code: int, code: str, message: str) -> None:
        super().__init__(f"{operation_name} returned {status_code} {code}: {message}")
        self.status_code = status_code
        self.code = code
        self.message = message
        self.is_access_denied = status_code == HTTPStatus.FORBIDDEN


class InvalidGrantError(AmazonError):
    """The refresh token was revoked, or the authorization code is expired or used."""


class InvalidClientError(AmazonError):
    """Amazon refused the application's own client id or secret. Reconnecting cannot fix it."""
