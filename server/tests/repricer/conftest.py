"""A connected store whose cycles a test runs without the sync."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import update

from dev.fake_amazon.records import US, Listing, Offer
from dev.fake_amazon.seller import Seller
from dev.manual_clock import ManualClock
from tallyport.models.stores import Store, StoreMarketplace
from tallyport.repricer.ticks import CYCLE_INTERVAL
from tests.factories import Account
from tests.fixtures.application import ManualWorker


@dataclass
class RepricedStore:
    account: Account
    seller: Seller
    worker: ManualWorker
    clock: ManualClock
    strategy_id: str
    product_ids: dict[str, int]

    def get_path(self, sku: str) -> str:
        return f"/repricer/listings/{self.product_ids[sku]}/{US}"

    def get_keys(self, *skus: str) -> list[dict[str, object]]:
        return [{"product_id": self.product_ids[sku], "marketplace_id": US} for sku in skus]

    def add_listing(self, sku: str, competitor_price: int | None, *, is_on: bool = True) -> Listing:
        """Add a listing at 1200 that beats the lowest offer by 50, between 1000 and 1500."""
        listing = self.seller.add_listing(sku, 1200, available_quantity=5)
        listing.item.offers[US] = [Offer(competitor_price)] if competitor_price else []
        product = self.account.add_product(sku, price=1200, unit_cost=300, asin=listing.item.asin)
        self.product_ids[sku] = product.id
        self.edit_pricing(sku, min_price=1000, max_price=1500, strategy_id=self.strategy_id)
        if is_on:
            self.toggle_listings(sku, is_on=True).raise_for_status()
        return listing

    def edit_pricing(self, sku: str, **fields: object) -> httpx.Response:
        return self.account.client.put(self.get_path(sku), json=fields)

    def toggle_listings(self, *skus: str, is_on: bool) -> httpx.Response:
        body = {"listings": self.get_keys(*skus), "is_on": is_on}
        return self.account.client.put("/repricer/toggles", json=body)

    def run_cycles(self, cycle_count: int = 1) -> None:
        """Run from a tick to the next one, exclusive."""
        end_time = self.clock.get_time() + cycle_count * CYCLE_INTERVAL
        self.worker.run_jobs_for(cycle_count * CYCLE_INTERVAL - timedelta(minutes=1))
        self.clock.advance_to(end_time)

    def fetch_log(self, **parameters: str | int) -> list[dict[str, Any]]:
        return self.account.client.get("/repricer/changes", params=parameters).json()["items"]

    def fetch_pricing(self, sku: str) -> dict[str, Any]:
        return self.account.client.get(self.get_path(sku)).json()


@pytest.fixture
def store(owner, seller, worker, clock) -> RepricedStore:
    owner.add_store()
    token = owner.services.cipher.encrypt_text(seller.refresh_token)
    with owner.write() as session:
        session.execute(update(Store).values(seller_id=seller.id, encrypted_refresh_token=token))
        session.execute(update(StoreMarketplace).values(is_participating=True))
    strategy = {"id": str(uuid4()), "name": "Beat", "type": "beat_lowest"}
    body = strategy | {"beat_by": 50, "currency": "USD"}
    owner.client.post("/strategies", json=body).raise_for_status()
    return RepricedStore(owner, seller, worker, clock, strategy["id"], {})
