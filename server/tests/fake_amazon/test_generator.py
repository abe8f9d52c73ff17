from collections import Counter
from dataclasses import replace
from datetime import UTC, date, datetime, timedelta

import pytest

from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.store import generate_seller
from dev.fake_amazon.records import US, Order
from dev.fake_amazon.seller import MAX_TRANSACTION_DELAY, MAX_UPDATE_DELAY, Seller

NOW = datetime(2026, 3, 18, 20, tzinfo=UTC)
OPTIONS = StoreOptions(NOW, sku_count=12, order_count=3_000, day_count=120)


def list_orders(seller: Seller, day_count: int = 200, now: datetime = NOW) -> list[Order]:
    return list(seller.iterate_orders(now - timedelta(days=day_count), now, now))


def test_same_options_give_the_same_store() -> None:
    first, second = generate_seller(OPTIONS), generate_seller(OPTIONS)

    assert first.listings == second.listings
    assert list_orders(first) == list_orders(second)


def test_another_seed_gives_other_orders() -> None:
    other_seller = generate_seller(replace(OPTIONS, seed=2))

    assert list_orders(other_seller) != list_orders(generate_seller(OPTIONS))


def test_orders_do_not_depend_on_the_requested_range() -> None:
    recent_orders = list_orders(generate_seller(OPTIONS), day_count=5)

    start = NOW - timedelta(days=5)
    all_orders = list_orders(generate_seller(OPTIONS))
    assert recent_orders == [order for order in all_orders if order.purchased_at >= start]


def test_order_count_is_close_to_the_option() -> None:
    assert len(list_orders(generate_seller(OPTIONS))) == pytest.approx(3_000, rel=0.05)


def test_every_order_is_found_by_its_id() -> None:
    seller = generate_seller(OPTIONS)
    orders = list_orders(seller, day_count=10)

    assert [seller.find_order(order.id, NOW) for order in orders] == orders


def test_order_events_stay_within_the_lookback_limits() -> None:
    for order in list_orders(generate_seller(OPTIONS)):
        assert order.updated_at <= min(NOW, order.purchased_at + MAX_UPDATE_DELAY)
        posting_times = [order.released_at, *(refund.posted_at for refund in order.refunds)]
        for posted_at in filter(None, posting_times):
            assert posted_at <= order.purchased_at + MAX_TRANSACTION_DELAY


def test_orders_continue_after_the_creation_day() -> None:
    orders = list_orders(generate_seller(OPTIONS), day_count=2, now=NOW + timedelta(days=30))

    assert len(orders) > 20


def test_ledger_balance_falls_only_by_the_units_sold() -> None:
    seller = generate_seller(OPTIONS)
    end = NOW + timedelta(days=40)
    units_sold: Counter[tuple[str, str, date]] = Counter()
    for order in list_orders(seller, now=end):
        day = order.marketplace.get_local_date(order.purchased_at)
        for line in order.lines if order.status != "CANCELLED" else []:
            units_sold[order.marketplace_id, line.sku, day] += line.quantity
    balances: Counter[tuple[str, str, date]] = Counter()
    for entry in seller.iterate_ledger(date.min, end.date() - timedelta(days=1)):
        balances[entry.marketplace_id, entry.sku, entry.date] += entry.balance

    assert min(balances.values()) == 0
    for key, balance in balances.items():
        marketplace_id, sku, day = key
        opening_balance = balances.get((marketplace_id, sku, day - timedelta(days=1)), 0)
        assert balance >= opening_balance - units_sold[key]


def test_out_of_stock_product_has_no_stock_and_no_recent_sales() -> None:
    seller = generate_seller(OPTIONS)

    recent_skus = {line.sku for order in list_orders(seller, day_count=6) for line in order.lines}
    assert seller.listings[US, "TWL-LINEN"].available_quantity == 0
    assert "TWL-LINEN" not in recent_skus
