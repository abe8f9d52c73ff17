from typing import Any

import pytest
from sqlalchemy import select, update

from tallyport.models.products import Listing, Product
from tests.factories import Account, Line
from tests.product_imports.import_requests import import_file, preview_file

FULL_FILE = "SKU,Cost,Supplier,Lead days,Min price,Max price\nMUG,6,Acme,9,10,15\n"


@pytest.fixture
def product(owner: Account) -> Product:
    product = owner.add_product("MUG", unit_cost=500, lead_days=6)
    owner.add_order(Line(product, 2, 4000, posted_fee=600))
    return product


def get_state(account: Account, product: Product) -> dict[str, Any]:
    detail = account.client.get(f"/products/{product.id}").json()
    with account.services.database.read() as session:
        limits = tuple(session.execute(select(Listing.min_price, Listing.max_price)).one())
    return {
        "costs": [entry["unit_cost"] for entry in detail["costs"][0]["history"]],
        "supplier": detail["supplier_name"],
        "supplier_count": len(account.client.get("/suppliers").json()["items"]),
        "lead_days": detail["lead_days"],
        "limits": limits,
        "profit": account.client.get("/sync").json()["daily_totals"][0]["profit_amount"],
    }


def test_preview_changes_nothing(owner: Account, product: Product) -> None:
    expected = get_state(owner, product)
    preview_file(owner, FULL_FILE)
    assert get_state(owner, product) == expected


def test_apply_sets_every_field_once(owner: Account, product: Product) -> None:
    url = import_file(owner, FULL_FILE)
    assert owner.client.post(f"{url}/apply", json={}).json()["status"] == "applied"
    assert get_state(owner, product) == {
        "costs": [600, 500],
        "supplier": "Acme",
        "supplier_count": 1,
        "lead_days": 9,
        "limits": (1000, 1500),
        "profit": 2200,
    }


def test_apply_can_correct_all_history(owner: Account, product: Product) -> None:
    import_file(owner, FULL_FILE, cost_scope="all_history")
    assert get_state(owner, product)["costs"] == [600]


def test_edit_after_the_preview_blocks_the_whole_import(owner: Account, product: Product) -> None:
    preview = preview_file(owner, FULL_FILE)
    owner.client.put(f"/products/{product.id}", json={"lead_days": 7})
    expected = get_state(owner, product)
    response = owner.client.post(f"/product-imports/{preview['id']}/apply", json={})
    assert response.json()["code"] == "product_import_outdated"
    assert get_state(owner, product) == expected


@pytest.mark.usefixtures("product")
def test_limit_is_checked_against_the_stored_one(owner: Account) -> None:
    import_file(owner, FULL_FILE)
    [error] = preview_file(owner, "SKU,Min price\nMUG,16\n")["errors"]
    assert error["code"] == "invalid_price_limits"


@pytest.mark.parametrize("cost_scope", ["from_today", "all_history"])
def test_undo_restores_everything(owner: Account, product: Product, cost_scope: str) -> None:
    expected = get_state(owner, product)
    owner.client.post(f"{import_file(owner, FULL_FILE, cost_scope=cost_scope)}/undo")
    assert get_state(owner, product) == expected


def test_undo_keeps_later_edits(owner: Account, product: Product) -> None:
    url = import_file(owner, FULL_FILE)
    cost = {"currency": "USD", "unit_cost": 700, "effective_date": None}
    owner.client.put(f"/products/{product.id}", json={"costs": [cost], "lead_days": 12})
    assert owner.client.post(f"{url}/undo").json()["kept_product_count"] == 1
    state = get_state(owner, product)
    assert (state["costs"], state["lead_days"], state["supplier"]) == ([700], 12, None)


def test_undo_keeps_the_limits_that_repricing_needs(owner: Account, product: Product) -> None:
    url = import_file(owner, FULL_FILE)
    with owner.write() as session:
        session.execute(update(Listing).values(is_repricing_on=True))
    owner.client.post(f"{url}/undo")
    assert get_state(owner, product)["limits"] == (1000, 1500)


@pytest.mark.usefixtures("product")
def test_list_omits_previews(owner: Account) -> None:
    preview_file(owner, FULL_FILE)
    import_file(owner, FULL_FILE)
    [item] = owner.client.get("/product-imports").json()["items"]
    assert (item["file_name"], item["changed_product_count"]) == ("costs.csv", 1)
