from datetime import timedelta
from unittest.mock import Mock

import pytest

from tallyport.inventory import forecast
from tallyport.inventory.positions import get_inventory
from tallyport.models.products import Product
from tests.factories import Line
from tests.inventory.stock_factories import (
    add_sales,
    add_stocked_product,
    add_stockout,
    get_json,
    set_stock,
)


@pytest.fixture
def product(owner):
    return add_stocked_product(owner, available=10, sold_unit_count=30)


@pytest.fixture
def read_inventory(owner, services, clock):
    return lambda: get_inventory(services, owner.organization_id, clock.get_time())


def test_an_order_of_today_keeps_the_cached_positions(owner, product, read_inventory, clock):
    inventory = read_inventory()

    owner.add_order(Line(product, 1, 2000), purchased_at=clock.get_time() - timedelta(minutes=1))

    assert read_inventory() is inventory


def test_an_order_of_a_complete_day_changes_the_daily_units(owner, product, read_inventory):
    [before] = read_inventory().positions

    add_sales(owner, product, [-2], 30)

    [after] = read_inventory().positions
    assert after.daily_units == 2 * before.daily_units


def test_a_stock_change_shows_on_the_next_read(owner, product, read_inventory):
    read_inventory()

    set_stock(owner, product, 77)

    assert [position.available for position in read_inventory().positions] == [77]


def test_an_edit_that_is_flushed_at_commit_shows_on_the_next_read(owner, product, read_inventory):
    read_inventory()

    with owner.write() as session:
        session.get_one(Product, product.id).lead_days = 40

    assert [position.lead_time.lead_days for position in read_inventory().positions] == [40]


@pytest.mark.parametrize(("start_offset", "expected_count"), [(-9, 2), (0, 1)])
def test_only_a_stockout_of_complete_days_repeats_the_calibration(
    owner, product, monkeypatch, start_offset, expected_count
):
    calibrate_range = Mock(wraps=forecast.calibrate_range)
    monkeypatch.setattr(forecast, "calibrate_range", calibrate_range)
    get_json(owner, f"/products/{product.id}/forecast")

    add_stockout(owner, product, start_offset)
    get_json(owner, f"/products/{product.id}/forecast")

    assert calibrate_range.call_count == expected_count
