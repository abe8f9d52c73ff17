"""The push senders that the settings enable."""

import httpx

from tallyport.clock import Clock
from tallyport.enums import DevicePlatform
from tallyport.push.apns import ApnsSender
from tallyport.push.fcm import FcmSender
from tallyport.push.messages import PushSender
from tallyport.settings.push import PushSettings


def create_push_senders(
    settings: PushSettings, http_client: httpx.Client, clock: Clock
) -> dict[DevicePlatform, PushSender]:
    senders: dict[DevicePlatform, PushSender] = {}
    if settings.apns is not None:
        senders[DevicePlatform.IOS] = ApnsSender(settings.apns, http_client, clock)
    if settings.fcm is not None:
        senders[DevicePlatform.ANDROID] = FcmSender(settings.fcm, http_client, clock)
    return senders
