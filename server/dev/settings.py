"""Server settings that point at the fakes."""

from pydantic import HttpUrl, SecretStr

from dev.fake_amazon.settings import create_ads_settings, create_amazon_settings
from dev.fakes import AMAZON_PATH, APP_STORES_PATH, PUSH_PATH, Fakes
from dev.options import LOOPBACK_HOST, DevOptions
from tallyport.settings.billing import BillingSettings
from tallyport.settings.mail import SmtpSettings
from tallyport.settings.server import Settings

_DEFAULT_SMTP_PORT = 1025
_CODE_REQUEST_LIMIT = 10_000
_RETURN_URL_PREFIXES = ["exp://", "http://localhost:", f"http://{LOOPBACK_HOST}:"]
"""Expo Go, and the web app on any local port."""


def create_dev_settings(options: DevOptions, fakes: Fakes) -> Settings:
    amazon_urls = (options.loopback_url + AMAZON_PATH, options.browser_url + AMAZON_PATH)
    ads_settings = create_ads_settings(*amazon_urls)
    ads_settings.report_poll_seconds = 0
    amazon_settings = create_amazon_settings(*amazon_urls)
    amazon_settings.app_return_urls += _RETURN_URL_PREFIXES
    return Settings(
        session_secret=SecretStr("development-session-secret-000000"),
        encryption_key=SecretStr("development-encryption-key-000000"),
        public_url=options.browser_url,
        data_directory=options.data_directory,
        web_origins=[options.web_url],
        code_requests_per_email=_CODE_REQUEST_LIMIT,
        code_requests_per_address=_CODE_REQUEST_LIMIT,
        smtp=SmtpSettings(
            host=LOOPBACK_HOST,
            port=options.smtp_port or _DEFAULT_SMTP_PORT,
            sender="Tallyport <mail@tallyport.test>",
            security="none",
        ),
        amazon=amazon_settings,
        ads=ads_settings,
        push=fakes.push.create_settings(options.loopback_url + PUSH_PATH, options.data_directory),
        billing=_create_billing_settings(options, fakes),
    )


def _create_billing_settings(options: DevOptions, fakes: Fakes) -> BillingSettings:
    base_url = options.loopback_url + APP_STORES_PATH
    return BillingSettings(
        terms_url=HttpUrl(f"{options.web_url}/terms"),
        privacy_url=HttpUrl(f"{options.web_url}/privacy"),
        apple=fakes.app_stores.create_apple_settings(base_url, options.data_directory),
        google=fakes.app_stores.create_google_settings(base_url, options.data_directory),
    )
