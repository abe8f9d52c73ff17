"""Two organizations that are connected to the same Amazon seller."""

import pytest
from sqlalchemy import update

from tallyport.marketplaces import MARKETPLACES_BY_ID
from tallyport.models.accounts import Organization, Tier
from tallyport.models.products import Listing
from tallyport.models.stores import Store, StoreStatus
from tests.factories import US

CANADA = MARKETPLACES_BY_ID["A2EUQ1WTGCTBG2"]


def add_other_listing(account, seller_id, sku="A", marketplace=US, is_on=True):
    product = account.add_product(sku, marketplace=marketplace)
    with account.write() as session:
        session.execute(update(Store).filter_by(id=product.store_id).values(seller_id=seller_id))
        session.execute(
            update(Listing).filter_by(product_id=product.id).values(is_repricing_on=is_on)
        )
    return product


def test_listing_that_another_organization_reprices_blocks_the_toggle(store, other_owner):
    add_other_listing(other_owner, store.seller.id)
    for sku in "AB":
        store.add_listing(sku, None, is_on=False)

    response = store.toggle_listings("A", "B", is_on=True)

    assert (response.status_code, response.json()["code"]) == (409, "repriced_elsewhere")
    assert not any(store.fetch_pricing(sku)["is_on"] for sku in "AB")


@pytest.mark.parametrize(
    "difference",
    [{"seller_id": "OTHER"}, {"sku": "B"}, {"marketplace": CANADA}, {"is_on": False}],
    ids=["seller", "sku", "marketplace", "off"],
)
def test_unrelated_listing_does_not_block_the_toggle(store, other_owner, difference):
    add_other_listing(other_owner, **{"seller_id": store.seller.id} | difference)
    store.add_listing("A", None, is_on=False)

    assert store.toggle_listings("A", is_on=True).is_success


def expire_tier(session, organization_id):
    organization = session.get_one(Organization, organization_id)
    organization.tier = organization.granted_tier = Tier.NONE


def revoke_store(session, organization_id):
    statement = update(Store).filter_by(organization_id=organization_id)
    session.execute(statement.values(status=StoreStatus.REVOKED))


@pytest.mark.parametrize("end_access", [expire_tier, revoke_store])
def test_switch_moves_from_an_organization_that_cannot_reprice(store, other_owner, end_access):
    other_product = add_other_listing(other_owner, store.seller.id)
    store.add_listing("A", None, is_on=False)
    with other_owner.write() as session:
        end_access(session, other_owner.organization_id)

    store.toggle_listings("A", is_on=True).raise_for_status()

    with other_owner.services.database.read() as session:
        assert not session.get_one(Listing, (other_product.id, US.id)).is_repricing_on
