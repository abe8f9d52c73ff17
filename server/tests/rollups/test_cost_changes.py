"""A change of many costs sums entry blocks, and gives the totals of a rebuild from order lines."""

from datetime import date, timedelta

import pytest

from tallyport.enums import Channel
from tallyport.products.costs import CostEdit, apply_cost_edits
from tallyport.rollups import cost_changes
from tallyport.rollups.rebuild import rebuild_daily_totals
from tests.factories import CANADA, Line


@pytest.fixture(autouse=True)
def _sum_blocks_for_every_change(monkeypatch):
    monkeypatch.setattr(cost_changes, "MAX_INCREMENTAL_PRODUCT_COUNT", 0)
    monkeypatch.setattr(cost_changes, "BLOCK_BATCH_DAY_COUNT", 2)


@pytest.fixture
def product(owner, clock):
    """A product with three days of sales in two currencies and two channels, and refunds."""
    product, uncosted = owner.add_product("MUG", unit_cost=500), owner.add_product("BOWL")
    for days_ago in (0, 3, 40):
        purchased_at = clock.get_time() - timedelta(days=days_ago)
        lines = Line(product, 2, 4000, posted_fee=600), Line(uncosted, posted_fee=100)
        owner.add_refund(owner.add_order(*lines, purchased_at=purchased_at), product, 700)
        owner.add_order(Line(product, channel=Channel.FBM), purchased_at=purchased_at)
        owner.add_order(Line(product, posted_fee=90), marketplace=CANADA, purchased_at=purchased_at)
    return product


def edit_cost(account, edit):
    with account.write() as session:
        apply_cost_edits(session, account.organization_id, [edit])


def fetch_sync(account, **parameters):
    return account.client.get("/sync", params=parameters).json()


@pytest.mark.parametrize(
    ("currency", "unit_cost", "effective_date"),
    [("USD", 800, None), ("USD", 800, date(2026, 7, 1)), ("USD", None, None), ("CAD", 300, None)],
)
def test_totals_equal_a_rebuild(owner, product, currency, unit_cost, effective_date):
    previous_totals = fetch_sync(owner)["daily_totals"]

    edit_cost(owner, CostEdit(product.id, currency, unit_cost, effective_date))

    totals = fetch_sync(owner)["daily_totals"]
    with owner.write() as session:
        rebuild_daily_totals(session, owner.organization_id)
    assert totals == fetch_sync(owner)["daily_totals"] != previous_totals


def test_incremental_sync_returns_the_days_from_the_effective_date(owner, product):
    version = fetch_sync(owner)["version"]

    edit_cost(owner, CostEdit(product.id, "USD", 800, date(2026, 7, 12)))

    rows = fetch_sync(owner, since_version=version)["daily_totals"]
    assert {row["date"] for row in rows} == {"2026-07-12", "2026-07-15"}


def test_cost_of_an_organization_without_sales_is_stored(owner):
    product = owner.add_product()

    edit_cost(owner, CostEdit(product.id, "USD", 800, None))

    assert fetch_sync(owner)["missing_cost_count"] == 0
