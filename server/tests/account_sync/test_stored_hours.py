from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from tallyport.cache import VersionedCache
from tallyport.models.stores import Store
from tallyport.models.totals import HourlyTotal
from tallyport.store_sync.coverage import record_order_coverage
from tests.factories import US, Line


@pytest.fixture
def product(owner, clock):
    product = owner.add_product(unit_cost=500)
    for hours in (1, 3):
        purchased_at = clock.get_time() - timedelta(hours=hours)
        owner.add_order(Line(product, hours, 4000, posted_fee=600), purchased_at=purchased_at)
    return product


@pytest.fixture
def finish_import(owner, product, clock):
    def record_coverage():
        with owner.write() as session:
            now = clock.get_time()
            record_order_coverage(
                session, session.get_one(Store, product.store_id), US.id, now, now
            )

    return record_coverage


def get_hourly_totals(account):
    account.services.cache = VersionedCache()
    return account.client.get("/sync").json()["hourly_totals"]


def test_stored_hours_equal_those_summed_from_the_lines(owner, finish_import, database):
    expected = get_hourly_totals(owner)

    finish_import()

    with database.read() as session:
        assert session.scalar(select(func.count()).select_from(HourlyTotal)) == 2
    assert get_hourly_totals(owner) == expected


def test_sync_reads_the_stored_hours(owner, finish_import):
    finish_import()
    with owner.write() as session:
        session.execute(update(HourlyTotal).values(unit_count=99))

    assert [row["unit_count"] for row in get_hourly_totals(owner)] == [99, 99]


def test_a_later_cost_edit_overrides_the_stored_hours(owner, product, finish_import):
    finish_import()

    cost = {"currency": "USD", "unit_cost": 700, "effective_date": None}
    owner.client.put(f"/products/{product.id}", json={"costs": [cost]}).raise_for_status()

    assert [row["cost_amount"] for row in get_hourly_totals(owner)] == [2100, 700]
