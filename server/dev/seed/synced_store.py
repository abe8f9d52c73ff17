"""The argument of each domain's seed function."""

from dataclasses import dataclass

from dev.fake_amazon.seller import Seller


@dataclass(frozen=True)
class SyncedStore:
    organization_id: int
    store_id: int
    seller: Seller
    product_ids: dict[str, int]
    """Keyed by SKU."""
