from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from tallyport.models.accounts import Organization, Tier
from tallyport.models.products import Listing, Product
from tests.factories import Line


@pytest.mark.parametrize(
    ("cleared_field", "expected_code"),
    [
        ("min_price", "price_limits_required"),
        ("max_price", "price_limits_required"),
        ("strategy_id", "strategy_required"),
    ],
)
def test_incomplete_listing_blocks_the_whole_toggle(store, cleared_field, expected_code):
    for sku in "AB":
        store.add_listing(sku, None, is_on=False)
    store.edit_pricing("B", **{cleared_field: None})

    assert store.toggle_listings("A", "B", is_on=True).json()["code"] == expected_code
    assert not store.fetch_pricing("A")["is_on"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"min_price": 0}, "invalid_price_limits"),
        ({"min_price": 1501}, "invalid_price_limits"),
        ({"max_price": None}, "repricing_is_on"),
        ({"strategy_id": None}, "repricing_is_on"),
    ],
)
def test_invalid_edit_changes_nothing(store, fields, expected_code):
    store.add_listing("A", None)
    pricing = store.fetch_pricing("A")

    assert store.edit_pricing("A", **fields).json()["code"] == expected_code
    assert store.fetch_pricing("A") == pricing


def test_import_cannot_raise_the_minimum_above_the_maximum(store):
    store.add_listing("A", None)
    files = {"file": ("limits.csv", b"SKU,Min price\nA,15.01\n")}

    response = store.account.client.post("/imports/products", files=files, data={"currency": "USD"})

    assert response.json()["changes"] == []
    assert "invalid_price_limits" in response.text


def test_used_listing_cannot_be_switched_on(store):
    store.add_listing("A", None, is_on=False)
    with store.account.write() as session:
        session.execute(update(Listing).values(condition="used_good"))

    assert store.toggle_listings("A", is_on=True).json()["code"] == "condition_unsupported"


def test_amount_in_another_currency_is_refused(store):
    store.add_listing("A", None)

    response = store.account.client.put(
        f"/strategies/{store.strategy_id}", json={"currency": "JPY"}
    )

    assert response.json()["code"] == "strategy_currency_mismatch"


def test_repeated_creation_adds_one_strategy(owner):
    body = {"id": str(uuid4()), "name": "Match", "type": "match_lowest"}

    for _ in range(2):
        assert owner.client.post("/strategies", json=body).status_code == 201

    assert len(owner.client.get("/strategies").json()["items"]) == 1


def test_another_tenant_can_use_neither_listing_nor_strategy(store, other_owner):
    store.add_listing("A", None)
    foreign_keys = store.get_keys("A")
    own_keys = [foreign_keys[0] | {"product_id": other_owner.add_product().id}]

    responses = [
        other_owner.client.put(
            "/repricer/toggles", json={"listings": foreign_keys, "is_on": False}
        ),
        other_owner.client.put(
            "/repricer/assignments", json={"listings": own_keys, "strategy_id": store.strategy_id}
        ),
    ]

    assert [response.status_code for response in responses] == [404, 404]


def test_starter_keeps_its_100_best_sellers_and_cannot_add_one(store):
    owner = store.account
    products: list[Product] = [owner.add_product(f"S{index}") for index in range(101)]
    store.product_ids = {product.sku: product.id for product in products}
    owner.add_order(Line(products[-1], 1, 2000))
    settings = {"min_price": 1, "max_price": 2, "strategy_id": UUID(store.strategy_id)}
    with owner.write() as session:
        session.execute(update(Listing).values(is_repricing_on=True, **settings))
        session.execute(update(Organization).values(granted_tier=Tier.STARTER, tier=Tier.NONE))
    assert owner.client.get("/repricer").json()["state"] == "over_limit"

    owner.client.post("/repricer/keep-best-sellers")

    items = owner.client.get("/repricer/listings?status=off").json()["items"]
    assert [item["product"]["sku"] for item in items] == ["S99"]
    assert owner.client.get("/repricer").json()["state"] == "running"
    assert store.toggle_listings("S99", is_on=True).json()["code"] == "repricer_limit_reached"
