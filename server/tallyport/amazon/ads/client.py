"""The transport of the Ads API: authentication and retries."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import urlencode

import httpx

from tallyport.amazon.client import USER_AGENT
from tallyport.amazon.errors import RequestRejectedError, ThrottledError, UnavailableError
from tallyport.amazon.responses import Model, parse_response
from tallyport.amazon.retries import REQUEST_TIMEOUT_SECONDS, iterate_attempts
from tallyport.amazon.tokens import TokenClient
from tallyport.clock import Clock
from tallyport.enums import Region
from tallyport.settings.ads import AdsSettings

SCOPE = "advertising::campaign_management"
_MIN_THROTTLE_SECONDS = 60
_MAX_THROTTLE_SECONDS = 3600
_MAX_ERROR_LENGTH = 300


class AdsApplication:
    """The state that all advertisers' clients share. Create one for each process."""

    def __init__(self, settings: AdsSettings, http_client: httpx.Client, clock: Clock) -> None:
        self.settings = settings
        self.http_client = http_client
        self.clock = clock
        secret = settings.client_secret.get_secret_value()
        self.tokens = TokenClient(
            http_client, clock, settings.token_url, settings.client_id, secret
        )

    def build_consent_url(self, region: Region, state: str, redirect_uri: str) -> str:
        query = {
            "client_id": self.settings.client_id,
            "scope": SCOPE,
            "response_type": "code",
            "redirect_uri": redirect_uri,
            "state": state,
        }
        return f"{self.settings.consent_urls[region]}?{urlencode(query)}"


@dataclass(frozen=True)
class AdsClient:
    application: AdsApplication
    region: Region
    refresh_token: str = field(repr=False)

    def send_request(
        self,
        method: str,
        path: str,
        response_model: type[Model],
        body: Mapping[str, object] | None = None,
        *,
        is_repeatable: bool = True,
    ) -> Model:
        """Send a request and validate its response. Every failure is an `AmazonError`.

        A 401 or 403 is retried once with a new access token, which also reveals a revocation.
        """
        response = self._send_with_retries(method, path, body, is_repeatable)
        if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
            self.application.tokens.discard_access_token(self.refresh_token)
            response = self._send_with_retries(method, path, body, is_repeatable)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise self.create_throttled_error(path, response.headers.get("retry-after", ""))
        if not response.is_success:
            message = response.text[:_MAX_ERROR_LENGTH]
            raise RequestRejectedError(path, response.status_code, response.reason_phrase, message)
        return parse_response(response, response_model)

    def create_throttled_error(self, path: str, retry_after: str = "") -> ThrottledError:
        seconds = int(retry_after) if retry_after.isdecimal() else 0
        delay = timedelta(seconds=min(max(seconds, _MIN_THROTTLE_SECONDS), _MAX_THROTTLE_SECONDS))
        return ThrottledError(path, self.application.clock.get_time() + delay)

    def _send_with_retries(
        self, method: str, path: str, body: Mapping[str, object] | None, is_repeatable: bool
    ) -> httpx.Response:
        application = self.application
        url = application.settings.api_base_urls[self.region] + path
        failure = ""
        for _ in iterate_attempts(application.clock):
            headers = self._create_headers()
            try:
                response = application.http_client.request(
                    method, url, headers=headers, json=body, timeout=REQUEST_TIMEOUT_SECONDS
                )
            except httpx.RequestError as error:
                failure = type(error).__name__
            else:
                if not response.is_server_error:
                    return response
                failure = f"status {response.status_code}"
            if not is_repeatable:
                break
        raise UnavailableError(f"{path} failed with {failure}")

    def _create_headers(self) -> dict[str, str]:
        """Version 1 and the profiles route name the client id header differently."""
        access_token = self.application.tokens.get_access_token(self.refresh_token)
        return {
            "Authorization": f"Bearer {access_token}",
            "Amazon-Ads-ClientId": self.application.settings.client_id,
            "Amazon-Advertising-API-ClientId": self.application.settings.client_id,
            "User-Agent": USER_AGENT,
        }
