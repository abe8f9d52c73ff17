"""The inputs that determine a generated store."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property

from dev.fake_amazon.records import CANADA, US
from tallyport.marketplaces import MARKETPLACES_BY_ID, Marketplace


@dataclass(frozen=True)
class StoreOptions:
    created_at: datetime
    """The end of the history. Products have their traits on this day, and sales continue after."""
    seller_id: str = "A3NORTHPEAK001"
    name: str = "Northpeak Goods"
    seed: int = 1
    sku_count: int = 64
    order_count: int = 13_000
    """The approximate number of orders up to `created_at`."""
    day_count: int = 430
    marketplace_ids: tuple[str, ...] = (US, CANADA)

    @property
    def home_marketplace(self) -> Marketplace:
        return MARKETPLACES_BY_ID[self.marketplace_ids[0]]

    @property
    def creation_day_index(self) -> int:
        return self.day_count - 1

    @cached_property
    def first_date(self) -> date:
        creation_date = self.home_marketplace.get_local_date(self.created_at)
        return creation_date - timedelta(days=self.creation_day_index)

    def get_date(self, day_index: int) -> date:
        return self.first_date + timedelta(days=day_index)

    def get_day_index(self, instant: datetime) -> int:
        return (self.home_marketplace.get_local_date(instant) - self.first_date).days
