"""Settings of the Selling Partner API application (`AMAZON_*` environment variables)."""

from datetime import timedelta

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from tallyport.enums import Region


class AmazonSettings(BaseSettings):
    """Without the three credentials, stores can be fed only by report upload."""

    model_config = SettingsConfigDict(env_prefix="AMAZON_")

    application_id: str = ""
    client_id: str = ""
    client_secret: SecretStr = SecretStr("")
    is_draft_application: bool = False
    app_return_urls: list[str] = ["tallyport://"]
    """Prefixes of the deep links to which an authorization may return."""
    history_days: int = Field(default=729, ge=30, le=729)
    """How far back a first sync reads. Amazon keeps two years, counted when a report runs."""

    token_url: str = "https://api.amazon.com/auth/o2/token"
    api_base_urls: dict[Region, str] = {
        region: f"https://sellingpartnerapi-{region}.amazon.com" for region in Region
    }
    consent_base_url: str | None = None
    """Replaces the Seller Central origin of every marketplace."""

    @property
    def history(self) -> timedelta:
        return timedelta(days=self.history_days)

    @property
    def is_configured(self) -> bool:
        return all([self.application_id, self.client_id, self.client_secret.get_secret_value()])
