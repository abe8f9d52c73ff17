"""The transport of the Selling Partner API: authentication, rate limits and retries."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from http import HTTPStatus
from urllib.parse import quote, urlencode

import httpx

from tallyport.amazon.errors import (
    AmazonError,
    InvalidClientError,
    RequestRejectedError,
    ThrottledError,
    UnavailableError,
)
from tallyport.amazon.rate_limiter import MAX_SLEEP_SECONDS, Operation, RateLimiter
from tallyport.amazon.responses import Model, format_time, parse_error, parse_response
from tallyport.amazon.retries import REQUEST_TIMEOUT_SECONDS, iterate_attempts
from tallyport.amazon.tokens import TokenClient
from tallyport.clock import Clock
from tallyport.enums import Region
from tallyport.settings.amazon import AmazonSettings

USER_AGENT = "Tallyport/1.0 (Language=Python)"

QueryValue = str | int | datetime | Sequence[str] | None


class AmazonApplication:
    """The state that all sellers' clients share. Create one for each process."""

    def __init__(self, settings: AmazonSettings, http_client: httpx.Client, clock: Clock) -> None:
        self.settings = settings
        self.http_client = http_client
        self.clock = clock
        self.rate_limiter = RateLimiter(clock)
        self.tokens = TokenClient(
            http_client,
            clock,
            settings.token_url,
            settings.client_id,
            settings.client_secret.get_secret_value(),
        )


@dataclass(frozen=True)
class SellerClient:
    """Calls Amazon for one seller in one region. The API modules take it as first argument."""

    application: AmazonApplication
    region: Region
    seller_id: str
    refresh_token: str = field(repr=False)

    def call_operation(
        self,
        operation: Operation,
        method: str,
        path: str,
        response_model: type[Model],
        *,
        query: Mapping[str, QueryValue] | None = None,
        body: object = None,
    ) -> Model:
        """Send a request and validate its response. Every failure is an `AmazonError`.

        A 403 is retried once with a new access token, which also reveals a revocation.
        """
        url = self.application.settings.api_base_urls[self.region] + path + _encode_query(query)
        response = self._send_with_retries(operation, method, url, body)
        if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
            self.application.tokens.discard_access_token(self.refresh_token)
            # Fetch the token first: a revocation must surface even if the quota is exhausted.
            self.application.tokens.get_access_token(self.refresh_token)
            response = self._send_with_retries(operation, method, url, body)
        if not response.is_success:
            raise _create_rejection_error(operation, response)
        return parse_response(response, response_model)

    def _send_with_retries(
        self, operation: Operation, method: str, url: str, body: object
    ) -> httpx.Response:
        account_key = f"{self.region}/{self.seller_id}"
        clock, rate_limiter = self.application.clock, self.application.rate_limiter
        failure: AmazonError
        for _ in iterate_attempts(clock):
            headers = self._create_headers()
            rate_limiter.acquire_token(account_key, operation)
            try:
                response = self.application.http_client.request(
                    method, url, headers=headers, json=body, timeout=REQUEST_TIMEOUT_SECONDS
                )
            except httpx.RequestError as error:
                failure = UnavailableError(f"{operation.name} failed with {type(error).__name__}")
            else:
                if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
                    retry_at = rate_limiter.empty_bucket(account_key, operation)
                    failure = ThrottledError(operation.name, retry_at)
                    if (retry_at - clock.get_time()).total_seconds() > MAX_SLEEP_SECONDS:
                        break
                    continue
                if not response.is_server_error:
                    return response
                failure = UnavailableError(f"{operation.name} returned {response.status_code}")
            if not operation.is_repeatable:
                break
        raise failure

    def _create_headers(self) -> dict[str, str]:
        return {
            "x-amz-access-token": self.application.tokens.get_access_token(self.refresh_token),
            "x-amz-date": self.application.clock.get_time().strftime("%Y%m%dT%H%M%SZ"),
            "user-agent": USER_AGENT,
            "accept": "application/json",
        }


def encode_path_segment(value: str) -> str:
    """Percent-encode an identifier such as a SKU, including `/` and the dots of `.` and `..`."""
    return "%2E" * len(value) if value in (".", "..") else quote(value, safe="")


def _encode_query(query: Mapping[str, QueryValue] | None) -> str:
    """Encode `query`, omitting None and joining sequences with commas as Amazon requires."""
    pairs = [
        (name, _format_query_value(value))
        for name, value in (query or {}).items()
        if value is not None
    ]
    return "?" + urlencode(pairs, quote_via=quote) if pairs else ""


def _format_query_value(value: str | int | datetime | Sequence[str]) -> str:
    if isinstance(value, datetime):
        return format_time(value)
    return str(value) if isinstance(value, str | int) else ",".join(value)


def _create_rejection_error(operation: Operation, response: httpx.Response) -> AmazonError:
    entry = parse_error(response)
    message = f"{entry.message} {entry.details or ''}".strip()
    if response.status_code == HTTPStatus.FORBIDDEN and "secret" in message.lower():
        return InvalidClientError(f"{operation.name} returned 403: {message}")
    return RequestRejectedError(operation.name, response.status_code, entry.code, message)
