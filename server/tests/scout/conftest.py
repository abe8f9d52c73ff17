"""A connected seller whose catalog holds products with barcodes."""

from collections.abc import Callable

import pytest

from dev.fake_amazon.generator.unlisted_items import create_unlisted_items
from dev.fake_amazon.seller import Seller
from dev.fake_amazon.state import FakeAmazon
from tallyport.models.accounts import Organization, Tier
from tests.factories import Account
from tests.fixtures.store_sync import ConnectedStore


@pytest.fixture
def connected_owner(
    seller: Seller, fake_amazon: FakeAmazon, sync_seller: Callable[..., ConnectedStore]
) -> Account:
    fake_amazon.enforces_rate_limits = False
    seller.catalog.update(create_unlisted_items(seller.marketplace_ids))
    return sync_seller(minutes=1).account


@pytest.fixture
def free_owner(connected_owner: Account) -> Account:
    with connected_owner.write() as session:
        organization = session.get_one(Organization, connected_owner.organization_id)
        organization.tier = organization.granted_tier = Tier.NONE
    return connected_owner
