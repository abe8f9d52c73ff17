from typing import Any
from uuid import UUID, uuid4

from tallyport.models.suppliers import PurchasePlan, PurchasePlanStatus
from tests.factories import Account

SUPPLIER_ID = UUID(int=1)
SUPPLIER = {
    "id": str(SUPPLIER_ID),
    "name": "Acme",
    "default_production_days": 10,
    "default_lead_days": 6,
}


def list_suppliers(account: Account) -> list[dict[str, Any]]:
    return account.client.get("/suppliers").json()["items"]


def test_replayed_creation_adds_one_supplier(owner: Account) -> None:
    statuses = [owner.client.post("/suppliers", json=SUPPLIER).status_code for _ in range(2)]
    assert statuses == [201, 201]
    assert len(list_suppliers(owner)) == 1


def test_id_of_another_organization_is_refused(owner: Account, other_owner: Account) -> None:
    owner.client.post("/suppliers", json=SUPPLIER)
    assert other_owner.client.post("/suppliers", json=SUPPLIER).status_code == 404


def test_name_is_unique_in_any_letter_case(owner: Account) -> None:
    owner.client.post("/suppliers", json=SUPPLIER)
    response = owner.client.post(
        "/suppliers", json={**SUPPLIER, "id": str(uuid4()), "name": "ACME"}
    )
    assert response.json()["field_errors"][0]["code"] == "supplier_name_in_use"


def test_negative_days_are_refused(owner: Account) -> None:
    response = owner.client.post("/suppliers", json={**SUPPLIER, "default_lead_days": -1})
    assert response.json()["field_errors"][0]["field"] == "default_lead_days"


def test_update_keeps_omitted_fields(owner: Account) -> None:
    owner.client.post("/suppliers", json=SUPPLIER)
    body = owner.client.put(f"/suppliers/{SUPPLIER_ID}", json={"default_lead_days": 0}).json()
    assert (body["default_production_days"], body["default_lead_days"]) == (10, 0)


def test_counts_cover_linked_products_and_open_plans(owner: Account) -> None:
    owner.client.post("/suppliers", json=SUPPLIER)
    owner.add_product(supplier_id=SUPPLIER_ID, production_days=1)
    owner.add_product(supplier_id=SUPPLIER_ID, production_days=1, lead_days=1)
    with owner.write() as session:
        session.add_all(
            PurchasePlan(
                organization_id=owner.organization_id,
                supplier_id=SUPPLIER_ID,
                currency="USD",
                status=status,
                created_at=owner.services.clock.get_time(),
            )
            for status in PurchasePlanStatus
        )
    [supplier] = list_suppliers(owner)
    counts = ("product_count", "inheriting_product_count", "open_plan_count")
    assert [supplier[name] for name in counts] == [2, 1, 3]


def test_deletion_unlinks_products_and_can_be_replayed(owner: Account) -> None:
    owner.client.post("/suppliers", json=SUPPLIER)
    product = owner.add_product(supplier_id=SUPPLIER_ID)
    statuses = [owner.client.delete(f"/suppliers/{SUPPLIER_ID}").status_code for _ in range(2)]
    assert statuses == [204, 204]
    assert owner.client.get(f"/products/{product.id}").json()["supplier_id"] is None
