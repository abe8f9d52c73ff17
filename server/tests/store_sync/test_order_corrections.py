"""A re-import can change a cached figure while the sums that version its cache stay equal."""

from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from tallyport.enums import Channel, OrderStatus
from tallyport.inventory.positions import get_inventory
from tallyport.models.orders import Order
from tallyport.rollups.corrections import read_correction_version
from tests.analytics.queries import fetch_report, get_past_time
from tests.inventory.stock_factories import set_stock
from tests.store_sync.order_records import build_line, build_order, write_order_records

ORDER = build_order(build_line("MUG", 1), purchased_at=get_past_time(2))


def fetch_refunded_unit_count(account):
    return fetch_report(account, "/analytics/refunds")["totals"]["refunded_unit_count"]


@pytest.mark.parametrize(
    ("changes", "expected_unit_count"),
    [({"lines": [build_line("MUG", 2)]}, 2), ({"purchased_at": get_past_time(20)}, 0)],
    ids=["quantity", "date"],
)
def test_refund_rates_follow_a_corrected_line(owner, changes, expected_unit_count):
    product = owner.add_product("MUG")
    write_order_records(owner, ORDER)
    with owner.services.database.read() as session:
        stored_order = session.scalars(select(Order)).one()
    owner.add_refund(stored_order, product, 1000, quantity=2)
    assert fetch_refunded_unit_count(owner) == 1

    write_order_records(owner, replace(ORDER, **changes))

    assert fetch_refunded_unit_count(owner) == expected_unit_count


def test_daily_units_follow_a_corrected_sku(owner, services, clock):
    def list_selling_skus():
        positions = get_inventory(services, owner.organization_id, clock.get_time()).positions
        return [position.product.sku for position in positions if position.daily_units]

    for sku in ("MUG", "CUP"):
        set_stock(owner, owner.add_product(sku), 10)
    write_order_records(owner, ORDER)
    assert list_selling_skus() == ["MUG"]

    write_order_records(owner, replace(ORDER, lines=[build_line("CUP", 1)]))

    assert list_selling_skus() == ["CUP"]


@pytest.mark.parametrize(
    ("changes", "expected_version"),
    [
        ({"lines": [build_line("MUG", 1, amount=900)]}, 0),
        ({"lines": [build_line("MUG", 0, None)], "status": OrderStatus.CANCELED}, 0),
        ({"purchased_at": ORDER.purchased_at + timedelta(seconds=1)}, 0),
        ({"amazon_order_id": "111-2"}, 0),
        ({"channel": Channel.FBM}, 1),
    ],
    ids=["price", "cancellation", "time", "new order", "channel"],
)
def test_routine_updates_keep_the_correction_version(owner, changes, expected_version):
    write_order_records(owner, ORDER)

    write_order_records(owner, replace(ORDER, **changes))

    with owner.services.database.read() as session:
        assert read_correction_version(session, owner.organization_id) == expected_version
