"""Firebase Cloud Messaging, HTTP v1."""

import json

import httpx

from tallyport.clock import Clock
from tallyport.push.messages import (
    DeviceUnregisteredError,
    PushNotification,
    PushRejectedError,
    PushUnavailableError,
)
from tallyport.settings.push import FcmSettings
from tallyport.vendor_auth.google import GoogleAuthError, GoogleServiceAccount, GoogleTokenProvider

FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ANDROID_CHANNEL_ID = "default"


class FcmSender:
    def __init__(self, settings: FcmSettings, http_client: httpx.Client, clock: Clock) -> None:
        account = GoogleServiceAccount.model_validate_json(
            settings.service_account_file.read_bytes()
        )
        self._url = f"{settings.api_url}/v1/projects/{account.project_id}/messages:send"
        self._token_provider = GoogleTokenProvider(account, FCM_SCOPE, http_client, clock)
        self._http_client = http_client
        self._clock = clock

    def send_notification(self, device_token: str, notification: PushNotification) -> None:
        lifetime = notification.expires_at - self._clock.get_time()
        message = {
            "token": device_token,
            "android": {"priority": "HIGH", "ttl": f"{max(int(lifetime.total_seconds()), 0)}s"},
            # These are the keys that expo-notifications reads from a data message.
            "data": {
                "title": notification.title,
                "message": notification.body,
                "body": json.dumps(notification.data),
                "channelId": ANDROID_CHANNEL_ID,
                "tag": notification.id,
            },
        }
        try:
            headers = {"authorization": f"Bearer {self._token_provider.get_access_token()}"}
            response = self._http_client.post(self._url, headers=headers, json={"message": message})
        except (httpx.HTTPError, GoogleAuthError) as error:
            raise PushUnavailableError(f"FCM request raised {type(error).__name__}") from error
        if response.status_code == 404 and "UNREGISTERED" in response.text:
            raise DeviceUnregisteredError("FCM does not know the device token")
        if response.status_code == 400 or "SENDER_ID_MISMATCH" in response.text:
            raise PushRejectedError(f"FCM replied {response.status_code}")
        if not response.is_success:
            raise PushUnavailableError(f"FCM replied {response.status_code}")
