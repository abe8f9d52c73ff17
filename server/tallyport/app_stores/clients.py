"""Creation of a client for each store that has settings."""

import httpx

from tallyport.app_stores.apple import AppleClient
from tallyport.app_stores.google import GooglePlayClient
from tallyport.app_stores.interface import AppStoreClient
from tallyport.clock import Clock
from tallyport.enums import AppStore
from tallyport.settings.billing import BillingSettings


def create_app_store_clients(
    settings: BillingSettings, http_client: httpx.Client, clock: Clock
) -> dict[AppStore, AppStoreClient]:
    clients: dict[AppStore, AppStoreClient] = {}
    if settings.apple:
        clients[AppStore.APPLE] = AppleClient(settings.apple, http_client, clock)
    if settings.google:
        clients[AppStore.GOOGLE] = GooglePlayClient(settings.google, http_client, clock)
    return clients
