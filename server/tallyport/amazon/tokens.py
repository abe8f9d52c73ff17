"""Login with Amazon: the exchange of authorization codes, and a cache of access tokens."""

from datetime import timedelta
from http import HTTPStatus
from threading import Lock
from typing import NamedTuple

import httpx
from cachetools import LRUCache
from pydantic import BaseModel

from tallyport.amazon.errors import (
    InvalidClientError,
    InvalidGrantError,
    InvalidResponseError,
    UnavailableError,
)
from tallyport.amazon.responses import parse_response
from tallyport.amazon.retries import REQUEST_TIMEOUT_SECONDS, iterate_attempts
from tallyport.clock import Clock

_EXPIRY_MARGIN = timedelta(minutes=1)
_MAX_CACHED_TOKEN_COUNT = 10_000


class _TokenResponse(BaseModel):
    access_token: str
    refresh_token: str | None = None
    expires_in: int


class _TokenErrorResponse(BaseModel):
    error: str = ""


class _CachedToken(NamedTuple):
    access_token: str
    expiry_timestamp: float


class TokenClient:
    """Thread-safe. One instance serves all sellers of one application."""

    def __init__(
        self,
        http_client: httpx.Client,
        clock: Clock,
        token_url: str,
        client_id: str,
        client_secret: str,
    ) -> None:
        self._http_client = http_client
        self._clock = clock
        self._token_url = token_url
        self._credentials = {"client_id": client_id, "client_secret": client_secret}
        self._cache: LRUCache[str, _CachedToken] = LRUCache(_MAX_CACHED_TOKEN_COUNT)
        self._lock = Lock()

    def exchange_code(self, code: str, redirect_uri: str) -> str:
        """Return the refresh token that the authorization `code` grants."""
        response = self._request_token(
            {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
        )
        if response.refresh_token is None:
            raise InvalidResponseError("The token response has no refresh_token")
        return response.refresh_token

    def get_access_token(self, refresh_token: str) -> str:
        now = self._clock.get_time()
        with self._lock:
            cached_token = self._cache.get(refresh_token)
        if cached_token is not None and now.timestamp() < cached_token.expiry_timestamp:
            return cached_token.access_token
        response = self._request_token(
            {"grant_type": "refresh_token", "refresh_token": refresh_token}
        )
        expires_at = now + timedelta(seconds=response.expires_in) - _EXPIRY_MARGIN
        with self._lock:
            self._cache[refresh_token] = _CachedToken(response.access_token, expires_at.timestamp())
        return response.access_token

    def discard_access_token(self, refresh_token: str) -> None:
        with self._lock:
            self._cache.pop(refresh_token, None)

    def _request_token(self, form: dict[str, str]) -> _TokenResponse:
        failure = ""
        for _ in iterate_attempts(self._clock):
            try:
                response = self._http_client.post(
                    self._token_url, data=form | self._credentials, timeout=REQUEST_TIMEOUT_SECONDS
                )
            except httpx.RequestError as error:
                failure = type(error).__name__
                continue
            if response.is_success:
                return parse_response(response, _TokenResponse)
            failure = f"status {response.status_code}"
            if response.is_client_error and response.status_code != HTTPStatus.TOO_MANY_REQUESTS:
                error_code = parse_response(response, _TokenErrorResponse).error
                if error_code == "invalid_grant":
                    raise InvalidGrantError(f"Amazon refused the {form['grant_type']} grant")
                raise InvalidClientError(f"The token request failed with {failure}: {error_code}")
        raise UnavailableError(f"The token request failed with {failure}")
