"""Amazon's marketplaces, with the currency and the calendar of each."""

from collections.abc import Container
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from tallyport.enums import Channel, Region

_TAX_EXCLUSIVE_COUNTRY_CODES = frozenset({"US", "CA"})
# Brazil is absent: its rate depends on the state.
_STANDARD_TAX_PERCENTS = {
    "AE": 5,
    "AU": 10,
    "BE": 21,
    "DE": 19,
    "EG": 14,
    "ES": 21,
    "FR": 20,
    "GB": 20,
    "IE": 23,
    "IN": 18,
    "IT": 22,
    "JP": 10,
    "MX": 16,
    "NL": 21,
    "PL": 23,
    "SA": 15,
    "SE": 25,
    "SG": 9,
    "TR": 20,
    "ZA": 15,
}


@dataclass(frozen=True)
class Marketplace:
    id: str
    region: Region
    country_code: str
    currency: str
    time_zone_name: str
    domain_suffix: str
    """The part of the storefront's host name after `amazon.`."""

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone_name)

    @property
    def prices_include_tax(self) -> bool:
        return self.country_code not in _TAX_EXCLUSIVE_COUNTRY_CODES

    @property
    def standard_tax_percent(self) -> int | None:
        """The standard VAT rate in prices, or None where there is no single rate."""
        return _STANDARD_TAX_PERCENTS.get(self.country_code)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.time_zone).date()

    def get_local_minute(self, instant: datetime) -> int:
        """Return the wall-clock minute of the day, from 0 to 1439."""
        local_time = instant.astimezone(self.time_zone)
        return local_time.hour * 60 + local_time.minute

    def get_day_start(self, local_date: date) -> datetime:
        """Return the UTC time at which `local_date` begins in this marketplace."""
        return datetime.combine(local_date, time.min, self.time_zone).astimezone(UTC)


MARKETPLACES = (
    Marketplace("ATVPDKIKX0DER", Region.NORTH_AMERICA, "US", "USD", "America/Los_Angeles", "com"),
    Marketplace("A2EUQ1WTGCTBG2", Region.NORTH_AMERICA, "CA", "CAD", "America/Los_Angeles", "ca"),
    Marketplace(
        "A1AM78C64UM0Y8", Region.NORTH_AMERICA, "MX", "MXN", "America/Los_Angeles", "com.mx"
    ),
    Marketplace("A2Q3Y263D00KWC", Region.NORTH_AMERICA, "BR", "BRL", "America/Sao_Paulo", "com.br"),
    Marketplace("A1F83G8C2ARO7P", Region.EUROPE, "GB", "GBP", "Europe/London", "co.uk"),
    Marketplace("A1PA6795UKMFR9", Region.EUROPE, "DE", "EUR", "Europe/Paris", "de"),
    Marketplace("A13V1IB3VIYZZH", Region.EUROPE, "FR", "EUR", "Europe/Paris", "fr"),
    Marketplace("APJ6JRA9NG5V4", Region.EUROPE, "IT", "EUR", "Europe/Paris", "it"),
    Marketplace("A1RKKUPIHCS9HS", Region.EUROPE, "ES", "EUR", "Europe/Paris", "es"),
    Marketplace("A1805IZSGTT6HS", Region.EUROPE, "NL", "EUR", "Europe/Amsterdam", "nl"),
    Marketplace("AMEN7PMS3EDWL", Region.EUROPE, "BE", "EUR", "Europe/Brussels", "com.be"),
    Marketplace("A28R8C7NBKEWEA", Region.EUROPE, "IE", "EUR", "Europe/Dublin", "ie"),
    Marketplace("A2NODRKZP88ZB9", Region.EUROPE, "SE", "SEK", "Europe/Stockholm", "se"),
    Marketplace("A1C3SOZRARQ6R3", Region.EUROPE, "PL", "PLN", "Europe/Warsaw", "pl"),
    Marketplace("A33AVAJ2PDY3EV", Region.EUROPE, "TR", "TRY", "Europe/Istanbul", "com.tr"),
    Marketplace("A2VIGQ35RCS4UG", Region.EUROPE, "AE", "AED", "Asia/Dubai", "ae"),
    Marketplace("A17E79C6D8DWNP", Region.EUROPE, "SA", "SAR", "Asia/Riyadh", "sa"),
    Marketplace("ARBP9OOSHTCHU", Region.EUROPE, "EG", "EGP", "Africa/Cairo", "eg"),
    Marketplace("A21TJRUUN4KGV", Region.EUROPE, "IN", "INR", "Asia/Kolkata", "in"),
    Marketplace("AE08WJ6YKNBMC", Region.EUROPE, "ZA", "ZAR", "Africa/Johannesburg", "co.za"),
    Marketplace("A1VC38T7YXB528", Region.FAR_EAST, "JP", "JPY", "Asia/Tokyo", "co.jp"),
    Marketplace("A39IBJ37TRP1C6", Region.FAR_EAST, "AU", "AUD", "Australia/Sydney", "com.au"),
    Marketplace("A19VAU5U5O7RUS", Region.FAR_EAST, "SG", "SGD", "Asia/Singapore", "sg"),
)

MARKETPLACES_BY_ID = {marketplace.id: marketplace for marketplace in MARKETPLACES}
CURRENCIES = frozenset(marketplace.currency for marketplace in MARKETPLACES)

FBM_POOL = "FBM"
SHARED_EU_POOL = "EU"
_SHARED_EU_COUNTRY_CODES = frozenset({"BE", "DE", "ES", "FR", "IE", "IT", "NL", "PL", "SE"})


def list_marketplaces(marketplace_ids: Container[str]) -> list[Marketplace]:
    """Return the marketplaces in the order of `MARKETPLACES`. The first is the main one."""
    return [marketplace for marketplace in MARKETPLACES if marketplace.id in marketplace_ids]


def list_currency_marketplace_ids(currency: str) -> list[str]:
    return [marketplace.id for marketplace in MARKETPLACES if marketplace.currency == currency]


def get_inventory_pool(marketplace_id: str, channel: Channel) -> str:
    """Return the pool that supplies a sale: `FBM_POOL`, `SHARED_EU_POOL` or `marketplace_id`."""
    if channel == Channel.FBM:
        return FBM_POOL
    if MARKETPLACES_BY_ID[marketplace_id].country_code in _SHARED_EU_COUNTRY_CODES:
        return SHARED_EU_POOL
    return marketplace_id
