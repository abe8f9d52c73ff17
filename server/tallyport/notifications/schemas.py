from pydantic import BaseModel, Field

from tallyport.api.fields import RequestModel
from tallyport.enums import DevicePlatform


class NotificationSettings(BaseModel):
    new_order: bool
    repricer_error: bool
    stock_risk: bool
    feedback_failure: bool


class NotificationSettingsUpdate(RequestModel):
    new_order: bool | None = None
    repricer_error: bool | None = None
    stock_risk: bool | None = None
    feedback_failure: bool | None = None


class DeviceRegistration(RequestModel):
    platform: DevicePlatform
    token: str = Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=1024)
