"""The Apple Push Notification service."""

import threading
from datetime import datetime, timedelta
from urllib.parse import quote

import httpx

from tallyport.clock import Clock
from tallyport.push.messages import (
    DeviceUnregisteredError,
    PushNotification,
    PushRejectedError,
    PushUnavailableError,
)
from tallyport.settings.push import ApnsSettings
from tallyport.vendor_auth.apple import AppleSigningKey

TOKEN_REUSE_DURATION = timedelta(minutes=40)
"""APNs refuses a provider token that is renewed within 20 minutes or older than 60."""


class ApnsSender:
    def __init__(self, settings: ApnsSettings, http_client: httpx.Client, clock: Clock) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock
        self._signing_key = AppleSigningKey(
            settings.key_id, settings.team_id, settings.private_key_file.read_text()
        )
        self._lock = threading.Lock()
        self._token = ""
        self._token_renewal_time: datetime | None = None

    def send_notification(self, device_token: str, notification: PushNotification) -> None:
        headers = {
            "authorization": f"bearer {self._get_provider_token()}",
            "apns-topic": self._settings.bundle_id,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int(notification.expires_at.timestamp())),
            "apns-collapse-id": notification.id,
        }
        alert = {"title": notification.title, "body": notification.body}
        # expo-notifications passes only the top-level key `body` on to the app.
        payload = {"aps": {"alert": alert, "sound": "default"}, "body": notification.data}
        url = f"{self._settings.api_url}/3/device/{quote(device_token, safe='')}"
        try:
            response = self._http_client.post(url, headers=headers, json=payload)
        except httpx.HTTPError as error:
            raise PushUnavailableError(f"APNs request raised {type(error).__name__}") from error
        if response.status_code == 410 or "BadDeviceToken" in response.text:
            raise DeviceUnregisteredError("APNs does not know the device token")
        if response.status_code in (400, 413):
            raise PushRejectedError(f"APNs replied {response.status_code}: {response.text[:200]}")
        if not response.is_success:
            raise PushUnavailableError(f"APNs replied {response.status_code}")

    def _get_provider_token(self) -> str:
        with self._lock:
            now = self._clock.get_time()
            if self._token_renewal_time is None or now >= self._token_renewal_time:
                self._token = self._signing_key.sign_token(now)
                self._token_renewal_time = now + TOKEN_REUSE_DURATION
            return self._token
