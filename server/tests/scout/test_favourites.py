from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.fake_amazon.records import Offer
from tallyport.jobs.scheduling import schedule_job
from tallyport.models.accounts import Role
from tallyport.models.scout import ScoutItem, ScoutPricePoint, ScoutProduct
from tallyport.scout import items
from tallyport.scout.jobs import SCOUT_JOBS
from tests.factories import US
from tests.scout.scout_requests import (
    LUNCH_BAG_ASIN,
    fetch_detail,
    fetch_result,
    list_items,
    save_item,
)

SCALE_ASIN = "B0SCOUT005"


def run_scout_jobs(worker, clock, day_count):
    clock.advance_by(timedelta(days=day_count))
    while worker.runner.run_next_job([job.name for job in SCOUT_JOBS], should_raise=True):
        pass


def test_a_viewer_has_their_own_favourites(connected_owner):
    viewer = connected_owner.add_member(Role.VIEWER)
    save_item(viewer, fetch_result(viewer), is_favourite=True)
    assert [entry["item"]["starred_price"] for entry in list_items(viewer, True)] == [2499]
    assert list_items(connected_owner, True) == list_items(connected_owner, False) == []


def test_another_organization_cannot_read_or_edit(connected_owner, other_owner):
    result = fetch_result(connected_owner)
    assert fetch_detail(other_owner, result)["code"] == "record_not_found"
    assert save_item(other_owner, result, is_favourite=True).status_code == 404


def test_a_member_cannot_use_another_members_item_id(connected_owner):
    viewer = connected_owner.add_member(Role.VIEWER)
    assert save_item(viewer, fetch_result(connected_owner), unit_cost=1).status_code == 404


def test_replays_and_second_ids_keep_one_item(connected_owner, clock):
    viewer = connected_owner.add_member(Role.VIEWER)
    result = {**fetch_result(connected_owner), "item": {"id": str(uuid4())}}
    first_body = save_item(viewer, result, is_favourite=True).json()
    clock.advance_by(timedelta(hours=1))

    assert first_body["id"] == result["item"]["id"]
    assert save_item(viewer, result, is_favourite=True).json() == first_body
    assert save_item(viewer, {**result, "item": {"id": uuid4()}}).json() == first_body


def test_omitted_fields_keep_their_value(connected_owner):
    result = fetch_result(connected_owner)
    save_item(connected_owner, result, unit_cost=900, shipping_cost=400)
    item = save_item(connected_owner, result, shipping_cost=None).json()
    assert (item["unit_cost"], item["shipping_cost"]) == (900, None)


def test_favourites_have_a_limit(connected_owner, monkeypatch):
    monkeypatch.setattr(items, "MAX_FAVOURITE_COUNT", 1)
    save_item(connected_owner, fetch_result(connected_owner), is_favourite=True)
    result = fetch_result(connected_owner, SCALE_ASIN)
    assert save_item(connected_owner, result, is_favourite=True).status_code == 409


def test_only_favourites_refresh_daily(connected_owner, seller, worker, clock):
    favourite, scan = fetch_result(connected_owner), fetch_result(connected_owner, SCALE_ASIN)
    save_item(connected_owner, favourite, is_favourite=True)
    for price in (2700, 2900):
        seller.catalog[LUNCH_BAG_ASIN].offers[US.id] = [Offer(price)]
        run_scout_jobs(worker, clock, 1)

    detail = fetch_detail(connected_owner, favourite)
    assert [point["price"] for point in detail["price_points"]] == [2499, 2700, 2900]
    assert (detail["item"]["starred_price"], detail["product"]["fbm_fee"]) == (2499, 435)
    assert len(fetch_detail(connected_owner, scan)["price_points"]) == 1


def test_a_delisted_favourite_stops_no_other(connected_owner, seller, worker, clock):
    for asin in (LUNCH_BAG_ASIN, SCALE_ASIN):
        result = fetch_result(connected_owner, asin)
        save_item(connected_owner, result, is_favourite=True)
    del seller.catalog[LUNCH_BAG_ASIN]
    run_scout_jobs(worker, clock, 1)
    assert len(fetch_detail(connected_owner, result)["price_points"]) == 2


def test_only_an_undo_restores_the_starred_price(connected_owner, seller, worker, clock):
    result = fetch_result(connected_owner)
    save_item(connected_owner, result, is_favourite=True)
    seller.catalog[LUNCH_BAG_ASIN].offers[US.id] = [Offer(2700)]
    run_scout_jobs(worker, clock, 1)

    starred_prices = []
    for is_undo in (True, False):
        save_item(connected_owner, result, is_favourite=False)
        response = save_item(connected_owner, result, is_favourite=True, is_undo=is_undo)
        starred_prices.append(response.json()["starred_price"])
    assert starred_prices == [2499, 2700]


def test_pruning_keeps_favourites_and_a_year_of_prices(connected_owner, database, worker, clock):
    save_item(connected_owner, fetch_result(connected_owner), is_favourite=True)
    fetch_result(connected_owner, SCALE_ASIN)
    with database.write() as session:
        schedule_job(session, "prune_scout_records", "", clock.get_time())
    run_scout_jobs(worker, clock, 367)

    with database.read() as session:
        assert session.scalars(select(ScoutProduct.asin)).all() == [LUNCH_BAG_ASIN]
        assert session.scalars(select(ScoutItem.is_favourite)).all() == [True]
        dates = session.scalars(select(ScoutPricePoint.date)).all()
    assert dates == [US.get_local_date(clock.get_time())]
