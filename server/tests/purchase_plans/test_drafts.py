from typing import Any

import pytest

from tallyport.enums import Channel
from tallyport.marketplaces import FBM_POOL
from tests.factories import CANADA, US, Account
from tests.inventory.stock_factories import add_stocked_product, get_json, set_stock
from tests.purchase_plans.plan_factories import (
    add_supplier,
    build_creation,
    build_line,
    create_draft,
    get_quantities,
    post_plans,
    set_status,
)


def list_plans(account: Account, **params: Any) -> Any:
    return get_json(account, "/purchase-plans", **params)["items"]


def test_draft_has_whole_cases_at_the_current_cost(owner: Account) -> None:
    product = add_stocked_product(owner, 30, case_size=25, unit_cost=500)

    plan = get_json(owner, create_draft(owner, build_line(product, 60)))

    assert (plan["status"], plan["unit_count"], plan["total_amount"]) == ("draft", 75, 37_500)


@pytest.mark.parametrize(
    ("should_replace", "expected"), [(False, {"A": 60, "B": 5}), (True, {"B": 5})]
)
def test_supplier_keeps_one_draft(
    owner: Account, should_replace: bool, expected: dict[str, int]
) -> None:
    first, second = (add_stocked_product(owner, 30, sku=sku) for sku in "AB")
    fields: Any = {"supplier_id": add_supplier(owner), "should_replace_lines": should_replace}
    path = create_draft(owner, build_line(first), build_line(second), **fields)

    assert create_draft(owner, build_line(second, 5), **fields) == path
    assert get_quantities(owner, path) == expected


def test_replayed_creation_changes_nothing(owner: Account) -> None:
    creation = build_creation(build_line(add_stocked_product(owner, 30)))
    post_plans(owner, creation)
    set_status(owner, f"/purchase-plans/{creation['id']}", "ordered")

    assert post_plans(owner, creation).json() == {"plan_ids": [creation["id"]]}
    assert [plan["status"] for plan in list_plans(owner)] == ["ordered"]


@pytest.mark.parametrize("quantity", [0, -1, 1.5, "many", 1_000_001])
def test_invalid_quantity_is_refused(owner: Account, quantity: object) -> None:
    line = build_line(add_stocked_product(owner, 30), quantity)

    assert post_plans(owner, build_creation(line)).status_code == 422


def test_another_organizations_supplier_saves_no_plan(owner: Account, other_owner: Account) -> None:
    line = build_line(add_stocked_product(owner, 30))
    invalid_creation = build_creation(line, supplier_id=add_supplier(other_owner))

    response = post_plans(owner, build_creation(line), invalid_creation)

    assert response.json()["field_errors"][0]["field"] == "supplier_id"
    assert list_plans(owner) == []


def test_another_organizations_product_is_refused(owner: Account, other_owner: Account) -> None:
    line = build_line(add_stocked_product(other_owner, 30))

    assert post_plans(owner, build_creation(line)).json()["code"] == "unknown_stock"


def test_stock_of_another_currency_is_refused(owner: Account) -> None:
    product = add_stocked_product(owner, 30)
    owner.add_store(CANADA)
    set_stock(owner, product, 5, marketplace=CANADA)
    path = create_draft(owner, build_line(product))

    response = owner.client.post(f"{path}/lines", json=build_line(product, pool=CANADA.id))

    assert response.json()["code"] == "unknown_stock"


def test_new_case_size_rounds_the_quantity(owner: Account) -> None:
    product = add_stocked_product(owner, 30, sku="A")
    path = create_draft(owner, build_line(product, 60))

    owner.client.put(f"{path}/lines/{product.id}/{US.id}", json={"case_size": 48})

    assert get_quantities(owner, path) == {"A": 96}


def test_lines_of_one_product_share_their_cost(owner: Account) -> None:
    product = add_stocked_product(owner, 30, unit_cost=500)
    set_stock(owner, product, 5, channel=Channel.FBM)
    path = create_draft(owner, build_line(product), build_line(product, pool=FBM_POOL))

    owner.client.put(f"{path}/lines/{product.id}/{US.id}", json={"unit_cost": 450})

    assert [line["unit_cost"] for line in get_json(owner, path)["lines"]] == [450, 450]


def test_line_and_draft_deletions_can_be_replayed(owner: Account) -> None:
    product = add_stocked_product(owner, 30)
    path = create_draft(owner, build_line(product))
    line_path = f"{path}/lines/{product.id}/{US.id}"

    responses = [owner.client.delete(target) for target in (line_path, line_path, path, path)]

    assert [response.status_code for response in responses] == [204] * 4
    assert list_plans(owner) == []


def test_csv_has_cases_totals_and_inert_text(owner: Account) -> None:
    mug = add_stocked_product(owner, 30, sku="MUG", title="=Mug", case_size=12, unit_cost=550)
    cup = add_stocked_product(owner, 30, sku="CUP", title="Cup")
    path = create_draft(owner, build_line(mug), build_line(cup, 7))

    rows = owner.client.get(f"/exports{path}").text.splitlines()

    assert sorted(rows[1:]) == [
        '"CUP","Cup","","FBA",7,"","","","","USD"',
        '"MUG","\'=Mug","","FBA",60,12,5,5.50,330.00,"USD"',
    ]
