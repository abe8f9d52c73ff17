import json

import pytest

from dev.fake_amazon.faults import ScriptedResponse
from dev.fake_amazon.records import US
from tallyport.amazon.client import SellerClient
from tallyport.amazon.listing_prices import patch_listing_price
from tallyport.amazon.pricing import Offer, fetch_item_offers_batch, fetch_listing_offers_batch
from tallyport.enums import Region

pytestmark = pytest.mark.reference_data


@pytest.fixture
def create_replaying_client(reference_directory, fake_amazon, seller, services):
    def create_client(operation_name, file_name):
        path = reference_directory / "amazon/recorded-responses" / file_name
        fake_amazon.faults.add_script(
            operation_name, ScriptedResponse(json.loads(path.read_text()))
        )
        return SellerClient(services.amazon, Region.NORTH_AMERICA, seller.id, seller.refresh_token)

    return create_client


def test_listing_offers_are_parsed(create_replaying_client):
    client = create_replaying_client("getListingOffersBatch", "get_listing_offers_batch.json")

    offers = fetch_listing_offers_batch(client, US, ["VT-DEIT-57TQ"])

    assert len(offers) == 5
    assert offers["VT-DEIT-57TQ"][0] == Offer(1000, 499, is_fba=False, is_buy_box_winner=True)
    assert [offer.is_own for offer in offers["VT-DEIT-57TQ"]] == [False, True, False]


def test_item_offers_are_parsed(create_replaying_client):
    client = create_replaying_client("getItemOffersBatch", "get_item_offers_batch.json")

    offers = fetch_item_offers_batch(client, US, ["B000OQA3N4", "B00KFRNZY6"])

    assert [offer.landed_amount for offer in offers["B000OQA3N4"]] == [1000, 1398, 2000]
    assert offers["B00KFRNZY6"] == []


def test_accepted_patch_is_recognized(create_replaying_client):
    client = create_replaying_client("patchListingsItem", "patch_listings_item.json")

    assert patch_listing_price(client, US, "SKU123", 1150).is_accepted
