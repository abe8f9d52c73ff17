import pytest
from sqlalchemy import update

from tallyport.models.products import Listing
from tallyport.repricer.bulk_limits import calculate_limits
from tallyport.repricer.schemas import MAX_SELECTION_LENGTH


def fetch_preview(store, *skus, **fields):
    body = {"listings": store.get_keys(*skus), "percent_below": 10, "percent_above": 20} | fields
    return store.account.client.post("/repricer/limits/preview", json=body)


def save_limits(store, limits_by_sku):
    entries = [
        store.get_keys(sku)[0] | {"min_price": min_price, "max_price": max_price}
        for sku, (min_price, max_price) in limits_by_sku.items()
    ]
    return store.account.client.put("/repricer/limits", json={"listings": entries})


def get_limits(item):
    return item["min_price"], item["max_price"]


def update_listings(store, **values):
    with store.account.write() as session:
        session.execute(update(Listing).values(**values))


@pytest.mark.parametrize(
    ("price", "percent_below", "percent_above", "expected_limits"),
    [(1999, 10, 20, (1800, 2398)), (1, 90, 0, (1, 1)), (10**9, 0, 500, (10**9, 10**9))],
)
def test_limits_stay_within_their_percent(price, percent_below, percent_above, expected_limits):
    assert calculate_limits(price, percent_below, percent_above) == expected_limits


@pytest.mark.parametrize(
    ("stored_limits", "expected_limits"),
    [((None, None), (1080, 1440)), ((900, None), (900, 1440)), ((None, 1300), (1080, 1300))],
)
def test_preview_fills_only_the_missing_limits(store, stored_limits, expected_limits):
    store.add_listing("A", None, is_on=False)
    update_listings(store, min_price=stored_limits[0], max_price=stored_limits[1])

    [item] = fetch_preview(store, "A").json()["items"]

    assert get_limits(item) == expected_limits
    assert get_limits(store.fetch_pricing("A")) == stored_limits


def test_preview_replaces_limits_on_request_and_keeps_the_selection_order(store):
    for sku in "ABC":
        store.add_listing(sku, None)

    items = fetch_preview(store, "C", "A", "B", "A", replaces_limits=True).json()["items"]

    assert [item["product_id"] for item in items] == [store.product_ids[sku] for sku in "CAB"]
    assert {get_limits(item) for item in items} == {(1080, 1440)}


@pytest.mark.parametrize(
    ("values", "expected_count_name"),
    [
        ({"price": 1200}, "kept_count"),
        ({"price": None, "min_price": None}, "unpriced_count"),
        ({"min_price": 1441, "max_price": None}, "conflict_count"),
    ],
)
def test_preview_counts_the_listings_that_it_leaves_out(store, values, expected_count_name):
    store.add_listing("A", None, is_on=False)
    update_listings(store, **values)

    preview = fetch_preview(store, "A").json()

    assert {name: value for name, value in preview.items() if value} == {expected_count_name: 1}


@pytest.mark.parametrize(("unit_fee", "expected_profit"), [(800, 1080 - 800 - 300), (None, None)])
def test_preview_estimates_the_profit_at_the_minimum(store, unit_fee, expected_profit):
    store.add_listing("A", None)
    update_listings(store, estimated_unit_fee=unit_fee)

    [item] = fetch_preview(store, "A", replaces_limits=True).json()["items"]

    assert item["profit_at_min"] == expected_profit


@pytest.mark.parametrize("fields", [{"percent_below": 100}, {"percent_above": -1}])
def test_preview_refuses_a_percent_out_of_range(store, fields):
    store.add_listing("A", None)

    assert fetch_preview(store, "A", **fields).status_code == 422


def test_each_listing_gets_its_own_limits(store):
    for sku in "AB":
        store.add_listing(sku, None)

    save_limits(store, {"A": (1100, 1300), "B": (900, 900)}).raise_for_status()

    assert [get_limits(store.fetch_pricing(sku)) for sku in "AB"] == [(1100, 1300), (900, 900)]


@pytest.mark.parametrize("invalid_limits", [(0, 1300), (1301, 1300)])
def test_one_invalid_entry_saves_no_limits(store, invalid_limits):
    for sku in "AB":
        store.add_listing(sku, None)

    response = save_limits(store, {"A": (1100, 1300), "B": invalid_limits})

    assert response.json()["code"] == "invalid_price_limits"
    assert get_limits(store.fetch_pricing("A")) == (1000, 1500)


def test_saved_preview_bounds_the_next_price_of_a_repriced_listing(store):
    store.add_listing("A", 900)
    [item] = fetch_preview(store, "A", replaces_limits=True).json()["items"]

    save_limits(store, {"A": get_limits(item)}).raise_for_status()
    store.run_cycles()

    assert [change["new_price"] for change in store.fetch_log()] == [item["min_price"]]


def test_another_tenant_can_neither_preview_nor_set_limits(store, other_owner):
    store.add_listing("A", None)
    [key] = store.get_keys("A")
    preview_body = {"listings": [key], "percent_below": 10, "percent_above": 20}
    limits_body = {"listings": [key | {"min_price": 1, "max_price": 2}]}

    preview_response = other_owner.client.post("/repricer/limits/preview", json=preview_body)
    save_response = other_owner.client.put("/repricer/limits", json=limits_body)

    assert (preview_response.status_code, save_response.status_code) == (404, 404)
    assert get_limits(store.fetch_pricing("A")) == (1000, 1500)


def test_preview_refuses_an_oversized_selection(store):
    store.add_listing("A", None)

    assert fetch_preview(store, *["A"] * (MAX_SELECTION_LENGTH + 1)).status_code == 422
