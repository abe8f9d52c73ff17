import itertools
from datetime import timedelta
from typing import Any

import pytest

from dev.manual_clock import ManualClock
from tallyport.models.products import EARLIEST_COST_DATE, Product
from tallyport.products.costs import load_cost_histories
from tests.factories import US, Account
from tests.inventory.stock_factories import (
    add_sales,
    add_stocked_product,
    get_date,
    get_json,
    set_stock,
)
from tests.purchase_plans.plan_factories import add_supplier, build_line, create_draft, set_status

STATUS_PATHS = {
    "draft": [],
    "ordered": ["ordered"],
    "shipped": ["ordered", "shipped"],
    "received": ["ordered", "received"],
    "canceled": ["canceled"],
}
VALID_TRANSITIONS = {
    "draft": {"draft", "ordered", "canceled"},
    "ordered": set(STATUS_PATHS),
    "shipped": {"shipped", "received", "canceled"},
    "received": {"received"},
    "canceled": {"canceled"},
}


def place_order(account: Account, product: Product, **fields: Any) -> str:
    path = create_draft(account, build_line(product), **fields)
    assert set_status(account, path, "ordered").status_code == 204
    return path


def test_only_valid_transitions_change_the_status(owner: Account) -> None:
    line = build_line(add_stocked_product(owner, 30))
    for source, target in itertools.product(STATUS_PATHS, repeat=2):
        path = create_draft(owner, line)
        for status in STATUS_PATHS[source]:
            set_status(owner, path, status)

        status_code = set_status(owner, path, target).status_code

        expected = (204, target) if target in VALID_TRANSITIONS[source] else (409, source)
        assert (status_code, get_json(owner, path)["status"]) == expected


def test_ordering_60_today_makes_tomorrows_suggestion_3(owner: Account, clock: ManualClock) -> None:
    product = add_stocked_product(owner, 30, sold_unit_count=0)
    add_sales(owner, product, range(-30, 1))
    place_order(owner, product)
    clock.advance_by(timedelta(days=1))
    set_stock(owner, product, 27)

    (line,) = get_json(owner, "/restock-suggestions")["items"]

    assert line["quantity"] == 3


def test_order_promises_the_longest_lead_time(owner: Account) -> None:
    products = [add_stocked_product(owner, 30, production_days=days) for days in (10, None)]
    path = create_draft(owner, *map(build_line, products), supplier_id=add_supplier(owner))

    set_status(owner, path, "ordered")

    plan = get_json(owner, path)
    assert (plan["promised_days"], plan["expected_arrival_date"]) == (26, str(get_date(26)))


def test_order_keeps_a_chosen_arrival_date(owner: Account) -> None:
    path = create_draft(owner, build_line(add_stocked_product(owner, 30)))
    owner.client.put(path, json={"expected_arrival_date": "2026-09-01"})

    set_status(owner, path, "ordered")

    assert get_json(owner, path)["expected_arrival_date"] == "2026-09-01"


def test_cleared_arrival_date_returns_to_the_promised_date(owner: Account) -> None:
    path = place_order(owner, add_stocked_product(owner, 30))

    for arrival_date in ("2026-09-01", None):
        owner.client.put(path, json={"expected_arrival_date": arrival_date})

    assert get_json(owner, path)["expected_arrival_date"] == str(get_date(16))


def test_return_to_draft_clears_the_order_dates(owner: Account) -> None:
    path = place_order(owner, add_stocked_product(owner, 30))

    set_status(owner, path, "draft")

    plan = get_json(owner, path)
    assert (plan["ordered_on"], plan["expected_arrival_date"]) == (None, None)


def test_empty_draft_cannot_be_ordered(owner: Account) -> None:
    product = add_stocked_product(owner, 30)
    path = create_draft(owner, build_line(product))
    owner.client.delete(f"{path}/lines/{product.id}/{US.id}")

    assert set_status(owner, path, "ordered").json()["code"] == "plan_empty"
    assert get_json(owner, path)["status"] == "draft"


def test_canceled_plan_is_read_only(owner: Account) -> None:
    product = add_stocked_product(owner, 30)
    path = place_order(owner, product)
    set_status(owner, path, "canceled")

    response = owner.client.put(f"{path}/lines/{product.id}/{US.id}", json={"quantity": 1})

    assert response.json()["code"] == "plan_closed"


def test_plan_is_overdue_after_its_arrival_date(owner: Account, clock: ManualClock) -> None:
    path = place_order(owner, add_stocked_product(owner, 30))
    clock.advance_by(timedelta(days=16))
    assert not get_json(owner, path)["is_overdue"]

    clock.advance_by(timedelta(days=1))

    assert get_json(owner, path)["is_overdue"]


@pytest.mark.parametrize(("offset", "code"), [(-1, "date_before_order"), (1, "future_receipt")])
def test_impossible_receipt_date_saves_nothing(owner: Account, offset: int, code: str) -> None:
    path = place_order(owner, add_stocked_product(owner, 30))

    response = set_status(owner, path, "received", str(get_date(offset)))

    assert (response.json()["code"], get_json(owner, path)["status"]) == (code, "ordered")


def test_receipt_dates_only_the_accepted_costs(owner: Account) -> None:
    accepted, declined = (add_stocked_product(owner, 30, unit_cost=500) for _ in range(2))
    path = create_draft(owner, build_line(accepted), build_line(declined))
    for product in (accepted, declined):
        owner.client.put(f"{path}/lines/{product.id}/{US.id}", json={"unit_cost": 550})
    set_status(owner, path, "ordered")

    receipt = {"received_on": str(get_date(0)), "cost_product_ids": [accepted.id]}
    owner.client.post(f"{path}/receipt", json=receipt)

    with owner.services.database.read() as session:
        assert load_cost_histories(session, owner.organization_id) == {
            (accepted.id, "USD"): {EARLIEST_COST_DATE: 500, get_date(0): 550},
            (declined.id, "USD"): {EARLIEST_COST_DATE: 500},
        }


def test_supplier_shows_actual_against_promised_days(owner: Account, clock: ManualClock) -> None:
    supplier_id, product = add_supplier(owner), add_stocked_product(owner, 30)
    paths = [place_order(owner, product, supplier_id=supplier_id) for _ in range(3)]
    clock.advance_by(timedelta(days=21))
    for path, day_count in zip(paths, (16, 21), strict=False):
        set_status(owner, path, "received", str(get_date(day_count)))

    assert get_json(owner, paths[1])["actual_days"] == 21
    assert get_json(owner, f"/suppliers/{supplier_id}/delivery-record") == {
        "plan_count": 2,
        "on_time_count": 1,
        "average_promised_days": 16,
        "average_actual_days": 18.5,
    }
