"""OAuth access tokens for a Google service account (the JWT bearer grant of RFC 7523)."""

import threading
from datetime import datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel, SecretStr, ValidationError

from tallyport.clock import Clock

JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
REFRESH_MARGIN = timedelta(minutes=5)


class GoogleAuthError(Exception):
    """The token endpoint was unreachable or refused the service account."""


class GoogleServiceAccount(BaseModel):
    """The fields of a service account's JSON key file that the exchange reads."""

    client_email: str
    private_key: SecretStr
    private_key_id: str
    project_id: str
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class GoogleTokenProvider:
    """Caches one access token for `scope`. Safe to share between threads."""

    def __init__(
        self, account: GoogleServiceAccount, scope: str, http_client: httpx.Client, clock: Clock
    ) -> None:
        self._account = account
        self._scope = scope
        self._http_client = http_client
        self._clock = clock
        self._lock = threading.Lock()
        self._access_token = ""
        self._refresh_at: datetime | None = None

    def get_access_token(self) -> str:
        with self._lock:
            now = self._clock.get_time()
            if self._refresh_at is None or now >= self._refresh_at:
                response = self._exchange_assertion(now)
                self._access_token = response.access_token
                self._refresh_at = now + timedelta(seconds=response.expires_in) - REFRESH_MARGIN
            return self._access_token

    def _exchange_assertion(self, now: datetime) -> TokenResponse:
        form = {"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": self._sign_assertion(now)}
        try:
            response = self._http_client.post(self._account.token_uri, data=form)
            return TokenResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise GoogleAuthError(
                f"Token exchange failed for client_email={self._account.client_email}"
            ) from error

    def _sign_assertion(self, now: datetime) -> str:
        claims = {
            "iss": self._account.client_email,
            "scope": self._scope,
            "aud": self._account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        return jwt.encode(
            claims,
            self._account.private_key.get_secret_value(),
            algorithm="RS256",
            headers={"kid": self._account.private_key_id},
        )
