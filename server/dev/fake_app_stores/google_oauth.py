"""Google's token endpoint for service accounts."""

import json
import secrets
from datetime import datetime, timedelta
from functools import cache
from typing import Annotated

import jwt
from fastapi import APIRouter, Form, Header, HTTPException

from dev.fake_app_stores.keys import create_rsa_key, encode_private_key
from tallyport.clock import Clock

CLIENT_EMAIL = "server@tallyport-dev.iam.gserviceaccount.com"
TOKEN_LIFETIME = timedelta(hours=1)

# Generating an RSA key takes about 100 ms, so a process does it once.
get_service_account_key = cache(create_rsa_key)


class FakeGoogleOAuth:
    def __init__(self, clock: Clock, scope: str) -> None:
        self._clock = clock
        self._scope = scope
        self._token_uri = ""
        self.expiry_by_token: dict[str, datetime] = {}
        self.router = APIRouter()
        self.router.post("/token")(self.exchange_assertion)

    def create_service_account_json(self, base_url: str) -> str:
        """Return a key file for an installation whose `router` is served at `base_url`."""
        self._token_uri = f"{base_url}/token"
        return json.dumps(
            {
                "type": "service_account",
                "project_id": "tallyport-dev",
                "private_key_id": "dev-key",
                "private_key": encode_private_key(get_service_account_key()),
                "client_email": CLIENT_EMAIL,
                "token_uri": self._token_uri,
            }
        )

    def exchange_assertion(
        self, grant_type: Annotated[str, Form()], assertion: Annotated[str, Form()]
    ) -> dict[str, object]:
        if grant_type != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            raise HTTPException(400, "unsupported_grant_type")
        try:
            claims = jwt.decode(
                assertion,
                get_service_account_key().public_key(),
                algorithms=["RS256"],
                audience=self._token_uri,
                issuer=CLIENT_EMAIL,
                options={"require": ["iat", "exp"], "verify_exp": False, "verify_iat": False},
            )
        except jwt.PyJWTError as error:
            raise HTTPException(400, "invalid_grant") from error
        if claims.get("scope") != self._scope:
            raise HTTPException(400, "invalid_scope")
        token = secrets.token_urlsafe()
        self.expiry_by_token[token] = self._clock.get_time() + TOKEN_LIFETIME
        return {
            "access_token": token,
            "expires_in": int(TOKEN_LIFETIME.total_seconds()),
            "token_type": "Bearer",
        }

    def require_access_token(self, authorization: Annotated[str, Header()] = "") -> None:
        expires_at = self.expiry_by_token.get(authorization.removeprefix("Bearer "))
        if expires_at is None or expires_at <= self._clock.get_time():
            raise HTTPException(401, "UNAUTHENTICATED")
