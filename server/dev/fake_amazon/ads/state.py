"""Everything that the fake remembers about advertisers."""

import zlib
from collections import deque
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any

from cachetools import LRUCache

from dev.fake_amazon.records import US
from dev.fake_amazon.seller import Seller

ADS_CLIENT_ID = "amzn1.application-oa2-client.fake-ads"
ADS_CLIENT_SECRET = "fake-ads-client-secret"


@dataclass
class AdActivity:
    """One search term on one day. An automatic campaign has no keyword. Amounts are minor units."""

    date: date
    search_term: str = "blue mug"
    spend_amount: int = 100
    sales_amount: int | None = 0
    click_count: int = 1
    impression_count: int = 100
    campaign_id: int = 1
    campaign_name: str = "Mugs"
    keyword_id: int | None = 11
    keyword_text: str | None = "mug"
    match_type: str | None = "BROAD"
    marketplace_id: str = US


@dataclass
class Advertiser:
    """A seller's global advertiser account, with a profile in each of its marketplaces."""

    seller: Seller
    activities: list[AdActivity] = field(default_factory=list)
    token_version: int = 0

    @property
    def account_id(self) -> str:
        return f"amzn1.ads-account.g.{self.seller.id.lower()}"

    @property
    def refresh_token(self) -> str:
        return f"Atzr|ads|{self.seller.id}|{self.token_version}"

    def get_profile_id(self, marketplace_id: str) -> int:
        return 2**53 + zlib.crc32(f"{self.seller.id}{marketplace_id}".encode())

    def revoke_authorization(self) -> None:
        self.token_version += 1


@dataclass(frozen=True)
class AdsGrant:
    """An authorization code or an access token."""

    advertiser: Advertiser
    token_version: int
    expires_at: datetime
    redirect_uri: str | None = None


@dataclass(frozen=True)
class AdsReport:
    id: str
    advertiser: Advertiser
    definition: dict[str, Any]
    created_at: datetime
    ready_at: datetime
    final_status: str


@dataclass
class FakeAds:
    advertisers: dict[str, Advertiser] = field(default_factory=dict)
    grants: dict[str, AdsGrant] = field(default_factory=dict)
    reports: LRUCache[str, AdsReport] = field(default_factory=lambda: LRUCache(maxsize=200))
    report_statuses: deque[str] = field(default_factory=deque)
    """The final statuses of the next reports. The default is COMPLETED."""
    writes_json_lines: bool = False

    def get_advertiser(self, seller: Seller) -> Advertiser:
        return self.advertisers.setdefault(seller.id, Advertiser(seller))
