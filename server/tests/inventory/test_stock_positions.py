from datetime import timedelta
from typing import Any

import pytest
from sqlalchemy import update

from tallyport.enums import Channel, OrderStatus
from tallyport.marketplaces import FBM_POOL
from tallyport.models.products import Listing
from tallyport.models.stores import StoreMarketplace
from tallyport.models.suppliers import PurchasePlanStatus, Supplier
from tests.factories import FRANCE, GERMANY, US, Account
from tests.inventory.stock_factories import (
    add_plan,
    add_sales,
    add_stocked_product,
    add_stockout,
    get_date,
    get_json,
    set_stock,
)


def get_only_row(account: Account) -> Any:
    (row,) = get_json(account, "/inventory")["items"]
    return row


def test_30_available_at_3_a_day_has_10_days_left_and_restocks_60(owner: Account) -> None:
    add_stocked_product(owner, available=30)

    row = get_only_row(owner)

    assert (row["days_left"], row["restock_quantity"], row["urgency"]) == (10, 60, "order_now")


def test_sku_without_known_stock_has_no_row(owner: Account) -> None:
    add_sales(owner, owner.add_product(), [-1])

    assert get_json(owner, "/inventory")["items"] == []


def test_average_covers_the_last_30_complete_days(owner: Account) -> None:
    product = add_stocked_product(owner, available=30, sold_unit_count=0)
    add_sales(owner, product, [-31, -30, -1, 0], quantity=15)

    assert get_only_row(owner)["daily_units"] == 1


def test_multi_channel_orders_count_as_demand_and_canceled_ones_do_not(owner: Account) -> None:
    product = add_stocked_product(owner, available=30)
    add_sales(owner, product, [-2], quantity=30, is_multi_channel=True)
    add_sales(owner, product, [-2], quantity=300, status=OrderStatus.CANCELED)

    assert get_only_row(owner)["daily_units"] == 4


def test_30_units_in_10_in_stock_days_restocks_90(owner: Account) -> None:
    product = add_stocked_product(owner, available=0, sold_unit_count=0)
    add_sales(owner, product, [-25], quantity=30)
    add_stockout(owner, product, -20)

    row = get_only_row(owner)

    assert (row["daily_units"], row["restock_quantity"], row["has_lost_sales"]) == (3, 90, True)


def test_sku_out_of_stock_for_30_days_uses_the_rate_before(owner: Account) -> None:
    product = add_stocked_product(owner, available=0, sold_unit_count=0)
    add_sales(owner, product, [-50], quantity=60)
    add_stockout(owner, product, -45)

    assert get_only_row(owner)["daily_units"] == 2


@pytest.mark.parametrize(("sale_offset", "expected"), [(-2, (6, True)), (-10, (3, False))])
def test_days_before_the_listing_or_an_earlier_sale_are_left_out(
    owner: Account, sale_offset: int, expected: tuple[int, bool]
) -> None:
    product = add_stocked_product(owner, available=30, sold_unit_count=0)
    add_sales(owner, product, [sale_offset], quantity=30)
    with owner.write() as session:
        session.execute(update(Listing).values(listed_on=get_date(-5)))

    row = get_only_row(owner)

    assert (row["daily_units"], row["has_short_history"]) == expected


def test_days_before_the_order_history_are_left_out(owner: Account) -> None:
    add_stocked_product(owner, available=30)
    with owner.write() as session:
        session.execute(update(StoreMarketplace).values(history_start_date=get_date(-10)))

    assert get_only_row(owner)["daily_units"] == 9


def test_stale_order_data_does_not_read_as_days_without_sales(owner: Account) -> None:
    product = add_stocked_product(owner, available=30, sold_unit_count=0)
    add_sales(owner, product, [-45], quantity=90)
    with owner.write() as session:
        covered_until = US.get_day_start(get_date(-40)) + timedelta(hours=3)
        session.execute(update(StoreMarketplace).values(orders_covered_until=covered_until))

    assert get_only_row(owner)["daily_units"] == 3
    assert get_json(owner, "/inventory/summary")["stale_history_date"] == str(get_date(-41))


def test_store_without_order_data_has_infinite_days_left(owner: Account) -> None:
    add_stocked_product(owner, available=30, sold_unit_count=0)
    with owner.write() as session:
        session.execute(
            update(StoreMarketplace).values(history_start_date=None, orders_covered_until=None)
        )

    row = get_only_row(owner)

    assert (row["days_left"], row["has_short_history"], row["urgency"]) == (None, True, "enough")


def test_fbm_stock_does_not_hide_an_fba_stock_out(owner: Account) -> None:
    product = add_stocked_product(owner, available=0)
    set_stock(owner, product, 500, channel=Channel.FBM)
    add_sales(owner, product, [-1], quantity=30, channel=Channel.FBM)

    rows = get_json(owner, "/inventory")["items"]

    assert [(row["channel"], row["days_left"]) for row in rows] == [("FBA", 0), ("FBM", 500)]


def test_shared_eu_stock_counts_once_against_the_summed_demand(owner: Account) -> None:
    product = owner.add_product(marketplace=GERMANY)
    for marketplace in (GERMANY, FRANCE):
        set_stock(owner, product, 30, marketplace=marketplace)
        add_sales(owner, product, [-1], quantity=45, marketplace=marketplace)

    row = get_only_row(owner)

    assert (row["available"], row["days_left"]) == (30, 10)


def test_lead_time_comes_from_the_supplier_when_the_sku_has_none(owner: Account) -> None:
    supplier = Supplier(name="Acme", default_production_days=20, default_lead_days=30)
    with owner.write() as session:
        supplier.organization_id = owner.organization_id
        session.add(supplier)
    add_stocked_product(owner, available=30, supplier_id=supplier.id, production_days=None)

    assert get_only_row(owner)["restock_days"] == 26


@pytest.mark.parametrize(
    ("status", "amazon_inbound", "expected"),
    [
        (PurchasePlanStatus.DRAFT, 0, 0),
        (PurchasePlanStatus.ORDERED, 5, 65),
        (PurchasePlanStatus.SHIPPED, 58, 58),
        (PurchasePlanStatus.SHIPPED, 70, 70),
        (PurchasePlanStatus.RECEIVED, 0, 0),
        (PurchasePlanStatus.CANCELED, 0, 0),
    ],
)
def test_inbound_counts_each_unit_of_a_plan_once(
    owner: Account, status: PurchasePlanStatus, amazon_inbound: int, expected: int
) -> None:
    product = add_stocked_product(owner, available=30)
    set_stock(owner, product, 30, inbound=amazon_inbound)
    add_plan(owner, product, status, 60)

    assert get_only_row(owner)["inbound"] == expected


def test_plan_shipped_to_the_sellers_warehouse_stays_inbound(owner: Account) -> None:
    product = owner.add_product()
    set_stock(owner, product, 30, channel=Channel.FBM)
    add_plan(owner, product, PurchasePlanStatus.SHIPPED, 60, pool=FBM_POOL)

    assert get_only_row(owner)["inbound"] == 60


def test_write_invalidates_the_cached_positions(owner: Account) -> None:
    product = add_stocked_product(owner, available=30)
    get_only_row(owner)

    set_stock(owner, product, 15)

    assert get_only_row(owner)["days_left"] == 5


def test_late_order_for_a_complete_day_changes_the_average(owner: Account) -> None:
    product = add_stocked_product(owner, available=30)
    get_only_row(owner)

    add_sales(owner, product, [-9], quantity=30)

    assert get_only_row(owner)["daily_units"] == 4


def test_new_day_invalidates_the_cached_positions(owner: Account) -> None:
    add_stocked_product(owner, available=30)
    get_only_row(owner)

    owner.services.clock.sleep(timedelta(days=1).total_seconds())

    assert get_only_row(owner)["order_by_date"] == str(get_date(1))


def test_organizations_do_not_share_positions(owner: Account, other_owner: Account) -> None:
    add_stocked_product(owner, available=30)
    add_stocked_product(other_owner, available=7)

    assert [get_only_row(account)["available"] for account in (owner, other_owner)] == [30, 7]
