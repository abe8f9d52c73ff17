"""The Seller Central addresses of the authorization workflow."""

from urllib.parse import urlencode, urlsplit

from tallyport.marketplaces import MARKETPLACES, Marketplace
from tallyport.settings.amazon import AmazonSettings

_SHARED_EUROPEAN_HOST_COUNTRY_CODES = frozenset({"GB", "DE", "FR", "IT", "ES"})


def build_consent_url(
    settings: AmazonSettings, marketplace: Marketplace, state: str, redirect_uri: str
) -> str:
    query = {"application_id": settings.application_id, "state": state}
    origin = _get_consent_origin(settings, marketplace)
    return f"{origin}/apps/authorize/consent?{_encode_query(settings, query, redirect_uri)}"


def build_renewal_url(
    settings: AmazonSettings, callback_uri: str, amazon_state: str, state: str, redirect_uri: str
) -> str:
    """Return the address that continues an authorization which the seller started at Amazon."""
    query = {"amazon_state": amazon_state, "state": state}
    separator = "&" if urlsplit(callback_uri).query else "?"
    return callback_uri + separator + _encode_query(settings, query, redirect_uri)


def is_amazon_callback_uri(settings: AmazonSettings, callback_uri: str) -> bool:
    origins = set()
    for marketplace in MARKETPLACES:
        origins.add(_get_consent_origin(settings, marketplace))
        for prefix in ("", "www.", "sellercentral."):
            origins.add(f"https://{prefix}amazon.{marketplace.domain_suffix}")
    return callback_uri.startswith(tuple(f"{origin}/" for origin in origins))


def _get_consent_origin(settings: AmazonSettings, marketplace: Marketplace) -> str:
    if settings.consent_base_url:
        return settings.consent_base_url
    if marketplace.country_code in _SHARED_EUROPEAN_HOST_COUNTRY_CODES:
        return "https://sellercentral-europe.amazon.com"
    return f"https://sellercentral.amazon.{marketplace.domain_suffix}"


def _encode_query(settings: AmazonSettings, query: dict[str, str], redirect_uri: str) -> str:
    version = {"version": "beta"} if settings.is_draft_application else {}
    return urlencode(query | {"redirect_uri": redirect_uri} | version)
