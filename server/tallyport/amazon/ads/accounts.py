"""Profiles, one per marketplace, and the advertiser accounts that reports are requested for."""

from typing import NamedTuple

from pydantic import RootModel

from tallyport.amazon.ads.client import AdsClient
from tallyport.amazon.paging import Page, collect_pages
from tallyport.amazon.responses import CamelCaseModel
from tallyport.marketplaces import MARKETPLACES_BY_ID

_PROFILES_PATH = "/v2/profiles?apiProgram=report&accessLevel=view&profileTypeFilter=seller"
_ACCOUNTS_PATH = "/adsApi/v1/query/advertiserAccounts"


class SellerProfile(NamedTuple):
    profile_id: str
    marketplace_id: str
    advertiser_account_id: str


class _AccountInfo(CamelCaseModel):
    id: str = ""
    marketplace_string_id: str = ""


class _Profile(CamelCaseModel):
    profile_id: int
    account_info: _AccountInfo


class _Profiles(RootModel[list[_Profile]]):
    pass


class _AlternateId(CamelCaseModel):
    profile_id: str | None = None


class _Account(CamelCaseModel):
    advertiser_account_id: str
    alternate_ids: tuple[_AlternateId, ...] = ()


class _AccountPage(CamelCaseModel):
    advertiser_accounts: tuple[_Account, ...] = ()
    next_token: str | None = None


def fetch_seller_profiles(client: AdsClient, seller_id: str) -> list[SellerProfile]:
    """Return the profiles of `seller_id` in the client's region. A login may manage others too."""
    profiles = client.send_request("GET", _PROFILES_PATH, _Profiles).root
    account_ids = {
        alternate_id.profile_id: account.advertiser_account_id
        for is_global in (False, True)
        for account in _fetch_accounts(client, is_global)
        for alternate_id in account.alternate_ids
    }
    return [
        SellerProfile(str(profile.profile_id), marketplace.id, account_id)
        for profile in profiles
        if profile.account_info.id == seller_id
        and (marketplace := MARKETPLACES_BY_ID.get(profile.account_info.marketplace_string_id))
        and marketplace.region == client.region
        and (account_id := account_ids.get(str(profile.profile_id)))
    ]


def _fetch_accounts(client: AdsClient, is_global: bool) -> list[_Account]:
    def fetch_page(next_token: str | None) -> Page[_Account]:
        body: dict[str, object] = {"isGlobalAccountFilter": {"include": [is_global]}}
        if next_token:
            body["nextToken"] = next_token
        page = client.send_request("POST", _ACCOUNTS_PATH, _AccountPage, body)
        return Page(list(page.advertiser_accounts), page.next_token)

    return collect_pages(fetch_page, lambda account: account.advertiser_account_id)
