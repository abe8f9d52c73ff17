"""Settings of the Amazon Ads application (`AMAZON_ADS_*` environment variables)."""

from datetime import timedelta

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from tallyport.enums import Region


class AdsSettings(BaseSettings):
    """Without the two credentials, net profit uses the ad charges in Amazon's finances."""

    model_config = SettingsConfigDict(env_prefix="AMAZON_ADS_")

    client_id: str = ""
    client_secret: SecretStr = SecretStr("")
    report_poll_seconds: int = Field(default=60, ge=0)

    token_url: str = "https://api.amazon.com/auth/o2/token"
    consent_urls: dict[Region, str] = {
        Region.NORTH_AMERICA: "https://www.amazon.com/ap/oa",
        Region.EUROPE: "https://eu.account.amazon.com/ap/oa",
        Region.FAR_EAST: "https://apac.account.amazon.com/ap/oa",
    }
    api_base_urls: dict[Region, str] = {
        Region.NORTH_AMERICA: "https://advertising-api.amazon.com",
        Region.EUROPE: "https://advertising-api-eu.amazon.com",
        Region.FAR_EAST: "https://advertising-api-fe.amazon.com",
    }

    @property
    def report_poll_interval(self) -> timedelta:
        return timedelta(seconds=self.report_poll_seconds)

    @property
    def is_configured(self) -> bool:
        return bool(self.client_id and self.client_secret.get_secret_value())
