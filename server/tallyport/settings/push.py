"""Credentials of APNs and FCM, read from `PUSH_*` environment variables."""

from pydantic import BaseModel, FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict


class ApnsSettings(BaseModel):
    team_id: str
    key_id: str
    private_key_file: FilePath
    bundle_id: str
    api_url: str = "https://api.push.apple.com"


class FcmSettings(BaseModel):
    service_account_file: FilePath
    api_url: str = "https://fcm.googleapis.com"


class PushSettings(BaseSettings):
    """A platform without settings receives no push."""

    model_config = SettingsConfigDict(env_prefix="PUSH_", env_nested_delimiter="__")

    apns: ApnsSettings | None = None
    fcm: FcmSettings | None = None
