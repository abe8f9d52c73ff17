from datetime import UTC, datetime, timedelta

import pytest

from tallyport.enums import Channel, OrderStatus
from tallyport.orders import filters
from tests.factories import UK, Line


def list_order_ids(account, **parameters):
    response = account.client.get("/orders", params=parameters)
    assert response.status_code == 200
    return [item["id"] for item in response.json()["items"]]


def test_pages_hold_each_order_once_newest_first(owner, clock):
    product = owner.add_product()
    orders = [
        owner.add_order(Line(product), purchased_at=clock.get_time() - timedelta(hours=index // 2))
        for index in range(5)
    ]

    order_ids, parameters = [], {"limit": 2}
    for _ in range(3):
        page = owner.client.get("/orders", params=parameters).json()
        order_ids += [item["id"] for item in page["items"]]
        parameters["cursor"] = page["next_cursor"]

    assert order_ids == [orders[index].id for index in (1, 0, 3, 2, 4)]
    assert parameters["cursor"] is None


def test_list_omits_the_lines(owner):
    owner.add_order(Line(owner.add_product()))

    assert "lines" not in owner.client.get("/orders").json()["items"][0]


def test_filters_by_channel_and_status(owner):
    product = owner.add_product()
    owner.add_order(Line(product), status=OrderStatus.PENDING)
    owner.add_order(Line(product, channel=Channel.FBM))
    expected = owner.add_order(Line(product, channel=Channel.FBM), status=OrderStatus.PENDING)

    assert list_order_ids(owner, channel="FBM", status="pending") == [expected.id]


def test_date_filter_uses_each_marketplace_day(owner):
    purchased_at = datetime(2026, 7, 2, 6, 30, tzinfo=UTC)
    us_order = owner.add_order(Line(owner.add_product()), purchased_at=purchased_at)
    uk_order = owner.add_order(
        Line(owner.add_product(marketplace=UK)), purchased_at=purchased_at, marketplace=UK
    )

    assert list_order_ids(owner, start_date="2026-07-01", end_date="2026-07-02") == [us_order.id]
    assert list_order_ids(owner, start_date="2026-07-02", end_date="2026-07-03") == [uk_order.id]


@pytest.mark.parametrize("max_sparse_match_count", [1, 1000])
@pytest.mark.parametrize(
    "search", ["112-4830291-5520411", "112-48", "5520411", "steel BOTTLE", "btl-750", "100%"]
)
def test_search_finds_the_order(owner, monkeypatch, search, max_sparse_match_count):
    monkeypatch.setattr(filters, "MAX_SPARSE_MATCH_COUNT", max_sparse_match_count)
    owner.add_order(Line(owner.add_product("MUG", title="Mug, 1000 ml")))
    bottle = owner.add_product("BTL-750", title="Steel bottle, 100% recycled")
    order = owner.add_order(Line(bottle), amazon_order_id="112-4830291-5520411")

    assert list_order_ids(owner, search=search) == [order.id]


def test_product_filter_cannot_reach_another_organization(owner, other_owner):
    product = other_owner.add_product()
    other_owner.add_order(Line(product))

    assert list_order_ids(owner, product_id=product.id) == []


def test_damaged_cursor_is_a_field_error(owner):
    assert owner.client.get("/orders", params={"cursor": "abc"}).json()["code"] == "invalid_cursor"


def test_filters_by_currency(owner):
    owner.add_order(Line(owner.add_product()))
    expected = owner.add_order(Line(owner.add_product(marketplace=UK)), marketplace=UK)

    assert list_order_ids(owner, currency="GBP") == [expected.id]
