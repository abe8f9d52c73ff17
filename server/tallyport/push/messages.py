"""What both push services accept, and how a send can fail."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class PushNotification:
    id: str
    """A device shows one notification per id, so a retry never appears twice."""
    title: str
    body: str
    data: dict[str, object]
    expires_at: datetime


class PushUnavailableError(Exception):
    """The service or its credentials failed. A later attempt can succeed."""


class PushRejectedError(Exception):
    """The service refused this notification permanently."""


class DeviceUnregisteredError(PushRejectedError):
    """The device token will never be valid again."""


class PushSender(Protocol):
    def send_notification(self, device_token: str, notification: PushNotification) -> None:
        """Hand `notification` to the service, or raise one of this module's errors."""
