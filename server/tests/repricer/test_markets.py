"""Offers and listings that Amazon describes incompletely or ambiguously."""

from dev.fake_amazon.faults import ScriptedResponse
from dev.fake_amazon.records import US, Offer


def encode_offer(price, **fields):
    return {
        "ListingPrice": {"CurrencyCode": "USD", "Amount": price},
        "Shipping": {"CurrencyCode": "USD", "Amount": 0},
        "SubCondition": "new",
        "IsFulfilledByAmazon": True,
    } | fields


def script_offers(fake_amazon, *offers):
    body = {"responses": [{"body": {"payload": {"SKU": "A", "Offers": offers}}}]}
    fake_amazon.faults.add_script("getListingOffersBatch", ScriptedResponse(body))


def test_own_offer_without_a_seller_id_is_not_undercut(store, fake_amazon):
    listing = store.add_listing("A", None)
    script_offers(fake_amazon, encode_offer(12), encode_offer(14))

    store.run_cycles()

    assert listing.price == 1350


def test_named_competitor_at_the_same_price_is_undercut(store, fake_amazon):
    listing = store.add_listing("A", None)
    script_offers(fake_amazon, encode_offer(12, SellerId="COMPETITOR"))

    store.run_cycles()

    assert listing.price == 1150


def test_reward_points_do_not_lower_the_target(store, fake_amazon):
    listing = store.add_listing("A", None)
    points = {"PointsMonetaryValue": {"CurrencyCode": "USD", "Amount": 1}}
    script_offers(fake_amazon, encode_offer(14, SellerId="COMPETITOR", Points=points))

    store.run_cycles()

    assert listing.price == 1350


def test_used_listing_without_a_stored_condition_is_held(store, fake_amazon):
    listing = store.add_listing("A", None)
    script_offers(fake_amazon, encode_offer(14, SellerId="COMPETITOR"))
    item = {
        "sku": "A",
        "summaries": [{"conditionType": "used_good"}],
        "offers": [{"offerType": "B2C", "price": {"currencyCode": "USD", "amount": "12.00"}}],
    }
    fake_amazon.faults.add_script("getListingsItem", ScriptedResponse(item))

    store.run_cycles()

    assert (listing.price, store.fetch_log()) == (1200, [])


def test_offer_of_another_own_sku_confirms_no_price(store):
    listing = store.add_listing("A", 1300)
    listing.patch_behavior = "ignore"
    listing.item.offers[US].append(Offer(1250, seller_id=store.seller.id))

    store.run_cycles(3)

    assert store.fetch_log()[-1]["failure"] == "not_live"
