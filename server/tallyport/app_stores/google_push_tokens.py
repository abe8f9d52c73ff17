"""Verification of the OpenID Connect token that Pub/Sub attaches to a push request."""

from datetime import datetime, timedelta

import httpx
import jwt

from tallyport.app_stores.interface import AppStoreUnavailableError, VerificationError
from tallyport.clock import Clock
from tallyport.settings.billing import GoogleBillingSettings

ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
KEY_SET_LIFETIME = timedelta(hours=1)
# Limits the requests to Google that tokens with unknown key IDs can cause.
MINIMUM_REFETCH_INTERVAL = timedelta(minutes=1)


class PushTokenVerifier:
    def __init__(
        self, settings: GoogleBillingSettings, http_client: httpx.Client, clock: Clock
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock
        self._keys: dict[str | None, jwt.PyJWK] = {}
        self._fetched_at: datetime | None = None

    def verify_token(self, token: str) -> None:
        """Raise VerificationError unless Google issued `token` to the configured push account."""
        try:
            claims = jwt.decode(
                token,
                self._get_key(jwt.get_unverified_header(token).get("kid")),
                algorithms=["RS256"],
                audience=self._settings.push_audience,
                issuer=ISSUERS,
                # PyJWT reads the system time, so `exp` is compared with the injected clock below.
                options={"require": ["exp"], "verify_exp": False, "verify_iat": False},
            )
        except jwt.PyJWTError as error:
            raise VerificationError(
                f"Push token was rejected with {type(error).__name__}"
            ) from error
        if claims["exp"] <= self._clock.get_time().timestamp():
            raise VerificationError("Push token has expired")
        is_expected_account = claims.get("email") == self._settings.push_account_email
        if not (is_expected_account and claims.get("email_verified") is True):
            raise VerificationError("Push token was not issued to push_account_email")

    def _get_key(self, key_id: str | None) -> jwt.PyJWK:
        now = self._clock.get_time()
        maximum_age = KEY_SET_LIFETIME if key_id in self._keys else MINIMUM_REFETCH_INTERVAL
        if self._fetched_at is None or now - self._fetched_at >= maximum_age:
            self._keys = self._fetch_keys()
            self._fetched_at = now
        if key_id not in self._keys:
            raise VerificationError("Push token is signed with an unknown key")
        return self._keys[key_id]

    def _fetch_keys(self) -> dict[str | None, jwt.PyJWK]:
        try:
            response = self._http_client.get(self._settings.key_set_url).raise_for_status()
            return {key.key_id: key for key in jwt.PyJWKSet.from_json(response.text).keys}
        except (httpx.HTTPError, jwt.PyJWTError, ValueError) as error:
            raise AppStoreUnavailableError("Google's signing keys could not be read") from error
