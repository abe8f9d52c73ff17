"""Keeps the fake's sellers across restarts by saving the inputs that built them."""

from datetime import datetime
from functools import partial
from pathlib import Path

from pydantic import BaseModel

from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.store import generate_seller
from dev.fake_amazon.records import CANADA, GERMANY, JAPAN, UNITED_KINGDOM, US
from dev.fake_amazon.seller import Seller
from dev.fake_amazon.state import FakeAmazon
from dev.scenarios import create_seller_id, create_small_store_options
from dev.seller_specification import SellerSpecification, build_seller

SellerSource = StoreOptions | SellerSpecification

_SAMPLE_STORE_MARKETPLACES = {
    "Sample store in the US and Canada": (US, CANADA),
    "Sample store in the UK and Germany": (UNITED_KINGDOM, GERMANY),
    "Sample store in Japan": (JAPAN,),
}


class _SavedSeller(BaseModel):
    seller_id: str
    created_at: datetime
    source: SellerSource


class SellerRepository:
    def __init__(self, amazon: FakeAmazon, directory: Path) -> None:
        self._amazon = amazon
        self._directory = directory
        directory.mkdir(exist_ok=True)
        for path in directory.glob("*.json"):
            self._load_seller(_SavedSeller.model_validate_json(path.read_bytes()))
        for label, marketplace_ids in _SAMPLE_STORE_MARKETPLACES.items():
            amazon.seller_factories[label] = partial(self._create_sample_seller, marketplace_ids)

    def create_seller(self, source: SellerSource) -> Seller:
        saved_seller = _SavedSeller(
            seller_id=source.seller_id if isinstance(source, StoreOptions) else create_seller_id(),
            created_at=self._amazon.clock.get_time(),
            source=source,
        )
        seller = self._load_seller(saved_seller)
        path = self._directory / f"{seller.id}.json"
        path.write_text(saved_seller.model_dump_json(), encoding="utf-8")
        return seller

    def _create_sample_seller(self, marketplace_ids: tuple[str, ...]) -> Seller:
        now = self._amazon.clock.get_time()
        return self.create_seller(create_small_store_options(now, marketplace_ids))

    def _load_seller(self, saved_seller: _SavedSeller) -> Seller:
        source = saved_seller.source
        if isinstance(source, StoreOptions):
            seller = generate_seller(source)
        else:
            seller = build_seller(source, saved_seller.seller_id, saved_seller.created_at)
        with self._amazon.lock:
            return self._amazon.add_seller(seller)
