"""The root of all settings."""

from pathlib import Path

from pydantic import DirectoryPath, Field, SecretStr
from pydantic_settings import BaseSettings

from tallyport.settings.ads import AdsSettings
from tallyport.settings.amazon import AmazonSettings
from tallyport.settings.billing import BillingSettings
from tallyport.settings.mail import SmtpSettings
from tallyport.settings.push import PushSettings

MIN_SECRET_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """All that the commands `migrate`, `backup` and `grant-tier` need."""

    data_directory: Path = Path("data")
    database_url: str | None = None
    """A PostgreSQL address. Without it, the database is an SQLite file in `data_directory`."""

    def resolve_database_url(self) -> str:
        return self.database_url or f"sqlite:///{self.data_directory.resolve() / 'tallyport.db'}"


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    """Signs session tokens and hashes sign-in codes."""
    encryption_key: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    """Encrypts Amazon's refresh tokens."""
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    """The origin at which browsers and Amazon reach this server, without a trailing slash."""

    web_directory: DirectoryPath | None = None
    """The web build to serve, `dist/web`."""
    web_origins: list[str] = []
    """Origins other than `public_url` that serve the web app."""
    run_worker: bool = True
    code_requests_per_email: int = 5
    code_requests_per_address: int = 50

    smtp: SmtpSettings = Field(default_factory=lambda: SmtpSettings())
    amazon: AmazonSettings = Field(default_factory=AmazonSettings)
    ads: AdsSettings = Field(default_factory=AdsSettings)
    push: PushSettings = Field(default_factory=PushSettings)
    billing: BillingSettings = Field(default_factory=BillingSettings)

    def resolve_web_url(self) -> str:
        """Return the origin at which people open the web app."""
        return self.web_origins[0] if self.web_origins else self.public_url
