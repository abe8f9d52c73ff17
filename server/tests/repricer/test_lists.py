"""The order and filters of the listings and the log."""

import pytest


def list_skus(store, path="/repricer/listings", **parameters):
    """Read one row a page, so that every cursor is used."""
    skus, cursor = [], {}
    while True:
        page = store.account.client.get(path, params=parameters | cursor | {"limit": 1}).json()
        skus += [item["product"]["sku"] for item in page["items"]]
        if page["next_cursor"] is None:
            return "".join(skus)
        cursor = {"cursor": page["next_cursor"]}


@pytest.mark.parametrize(
    ("sort", "expected_skus"),
    [("title", "ABC"), ("price", "BAC"), ("min_price", "CAB"), ("strategy", "CBA")],
)
def test_listings_are_sorted_across_pages(store, sort, expected_skus):
    store.add_listing("B", None)
    store.add_listing("A", None)
    store.edit_pricing("B", min_price=1100)
    store.account.add_product("C", price=9000)

    assert list_skus(store, sort=sort) == expected_skus
    assert list_skus(store, sort=sort, direction="desc") == expected_skus[::-1]


def test_at_min_lists_the_repriced_listings_that_reached_their_minimum(store):
    store.add_listing("A", 900)
    store.add_listing("B", 1400)
    store.add_listing("C", None, is_on=False)
    store.edit_pricing("C", min_price=1200)

    store.run_cycles(2)

    assert list_skus(store, status="at_min") == "A"


def test_log_is_listed_in_either_direction(store):
    store.add_listing("A", 1100)
    store.add_listing("B", 1400)

    store.run_cycles()

    assert list_skus(store, "/repricer/changes") == "BA"
    assert list_skus(store, "/repricer/changes", direction="asc") == "AB"
