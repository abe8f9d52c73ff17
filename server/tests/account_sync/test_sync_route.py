from datetime import timedelta

from tallyport.enums import Channel
from tallyport.rollups.rebuild import delete_marketplace_totals
from tests.factories import US, Line


def get_sync(account, **parameters):
    return account.client.get("/sync", params=parameters).json()


def test_incremental_response_holds_only_changed_days(owner, clock):
    product = owner.add_product()
    owner.add_order(Line(product), purchased_at=clock.get_time() - timedelta(days=3))
    version = get_sync(owner)["version"]
    owner.add_order(Line(product))

    response = get_sync(owner, since_version=version)

    assert response["is_incremental"]
    assert [row["date"] for row in response["daily_totals"]] == ["2026-07-15"]


def test_deleted_totals_force_a_complete_response(owner):
    owner.add_order(Line(owner.add_product()))
    version = get_sync(owner)["version"]
    with owner.write() as session:
        delete_marketplace_totals(session, owner.organization_id, [US.id])

    response = get_sync(owner, since_version=version)

    assert (response["is_incremental"], response["daily_totals"]) == (False, [])


def test_version_ahead_of_a_restored_database_forces_a_complete_response(owner):
    assert not get_sync(owner, since_version=1000)["is_incremental"]


def test_comparison_day_is_cut_at_the_current_time_of_day(owner, clock):
    product = owner.add_product()
    week_ago = clock.get_time() - timedelta(days=7)
    owner.add_order(Line(product, amount=1000), purchased_at=week_ago - timedelta(minutes=10))
    owner.add_order(Line(product, amount=5000), purchased_at=week_ago + timedelta(minutes=10))

    [before] = get_sync(owner)["partial_day_totals"]
    clock.advance_by(timedelta(minutes=20))
    [after] = get_sync(owner)["partial_day_totals"]

    assert (before["date"], before["sales_amount"]) == ("2026-07-08", 1000)
    assert after["sales_amount"] == 6000


def test_hourly_totals_follow_a_new_order(owner, clock):
    product = owner.add_product(unit_cost=500)
    owner.add_order(Line(product, posted_fee=300))
    get_sync(owner)
    owner.add_order(Line(product, posted_fee=0), purchased_at=clock.get_time() - timedelta(hours=3))

    profits = {row["hour"]: row["profit_amount"] for row in get_sync(owner)["hourly_totals"]}

    assert profits == {9: 1500, 11: 1200}


def test_hourly_totals_follow_a_cost_edit(owner):
    product = owner.add_product(unit_cost=500)
    owner.add_order(Line(product, 3, 4000, posted_fee=600))
    get_sync(owner)

    cost = {"currency": "USD", "unit_cost": 700, "effective_date": None}
    owner.client.put(f"/products/{product.id}", json={"costs": [cost]}).raise_for_status()

    assert [row["cost_amount"] for row in get_sync(owner)["hourly_totals"]] == [2100]


def test_refund_counts_in_its_hour_and_channel_without_a_known_fee(owner, clock):
    product = owner.add_product(unit_cost=500)
    purchased_at = clock.get_time() - timedelta(hours=3)
    owner.add_order(Line(product), purchased_at=purchased_at)
    order = owner.add_order(Line(product, channel=Channel.FBM), purchased_at=purchased_at)
    owner.add_refund(order, product, 700)

    rows = get_sync(owner)["hourly_totals"]

    refunds = [(row["channel"], row["hour"], row["refund_amount"]) for row in rows]
    assert refunds == [("FBA", 9, 0), ("FBM", 9, 0), ("FBM", 11, 700)]


def test_counts_skus_without_a_cost(owner):
    owner.add_product(unit_cost=0)
    owner.add_product()

    assert get_sync(owner)["missing_cost_count"] == 1


def test_today_is_the_marketplace_date(owner, clock):
    owner.add_store()
    clock.advance_by(timedelta(hours=11))

    assert get_sync(owner)["marketplaces"][0]["today"] == "2026-07-15"


def test_hourly_totals_include_the_day_that_yesterday_compares_with(owner, clock):
    purchased_at = clock.get_time() - timedelta(days=2)
    owner.add_order(Line(owner.add_product(), 1, 2000), purchased_at=purchased_at)

    assert [row["date"] for row in get_sync(owner)["hourly_totals"]] == ["2026-07-13"]
