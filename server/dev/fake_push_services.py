"""APNs and FCM, with their checks of authentication and payload shape."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Any, Literal

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import Depends, FastAPI, Header, HTTPException, Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field

from dev.fake_app_stores.google_oauth import FakeGoogleOAuth
from dev.fake_app_stores.keys import encode_private_key
from tallyport.clock import Clock
from tallyport.settings.push import ApnsSettings, FcmSettings, PushSettings

TEAM_ID = "TEAM123456"
KEY_ID = "KEY1234567"
BUNDLE_ID = "com.tallyport.app"
MAX_PAYLOAD_BYTE_COUNT = 4096
MAX_PROVIDER_TOKEN_AGE_SECONDS = 3600


@dataclass(frozen=True)
class DeliveredPush:
    """A notification as expo-notifications presents it."""

    device_token: str
    id: str
    title: str
    body: str
    data: dict[str, Any]


class ApnsHeaders(BaseModel):
    authorization: str = Field(pattern="^bearer ")
    apns_topic: Literal["com.tallyport.app"]
    apns_push_type: Literal["alert"]
    apns_priority: Literal["5", "10"]
    apns_expiration: int
    apns_collapse_id: str = Field(max_length=64)


class FcmAndroidConfig(BaseModel):
    priority: Literal["NORMAL", "HIGH"]
    ttl: str = Field(pattern=r"^\d+s$")


class FcmMessage(BaseModel):
    token: str
    android: FcmAndroidConfig
    data: dict[str, str]


class FcmRequest(BaseModel):
    message: FcmMessage


class FakePushServices:
    def __init__(self, clock: Clock) -> None:
        self.delivered_pushes: list[DeliveredPush] = []
        self.unregistered_tokens: set[str] = set()
        self.is_available = True
        self._clock = clock
        self._apple_key = ec.generate_private_key(ec.SECP256R1())
        self._oauth = FakeGoogleOAuth(clock, "https://www.googleapis.com/auth/firebase.messaging")
        self.app = FastAPI(openapi_url=None, dependencies=[Depends(self._check_request)])
        self.app.include_router(self._oauth.router)
        self.app.post("/3/device/{device_token}")(self._receive_apns_request)
        self.app.post(
            "/v1/projects/tallyport-dev/messages:send",
            dependencies=[Depends(self._oauth.require_access_token)],
        )(self._receive_fcm_request)

    def create_settings(self, base_url: str, key_directory: Path) -> PushSettings:
        key_file = key_directory / "apns-key.p8"
        key_file.write_text(encode_private_key(self._apple_key))
        account_file = key_directory / "fcm-service-account.json"
        account_file.write_text(self._oauth.create_service_account_json(base_url))
        return PushSettings(
            apns=ApnsSettings(
                team_id=TEAM_ID,
                key_id=KEY_ID,
                private_key_file=key_file,
                bundle_id=BUNDLE_ID,
                api_url=base_url,
            ),
            fcm=FcmSettings(service_account_file=account_file, api_url=base_url),
        )

    def _check_request(self, request: Request) -> None:
        if not self.is_available:
            raise HTTPException(503)
        if int(request.headers["content-length"]) > MAX_PAYLOAD_BYTE_COUNT:
            raise HTTPException(413)

    def _receive_apns_request(
        self, device_token: str, headers: Annotated[ApnsHeaders, Header()], payload: dict[str, Any]
    ) -> JSONResponse:
        if not self._is_valid_provider_token(headers.authorization.removeprefix("bearer ")):
            return JSONResponse({"reason": "InvalidProviderToken"}, 403)
        if device_token in self.unregistered_tokens:
            return JSONResponse({"reason": "Unregistered"}, 410)
        alert = payload["aps"]["alert"]
        self.delivered_pushes.append(
            DeliveredPush(
                device_token,
                headers.apns_collapse_id,
                alert["title"],
                alert["body"],
                payload["body"],
            )
        )
        return JSONResponse({})

    def _is_valid_provider_token(self, token: str) -> bool:
        try:
            claims = jwt.decode(
                token,
                self._apple_key.public_key(),
                algorithms=["ES256"],
                issuer=TEAM_ID,
                options={"require": ["iat"], "verify_iat": False},
            )
        except jwt.PyJWTError:
            return False
        age_seconds = self._clock.get_time().timestamp() - float(claims["iat"])
        has_key_id = jwt.get_unverified_header(token).get("kid") == KEY_ID
        return has_key_id and age_seconds < MAX_PROVIDER_TOKEN_AGE_SECONDS

    def _receive_fcm_request(self, body: FcmRequest) -> JSONResponse:
        token, data = body.message.token, body.message.data
        if token in self.unregistered_tokens:
            error = {"code": 404, "status": "NOT_FOUND", "details": [{"errorCode": "UNREGISTERED"}]}
            return JSONResponse({"error": error}, 404)
        self.delivered_pushes.append(
            DeliveredPush(
                token, data["tag"], data["title"], data["message"], json.loads(data["body"])
            )
        )
        return JSONResponse({"name": f"projects/tallyport-dev/messages/{data['tag']}"})
