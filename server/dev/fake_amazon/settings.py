"""The settings that point the production client at the fake."""

from pydantic import SecretStr

from dev.fake_amazon.ads.authorization import ADS_CONSENT_PATH, ADS_TOKEN_PATH
from dev.fake_amazon.ads.state import ADS_CLIENT_ID, ADS_CLIENT_SECRET
from dev.fake_amazon.routers.authorization import TOKEN_PATH
from dev.fake_amazon.state import APPLICATION_ID, CLIENT_ID, CLIENT_SECRET
from tallyport.enums import Region
from tallyport.settings.ads import AdsSettings
from tallyport.settings.amazon import AmazonSettings


def create_amazon_settings(base_url: str, browser_base_url: str | None = None) -> AmazonSettings:
    """`browser_base_url` is the fake's address for the seller's device, if it differs."""
    return AmazonSettings(
        application_id=APPLICATION_ID,
        client_id=CLIENT_ID,
        client_secret=SecretStr(CLIENT_SECRET),
        token_url=base_url + TOKEN_PATH,
        api_base_urls=dict.fromkeys(Region, base_url),
        consent_base_url=browser_base_url or base_url,
    )


def create_ads_settings(base_url: str, browser_base_url: str | None = None) -> AdsSettings:
    return AdsSettings(
        client_id=ADS_CLIENT_ID,
        client_secret=SecretStr(ADS_CLIENT_SECRET),
        token_url=base_url + ADS_TOKEN_PATH,
        api_base_urls=dict.fromkeys(Region, base_url),
        consent_urls=dict.fromkeys(Region, (browser_base_url or base_url) + ADS_CONSENT_PATH),
    )
